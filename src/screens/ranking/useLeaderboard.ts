import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices } from '../../hooks/useRuntime';
import { useToday } from '../../hooks/useToday';
import type {
  CachedLeaderboard,
  LeaderboardId,
} from '../../stores/ranking/rankingRecords';
import type { RankingStore } from '../../stores/ranking/rankingStore';

export interface LeaderboardState {
  leaderboard: CachedLeaderboard | undefined;
  isLoading: boolean;
  /** The latest finished request failed. It stays true during a retry. */
  isOffline: boolean;
  /** A refresh that the user started is in progress. */
  isRefreshing: boolean;
  refreshLeaderboard(): Promise<void>;
}

/** Returns the cached leaderboard, and refreshes it on focus, on a new day and on a network change. */
export function useLeaderboard(
  ranking: RankingStore,
  id: LeaderboardId,
): LeaderboardState {
  const { connectivity } = useServices();
  const isScreenActive = useIsScreenActive();
  const today = useToday();
  const leaderboard = useStore(ranking.cache.store, ({ items }) =>
    items.get(id),
  );
  const isLoading = useStore(
    ranking.requestStatus,
    ({ isLoadingById }) => isLoadingById[id] ?? true,
  );
  const isOffline = useStore(ranking.requestStatus, status => status.isOffline);
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => {
    if (!isScreenActive) {
      return undefined;
    }
    ranking.refreshLeaderboard(id);
    return connectivity.subscribe(() => ranking.refreshLeaderboard(id));
  }, [ranking, id, connectivity, isScreenActive, today]);

  async function refreshLeaderboard(): Promise<void> {
    setIsRefreshing(true);
    await ranking.refreshLeaderboard(id);
    setIsRefreshing(false);
  }

  return {
    leaderboard,
    isLoading,
    isOffline,
    isRefreshing,
    refreshLeaderboard,
  };
}
