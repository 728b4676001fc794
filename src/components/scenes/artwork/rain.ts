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
  getHorizon,
  getSkyAnchor,
  scatterPlacements,
} from '../drawing/layout';
import { drawParts, drawSky, drawSun } from '../drawing/motifs';
import {
  createRectanglePath,
  placeShapes,
  type Placement,
} from '../drawing/paths';
import { CLOUD, DASH } from '../drawing/shapes';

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

/** A city skyline at night through a wet window. */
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
      '#2C4266',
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
