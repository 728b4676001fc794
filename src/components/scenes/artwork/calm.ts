import {
  createGradient,
  drawGlow,
  fillFrame,
  fillPaths,
  strokePaths,
  type Frame,
  type Layer,
} from '../drawing/layers';
import {
  createBandsPath,
  createRange,
  createWaveLine,
  createWavePath,
  getHorizon,
  getSideInset,
  getSkyAnchor,
  scatterPlacements,
} from '../drawing/layout';
import {
  drawBubbles,
  drawDiscs,
  drawHill,
  drawSky,
  drawSun,
} from '../drawing/motifs';
import {
  createPolygonPath,
  createRectanglePath,
  placeCircles,
  placeShape,
  placeShapes,
  repeatRadially,
} from '../drawing/paths';
import { BLADE, SPARKLE, SPRIG } from '../drawing/shapes';

export function drawDaydream(frame: Frame): Layer[] {
  const { width, height } = frame;
  const horizon = getHorizon(frame);
  const topWave = {
    y: height * 0.16,
    amplitude: 6,
    wavelength: 115,
    phase: 40,
  };
  const sparkles = scatterPlacements(frame, {
    seed: 5,
    spacing: 33,
    scale: [0.8, 2.2],
  });
  return [
    fillFrame(
      frame,
      createGradient(['#E9EEFF', '#CAD4FF', '#AEBBFF'], 'diagonal'),
    ),
    drawGlow('#FFD3F0CC', getSkyAnchor(frame), 75),
    drawGlow('#BDF0FFBB', [0, horizon - 12], 70),
    fillPaths(
      createGradient(['#FFFFFF00', '#FFFFFF66']),
      createWavePath(frame, topWave, 0),
    ),
    drawHill(
      frame,
      { y: horizon, amplitude: 9, wavelength: 170, phase: 220 },
      '#FFFFFF77',
      '#FFFFFF00',
    ),
    drawHill(
      frame,
      { y: horizon + 12, amplitude: 8, wavelength: 200, phase: 40 },
      '#B7B0FFBB',
      '#C5D2FF55',
    ),
    drawHill(
      frame,
      { y: height - 9, amplitude: 6, wavelength: 160, phase: 190 },
      '#9FAEFFCC',
      '#A9B8FF88',
    ),
    ...drawBubbles(
      [
        { x: width - 9, y: height * 0.19, scale: 7 },
        { x: width - 22, y: height * 0.23, scale: 2.6 },
        { x: 9, y: horizon + 3, scale: 5 },
        { x: 5, y: horizon - 9, scale: 2 },
      ],
      '#FFFFFF30',
      '#FFFFFFDD',
    ),
    fillPaths(
      '#FFFFFFDD',
      placeShapes(
        SPARKLE,
        sparkles.map(sparkle => ({ ...sparkle, rotation: 0 })),
      ),
    ),
  ];
}

const CITRUS_SEGMENTS = repeatRadially(
  'M0 -0.1L-0.22 -0.72Q0 -0.86 0.22 -0.72Z',
  9,
);

export function drawPeach(frame: Frame): Layer[] {
  const { width, height } = frame;
  const horizon = getHorizon(frame);
  const surface = { y: height * 0.2, amplitude: 3, wavelength: 95, phase: 20 };
  const slices = [
    { x: width - 5, y: height * 0.2, scale: 17, rotation: 10 },
    { x: 3, y: horizon + 19, scale: 20, rotation: 25 },
  ];
  const bubbles = scatterPlacements(frame, {
    seed: 8,
    spacing: 17,
    scale: [0.5, 2.3],
    top: surface.y + 5,
  });
  return [
    drawSky(frame, '#FFF1DF', '#FFD0BC', '#FFB3B5'),
    drawHill(
      frame,
      { ...surface, y: surface.y - 2, phase: 170 },
      '#FFD9BA',
      '#FFC2B400',
    ),
    ...drawDiscs(
      [
        ['#FFAD7E', 1],
        ['#FFF1DE', 0.91],
      ],
      slices,
    ),
    fillPaths('#FFB08A', placeShapes(CITRUS_SEGMENTS, slices)),
    drawHill(frame, surface, '#FFC7A488', '#FFB9AE55', '#FF93A866'),
    strokePaths('#FFFFFFAA', 0.5, createWaveLine(frame, surface)),
    drawGlow('#FFF0C877', [width * 0.2, height * 0.35], 60),
    ...drawBubbles(bubbles, '#FFFFFF2A', '#FFFFFFAA'),
  ];
}

