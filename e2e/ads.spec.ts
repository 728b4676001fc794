import { HOUSE_ADS } from '../src/data/houseAds';
import { expect, test } from './support/test';

for (const [path, expectedCount] of [
  ['/', 1],
  ['/gallery', 1],
  ['/records', 1],
  ['/board/night_drive', 0],
  ['/refresh', 0],
  ['/settings', 0],
] as const) {
  test(`${path} shows ${expectedCount} banner`, async ({ app }) => {
    await app.launch(path);

    await expect(app.getElement('ad-banner')).toHaveCount(expectedCount);
  });
}

test('each house ad fills the same slot and opens its screen', async ({
  app,
}) => {
  test.slow();
  await app.launch('/');
  const expectedBox = await app.getElement('ad-banner').boundingBox();

  for (const { title, destination } of HOUSE_ADS) {
    await expect(app.getElement('ad-banner-link')).toContainText(title);
    expect(await app.getElement('ad-banner').boundingBox()).toEqual(
      expectedBox,
    );

    await app.tapElement('ad-banner-link');

    await expect(
      app.getElement(`${destination.name.toLowerCase()}-screen`),
    ).toBeVisible();
    await app.page.goBack();
  }
});
