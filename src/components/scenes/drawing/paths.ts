export type Point = readonly [x: number, y: number];

function formatNumber(value: number): string {
  return String(Math.round(value * 100) / 100);
}

export function formatPoint([x, y]: Point): string {
  return `${formatNumber(x)} ${formatNumber(y)}`;
}

export function createPolylinePath(...points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function createPolygonPath(...points: Point[]): string {
  return `${createPolylinePath(...points)}Z`;
}

export function createRectanglePath(
  x: number,
  y: number,
  width: number,
  height: number,
): string {
  return createPolygonPath(
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  );
}

export function createEllipsePath(
  [x, y]: Point,
  radiusX: number,
  radiusY: number = radiusX,
): string {
  const arc = `A${formatPoint([radiusX, radiusY])} 0 1 1 `;
  const left = formatPoint([x - radiusX, y]);
  return `M${left}${arc}${formatPoint([x + radiusX, y])}${arc}${left}Z`;
}

/** The position, scale and clockwise rotation in degrees of a shape. */
export interface Placement {
  x: number;
  y: number;
  scale: number;
  rotation?: number;
}

const COORDINATE_PAIR = /(-?[\d.]+) (-?[\d.]+)/g;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Transforms `shape`, a path of absolute M, L, Q, C and Z commands with `x y` pairs. */
export function placeShape(
  shape: string,
  { x, y, scale, rotation = 0 }: Placement,
): string {
  const cosine = Math.cos(toRadians(rotation)) * scale;
  const sine = Math.sin(toRadians(rotation)) * scale;
  return shape.replace(COORDINATE_PAIR, (_, shapeX: string, shapeY: string) =>
    formatPoint([
      x + Number(shapeX) * cosine - Number(shapeY) * sine,
      y + Number(shapeX) * sine + Number(shapeY) * cosine,
    ]),
  );
}

export function placeShapes(shape: string, placements: Placement[]): string {
  return placements.map(placement => placeShape(shape, placement)).join('');
}

/** One circle per placement, with a radius of `scale * radiusFactor`. */
export function placeCircles(
  placements: Placement[],
  radiusFactor = 1,
): string {
  return placements
    .map(({ x, y, scale }) => createEllipsePath([x, y], scale * radiusFactor))
    .join('');
}

/** Repeats `shape` at `count` equal angles around the origin. */
export function repeatRadially(shape: string, count: number): string {
  return Array.from({ length: count }, (_, index) =>
    placeShape(shape, {
      x: 0,
      y: 0,
      scale: 1,
      rotation: (360 * index) / count,
    }),
  ).join('');
}
