import type {
  Leaderboard,
  LeaderboardQuery,
  Player,
  WeeklySubmission,
} from '../domain/ranking';

export const RANKING_TIMEOUT_MS = 8_000;

/**
 * The five calls of the ranking API. Each rejects with a `RankingRefusal` when the server
 * refuses it. Any other rejection means that the server was unavailable and a retry may succeed.
 */
export interface RankingService {
  createPlayer(name: string): Promise<Player>;
  /** Resolves with the name as stored. */
  renamePlayer(playerId: string, name: string): Promise<string>;
  submitWeekly(playerId: string, submission: WeeklySubmission): Promise<void>;
  getLeaderboard(
    query: LeaderboardQuery,
    playerId: string | null,
  ): Promise<Leaderboard>;
  deletePlayer(playerId: string): Promise<void>;
}
