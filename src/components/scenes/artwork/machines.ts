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
  getHorizon,
  getSideInset,
  getSkyAnchor,
  getWaveY,
  scatterPlacements,
  type Wave,
} from '../drawing/layout';
import { drawDiscs, drawParts, getHeaderBottom } from '../drawing/motifs';
import {
  createPolygonPath,
  createPolylinePath,
  createRectanglePath,
  placeCircles,
  placeShape,
  placeShapes,
  repeatRadially,
  toRadians,
  type Placement,
  type Point,
} from '../drawing/paths';

const CHIP_PINS = repeatRadially(
  createRange(-0.7, 0.71, 0.28)
    .map(x => createRectanglePath(x - 0.06, -1.25, 0.12, 0.25))
    .join(''),
  4,
);

export function drawCircuit(frame: Frame): Layer[] {
  const { width, height } = frame;
  const [chipX, chipY] = getSkyAnchor(frame);
  const chips = [
    { x: chipX + 1, y: chipY, scale: 7 },
    { x: getSideInset(frame) + 2, y: height - 18, scale: 6 },
  ];
  // Traces enter from both side edges and bend by 45 degrees towards the centre row.
  const traces = createRange(3, height, 5.5).flatMap((y, index) =>
    [1, -1].map(direction => {
      const edgeX = direction === 1 ? 0 : width;
      const bendX = edgeX + direction * (4 + Math.abs(y - height / 2) * 0.16);
      const endY = y + (y < height / 2 ? 6 : -6);
      const endX =
        bendX +
        direction *
          (8 + width * 0.11 * (1 + Math.sin(index * 2.3 + direction)));
      return {
        line: createPolylinePath(
          [edgeX, y],
          [bendX, y],
          [bendX + direction * 6, endY],
          [endX, endY],
        ),
        pad: { x: endX, y: endY, scale: 1 },
      };
    }),
  );
  const active = traces.filter(
    ({ pad }, index) =>
      index % 5 === 0 &&
      pad.y > getHeaderBottom(frame) &&
      pad.y < getHorizon(frame) + 10,
  );
  return [
    fillFrame(frame, createGradient(['#07261F', '#04140F'], 'diagonal')),
    drawGlow('#0FA87666', [width / 2, height / 2], width * 0.8, height * 0.6),
    strokePaths('#15604A', 0.55, ...traces.map(({ line }) => line)),
    ...drawDiscs(
      [
        ['#1F7A5C', 1.2],
        ['#05190F', 0.55],
      ],
      traces.map(({ pad }) => pad),
    ),
    strokePaths('#3DFFB022', 2.2, ...active.map(({ line }) => line)),
    strokePaths('#4BE8A8', 0.5, ...active.map(({ line }) => line)),
    ...drawDiscs(
      [
        ['#3DFFB033', 2.6],
        ['#B8FFE0', 1],
      ],
      active.map(({ pad }) => pad),
    ),
    ...drawParts(
      [
        ['#8C7434', CHIP_PINS],
        ['#0C1213', createRectanglePath(-1, -1, 2, 2)],
        ['#1D2A2B', 'M-0.5 -0.7L0.7 -0.7L0.7 0.7L-0.7 0.7L-0.7 -0.5Z'],
      ],
      chips,
    ),
  ];
}

function createGearPath(gear: Placement): string {
  const toothCount = Math.round(gear.scale * 0.7) + 3;
  const outline = createRange(0, toothCount * 4 - 1, 1).map((index): Point => {
    const angle = toRadians((index * 90) / toothCount);
    const radius = gear.scale - (index % 4 < 2 ? 0 : 2.6);
    return [
      gear.x + radius * Math.cos(angle),
      gear.y + radius * Math.sin(angle),
    ];
  });
  return createPolygonPath(...outline);
}

export function drawBlueprint(frame: Frame): Layer[] {
  const { width, height } = frame;
  const [x, y] = getSkyAnchor(frame);
  const gears = [
    { x: x + 5, y: y - 2, scale: 17 },
    { x: x - 18, y: y + 6, scale: 9 },
    { x: 3, y: height - 16, scale: 22 },
    { x: 8, y: height - 46, scale: 10 },
  ];
  const createGridPath = (step: number): string =>
    [
      ...createRange(0, width, step).map(gridX =>
        createPolylinePath([gridX, 0], [gridX, height]),
      ),
      ...createRange(0, height, step).map(gridY =>
        createPolylinePath([0, gridY], [width, gridY]),
      ),
    ].join('');
  const outlines = gears.map(createGearPath);
  const setSquare = 'M0 0L-1 0L0 -1ZM-0.16 -0.16L-0.6 -0.16L-0.16 -0.6Z';
  return [
    fillFrame(frame, createGradient(['#1A4A8F', '#0C2554'], 'diagonal')),
    drawGlow('#3F82E055', [width * 0.4, height * 0.4], 85),
    strokePaths('#BBD8FF18', 0.15, createGridPath(4)),
    strokePaths('#BBD8FF2A', 0.28, createGridPath(20)),
    fillPaths('#9CC6FF1A', ...outlines),
    strokePaths(
      '#D3E6FF99',
      0.4,
      ...outlines,
      placeCircles(gears, 0.6),
      placeCircles(gears, 0.18),
      placeShapes(repeatRadially('M0 -0.18L0 -0.6', 6), gears),
      placeShape(setSquare, {
        x: width - 4,
        y: height - 8,
        scale: 25,
        rotation: -6,
      }),
    ),
    strokePaths(
      '#D3E6FF55',
      0.22,
      placeCircles(gears, 1.16),
      placeShapes('M-1.35 0L1.35 0M0 -1.35L0 1.35', gears),
      placeShape(
        'M0 0L1 0M0 -0.08L0 0.08M1 -0.08L1 0.08M0.08 -0.04L0 0L0.08 0.04M0.92 -0.04L1 0L0.92 0.04',
        { x: 6, y: y + 2, scale: 32 },
      ),
    ),
  ];
}

