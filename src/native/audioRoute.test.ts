import { EventEmitter, requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { subscribeToAudioBecomingNoisy } from './audioRoute';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: jest.fn(),
}));

beforeEach(() => requireNativeModule.mockReset());
afterEach(() => jest.restoreAllMocks());

test('on Android a listener receives broadcasts until it unsubscribes', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const nativeModule = new EventEmitter();
  requireNativeModule.mockReturnValue(nativeModule);
  const listener = jest.fn();
  const unsubscribe = subscribeToAudioBecomingNoisy(listener);

  nativeModule.emit('onAudioBecomingNoisy');
  unsubscribe();
  nativeModule.emit('onAudioBecomingNoisy');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('on iOS the Android module is not loaded', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  const unsubscribe = subscribeToAudioBecomingNoisy(jest.fn());
  unsubscribe();

  expect(requireNativeModule).not.toHaveBeenCalled();
});
