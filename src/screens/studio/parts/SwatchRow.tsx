import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { spacing } from '../../../styles/tokens';
import { PanelSection } from './PanelSection';

interface SwatchRowProps {
  title: string;
  children: ReactNode;
}

/** A titled row of options that scrolls to the panel's edges on a phone and wraps on a tablet. */
export function SwatchRow({ title, children }: SwatchRowProps): ReactElement {
  const { isTablet } = useWindowLayout();
  const options = (
    <View
      role="radiogroup"
      aria-label={title}
      style={[styles.row, isTablet ? styles.wrapping : styles.inset]}
    >
      {children}
    </View>
  );
  return (
    <PanelSection title={title}>
      {isTablet ? (
        options
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
        >
          {options}
        </ScrollView>
      )}
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  wrapping: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: spacing.md },
  scroll: { marginHorizontal: -spacing.md },
});
