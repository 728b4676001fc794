import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/controls/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { useToday } from '../../hooks/useToday';
import { commonStrings } from '../../localization/common';
import { rankingStrings } from '../../localization/ranking';
import { useColors } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { type DisplayRow, formatPeriod } from './displayRows';
import { OfflineBanner } from './OfflineBanner';
import { Podium } from './Podium';
import type { LeaderboardState } from './useLeaderboard';

interface LeaderboardSummaryProps {
  state: LeaderboardState;
  rows: readonly DisplayRow[];
}

/** The offline banner and the podium. */
export function LeaderboardSummary({
  state,
  rows,
}: LeaderboardSummaryProps): ReactElement {
  const { leaderboard, isLoading, isOffline } = state;
  const today = useToday();
  return (
    <View style={styles.summary}>
      {isOffline && <OfflineBanner fetchedAt={leaderboard?.fetchedAt} />}
      {(leaderboard || isLoading) && (
        <Podium
          rows={rows}
          caption={
            leaderboard
              ? formatPeriod(leaderboard, today)
              : commonStrings.loading
          }
          action={<RefreshButton {...state} />}
        />
      )}
    </View>
  );
}

/** The alternative to pull to refresh, for screen readers and switch access. */
function RefreshButton({
  isLoading,
  refreshLeaderboard,
}: LeaderboardState): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      label={rankingStrings.refresh}
      aria-busy={isLoading}
      onPress={refreshLeaderboard}
      testID="ranking-refresh-button"
      style={styles.button}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <Icon name="refresh" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  button: { alignItems: 'center', justifyContent: 'center' },
});
