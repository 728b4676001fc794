import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenUrl } from '../../hooks/useOpenUrl';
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
  const openUrl = useOpenUrl();
  return (
    <Touchable
      role="link"
      label={label}
      onPress={() => openUrl(url)}
      style={styles.link}
    >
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
