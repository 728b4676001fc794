import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from '../../components/controls/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { useToday } from '../../hooks/useToday';
import { commonStrings } from '../../localization/common';
import { rankingStrings } from '../../localization/ranking';
import { useColors } from '../../styles/theme';
import { type DisplayRow, formatPeriod } from './displayRows';
import { Podium } from './Podium';
import type { LeaderboardState } from './useLeaderboard';

interface LeaderboardSummaryProps {
  state: LeaderboardState;
  rows: readonly DisplayRow[];
}

/** The podium, with its period and the refresh button. */
export function LeaderboardSummary({
  state,
  rows,
}: LeaderboardSummaryProps): ReactElement {
  const { leaderboard, isLoading } = state;
  const today = useToday();
  const pendingCaption = isLoading
    ? commonStrings.loading
    : rankingStrings.notLoaded;
  return (
    <Podium
      rows={rows}
      caption={leaderboard ? formatPeriod(leaderboard, today) : pendingCaption}
      action={<RefreshButton {...state} />}
    />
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
  button: { alignItems: 'center', justifyContent: 'center' },
});
