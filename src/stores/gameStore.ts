import { createStore, type StoreApi } from 'zustand/vanilla';
import { createLocalId } from '../domain/random';
import type { GameGrid, GameScore } from '../domain/records';
import { getBestScore } from '../domain/statistics';
import {
  createGameRound,
  type GameRound,
  ROUND_DURATION_MS,
  scoreKeyPress,
} from '../domain/tapGame';
import type { Services } from '../services/services';
import type { Collection } from './persistence/collection';

export interface GameResult {
  record: GameScore;
  round: GameRound;
  previousBestScore: number | null;
}

export type GamePhase =
  | { name: 'setup'; wasAbandoned: boolean }
  | { name: 'countIn' }
  | { name: 'playing'; round: GameRound; deadlineMs: number }
  | { name: 'result'; result: GameResult };

interface GameState {
  grid: GameGrid;
  phase: GamePhase;
}

/** The in-memory state of one visit to the tap game. The screen's countdowns drive the timed transitions. */
export interface GameStore {
  store: StoreApi<GameState>;
  openSetup(grid: GameGrid): void;
  startCountIn(): void;
  startRound(): void;
  /** Scores only during a round and before its deadline. */
  pressKey(keyIndex: number): void;
  /** Saves the score and shows the result. */
  finishRound(): void;
  /** Discards a count-in or round in progress. */
  abandonRound(): void;
}

const SETUP_PHASE: GamePhase = { name: 'setup', wasAbandoned: false };

export function isRoundInProgress({ name }: GamePhase): boolean {
  return name === 'countIn' || name === 'playing';
}

export function createGameStore(
  gameScores: Collection<GameScore>,
  { clock, random }: Pick<Services, 'clock' | 'random'>,
): GameStore {
  const store = createStore<GameState>(() => ({ grid: 2, phase: SETUP_PHASE }));
  const setPhase = (phase: GamePhase): void => store.setState({ phase });

  return {
    store,
    openSetup: grid => store.setState({ grid, phase: SETUP_PHASE }),
    startCountIn: () => setPhase({ name: 'countIn' }),
    startRound: () => {
      const { grid, phase } = store.getState();
      if (phase.name === 'countIn') {
        setPhase({
          name: 'playing',
          round: createGameRound(random, grid),
          deadlineMs: clock.getMonotonicMs() + ROUND_DURATION_MS,
        });
      }
    },
    pressKey: keyIndex => {
      const { phase } = store.getState();
      if (
        phase.name === 'playing' &&
        clock.getMonotonicMs() < phase.deadlineMs
      ) {
        setPhase({
          ...phase,
          round: scoreKeyPress(random, phase.round, keyIndex),
        });
      }
    },
    finishRound: () => {
      const { grid, phase } = store.getState();
      if (phase.name !== 'playing') {
        return;
      }
      const { round } = phase;
      const playedAt = clock.getDate();
      const record = {
        id: createLocalId(random, playedAt),
        grid,
        score: round.score,
        playedAt: playedAt.toISOString(),
      };
      const previousBestScore = getBestScore(gameScores.list(), grid);
      gameScores.put(record);
      setPhase({
        name: 'result',
        result: { record, round, previousBestScore },
      });
    },
    abandonRound: () => {
      if (isRoundInProgress(store.getState().phase)) {
        setPhase({ name: 'setup', wasAbandoned: true });
      }
    },
  };
}
