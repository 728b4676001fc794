import type { AudioGraphContext, SampleBuffer } from './audioContext';
import type { Unsubscribe } from './emitter';

export interface PlaybackNotification {
  title: string;
  subtitle: string;
  isPlaying: boolean;
  playedSeconds: number;
  durationSeconds: number;
}

export type RemoteCommand = 'play' | 'pause' | 'stop';

export interface AudioService {
  /** The app's only context. It starts suspended. */
  readonly context: AudioGraphContext;
  decodeAsset(assetModule: number): Promise<SampleBuffer>;
  /**
   * Reports calls, other apps taking the output, and unplugged headphones.
   * On Android the subscription holds audio focus, which stops other players.
   */
  subscribeToInterruptions(listener: () => void): Unsubscribe;
  /** Shows or updates the notification. On Android it runs the service that background audio needs. */
  showPlaybackNotification(notification: PlaybackNotification): void;
  hidePlaybackNotification(): void;
  /** Reports the buttons of the playback notification and of headsets. */
  subscribeToRemoteCommands(
    listener: (command: RemoteCommand) => void,
  ): Unsubscribe;
}
