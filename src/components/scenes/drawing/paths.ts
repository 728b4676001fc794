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
