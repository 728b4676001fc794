import { installAudioProbe, listStartedSamples } from './support/audioProbe';
import { startSession } from './support/sessionSteps';
import { expect, test } from './support/test';

test('a completed 5-minute session adds 5 minutes and a streak of 1 to Records', async ({
  app,
  page,
}) => {
  await app.launch('/session');
  await app.tapElement('session-length-option-5');
  await startSession(app);
  await app.advanceTime(5 * 60_000);
  await expect(page.getByText('Session complete')).toBeVisible();

  await app.launch('/records');
  await expect(page.getByLabel('Listened: 5 min')).toBeVisible();
  await expect(page.getByLabel('Streak: 1 day')).toBeVisible();
});

test('a session types with presses and releases of the chosen switch', async ({
  app,
  page,
}) => {
  await installAudioProbe(page);
  await app.launch('/session');
  await app.tapElement('session-switch-option-blue_click');
  await startSession(app);
  await expect(app.getElement('session-remaining-time')).toHaveText(/4:5[0-5]/);

  const samples = (await listStartedSamples(page)).filter(
    ({ whenSeconds }) => whenSeconds > 0,
  );
  expect(samples.length).toBeGreaterThan(20);
  expect(
    new Set(samples.map(({ bankId, direction }) => `${bankId} ${direction}`)),
  ).toEqual(new Set(['blue_click press', 'blue_click release']));
});

test('minutes already played survive a restart', async ({ app, page }) => {
  await app.launch('/session');
  await startSession(app);
  await app.advanceTime(2 * 60_000);
  await page.waitForFunction(() =>
    Object.keys(localStorage).some(key => key.includes('session/')),
  );
  await app.launch('/session');
  await expect(page.getByLabel('Listened: 2 min')).toBeVisible();
});

test('a session finishes in the background with JS timers stopped', async ({
  app,
  page,
}) => {
  await app.launch('/session');
  await startSession(app);
  await app.setSwitches({ appState: 'background' });
  await page.evaluate(() => {
    const ignoreTimer = () => 0;
    Object.assign(window, {
      setTimeout: ignoreTimer,
      setInterval: ignoreTimer,
      requestAnimationFrame: ignoreTimer,
    });
  });
  await app.advanceTime(5 * 60_000 - 5000);
  await expect(page.getByText('Session complete')).toBeVisible();
});

test('leaving asks first and then stops the sound', async ({ app, page }) => {
  await installAudioProbe(page);
  await app.launch('/session');
  await startSession(app);
  await app.tapElement('header-back-button');
  await app.tapElement('session-leave-dialog-confirm');
  await expect(page.getByTestId('session-screen')).toHaveCount(0);

  const sampleCount = (await listStartedSamples(page)).length;
  await page.waitForTimeout(2000);
  expect(await listStartedSamples(page)).toHaveLength(sampleCount);
});
