import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../styles/tokens';

interface DialogActionsProps {
  /** Buttons, with the main action first. */
  children: ReactNode;
}

/** Stacks the buttons, or puts them in a row with the main action last where height is scarce. */
export function DialogActions({ children }: DialogActionsProps): ReactElement {
  const { isShort, isLargeText } = useWindowLayout();
  const isRow = isShort && !isLargeText;
  return (
    <View style={[styles.actions, isRow && styles.row]}>
      {Children.map(children, button => (
        <View style={isRow && styles.cell}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row-reverse' },
  cell: { flex: 1 },
});
