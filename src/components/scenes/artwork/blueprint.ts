import {
  createGradient,
  drawGlow,
  fillFrame,
  fillPaths,
  strokePaths,
  type Frame,
  type Layer,
} from '../drawing/layers';
import { createRange, getSkyAnchor } from '../drawing/layout';
import {
  createPolygonPath,
  createPolylinePath,
  placeCircles,
  placeShape,
  placeShapes,
  repeatRadially,
  toRadians,
  type Placement,
  type Point,
} from '../drawing/paths';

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

/** Gears and dimension lines on drafting paper. */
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
      '#D3E6FF78',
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
