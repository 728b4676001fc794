import { createSeededRandom, drawUniform } from '../../../domain/random';
import type { Frame } from './layers';
import {
  createPolygonPath,
  formatPoint,
  toRadians,
  type Placement,
  type Point,
} from './paths';

/** Returns `start`, `start + step`, ... up to and including `end`. */
export function createRange(
  start: number,
  end: number,
  step: number,
): number[] {
  const count = Math.floor((end - start) / step) + 1;
  return Array.from({ length: count }, (_, index) => start + index * step);
}

/** The horizon's y: below the keyboard in a tall frame, and behind it in a wide one. */
export function getHorizon({ height }: Frame): number {
  return height * 0.88 - 18;
}

/** A point at the top right that is clear of the header and the keyboard. */
export function getSkyAnchor({ width, height }: Frame): Point {
  return [width * 0.84 - height * 0.1 + 15, height * 0.2 + width * 0.14 - 13];
}

/** The distance from a side edge at which an object is clear of the keyboard. */
export function getSideInset({ width }: Frame): number {
  return width * 0.16 - 8;
}

export interface ScatterOptions {
  seed: number;
  /** The side of a grid cell. Each cell holds one placement. */
  spacing: number;
  scale: readonly [min: number, max: number];
  top?: number;
  bottom?: number;
}

/** Distributes randomly rotated placements on a jittered grid between `top` and `bottom`. */
export function scatterPlacements(
  frame: Frame,
  { seed, spacing, scale, top = 0, bottom = frame.height }: ScatterOptions,
): Placement[] {
  const random = createSeededRandom(seed);
  const rowCount = Math.max(1, Math.round((bottom - top) / spacing));
  const rowHeight = (bottom - top) / rowCount;
  return createRange(0, rowCount - 1, 1).flatMap(rowIndex =>
    createRange(0, frame.width, spacing).map(cellX => ({
      x: cellX + (random() - 0.3) * spacing,
      y: top + (rowIndex + random()) * rowHeight,
      scale: drawUniform(random, ...scale),
      rotation: random() * 360,
    })),
  );
}

export interface Wave {
  y: number;
  amplitude: number;
  wavelength: number;
  /** In degrees. */
  phase: number;
}

/** Sums two sines of unrelated periods, so that the outline does not visibly repeat. */
export function getWaveY(
  { y, amplitude, wavelength, phase }: Wave,
  x: number,
): number {
  const angle = toRadians((x / wavelength) * 360 + phase);
  return y + amplitude * (Math.sin(angle) + 0.35 * Math.sin(angle * 1.7 + 1));
}

/** An open, smooth curve along `wave` that overshoots both side edges. */
export function createWaveLine(frame: Frame, wave: Wave): string {
  const step = wave.wavelength / 10;
  const segments = createRange(-step, frame.width + step, step).map(x => {
    const y = getWaveY(wave, x);
    const midpointY = (y + getWaveY(wave, x + step)) / 2;
    return `Q${formatPoint([x, y])} ${formatPoint([x + step / 2, midpointY])}`;
  });
  return `M${formatPoint([-step, getWaveY(wave, -step)])}${segments.join('')}`;
}

/** The area between `wave` and the horizontal line at `edgeY`. */
export function createWavePath(
  frame: Frame,
  wave: Wave,
  edgeY: number = frame.height,
): string {
  const corners = `L${formatPoint([frame.width, edgeY])}L${formatPoint([0, edgeY])}`;
  return `${createWaveLine(frame, wave)}${corners}Z`;
}

/** Upright placements along `wave`, such as trees on a hill. */
export function scatterOnWave(
  frame: Frame,
  wave: Wave,
  options: Omit<ScatterOptions, 'top' | 'bottom'>,
): Placement[] {
  return scatterPlacements(frame, { ...options, top: 0, bottom: 0 }).map(
    ({ x, scale }) => ({ x, y: getWaveY(wave, x) + 1, scale }),
  );
}

/** Full-width horizontal bands as `[top, height]`. */
export function createBandsPath({ width }: Frame, bands: Point[]): string {
  return bands
    .map(([top, height]) =>
      createPolygonPath(
        [0, top],
        [width, top],
        [width, top + height],
        [0, top + height],
      ),
    )
    .join('');
}
