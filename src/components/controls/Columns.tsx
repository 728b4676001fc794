import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentWidth } from '../../hooks/useScreenPadding';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../styles/tokens';

/** At the default text size. */
const MIN_COLUMN_WIDTH = 300;

interface ColumnsProps {
  /** Stacks the columns even where they fit. */
  isStacked?: boolean;
  /** One child per column. A fragment groups several views into one column. */
  children: ReactNode;
}

/** Whether two columns of text fit the window at the system text size. */
export function useHasTwoColumns(): boolean {
  const { fontScale } = useWindowLayout();
  return useContentWidth() >= 2 * MIN_COLUMN_WIDTH * fontScale + spacing.md;
}

/** Two equal columns across the window, stacked when they do not fit. Children stay mounted through the change. */
export function Columns({ isStacked, children }: ColumnsProps): ReactElement {
  const isRow = useHasTwoColumns() && !isStacked;
  return (
    <View style={[styles.stack, isRow && styles.row]}>
      {Children.map(children, child => (
        <View style={[styles.stack, isRow && styles.column]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
