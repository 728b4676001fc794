import {
  joinRanking,
  leaveRanking,
  PLAYER_NAME,
  seedTaps,
  submitJoinForm,
  submitRenameForm,
} from './support/ranking';
import { expect, test } from './support/test';

test('joined and offline, the cached leaderboard shows with the offline banner', async ({
  app,
  page,
}) => {
  await joinRanking(app, seedTaps(60_000));
  await app.setSwitches({ network: 'offline' });
  await app.advanceTime(2 * 60 * 60_000);
  await page.reload();
  await expect(app.getElement('ranking-offline-banner')).toContainText(
    'Offline. This ranking is from 2 hours ago',
  );
  await expect(app.getElement('ranking-own-row')).toContainText(PLAYER_NAME);
  await expect(app.getElement('ranking-row-4')).toBeVisible();
});

test('the offline banner goes when the connection returns', async ({ app }) => {
  await joinRanking(app);
  await app.setSwitches({ network: 'offline' });
  await expect(app.getElement('ranking-offline-banner')).toBeVisible();
  await app.setSwitches({ network: 'online' });
  await expect(app.getElement('ranking-offline-banner')).toBeHidden();
});

test('a server that times out counts as offline', async ({ app }) => {
  await joinRanking(app);
  await app.setSwitches({ rankingServer: 'timeout' });
  await app.tapElement('ranking-refresh-button');
  await expect(app.getElement('ranking-offline-banner')).toBeVisible();
});

test('the generated name can be replaced by another', async ({ app }) => {
  await app.launch('/ranking');
  const input = app.getElement('ranking-name-input');
  await expect(input).toHaveValue(/^\w+ \w+ \d\d$/);
  await input.fill('');
  await app.tapElement('ranking-suggest-button');
  await expect(input).toHaveValue(/^\w+ \w+ \d\d$/);
});

test('a first join while offline keeps the name and succeeds on retry', async ({
  app,
}) => {
  await app.launch('/ranking', { switches: { network: 'offline' } });
  await submitJoinForm(app);
  await expect(app.getElement('ranking-join-button')).toHaveText('Try again');
  await app.setSwitches({ network: 'online' });
  await app.tapElement('ranking-join-button');
  await expect(app.getElement('ranking-own-card')).toContainText(PLAYER_NAME);
});

test('a rank outside the top 100 stays pinned in view', async ({ app }) => {
  await joinRanking(app, seedTaps(5));
  await expect(app.getElement('ranking-own-rank')).toHaveText('#141');
  await expect(app.getElement('ranking-own-card')).toBeInViewport({ ratio: 1 });
});

test('a game leaderboard ranks the best score of its grid', async ({ app }) => {
  const gameScores = [
    { id: 'a', grid: 3, score: 200, playedAt: '2027-03-01T10:00:00.000Z' },
  ];
  await joinRanking(app, { seed: { gameScores } });
  await app.tapElement('ranking-leaderboard-segment-grid3');
  await expect(app.getElement('ranking-own-row')).toHaveAccessibleName(
    `Rank 1, ${PLAYER_NAME} (you), 200 points`,
  );
});

test('a player that the server no longer knows is offered Join again', async ({
  app,
}) => {
  await joinRanking(app, seedTaps(60_000));
  await app.setSwitches({ rankingServer: 'erased' });
  await app.tapElement('ranking-refresh-button');
  await app.page.getByRole('button', { name: 'Join again' }).tap();
  await expect(app.getElement('ranking-own-row')).toContainText(PLAYER_NAME);
});

test('leaving while offline says so until the delete is sent', async ({
  app,
  page,
}) => {
  await joinRanking(app);
  await app.setSwitches({ network: 'offline' });
  await leaveRanking(app);
  await page.reload();
  await expect(app.getElement('ranking-pending-notice')).toBeVisible();
  await app.setSwitches({ network: 'online' });
  await expect(app.getElement('ranking-pending-notice')).toBeHidden();
});

test('a build without a server address says that the ranking is unavailable', async ({
  app,
}) => {
  await app.launch('/ranking', { switches: { rankingServer: 'unconfigured' } });
  await expect(app.getElement('ranking-unavailable-state')).toBeVisible();
});

test('a rename while offline keeps the typed name and shows the failure', async ({
  app,
}) => {
  await joinRanking(app);
  await app.setSwitches({ network: 'offline' });
  await submitRenameForm(app, 'Grace');
  await expect(app.getElement('ranking-request-notice')).toBeVisible();
  await expect(app.getElement('ranking-name-input')).toHaveValue('Grace');
});
