import { getEnvelope, sampleRange, smoothStep } from '../curves';
import { getPaletteColor } from '../effectColors';
import {
  computeFlight,
  UP,
  type BurstDefinition,
  type ParticlePose,
  type ParticleState,
  type Sprite,
  type SpriteOptions,
} from './particle';
import { createViewSprite } from './sprites';

/** Mixed into the design's colours, which alone would vanish against the caps. */
const ACCENT_COLORS = ['#FFC53D', '#FFFFFF', '#FF5C8A'];

function createSprite({
  palette,
  slotIndex,
  particleIndex,
  scale,
}: SpriteOptions): Sprite {
  const backgroundColor = getPaletteColor(
    [...palette, ...ACCENT_COLORS],
    slotIndex + particleIndex,
  );
  switch (particleIndex % 5) {
    case 0:
      return createViewSprite(11 * scale, 11 * scale, {
        backgroundColor,
        borderRadius: 5.5 * scale,
      });
    case 1:
      return createViewSprite(26 * scale, 6 * scale, {
        backgroundColor,
        borderRadius: 3 * scale,
      });
    default:
      return createViewSprite(11 * scale, 17 * scale, {
        backgroundColor,
        borderRadius: 1.5 * scale,
      });
  }
}

function getPose({
  emission,
  seed,
  seconds,
  progress,
}: ParticleState): ParticlePose {
  'worklet';
  const angle =
    UP +
    sampleRange(emission.seed, 11, -0.25, 0.25) +
    sampleRange(seed, 0, -0.65, 0.65);
  const flight = computeFlight(
    {
      angle,
      speed: sampleRange(seed, 1, 600, 1500),
      gravity: sampleRange(seed, 2, 560, 860),
      drag: 4.4,
    },
    seconds,
  );
  const flutter = Math.sin(seconds * sampleRange(seed, 3, 6, 10) + seed);
  return {
    x:
      sampleRange(seed, 4, -0.5, 0.5) * emission.radius +
      flight.x +
      9 * flutter * smoothStep(seconds, 0.2, 0.7),
    y: flight.y,
    rotation: seed + seconds * sampleRange(seed, 5, -7, 7),
    scaleX: 1,
    // A flat piece that tumbles about its x-axis projects to a cosine.
    scaleY: Math.abs(Math.cos(seconds * sampleRange(seed, 6, 7, 14))),
    opacity: getEnvelope(progress, 0.01, 0.72),
  };
}

/** Paper shoots up from the key, stalls and tumbles down. */
export const confetti: BurstDefinition = {
  slotCount: 7,
  particleCount: 18,
  durationMs: 1600,
  createSprite,
  getPose,
};
