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
  getSkyAnchor,
  scatterOnWave,
  scatterPlacements,
} from '../drawing/layout';
import { drawBubbles, drawHill, drawSky } from '../drawing/motifs';
import { createPolygonPath, placeShape, placeShapes } from '../drawing/paths';

const FISH =
  'M1 0Q0.2 -0.7 -0.55 -0.08L-1 -0.4L-0.88 0L-1 0.4L-0.55 0.08Q0.2 0.7 1 0Z';
const KELP =
  'M-0.03 0C-0.16 -0.25 0.08 -0.4 -0.04 -0.62Q-0.12 -0.82 0.04 -1Q0 -0.8 0.08 -0.62C0.18 -0.4 -0.04 -0.25 0.05 0Z';
const CORAL =
  'M0 0L0 -0.5Q-0.05 -0.8 0.05 -1M0 -0.25Q-0.45 -0.3 -0.45 -0.75M-0.33 -0.42Q-0.65 -0.4 -0.72 -0.55M0 -0.35Q0.42 -0.4 0.42 -0.82M0.3 -0.48Q0.6 -0.45 0.68 -0.6M0 -0.6Q-0.2 -0.68 -0.22 -0.9';
const JELLYFISH_BELL =
  'M-1 0C-1 -1.3 1 -1.3 1 0Q0.75 0.25 0.5 0.05Q0.25 0.3 0 0.08Q-0.25 0.3 -0.5 0.05Q-0.75 0.25 -1 0Z';
const JELLYFISH_TENTACLES = placeShapes(
  'M0 0.2C-0.3 0.8 0.3 1.2 0 1.8Q-0.1 2.1 0.05 2.4',
  [-0.6, -0.2, 0.2, 0.6].map(x => ({ x, y: 0, scale: 1 - Math.abs(x) / 2 })),
);

/** Light rays, kelp, coral and jellyfish under water. */
export function drawReef(frame: Frame): Layer[] {
  const { width, height } = frame;
  const [x, y] = getSkyAnchor(frame);
  const seabed = { y: height - 13, amplitude: 4, wavelength: 90, phase: 230 };
  const foreground = {
    y: height - 4,
    amplitude: 2.5,
    wavelength: 70,
    phase: 200,
  };
  const jellyfish = [
    { x, y: y - 1, scale: 6.5, rotation: 12 },
    { x: x + 6, y: y + 25, scale: 3.2, rotation: -10 },
  ];
  const school = (
    [
      [0, 0],
      [7, -3],
      [8, 3],
      [14, 0],
      [16, 6],
      [21, -3],
      [2, 7],
      [24, 3],
    ] as const
  ).map(([offsetX, offsetY]) => ({
    x: 4 + offsetX,
    y: height * 0.18 + 6 + offsetY,
    scale: 2.3,
    rotation: -10,
  }));
  const rays = createRange(4, width + 30, 23).map((left, index) =>
    createPolygonPath(
      [left, 0],
      [left + 4 + (index % 3) * 3, 0],
      [left - 10, height * 0.85],
      [left - 28, height * 0.85],
    ),
  );
  return [
    drawSky(frame, '#08628A', '#084675', '#0A2F5E', '#0B3560'),
    fillPaths(createGradient(['#8FE8FF22', '#8FE8FF00']), ...rays),
    drawGlow('#1FB5C055', [width / 2, seabed.y - 8], width * 0.8, 40),
    fillPaths('#0C4A6C', createWavePath(frame, seabed)),
    fillPaths(
      '#0C4A6C',
      placeShapes(
        KELP,
        scatterOnWave(frame, seabed, { seed: 3, spacing: 9, scale: [12, 34] }),
      ),
    ),
    fillPaths(
      createGradient(['#22B594', '#0A5560']),
      placeShapes(KELP, [
        { x: 3, y: height, scale: 62 },
        { x: 10, y: height, scale: 44, rotation: 6 },
        { x: width - 3, y: height, scale: 54, rotation: -3 },
      ]),
    ),
    strokePaths(
      '#C23F6C',
      1.7,
      placeShape(CORAL, { x: width - 13, y: height - 2, scale: 17 }),
    ),
    strokePaths(
      '#7A55D0',
      1.4,
      placeShape(CORAL, { x: 17, y: height - 2, scale: 12, rotation: 8 }),
    ),
    drawHill(frame, foreground, '#07203F', '#04122A'),
    fillPaths('#7FDCEE99', placeShapes(FISH, school)),
    drawGlow('#FF8FD866', [x, y], 19),
    strokePaths('#FFC2EA99', 0.45, placeShapes(JELLYFISH_TENTACLES, jellyfish)),
    fillPaths(
      createGradient(['#FFD3F0EE', '#E88BE0BB', '#C08BF0BB']),
      placeShapes(JELLYFISH_BELL, jellyfish),
    ),
    ...drawBubbles(
      scatterPlacements(frame, { seed: 9, spacing: 21, scale: [0.4, 1.4] }),
      '#BFF1FF14',
      '#BFF1FF66',
    ),
  ];
}
