import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { Icon } from '../../components/controls/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { useRuntime } from '../../hooks/useRuntime';
import { creditsStrings } from '../../localization/credits';
import { useColors } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

interface ExternalLinkProps {
  text: string;
  label: string;
  url: string;
}

export function ExternalLink({
  text,
  label,
  url,
}: ExternalLinkProps): ReactElement {
  const colors = useColors();
  const { toasts } = useRuntime();

  function openUrl(): void {
    Linking.openURL(url).catch(() =>
      toasts.showToast(creditsStrings.linkFailed, 'error'),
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
