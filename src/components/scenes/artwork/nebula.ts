import {
  drawGlow,
  fillPaths,
  strokePaths,
  type Frame,
  type Layer,
} from '../drawing/layers';
import { getHorizon, getSkyAnchor, scatterPlacements } from '../drawing/layout';
import { drawSky, drawStars } from '../drawing/motifs';
import {
  createEllipsePath,
  createPolylinePath,
  placeCircles,
  type Point,
} from '../drawing/paths';

/** Violet and teal gas clouds with a constellation. */
export function drawNebula(frame: Frame): Layer[] {
  const { width, height } = frame;
  const [anchorX, anchorY] = getSkyAnchor(frame);
  const constellation = (
    [
      [0, 0],
      [7, -4],
      [13, -1],
      [19, 2],
      [21, 9],
      [29, 8],
      [29, 1],
      [19, 2],
    ] as const
  ).map(([x, y]): Point => [x + 4, y + height * 0.18 + 2]);
  return [
    drawSky(frame, '#130F30', '#0E0D26', '#080C1C'),
    drawGlow('#5B21B6DD', [width * 0.9, height * 0.14], 85),
    drawGlow('#D9348F66', [anchorX + 4, anchorY + 8], 42, 26),
    drawGlow('#0B7285CC', [width * 0.05, height * 0.82], 80),
    drawGlow('#3745D466', [width * 0.9, height], 60, 40),
    ...drawStars(frame, getHorizon(frame) + 10),
    fillPaths(
      '#BFE9FF55',
      placeCircles(
        scatterPlacements(frame, { seed: 7, spacing: 11, scale: [0.1, 0.26] }),
      ),
    ),
    strokePaths('#C9D4FF44', 0.2, createPolylinePath(...constellation)),
    fillPaths(
      '#EEF2FF',
      ...constellation.map(star => createEllipsePath(star, 0.5)),
    ),
  ];
}
