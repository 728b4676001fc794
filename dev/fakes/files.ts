import type { FileService } from '../../src/services/files';

export interface FakeFiles extends FileService {
  /** The text of each shared file, by file name. */
  sharedFiles: Map<string, string>;
  /** Sets the text of the file that the next pick returns; null cancels the pick. */
  setPickedText(text: string | null): void;
}

export function createFakeFiles(): FakeFiles {
  const sharedFiles = new Map<string, string>();
  let pickedText: string | null = null;
  return {
    sharedFiles,
    setPickedText: text => {
      pickedText = text;
    },
    shareJsonFile: async (fileName, text) => {
      sharedFiles.set(fileName, text);
    },
    pickJsonFile: async () => {
      const text = pickedText;
      return text === null
        ? null
        : {
            byteCount: new TextEncoder().encode(text).length,
            readText: async () => text,
          };
    },
    deleteCachedFiles: async () => sharedFiles.clear(),
  };
}
