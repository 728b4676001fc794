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
  createWaveLine,
  getHorizon,
  getSideInset,
  getSkyAnchor,
  getWaveY,
  scatterPlacements,
} from '../drawing/layout';
import {
  drawDiscs,
  drawHill,
  drawParts,
  drawSky,
  drawStars,
  drawSun,
  getHeaderBottom,
} from '../drawing/motifs';
import {
  createPolylinePath,
  createRectanglePath,
  formatPoint,
  placeShapes,
  type Placement,
  type Point,
} from '../drawing/paths';
import { CLOUD, DASH, MOUNTAIN } from '../drawing/shapes';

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

function createSkylinePath(frame: Frame, buildings: Placement[]): string {
  return buildings
    .map(
      ({ x, y, scale }) =>
        createRectanglePath(x - scale / 2, y, scale, frame.height - y) +
        createRectanglePath(x - scale / 5, y - 1.6, scale / 2.5, 2),
    )
    .join('');
}

function createWindowsPath(
  buildings: Placement[],
  bottom: number,
  litInterval: number,
): string {
  return buildings
    .flatMap(({ x, y, scale }) =>
      createRange(y + 2.5, bottom, 3.4).flatMap(top =>
        createRange(x - scale / 2 + 1.5, x + scale / 2 - 2.2, 2.6).map(left =>
          createRectanglePath(left, top, 1.1, 1.6),
        ),
      ),
    )
    .filter((_, index) => (index * index + 3 * index) % litInterval < 3)
    .join('');
}

export function drawRain(frame: Frame): Layer[] {
  const { width, height } = frame;
  const horizon = getHorizon(frame);
  const far = scatterPlacements(frame, {
    seed: 3,
    spacing: 9,
    scale: [8, 12],
    top: horizon - 26,
    bottom: horizon - 13,
  });
  const near = scatterPlacements(frame, {
    seed: 8,
    spacing: 14,
    scale: [11, 15],
    top: horizon - 12,
    bottom: horizon + 8,
  });
  const streaks = scatterPlacements(frame, {
    seed: 5,
    spacing: 11,
    scale: [3, 9],
  }).map(streak => ({ ...streak, rotation: 12 }));
  const drops = scatterPlacements(frame, {
    seed: 6,
    spacing: 19,
    scale: [0.6, 1.5],
  }).map(drop => ({ ...drop, rotation: 0 }));
  return [
    drawSky(frame, '#101A30', '#1E3352', '#45507C', '#6A527E'),
    ...drawSun(frame, 7, '#C4D3EE', '#8FB0EE66'),
    fillPaths(
      '#2C4266DD',
      placeShapes(CLOUD, [
        { x: width - 4, y: getSkyAnchor(frame)[1] + 11, scale: 19 },
        { x: 10, y: height * 0.22, scale: 24 },
      ]),
    ),
    fillPaths(
      '#17243FCC',
      placeShapes(CLOUD, [
        { x: width * 0.42, y: height * 0.14, scale: 26 },
        { x: width, y: height * 0.07, scale: 22 },
      ]),
    ),
    fillPaths('#2C3860', createSkylinePath(frame, far)),
    fillPaths('#9DB8F066', createWindowsPath(far, horizon, 13)),
    drawGlow('#FF8F6B55', [width * 0.5, horizon + 8], width * 0.8, 26),
    fillPaths('#121A33', createSkylinePath(frame, near)),
    fillPaths(
      createGradient(['#FFD88A', '#FFB865BB', '#FF9F5A44', '#FF9F5A11']),
      createWindowsPath(near, height - 8, 7),
    ),
    drawGlow('#FF5C8A66', [5, height - 5], 24),
    drawGlow('#38C6E855', [width - 6, height - 8], 24),
    strokePaths('#BBD3FF38', 0.25, placeShapes(DASH, streaks)),
    ...drawParts(
      [
        [
          '#BBD3FF26',
          'M0 -1.7C0.4 -0.8 1 -0.3 1 0.2C1 1.4 -1 1.4 -1 0.2C-1 -0.3 -0.4 -0.8 0 -1.7Z',
        ],
        ['#E4EEFF88', 'M-0.7 0.4Q0 1.4 0.7 0.4Q0 0.9 -0.7 0.4Z'],
      ],
      drops,
    ),
  ];
}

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
