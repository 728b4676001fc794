import type { GameGrid } from '../../src/domain/records';
import {
  COUNT_IN_DURATION_MS,
  ROUND_DURATION_MS,
} from '../../src/domain/tapGame';
import type { AppDriver } from './appDriver';
import { expect } from './test';

export async function startRound(app: AppDriver, grid: GameGrid) {
  await app.tapElement(`game-grid-option-${grid}`);
  await app.tapElement('game-start-button');
  await app.getElement('game-count-in-number').waitFor();
  await app.advanceTime(COUNT_IN_DURATION_MS);
  await app.getElement('game-timer-text').waitFor();
}

export async function tapGameKey(app: AppDriver, name: RegExp) {
  const key = app.page.getByRole('button', { name }).first();
  await app.tapKey((await key.getAttribute('data-testid')) ?? '');
}

/** Call at the start of a round. */
export async function hitLitKeys(app: AppDriver, hitCount: number) {
  for (let score = 1; score <= hitCount; score++) {
    await tapGameKey(app, /, lit$/);
    await expect(app.getElement('game-score-text')).toHaveText(String(score));
  }
}

export async function finishRound(app: AppDriver) {
  await app.advanceTime(ROUND_DURATION_MS);
  await app.getElement('game-result-title').waitFor();
}
