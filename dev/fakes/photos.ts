import type {
  PhotoImportResult,
  PhotoService,
} from '../../src/services/photos';
import type { DevEnvironment } from '../standIns';
import type { Switches } from '../switches';

const KEY_PREFIX = 'photo/';
/** An image without content, which fails to load as a missing file does. */
const MISSING_PHOTO_URI = 'data:image/jpeg;base64,';
const SAMPLE_PHOTO_URI = 'data:image/jpeg;base64,c2FtcGxl';

/** Passes the chosen photo, as a data URI, to `storePhoto`. */
export type PhotoPicker = (
  storePhoto: (dataUri: string) => void,
) => Promise<PhotoImportResult>;

const pickSamplePhoto: PhotoPicker = async storePhoto => {
  storePhoto(SAMPLE_PHOTO_URI);
  return 'imported';
};

/** Delegates to `photos`, unless the `photos` switch forces another import result. */
export function createSwitchablePhotos(
  photos: PhotoService,
  switches: Switches,
): PhotoService {
  return {
    ...photos,
    importPhoto: async fileName => {
      const behavior = switches.getState().photos;
      return behavior === 'available' ? photos.importPhoto(fileName) : behavior;
    },
  };
}

/** Keeps photos as data URIs in `devStorage`, and follows the `photos` switch. */
export function createFakePhotos(
  { devStorage, switches }: DevEnvironment,
  pickPhoto: PhotoPicker = pickSamplePhoto,
): PhotoService {
  const photos: PhotoService = {
    importPhoto: fileName =>
      pickPhoto(dataUri => devStorage.set(KEY_PREFIX + fileName, dataUri)),
    getPhotoUri: fileName =>
      devStorage.getString(KEY_PREFIX + fileName) ?? MISSING_PHOTO_URI,
    listPhotos: async () =>
      devStorage
        .getAllKeys()
        .filter(key => key.startsWith(KEY_PREFIX))
        .map(key => key.slice(KEY_PREFIX.length)),
    deletePhoto: async fileName => {
      devStorage.remove(KEY_PREFIX + fileName);
    },
  };
  return createSwitchablePhotos(photos, switches);
}
