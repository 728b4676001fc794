import type { KeyGrid, LedMode } from '../../../domain/design';
import type { Point } from '../../../domain/keyboardLayout';
import {
  getEnvelope,
  normalize,
  sampleRange,
  smoothStep,
  TURN,
} from '../curves';

/** The state of one LED in one frame. */
export interface LedState {
  /** From 0 to 1, before the design's brightness applies. */
  intensity: number;
  scale: number;
  /** Displacement towards the lower right, in key sizes. */
  offset: number;
}

/** A key's column (`x`) and row (`y`). */
export type KeyPosition = Point;

interface Ripple {
  progress: number;
  center: KeyPosition;
}

/** A worklet. `phase` runs from 0 to 1 in `LED_LOOP_MS`, and both ends give the same state. */
export type LoopingPattern = (
  phase: number,
  key: KeyPosition,
  keyCount: number,
) => LedState;

export const LED_LOOP_MS = 24_000;
export const RIPPLE_DURATION_MS = 1300;

const BREATHS_PER_LOOP = 6;
const WAVES_PER_LOOP = 12;
/** In diagonals of the key grid. */
const WAVELENGTH = 6;
const SPARKLE_INTERVALS_PER_LOOP = 30;
/** In keys per run. It exceeds the diagonal of the largest grid. */
const RIPPLE_RANGE = 8;

/** Every key fades in and out together, every four seconds. */
function getBreatheState(phase: number): LedState {
  'worklet';
  const level = 0.5 + 0.5 * Math.cos(TURN * phase * BREATHS_PER_LOOP);
  return {
    intensity: 0.08 + 0.92 * level,
    scale: 0.9 + 0.16 * level,
    offset: 0,
  };
}

/** A band crosses the grid diagonally. Each glow drifts with it, so one key shows the direction too. */
function getWaveState(phase: number, key: KeyPosition): LedState {
  'worklet';
  const angle = TURN * (phase * WAVES_PER_LOOP - (key.x + key.y) / WAVELENGTH);
  const level = 0.5 + 0.5 * Math.cos(angle);
  return {
    intensity: 0.1 + 0.9 * level,
    scale: 0.94 + 0.14 * level,
    offset: 0.1 * Math.sin(angle),
  };
}

/** Keys light at random and fade. A small keyboard lights each key more often. */
function getSparkleState(
  phase: number,
  key: KeyPosition,
  keyCount: number,
): LedState {
  'worklet';
  const keySeed = key.y * 7 + key.x + 1;
  const time =
    phase * SPARKLE_INTERVALS_PER_LOOP + sampleRange(keySeed, 0, 0, 1);
  const intervalIndex = Math.floor(time) % SPARKLE_INTERVALS_PER_LOOP;
  const isLit =
    sampleRange(keySeed, intervalIndex + 1, 0, 1) < 0.42 + 0.4 / keyCount;
  const level = isLit ? getEnvelope(time % 1, 0.08, 0.3) : 0;
  return {
    intensity: 0.1 + 0.9 * level,
    scale: 0.92 + 0.26 * level,
    offset: 0,
  };
}

/** The level, from 0 to 1, of a key that is `distance` keys from the centre of a ripple. */
function getRippleLevel(progress: number, distance: number): number {
  'worklet';
  const distanceBehindFront = progress * RIPPLE_RANGE - distance;
  // The pressed key stays lit longer, which is all that a single key can show.
  const trailLength = distance === 0 ? RIPPLE_RANGE * 0.7 : 1.9;
  return (
    normalize(distanceBehindFront, -0.6, 0) *
    (1 - smoothStep(distanceBehindFront, 0.2, trailLength)) *
    (1 - smoothStep(progress, 0.7, 1))
  );
}

/** Dim until a key is pressed, then rings of light spread from it. */
export function getRippleState(
  ripples: readonly Ripple[],
  key: KeyPosition,
): LedState {
  'worklet';
  const level = Math.max(
    ...ripples.map(({ progress, center }) =>
      getRippleLevel(progress, Math.hypot(key.x - center.x, key.y - center.y)),
    ),
  );
  return {
    intensity: 0.26 + 0.74 * level,
    scale: 0.94 + 0.2 * level,
    offset: 0,
  };
}

/** In key index order. */
export function listKeyPositions({
  columnCount,
  rowCount,
}: KeyGrid): KeyPosition[] {
  return Array.from({ length: columnCount * rowCount }, (_, keyIndex) => ({
    x: keyIndex % columnCount,
    y: Math.floor(keyIndex / columnCount),
  }));
}

export const LOOPING_PATTERNS: Record<
  Exclude<LedMode, 'steady' | 'ripple'>,
  LoopingPattern
> = {
  breathe: getBreatheState,
  wave: getWaveState,
  sparkle: getSparkleState,
};
