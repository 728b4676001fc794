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
  return (
    <Card style={styles.card}>
      <Touchable
        label={homeStrings.formatSummaryLabel(todayTaps, weekTaps, weeklyGoal)}
        onPress={() => navigation.navigate('Records')}
        testID="home-summary-button"
        style={styles.summary}
      >
        <GoalRing weekTaps={weekTaps} weeklyGoal={weeklyGoal} />
        <View style={styles.figures}>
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
        style={styles.refresh}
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  figures: { flex: 1 },
  today: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  refresh: { alignItems: 'center', gap: 2 },
});
