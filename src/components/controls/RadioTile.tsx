import type { ReactElement } from 'react';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface RadioTileProps extends TouchableProps {
  isSelected: boolean;
}

/** One illustrated option of a single choice, on a card. Tiles share a row equally. */
export function RadioTile({
  isSelected,
  style,
  ...touchableProps
}: RadioTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      role="radio"
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selected, style]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flex: 1,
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
