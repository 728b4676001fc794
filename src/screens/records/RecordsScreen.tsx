import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AdBanner } from '../../components/ads/AdBanner';
import { ScrollScreen } from '../../components/controls/ScrollScreen';
import { sumMonthTaps } from '../../domain/statistics';
import { useTapStatistics } from '../../hooks/useTapStatistics';
import { useToday } from '../../hooks/useToday';
import { sectionTitles } from '../../localization/common';
import { recordsStrings } from '../../localization/records';
import { spacing } from '../../styles/tokens';
import { ActivityStats } from './ActivityStats';
import { ChartCard } from './ChartCard';
import { GoalCard } from './GoalCard';
import { TotalTile } from './TotalTile';
import { UnlockCard } from './UnlockCard';

export function RecordsScreen(): ReactElement {
  const today = useToday();
  const { history, todayTaps, weekTaps, weeklyGoal } = useTapStatistics();
  return (
    <ScrollScreen
      title={sectionTitles.records}
      footer={<AdBanner />}
      testID="records-screen"
    >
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
      <ChartCard history={history} today={today} />
      <GoalCard weekTaps={weekTaps} weeklyGoal={weeklyGoal} />
      <ActivityStats />
      <UnlockCard />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
