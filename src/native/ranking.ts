import type { RankingService } from '../services/ranking';
import { createRankingClient } from '../services/rankingClient';

/** Returns null unless `url` is https: requests carry the playerId, which is a credential. */
export function createReleaseRanking(
  url: string | undefined,
): RankingService | null {
  return url?.startsWith('https://') ? createRankingClient(url) : null;
}
