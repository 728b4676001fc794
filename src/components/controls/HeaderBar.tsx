import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { spacing } from '../../styles/tokens';
import { ScreenStatusBar } from './ScreenStatusBar';

interface HeaderBarProps {
  children: ReactNode;
}

/** The row at the top of a screen, below the status bar. */
export function HeaderBar({ children }: HeaderBarProps): ReactElement {
  const { paddingLeft, paddingRight } = useScreenPadding();
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  return (
    <View style={[styles.bar, { paddingTop, paddingLeft, paddingRight }]}>
      <ScreenStatusBar />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.md,
    // Bursts and pulses pass behind the title and buttons.
    zIndex: 1,
  },
});
