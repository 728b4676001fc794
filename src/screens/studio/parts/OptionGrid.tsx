import { Children, type ReactElement, type ReactNode, useState } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../../../styles/tokens';

interface OptionGridProps {
  /** Names the group for screen readers. */
  label: string;
  role?: 'radiogroup' | 'group';
  /** In dp at the default font scale, including the gap. */
  minCellWidth?: number;
  children: ReactNode;
}

const DEFAULT_MIN_CELL_WIDTH = 76;

/** Lays its children out in equal columns that fill the width, balanced across the rows. */
export function OptionGrid({
  label,
  role = 'radiogroup',
  minCellWidth = DEFAULT_MIN_CELL_WIDTH,
  children,
}: OptionGridProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const cellCount = Children.toArray(children).length;
  const maxColumnCount = Math.floor(
    width / (minCellWidth * Math.max(fontScale, 1)),
  );
  const rowCount = Math.ceil(cellCount / Math.max(maxColumnCount, 1));
  // Slightly under the exact share, so that rounding errors never wrap the last column.
  const cellPercent = Math.floor(999 / Math.ceil(cellCount / rowCount)) / 10;
  const cellStyle: ViewStyle =
    width > 0 ? { width: `${cellPercent}%` } : styles.unmeasured;

  return (
    <View
      role={role}
      aria-label={label}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.grid}
    >
      {Children.map(children, child => (
        <View style={[styles.cell, cellStyle]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: -spacing.xs,
  },
  cell: { padding: spacing.xs },
  unmeasured: { opacity: 0 },
});
