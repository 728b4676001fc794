import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { IconName } from '../../styles/sections';
import { useColors } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONE_STYLES = {
  info: {
    content: 'primary',
    background: 'primaryFill',
    icon: 'information-outline',
  },
  success: {
    content: 'success',
    background: 'successFill',
    icon: 'check-circle-outline',
  },
  warning: {
    content: 'warning',
    background: 'warningFill',
    icon: 'alert-outline',
  },
  error: {
    content: 'danger',
    background: 'dangerFill',
    icon: 'alert-circle-outline',
  },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONE_STYLES;
  icon?: IconName;
  testID?: string;
}

/** An inline message that stays until its cause is gone. */
export function Notice({
  message,
  tone = 'info',
  icon,
  testID,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const toneStyle = TONE_STYLES[tone];
  useAnnouncement(message);
  return (
    <View
      role="alert"
      testID={testID}
      style={[styles.notice, { backgroundColor: colors[toneStyle.background] }]}
    >
      <Icon
        name={icon ?? toneStyle.icon}
        size={20}
        color={colors[toneStyle.content]}
      />
      <AppText
        variant="smallLabel"
        color={toneStyle.content}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  message: { flex: 1 },
});
