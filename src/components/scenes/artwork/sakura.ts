import {
  createGradient,
  drawGlow,
  fillPaths,
  type Frame,
  type Layer,
} from '../drawing/layers';
import {
  createWavePath,
  getHorizon,
  getSideInset,
  scatterOnWave,
  scatterPlacements,
} from '../drawing/layout';
import { drawHill, drawParts, drawSky } from '../drawing/motifs';
import {
  createEllipsePath,
  placeCircles,
  placeShape,
  placeShapes,
  type Placement,
} from '../drawing/paths';
import { BLOSSOM, PETAL } from '../drawing/shapes';

const VOLCANO = 'M-2 0Q-0.7 -0.35 -0.18 -1L0.18 -1Q0.7 -0.35 2 0Z';
const VOLCANO_SNOW =
  'M-0.52 -0.66Q-0.32 -0.82 -0.18 -1L0.18 -1Q0.32 -0.82 0.52 -0.66L0.28 -0.73L0.2 -0.6L0.04 -0.73L-0.14 -0.6L-0.24 -0.74Z';
const BRANCH =
  'M0 -0.025Q0.3 0.08 0.5 0.03Q0.75 0 1 0.12Q0.75 0.02 0.5 0.06Q0.28 0.12 0 0.035ZM0.25 0.05Q0.42 0.2 0.6 0.27Q0.38 0.21 0.21 0.06ZM0.42 0.04Q0.55 -0.1 0.74 -0.14Q0.57 -0.08 0.46 0.05Z';
/** Blossoms in the coordinates of `BRANCH`, as `[x, y, scale]`. */
const BRANCH_BLOSSOMS: Placement[] = (
  [
    [0.08, 0.09, 0.07],
    [0.2, -0.02, 0.08],
    [0.35, 0.17, 0.075],
    [0.47, 0.25, 0.055],
    [0.61, 0.27, 0.07],
    [0.55, -0.07, 0.07],
    [0.73, -0.14, 0.06],
    [0.67, 0.07, 0.08],
    [0.84, 0.03, 0.06],
    [0.98, 0.12, 0.05],
  ] as const
).map(([x, y, scale], index) => ({ x, y, scale, rotation: index * 29 }));

/** Cherry branches and a snow-capped volcano at dawn. */
export function drawSakura(frame: Frame): Layer[] {
  const { width, height } = frame;
  const horizon = getHorizon(frame);
  const branches = [
    { x: -2, y: height * 0.19 - 4, scale: 56, rotation: -4 },
    { x: width + 2, y: height * 0.1 - 8, scale: 50, rotation: 135 },
  ];
  const petals = scatterPlacements(frame, {
    seed: 12,
    spacing: 21,
    scale: [1.4, 2.8],
  });
  const volcano = {
    x: width - getSideInset(frame) - 14,
    y: horizon + 18,
    scale: 30,
  };
  const grove = { y: height - 7, amplitude: 4, wavelength: 110, phase: 250 };
  return [
    drawSky(frame, '#DDE6FB', '#FCE7F0', '#FFE2DE', '#FFD9D6'),
    drawGlow('#FFFFFFCC', [width * 0.3, horizon], 55),
    fillPaths(
      '#FFB4AE',
      createEllipsePath([getSideInset(frame) + 8, horizon + 5], 11),
    ),
    fillPaths(
      createGradient(['#A9A8DC', '#DCC6E6']),
      placeShape(VOLCANO, volcano),
    ),
    fillPaths('#FFFFFF', placeShape(VOLCANO_SNOW, volcano)),
    drawHill(
      frame,
      { y: horizon + 14, amplitude: 3, wavelength: 90, phase: 220 },
      '#E4BCDC',
      '#FBDDE6',
    ),
    fillPaths(
      '#F9B9CF',
      createWavePath(frame, grove),
      placeCircles(
        scatterOnWave(frame, grove, { seed: 2, spacing: 5, scale: [3, 6] }),
      ),
    ),
    fillPaths(
      '#F59FBE',
      placeCircles(
        scatterOnWave(
          frame,
          { ...grove, y: height + 1, phase: 290 },
          { seed: 3, spacing: 5, scale: [3, 6] },
        ),
      ),
    ),
    ...drawParts(
      [
        ['#A87C7C', BRANCH],
        ['#FBA5C3', placeShapes(BLOSSOM, BRANCH_BLOSSOMS)],
        [
          '#FFE9F0',
          placeShapes(
            BLOSSOM,
            BRANCH_BLOSSOMS.map(blossom => ({
              ...blossom,
              scale: blossom.scale * 0.45,
            })),
          ),
        ],
      ],
      branches,
    ),
    fillPaths('#F9A8C4CC', placeShapes(PETAL, petals)),
  ];
}
