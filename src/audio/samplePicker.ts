import {
  drawOtherIndex,
  drawUniform,
  type RandomSource,
} from '../domain/random';
import type { SampleBuffer } from '../services/audioContext';

const MAX_PITCH_SHIFT = 0.04;

interface PickedSample {
  buffer: SampleBuffer;
  playbackRate: number;
}

export type SamplePicker = (samples: readonly SampleBuffer[]) => PickedSample;

/** The picker never returns the same sample twice in a row from one `samples` list. */
export function createSamplePicker(random: RandomSource): SamplePicker {
  const lastIndexes = new Map<readonly SampleBuffer[], number>();
  return samples => {
    const lastIndex = lastIndexes.get(samples) ?? null;
    const sampleIndex = drawOtherIndex(random, samples.length, lastIndex);
    const buffer = samples[sampleIndex];
    if (!buffer) {
      throw new RangeError('SamplePicker: samples is empty');
    }
    lastIndexes.set(samples, sampleIndex);
    return {
      buffer,
      playbackRate: 1 + drawUniform(random, -MAX_PITCH_SHIFT, MAX_PITCH_SHIFT),
    };
  };
}
