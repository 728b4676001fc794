import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibrary } from 'react-native-image-picker';
import { MAX_PHOTO_SIDE_PX, type PhotoImportResult } from '../services/photos';

const JPEG_QUALITY = 0.85;

/**
 * Returns the URI of a temporary JPEG. The bounds only ever shrink an image. Decoding applies
 * the EXIF orientation, and encoding from pixels drops all metadata, including the location.
 *
 * expo-image-manipulator replaces @bam.tech/react-native-image-resizer, which cannot be
 * installed on iOS: its podspec needs the React-Codegen pod, which React Native 0.88 lacks.
 */
async function createResizedCopy(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_PHOTO_SIDE_PX,
    maxHeight: MAX_PHOTO_SIDE_PX,
  });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  image.release();
  context.release();
  return uri;
}

/** Opens the system picker and passes a resized copy of the chosen photo to `storePhoto`. */
export async function pickPhoto(
  storePhoto: (temporaryUri: string) => Promise<void>,
): Promise<PhotoImportResult> {
  try {
    const { didCancel, errorCode, assets } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
    });
    if (didCancel) {
      return 'cancelled';
    }
    const sourceUri = assets?.[0]?.uri;
    if (sourceUri === undefined) {
      return errorCode === 'permission' ? 'denied' : 'failed';
    }
    await storePhoto(await createResizedCopy(sourceUri));
    return 'imported';
  } catch {
    return 'failed';
  }
}
