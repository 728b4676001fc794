import type { AppDriver } from './appDriver';

/** Draws a JPEG whose left half is white. */
export async function createPhoto(
  app: AppDriver,
  width: number,
  height: number,
): Promise<Buffer> {
  const dataUri = await app.page.evaluate(
    size => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d');
      const gradient = context.createLinearGradient(0, 0, size.width, 0);
      gradient.addColorStop(0.5, '#FFFFFF');
      gradient.addColorStop(0.75, '#FFB347');
      gradient.addColorStop(1, '#3A7BD5');
      context.fillStyle = gradient;
      context.fillRect(0, 0, size.width, size.height);
      return canvas.toDataURL('image/jpeg');
    },
    { width, height },
  );
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

/** Picks `buffer` as the scene photo. The Scene tab must be open. */
export async function choosePhoto(app: AppDriver, buffer: Buffer) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tapElement('studio-scene-option-photo');
  await (
    await fileChooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
