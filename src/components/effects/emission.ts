import {
  getKeyCenter,
  type KeyboardLayout,
  type Size,
} from '../../domain/keyboardLayout';
import type { Emission } from './bursts/particle';
import { sampleRange } from './curves';

export const INITIAL_EMISSION: Emission = {
  seed: 0,
  origin: { x: 0, y: 0 },
  radius: 0,
  target: { x: 0, y: 0 },
};

/** Side, in dp, of a square container in which one burst unit is one dp. */
const REFERENCE_SIDE = 440;
const MIN_SCALE = 0.7;
const MAX_SCALE = 1.9;
const GOLDEN_RATIO = 1.618;

/** dp per burst unit, for a keyboard whose container measures `box`. */
export function getBurstScale(box: Size): number {
  'worklet';
  const scale = Math.sqrt(box.width * box.height) / REFERENCE_SIDE;
  return Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale));
}

/** A burst from the key at `keyIndex`. Its target lies in `box`, above the keyboard if there is room. */
export function createEmission(
  layout: KeyboardLayout,
  box: Size,
  keyIndex: number,
  seed: number,
): Emission {
  'worklet';
  const scale = getBurstScale(box);
  const origin = getKeyCenter(layout, keyIndex);
  const marginAbove = (box.height - layout.height) / 2;
  // Multiples of the golden ratio keep consecutive targets apart.
  const horizontalRatio = ((seed * GOLDEN_RATIO) % 1) - 0.5;
  const targetX = layout.width / 2 + horizontalRatio * box.width * 0.75;
  const targetY =
    layout.height * sampleRange(seed, 20, 0.1, 0.3) -
    marginAbove * sampleRange(seed, 21, 0.6, 1);
  return {
    seed,
    origin,
    radius: layout.keySize / 2 / scale,
    target: {
      x: (targetX - origin.x) / scale,
      y: (targetY - origin.y) / scale,
    },
  };
}
