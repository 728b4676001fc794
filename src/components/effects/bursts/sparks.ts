import { easeOut, getEnvelope, normalize, sampleRange } from '../curves';
import {
  computeFlight,
  UP,
  type BurstDefinition,
  type ParticlePose,
  type ParticleState,
  type Sprite,
  type SpriteOptions,
} from './particle';
import { createFlashSprite, createStreakSprite } from './sprites';

const SPARK_COUNT = 19;
const FLASH_INDEX = SPARK_COUNT;
const FLASH_SECONDS = 0.2;
const EMBER_COLOR = '#FF9A1F';

/** Two sparks in three are ember-coloured, so that they read as hot metal in any design. */
function createSprite({
  palette,
  particleIndex,
  scale,
}: SpriteOptions): Sprite {
  if (particleIndex === FLASH_INDEX) {
    return createFlashSprite(150 * scale, EMBER_COLOR);
  }
  const color = particleIndex % 3 === 0 ? palette[0] : EMBER_COLOR;
  return createStreakSprite(64 * scale, 4.5 * scale, color);
}

function getFlashPose({ seconds }: ParticleState): ParticlePose {
  'worklet';
  const life = normalize(seconds, 0, FLASH_SECONDS);
  const scale = 0.5 + 0.5 * easeOut(life);
  return {
    x: 0,
    y: 0,
    rotation: 0,
    scaleX: scale,
    scaleY: scale,
    opacity: 1 - life,
  };
}

function getSparkPose({
  emission,
  seed,
  seconds,
  progress,
}: ParticleState): ParticlePose {
  'worklet';
  const life = normalize(progress, 0, sampleRange(seed, 0, 0.55, 1));
  const angle =
    UP +
    sampleRange(emission.seed, 11, -0.4, 0.4) +
    sampleRange(seed, 1, -1.15, 1.15);
  const flight = computeFlight(
    { angle, speed: sampleRange(seed, 2, 480, 1350), gravity: 1900, drag: 2.4 },
    seconds,
  );
  return {
    x: Math.cos(angle) * emission.radius * 0.5 + flight.x,
    y: Math.sin(angle) * emission.radius * 0.5 + flight.y,
    rotation: flight.heading,
    scaleX: Math.min(1, 0.16 + flight.speed / 650),
    scaleY: 1 - 0.4 * life,
    opacity: getEnvelope(life, 0.02, 0.65),
  };
}

function getPose(state: ParticleState): ParticlePose {
  'worklet';
  return state.particleIndex === FLASH_INDEX
    ? getFlashPose(state)
    : getSparkPose(state);
}

/** Fast, heavy streaks that spray from the key and arc down. */
export const sparks: BurstDefinition = {
  slotCount: 6,
  particleCount: SPARK_COUNT + 1,
  durationMs: 850,
  createSprite,
  getPose,
};
