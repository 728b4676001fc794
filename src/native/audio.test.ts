import {
  AudioContext,
  AudioManager,
  PlaybackNotificationManager,
} from 'react-native-audio-api';
import { flushPromises } from '../../testing/flushPromises';
import { createEmitter } from '../services/emitter';
import { createAudioService } from './audio';

const mockListeners = new Map();

jest.mock('react-native-audio-api', () => {
  const addListener = (eventName, listener) => {
    mockListeners.set(eventName, listener);
    return { remove: () => mockListeners.delete(eventName) };
  };
  return {
    AudioContext: jest.fn(() => ({ decodeAudioData: jest.fn() })),
    AudioManager: {
      setAudioSessionOptions: jest.fn(),
      observeAudioInterruptions: jest.fn(),
      addSystemEventListener: addListener,
    },
    PlaybackNotificationManager: {
      show: jest.fn(async () => {}),
      hide: jest.fn(async () => {}),
      enableControl: jest.fn(async () => {}),
      addEventListener: addListener,
    },
  };
});

const notification = {
  title: 'Session',
  subtitle: 'Brown',
  isPlaying: false,
  playedSeconds: 12,
  durationSeconds: 300,
};

let audio;
let noisyBroadcasts;

beforeEach(() => {
  jest.clearAllMocks();
  mockListeners.clear();
  noisyBroadcasts = createEmitter();
  audio = createAudioService({
    resolveAsset: assetModule => `asset_${assetModule}`,
    subscribeToAudioBecomingNoisy: noisyBroadcasts.subscribe,
  });
});

const getLastCallOrder = mock => mock.mock.invocationCallOrder.at(-1);

it('configures a mixing playback session before it creates the context', () => {
  expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: ['mixWithOthers'],
  });
  expect(getLastCallOrder(AudioManager.setAudioSessionOptions)).toBeLessThan(
    getLastCallOrder(AudioContext),
  );
});

it('decodes the resolved asset', () => {
  audio.decodeAsset(7);
  expect(audio.context.decodeAudioData).toHaveBeenCalledWith('asset_7');
});

it('holds audio focus only while subscribed to interruptions', () => {
  expect(AudioManager.observeAudioInterruptions).not.toHaveBeenCalled();
  audio.subscribeToInterruptions(jest.fn())();
  expect(AudioManager.observeAudioInterruptions.mock.calls).toEqual([
    [true],
    [false],
  ]);
  expect(mockListeners.size).toBe(0);
});

it.each([
  ['interruption', { type: 'began' }, 1],
  ['interruption', { type: 'ended' }, 0],
  ['routeChange', { reason: 'OldDeviceUnavailable' }, 1],
  ['routeChange', { reason: 'NewDeviceAvailable' }, 0],
])('reports %s %j %d times', (eventName, event, expectedCount) => {
  const listener = jest.fn();
  audio.subscribeToInterruptions(listener);
  mockListeners.get(eventName)(event);
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it('reports the "becoming noisy" broadcast as an interruption', () => {
  const listener = jest.fn();
  audio.subscribeToInterruptions(listener);
  noisyBroadcasts.emit();
  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports notification buttons as remote commands', () => {
  const listener = jest.fn();
  audio.subscribeToRemoteCommands(listener);
  mockListeners.get('playbackNotificationPause')({});
  expect(listener).toHaveBeenCalledWith('pause');
});

it('shows a paused notification whose position stands still', async () => {
  audio.showPlaybackNotification(notification);
  await flushPromises();
  expect(PlaybackNotificationManager.show).toHaveBeenCalledWith({
    title: 'Session',
    artist: 'Brown',
    duration: 300,
    elapsedTime: 12,
    speed: 0,
    state: 'paused',
  });
});

it('hides the notification only after its controls are enabled', async () => {
  const { hide, enableControl } = PlaybackNotificationManager;
  audio.showPlaybackNotification(notification);
  audio.hidePlaybackNotification();
  await flushPromises();
  expect(getLastCallOrder(hide)).toBeGreaterThan(
    getLastCallOrder(enableControl),
  );
});

it('hides the notification after a failed show', async () => {
  PlaybackNotificationManager.show.mockRejectedValueOnce(new Error('refused'));
  audio.showPlaybackNotification(notification);
  audio.hidePlaybackNotification();
  await flushPromises();
  expect(PlaybackNotificationManager.hide).toHaveBeenCalledTimes(1);
});
