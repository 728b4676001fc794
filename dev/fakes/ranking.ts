import {
  assertPlausible,
  createUnknownPlayerRefusal,
  parsePlayerName,
} from '../../server/rankingRules';
import {
  LEADERBOARD_SIZE,
  type LeaderboardQuery,
} from '../../src/domain/ranking';
import {
  RANKING_TIMEOUT_MS,
  type RankingService,
} from '../../src/services/ranking';

export interface FakePlayer {
  name: string;
  /** Keyed by `getBoardKey`. */
  scores: Record<string, { score: number; sequenceNumber: number }>;
}

/** The fake's database. It is plain JSON, so a dev entry can keep it across reloads. */
export interface FakeRankingData {
  players: Record<string, FakePlayer>;
  lastSequenceNumber: number;
}

/** `timeout` rejects each call after the client's timeout; `unreachable` rejects it at once. */
export type FakeRankingMode = 'available' | 'timeout' | 'unreachable';

interface FakeRankingOptions {
  getDate: () => Date;
  getMode?: () => FakeRankingMode;
  /** Returns players that are ranked in addition to those who joined. */
  listRivals?: (query: LeaderboardQuery) => FakePlayer[];
  data?: FakeRankingData;
  onChange?: (data: FakeRankingData) => void;
}

export interface FakeRanking extends RankingService {
  /** The name of every call received, in order. */
  readonly calls: (keyof RankingService)[];
  readonly data: FakeRankingData;
}

export function getBoardKey(query: LeaderboardQuery): string {
  return query.kind === 'weekly' ? query.week : `grid_${query.grid}`;
}

/** Two words replace the server's word list, which stays out of the app's bundles. */
function isOffensiveName(name: string): boolean {
  return /fuck|shit/i.test(name);
}

/** Returns an in-memory ranking server that applies the real server's rules. */
export function createFakeRanking({
  getDate,
  getMode = () => 'available',
  listRivals = () => [],
  data = { players: {}, lastSequenceNumber: 0 },
  onChange,
}: FakeRankingOptions): FakeRanking {
  async function handleCall<Result>(
    callName: keyof RankingService,
    getResult: () => Result,
  ): Promise<Result> {
    const mode = getMode();
    fake.calls.push(callName);
    if (mode === 'timeout') {
      await new Promise(resolve => setTimeout(resolve, RANKING_TIMEOUT_MS));
    }
    if (mode !== 'available') {
      throw new Error(`Fake ranking ${callName} failed: mode is ${mode}`);
    }
    const result = getResult();
    onChange?.(data);
    return result;
  }

  function getPlayer(playerId: string): FakePlayer {
    const player = data.players[playerId];
    if (!player) {
      throw createUnknownPlayerRefusal();
    }
    return player;
  }

  function raiseScore(
    player: FakePlayer,
    query: LeaderboardQuery,
    score: number,
  ): void {
    const boardKey = getBoardKey(query);
    if (score > (player.scores[boardKey]?.score ?? 0)) {
      player.scores[boardKey] = {
        score,
        sequenceNumber: ++data.lastSequenceNumber,
      };
    }
  }

  const fake: FakeRanking = {
    calls: [],
    data,

    createPlayer: input =>
      handleCall('createPlayer', () => {
        const name = parsePlayerName(input, isOffensiveName);
        const playerId = `fake_player_${++data.lastSequenceNumber}`;
        data.players[playerId] = { name, scores: {} };
        return { playerId, name };
      }),

    renamePlayer: (playerId, input) =>
      handleCall('renamePlayer', () => {
        const name = parsePlayerName(input, isOffensiveName);
        getPlayer(playerId).name = name;
        return name;
      }),

    submitWeekly: (playerId, submission) =>
      handleCall('submitWeekly', () => {
        assertPlausible(submission, getDate());
        const { week, taps, bestScores } = submission;
        const player = getPlayer(playerId);
        raiseScore(player, { kind: 'weekly', week }, taps);
        raiseScore(player, { kind: 'game', grid: '2' }, bestScores[2]);
        raiseScore(player, { kind: 'game', grid: '3' }, bestScores[3]);
      }),

    getLeaderboard: (query, playerId) =>
      handleCall('getLeaderboard', () => {
        const caller = playerId === null ? null : getPlayer(playerId);
        const entries = [...listRivals(query), ...Object.values(data.players)]
          .flatMap(player => {
            const entry = player.scores[getBoardKey(query)];
            return entry ? [{ player, ...entry }] : [];
          })
          .sort(
            (left, right) =>
              right.score - left.score ||
              left.sequenceNumber - right.sequenceNumber,
          );
        const rows = entries.map(({ player, score }, index) => ({
          rank: index + 1,
          name: player.name,
          score,
        }));
        const ownIndex = entries.findIndex(({ player }) => player === caller);
        return {
          rows: rows.slice(0, LEADERBOARD_SIZE),
          ownRow: rows[ownIndex] ?? null,
        };
      }),

    deletePlayer: playerId =>
      handleCall('deletePlayer', () => {
        getPlayer(playerId);
        delete data.players[playerId];
      }),
  };
  return fake;
}
