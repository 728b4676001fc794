import type { LaunchOptions } from '../../dev/preview/automation';
import { type AppDriver, TODAY } from './appDriver';

export const PLAYER_NAME = 'Ada Lovelace';

export function seedTaps(taps: number, date = TODAY): LaunchOptions {
  return { seed: { dailyTaps: [{ date, taps }] } };
}

export async function submitJoinForm(app: AppDriver, name = PLAYER_NAME) {
  await app.getElement('ranking-name-input').fill(name);
  await app.tapElement('ranking-join-button');
}

/** Opens Ranking, joins, and waits for the weekly leaderboard. */
export async function joinRanking(app: AppDriver, options: LaunchOptions = {}) {
  await app.launch('/ranking', options);
  await submitJoinForm(app);
  await app.getElement('ranking-podium').getByText('This week').waitFor();
}

export async function submitRenameForm(app: AppDriver, name: string) {
  await app.tapElement('ranking-rename-button');
  await app.getElement('ranking-name-input').fill(name);
  await app.tapElement('ranking-save-button');
}

export async function leaveRanking(app: AppDriver) {
  await app.tapElement('ranking-leave-button');
  await app.tapElement('ranking-leave-dialog-confirm');
}
