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

function createSprite({
  palette,
  slotIndex,
  particleIndex,
  scale,
}: SpriteOptions): Sprite {
  const backgroundColor = getPaletteColor(palette, slotIndex + particleIndex);
  switch (particleIndex % 5) {
    case 0:
      return createViewSprite(9 * scale, 9 * scale, {
        backgroundColor,
        borderRadius: 4.5 * scale,
      });
    case 1:
      return createViewSprite(22 * scale, 5 * scale, {
        backgroundColor,
        borderRadius: 2.5 * scale,
      });
    default:
      return createViewSprite(9 * scale, 14 * scale, {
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
      speed: sampleRange(seed, 1, 520, 1400),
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
    scaleY: Math.cos(seconds * sampleRange(seed, 6, 8, 17)),
    opacity: getEnvelope(progress, 0.01, 0.72),
  };
}

/** Paper shoots up from the key, stalls and tumbles down. */
export const confetti: BurstDefinition = {
  slotCount: 8,
  particleCount: 16,
  durationMs: 1600,
  createSprite,
  getPose,
};
