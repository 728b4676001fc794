import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/controls/Card';
import { EmptyState } from '../../components/controls/EmptyState';
import { commonStrings } from '../../localization/common';
import { rankingStrings } from '../../localization/ranking';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { getScoreUnit } from './displayRows';
import type { LeaderboardState } from './useLeaderboard';

const SKELETON_NAME_WIDTHS = ['45%', '35%', '50%', '40%', '30%'] as const;

/** What the list shows without rows below the podium: a skeleton, an error or an invitation. */
export function ListPlaceholder({
  leaderboard,
  isLoading,
  refreshLeaderboard,
}: LeaderboardState): ReactElement | null {
  const navigation = useNavigation();
  if (!leaderboard) {
    return isLoading ? (
      <SkeletonRows />
    ) : (
      <EmptyState
        icon="cloud-off-outline"
        accent="slate"
        title={rankingStrings.errorTitle}
        message={rankingStrings.errorMessage}
        testID="ranking-error-state"
      >
        <Button
          label={commonStrings.retry}
          onPress={refreshLeaderboard}
          testID="ranking-retry-button"
        />
      </EmptyState>
    );
  }
  if (leaderboard.rows.length > 0) {
    return null;
  }
  const unit = getScoreUnit(leaderboard.id);
  return (
    <Card testID="ranking-empty-state">
      <AppText variant="heading" role="heading" isCentered>
        {rankingStrings.emptyTitle}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {rankingStrings.emptyMessage[unit]}
      </AppText>
      <Button
        label={rankingStrings.emptyAction[unit]}
        // Game links here too, so without `pop` each round trip would add two screens.
        onPress={() =>
          navigation.navigate(unit === 'tap' ? 'Gallery' : 'Game', undefined, {
            pop: true,
          })
        }
      />
    </Card>
  );
}

function SkeletonRows(): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={commonStrings.loading}
      testID="ranking-loading-state"
      style={styles.list}
    >
      {SKELETON_NAME_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <View style={[styles.bar, styles.rank]} />
          <View style={[styles.bar, styles.avatar]} />
          <View style={[styles.bar, { width }]} />
          <View style={[styles.bar, styles.score]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  bar: { height: 12, borderRadius: radii.sm, backgroundColor: colors.border },
  rank: { width: 16 },
  avatar: { width: 36, height: 36 },
  score: { width: 40, marginLeft: 'auto' },
}));
