import {
  createGradient,
  fillPaths,
  strokePaths,
  type Frame,
  type Layer,
} from '../drawing/layers';
import {
  createRange,
  createWaveLine,
  createWavePath,
  getHorizon,
  getSideInset,
  getSkyAnchor,
  scatterOnWave,
  scatterPlacements,
} from '../drawing/layout';
import { drawHill, drawParts, drawSky, drawSun } from '../drawing/motifs';
import {
  createPolylinePath,
  placeCircles,
  placeShape,
  placeShapes,
  repeatRadially,
} from '../drawing/paths';
import {
  BIRD,
  CLOUD,
  FROND,
  GRASS_TUFT,
  MOUNTAIN,
  MOUNTAIN_SHADE,
  MOUNTAIN_SNOW,
  PINE,
} from '../drawing/shapes';

const STARFISH = repeatRadially('M-0.3 0Q-0.12 -1 0 -1Q0.12 -1 0.3 0Z', 5);
const PARASOL_PANEL = 'M0 0L-0.31 -0.95Q0 -0.9 0.31 -0.95Z';

export function drawBeach(frame: Frame): Layer[] {
  const { width, height } = frame;
  const shore = {
    y: getHorizon(frame) + 1,
    amplitude: 4,
    wavelength: 85,
    phase: 30,
  };
  const ripples = scatterPlacements(frame, {
    seed: 3,
    spacing: 17,
    scale: [2, 4.5],
    bottom: shore.y - 18,
  });
  const grains = scatterPlacements(frame, {
    seed: 4,
    spacing: 7,
    scale: [0.12, 0.3],
    top: shore.y + 8,
  });
  const parasol = { x: width - 8, y: height - 11, scale: 16, rotation: 8 };
  const [ringX, ringY] = getSkyAnchor(frame);
  const ring = { x: ringX, y: ringY, scale: 5, rotation: 20 };
  const fronds = [
    { x: -5, y: -3, scale: 46, rotation: 100 },
    { x: -5, y: 0, scale: 42, rotation: 142 },
  ];
  return [
    drawSky(frame, '#FBEBC8', '#F8E0B2'),
    fillPaths(
      '#E6C68F88',
      createWavePath(frame, { ...shore, y: shore.y + 5, phase: 55 }, 0),
    ),
    fillPaths(
      '#FFFFFF',
      createWavePath(frame, { ...shore, y: shore.y + 2, phase: 42 }, 0),
    ),
    fillPaths(
      createGradient(['#2FB0D6', '#45C9D8', '#7DE2DA', '#C0F3E2']),
      createWavePath(frame, shore, 0),
    ),
    strokePaths(
      '#FFFFFF99',
      0.7,
      createWaveLine(frame, {
        ...shore,
        y: shore.y - 6,
        amplitude: 3,
        phase: 0,
      }),
      createWaveLine(frame, {
        ...shore,
        y: shore.y - 15,
        amplitude: 2,
        phase: 70,
      }),
    ),
    strokePaths(
      '#FFFFFF66',
      0.45,
      placeShapes(
        'M-1 0Q-0.5 0.4 0 0Q0.5 0.4 1 0',
        ripples.map(ripple => ({ ...ripple, rotation: 0 })),
      ),
    ),
    fillPaths('#C99F5F88', placeCircles(grains)),
    strokePaths(
      '#1597B855',
      3.6,
      placeCircles([{ ...ring, x: ringX + 1.5, y: ringY + 2 }]),
    ),
    strokePaths('#FFFFFF', 3.6, placeCircles([ring])),
    fillPaths(
      '#FF7F6E',
      placeShape(
        repeatRadially(
          'M-0.24 -0.6L-0.5 -1.27Q0 -1.46 0.5 -1.27L0.24 -0.6Q0 -0.68 -0.24 -0.6Z',
          4,
        ),
        ring,
      ),
    ),
    fillPaths(
      '#FF9770',
      placeShapes(STARFISH, [
        { x: 9, y: height - 12, scale: 5.5, rotation: 18 },
        { x: 19, y: height - 5, scale: 2.8, rotation: 50 },
      ]),
    ),
    fillPaths(
      '#B98A4A44',
      placeCircles(
        [{ ...parasol, x: parasol.x + 2.5, y: parasol.y + 3 }],
        0.96,
      ),
    ),
    ...drawParts(
      [
        ['#FFFDF6', repeatRadially(PARASOL_PANEL, 10)],
        ['#FF7F6E', repeatRadially(PARASOL_PANEL, 5)],
      ],
      [parasol],
    ),
    fillPaths(
      '#1391B544',
      placeShapes(
        FROND,
        fronds.map(frond => ({ ...frond, y: frond.y + 5 })),
      ),
    ),
    fillPaths(
      createGradient(['#3FAE78', '#8FDB86'], 'diagonal'),
      placeShapes(FROND, fronds),
    ),
  ];
}

