import {
  createGradient,
  fillPaths,
  strokePaths,
  type Frame,
  type Layer,
} from '../drawing/layers';
import {
  createWaveLine,
  getHorizon,
  getSideInset,
  getSkyAnchor,
} from '../drawing/layout';
import { drawHill, drawSky, drawSun } from '../drawing/motifs';
import { createPolylinePath, placeShape, placeShapes } from '../drawing/paths';
import { BIRD, GRASS_TUFT } from '../drawing/shapes';

const CACTUS =
  'M0 0L0 -1M0 -0.35Q-0.3 -0.33 -0.3 -0.52L-0.3 -0.7M0 -0.5Q0.28 -0.48 0.28 -0.66L0.28 -0.82';
const MESA =
  'M-1.5 0L-0.9 -0.4L-0.8 -0.95L-0.3 -1L0.2 -0.96L0.28 -0.55L0.45 -0.55L0.5 -0.85L0.68 -0.85L0.76 -0.38L1.4 0Z';

/** Dunes, mesas and a cactus under a low sun. */
export function drawDunes(frame: Frame): Layer[] {
  const { width, height } = frame;
  const horizon = getHorizon(frame);
  const inset = getSideInset(frame);
  const [sunX, sunY] = getSkyAnchor(frame);
  const nearDune = {
    y: height - 13,
    amplitude: 5,
    wavelength: 150,
    phase: 220,
  };
  const haze = [
    [-6, height * 0.2, 30],
    [8, height * 0.2 + 4.5, 26],
    [sunX - 16, sunY + 6, 40],
  ] as const;
  return [
    drawSky(frame, '#F6B7A8', '#FFD3A8', '#FFE9BE', '#FFE9BE'),
    ...drawSun(frame, 11, '#FFF8DF', '#FFF2C4DD'),
    strokePaths(
      '#FFE9D2BB',
      2.2,
      ...haze.map(([x, y, length]) =>
        createPolylinePath([x, y], [x + length, y]),
      ),
    ),
    fillPaths(
      '#C27E6E',
      placeShapes(BIRD, [
        { x: sunX - 22, y: sunY - 4, scale: 2.4 },
        { x: sunX - 29, y: sunY, scale: 1.7 },
      ]),
    ),
    fillPaths(
      createGradient(['#E39A88', '#F7C8A2']),
      placeShapes(MESA, [
        { x: inset + 4, y: horizon + 7, scale: 22 },
        { x: width - inset - 2, y: horizon + 7, scale: 15 },
      ]),
    ),
    drawHill(
      frame,
      { y: horizon + 3, amplitude: 3, wavelength: 90, phase: 150 },
      '#FBD09A',
      '#E89C6C',
    ),
    drawHill(
      frame,
      { y: horizon + 12, amplitude: 5, wavelength: 115, phase: 20 },
      '#F7BB7E',
      '#DC8660',
    ),
    drawHill(frame, nearDune, '#EFA468', '#DD8558'),
    strokePaths(
      '#FFD9A666',
      0.4,
      ...[4, 8, 12].map(offset =>
        createWaveLine(frame, {
          ...nearDune,
          y: nearDune.y + offset,
          phase: 220 + offset * 3,
        }),
      ),
    ),
    strokePaths(
      '#6A9970',
      3.6,
      placeShape(CACTUS, { x: width - 11, y: height - 4, scale: 23 }),
    ),
    strokePaths(
      '#8FB884',
      0.6,
      placeShape(CACTUS, { x: width - 11.6, y: height - 4, scale: 23 }),
    ),
    fillPaths(
      '#79A073',
      placeShapes(GRASS_TUFT, [
        { x: 7, y: height - 3, scale: 11 },
        { x: 14, y: height - 1, scale: 7 },
      ]),
    ),
  ];
}
