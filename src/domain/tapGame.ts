import { drawItem, type RandomSource } from './random';
import { MAX_GAME_SCORE } from './ranking';
import type { GameGrid } from './records';

export const COUNT_IN_DURATION_MS = 3_000;
export const ROUND_DURATION_MS = 30_000;

/** Under half of the keys are lit, so pressing at random loses points. */
const LIT_KEY_COUNTS: Record<GameGrid, number> = { 2: 1, 3: 2 };

export interface GameRound {
  grid: GameGrid;
  litKeyIndices: number[];
  score: number;
  hitCount: number;
  missCount: number;
  /** The key of the latest press if it was a miss. */
  missedKeyIndex: number | null;
}

function drawUnlitKey(
  random: RandomSource,
  grid: GameGrid,
  litKeyIndices: readonly number[],
): number {
  const keyIndices = Array.from({ length: grid * grid }, (_, index) => index);
  return drawItem(
    random,
    keyIndices.filter(keyIndex => !litKeyIndices.includes(keyIndex)),
  );
}

export function createGameRound(
  random: RandomSource,
  grid: GameGrid,
): GameRound {
  const litKeyIndices: number[] = [];
  while (litKeyIndices.length < LIT_KEY_COUNTS[grid]) {
    litKeyIndices.push(drawUnlitKey(random, grid, litKeyIndices));
  }
  return {
    grid,
    litKeyIndices,
    score: 0,
    hitCount: 0,
    missCount: 0,
    missedKeyIndex: null,
  };
}

/** A hit scores 1 and moves its light to another key. A miss costs 1. The score stays in 0..MAX_GAME_SCORE. */
export function scoreKeyPress(
  random: RandomSource,
  round: GameRound,
  keyIndex: number,
): GameRound {
  const { grid, litKeyIndices, score } = round;
  if (!litKeyIndices.includes(keyIndex)) {
    return {
      ...round,
      score: Math.max(0, score - 1),
      missCount: round.missCount + 1,
      missedKeyIndex: keyIndex,
    };
  }
  return {
    ...round,
    litKeyIndices: [
      ...litKeyIndices.filter(litKeyIndex => litKeyIndex !== keyIndex),
      drawUnlitKey(random, grid, litKeyIndices),
    ],
    score: Math.min(MAX_GAME_SCORE, score + 1),
    hitCount: round.hitCount + 1,
    missedKeyIndex: null,
  };
}

/** A tie and a score of 0 are not new best scores. */
export function isNewBestScore(
  score: number,
  previousBestScore: number | null,
): boolean {
  return score > (previousBestScore ?? 0);
}
