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

for (const path of ['/', '/gallery', '/records']) {
  test(`${path} shows its banner in the header of a phone in landscape`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 844, height: 390 });
    await app.launch(path);

    const headingBox = await page.getByRole('heading').first().boundingBox();
    const { y } = await app.getCenter('ad-banner');

    expect(y).toBe(headingBox.y + headingBox.height / 2);
  });
}
