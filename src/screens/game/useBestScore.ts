import { useMemo } from 'react';
import type { GameGrid } from '../../domain/records';
import { getBestScore } from '../../domain/statistics';
import { useItems } from '../../hooks/useItems';
import { useRuntime } from '../../hooks/useRuntime';

/** Null when no round was saved for `grid`. */
export function useBestScore(grid: GameGrid): number | null {
  const scores = useItems(useRuntime().gameScores);
  return useMemo(() => getBestScore(scores, grid), [scores, grid]);
}
