import {
  createGradient,
  drawGlow,
  fillPaths,
  type Frame,
  type Layer,
} from '../drawing/layers';
import {
  createBandsPath,
  getHorizon,
  getSkyAnchor,
  scatterPlacements,
} from '../drawing/layout';
import { drawSky, drawStars } from '../drawing/motifs';
import {
  createEllipsePath,
  placeCircles,
  placeShape,
  type Point,
} from '../drawing/paths';

const RING_FRONT =
  'M-1.9 0C-1.9 0.62 1.9 0.62 1.9 0L1.5 0C1.5 0.38 -1.5 0.38 -1.5 0Z';
const COMET = 'M0 -0.03L1 0L0 0.03Q-0.04 0 0 -0.03Z';

/** A ringed planet and a comet above a cratered moon. */
export function drawSpace(frame: Frame): Layer[] {
  const { width, height } = frame;
  const [x, y] = getSkyAnchor(frame);
  const planet = { x, y: y + 1, scale: 9, rotation: -20 };
  const surfaceY = getHorizon(frame) + 9;
  const radius = width * 1.1;
  const center: Point = [width * 0.4, surfaceY + radius];
  const craters = scatterPlacements(frame, {
    seed: 4,
    spacing: 17,
    scale: [2, 5.5],
    top: surfaceY + 6,
  }).filter(
    crater =>
      Math.hypot(crater.x - center[0], crater.y - center[1]) < radius - 5,
  );
  return [
    drawSky(frame, '#070A1F', '#101545', '#1D1A5E'),
    drawGlow('#7A2E9E77', [0, height * 0.3], 65),
    ...drawStars(frame, surfaceY),
    fillPaths(
      createGradient(['#FFFFFF', '#8FD3FF00'], 'horizontal'),
      placeShape(COMET, {
        x: 6,
        y: height * 0.2 + 10,
        scale: 26,
        rotation: -24,
      }),
    ),
    fillPaths('#B79A9A', placeShape(RING_FRONT, { ...planet, rotation: 160 })),
    fillPaths(
      createGradient(['#FFDDA1', '#F0906A', '#63306E'], 'diagonal'),
      placeCircles([planet]),
    ),
    fillPaths('#F5D9BC', placeShape(RING_FRONT, planet)),
    drawGlow('#3D8BFF99', [center[0], surfaceY + 8], width * 0.9, 30),
    ...[3, 1.4].map(spread =>
      fillPaths('#7CC4FF33', createEllipsePath(center, radius + spread)),
    ),
    fillPaths('#313C8C', createEllipsePath(center, radius)),
    fillPaths(
      '#5666BC',
      ...craters.map(crater =>
        createEllipsePath(
          [crater.x, crater.y + 0.5],
          crater.scale,
          crater.scale * 0.34,
        ),
      ),
    ),
    fillPaths(
      '#222A6C',
      ...craters.map(crater =>
        createEllipsePath(
          [crater.x, crater.y],
          crater.scale,
          crater.scale * 0.34,
        ),
      ),
    ),
    fillPaths(
      createGradient(['#080A2400', '#080A24CC']),
      createBandsPath(frame, [[surfaceY, height - surfaceY]]),
    ),
  ];
}
