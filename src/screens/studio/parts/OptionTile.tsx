import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/controls/AppText';
import { ChoiceTile } from '../../../components/controls/ChoiceTile';
import { Icon } from '../../../components/controls/Icon';
import { useColors } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';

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
  role,
  isSelected,
  isDisabled,
  onPress,
  children,
  testID,
}: OptionTileProps): ReactElement {
  const colors = useColors();
  return (
    <ChoiceTile
      role={role}
      isSelected={isSelected}
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      testID={testID}
      style={styles.tile}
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
    </ChoiceTile>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
  },
  checkbox: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
