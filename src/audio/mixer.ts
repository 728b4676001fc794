import type {
  AudioGraphContext,
  GraphNode,
  SampleBuffer,
} from '../services/audioContext';
import { createSoftClipCurve, SOFT_CLIP_INPUT_RANGE } from './softClip';

/** One sounding or scheduled sample. */
export interface Voice {
  stop(): void;
}

interface VoiceOptions {
  buffer: SampleBuffer;
  playbackRate: number;
  pan: number;
  gain: number;
  /** Audio clock time; 0 starts at once. */
  whenSeconds: number;
}

export interface Mixer {
  /** `volume` is 0 to 100. */
  setVolume(volume: number): void;
  startVoice(options: VoiceOptions): Voice;
}

/** Pan is rounded to steps, so that voices share a bounded number of panners. */
const PAN_STEPS_PER_SIDE = 20;

/**
 * Builds the graph: source -> gain (unless 1) -> panner -> master gain -> soft clip -> destination.
 * This function and the mixer's methods require a running `context`.
 */
export function createMixer(context: AudioGraphContext): Mixer {
  const softClip = context.createWaveShaper();
  softClip.curve = createSoftClipCurve();
  softClip.connect(context.destination);
  const master = context.createGain();
  master.connect(softClip);

  const pannersByStep = new Map<number, GraphNode>();
  let currentVolume: number | null = null;

  function getPanner(pan: number): GraphNode {
    const panStep = Math.round(pan * PAN_STEPS_PER_SIDE);
    const existingPanner = pannersByStep.get(panStep);
    if (existingPanner) {
      return existingPanner;
    }
    const panner = context.createStereoPanner();
    panner.pan.value = panStep / PAN_STEPS_PER_SIDE;
    panner.connect(master);
    pannersByStep.set(panStep, panner);
    return panner;
  }

  function createAttenuator(gain: number, output: GraphNode): GraphNode {
    const attenuator = context.createGain();
    attenuator.gain.value = gain;
    attenuator.connect(output);
    return attenuator;
  }

  return {
    setVolume: volume => {
      if (volume !== currentVolume) {
        currentVolume = volume;
        // Squaring makes equal slider steps sound about equal.
        master.gain.value = (volume / 100) ** 2 / SOFT_CLIP_INPUT_RANGE;
      }
    },
    startVoice: ({ buffer, playbackRate, pan, gain, whenSeconds }) => {
      const panner = getPanner(pan);
      const source = context.createBufferSource();
      source.buffer = buffer;
      source.playbackRate.value = playbackRate;
      source.connect(gain === 1 ? panner : createAttenuator(gain, panner));
      source.start(whenSeconds);
      return source;
    },
  };
}
