import { createHash, randomBytes } from 'node:crypto';
import type { Leaderboard } from '../src/domain/ranking';
import type { RankingService } from '../src/services/ranking';
import type { Database, Statement } from './database';
import { isOffensiveName } from './offensiveNames';
import {
  assertPlausible,
  createUnknownPlayerRefusal,
  parsePlayerName,
} from './rankingRules';
import {
  GAME_LEADERBOARD_SQL,
  SUBMIT_WEEKLY_STATEMENT,
  WEEKLY_LEADERBOARD_SQL,
} from './rankingSql';

const PLAYER_ID_BYTES = 16;

/** A playerId has 128 random bits, so an unsalted fast hash cannot be reversed by search. */
function hashPlayerId(playerId: string): Buffer {
  return createHash('sha256').update(playerId).digest();
}

export function createPostgresRanking(
  database: Database,
  getDate: () => Date,
): RankingService {
  /** Runs `statement`, which takes the id hash as $1 and returns a row if the player exists. */
  async function writePlayer(
    statement: Statement,
    playerId: string,
    values: unknown[] = [],
  ): Promise<void> {
    const rows = await database.runQuery(statement, [
      hashPlayerId(playerId),
      ...values,
    ]);
    if (rows.length === 0) {
      throw createUnknownPlayerRefusal();
    }
  }

  return {
    async createPlayer(input) {
      const name = parsePlayerName(input, isOffensiveName);
      const playerId = randomBytes(PLAYER_ID_BYTES).toString('hex');
      await database.runQuery(
        'INSERT INTO players (id_hash, name) VALUES ($1, $2)',
        [hashPlayerId(playerId), name],
      );
      return { playerId, name };
    },

    async renamePlayer(playerId, input) {
      const name = parsePlayerName(input, isOffensiveName);
      await writePlayer(
        'UPDATE players SET name = $2 WHERE id_hash = $1 RETURNING 1',
        playerId,
        [name],
      );
      return name;
    },

    async submitWeekly(playerId, submission) {
      assertPlausible(submission, getDate());
      const { week, taps, bestScores } = submission;
      await writePlayer(SUBMIT_WEEKLY_STATEMENT, playerId, [
        week,
        taps,
        bestScores[2],
        bestScores[3],
      ]);
    },

    async getLeaderboard(query, playerId) {
      const [sql, board] =
        query.kind === 'weekly'
          ? [WEEKLY_LEADERBOARD_SQL, query.week]
          : [GAME_LEADERBOARD_SQL, query.grid];
      const [result] = await database.runQuery<
        Leaderboard & { isKnownPlayer: boolean }
      >(sql, [board, playerId === null ? null : hashPlayerId(playerId)]);
      if (!result || (playerId !== null && !result.isKnownPlayer)) {
        throw createUnknownPlayerRefusal();
      }
      return { rows: result.rows, ownRow: result.ownRow };
    },

    deletePlayer: playerId =>
      writePlayer(
        'DELETE FROM players WHERE id_hash = $1 RETURNING 1',
        playerId,
      ),
  };
}
