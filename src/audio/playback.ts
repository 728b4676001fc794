import type { KeyEvent } from '../domain/keyEvent';
import type { BankId } from '../domain/soundBank';
import type { AudioService } from '../services/audio';
import { createEmitter, type Unsubscribe } from '../services/emitter';
import type { AudioEngine } from './audioEngine';
import { createEventWindow } from './eventWindow';
import { createTransport } from './transport';

/**
 * - 'starting': waiting for decoding and for the context.
 * - 'paused': by `pause()`, a call, unplugged headphones or backgrounding.
 * - 'failed': audio could not start, as during a call. `resume()` retries.
 * - 'finished' (the duration was reached) and 'stopped' are final.
 */
export type PlaybackStatus =
  'starting' | 'playing' | 'paused' | 'failed' | 'finished' | 'stopped';

export interface PlaybackOptions<Event extends KeyEvent> {
  /**
   * Ordered by `timeSeconds` and read lazily, so a generator may be endless.
   * Never destructure an endless generator: the Babel preset compiles that to read it whole.
   */
  events: Iterable<Event>;
  /** Every bank that `events` uses. They are decoded before playback starts. */
  bankIds: readonly BankId[];
  /** Without it, playback continues until `stop()`. */
  durationSeconds?: number;
  /** The volume falls to 0 over this final part of `durationSeconds`. */
  fadeOutSeconds?: number;
}

export interface Playback<Event extends KeyEvent = KeyEvent> {
  getStatus(): PlaybackStatus;
  /** Read from the audio clock; pauses do not count. */
  getPlayedSeconds(): number;
  /** Returns the events in `[fromSeconds, toSeconds)`. Only the last second of played events is kept. */
  listEvents(fromSeconds: number, toSeconds: number): Event[];
  pause(): void;
  resume(): void;
  stop(): void;
  subscribeToStatus(listener: (status: PlaybackStatus) => void): Unsubscribe;
  /** Reports the played time twice a second, also while the screen is locked. */
  subscribeToProgress(listener: (playedSeconds: number) => void): Unsubscribe;
}

export function isRunningStatus(status: PlaybackStatus): boolean {
  return status === 'starting' || status === 'playing';
}

export function isFinalStatus(status: PlaybackStatus): boolean {
  return status === 'finished' || status === 'stopped';
}

/** Returns a paused playback at played time 0. */
export function createPlayback<Event extends KeyEvent>(
  audio: AudioService,
  engine: AudioEngine,
  options: PlaybackOptions<Event>,
): Playback<Event> {
  const { bankIds, durationSeconds = Infinity, fadeOutSeconds = 0 } = options;
  const statusChanges = createEmitter<PlaybackStatus>();
  const progress = createEmitter<number>();
  const eventWindow = createEventWindow(options.events);
  const transport = createTransport({
    context: audio.context,
    engine,
    eventWindow,
    durationSeconds,
    fadeOutSeconds,
    onProgress: progress.emit,
    onFinish: () => halt('finished'),
    onSuspension: () => halt('paused'),
  });

  let status: PlaybackStatus = 'paused';
  /** Releases the context and the audio focus. It is set while starting or playing. */
  let releaseOutput: (() => void) | null = null;

  function setStatus(nextStatus: PlaybackStatus): void {
    status = nextStatus;
    statusChanges.emit(nextStatus);
  }

  function acquireOutput(): () => void {
    const releaseContext = engine.retainContext('always');
    const unsubscribe = audio.subscribeToInterruptions(pause);
    return () => {
      unsubscribe();
      releaseContext();
    };
  }

  function halt(nextStatus: PlaybackStatus): void {
    transport.stop();
    releaseOutput?.();
    releaseOutput = null;
    setStatus(nextStatus);
  }

  async function resume(): Promise<void> {
    if (status !== 'paused' && status !== 'failed') {
      return;
    }
    const release = acquireOutput();
    releaseOutput = release;
    setStatus('starting');
    const isReady = await engine.prepareBanks(bankIds);
    const wasHaltedMeanwhile = releaseOutput !== release;
    if (wasHaltedMeanwhile) {
      return;
    }
    if (isReady) {
      transport.start();
      setStatus('playing');
    } else {
      halt('failed');
    }
  }

  function pause(): void {
    if (isRunningStatus(status)) {
      halt('paused');
    }
  }

  function stop(): void {
    if (!isFinalStatus(status)) {
      halt('stopped');
    }
  }

  return {
    getStatus: () => status,
    getPlayedSeconds: transport.getPlayedSeconds,
    listEvents: eventWindow.listEvents,
    pause,
    resume,
    stop,
    subscribeToStatus: statusChanges.subscribe,
    subscribeToProgress: progress.subscribe,
  };
}
