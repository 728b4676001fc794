import {
  easeOut,
  getEnvelope,
  normalize,
  sampleRange,
  smoothStep,
  TURN,
} from '../curves';
import { getPaletteColor, lightenColor } from '../effectColors';
import {
  computeFlight,
  type BurstDefinition,
  type ParticlePose,
  type ParticleState,
  type Sprite,
  type SpriteOptions,
} from './particle';
import { createViewSprite } from './sprites';

const PETAL_COUNT = 10;
const BLOSSOM_COLOR = '#FF6FA5';

/** Every other petal is blossom pink, so that a green design does not shed only leaves. */
function createSprite({
  palette,
  slotIndex,
  particleIndex,
  scale,
}: SpriteOptions): Sprite {
  const color =
    particleIndex % 2 === 0
      ? BLOSSOM_COLOR
      : getPaletteColor(palette, slotIndex);
  const size = 30 * scale;
  return createViewSprite(size, size, {
    borderTopLeftRadius: size * 0.04,
    borderTopRightRadius: size * 0.7,
    borderBottomRightRadius: size * 0.3,
    borderBottomLeftRadius: size * 0.7,
    backgroundImage: `linear-gradient(135deg, ${color} 5%, ${lightenColor(color, 0.14)} 55%, ${lightenColor(color, 0.25)} 100%)`,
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
  const angle = (TURN * particleIndex) / PETAL_COUNT + emission.seed;
  const flight = computeFlight(
    {
      angle,
      speed: sampleRange(seed, 0, 170, 420),
      gravity: sampleRange(seed, 1, 190, 330),
      drag: 3.2,
    },
    seconds,
  );
  // The petals open as one flower, and only then sway separately.
  const separation = smoothStep(seconds, 0.1, 0.7);
  const swayPhase = seconds * sampleRange(seed, 2, 3.4, 5.4) + seed;
  const sway = Math.sin(swayPhase) * separation;
  const lift = 70 * easeOut(normalize(seconds, 0, 0.8));
  const wind = sampleRange(emission.seed, 11, -24, 24) * seconds * seconds;
  const size =
    sampleRange(seed, 3, 0.7, 1) * easeOut(normalize(seconds, 0, 0.2));
  return {
    x: Math.cos(angle) * emission.radius * 0.4 + flight.x + 22 * sway + wind,
    // A falling petal is lowest in the middle of each swing.
    y:
      Math.sin(angle) * emission.radius * 0.4 +
      flight.y -
      lift -
      9 * sway * sway,
    rotation:
      angle - TURN / 8 - 0.8 * sway + sampleRange(seed, 4, -1.2, 1.2) * seconds,
    scaleX: size,
    scaleY: size * (1 - 0.55 * separation * Math.cos(swayPhase * 0.7) ** 2),
    opacity: getEnvelope(progress, 0.01, 0.68),
  };
}

/** A flower opens on the key, and its petals sway down on a breeze. */
export const petals: BurstDefinition = {
  slotCount: 12,
  particleCount: PETAL_COUNT,
  durationMs: 2200,
  createSprite,
  getPose,
};
