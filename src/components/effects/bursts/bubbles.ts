import { easeOutBack, normalize, sampleRange } from '../curves';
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

const DIAMETERS = [54, 22, 38, 15, 30, 19];
const RELEASE_INTERVAL_SECONDS = 0.035;
const POP_PROGRESS = 0.045;

function createSprite({
  palette,
  slotIndex,
  particleIndex,
  scale,
}: SpriteOptions): Sprite {
  const color = getPaletteColor(palette, slotIndex + particleIndex);
  const sheenColor = getPaletteColor(palette, slotIndex + particleIndex + 1);
  const size = (DIAMETERS[particleIndex] ?? 0) * scale;
  return createViewSprite(size, size, {
    borderRadius: size / 2,
    boxShadow: `inset 0 0 0 ${scale}px #FFFFFF99, 0 0 0 ${0.6 * scale}px ${color}B3`,
    backgroundImage:
      `radial-gradient(ellipse ${size * 0.17}px ${size * 0.13}px at 32% 27%, #FFFFFF 35%, #FFFFFF00 100%), ` +
      `radial-gradient(ellipse ${size * 0.36}px ${size * 0.26}px at 66% 84%, ${sheenColor}A6 0%, ${sheenColor}00 100%), ` +
      `radial-gradient(circle closest-side at 50% 50%, ${color}14 50%, ${color}A6 100%)`,
  });
}

function getPose({
  emission,
  particleIndex,
  seed,
  seconds,
  progress,
}: ParticleState): ParticlePose {
  'worklet';
  const age = Math.max(0, seconds - particleIndex * RELEASE_INTERVAL_SECONDS);
  const angle = UP + sampleRange(seed, 0, -1.7, 1.7);
  const flight = computeFlight(
    {
      angle,
      speed: sampleRange(seed, 1, 130, 340),
      gravity: -sampleRange(seed, 2, 200, 420),
      drag: 2.8,
    },
    age,
  );
  const popStart = sampleRange(seed, 3, 0.5, 0.82);
  const pop = normalize(progress, popStart, popStart + POP_PROGRESS);
  const size =
    sampleRange(seed, 4, 0.75, 1) *
    easeOutBack(normalize(age, 0, 0.3)) *
    (1 + 0.45 * pop);
  const wobble = 0.14 * Math.exp(-1.6 * age) * Math.sin(age * 15 + seed);
  return {
    x:
      Math.cos(angle) * emission.radius * 0.6 +
      flight.x +
      11 * Math.sin(age * sampleRange(seed, 5, -5, 5)),
    y: Math.sin(angle) * emission.radius * 0.6 + flight.y,
    rotation: 0,
    scaleX: size * (1 + wobble),
    scaleY: size * (1 - wobble),
    opacity: 1 - pop,
  };
}

/** Soap bubbles inflate from the key, wobble upwards and pop. */
export const bubbles: BurstDefinition = {
  slotCount: 14,
  particleCount: DIAMETERS.length,
  durationMs: 2200,
  createSprite,
  getPose,
};
