import { expect, test } from './support/test';

test('a fresh install shows six picks, no favourites and 0 taps', async ({
  app,
}) => {
  await app.launch('/');

  await expect(app.getElement(/^home-pick-card-/)).toHaveCount(6);
  await expect(app.getElement('home-favorites-empty')).toBeVisible();
  await expect(app.getElement('home-tap-count')).toHaveText('0');
});

test('a design starred in the Gallery opens from Home in one tap', async ({
  app,
}) => {
  await app.launch('/gallery');
  await app.tapElement('design-star-big_escape');
  await app.tapElement('header-back-button');

  await app.tapElement('home-favorite-card-0');

  await expect(app.getElement('board-screen')).toContainText('Big Escape');
});

test('Home shows the taps and the design of the Board just left', async ({
  app,
}) => {
  await app.launch('/board/night_drive');
  await app.tapKey('board-key-0');

  await app.tapElement('header-back-button');

  await expect(app.getElement('home-tap-count')).toHaveText('1');
  await expect(app.getElement('home-recent-card-0')).toContainText(
    'Night Drive',
  );
});

test('the picks change at midnight while Home is open', async ({ app }) => {
  await app.launch('/');
  const picks = app.getElement(/^home-pick-card-/);
  const previousTexts = await picks.allTextContents();

  await app.advanceTime(14 * 60 * 60 * 1000);

  await expect(picks).not.toHaveText(previousTexts);
});

for (const section of [
  'gallery',
  'studio',
  'session',
  'play',
  'lab',
  'game',
  'records',
  'ranking',
]) {
  test(`Home links to ${section}`, async ({ app }) => {
    await app.launch('/');

    await app.tapElement(`home-${section}-link`);

    await expect(app.getElement(`${section}-screen`)).toBeVisible();
  });
}

test('Home does not render beneath a Board that is being tapped', async ({
  app,
  page,
}) => {
  await app.launch('/board/night_drive');
  await app.tapKey('board-key-0');

  await page.waitForFunction(() =>
    window.thocketDev.services.storage
      .getAllKeys()
      .some(key => key.startsWith('taps/')),
  );

  await expect(page.getByTestId('home-tap-count')).toHaveText('0');
});
