import { createRange } from './layout';
import { placeShape, placeShapes, repeatRadially } from './paths';

// Shapes are about one unit in size. A plant has its base at the origin and grows towards -y.

export const SPARKLE =
  'M0 -1Q0.12 -0.12 1 0Q0.12 0.12 0 1Q-0.12 0.12 -1 0Q-0.12 -0.12 0 -1Z';
export const DASH = 'M0 -0.5L0 0.5';
export const LEAF =
  'M0 0C-0.32 -0.25 -0.26 -0.7 0 -1C0.26 -0.7 0.32 -0.25 0 0Z';
export const BLADE = 'M0 0Q-0.17 -0.4 0.06 -1Q0.13 -0.4 0 0Z';
export const PETAL =
  'M0 0C-0.6 -0.4 -0.5 -0.9 -0.14 -1L0 -0.86L0.14 -1C0.5 -0.9 0.6 -0.4 0 0Z';
export const BLOSSOM = repeatRadially(PETAL, 5);
export const BIRD =
  'M-1 -0.2Q-0.4 -0.55 0 0.1Q0.4 -0.65 1 -0.4Q0.4 -0.35 0 0.35Q-0.4 -0.3 -1 -0.2Z';
export const PINE =
  'M0 -1L0.13 -0.72L0.07 -0.73L0.2 -0.46L0.11 -0.48L0.28 -0.14L0.03 -0.18L0.03 0.05L-0.03 0.05L-0.03 -0.18L-0.28 -0.14L-0.11 -0.48L-0.2 -0.46L-0.07 -0.73L-0.13 -0.72Z';
export const CLOUD =
  'M-0.8 0C-1.1 0 -1.1 -0.4 -0.72 -0.38C-0.72 -0.62 -0.45 -0.68 -0.33 -0.55C-0.25 -1 0.4 -0.95 0.42 -0.48C0.6 -0.56 0.76 -0.45 0.76 -0.3C1.05 -0.32 1.05 0 0.82 0Z';
export const MOUNTAIN =
  'M-1.5 0L-0.8 -0.5L-0.62 -0.46L-0.26 -0.82L0 -1L0.3 -0.72L0.46 -0.66L0.8 -0.36L1.5 0Z';
export const MOUNTAIN_SHADE =
  'M0 -1L0.3 -0.72L0.46 -0.66L0.8 -0.36L1.5 0L0.3 0L0.02 -0.3L0.14 -0.5L-0.05 -0.7Z';
export const MOUNTAIN_SNOW =
  'M-0.52 -0.56L-0.26 -0.82L0 -1L0.3 -0.72L0.46 -0.66L0.6 -0.54L0.34 -0.58L0.24 -0.46L0.06 -0.62L-0.12 -0.48L-0.22 -0.64Z';

export const GRASS_TUFT = placeShapes(BLADE, [
  { x: 0, y: 0, scale: 0.7, rotation: -32 },
  { x: 0, y: 0, scale: 1, rotation: -4 },
  { x: 0, y: 0, scale: 0.8, rotation: 26 },
]);

/** A stem that curves to the right, with `pairCount` pairs of `leaf` that shrink towards its tip. */
function createStemShape(
  leaf: string,
  pairCount: number,
  leafScale: number,
): string {
  const leaves = createRange(1, pairCount, 1).flatMap(pairNumber => {
    const progress = pairNumber / pairCount;
    return [-52, 52].map(angle => ({
      x: 0.2 * progress ** 2,
      y: -0.8 * progress,
      scale: leafScale * (1.15 - 0.5 * progress),
      rotation: 26 * progress + angle,
    }));
  });
  const tip = placeShape(leaf, {
    x: 0.2,
    y: -0.8,
    scale: leafScale * 0.7,
    rotation: 26,
  });
  const stem =
    'M-0.008 0.2Q-0.03 -0.4 0.197 -0.8L0.203 -0.8Q-0.01 -0.4 0.008 0.2Z';
  return stem + placeShapes(leaf, leaves) + tip;
}

export const SPRIG = createStemShape(LEAF, 4, 0.3);
export const FROND = createStemShape(BLADE, 10, 0.36);
