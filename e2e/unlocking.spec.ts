import { TODAY } from './support/appDriver';
import { expect, test } from './support/test';

const SEED = { dailyTaps: [{ date: TODAY, taps: 999 }] };

test('the 1,000th tap unlocks a design with a 1,000-tap threshold', async ({
  app,
}) => {
  await app.launch('/gallery', { seed: SEED });
  const card = app.getElement('gallery-card-hanami');
  await app.scrollUntilVisible('gallery-grid', 'gallery-card-hanami');
  await expect(card).toContainText('1 more tap');

  await app.launch('/board/big_escape');
  await app.tapKey('board-key-0');
  await expect(app.getElement('toast-message')).toContainText('You unlocked');
  await app.tapElement('header-back-button');
  await app.tapElement('home-gallery-link');
  await app.scrollUntilVisible('gallery-grid', 'gallery-card-hanami');
  await card.tap();

  await expect(app.getElement('board-screen')).toContainText('Hanami');
});

test('the unlock celebration does not interrupt tapping', async ({ app }) => {
  await app.launch('/board/night_drive', { seed: SEED });
  await app.tapKey('board-key-0');
  await app.getElement('toast').waitFor();

  await app.tapKey('board-key-1');

  await expect(app.getElement('board-tap-count')).toHaveText('1,001');
});
