import { colord } from 'colord';
import { createEllipsePath, createRectanglePath, type Point } from './paths';

/** The drawing area in scene units. The shorter side is always `SHORT_SIDE` long. */
export interface Frame {
  width: number;
  height: number;
}

const SHORT_SIDE = 100;

/** Opacity factors from the centre to the rim. A linear falloff shows a visible edge. */
const GLOW_FALLOFF = [1, 0.7, 0.32, 0.08, 0];

/** Evenly spaced `#RRGGBB` or `#RRGGBBAA` stops across the bounding box of a layer. */
export interface Gradient {
  direction: 'vertical' | 'horizontal' | 'diagonal' | 'radial';
  colors: string[];
}

export type Paint = string | Gradient;

/** One SVG path. It is stroked when `strokeWidth` is set, and filled otherwise. */
export interface Layer {
  path: string;
  paint: Paint;
  strokeWidth?: number;
}

/** Returns the layers of a scene from back to front. Equal frames give equal layers. */
export type Artwork = (frame: Frame) => Layer[];

export function createFrame(aspectRatio: number): Frame {
  return {
    width: SHORT_SIDE * Math.max(1, aspectRatio),
    height: SHORT_SIDE * Math.max(1, 1 / aspectRatio),
  };
}

export function createGradient(
  colors: string[],
  direction: Gradient['direction'] = 'vertical',
): Gradient {
  return { direction, colors };
}

/** Merges `paths` into one layer, so that repeated shapes cost one native node. */
export function fillPaths(paint: Paint, ...paths: string[]): Layer {
  return { path: paths.join(''), paint };
}

export function strokePaths(
  paint: Paint,
  strokeWidth: number,
  ...paths: string[]
): Layer {
  return { path: paths.join(''), paint, strokeWidth };
}

export function fillFrame({ width, height }: Frame, paint: Paint): Layer {
  return fillPaths(paint, createRectanglePath(0, 0, width, height));
}

/** A soft light that fades from `color` (`#RRGGBBAA`) at `center` to transparent. */
export function drawGlow(
  color: string,
  center: Point,
  radiusX: number,
  radiusY: number = radiusX,
): Layer {
  const base = colord(color);
  const colors = GLOW_FALLOFF.map(factor =>
    base.alpha(base.alpha() * factor).toHex(),
  );
  return fillPaths(
    createGradient(colors, 'radial'),
    createEllipsePath(center, radiusX, radiusY),
  );
}
