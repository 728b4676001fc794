import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { spacing } from '../../../styles/tokens';
import { OptionGrid } from './OptionGrid';
import { PanelSection } from './PanelSection';

interface SwatchRowProps {
  title: string;
  /** Applies to the tablet grid. */
  minCellWidth: number;
  children: ReactNode;
}

/** Titled options: one row that scrolls to the panel's edges on a phone, a grid on a tablet. */
export function SwatchRow({
  title,
  minCellWidth,
  children,
}: SwatchRowProps): ReactElement {
  const { isTablet } = useWindowLayout();
  return (
    <PanelSection title={title}>
      {isTablet ? (
        <OptionGrid label={title} minCellWidth={minCellWidth}>
          {children}
        </OptionGrid>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
        >
          <View role="radiogroup" aria-label={title} style={styles.row}>
            {children}
          </View>
        </ScrollView>
      )}
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -spacing.md },
  row: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.md },
});
