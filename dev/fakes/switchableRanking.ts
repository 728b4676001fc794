import { generatePlayerName } from '../../src/domain/playerName';
import { createSeededRandom, drawUniform } from '../../src/domain/random';
import type { LeaderboardQuery } from '../../src/domain/ranking';
import type { Clock } from '../../src/services/clock';
import type { RankingService } from '../../src/services/ranking';
import { createRankingClient } from '../../src/services/rankingClient';
import type { KeyValueStorage } from '../../src/services/storage';
import type { Switches } from '../switches';
import {
  createFakeRanking,
  type FakePlayer,
  type FakeRanking,
  type FakeRankingMode,
  getBoardKey,
} from './ranking';

const DATA_KEY = 'rankingData';
/** A browser test stores the address of its own server under this key. */
export const RANKING_URL_KEY = 'rankingUrl';
/** More than a leaderboard holds, so that a low score ranks outside it. */
const RIVAL_COUNT = 140;

function listSampleRivals(query: LeaderboardQuery): FakePlayer[] {
  const isWeekly = query.kind === 'weekly';
  const random = createSeededRandom(isWeekly ? 1 : Number(query.grid));
  const [minScore, maxScore] = isWeekly ? [120, 48_000] : [25, 110];
  return Array.from({ length: RIVAL_COUNT }, () => {
    const score = Math.exp(
      drawUniform(random, Math.log(minScore), Math.log(maxScore)),
    );
    return {
      name: generatePlayerName(random),
      scores: {
        [getBoardKey(query)]: { score: Math.round(score), sequenceNumber: 0 },
      },
    };
  });
}

/** The fake server, driven by the switches. Its players persist in `devStorage`. */
export function createSwitchableRanking(
  clock: Clock,
  switches: Switches,
  devStorage: KeyValueStorage,
): FakeRanking {
  function getMode(): FakeRankingMode {
    const { network, rankingServer } = switches.getState();
    if (network === 'offline') {
      return 'unreachable';
    }
    return rankingServer === 'timeout' ? 'timeout' : 'available';
  }

  const storedText = devStorage.getString(DATA_KEY);
  const fake = createFakeRanking({
    getDate: clock.getDate,
    getMode,
    listRivals: query =>
      switches.getState().rankingRivals === 'sample'
        ? listSampleRivals(query)
        : [],
    data: storedText ? JSON.parse(storedText) : undefined,
    onChange: data => devStorage.set(DATA_KEY, JSON.stringify(data)),
  });
  switches.subscribe(({ rankingServer }, previous) => {
    if (rankingServer === 'erased' && previous.rankingServer !== 'erased') {
      fake.data.players = {};
      devStorage.remove(DATA_KEY);
    }
  });
  return fake;
}

/** Selects no ranking, the real server that `npm run dev` or a test started, or `fake`. */
export function selectRanking(
  fake: FakeRanking,
  switches: Switches,
  devStorage: KeyValueStorage,
): RankingService | null {
  if (switches.getState().rankingServer === 'unconfigured') {
    return null;
  }
  // Never EXPO_PUBLIC_RANKING_URL: sample data must not reach the production server.
  const url =
    devStorage.getString(RANKING_URL_KEY) ??
    process.env.EXPO_PUBLIC_DEV_RANKING_URL;
  return url ? createRankingClient(url) : fake;
}
