import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { deviceKeepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

test('enabling takes the lock', () => {
  deviceKeepAwake.setEnabled(true);

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('thocket');
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

test('disabling releases the lock', () => {
  deviceKeepAwake.setEnabled(false);

  expect(deactivateKeepAwake).toHaveBeenCalledWith('thocket');
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
});
