import { fillPaths, type Frame, type Layer } from '../drawing/layers';
import {
  createBandsPath,
  createRange,
  getHorizon,
  getSkyAnchor,
  getWaveY,
  scatterPlacements,
  type Wave,
} from '../drawing/layout';
import { getHeaderBottom } from '../drawing/motifs';
import {
  createPolygonPath,
  createRectanglePath,
  placeShape,
  placeShapes,
  type Point,
} from '../drawing/paths';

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

/** A pixel-art platform level at night. */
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
