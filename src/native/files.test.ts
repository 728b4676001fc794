import { getDocumentAsync } from 'expo-document-picker';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { createDeviceFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(uri => ({ text: async () => `text of ${uri}` })),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('an export is written to the cache and shared without failing on cancel', async () => {
  await createDeviceFiles().shareJsonFile('a.json', '{}');

  expect(RNFS.writeFile).toHaveBeenCalledWith(
    '/cache/exports/a.json',
    '{}',
    'utf8',
  );
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/exports/a.json',
    type: 'application/json',
    failOnCancel: false,
  });
});

test('a failed write rejects before the share sheet opens', async () => {
  RNFS.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(
    createDeviceFiles().shareJsonFile('a.json', '{}'),
  ).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});

test('a picked file reports its size and its text', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a.json', size: 12 }],
  });

  const file = await createDeviceFiles().pickJsonFile();

  expect([file.byteCount, await file.readText()]).toEqual([
    12,
    'text of file:///a.json',
  ]);
});

test('a cancelled pick resolves with null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createDeviceFiles().pickJsonFile()).toBeNull();
});

test('only the cache directories that exist are deleted', async () => {
  RNFS.exists.mockImplementation(async path => path === '/cache/exports');

  await createDeviceFiles().deleteCachedFiles();

  expect(RNFS.unlink.mock.calls).toEqual([['/cache/exports']]);
});
