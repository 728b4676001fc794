import type { AppDriver } from './support/appDriver';
import { choosePhoto, createPhoto } from './support/studio';
import { expect, test } from './support/test';

/** A JPEG APP1 segment whose only EXIF tag is orientation 6: rotate 90° clockwise. */
const ROTATION_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

function getPreviewPart(app: AppDriver, testId: string) {
  return app.getElement('studio-preview').getByTestId(testId);
}

async function readStoredPhoto(app: AppDriver) {
  await getPreviewPart(app, 'scene-photo-background').waitFor();
  return app.page.evaluate(async () => {
    const { photos } = window.thocketDev.services;
    const [fileName] = await photos.listPhotos();
    const blob = await (await fetch(photos.getPhotoUri(fileName))).blob();
    const { width, height } = await createImageBitmap(blob);
    return { width, height, hasExif: (await blob.text()).includes('Exif') };
  });
}

test.beforeEach(async ({ app }) => {
  await app.launch('/studio/matcha_latte');
  await app.tapElement('studio-scene-tab');
});

test('denied photo permission is explained and the preset scenes remain usable', async ({
  app,
}) => {
  await app.setSwitches({ photos: 'denied' });

  await app.tapElement('studio-scene-option-photo');
  await expect(app.getElement('studio-photo-notice')).toContainText(
    'isn’t allowed to open your photos',
  );

  await app.tapElement('studio-scene-option-nebula');
  await expect(getPreviewPart(app, 'scene-nebula-background')).toBeVisible();
});

test('a large photo is stored at 1,600 px', async ({ app }) => {
  await choosePhoto(app, await createPhoto(app, 4000, 3000));

  expect(await readStoredPhoto(app)).toMatchObject({
    width: 1600,
    height: 1200,
  });
});

test('a small photo is not upscaled', async ({ app }) => {
  await choosePhoto(app, await createPhoto(app, 400, 300));

  expect(await readStoredPhoto(app)).toMatchObject({ width: 400, height: 300 });
});

test('a rotated photo is stored upright and without metadata', async ({
  app,
}) => {
  const jpeg = await createPhoto(app, 400, 300);

  await choosePhoto(
    app,
    Buffer.concat([jpeg.subarray(0, 2), ROTATION_SEGMENT, jpeg.subarray(2)]),
  );

  expect(await readStoredPhoto(app)).toEqual({
    width: 300,
    height: 400,
    hasExif: false,
  });
});

test('a missing photo file falls back to the default scene', async ({
  app,
  page,
}) => {
  await choosePhoto(app, await createPhoto(app, 400, 300));
  await getPreviewPart(app, 'scene-photo-background').waitFor();
  await app.tapElement('studio-save-button');
  await page.evaluate(async () => {
    const { photos } = window.thocketDev.services;
    await Promise.all((await photos.listPhotos()).map(photos.deletePhoto));
  });

  await app.launch('/studio');

  await expect(getPreviewPart(app, 'scene-daydream-background')).toBeVisible();
});
