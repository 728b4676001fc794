import {
  easeOut,
  getEnvelope,
  normalize,
  sampleRange,
  smoothStep,
  TURN,
} from '../curves';
import { getPaletteColor, type Palette } from '../effectColors';
import {
  computeFlight,
  type BurstDefinition,
  type ParticlePose,
  type ParticleState,
  type Sprite,
  type SpriteOptions,
} from './particle';
import { createFlashSprite, createStreakSprite } from './sprites';

const OUTER_STAR_COUNT = 15;
const INNER_STAR_COUNT = 8;
const STAR_COUNT = OUTER_STAR_COUNT + INNER_STAR_COUNT;
const ROCKET_INDEX = STAR_COUNT;
const FLASH_INDEX = STAR_COUNT + 1;
/** Short, so that the explosion still reads as part of the press or the beat. */
const ASCENT_SECONDS = 0.13;
const FLASH_SECONDS = 0.4;
/** A scene often shares the design's hue. These keep a shell visible against it. */
const ACCENT_COLORS: Palette = ['#FF4D8D', '#FF9A1F', '#8B6BFF'];

function createSprite({
  palette,
  slotIndex,
  particleIndex,
  scale,
}: SpriteOptions): Sprite {
  const shellColor = getPaletteColor(palette, slotIndex);
  if (particleIndex === FLASH_INDEX) {
    return createFlashSprite(200 * scale, shellColor);
  }
  if (particleIndex === ROCKET_INDEX) {
    return createStreakSprite(90 * scale, 4 * scale, shellColor);
  }
  const accentColor = getPaletteColor(ACCENT_COLORS, slotIndex + 1);
  if (particleIndex >= OUTER_STAR_COUNT) {
    return createStreakSprite(30 * scale, 4.5 * scale, accentColor);
  }
  return createStreakSprite(
    38 * scale,
    5 * scale,
    particleIndex % 3 === 0 ? accentColor : shellColor,
  );
}

function getRocketPose({ emission, seconds }: ParticleState): ParticlePose {
  'worklet';
  const { x, y } = emission.target;
  const ascent = normalize(seconds, 0, ASCENT_SECONDS);
  const distanceRatio = 1 - (1 - ascent) ** 2;
  return {
    x: x * distanceRatio,
    y: y * distanceRatio,
    rotation: Math.atan2(y, x),
    scaleX: 1 - 0.8 * ascent,
    scaleY: 1,
    opacity: ascent < 1 ? 1 : 0,
  };
}

function getFlashPose({ emission, seconds }: ParticleState): ParticlePose {
  'worklet';
  const life = normalize(seconds - ASCENT_SECONDS, 0, FLASH_SECONDS);
  const scale = 0.35 + 0.65 * easeOut(life);
  return {
    x: emission.target.x,
    y: emission.target.y,
    rotation: 0,
    scaleX: scale,
    scaleY: scale,
    opacity: 0.8 * getEnvelope(life, 0.05, 0.05),
  };
}

function getStarPose({
  emission,
  particleIndex,
  seed,
  seconds,
  progress,
}: ParticleState): ParticlePose {
  'worklet';
  const isOuter = particleIndex < OUTER_STAR_COUNT;
  const ringCount = isOuter ? OUTER_STAR_COUNT : INNER_STAR_COUNT;
  const shellSpeed = sampleRange(emission.seed, 11, 430, 620);
  const flight = computeFlight(
    {
      angle: (TURN * particleIndex) / ringCount + emission.seed,
      speed:
        shellSpeed * (isOuter ? 1 : 0.55) * sampleRange(seed, 0, 0.84, 1.08),
      gravity: 280,
      drag: 4.6,
    },
    Math.max(0, seconds - ASCENT_SECONDS),
  );
  const flicker = 0.5 + 0.5 * Math.sin(seconds * 34 + seed);
  const growth = normalize(seconds - ASCENT_SECONDS, 0, 0.06);
  return {
    x: emission.target.x + flight.x,
    y: emission.target.y + flight.y,
    rotation: flight.heading,
    scaleX: growth * Math.min(1, 0.26 + flight.speed / 300),
    scaleY: 1 - 0.3 * progress,
    opacity:
      growth *
      (1 - smoothStep(progress, 0.66, 1)) *
      (1 - 0.7 * flicker * smoothStep(progress, 0.45, 0.7)),
  };
}

function getPose(state: ParticleState): ParticlePose {
  'worklet';
  if (state.particleIndex === ROCKET_INDEX) {
    return getRocketPose(state);
  }
  return state.particleIndex === FLASH_INDEX
    ? getFlashPose(state)
    : getStarPose(state);
}

/** A rocket leaves the key and opens into two rings of stars, which droop and flicker out. */
export const fireworks: BurstDefinition = {
  slotCount: 5,
  particleCount: STAR_COUNT + 2,
  durationMs: 1150,
  createSprite,
  getPose,
};
