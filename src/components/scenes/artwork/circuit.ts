import {
  createGradient,
  drawGlow,
  fillFrame,
  strokePaths,
  type Frame,
  type Layer,
} from '../drawing/layers';
import {
  createRange,
  getHorizon,
  getSideInset,
  getSkyAnchor,
} from '../drawing/layout';
import { drawDiscs, drawParts, getHeaderBottom } from '../drawing/motifs';
import {
  createPolylinePath,
  createRectanglePath,
  repeatRadially,
} from '../drawing/paths';

const CHIP_PINS = repeatRadially(
  createRange(-0.7, 0.71, 0.28)
    .map(x => createRectanglePath(x - 0.06, -1.25, 0.12, 0.25))
    .join(''),
  4,
);

/** A circuit board with lit traces. */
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
