import {
  createGradient,
  drawGlow,
  fillFrame,
  fillPaths,
  type Frame,
  type Layer,
} from '../drawing/layers';
import {
  createBandsPath,
  createRange,
  getHorizon,
  getSideInset,
} from '../drawing/layout';
import {
  createPolygonPath,
  createRectanglePath,
  placeShape,
  placeShapes,
} from '../drawing/paths';
import { SPRIG } from '../drawing/shapes';

const VASE =
  'M-0.24 0C-0.62 -0.35 -0.3 -0.62 -0.13 -0.74L-0.15 -1L0.15 -1L0.13 -0.74C0.3 -0.62 0.62 -0.35 0.24 0Z';

const BOOKS = [
  { color: '#7FA3A8', length: 19 },
  { color: '#E5B454', length: 15 },
  { color: '#D98A6C', length: 17 },
];

/** Window light on a wall, above a shelf with books and a vase. */
export function drawLinen(frame: Frame): Layer[] {
  const { width, height } = frame;
  const shelfY = getHorizon(frame) + 20;
  const vaseX = width - getSideInset(frame) - 1;
  const panes = createRange(0, 5, 1).map(index => {
    const left = width * 0.06 + (index % 2) * (width * 0.36 + 3);
    const top =
      height * 0.06 +
      Math.floor(index / 2) * (height * 0.22 + 3) +
      (index % 2) * 13;
    const right = left + width * 0.36;
    return createPolygonPath(
      [left, top],
      [right, top + 12],
      [right, top + 12 + height * 0.22],
      [left, top + height * 0.22],
    );
  });
  return [
    fillFrame(frame, createGradient(['#F5E7CC', '#E8D1AA'], 'diagonal')),
    fillPaths(createGradient(['#FFFAE8EE', '#FFF4D455'], 'diagonal'), ...panes),
    fillPaths(
      '#B8955F38',
      placeShapes(SPRIG, [
        { x: -3, y: height * 0.06, scale: 48, rotation: 105 },
        { x: -2, y: height * 0.17, scale: 36, rotation: 135 },
        { x: vaseX + 3, y: shelfY - 13, scale: 27, rotation: -10 },
      ]),
    ),
    fillPaths(
      createGradient(['#DDB886', '#CFA46E']),
      createBandsPath(frame, [[shelfY - 2, height - shelfY + 2]]),
    ),
    fillPaths('#F6DFB6', createBandsPath(frame, [[shelfY - 2, 0.6]])),
    drawGlow('#8A623266', [vaseX + 2, shelfY + 1], 12, 2),
    fillPaths(
      '#86A070',
      placeShapes(SPRIG, [
        { x: vaseX, y: shelfY - 16, scale: 25, rotation: -14 },
        { x: vaseX - 1, y: shelfY - 16, scale: 18, rotation: -58 },
      ]),
    ),
    fillPaths(
      createGradient(['#EBA27C', '#CC7652'], 'horizontal'),
      placeShape(VASE, { x: vaseX, y: shelfY + 1, scale: 16 }),
    ),
    ...BOOKS.flatMap(({ color, length }, index) => {
      const top = shelfY - 2.6 - index * 3.6;
      return [
        fillPaths(color, createRectanglePath(0, top, length, 3.6)),
        fillPaths('#FFF7E4', createRectanglePath(0, top + 0.8, length - 1, 2)),
      ];
    }),
  ];
}
