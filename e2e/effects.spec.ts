import type { Page } from '@playwright/test';
import { EFFECTS } from '../src/domain/design';
import { advanceAnimations, pauseAnimations } from './support/animationClock';
import { TODAY } from './support/appDriver';
import { openPausedBoard } from './support/effectsBoard';
import { expect, test } from './support/test';

function countVisibleParticles(page: Page): Promise<number> {
  return page
    .getByTestId('effects-particle-view')
    .evaluateAll(
      particles =>
        particles.filter(
          particle => Number(getComputedStyle(particle).opacity) > 0,
        ).length,
    );
}

test('a control under a running screen pulse still takes a tap', async ({
  app,
  page,
}) => {
  await openPausedBoard(app, 'night_drive', { effects: [...EFFECTS] });
  await app.tapKey('board-key-3');
  await advanceAnimations(page, 400);

  await app.tapElement('board-favorite-button');

  await expect(app.getElement('board-favorite-button')).toHaveAccessibleName(
    /^Remove/,
  );
});

test('effects stop while another screen covers Board', async ({
  app,
  page,
}) => {
  await openPausedBoard(app, 'night_drive');
  await app.tapKey('board-key-5');
  await advanceAnimations(page, 300);
  expect(await countVisibleParticles(page)).toBeGreaterThan(0);

  await app.tapElement('board-edit-button');

  await expect.poll(() => countVisibleParticles(page)).toBe(0);
});

test('choosing a burst in Studio shows it in the preview', async ({
  app,
  page,
}) => {
  await app.launch('/studio/matcha_latte');
  await app.tapElement('studio-effects-tab');
  await pauseAnimations(page);

  await app.tapElement('studio-burst-option-confetti');
  await advanceAnimations(page, 300);

  expect(await countVisibleParticles(page)).toBeGreaterThan(0);
});

for (const reducedMotion of [false, true]) {
  test(`an unlock throws confetti unless motion is reduced: reducedMotion ${reducedMotion}`, async ({
    app,
    page,
  }) => {
    await openPausedBoard(
      app,
      'matcha_latte',
      {},
      { dailyTaps: [{ date: TODAY, taps: 999 }], settings: { reducedMotion } },
    );

    await app.tapKey('board-key-0');
    await app.getElement('toast').waitFor();
    await advanceAnimations(page, 300);

    expect((await countVisibleParticles(page)) > 0).toBe(!reducedMotion);
  });
}
