import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/controls/Card';
import { RowContent } from '../../components/controls/RowContent';
import { GoalRing } from '../../components/GoalRing';
import { recordsStrings } from '../../localization/records';
import { spacing } from '../../styles/tokens';

interface GoalCardProps {
  weekTaps: number;
  weeklyGoal: number;
}

export function GoalCard({
  weekTaps,
  weeklyGoal,
}: GoalCardProps): ReactElement {
  return (
    <Card testID="records-goal-card" style={styles.card}>
      <GoalRing weekTaps={weekTaps} weeklyGoal={weeklyGoal} />
      <View style={styles.text}>
        <RowContent
          title={recordsStrings.weeklyGoal}
          description={recordsStrings.formatGoalStatus(weekTaps, weeklyGoal)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
