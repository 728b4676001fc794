export interface PickedFile {
  /** Undefined when the file's provider does not report a size. */
  byteCount: number | undefined;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface FileService {
  /** Opens the share sheet. Resolves when the user shares or cancels. */
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Resolves with null when the user cancels. */
  pickJsonFile(): Promise<PickedFile | null>;
  /** Removes the app's copies of shared and picked files. */
  deleteCachedFiles(): Promise<void>;
}
