import {
  createGradient,
  drawGlow,
  fillPaths,
  strokePaths,
  type Frame,
  type Layer,
} from '../drawing/layers';
import {
  createRange,
  createWavePath,
  getHorizon,
  getSideInset,
  getSkyAnchor,
  scatterOnWave,
  scatterPlacements,
} from '../drawing/layout';
import { drawHill, drawParts, drawSky, drawSun } from '../drawing/motifs';
import {
  createEllipsePath,
  createPolygonPath,
  placeCircles,
  placeShape,
  placeShapes,
  repeatRadially,
  type Placement,
  type Point,
} from '../drawing/paths';
import { BLOSSOM, CLOUD, GRASS_TUFT, PETAL } from '../drawing/shapes';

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

const DAISY = repeatRadially(
  'M0 0C-0.36 -0.6 -0.22 -1 0 -1C0.22 -1 0.36 -0.6 0 0Z',
  8,
);
const TREE_CROWN =
  'M0 -1C0.24 -1 0.42 -0.2 0 -0.18C-0.42 -0.2 -0.24 -1 0 -1ZM-0.025 -0.2L0.025 -0.2L0.025 0L-0.025 0Z';

export function drawMeadow(frame: Frame): Layer[] {
  const { width, height } = frame;
  const horizon = getHorizon(frame);
  const middleHill = {
    y: horizon + 1,
    amplitude: 5,
    wavelength: 130,
    phase: 250,
  };
  const ground = { y: height, amplitude: 0, wavelength: 100, phase: 0 };
  const daisies = [
    { x: 7, y: height - 19, scale: 5.5 },
    { x: 17, y: height - 9, scale: 4.2, rotation: 20 },
    { x: width - 8, y: height - 15, scale: 5, rotation: 12 },
    { x: width - 19, y: height - 7, scale: 3.4 },
  ];
  const flowerRows = { spacing: 9, top: horizon + 15 };
  return [
    drawSky(frame, '#8FD0F7', '#CBEBF7', '#FBF6D5', '#FBF6D5'),
    ...drawSun(frame, 8, '#FFF3B0', '#FFF7C8EE'),
    fillPaths(
      '#FFFFFFDD',
      placeShapes(CLOUD, [
        { x: 13, y: height * 0.22, scale: 15 },
        { x: width * 0.45, y: height * 0.15, scale: 7 },
        { x: width - 2, y: getSkyAnchor(frame)[1] + 11, scale: 13 },
      ]),
    ),
    drawHill(
      frame,
      { y: horizon - 8, amplitude: 6, wavelength: 100, phase: 100 },
      '#A5D6BE',
      '#CDEBC0',
    ),
    fillPaths(
      '#62AE78',
      placeShapes(
        TREE_CROWN,
        scatterOnWave(frame, middleHill, {
          seed: 4,
          spacing: 13,
          scale: [6, 13],
        }),
      ),
    ),
    drawHill(frame, middleHill, '#B4DF84', '#82C56F'),
    drawHill(
      frame,
      { y: horizon + 14, amplitude: 4, wavelength: 150, phase: 60 },
      '#98D46E',
      '#66B562',
    ),
    fillPaths(
      '#FFF3A8',
      placeCircles(
        scatterPlacements(frame, {
          ...flowerRows,
          seed: 6,
          scale: [0.35, 0.8],
        }),
      ),
    ),
    fillPaths(
      '#FFA9B8',
      placeCircles(
        scatterPlacements(frame, {
          ...flowerRows,
          seed: 7,
          scale: [0.35, 0.8],
        }),
      ),
    ),
    fillPaths(
      '#57A55B',
      placeShapes(
        GRASS_TUFT,
        scatterOnWave(frame, ground, { seed: 9, spacing: 7, scale: [6, 12] }),
      ),
    ),
    strokePaths(
      '#4F9C55',
      0.7,
      placeShapes(
        'M0 0Q-0.5 2 0 5',
        daisies.map(daisy => ({ ...daisy, rotation: 0 })),
      ),
    ),
    fillPaths('#FFFFFF', placeShapes(DAISY, daisies)),
    fillPaths('#FFC83D', placeCircles(daisies, 0.27)),
  ];
}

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
