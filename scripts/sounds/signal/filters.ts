import { type Clip, convertMsToFrames, mapFrames } from './clip';

/** Applies a second-order Butterworth high-pass filter. */
export function applyHighPass(clip: Clip, cutoffHz: number): Clip {
  const warpedCutoff = Math.tan((Math.PI * cutoffHz) / clip.sampleRate);
  const b0 = 1 / (1 + Math.SQRT2 * warpedCutoff + warpedCutoff ** 2);
  const a1 = 2 * (warpedCutoff ** 2 - 1) * b0;
  const a2 = (1 - Math.SQRT2 * warpedCutoff + warpedCutoff ** 2) * b0;
  // Transposed direct form II, with b1 = -2 * b0 and b2 = b0.
  let state1 = 0;
  let state2 = 0;
  return mapFrames(clip, input => {
    const output = b0 * input + state1;
    state1 = -2 * b0 * input - a1 * output + state2;
    state2 = b0 * input - a2 * output;
    return output;
  });
}

/** Returns a raised-cosine ramp from 0 at `progress` 0 to 1 at `progress` 1 and above. */
export function computeRamp(progress: number): number {
  return progress >= 1 ? 1 : 0.5 - 0.5 * Math.cos(Math.PI * progress);
}

/** Fades both ends, so that the first and last frames are 0. */
export function applyFades(
  clip: Clip,
  fadeInMs: number,
  fadeOutMs: number,
): Clip {
  const fadeInLength = convertMsToFrames(fadeInMs, clip.sampleRate);
  const fadeOutLength = convertMsToFrames(fadeOutMs, clip.sampleRate);
  const lastIndex = clip.frames.length - 1;
  return mapFrames(
    clip,
    (frame, frameIndex) =>
      frame *
      computeRamp(frameIndex / fadeInLength) *
      computeRamp((lastIndex - frameIndex) / fadeOutLength),
  );
}
