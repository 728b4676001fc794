import { getDocumentAsync } from 'expo-document-picker';
import type { FileService } from '../../src/services/files';

/** Replaces the share sheet with a download. */
export function createBrowserFiles(): FileService {
  const objectUrls: string[] = [];
  return {
    shareJsonFile: async (fileName, text) => {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(
        new Blob([text], { type: 'application/json' }),
      );
      link.download = fileName;
      link.click();
      objectUrls.push(link.href);
    },
    pickJsonFile: async () => {
      const { assets } = await getDocumentAsync({ base64: false });
      const file = assets?.[0]?.file;
      return file
        ? { byteCount: file.size, readText: () => file.text() }
        : null;
    },
    deleteCachedFiles: async () =>
      objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url)),
  };
}