/** Converts rows of `#` (filled) and `.` (empty) to a shape with one unit per pixel. */
function createSpriteShape(rows: string[]): string {
  return rows
    .flatMap((row, y) =>
      [...row.matchAll(/#+/g)].map(run =>
        createRectanglePath(run.index, y, run[0].length, 1),
      ),
    )
    .join('');
}

const PIXEL_HEART = createSpriteShape([
  '.##.##.',
  '#######',
  '#######',
  '.#####.',
  '..###..',
  '...#...',
]);
const PIXEL_MOON = createSpriteShape([
  '..###...',
  '.###....',
  '###.....',
  '###.....',
  '###.....',
  '####...#',
  '.######.',
  '..####..',
]);
const PIXEL_CLOUD = createSpriteShape([
  '....###.....',
  '..#######...',
  '.##########.',
  '############',
]);
const PIXEL_STAR = createSpriteShape(['.#.', '###', '.#.']);

function createSteppedHillPath(frame: Frame, wave: Wave): string {
  const steps = createRange(0, frame.width, 4).flatMap((x): Point[] => {
    const y = Math.round(getWaveY(wave, x) / 3) * 3;
    return [
      [x, y],
      [x + 4, y],
    ];
  });
  return createPolygonPath(
    ...steps,
    [frame.width, frame.height],
    [0, frame.height],
  );
}

export function drawArcade(frame: Frame): Layer[] {
  const { width, height } = frame;
  const horizon = getHorizon(frame);
  const [moonX, moonY] = getSkyAnchor(frame);
  const groundY = height - 11;
  const stars = scatterPlacements(frame, {
    seed: 3,
    spacing: 20,
    scale: [0.4, 0.8],
    top: getHeaderBottom(frame),
    bottom: horizon - 10,
  });
  const bricks = createRange(0, 2, 1).flatMap(row =>
    createRange((row % 2) * -4, width, 8).map(x =>
      createRectanglePath(x, groundY + 2.6 + row * 4, 7.3, 3.3),
    ),
  );
  return [
    ...['#150F38', '#1E1450', '#2A1A66', '#3C2078', '#562684', '#782D88'].map(
      (color, index) =>
        fillPaths(
          color,
          createBandsPath(frame, [[(horizon * index) / 5.8, height]]),
        ),
    ),
    fillPaths(
      '#BFE3FFCC',
      placeShapes(
        PIXEL_STAR,
        stars.map(star => ({ ...star, rotation: 0 })),
      ),
    ),
    fillPaths(
      '#FFE58A',
      placeShape(PIXEL_MOON, { x: moonX - 6, y: moonY - 7, scale: 1.8 }),
    ),
    fillPaths(
      '#6A52C8AA',
      placeShapes(PIXEL_CLOUD, [
        { x: -3, y: height * 0.2 + 6, scale: 2.2 },
        { x: width - 16, y: moonY + 12, scale: 1.8 },
      ]),
    ),
    fillPaths(
      '#FF5C8A',
      placeShapes(
        PIXEL_HEART,
        [3, 10, 17].map(x => ({
          x,
          y: getHeaderBottom(frame) + 3,
          scale: 0.8,
        })),
      ),
    ),
    fillPaths(
      '#3A2482',
      createSteppedHillPath(frame, {
        y: horizon - 3,
        amplitude: 9,
        wavelength: 64,
        phase: 200,
      }),
    ),
    fillPaths(
      '#21195C',
      createSteppedHillPath(frame, {
        y: horizon + 11,
        amplitude: 5,
        wavelength: 52,
        phase: 40,
      }),
    ),
    fillPaths('#140F33', createBandsPath(frame, [[groundY, 11]])),
    fillPaths('#45286B', ...bricks),
    fillPaths(
      '#12806A',
      createBandsPath(frame, [[groundY, 2]]),
      ...createRange(0, width, 4).map(x =>
        createRectanglePath(x, groundY + 2, 2, 1.2),
      ),
    ),
  ];
}
