import { pickPhoto } from '../../src/native/photoPicker';
import type { PhotoPicker } from '../fakes/photos';

async function readDataUri(objectUri: string): Promise<string> {
  const blob = await (await fetch(objectUri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** The app's own picker and resizer, whose libraries have browser builds. */
export const pickPreviewPhoto: PhotoPicker = storePhoto =>
  pickPhoto(async objectUri => storePhoto(await readDataUri(objectUri)));
