import { expect, test } from './support/test';

test('touching a bar reads out its day', async ({ app, page }) => {
  await app.launch('/records', {
    seed: { dailyTaps: [{ date: '2027-02-20', taps: 1284 }] },
  });
  await app.tapElement('records-range-30');
  const { x, y } = await app.getCenter('records-bar-2027-02-20');

  await page.touchscreen.tap(x, y);

  await expect(app.getElement('records-selected-date')).toHaveText(
    'Saturday 20 February',
  );
  await expect(app.getElement('records-selected-taps')).toHaveText(
    '1,284 taps',
  );
});

test('a rotation keeps the chart range', async ({ app, page }) => {
  await app.launch('/records');
  await app.tapElement('records-range-30');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(app.getElement('records-chart')).toBeInViewport({ ratio: 1 });
  await expect(app.getElement(/^records-bar-/)).toHaveCount(30);
});
