import type { ReactElement } from 'react';
import type { Point, Size } from '../../../domain/keyboardLayout';
import type { Palette } from '../effectColors';

/*
 * Lengths in this directory are burst units: dp on a phone-sized stage. The
 * origin is the pressed key's centre, y points down and angles are radians.
 */

export interface Emission {
  /** Differs between bursts. */
  seed: number;
  /** Position of the origin in the parent view, in dp. */
  origin: Point;
  /** Particles start within this distance of the origin. */
  radius: number;
  /** A point with free space around it, for a burst that travels before it opens. */
  target: Point;
}

export interface ParticleState {
  emission: Emission;
  particleIndex: number;
  /** Differs between the particles of a burst, and between bursts. */
  seed: number;
  /** From 0 to 1 over the burst's duration. */
  progress: number;
  seconds: number;
}

export interface ParticlePose extends Point {
  rotation: number;
  scaleX: number;
  scaleY: number;
  opacity: number;
}

export interface SpriteOptions {
  palette: Palette;
  slotIndex: number;
  particleIndex: number;
  /** dp per burst unit. */
  scale: number;
}

/** A particle's static artwork, with its size in dp. */
export interface Sprite extends Size {
  element: ReactElement;
}

export interface BurstDefinition {
  /** How many bursts can be visible at once. */
  slotCount: number;
  particleCount: number;
  durationMs: number;
  createSprite(options: SpriteOptions): Sprite;
  /** A worklet, and a pure function of `state`. */
  getPose(state: ParticleState): ParticlePose;
}

interface Launch {
  angle: number;
  /** Units per second. */
  speed: number;
  /** Units per second squared. Negative values are buoyancy. */
  gravity: number;
  /** Decay rate of the velocity, per second. Must be positive. */
  drag: number;
}

interface Flight extends Point {
  heading: number;
  speed: number;
}

export const UP = -Math.PI / 2;

/** The closed-form solution for a projectile with linear drag, so a dropped frame changes no path. */
export function computeFlight(
  { angle, speed, gravity, drag }: Launch,
  seconds: number,
): Flight {
  'worklet';
  const decay = Math.exp(-drag * seconds);
  const decayIntegral = (1 - decay) / drag;
  const launchX = Math.cos(angle) * speed;
  const launchY = Math.sin(angle) * speed;
  const velocityX = launchX * decay;
  const velocityY = launchY * decay + gravity * decayIntegral;
  return {
    x: launchX * decayIntegral,
    y: launchY * decayIntegral + (gravity * (seconds - decayIntegral)) / drag,
    heading: Math.atan2(velocityY, velocityX),
    speed: Math.hypot(velocityX, velocityY),
  };
}
