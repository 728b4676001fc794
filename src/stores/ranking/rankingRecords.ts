import { z } from 'zod';
import { dateKeySchema } from '../../domain/calendar';
import {
  leaderboardSchema,
  type Player,
  playerSchema,
  type WeeklySubmission,
  weeklySubmissionSchema,
} from '../../domain/ranking';
import { type Collection, createCollection } from '../persistence/collection';
import type { Database } from '../persistence/database';
import {
  createStoredValue,
  type StoredValue,
} from '../persistence/storedValue';

export const LEADERBOARD_IDS = ['weekly', 'grid2', 'grid3'] as const;
export type LeaderboardId = (typeof LEADERBOARD_IDS)[number];

const cachedLeaderboardSchema = leaderboardSchema.extend({
  id: z.enum(LEADERBOARD_IDS),
  /** The ranking week at the time of the request. */
  week: dateKeySchema,
  fetchedAt: z.iso.datetime(),
});
export type CachedLeaderboard = z.infer<typeof cachedLeaderboardSchema>;

const PENDING_DELETE_KEY = 'ranking/pendingDelete';

/** The ranking's persisted state. None of it is part of an export. */
export interface RankingRecords {
  /** Null until the user joins. */
  player: StoredValue<Player | null>;
  /** The name of a player that the server no longer knows, until the user joins again. */
  expiredName: StoredValue<string | null>;
  /** The playerId that the server has yet to delete. It survives "delete all". */
  pendingDelete: StoredValue<string | null>;
  /** Unacknowledged submissions, at most one per week. */
  queue: Collection<WeeklySubmission>;
  lastQueued: StoredValue<WeeklySubmission | null>;
  cache: Collection<CachedLeaderboard>;
}

export function createRankingRecords(database: Database): RankingRecords {
  function createNullableValue<Value>(
    key: string,
    schema: z.ZodType<Value>,
  ): StoredValue<Value | null> {
    return createStoredValue(database, key, schema.nullable(), null);
  }

  database.retainKey(PENDING_DELETE_KEY);
  return {
    player: createNullableValue('ranking/player', playerSchema),
    expiredName: createNullableValue('ranking/expiredName', z.string()),
    pendingDelete: createNullableValue(PENDING_DELETE_KEY, z.string()),
    queue: createCollection(
      database,
      'ranking/queue',
      weeklySubmissionSchema,
      ({ week }) => week,
    ),
    lastQueued: createNullableValue(
      'ranking/lastQueued',
      weeklySubmissionSchema,
    ),
    cache: createCollection(
      database,
      'ranking/cache',
      cachedLeaderboardSchema,
      ({ id }) => id,
    ),
  };
}

/** Removes the player with everything that was queued or cached for them. */
export function clearPlayerRecords({
  player,
  queue,
  lastQueued,
  cache,
}: RankingRecords): void {
  player.reset();
  lastQueued.reset();
  queue.list().forEach(({ week }) => queue.remove(week));
  cache.list().forEach(({ id }) => cache.remove(id));
}
