import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useRuntime } from '../../hooks/useRuntime';
import { commonStrings } from '../../localization/common';
import { useColors } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ExternalLinkProps {
  text: string;
  /** Replaces `text` for screen readers. */
  label?: string;
  url: string;
}

export function ExternalLink({
  text,
  label = text,
  url,
}: ExternalLinkProps): ReactElement {
  const colors = useColors();
  const { toasts } = useRuntime();

  function openUrl(): void {
    Linking.openURL(url).catch(() =>
      toasts.showToast(commonStrings.linkFailed, 'error'),
    );
  }

  return (
    <Touchable role="link" label={label} onPress={openUrl} style={styles.link}>
      <AppText variant="smallLabel" color="primary">
        {text}
      </AppText>
      <Icon name="open-in-new" size={14} color={colors.primary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
