/** `[offset, color, opacity]`, with `offset` and `opacity` in 0..1. */
export type GradientStop = readonly [number, string, number];

/** Gradient coordinates are artwork units. */
export type Gradient = { stops: readonly GradientStop[] } & (
  | { type: 'linear'; x1: number; y1: number; x2: number; y2: number }
  | { type: 'radial'; cx: number; cy: number; r: number }
);

export type Paint = string | Gradient;

/** One SVG path. Subpaths combine with the even-odd rule, so an inner subpath is a hole. */
export interface Layer {
  path: string;
  /** When omitted, the layer inherits the fill of its parent: a cap's colour. */
  fill?: Paint;
  stroke?: Paint;
  strokeWidth?: number;
  opacity?: number;
}

export interface RoundedRect {
  x: number;
  y: number;
  width: number;
  height: number;
  radius: number;
}

export const WHITE = '#FFFFFF';
/** Shadows are violet because black turns saturated colours grey. */
export const SHADE = '#1D0F33';

type Coordinates = readonly [x: number, y: number];

export function createLinearGradient(
  [x1, y1]: Coordinates,
  [x2, y2]: Coordinates,
  stops: readonly GradientStop[],
): Gradient {
  return { type: 'linear', x1, y1, x2, y2, stops };
}

export function createVerticalGradient(
  y1: number,
  y2: number,
  stops: readonly GradientStop[],
): Gradient {
  return createLinearGradient([0, y1], [0, y2], stops);
}

export function createRadialGradient(
  [cx, cy]: Coordinates,
  r: number,
  stops: readonly GradientStop[],
): Gradient {
  return { type: 'radial', cx, cy, r, stops };
}

export function createStrokeLayer(
  path: string,
  stroke: Paint,
  strokeWidth: number,
  opacity = 1,
): Layer {
  return { path, fill: 'none', stroke, strokeWidth, opacity };
}

/** Shrinks `rect` by `distance` on every side and keeps its corners concentric. */
export function insetRect(rect: RoundedRect, distance: number): RoundedRect {
  return {
    x: rect.x + distance,
    y: rect.y + distance,
    width: rect.width - 2 * distance,
    height: rect.height - 2 * distance,
    radius: Math.max(1, rect.radius - distance),
  };
}

export function createRectPath(rect: RoundedRect): string {
  const { x, y, width, height, radius } = rect;
  const right = x + width;
  const bottom = y + height;
  const arc = `A${radius} ${radius} 0 0 1`;
  return (
    `M${x + radius} ${y}H${right - radius}${arc} ${right} ${y + radius}` +
    `V${bottom - radius}${arc} ${right - radius} ${bottom}` +
    `H${x + radius}${arc} ${x} ${bottom - radius}` +
    `V${y + radius}${arc} ${x + radius} ${y}Z`
  );
}

export function createCirclePath([x, y]: Coordinates, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function createPolygonPath(...points: Coordinates[]): string {
  return `M${points.map(point => point.join(' ')).join('L')}Z`;
}

/** Deterministic value in 0..1 for `index`, so that a texture is identical on every render. */
export function sampleNoise(index: number): number {
  return Math.abs(Math.sin(index * 12.9898) * 43758.5453) % 1;
}

/** Returns how far the left and right edges of `rect` lie inside its bounds at `y`. */
export function getCornerInset(rect: RoundedRect, y: number): number {
  const edgeDistance = Math.min(y - rect.y, rect.y + rect.height - y);
  const cornerDepth = Math.max(0, rect.radius - edgeDistance);
  return rect.radius - Math.sqrt(rect.radius ** 2 - cornerDepth ** 2);
}
