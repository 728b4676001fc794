import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import type { FileService } from '../services/files';

/** Some Android file providers report JSON files as plain text or as binary data. */
const JSON_MIME_TYPES = [
  'application/json',
  'text/plain',
  'application/octet-stream',
];

export function createDeviceFiles(): FileService {
  // The share library's Android FileProvider covers the cache directory, not Documents.
  const exportDirectory = `${RNFS.CachesDirectoryPath}/exports`;
  // expo-document-picker copies the picked file here.
  const pickerDirectory = `${RNFS.CachesDirectoryPath}/DocumentPicker`;

  return {
    shareJsonFile: async (fileName, text) => {
      const path = `${exportDirectory}/${fileName}`;
      await RNFS.mkdir(exportDirectory);
      await RNFS.writeFile(path, text, 'utf8');
      // The file stays, because the receiving app may read it later.
      await Share.open({
        url: `file://${path}`,
        type: 'application/json',
        failOnCancel: false,
      });
    },
    pickJsonFile: async () => {
      const { assets } = await getDocumentAsync({
        type: JSON_MIME_TYPES,
        copyToCacheDirectory: true,
      });
      const asset = assets?.[0];
      // File.text decodes natively; RNFS.readFile decodes base64 and UTF-8 in JavaScript.
      return asset
        ? { byteCount: asset.size, readText: () => new File(asset.uri).text() }
        : null;
    },
    deleteCachedFiles: async () => {
      await Promise.all([exportDirectory, pickerDirectory].map(deletePath));
    },
  };
}

async function deletePath(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}
