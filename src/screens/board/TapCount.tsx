import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/controls/AppText';
import { useRuntime } from '../../hooks/useRuntime';
import { boardStrings } from '../../localization/board';
import { formatCount } from '../../localization/format';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';

interface TapCountProps {
  /** Selects the smaller type, for a side column or a short window. */
  isCompact: boolean;
}

/** Today's taps. It is the only component that renders on a press. */
export function TapCount({ isCompact }: TapCountProps): ReactElement {
  const styles = useStyles();
  const todayTaps = useStore(
    useRuntime().tapCounter.liveStore,
    totals => totals.todayTaps,
  );
  return (
    <View
      accessible
      role="group"
      aria-label={boardStrings.formatTapsToday(todayTaps)}
      style={[styles.plate, !isCompact && styles.largePlate]}
    >
      <AppText
        variant={isCompact ? 'number' : 'display'}
        testID="board-tap-count"
      >
        {formatCount(todayTaps)}
      </AppText>
      <AppText variant="smallLabel">
        {boardStrings.formatTapUnit(todayTaps)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  plate: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.overlay,
  },
  // Fits four digits, so the plate does not resize during ordinary tapping.
  largePlate: { minWidth: 168 },
}));
