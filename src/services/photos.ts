export const MAX_PHOTO_SIDE_PX = 1600;

export type PhotoImportResult = 'imported' | 'cancelled' | 'denied' | 'failed';

/** The app's private copies of the user's scene photos, addressed by file name. */
export interface PhotoService {
  /**
   * Opens the system picker and stores the chosen photo as `fileName`: an upright JPEG
   * of at most MAX_PHOTO_SIDE_PX a side, without metadata. Never rejects.
   */
  importPhoto(fileName: string): Promise<PhotoImportResult>;
  /** Does not check that the file exists. */
  getPhotoUri(fileName: string): string;
  listPhotos(): Promise<string[]>;
  deletePhoto(fileName: string): Promise<void>;
}