export function drawAlpine(frame: Frame): Layer[] {
  const { width, height } = frame;
  const horizon = getHorizon(frame);
  const inset = getSideInset(frame);
  const slope = { y: horizon + 17, amplitude: 3, wavelength: 120, phase: 200 };
  const farPeaks = createRange(8, width + 20, 38).map((x, index) => ({
    x,
    y: horizon + 14,
    scale: 36 + (index % 2) * 9,
  }));
  const nearPeaks = [
    { x: inset + 6, y: horizon + 22, scale: 36 },
    { x: width - inset - 4, y: horizon + 22, scale: 44 },
  ];
  const pines = [
    { x: 5, y: height - 3, scale: 30 },
    { x: 16, y: height - 1, scale: 19 },
    { x: width - 6, y: height - 2, scale: 25 },
  ];
  const pineSnow =
    'M0 -1L0.1 -0.78L0 -0.82L-0.1 -0.78ZM0 -0.68L0.15 -0.55L0 -0.59L-0.15 -0.55ZM0 -0.42L0.2 -0.27L0 -0.32L-0.2 -0.27Z';
  return [
    drawSky(frame, '#9DBFF0', '#CBDDF8', '#FBE3E6', '#FFEBD9'),
    ...drawSun(frame, 6, '#FFFFFF', '#FFF4E4DD'),
    fillPaths(
      '#FFFFFF77',
      placeShapes(CLOUD, [{ x: 14, y: height * 0.22, scale: 14 }]),
    ),
    fillPaths(
      createGradient(['#F4F3FF', '#BFC9EE', '#D5DCF6']),
      placeShapes(MOUNTAIN, farPeaks),
    ),
    ...drawParts(
      [
        ['#A3B8E4', MOUNTAIN],
        ['#FFFFFF', MOUNTAIN_SNOW],
        ['#6F86C944', MOUNTAIN_SHADE],
      ],
      nearPeaks,
    ),
    fillPaths(
      '#7FA0C6',
      placeShapes(
        PINE,
        scatterOnWave(frame, slope, { seed: 5, spacing: 4.5, scale: [5, 10] }),
      ),
    ),
    drawHill(frame, slope, '#FFFFFF', '#CFDDF6'),
    drawHill(
      frame,
      { y: height - 7, amplitude: 3, wavelength: 140, phase: 20 },
      '#FFFFFF',
      '#E4EDFC',
    ),
    ...drawParts(
      [
        ['#5B93A3', PINE],
        ['#FFFFFF', pineSnow],
      ],
      pines,
    ),
    fillPaths(
      '#FFFFFFDD',
      placeCircles(
        scatterPlacements(frame, { seed: 6, spacing: 12, scale: [0.25, 0.85] }),
      ),
    ),
  ];
}

const CACTUS =
  'M0 0L0 -1M0 -0.35Q-0.3 -0.33 -0.3 -0.52L-0.3 -0.7M0 -0.5Q0.28 -0.48 0.28 -0.66L0.28 -0.82';
const MESA =
  'M-1.5 0L-0.9 -0.4L-0.8 -0.95L-0.3 -1L0.2 -0.96L0.28 -0.55L0.45 -0.55L0.5 -0.85L0.68 -0.85L0.76 -0.38L1.4 0Z';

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
