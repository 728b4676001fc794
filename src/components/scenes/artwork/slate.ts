import {
  createGradient,
  drawGlow,
  fillPaths,
  type Frame,
  type Layer,
} from '../drawing/layers';
import {
  createBandsPath,
  createRange,
  getHorizon,
  scatterPlacements,
} from '../drawing/layout';
import { drawSky } from '../drawing/motifs';
import {
  createPolygonPath,
  createRectanglePath,
  placeCircles,
} from '../drawing/paths';

/** Two spotlights that cross on a dark stage. */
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
