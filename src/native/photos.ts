import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from 'react-native-fs';
import type { PhotoService } from '../services/photos';
import { pickPhoto } from './photoPicker';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;

function getPhotoPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

export const devicePhotos: PhotoService = {
  importPhoto: fileName =>
    pickPhoto(async temporaryUri => {
      await mkdir(PHOTO_DIRECTORY);
      // react-native-fs strips the file:// scheme but does not decode percent escapes.
      await moveFile(decodeURI(temporaryUri), getPhotoPath(fileName));
    }),
  getPhotoUri: fileName => `file://${getPhotoPath(fileName)}`,
  listPhotos: async () =>
    (await exists(PHOTO_DIRECTORY)) ? readdir(PHOTO_DIRECTORY) : [],
  deletePhoto: fileName => unlink(getPhotoPath(fileName)),
};