const BAMBOO_SEGMENT =
  'M-0.09 -0.02Q-0.06 -0.5 -0.09 -0.98L0.09 -0.98Q0.06 -0.5 0.09 -0.02Z';

function createBambooPath(
  { height }: Frame,
  x: number,
  scale: number,
  rotation: number,
): string {
  const stalk = placeShapes(
    BAMBOO_SEGMENT,
    createRange(0, height / scale + 1, 1).map(index => ({
      x: 0,
      y: -index,
      scale: 1,
    })),
  );
  return placeShape(stalk, { x, y: height + 4, scale, rotation });
}

function createBambooLeavesPath(
  x: number,
  y: number,
  scale: number,
  rotation: number,
): string {
  return placeShapes(
    BLADE,
    [-42, -12, 16, 50].map(angle => ({
      x,
      y,
      scale: scale - Math.abs(angle) / 9,
      rotation: rotation + angle,
    })),
  );
}

export function drawMatcha(frame: Frame): Layer[] {
  const { width, height } = frame;
  const horizon = getHorizon(frame);
  const inset = getSideInset(frame);
  const terrace = {
    y: horizon + 13,
    amplitude: 5,
    wavelength: 150,
    phase: 200,
  };
  return [
    drawSky(frame, '#F1FAE3', '#D3EDCB', '#A8DAB8'),
    ...drawSun(frame, 9, '#FFFFF2', '#FFFFE0CC'),
    drawHill(
      frame,
      { y: horizon - 10, amplitude: 8, wavelength: 95, phase: 30 },
      '#B1DABB',
      '#D5EED2',
    ),
    drawHill(
      frame,
      { y: horizon + 2, amplitude: 6, wavelength: 120, phase: 130 },
      '#9CD0A9',
      '#C4E7C4',
    ),
    drawHill(frame, terrace, '#8CC89A', '#A4D6A4'),
    strokePaths(
      '#E5F7D466',
      0.7,
      ...createRange(1, 6, 1).map(row =>
        createWaveLine(frame, {
          ...terrace,
          y: terrace.y + row * 5,
          phase: 200 + row * 7,
        }),
      ),
    ),
    fillPaths(
      '#8FC79C77',
      createBambooPath(frame, inset + 3, 17, 1.5),
      createBambooPath(frame, width - 8, 15, 1),
      createBambooLeavesPath(inset + 7, height * 0.1, 20, 110),
      createBambooLeavesPath(width - 6, horizon - 10, 18, -80),
    ),
    fillPaths(
      createGradient(['#8CC48A', '#63AA7C']),
      createBambooPath(frame, 5, 25, -0.5),
      createBambooLeavesPath(4, height * 0.21, 22, 100),
      createBambooLeavesPath(5, horizon + 8, 19, 65),
      createBambooLeavesPath(width + 1, 2, 26, -135),
    ),
  ];
}

const VASE =
  'M-0.24 0C-0.62 -0.35 -0.3 -0.62 -0.13 -0.74L-0.15 -1L0.15 -1L0.13 -0.74C0.3 -0.62 0.62 -0.35 0.24 0Z';

const BOOKS = [
  { color: '#7FA3A8', length: 19 },
  { color: '#E5B454', length: 15 },
  { color: '#D98A6C', length: 17 },
];

