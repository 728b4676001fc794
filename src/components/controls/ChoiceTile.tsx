import type { ReactElement } from 'react';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface ChoiceTileProps extends TouchableProps {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
}

/** One illustrated option on a card. */
export function ChoiceTile({
  role = 'radio',
  isSelected,
  style,
  ...touchableProps
}: ChoiceTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selected, style]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    padding: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryFill,
  },
}));
