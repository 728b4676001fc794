import { DRUM_BANK_IDS } from '../src/domain/drumKit';
import type { AppDriver } from './support/appDriver';
import { installAudioProbe, listStartedSamples } from './support/audioProbe';
import { expect, test } from './support/test';

async function openPlay(app: AppDriver) {
  await app.launch('/');
  await app.tapElement('home-play-link');
  await expect(app.getElement('play-progress-text')).toHaveText(/^Bar/);
}

function countVisibleParticles(app: AppDriver) {
  return app.page
    .getByTestId('effects-particle-view')
    .evaluateAll(
      views => views.filter(view => Number(view.style.opacity) > 0).length,
    );
}

test('Play opens with auto mix selected and playing', async ({ app, page }) => {
  await installAudioProbe(page);
  await app.launch('/');

  await app.tapElement('home-play-link');

  await expect(page.getByRole('radio', { name: /^Auto mix/ })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await expect(app.getElement('play-progress-text')).toHaveText(
    /^Bar [2-9] of 32$/,
  );
  const samples = await listStartedSamples(page);
  const bankIds = [...new Set(samples.map(sample => sample.bankId))];
  expect(bankIds.length).toBeGreaterThanOrEqual(3);
  expect(DRUM_BANK_IDS).toEqual(expect.arrayContaining(bankIds));
});

test('auto mix moves to another groove after 32 bars', async ({ app }) => {
  await openPlay(app);
  const firstName = await app.getElement('play-groove-name').innerText();
  const tempo = await app.getElement('play-tempo-text').innerText();

  await app.advanceTime((32 * 240_000) / parseInt(tempo, 10));

  await expect(app.getElement('play-groove-name')).not.toHaveText(firstName);
  await expect(app.getElement('play-auto-mix-row')).toBeChecked();
});

test('the step cursor moves with the groove', async ({ app }) => {
  await openPlay(app);
  const firstCenter = await app.getCenter('play-step-cursor');

  await expect
    .poll(() => app.getCenter('play-step-cursor'))
    .not.toEqual(firstCenter);
});

test('the stage bursts without a touch', async ({ app }) => {
  await openPlay(app);

  await expect.poll(() => countVisibleParticles(app)).toBeGreaterThan(0);
});

test('reduced motion plays without bursts', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPlay(app);

  await expect(app.getElement('play-progress-text')).not.toHaveText(/^Bar 1 /);

  expect(await countVisibleParticles(app)).toBe(0);
});

test('tapping along adds to today’s taps', async ({ app }) => {
  await openPlay(app);

  await app.tapKey('play-key-4');
  await app.tapKey('play-key-7');
  await app.tapElement('header-back-button');

  await expect(app.getElement('home-tap-count')).toHaveText('2');
});

test('the list scrolls to its last groove', async ({ app, page }) => {
  await openPlay(app);
  const lastRow = page.getByRole('radio', { name: /^Teental/ });

  await app.getElement('play-groove-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(lastRow).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
  await lastRow.tap();

  await expect(app.getElement('play-tempo-text')).toHaveText('60 BPM');
});

test('a rotation keeps the groove and the filter', async ({ app, page }) => {
  await openPlay(app);
  await app.tapElement('play-genre-chip-hipHop');
  await page.getByRole('radio', { name: /^Boom Bap/ }).tap();

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(app.getElement('play-genre-chip-hipHop')).toBeChecked();
  await expect(app.getElement('play-groove-name')).toHaveText('Boom Bap');
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
});

test('focus mode hides the controls until its exit is tapped', async ({
  app,
}) => {
  await openPlay(app);

  await app.tapElement('play-focus-button');
  await expect(app.getElement('play-groove-list')).toHaveCount(0);
  await app.tapElement('play-exit-focus-button');

  await expect(app.getElement('play-auto-mix-row')).toBeChecked();
});
