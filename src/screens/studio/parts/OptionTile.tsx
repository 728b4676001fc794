import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/controls/AppText';
import { Icon } from '../../../components/controls/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { createThemedStyles, useColors } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';

interface OptionTileProps {
  label: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  /** The swatch above the label. */
  children: ReactNode;
  testID: string;
}

export function OptionTile({
  label,
  role = 'radio',
  isSelected,
  isDisabled,
  onPress,
  children,
  testID,
}: OptionTileProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      testID={testID}
      style={[styles.tile, isSelected && styles.selected]}
    >
      {children}
      <AppText variant="smallLabel" isCentered>
        {label}
      </AppText>
      {role === 'checkbox' && (
        <View style={styles.checkbox}>
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            size={18}
            color={isSelected ? colors.primary : colors.secondaryText}
          />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: 6,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryFill,
  },
  checkbox: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
