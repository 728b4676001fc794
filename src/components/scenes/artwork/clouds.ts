import {
  createGradient,
  drawGlow,
  fillPaths,
  type Frame,
  type Layer,
} from '../drawing/layers';
import {
  createRange,
  getHorizon,
  getSideInset,
  getSkyAnchor,
} from '../drawing/layout';
import { drawParts, drawSky } from '../drawing/motifs';
import {
  createPolygonPath,
  placeCircles,
  placeShapes,
  type Point,
} from '../drawing/paths';
import { CLOUD } from '../drawing/shapes';

const BALLOON =
  'M-0.2 1.1C-0.5 0.7 -1 0.35 -1 -0.2C-1 -1.45 1 -1.45 1 -0.2C1 0.35 0.5 0.7 0.2 1.1Z';
const BALLOON_OUTER_STRIPE =
  'M-0.12 1.1C-0.9 -0.1 -0.7 -1.13 0 -1.13C0.7 -1.13 0.9 -0.1 0.12 1.1Z';
const BALLOON_INNER_STRIPE =
  'M-0.04 1.1C-0.32 -0.1 -0.3 -1.13 0 -1.13C0.3 -1.13 0.32 -0.1 0.04 1.1Z';
const BALLOON_BASKET =
  'M-0.2 1.1L-0.16 1.1L-0.12 1.35L0.12 1.35L0.16 1.1L0.2 1.1L0.14 1.6L-0.14 1.6Z';

function drawCloudBank(
  frame: Frame,
  y: number,
  seed: number,
  colors: string[],
): Layer {
  const puffs = createRange(-4, frame.width + 12, 11).map((x, index) => ({
    x,
    // The bank rises towards both side edges, where the keyboard does not cover it.
    y:
      y -
      50 * (x / frame.width - 0.5) ** 2 +
      2.5 * Math.sin(index * 2.1 + seed),
    scale: 9 + 2.5 * Math.sin(index * 3.7 + seed),
  }));
  const body = createPolygonPath(
    ...puffs.map((puff): Point => [puff.x, puff.y]),
    [frame.width, frame.height],
    [-4, frame.height],
  );
  return fillPaths(createGradient(colors), placeCircles(puffs), body);
}

/** Hot-air balloons above banks of cloud. */
export function drawClouds(frame: Frame): Layer[] {
  const { width, height } = frame;
  const horizon = getHorizon(frame);
  const [anchorX, anchorY] = getSkyAnchor(frame);
  return [
    drawSky(frame, '#6DB8F5', '#A5D8FB', '#DDF0FD', '#FFE9DD'),
    drawGlow('#FFFBE6DD', [0, 0], 70),
    fillPaths(
      '#FFFFFF66',
      placeShapes(CLOUD, [
        { x: width * 0.48, y: height * 0.2, scale: 9 },
        { x: 4, y: height * 0.5, scale: 12 },
      ]),
    ),
    fillPaths(
      '#FFFFFFE6',
      placeShapes(CLOUD, [
        { x: 12, y: height * 0.25, scale: 16 },
        { x: width - 2, y: anchorY + 20, scale: 15 },
      ]),
    ),
    drawCloudBank(frame, horizon + 4, 1, ['#F3F4FF', '#B5CDF5', '#B5CDF5']),
    drawCloudBank(frame, horizon + 19, 3, ['#FFFAF6', '#C9DBFA']),
    drawCloudBank(frame, height + 2, 5, ['#FFFFFF', '#EAF1FF']),
    ...drawParts(
      [
        ['#B9825A', BALLOON_BASKET],
        ['#FF7A6B', BALLOON],
        ['#FFF4E0', BALLOON_OUTER_STRIPE],
        ['#FFB84D', BALLOON_INNER_STRIPE],
      ],
      [
        { x: anchorX, y: anchorY - 3, scale: 8.5 },
        { x: getSideInset(frame), y: horizon - 24, scale: 3.6 },
      ],
    ),
  ];
}
