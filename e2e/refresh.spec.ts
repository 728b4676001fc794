import { expect, test } from './support/test';

test('Refresh counts down 30 s with no score, then shows the done screen', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.launch('/');
  await page.clock.pauseAt(Date.now() + 3_600_000);
  await app.tapElement('home-refresh-button');
  await expect(app.getElement('refresh-screen')).toHaveText(/^\D*30\D*$/);

  await page.clock.runFor(29_500);
  await expect(app.getElement('refresh-screen')).toHaveText(/^\D*1\D*$/);
  await page.clock.runFor(600);

  await expect(app.getElement('refresh-done')).toBeVisible();
});

test('Refresh pauses in the background', async ({ app }) => {
  await app.launch('/refresh');
  await app.getElement('refresh-key-0').waitFor();

  await app.setSwitches({ appState: 'background' });
  await app.advanceTime(60_000);
  await app.setSwitches({ appState: 'foreground' });
  await app.advanceTime(11_000);

  await expect(app.getElement('refresh-countdown')).toHaveText(/^1\d$/);
});

test('Refresh presses count as taps', async ({ app }) => {
  await app.launch('/refresh');
  await app.tapKey('refresh-key-0');

  await app.tapElement('refresh-close-button');

  await expect(app.getElement('home-tap-count')).toHaveText('1');
});

test('Go again starts a full countdown', async ({ app }) => {
  await app.launch('/refresh');
  await app.getElement('refresh-key-0').waitFor();
  await app.advanceTime(30_000);

  await app.tapElement('refresh-again-button');

  await expect(app.getElement('refresh-countdown')).toHaveText(/^(30|2\d)$/);
});
