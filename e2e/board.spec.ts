import type { AppDriver } from './support/appDriver';
import { installAudioProbe, listStartedSamples } from './support/audioProbe';
import { expect, test } from './support/test';

async function getKeyTouch(app: AppDriver, keyIndex: number, id = 0) {
  return { id, ...(await app.getCenter(`board-key-${keyIndex}`)) };
}

/** Returns 1 for a key at rest and less for a pressed key. */
async function getCapScale(app: AppDriver, keyIndex: number) {
  return app
    .getElement(`board-key-${keyIndex}`)
    .getByTestId('keyboard-cap-view')
    .evaluate(cap => new DOMMatrix(getComputedStyle(cap).transform).a);
}

async function listDirections(app: AppDriver) {
  const samples = await listStartedSamples(app.page);
  return samples.map(sample => sample.direction);
}

test.beforeEach(async ({ app, page }) => {
  await installAudioProbe(page);
  await app.launch('/board/night_drive');
  await app.getElement('board-key-0').waitFor();
});

test('holding and releasing a key plays two distinct sounds and counts one tap', async ({
  app,
}) => {
  const touch = await getKeyTouch(app, 5);

  await app.dispatchTouch('touchStart', [touch]);
  await expect.poll(() => listDirections(app)).toEqual(['press']);
  await app.dispatchTouch('touchEnd', [touch]);

  await expect.poll(() => listDirections(app)).toEqual(['press', 'release']);
  await expect(app.getElement('board-tap-count')).toHaveText('1');
});

test('sliding a finger across three keys registers three presses', async ({
  app,
}) => {
  await app.dispatchTouch('touchStart', [await getKeyTouch(app, 0)]);
  await expect.poll(() => listDirections(app)).toEqual(['press']);

  await app.dispatchTouch('touchMove', [await getKeyTouch(app, 1)]);
  await app.dispatchTouch('touchMove', [await getKeyTouch(app, 2)]);

  await expect(app.getElement('board-tap-count')).toHaveText('3');
  expect(await listDirections(app)).toEqual([
    'press',
    'release',
    'press',
    'release',
    'press',
  ]);
});

test('a swipe presses the keys that it jumps between two events', async ({
  app,
}) => {
  await app.dispatchTouch('touchStart', [await getKeyTouch(app, 0)]);
  await app.dispatchTouch('touchMove', [await getKeyTouch(app, 3)]);

  await expect(app.getElement('board-tap-count')).toHaveText('4');
});

test('one finger holds a key while another drags across two', async ({
  app,
}) => {
  const holdingTouch = await getKeyTouch(app, 0);
  const dragEnd = await getKeyTouch(app, 10, 1);

  await app.dispatchTouch('touchStart', [holdingTouch]);
  await app.dispatchTouch('touchStart', [
    holdingTouch,
    await getKeyTouch(app, 9, 1),
  ]);
  await app.dispatchTouch('touchMove', [holdingTouch, dragEnd]);
  await app.dispatchTouch('touchEnd', [dragEnd]);

  await expect(app.getElement('board-tap-count')).toHaveText('3');
  await expect.poll(() => getCapScale(app, 10)).toBe(1);
  expect(await getCapScale(app, 0)).toBeLessThan(1);
});

test('a cancelled touch releases its key, and the next tap registers', async ({
  app,
}) => {
  await app.dispatchTouch('touchStart', [await getKeyTouch(app, 5)]);
  await expect.poll(() => getCapScale(app, 5)).toBeLessThan(1);

  await app.dispatchTouch('touchCancel', []);
  await expect.poll(() => getCapScale(app, 5)).toBe(1);
  await app.tapKey('board-key-5');

  await expect(app.getElement('board-tap-count')).toHaveText('2');
});

test('keys respond at their new positions after a rotation', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await expect
    .poll(async () => (await app.getCenter('board-key-15')).x)
    .toBeGreaterThan(422);

  await app.dispatchTouch('touchStart', [await getKeyTouch(app, 15)]);

  await expect.poll(() => getCapScale(app, 15)).toBeLessThan(1);
});

test('the tap count survives a restart', async ({ app }) => {
  await app.tapKey('board-key-0');
  await expect(app.getElement('board-tap-count')).toHaveText('1');
  await app.setSwitches({ appState: 'background' });

  await app.launch('/board/big_escape');

  await expect(app.getElement('board-tap-count')).toHaveText('1');
});

test('a link to an unknown design opens Home with the reason', async ({
  app,
}) => {
  await app.launch('/board/no_such_design');

  await expect(app.getElement('toast-message')).toHaveText(
    'That design isn’t here any more.',
  );
  await expect(app.getElement('home-screen')).toBeVisible();
});
