import { drawGlow, fillPaths, type Frame, type Layer } from '../drawing/layers';
import {
  getHorizon,
  scatterOnWave,
  scatterPlacements,
} from '../drawing/layout';
import {
  drawDiscs,
  drawHill,
  drawParts,
  drawSky,
  drawSun,
  getHeaderBottom,
} from '../drawing/motifs';
import {
  createPolygonPath,
  placeShapes,
  type Placement,
} from '../drawing/paths';
import { FROND, PINE, SPRIG } from '../drawing/shapes';

const MUSHROOM_CAP =
  'M-0.6 -0.55C-0.55 -1.2 0.55 -1.2 0.6 -0.55Q0 -0.42 -0.6 -0.55Z';
const MUSHROOM_STEM = 'M-0.1 -0.55L0.1 -0.55L0.16 0L-0.16 0Z';
const MUSHROOM_SPOTS = placeShapes(
  'M-1 0C-1 -1.2 1 -1.2 1 0C1 1.2 -1 1.2 -1 0Z',
  [
    { x: -0.28, y: -0.72, scale: 0.08 },
    { x: 0.02, y: -0.88, scale: 0.07 },
    { x: 0.28, y: -0.68, scale: 0.06 },
  ],
);

function createTrunksPath({ height }: Frame, trunks: Placement[]): string {
  return trunks
    .map(({ x, scale }) =>
      createPolygonPath(
        [x - scale * 0.3, 0],
        [x + scale * 0.3, 0],
        [x + scale * 0.5, height - 14],
        [x + scale, height],
        [x - scale, height],
        [x - scale * 0.5, height - 14],
      ),
    )
    .join('');
}

/** Fireflies and mushrooms in a moonlit wood. */
export function drawForest(frame: Frame): Layer[] {
  const { width, height } = frame;
  const horizon = getHorizon(frame);
  const ridge = { y: horizon + 8, amplitude: 3, wavelength: 100, phase: 60 };
  const canopy = { y: -2, amplitude: 2, wavelength: 60, phase: 0 };
  const fireflies = scatterPlacements(frame, {
    seed: 11,
    spacing: 18,
    scale: [0.3, 0.65],
    top: getHeaderBottom(frame) + 2,
    bottom: horizon + 12,
  });
  return [
    drawSky(frame, '#082427', '#0F4444', '#1C6A5E', '#1C6A5E'),
    ...drawSun(frame, 7, '#E9F8D8', '#A8F0C866'),
    fillPaths(
      '#14524D',
      placeShapes(
        PINE,
        scatterOnWave(frame, ridge, { seed: 2, spacing: 10, scale: [22, 44] }),
      ),
    ),
    fillPaths(
      '#0C3638AA',
      createTrunksPath(
        frame,
        scatterOnWave(frame, ridge, { seed: 7, spacing: 21, scale: [2, 4.5] }),
      ),
    ),
    drawGlow('#7FE0B844', [width / 2, horizon + 6], width * 0.9, 20),
    drawHill(frame, ridge, '#0F423E', '#082526'),
    fillPaths(
      '#061B1E',
      createTrunksPath(frame, [
        { x: 2, y: 0, scale: 9 },
        { x: width, y: 0, scale: 7 },
      ]),
    ),
    fillPaths(
      '#07211F',
      placeShapes(
        SPRIG,
        scatterOnWave(frame, canopy, {
          seed: 4,
          spacing: 15,
          scale: [16, getHeaderBottom(frame) + 10],
        }).map((sprig, index) => ({
          ...sprig,
          rotation: 145 + (index % 3) * 20,
        })),
      ),
    ),
    fillPaths(
      '#1B6B50',
      placeShapes(FROND, [
        { x: 0, y: height, scale: 33, rotation: 8 },
        { x: width + 1, y: height, scale: 32, rotation: -42 },
      ]),
    ),
    drawHill(
      frame,
      { y: height - 4, amplitude: 1.5, wavelength: 60, phase: 200 },
      '#061B1E',
      '#041214',
    ),
    ...drawParts(
      [
        ['#8F8668', MUSHROOM_STEM],
        ['#C4452F', MUSHROOM_CAP],
        ['#F2DDB0', MUSHROOM_SPOTS],
      ],
      [
        { x: 11, y: height - 3, scale: 10, rotation: -6 },
        { x: 19, y: height - 2, scale: 6, rotation: 12 },
        { x: width - 12, y: height - 2, scale: 7 },
      ],
    ),
    ...drawDiscs(
      [
        ['#E4FF7A10', 6],
        ['#E4FF7A22', 3],
        ['#F6FFB8', 1],
      ],
      fireflies,
    ),
  ];
}
