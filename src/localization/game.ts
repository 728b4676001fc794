import type { GameGrid } from '../domain/records';
import { formatQuantity } from './format';

const formatGrid = (grid: GameGrid): string => `${grid}×${grid}`;

function formatBest(score: number | null): string {
  return score === null ? 'No score yet' : `Best ${score}`;
}

export const gameStrings = {
  rules: 'Tap the stars for 30 seconds. A hit scores 1 and a miss costs 1.',
  gridLabel: 'Board',
  formatGrid,
  formatBest,
  formatGridOption: (grid: GameGrid, bestScore: number | null): string =>
    `${grid} by ${grid}. ${formatBest(bestScore)}`,
  start: 'Start',
  stop: 'Stop round',
  abandoned: 'Round stopped. No score.',
  getReady: 'Get ready',
  go: 'Go!',
  score: 'Score',
  seconds: 'Seconds',
  formatRemaining: (seconds: number): string =>
    `${formatQuantity(seconds, 'second')} left`,
  formatKeyLabel: (keyNumber: number, isLit: boolean): string =>
    `Key ${keyNumber}${isLit ? ', lit' : ''}`,
  timeUp: 'Time’s up',
  newBest: 'New best!',
  formatPoints: (score: number): string => formatQuantity(score, 'point'),
  formatResult: (score: number, grid: GameGrid): string =>
    `${formatQuantity(score, 'point')} on ${formatGrid(grid)}`,
  hits: 'Hits',
  misses: 'Misses',
  best: 'Best',
  playAgain: 'Play again',
  changeBoard: 'Change board',
  saveFailed: 'Your score isn’t saved yet. Free up some space and try again.',
};
