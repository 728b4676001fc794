import type { KeyEvent } from '../domain/keyEvent';
import type { AudioService } from '../services/audio';
import type { Unsubscribe } from '../services/emitter';
import type { Lifecycle } from '../services/lifecycle';
import type { AudioEngine } from './audioEngine';
import {
  createPlayback,
  isFinalStatus,
  isRunningStatus,
  type Playback,
  type PlaybackOptions,
} from './playback';

interface NotificationText {
  title: string;
  subtitle: string;
}

export interface SchedulerOptions<
  Event extends KeyEvent,
> extends PlaybackOptions<Event> {
  /** With it, playback continues in the background behind this notification. Without it, backgrounding pauses. */
  backgroundNotification?: NotificationText;
}

export interface Scheduler {
  /** Starts a playback, and stops the previous one. */
  startPlayback<Event extends KeyEvent>(
    options: SchedulerOptions<Event>,
  ): Playback<Event>;
  /** Stops the current playback, if there is one. */
  stopPlayback(): void;
}

interface SchedulerDependencies {
  audio: AudioService;
  engine: AudioEngine;
  lifecycle: Lifecycle;
}

export function createScheduler({
  audio,
  engine,
  lifecycle,
}: SchedulerDependencies): Scheduler {
  let currentPlayback: Playback | null = null;

  function pauseInBackground(playback: Playback): Unsubscribe {
    return lifecycle.subscribe(isActive => {
      if (!isActive) {
        playback.pause();
      }
    });
  }

  function attachNotification(
    playback: Playback,
    text: NotificationText,
    durationSeconds = 0,
  ): Unsubscribe {
    const unsubscribeFromStatus = playback.subscribeToStatus(status => {
      if (!isFinalStatus(status)) {
        audio.showPlaybackNotification({
          ...text,
          isPlaying: isRunningStatus(status),
          playedSeconds: playback.getPlayedSeconds(),
          durationSeconds,
        });
      }
    });
    const { resume: play, pause, stop } = playback;
    const unsubscribeFromCommands = audio.subscribeToRemoteCommands(command =>
      ({ play, pause, stop })[command](),
    );
    return () => {
      unsubscribeFromStatus();
      unsubscribeFromCommands();
      audio.hidePlaybackNotification();
    };
  }

  function stopPlayback(): void {
    currentPlayback?.stop();
    currentPlayback = null;
  }

  function startPlayback<Event extends KeyEvent>(
    options: SchedulerOptions<Event>,
  ): Playback<Event> {
    stopPlayback();
    const { backgroundNotification, durationSeconds } = options;
    const playback = createPlayback(audio, engine, options);
    const detach = backgroundNotification
      ? attachNotification(playback, backgroundNotification, durationSeconds)
      : pauseInBackground(playback);
    playback.subscribeToStatus(status => {
      if (isFinalStatus(status)) {
        detach();
      }
    });
    currentPlayback = playback;
    playback.resume();
    return playback;
  }

  return { startPlayback, stopPlayback };
}
