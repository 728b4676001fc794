import type { KeyEvent } from '../domain/keyEvent';
import type { AudioGraphContext } from '../services/audioContext';
import type { AudioEngine } from './audioEngine';
import { createAudioTimer } from './audioTimer';
import { EVENT_RETENTION_SECONDS, type EventWindow } from './eventWindow';
import type { Voice } from './mixer';

/** The JS thread can stall for the difference between these two without a late sample. */
const LOOKAHEAD_SECONDS = 1.5;
const TICK_INTERVAL_SECONDS = 0.5;
/** Time for the audio thread to receive the first sources before they are due. */
export const START_DELAY_SECONDS = 0.1;

interface TransportOptions {
  context: AudioGraphContext;
  engine: AudioEngine;
  eventWindow: EventWindow<KeyEvent>;
  durationSeconds: number;
  fadeOutSeconds: number;
  /** Called after each tick, also while the screen is locked. */
  onProgress(playedSeconds: number): void;
  /** The transport has stopped itself at `durationSeconds`. */
  onFinish(): void;
  /** The transport has stopped itself because the system suspended the context. */
  onSuspension(): void;
}

/** Maps played time to the audio clock, and keeps the next events scheduled on it. */
export interface Transport {
  /** Continues from the played time. Requires a running context and decoded banks. */
  start(): void;
  /** Silences every voice and freezes the played time. */
  stop(): void;
  getPlayedSeconds(): number;
}

export function createTransport(options: TransportOptions): Transport {
  const { context, engine, eventWindow, durationSeconds, fadeOutSeconds } =
    options;
  const timer = createAudioTimer(context);

  /** The audio clock time of played time 0, or null while stopped. */
  let originSeconds: number | null = null;
  let stoppedAtSeconds = 0;
  let scheduledUntilSeconds = 0;
  let voices: { timeSeconds: number; voice: Voice | null }[] = [];

  function getPlayedSeconds(): number {
    if (originSeconds === null) {
      return stoppedAtSeconds;
    }
    const clockSeconds = context.currentTime - originSeconds;
    return Math.min(Math.max(clockSeconds, stoppedAtSeconds), durationSeconds);
  }

  /** Samples are far shorter than a fade, so one gain per sample sounds like a ramp. */
  function getFadeGain(timeSeconds: number): number {
    const remainingSeconds = durationSeconds - timeSeconds;
    return remainingSeconds < fadeOutSeconds
      ? remainingSeconds / fadeOutSeconds
      : 1;
  }

  function scheduleEvents(origin: number, playedSeconds: number): void {
    // Events that a long stall has made late are skipped, not played as a burst.
    const fromSeconds = Math.max(scheduledUntilSeconds, playedSeconds);
    scheduledUntilSeconds = Math.min(
      playedSeconds + LOOKAHEAD_SECONDS,
      durationSeconds,
    );
    const events = eventWindow.listEvents(fromSeconds, scheduledUntilSeconds);
    for (const { timeSeconds, bankId, direction, gain, pan } of events) {
      const voice = engine.scheduleSample(
        bankId,
        direction,
        origin + timeSeconds,
        { pan, gain: gain * getFadeGain(timeSeconds) },
      );
      voices.push({ timeSeconds, voice });
    }
  }

  function discardPlayedEvents(playedSeconds: number): void {
    eventWindow.discardPlayedEvents(playedSeconds);
    const oldestSeconds = playedSeconds - EVENT_RETENTION_SECONDS;
    voices = voices.filter(({ timeSeconds }) => timeSeconds >= oldestSeconds);
  }

  function scheduleAhead(origin: number, playedSeconds: number): void {
    scheduleEvents(origin, playedSeconds);
    discardPlayedEvents(playedSeconds);
    const nextTickSeconds = Math.min(
      playedSeconds + TICK_INTERVAL_SECONDS,
      durationSeconds,
    );
    timer.schedule(origin + nextTickSeconds, () => runTick(origin));
  }

  function runTick(origin: number): void {
    const playedSeconds = getPlayedSeconds();
    if (playedSeconds >= durationSeconds) {
      stop();
      options.onFinish();
    } else if (context.state !== 'running') {
      stop();
      options.onSuspension();
    } else {
      scheduleAhead(origin, playedSeconds);
      options.onProgress(playedSeconds);
    }
  }

  function start(): void {
    originSeconds =
      context.currentTime + START_DELAY_SECONDS - stoppedAtSeconds;
    scheduledUntilSeconds = stoppedAtSeconds;
    scheduleAhead(originSeconds, stoppedAtSeconds);
  }

  function stop(): void {
    stoppedAtSeconds = getPlayedSeconds();
    originSeconds = null;
    timer.cancel();
    voices.forEach(({ voice }) => voice?.stop());
    voices = [];
  }

  return { start, stop, getPlayedSeconds };
}
