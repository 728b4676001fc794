import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sumMonthTaps } from '../../domain/statistics';
import { useTapStatistics } from '../../hooks/useTapStatistics';
import { useToday } from '../../hooks/useToday';
import { recordsStrings } from '../../localization/records';
import { spacing } from '../../styles/tokens';
import { TotalTile } from './TotalTile';

export function PeriodTotals(): ReactElement {
  const today = useToday();
  const { history, todayTaps, weekTaps } = useTapStatistics();
  return (
    <View style={styles.totals}>
      <TotalTile
        label={recordsStrings.today}
        taps={todayTaps}
        testID="records-today-total"
      />
      <TotalTile
        label={recordsStrings.week}
        taps={weekTaps}
        testID="records-week-total"
      />
      <TotalTile
        label={recordsStrings.month}
        taps={sumMonthTaps(history, today)}
        testID="records-month-total"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
