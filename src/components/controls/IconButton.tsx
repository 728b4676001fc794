import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../styles/sections';
import { useColors } from '../../styles/theme';
import { radii, shadows } from '../../styles/tokens';
import { BUTTON_COLORS, type ButtonVariant } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  iconColor?: string;
  isDisabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  iconColor,
  isDisabled,
  testID,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { background, content } = BUTTON_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      testID={testID}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        variant === 'card' && styles.shadow,
      ]}
    >
      <Icon name={icon} color={iconColor ?? colors[content]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  shadow: { boxShadow: shadows.card },
});
