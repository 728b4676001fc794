/** The largest amplitude that the curve covers: ten simultaneous samples at their peak. */
export const SOFT_CLIP_INPUT_RANGE = 8;

/** Amplitudes up to the knee pass unchanged, so a single press is never distorted. */
const KNEE = 0.78;
/** Below 1, because the phone's output rescales any block that reaches full scale. */
const CEILING = 0.98;
/** Odd, so that one point maps silence to silence. */
const CURVE_POINT_COUNT = 4097;

function applySoftClip(amplitude: number): number {
  const excess = Math.abs(amplitude) - KNEE;
  if (excess <= 0) {
    return amplitude;
  }
  const kneeWidth = CEILING - KNEE;
  return (
    Math.sign(amplitude) * (KNEE + kneeWidth * Math.tanh(excess / kneeWidth))
  );
}

/** Returns a WaveShaper curve for a signal that was divided by `SOFT_CLIP_INPUT_RANGE`. */
export function createSoftClipCurve(): Float32Array {
  return Float32Array.from({ length: CURVE_POINT_COUNT }, (_, pointIndex) => {
    const input = (2 * pointIndex) / (CURVE_POINT_COUNT - 1) - 1;
    return applySoftClip(input * SOFT_CLIP_INPUT_RANGE);
  });
}
