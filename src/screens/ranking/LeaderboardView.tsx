import { type ReactElement, useState } from 'react';
import {
  FlatList,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Button } from '../../components/controls/Button';
import { ScreenHeader } from '../../components/controls/ScreenHeader';
import { SegmentedRow } from '../../components/controls/SegmentedRow';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { sectionTitles } from '../../localization/common';
import { rankingStrings } from '../../localization/ranking';
import {
  LEADERBOARD_IDS,
  type LeaderboardId,
} from '../../stores/ranking/rankingRecords';
import type { RankingStore } from '../../stores/ranking/rankingStore';
import { useColors } from '../../styles/theme';
import { MAX_CONTENT_WIDTH, spacing } from '../../styles/tokens';
import { toDisplayRows } from './displayRows';
import { LeaderboardSummary } from './LeaderboardSummary';
import { LeaveDialog } from './LeaveDialog';
import { ListPlaceholder } from './ListPlaceholder';
import { OfflineBanner } from './OfflineBanner';
import { OwnRankCard } from './OwnRankCard';
import { usePodiumRanks } from './Podium';
import { RankRow } from './RankRow';
import { RenameDialog } from './RenameDialog';
import { useLeaderboard } from './useLeaderboard';

interface LeaderboardViewProps {
  ranking: RankingStore;
  playerName: string;
}

/** The joined user's view. In landscape the podium sits beside the list instead of above it. */
export function LeaderboardView({
  ranking,
  playerName,
}: LeaderboardViewProps): ReactElement {
  const colors = useColors();
  const padding = useScreenPadding();
  const { isLandscape, isLargeText } = useWindowLayout();
  const podiumRanks = usePodiumRanks();
  const [leaderboardId, setLeaderboardId] = useState<LeaderboardId>('weekly');
  const [openDialog, setOpenDialog] = useState<'rename' | 'leave' | null>(null);
  const state = useLeaderboard(ranking, leaderboardId);
  const rows = state.leaderboard
    ? toDisplayRows(state.leaderboard, playerName)
    : [];
  const closeDialog = (): void => setOpenDialog(null);

  const selector = (
    <SegmentedRow
      isOnPage
      label={rankingStrings.leaderboardLabel}
      values={LEADERBOARD_IDS}
      selectedValue={leaderboardId}
      formatValue={id => rankingStrings.leaderboards[id]}
      onChange={setLeaderboardId}
      testID="ranking-leaderboard-segment"
    />
  );
  const summary = <LeaderboardSummary state={state} rows={rows} />;
  const ownCard = (
    <OwnRankCard
      playerName={playerName}
      leaderboard={state.leaderboard}
      onRename={() => setOpenDialog('rename')}
    />
  );
  const isOwnCardBesideList = isLandscape && isLargeText;
  const hasFailed = !state.leaderboard && !state.isLoading;
  // In landscape the error needs the list's full height.
  const isOfflineBannerVisible = state.isOffline && !(hasFailed && isLandscape);
  const listHeader = (
    <View style={styles.listHeader}>
      {isOfflineBannerVisible && (
        <OfflineBanner fetchedAt={state.leaderboard?.fetchedAt} />
      )}
      {!isLandscape && !hasFailed && summary}
    </View>
  );

  return (
    <View testID="ranking-screen" style={styles.screen}>
      <ScreenHeader title={sectionTitles.ranking}>
        <Button
          variant="card"
          label={rankingStrings.leave}
          onPress={() => setOpenDialog('leave')}
          testID="ranking-leave-button"
        />
      </ScreenHeader>
      <View style={[styles.panes, padding]}>
        {isLandscape && (
          <View style={styles.pane}>
            <ScrollView contentContainerStyle={styles.scrollContent}>
              {selector}
              {summary}
              {isOwnCardBesideList && ownCard}
            </ScrollView>
          </View>
        )}
        <View style={styles.pane}>
          {!isLandscape && selector}
          <FlatList
            key={leaderboardId}
            data={rows.slice(podiumRanks.length)}
            keyExtractor={row => String(row.rank)}
            renderItem={({ item }) => <RankRow row={item} />}
            ListHeaderComponent={
              isOfflineBannerVisible || !isLandscape ? listHeader : undefined
            }
            ListEmptyComponent={<ListPlaceholder {...state} />}
            refreshControl={
              <RefreshControl
                refreshing={state.isRefreshing}
                onRefresh={state.refreshLeaderboard}
                tintColor={colors.primary}
                colors={[colors.primary]}
                progressBackgroundColor={colors.card}
              />
            }
            windowSize={5}
            tabIndex={0}
            contentContainerStyle={styles.scrollContent}
            testID="ranking-list"
          />
          {!isOwnCardBesideList && ownCard}
        </View>
      </View>
      {openDialog === 'rename' && (
        <RenameDialog
          ranking={ranking}
          playerName={playerName}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'leave' && (
        <LeaveDialog ranking={ranking} onClose={closeDialog} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  panes: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.md,
  },
  pane: { flex: 1, maxWidth: MAX_CONTENT_WIDTH, gap: spacing.sm },
  listHeader: { gap: spacing.sm },
  scrollContent: { flexGrow: 1, gap: spacing.sm },
});
