import { ImageManipulator } from 'expo-image-manipulator';
import { exists, moveFile, unlink } from 'react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { devicePhotos } from './photos';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const saveAsync = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///picked.heic' }],
  });
  saveAsync.mockResolvedValue({ uri: 'file:///app%20cache/resized.jpg' });
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: async () => ({ saveAsync, release: jest.fn() }),
    release: jest.fn(),
  });
});

test('the picked photo is re-encoded as a JPEG of at most 1,600 px', async () => {
  await devicePhotos.importPhoto('a.jpg');

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(
    'file:///picked.heic',
    { maxWidth: 1600, maxHeight: 1600 },
  );
  expect(saveAsync).toHaveBeenCalledWith(
    expect.objectContaining({ format: 'jpeg' }),
  );
});

test('the resized copy is moved to the photo directory', async () => {
  expect(await devicePhotos.importPhoto('a.jpg')).toBe('imported');
  expect(moveFile).toHaveBeenCalledWith(
    'file:///app cache/resized.jpg',
    '/documents/photos/a.jpg',
  );
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'others' }, 'failed'],
])('the picker response %j gives %s', async (response, expected) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await devicePhotos.importPhoto('a.jpg')).toBe(expected);
});

test('a write error gives failed', async () => {
  moveFile.mockRejectedValue(new Error('ENOSPC'));

  expect(await devicePhotos.importPhoto('a.jpg')).toBe('failed');
});

test('there are no photos before the directory exists', async () => {
  exists.mockResolvedValue(false);

  expect(await devicePhotos.listPhotos()).toEqual([]);
});

test('a photo is deleted from the photo directory', async () => {
  await devicePhotos.deletePhoto('a.jpg');

  expect(unlink).toHaveBeenCalledWith('/documents/photos/a.jpg');
});
