import { exportFile, pickImportFile } from './support/dataFiles';
import { SAMPLE_DATA, SAMPLE_EXPORT } from './support/sampleData';
import { expect, test } from './support/test';

test('deleting all data returns the app to the empty state', async ({
  app,
}) => {
  await app.launch('/settings', {
    seed: { ...SAMPLE_DATA, settings: { theme: 'dark' } },
  });

  await app.tapElement('settings-delete-row');
  await app.tapElement('settings-delete-dialog-confirm');

  await expect(app.getElement('home-tap-count')).toHaveText('0');
  await expect(app.getElement('home-favorites-empty')).toBeVisible();
  await expect(app.getElement('home-recents-empty')).toBeVisible();
  await app.launch('/settings');
  expect(JSON.parse(await exportFile(app))).toMatchObject({
    settings: { theme: 'system', weeklyGoal: 500 },
    designs: [],
    dailyTaps: [],
    sessions: [],
    gameScores: [],
  });
});

test('cancelling the deletion keeps the data', async ({ app }) => {
  await app.launch('/settings', { seed: SAMPLE_DATA });

  await app.tapElement('settings-delete-row');
  await app.tapElement('settings-delete-dialog-cancel');

  expect(JSON.parse(await exportFile(app)).designs).toHaveLength(2);
});

test('an exported file restores the data after delete all', async ({ app }) => {
  await app.launch('/settings', { seed: SAMPLE_DATA });
  const text = await exportFile(app);
  await app.tapElement('settings-delete-row');
  await app.tapElement('settings-delete-dialog-confirm');
  await app.tapElement('home-settings-button');

  await pickImportFile(app, text);
  await expect(app.getElement('import-preview-dialog')).toContainText(
    '2 new designs',
  );
  await app.tapElement('import-confirm-button');

  await app.tapElement('header-back-button');
  await expect(app.getElement('home-tap-count')).toHaveText(
    String(SAMPLE_DATA.dailyTaps.at(-1).taps),
  );
});

test('a truncated file names its fault', async ({ app }) => {
  await app.launch('/settings');

  await pickImportFile(app, SAMPLE_EXPORT.slice(0, -1));

  await expect(app.getElement('import-error-dialog')).toContainText(
    'cut short',
  );
});

test('the theme setting overrides the system and survives a restart', async ({
  app,
}) => {
  await app.launch('/settings');
  await app.tapElement('settings-theme-dark');

  await app.launch('/settings');

  await expect(app.getElement('header-back-button')).toHaveCSS(
    'background-color',
    'rgb(23, 30, 51)',
  );
});

test('the credits name the author and licence of all 24 switches', async ({
  app,
}) => {
  await app.launch('/settings');

  await app.tapElement('settings-credits-row');

  await expect(app.getElement(/^credits-row-/)).toHaveText(
    Array(24).fill(/Recorded by .+CC(0| BY)/),
  );
});
