import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DateKey } from '../../domain/calendar';
import {
  getRankingWeek,
  isRefusal,
  type LeaderboardQuery,
} from '../../domain/ranking';
import type { Clock } from '../../services/clock';
import type { RankingService } from '../../services/ranking';
import type { Database } from '../persistence/database';
import type { TapCounter } from '../tapCounter';
import type { TodayStore } from '../todayStore';
import {
  clearPlayerRecords,
  createRankingRecords,
  type LeaderboardId,
  type RankingRecords,
} from './rankingRecords';
import { queueTotals, sendQueue, type TotalsSource } from './submissionQueue';

export interface RequestStatus {
  /** Undefined until the leaderboard's first request starts. */
  isLoadingById: Partial<Record<LeaderboardId, boolean>>;
  /** Whether the latest leaderboard request found the server unavailable. */
  isOffline: boolean;
  /** Whether the pending delete was attempted and is waiting for a retry. */
  hasDeleteFailed: boolean;
}

export interface RankingStore extends RankingRecords {
  requestStatus: StoreApi<RequestStatus>;
  /** Replaces a join in progress. Stays unjoined if the player cannot be stored. Rejects as `RankingService` does. */
  joinRanking(name: string): Promise<void>;
  /** Makes a join in progress delete the player that it creates. */
  cancelJoin(): void;
  /** Resolves to false if the name cannot be stored. Rejects as `RankingService` does. */
  renamePlayer(name: string): Promise<boolean>;
  /** Leaves on the device and records the pending delete. Returns false if that write fails. */
  leaveRanking(): boolean;
  /** Sends the pending delete, or the current totals. Whatever fails stays queued. */
  sendPendingWrites(): Promise<void>;
  /** Sends the current totals, then fetches the leaderboard into the cache. */
  refreshLeaderboard(id: LeaderboardId): Promise<void>;
}

interface RankingDependencies extends TotalsSource {
  service: RankingService;
  clock: Clock;
  database: Database;
  tapCounter: TapCounter;
  today: TodayStore;
}

function buildQuery(id: LeaderboardId, week: DateKey): LeaderboardQuery {
  return id === 'weekly'
    ? { kind: 'weekly', week }
    : { kind: 'game', grid: id === 'grid2' ? '2' : '3' };
}

export function createRankingStore({
  service,
  clock,
  database,
  tapCounter,
  today,
  ...totalsSource
}: RankingDependencies): RankingStore {
  const records = createRankingRecords(database);
  const { player, expiredName, pendingDelete, cache } = records;
  const requestStatus = createStore<RequestStatus>(() => ({
    isLoadingById: {},
    isOffline: false,
    hasDeleteFailed: false,
  }));
  const latestRequestNumbers = new Map<LeaderboardId, number>();
  let requestCount = 0;
  let latestJoinNumber = 0;

  const getCurrentWeek = (): DateKey => getRankingWeek(today.refreshDate());
  const isCurrentPlayer = (playerId: string): boolean =>
    player.get()?.playerId === playerId;

  function setLoading(id: LeaderboardId, isLoading: boolean): void {
    requestStatus.setState(({ isLoadingById }) => ({
      isLoadingById: { ...isLoadingById, [id]: isLoading },
    }));
  }

  /** Runs `sendRequests` if the user has joined, and expires a player that the server does not know. */
  async function runAsPlayer(
    sendRequests: (playerId: string) => Promise<void>,
  ): Promise<void> {
    const currentPlayer = player.get();
    if (!currentPlayer) {
      return;
    }
    try {
      await sendRequests(currentPlayer.playerId);
    } catch (error) {
      if (
        isRefusal(error, 'unknown_player') &&
        isCurrentPlayer(currentPlayer.playerId)
      ) {
        expiredName.set(currentPlayer.name);
        clearPlayerRecords(records);
      }
      throw error;
    }
  }

  function sendTotals(playerId: string): Promise<void> {
    tapCounter.flushTaps();
    queueTotals(records, totalsSource, getCurrentWeek());
    return sendQueue(records, service, playerId);
  }

  async function sendPendingDelete(): Promise<void> {
    const playerId = pendingDelete.get();
    if (playerId === null) {
      return;
    }
    try {
      await service.deletePlayer(playerId);
    } catch (error) {
      if (!isRefusal(error, 'unknown_player')) {
        requestStatus.setState({
          hasDeleteFailed: pendingDelete.get() === playerId,
        });
        throw error;
      }
    }
    if (pendingDelete.get() === playerId) {
      pendingDelete.reset();
      requestStatus.setState({ hasDeleteFailed: false });
    }
  }

  return {
    ...records,
    requestStatus,

    async joinRanking(name) {
      const joinNumber = ++latestJoinNumber;
      // The previous player goes first, so that at most one delete is ever pending.
      await sendPendingDelete();
      const createdPlayer = await service.createPlayer(name);
      if (joinNumber === latestJoinNumber && player.set(createdPlayer)) {
        expiredName.reset();
        requestStatus.setState(requestStatus.getInitialState());
      } else {
        // Without a stored playerId, the user could never delete this player.
        await service.deletePlayer(createdPlayer.playerId);
      }
    },

    cancelJoin() {
      latestJoinNumber++;
    },

    async renamePlayer(name) {
      // Rewriting the record detects a full disk before the server's name changes.
      let isStored = player.set(player.get());
      if (isStored) {
        await runAsPlayer(async playerId => {
          const acceptedName = await service.renamePlayer(playerId, name);
          if (isCurrentPlayer(playerId)) {
            isStored = player.set({ playerId, name: acceptedName });
          }
        });
      }
      return isStored;
    },

    leaveRanking() {
      const currentPlayer = player.get();
      if (!currentPlayer || !pendingDelete.set(currentPlayer.playerId)) {
        return false;
      }
      clearPlayerRecords(records);
      return true;
    },

    async sendPendingWrites() {
      await Promise.allSettled([sendPendingDelete(), runAsPlayer(sendTotals)]);
    },

    async refreshLeaderboard(id) {
      const requestNumber = ++requestCount;
      const isLatestRequest = (): boolean =>
        latestRequestNumbers.get(id) === requestNumber;
      latestRequestNumbers.set(id, requestNumber);
      setLoading(id, true);

      const isOffline = await runAsPlayer(async playerId => {
        await sendTotals(playerId);
        const week = getCurrentWeek();
        const leaderboard = await service.getLeaderboard(
          buildQuery(id, week),
          playerId,
        );
        if (isLatestRequest() && isCurrentPlayer(playerId)) {
          cache.put({
            ...leaderboard,
            id,
            week,
            fetchedAt: clock.getDate().toISOString(),
          });
        }
      }).then(
        () => false,
        error => !isRefusal(error, 'unknown_player'),
      );
      if (requestNumber === requestCount) {
        requestStatus.setState({ isOffline });
      }
      if (isLatestRequest()) {
        setLoading(id, false);
      }
    },
  };
}
