import { finishRound, hitLitKeys, startRound } from './support/gameSteps';
import { expect, test } from './support/test';

test('a finished round shows its score and reaches Records after a restart', async ({
  app,
}) => {
  await app.launch('/game');
  await startRound(app, 3);
  await hitLitKeys(app, 4);
  await finishRound(app);
  await expect(app.getElement('game-result-number')).toHaveAccessibleName(
    '4 points',
  );

  await app.launch('/records');

  await expect(app.getElement('records-best-3-tile')).toHaveAccessibleName(
    'Best 3×3: 4',
  );
});

test('backgrounding abandons the round', async ({ app }) => {
  await app.launch('/game');
  await startRound(app, 2);
  await hitLitKeys(app, 1);

  await app.setSwitches({ appState: 'background' });
  await app.setSwitches({ appState: 'foreground' });

  await expect(app.getElement('game-abandoned-notice')).toBeVisible();
  await expect(app.getElement('game-grid-option-2')).toContainText(
    'No score yet',
  );
});

test('a rotation keeps the round', async ({ app, page }) => {
  await app.launch('/game');
  await startRound(app, 2);
  await hitLitKeys(app, 2);

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(app.getElement('game-score-text')).toHaveText('2');
});

test('the board does not move when the round ends', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launch('/game');
  await startRound(app, 3);
  const roundCenter = await app.getCenter('game-key-0');

  await finishRound(app);

  expect(await app.getCenter('game-key-0')).toEqual(roundCenter);
});