export function drawLinen(frame: Frame): Layer[] {
  const { width, height } = frame;
  const shelfY = getHorizon(frame) + 20;
  const vaseX = width - getSideInset(frame) - 1;
  const panes = createRange(0, 5, 1).map(index => {
    const left = width * 0.06 + (index % 2) * (width * 0.36 + 3);
    const top =
      height * 0.06 +
      Math.floor(index / 2) * (height * 0.22 + 3) +
      (index % 2) * 13;
    const right = left + width * 0.36;
    return createPolygonPath(
      [left, top],
      [right, top + 12],
      [right, top + 12 + height * 0.22],
      [left, top + height * 0.22],
    );
  });
  return [
    fillFrame(frame, createGradient(['#F5E7CC', '#E8D1AA'], 'diagonal')),
    fillPaths(createGradient(['#FFFAE8EE', '#FFF4D455'], 'diagonal'), ...panes),
    fillPaths(
      '#B8955F38',
      placeShapes(SPRIG, [
        { x: -3, y: height * 0.06, scale: 48, rotation: 105 },
        { x: -2, y: height * 0.17, scale: 36, rotation: 135 },
        { x: vaseX + 3, y: shelfY - 13, scale: 27, rotation: -10 },
      ]),
    ),
    fillPaths(
      createGradient(['#DDB886', '#CFA46E']),
      createBandsPath(frame, [[shelfY - 2, height - shelfY + 2]]),
    ),
    fillPaths('#F6DFB6', createBandsPath(frame, [[shelfY - 2, 0.6]])),
    drawGlow('#8A623266', [vaseX + 2, shelfY + 1], 12, 2),
    fillPaths(
      '#86A070',
      placeShapes(SPRIG, [
        { x: vaseX, y: shelfY - 16, scale: 25, rotation: -14 },
        { x: vaseX - 1, y: shelfY - 16, scale: 18, rotation: -58 },
      ]),
    ),
    fillPaths(
      createGradient(['#EBA27C', '#CC7652'], 'horizontal'),
      placeShape(VASE, { x: vaseX, y: shelfY + 1, scale: 16 }),
    ),
    ...BOOKS.flatMap(({ color, length }, index) => {
      const top = shelfY - 2.6 - index * 3.6;
      return [
        fillPaths(color, createRectanglePath(0, top, length, 3.6)),
        fillPaths('#FFF7E4', createRectanglePath(0, top + 0.8, length - 1, 2)),
      ];
    }),
  ];
}

export function drawSlate(frame: Frame): Layer[] {
  const { width, height } = frame;
  const floorY = getHorizon(frame) + 4;
  const beam = createGradient(['#C8DAFF24', '#C8DAFF0C', '#C8DAFF00']);
  const dust = scatterPlacements(frame, {
    seed: 3,
    spacing: 16,
    scale: [0.1, 0.4],
    bottom: floorY,
  });
  return [
    drawSky(frame, '#313B50', '#222A3B', '#141926'),
    fillPaths(
      '#0A0E181C',
      ...createRange(0, width, 7).map(x =>
        createRectanglePath(x, 0, 2.6, floorY),
      ),
    ),
    drawGlow(
      '#7F93B877',
      [width / 2, height * 0.45],
      width * 0.7,
      height * 0.5,
    ),
    fillPaths(
      createGradient(['#2B3448', '#0F131D']),
      createBandsPath(frame, [[floorY, height - floorY]]),
    ),
    fillPaths(
      createGradient(['#9FB4DA00', '#9FB4DA66', '#9FB4DA00'], 'horizontal'),
      createBandsPath(frame, [[floorY, 0.35]]),
    ),
    ...[0, 9].flatMap(spread => [
      fillPaths(
        beam,
        createPolygonPath(
          [2, -4],
          [9, -4],
          [width * 0.85 + spread, height],
          [width * 0.3 - spread, height],
        ),
      ),
      fillPaths(
        beam,
        createPolygonPath(
          [width - 9, -4],
          [width - 2, -4],
          [width * 0.7 + spread, height],
          [width * 0.15 - spread, height],
        ),
      ),
    ]),
    drawGlow('#B4C6EA55', [width / 2, floorY + 11], width * 0.6, 11),
    fillPaths('#E4ECFF55', placeCircles(dust)),
  ];
}
