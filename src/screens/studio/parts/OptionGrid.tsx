import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { spacing } from '../../../styles/tokens';

interface OptionGridProps {
  /** Names the group for screen readers. */
  label: string;
  role?: 'radiogroup' | 'group';
  /** In dp at the default font scale, including the gap. */
  minCellWidth: number;
  maxColumnCount?: number;
  /** The cells grow into the panel's free height and into the gap of an incomplete row. */
  isStretched?: boolean;
  children: ReactNode;
}

/** Stops a stretched row from growing far past its swatches in a tall panel. */
const MAX_CELL_ASPECT_RATIO = 2.4;

/** Lays its children out in equal columns that fill the width, balanced across the rows. */
export function OptionGrid({
  label,
  role = 'radiogroup',
  minCellWidth,
  maxColumnCount,
  isStretched,
  children,
}: OptionGridProps): ReactElement {
  const { width, columnCount, handleLayout } = useColumnCount(
    minCellWidth,
    maxColumnCount,
  );
  const cellCount = Children.toArray(children).length;
  const rowCount = Math.ceil(cellCount / columnCount);
  // Slightly under the exact share, so that rounding errors never wrap the last column.
  const cellPercent = Math.floor(999 / Math.ceil(cellCount / rowCount)) / 10;
  const cellStyle: ViewStyle =
    width > 0 ? { width: `${cellPercent}%` } : styles.unmeasured;
  const stretchStyle = isStretched && styles.stretched;
  const maxHeight =
    rowCount * width * (cellPercent / 100) * MAX_CELL_ASPECT_RATIO;

  return (
    <View
      role={role}
      aria-label={label}
      onLayout={handleLayout}
      style={[
        styles.grid,
        stretchStyle,
        isStretched && width > 0 && { maxHeight },
      ]}
    >
      {Children.map(children, child => (
        <View style={[styles.cell, cellStyle, stretchStyle]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    margin: -spacing.xs,
  },
  cell: { padding: spacing.xs },
  stretched: { flexGrow: 1 },
  unmeasured: { opacity: 0 },
});
