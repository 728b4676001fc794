import {
  drawGlow,
  fillPaths,
  strokePaths,
  type Frame,
  type Layer,
} from '../drawing/layers';
import {
  createRange,
  createWaveLine,
  getHorizon,
  getSideInset,
  getWaveY,
  scatterPlacements,
} from '../drawing/layout';
import {
  drawDiscs,
  drawHill,
  drawParts,
  drawSky,
  getHeaderBottom,
} from '../drawing/motifs';
import { createRectanglePath, placeShapes } from '../drawing/paths';

const LANTERN =
  'M-0.4 -0.8L0.4 -0.8C1.2 -0.6 1.2 0.6 0.4 0.8L-0.4 0.8C-1.2 0.6 -1.2 -0.6 -0.4 -0.8Z';
const LANTERN_CORE =
  'M-0.2 -0.8L0.2 -0.8C0.7 -0.5 0.7 0.5 0.2 0.8L-0.2 0.8C-0.7 0.5 -0.7 -0.5 -0.2 -0.8Z';
const LANTERN_FLAME =
  'M0 -0.8C0.34 -0.4 0.34 0.4 0 0.8C-0.34 0.4 -0.34 -0.4 0 -0.8Z';
const LANTERN_TRIM =
  createRectanglePath(-0.42, -0.98, 0.84, 0.2) +
  createRectanglePath(-0.42, 0.78, 0.84, 0.18) +
  'M0 0.9L0.12 1.8L-0.12 1.8Z';
const PAGODA_TIER =
  'M-1 -0.52Q-0.5 -0.5 -0.3 -0.85L0.3 -0.85Q0.5 -0.5 1 -0.52Q0.85 -0.34 0.5 -0.34L0.5 0L-0.5 0L-0.5 -0.34Q-0.85 -0.34 -1 -0.52Z';
const PAGODA_TIERS = [
  { x: 0, y: 0, scale: 1 },
  { x: 0, y: -0.72, scale: 0.82 },
  { x: 0, y: -1.32, scale: 0.64 },
];

/** Paper lanterns above pagodas at dusk. */
export function drawLanterns(frame: Frame): Layer[] {
  const { width, height } = frame;
  const horizon = getHorizon(frame);
  const cord = {
    y: getHeaderBottom(frame) + 4,
    amplitude: 2.5,
    wavelength: width * 1.3,
    phase: -30,
  };
  const lanterns = createRange(9, width, (width - 18.5) / 4).map((x, index) => {
    const scale = index % 2 === 0 ? 6 : 4.2;
    return { x, y: getWaveY(cord, x) + scale, scale };
  });
  const floating = scatterPlacements(frame, {
    seed: 5,
    spacing: 16,
    scale: [0.5, 1.4],
    top: cord.y + 16,
    bottom: horizon + 6,
  }).map(lantern => ({ ...lantern, rotation: 0 }));
  const pagodas = [
    { x: getSideInset(frame) + 3, y: height - 10, scale: 15 },
    { x: width - getSideInset(frame) - 1, y: height - 10, scale: 10 },
  ];
  return [
    drawSky(frame, '#170B26', '#3A1238', '#7A2140', '#B8433C'),
    ...drawDiscs([['#FFAA5522', 2.4]], floating),
    fillPaths(
      '#FFC77A',
      placeShapes('M-0.8 -1Q0 -1.4 0.8 -1L0.5 1L-0.5 1Z', floating),
    ),
    drawHill(
      frame,
      { y: horizon + 7, amplitude: 5, wavelength: 80, phase: 40 },
      '#64203F',
      '#3C1433',
    ),
    drawHill(
      frame,
      { y: height - 14, amplitude: 2, wavelength: 120, phase: 200 },
      '#2A0E28',
      '#150817',
    ),
    ...drawParts(
      [
        [
          '#1B0A1D',
          `${placeShapes(PAGODA_TIER, PAGODA_TIERS)}M-0.06 -1.8L0 -2.4L0.06 -1.8Z`,
        ],
        [
          '#E8843C',
          placeShapes(
            createRectanglePath(-0.26, -0.28, 0.2, 0.16) +
              createRectanglePath(0.06, -0.28, 0.2, 0.16),
            PAGODA_TIERS,
          ),
        ],
      ],
      pagodas,
    ),
    strokePaths('#C98A5A88', 0.3, createWaveLine(frame, cord)),
    ...lanterns.map(({ x, y, scale }) =>
      drawGlow('#FF7A3D88', [x, y], scale * 3),
    ),
    ...drawParts(
      [
        ['#E8402F', LANTERN],
        ['#FF7A3D', LANTERN_CORE],
        ['#FFC163', LANTERN_FLAME],
        ['#C98A2E', LANTERN_TRIM],
      ],
      lanterns,
    ),
  ];
}
