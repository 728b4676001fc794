import {
  AudioContext,
  AudioManager,
  PlaybackNotificationManager,
} from 'react-native-audio-api';
import type {
  AudioService,
  PlaybackNotification,
  RemoteCommand,
} from '../services/audio';
import type { Unsubscribe } from '../services/emitter';

interface AudioServiceOptions {
  /** Maps an asset module to an input of `decodeAudioData`, which on a phone is the module itself. */
  resolveAsset(assetModule: number): number | string;
  subscribeToAudioBecomingNoisy(listener: () => void): Unsubscribe;
}

const REMOTE_COMMAND_EVENTS = [
  ['play', 'playbackNotificationPlay'],
  ['pause', 'playbackNotificationPause'],
  ['stop', 'playbackNotificationStop'],
] as const;

async function showNotification(
  notification: PlaybackNotification,
): Promise<void> {
  await PlaybackNotificationManager.show({
    title: notification.title,
    artist: notification.subtitle,
    duration: notification.durationSeconds,
    elapsedTime: notification.playedSeconds,
    speed: notification.isPlaying ? 1 : 0,
    state: notification.isPlaying ? 'playing' : 'paused',
  });
  for (const [command] of REMOTE_COMMAND_EVENTS) {
    await PlaybackNotificationManager.enableControl(command, true);
  }
}

function subscribeToRemoteCommands(
  listener: (command: RemoteCommand) => void,
): Unsubscribe {
  const subscriptions = REMOTE_COMMAND_EVENTS.map(([command, eventName]) =>
    PlaybackNotificationManager.addEventListener(eventName, () =>
      listener(command),
    ),
  );
  return () => subscriptions.forEach(subscription => subscription.remove());
}

export function createAudioService({
  resolveAsset,
  subscribeToAudioBecomingNoisy,
}: AudioServiceOptions): AudioService {
  // The library's default session stops the user's music.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: ['mixWithOthers'],
  });
  const context = new AudioContext();

  let lastNotificationUpdate: Promise<void> = Promise.resolve();

  /** Runs updates in order, because `enableControl` shows a hidden notification again. */
  function enqueueNotificationUpdate(update: () => Promise<void>): void {
    lastNotificationUpdate = lastNotificationUpdate.then(update).catch(() => {
      // Foreground playback works without the notification, and the next update retries.
    });
  }

  function subscribeToInterruptions(listener: () => void): Unsubscribe {
    const subscriptions = [
      AudioManager.addSystemEventListener('interruption', ({ type }) => {
        if (type === 'began') {
          listener();
        }
      }),
      // Only iOS reports route changes; Android broadcasts "becoming noisy".
      AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
        if (reason === 'OldDeviceUnavailable') {
          listener();
        }
      }),
    ];
    const unsubscribeFromNoisy = subscribeToAudioBecomingNoisy(listener);
    AudioManager.observeAudioInterruptions(true);
    return () => {
      AudioManager.observeAudioInterruptions(false);
      unsubscribeFromNoisy();
      // The library's web build returns undefined in place of a subscription.
      subscriptions.forEach(subscription => subscription?.remove());
    };
  }

  return {
    context,
    decodeAsset: assetModule =>
      context.decodeAudioData(resolveAsset(assetModule)),
    subscribeToInterruptions,
    subscribeToRemoteCommands,
    showPlaybackNotification: notification =>
      enqueueNotificationUpdate(() => showNotification(notification)),
    hidePlaybackNotification: () =>
      enqueueNotificationUpdate(() => PlaybackNotificationManager.hide()),
  };
}
