import { startServerProcess } from '../server/testing/serverProcess';
import { createTemporaryDatabase } from '../server/testing/temporaryDatabase';
import { toDateKey } from '../src/domain/calendar';
import {
  leaveRanking,
  PLAYER_NAME,
  seedTaps,
  submitJoinForm,
  submitRenameForm,
} from './support/ranking';
import { expect, test } from './support/test';

let database;
let server;

test.beforeAll(async () => {
  database = await createTemporaryDatabase();
  server = await startServerProcess({
    DATABASE_URL: database.url,
    ALLOWED_ORIGINS: process.env.PREVIEW_URL,
  });
});

test.afterAll(async () => {
  await server?.stop();
  await database?.drop();
});

const listPlayers = () =>
  database.runQuery(
    'SELECT name, score FROM players LEFT JOIN weekly_taps USING (player_key)',
  );

test('joins, submits, renames and leaves on the real server', async ({
  app,
  page,
}) => {
  // The server refuses a week that is far from its own clock.
  const today = toDateKey(new Date());
  await app.launch('/ranking', {
    ...seedTaps(1234, today),
    dateTime: `${today}T10:00:00`,
    rankingUrl: server.url,
  });

  await test.step('sends nothing before joining', async () => {
    await expect(app.getElement('ranking-disclosure-card')).toBeVisible();
    expect(server.getLog()).not.toContain('incoming request');
  });

  await test.step('joins and submits the weekly taps', async () => {
    await submitJoinForm(app);
    await expect(app.getElement('ranking-own-row')).toContainText('1,234');
    expect(await listPlayers()).toEqual([{ name: PLAYER_NAME, score: 1234 }]);
  });

  await test.step("shows the server's message for a rejected name", async () => {
    await submitRenameForm(app, 'Bullshit');
    await expect(
      page.getByText('That name could offend other players.'),
    ).toBeVisible();
    await page.getByRole('button', { name: 'Cancel' }).tap();
  });

  await test.step('renames', async () => {
    await submitRenameForm(app, 'Zoë 山田');
    await expect(app.getElement('ranking-own-row')).toContainText('Zoë 山田');
    expect(await listPlayers()).toEqual([{ name: 'Zoë 山田', score: 1234 }]);
  });

  await test.step('leaves', async () => {
    await leaveRanking(app);
    await expect(page.getByText('your entry was deleted')).toBeVisible();
    expect(await listPlayers()).toEqual([]);
  });
});
