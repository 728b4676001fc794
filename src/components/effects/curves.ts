export const TURN = 2 * Math.PI;

/** Maps `value` from the range `start` to `end` onto 0 to 1, clamped. */
export function normalize(value: number, start: number, end: number): number {
  'worklet';
  return Math.min(1, Math.max(0, (value - start) / (end - start)));
}

/** As `normalize`, with zero slope at both ends. */
export function smoothStep(value: number, start: number, end: number): number {
  'worklet';
  const ratio = normalize(value, start, end);
  return ratio * ratio * (3 - 2 * ratio);
}

export function easeOut(ratio: number): number {
  'worklet';
  return 1 - (1 - ratio) ** 3;
}

/** Rises from 0, overshoots by about a fifth and settles at 1. */
export function easeOutBack(ratio: number): number {
  'worklet';
  return 1 + 3.6 * (ratio - 1) ** 3 + 2.6 * (ratio - 1) ** 2;
}

/** Rises from 0 to 1 until `attackEnd`, then falls to 0 between `releaseStart` and 1. */
export function getEnvelope(
  progress: number,
  attackEnd: number,
  releaseStart: number,
): number {
  'worklet';
  return (
    normalize(progress, 0, attackEnd) *
    (1 - smoothStep(progress, releaseStart, 1))
  );
}

/**
 * A pseudo-random number from `min` to `max`, determined by the integers `seed`
 * and `channel`. Every frame can therefore recompute it without stored state.
 */
export function sampleRange(
  seed: number,
  channel: number,
  min: number,
  max: number,
): number {
  'worklet';
  const noise = Math.sin(seed * 12.9898 + channel * 78.233) * 43758.5453;
  return min + (noise - Math.floor(noise)) * (max - min);
}
