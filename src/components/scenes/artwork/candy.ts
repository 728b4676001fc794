import {
  createGradient,
  fillPaths,
  strokePaths,
  type Frame,
  type Layer,
} from '../drawing/layers';
import { createRange, getHorizon, scatterPlacements } from '../drawing/layout';
import { drawSky } from '../drawing/motifs';
import { createPolylinePath, formatPoint, placeShapes } from '../drawing/paths';
import { DASH } from '../drawing/shapes';

/** The icing's lower edge: rounded drips that alternate with rounded notches. */
function createIcingPath({ width }: Frame, y: number): string {
  const drips = createRange(-3, width, 14).map((x, index) => {
    const tipY = y + 7 + 5 * Math.sin(index * 2.4 + 1);
    return `L${formatPoint([x, tipY])}A3.5 3.5 0 0 0 ${formatPoint([x + 7, tipY])}L${formatPoint([x + 7, y])}A3.5 3.5 0 0 1 ${formatPoint([x + 14, y])}`;
  });
  return `M-3 0${drips.join('')}L${formatPoint([width + 14, 0])}Z`;
}

/** Icing and sprinkles that drip over a waffle. */
export function drawCandy(frame: Frame): Layer[] {
  const { width, height } = frame;
  const icingY = getHorizon(frame) + 3;
  const creamY = height * 0.16 - 4;
  const waffle = createRange(-60, width + 60, 11).flatMap(x => [
    createPolylinePath([x, height], [x + 60, height - 60]),
    createPolylinePath([x, height], [x - 60, height - 60]),
  ]);
  return [
    drawSky(frame, '#FBDDA6', '#F5C987'),
    strokePaths('#E3AA62', 1.1, ...waffle),
    fillPaths('#B9773833', createIcingPath(frame, icingY + 1.8)),
    fillPaths(
      createGradient(['#FFD0E1', '#FFAECB']),
      createIcingPath(frame, icingY),
    ),
    fillPaths('#E8709F33', createIcingPath(frame, creamY + 1.6)),
    fillPaths(
      createGradient(['#FFFFFF', '#FFF4EA']),
      createIcingPath(frame, creamY),
    ),
    ...['#FFFFFF', '#6FD3E8', '#FFD84D', '#B497F5', '#FF7BA6'].map(
      (color, seed) =>
        strokePaths(
          color,
          1.3,
          placeShapes(
            DASH,
            scatterPlacements(frame, {
              seed,
              spacing: 24,
              scale: [2.4, 3.2],
              top: creamY + 17,
              bottom: icingY - 6,
            }),
          ),
        ),
    ),
  ];
}
