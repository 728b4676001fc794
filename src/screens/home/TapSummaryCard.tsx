import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { Card } from '../../components/controls/Card';
import { Touchable } from '../../components/controls/Touchable';
import { GoalRing } from '../../components/GoalRing';
import { Keycap } from '../../components/keyboard/Keycap';
import type { Legend } from '../../domain/legend';
import { useTapStatistics } from '../../hooks/useTapStatistics';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { sectionTitles } from '../../localization/common';
import { formatCount } from '../../localization/format';
import { homeStrings } from '../../localization/home';
import { REFRESH_KEY_COLOR } from '../../styles/sections';
import { spacing } from '../../styles/tokens';

const REFRESH_LEGEND: Legend = {
  type: 'word',
  value: homeStrings.refreshLegend,
};

export function TapSummaryCard(): ReactElement {
  const navigation = useNavigation();
  const { todayTaps, weekTaps, weeklyGoal } = useTapStatistics();
  const { isLargeText } = useWindowLayout();
  return (
    <Card style={[styles.card, !isLargeText && styles.row]}>
      <Touchable
        label={homeStrings.formatSummaryLabel(todayTaps, weekTaps, weeklyGoal)}
        onPress={() => navigation.navigate('Records')}
        testID="home-summary-button"
        style={[styles.summary, styles.row, !isLargeText && styles.fill]}
      >
        <GoalRing weekTaps={weekTaps} weeklyGoal={weeklyGoal} />
        <View style={styles.fill}>
          <View style={styles.today}>
            <AppText variant="number" testID="home-tap-count">
              {formatCount(todayTaps)}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {homeStrings.formatTodayUnit(todayTaps)}
            </AppText>
          </View>
          <AppText
            variant="caption"
            color="secondaryText"
            testID="home-goal-progress"
          >
            {homeStrings.formatGoalProgress(weekTaps, weeklyGoal)}
          </AppText>
        </View>
      </Touchable>
      <Touchable
        label={homeStrings.refreshLabel}
        onPress={() => navigation.navigate('Refresh')}
        testID="home-refresh-button"
        style={[styles.refresh, isLargeText && styles.refreshRow]}
      >
        <Keycap
          size={56}
          color={REFRESH_KEY_COLOR}
          material="abs"
          legend={REFRESH_LEGEND}
        />
        <AppText variant="smallLabel">{sectionTitles.refresh}</AppText>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  summary: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  today: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  refresh: { alignItems: 'center', gap: 2 },
  refreshRow: { flexDirection: 'row', gap: spacing.lg },
});
