import {
  createGradient,
  drawGlow,
  fillPaths,
  strokePaths,
  type Frame,
  type Layer,
} from '../drawing/layers';
import {
  createBandsPath,
  createRange,
  getHorizon,
  getSkyAnchor,
} from '../drawing/layout';
import { drawSky, drawStars } from '../drawing/motifs';
import {
  createPolylinePath,
  formatPoint,
  placeShapes,
  type Point,
} from '../drawing/paths';
import { MOUNTAIN } from '../drawing/shapes';

const RIGHT_PALM_LEAF = 'M0 0Q0.2 -0.17 0.38 0.06Q0.2 -0.05 0 0Z';
const LEFT_PALM_LEAF = 'M0 0Q-0.2 -0.05 -0.38 0.06Q-0.2 -0.17 0 0Z';
const PALM_LEAF_ANGLES = [-55, -20, 15, 50];
const PALM =
  'M-0.03 0Q-0.04 -0.6 0.09 -1L0.11 -1Q0.01 -0.6 0.03 0Z' +
  placeShapes(
    RIGHT_PALM_LEAF,
    PALM_LEAF_ANGLES.map(angle => ({
      x: 0.1,
      y: -1,
      scale: 0.8,
      rotation: angle,
    })),
  ) +
  placeShapes(
    LEFT_PALM_LEAF,
    PALM_LEAF_ANGLES.map(angle => ({
      x: 0.1,
      y: -1,
      scale: 0.8,
      rotation: -angle,
    })),
  );

/** A disc of horizontal slices whose gaps widen towards the bottom. */
function createSlicedSunPath([x, y]: Point, radius: number): string {
  const slices = [
    [-1, 0],
    [0.06, 0.24],
    [0.33, 0.48],
    [0.6, 0.7],
    [0.84, 0.9],
  ] as const;
  return slices
    .map(([top, bottom]) => {
      const arc = `A${formatPoint([radius, radius])} 0 0 1 `;
      const getCorner = (side: number, offset: number): string =>
        formatPoint([
          x + side * radius * Math.sqrt(1 - offset ** 2),
          y + radius * offset,
        ]);
      return `M${getCorner(-1, bottom)}${arc}${getCorner(-1, top)}L${getCorner(1, top)}${arc}${getCorner(1, bottom)}Z`;
    })
    .join('');
}

/** A neon grid, palms and a sliced sun. */
export function drawNeon(frame: Frame): Layer[] {
  const { width, height } = frame;
  const horizon = getHorizon(frame) + 3;
  const depth = height - horizon;
  const [sunX, sunY] = getSkyAnchor(frame);
  const sun: Point = [sunX - 2, sunY + 4];
  const grid = [
    ...createRange(-14, 14, 1).map(column =>
      createPolylinePath(
        [width / 2 + column * 8, horizon],
        [width / 2 + column * 30, height],
      ),
    ),
    ...createRange(0, 1, 0.125).map(row =>
      createPolylinePath(
        [0, horizon + depth * row ** 2],
        [width, horizon + depth * row ** 2],
      ),
    ),
  ];
  const peaks = placeShapes(MOUNTAIN, [
    { x: 6, y: horizon, scale: 19 },
    { x: width * 0.3, y: horizon, scale: 9 },
    { x: width * 0.72, y: horizon, scale: 10 },
    { x: width - 5, y: horizon, scale: 17 },
  ]);
  return [
    drawSky(frame, '#0D0828', '#26104F', '#5A1770', '#A21E78'),
    ...drawStars(frame, horizon - 25),
    drawGlow('#FF3D9A77', sun, 40),
    fillPaths(
      createGradient(['#FFE066', '#FF8A5B', '#FF3D9A']),
      createSlicedSunPath(sun, 14),
    ),
    drawGlow('#FF5CA8BB', [width / 2, horizon], width * 0.8, 24),
    fillPaths(createGradient(['#3B1678', '#1A0B40']), peaks),
    strokePaths('#5EE6FFAA', 0.3, peaks),
    fillPaths(
      createGradient(['#2C0D55', '#0A0620']),
      createBandsPath(frame, [[horizon, depth]]),
    ),
    strokePaths('#FF3DCB2A', 1.5, ...grid),
    strokePaths(
      createGradient(['#FF6AD5', '#8A3FE8', '#2A68C8']),
      0.35,
      ...grid,
    ),
    fillPaths(
      createGradient(['#0A062000', '#0A062099', '#0A062088']),
      createBandsPath(frame, [[horizon, depth]]),
    ),
    fillPaths(
      '#080418',
      placeShapes(PALM, [
        { x: 4, y: height + 1, scale: depth + 15 },
        { x: width - 5, y: height + 1, scale: depth + 11, rotation: -10 },
      ]),
    ),
  ];
}
