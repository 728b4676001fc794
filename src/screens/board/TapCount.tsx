import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/controls/AppText';
import { TextPanel } from '../../components/controls/TextPanel';
import { useRuntime } from '../../hooks/useRuntime';
import { boardStrings } from '../../localization/board';
import { formatCount } from '../../localization/format';
import { MAX_PINNED_FONT_SCALE } from '../../styles/typography';

interface TapCountProps {
  /** Selects the smaller type, for a side column or a short window. */
  isCompact: boolean;
}

/** Today's taps. It is the only component that renders on a press. */
export function TapCount({ isCompact }: TapCountProps): ReactElement {
  const todayTaps = useStore(
    useRuntime().tapCounter.liveStore,
    totals => totals.todayTaps,
  );
  return (
    <TextPanel
      accessible
      role="group"
      aria-label={boardStrings.formatTapsToday(todayTaps)}
      testID="board-tap-panel"
      style={[styles.panel, !isCompact && styles.largePanel]}
    >
      <AppText
        variant={isCompact ? 'number' : 'display'}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        testID="board-tap-count"
      >
        {formatCount(todayTaps)}
      </AppText>
      <AppText
        variant="smallLabel"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      >
        {boardStrings.formatTapUnit(todayTaps)}
      </AppText>
    </TextPanel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center' },
  // Fits four digits, so the panel does not resize during ordinary tapping.
  largePanel: { minWidth: 168 },
});
