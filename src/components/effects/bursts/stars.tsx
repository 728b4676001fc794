import Svg, { Path } from 'react-native-svg';
import {
  easeOut,
  easeOutBack,
  normalize,
  sampleRange,
  smoothStep,
  TURN,
} from '../curves';
import { getPaletteColor, lightenColor } from '../effectColors';
import type {
  BurstDefinition,
  ParticlePose,
  ParticleState,
  Sprite,
  SpriteOptions,
} from './particle';

const STAR_COUNT = 12;
const GOLD = '#FFBE1A';
const FIVE_POINT_PATH =
  'M0-10L2.9-4L9.5-3.1L4.8 1.5L5.9 8.1L0 5L-5.9 8.1L-4.8 1.5L-9.5-3.1L-2.9-4Z';
const FOUR_POINT_PATH = 'M0-11Q1-1 11 0Q1 1 0 11Q-1 1-11 0Q-1-1 0-11Z';

/** Gold five-point stars alternate with four-point glints in the design's colours. */
function createSprite({
  palette,
  slotIndex,
  particleIndex,
  scale,
}: SpriteOptions): Sprite {
  const isGold = particleIndex % 2 === 0;
  const color = isGold
    ? GOLD
    : getPaletteColor(palette, slotIndex + particleIndex);
  const size = (isGold ? 38 : 34) * scale;
  const element = (
    <Svg width={size} height={size} viewBox="-12 -12 24 24">
      <Path
        d={isGold ? FIVE_POINT_PATH : FOUR_POINT_PATH}
        fill={lightenColor(color, 0.14)}
        stroke={color}
        strokeWidth={isGold ? 2 : 1}
        strokeLinejoin="round"
      />
    </Svg>
  );
  return { width: size, height: size, element };
}

function getPose({
  emission,
  particleIndex,
  seed,
  seconds,
  progress,
}: ParticleState): ParticlePose {
  'worklet';
  const life = normalize(progress, 0, sampleRange(seed, 0, 0.7, 1));
  const spinDirection = emission.seed % 2 === 0 ? 1 : -1;
  const angle =
    (TURN * particleIndex) / STAR_COUNT +
    emission.seed +
    spinDirection * 1.1 * easeOut(life);
  const distance =
    emission.radius * 0.4 +
    sampleRange(seed, 1, 55, 135) * (1 - Math.exp(-5.5 * seconds));
  const twinkle =
    1 - 0.4 * smoothStep(life, 0.2, 0.5) * Math.sin(seconds * 11 + seed) ** 2;
  const size =
    sampleRange(seed, 2, 0.55, 1) *
    easeOutBack(normalize(seconds, 0, 0.22)) *
    twinkle *
    (1 - smoothStep(life, 0.65, 1));
  return {
    x: Math.cos(angle) * distance,
    y: Math.sin(angle) * distance - 22 * seconds,
    rotation: spinDirection * sampleRange(seed, 3, 2, 5) * easeOut(life),
    scaleX: size,
    scaleY: size,
    opacity: 1 - smoothStep(life, 0.85, 1),
  };
}

/** Weightless stars spiral out from the key, twinkle and shrink to nothing. */
export const stars: BurstDefinition = {
  slotCount: 9,
  particleCount: STAR_COUNT,
  durationMs: 1250,
  createSprite,
  getPose,
};
