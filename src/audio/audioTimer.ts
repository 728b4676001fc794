import type {
  AudioGraphContext,
  SourceGraphNode,
} from '../services/audioContext';

export interface AudioTimer {
  /** Calls `callback` once the audio clock reaches `whenSeconds`, replacing any pending call. Requires a running context. */
  schedule(whenSeconds: number, callback: () => void): void;
  cancel(): void;
}

/** One render quantum. */
const SILENCE_FRAME_COUNT = 128;

/**
 * A timer made of a silent source's `onEnded` event. Android stops `setTimeout` and
 * animation frames when the screen locks, but still delivers audio events.
 */
export function createAudioTimer(context: AudioGraphContext): AudioTimer {
  const silence = context.createBuffer(
    1,
    SILENCE_FRAME_COUNT,
    context.sampleRate,
  );
  /** This reference keeps the source, and so its handler, from being garbage collected. */
  let pendingSource: SourceGraphNode | null = null;

  function cancel(): void {
    if (pendingSource) {
      pendingSource.onEnded = null;
      pendingSource.stop();
      pendingSource = null;
    }
  }

  function schedule(whenSeconds: number, callback: () => void): void {
    cancel();
    const source = context.createBufferSource();
    source.buffer = silence;
    source.onEnded = () => {
      cancel();
      callback();
    };
    source.connect(context.destination);
    source.start(whenSeconds);
    pendingSource = source;
  }

  return { schedule, cancel };
}
