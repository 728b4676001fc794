import {
  type Clip,
  convertDbToGain,
  convertMsToFrames,
  mapFrames,
} from './clip';
import { computeRamp } from './filters';

const RAMP_MS = 1;

/**
 * Keeps every frame within `ceilingDb`. The gain ramps down over the millisecond before
 * each excess peak and back up after it, so the waveform is scaled and never flattened.
 */
export function limitPeaks(clip: Clip, ceilingDb: number): Clip {
  const ceiling = convertDbToGain(ceilingDb);
  const rampLength = convertMsToFrames(RAMP_MS, clip.sampleRate);
  const gains = new Float32Array(clip.frames.length).fill(1);
  clip.frames.forEach((frame, peakIndex) => {
    if (Math.abs(frame) <= ceiling) {
      return;
    }
    const peakGain = ceiling / Math.abs(frame);
    const startIndex = Math.max(0, peakIndex - rampLength);
    const endIndex = Math.min(gains.length, peakIndex + rampLength);
    for (let index = startIndex; index < endIndex; index++) {
      const ramp = computeRamp(Math.abs(index - peakIndex) / rampLength);
      const gain = peakGain + (1 - peakGain) * ramp;
      gains[index] = Math.min(gains[index] ?? 1, gain);
    }
  });
  return mapFrames(clip, (frame, index) => frame * (gains[index] ?? 1));
}
