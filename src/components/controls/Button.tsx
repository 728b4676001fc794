import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import type { Colors } from '../../styles/colors';
import type { IconName } from '../../styles/sections';
import { useColors } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText, type TextColor } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `secondary` sits on a card, `card` on the page background, `overlay` on a scene. */
export type ButtonVariant =
  'primary' | 'secondary' | 'card' | 'overlay' | 'danger';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export const BUTTON_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'fill', content: 'text' },
  card: { background: 'card', content: 'text' },
  overlay: { background: 'overlay', content: 'text' },
  danger: { background: 'dangerFill', content: 'danger' },
} satisfies Record<
  ButtonVariant,
  { background: keyof Colors; content: TextColor }
>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
  testID,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, content } = BUTTON_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      testID={testID}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && (
        <Icon name={icon} size={20} color={colors[content]} />
      )}
      <AppText variant="label" color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});
