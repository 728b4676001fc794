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
  createWaveLine,
  getSideInset,
  getSkyAnchor,
} from '../drawing/layout';
import { drawDiscs, drawParts } from '../drawing/motifs';
import {
  createRectanglePath,
  placeCircles,
  placeShape,
  repeatRadially,
  type Placement,
} from '../drawing/paths';
import { LEAF } from '../drawing/shapes';

const SHADOW_COLOR = '#7A4E2233';

function offsetShadow(placement: Placement): Placement {
  return { ...placement, x: placement.x + 1.2, y: placement.y + 1.8 };
}

const NOTEBOOK = createRectanglePath(-0.75, -1, 1.5, 2);
const NOTEBOOK_RULES = createRange(-0.7, 0.85, 0.17)
  .map(y => createRectanglePath(-0.6, y, 1.2, 0.015))
  .join('');
const PENCIL = 'M-0.05 -0.75L0 -1L0.05 -0.75L0.05 1L-0.05 1Z';
const CUP_HANDLE = 'M-0.12 -0.62L-0.12 -1.06Q0 -1.2 0.12 -1.06L0.12 -0.62Z';
const HEART =
  'M0 0.26C-0.5 -0.05 -0.2 -0.38 0 -0.14C0.2 -0.38 0.5 -0.05 0 0.26Z';

/** A wooden desk from above, with a cup, a plant and a notebook. */
export function drawDesk(frame: Frame): Layer[] {
  const { width, height } = frame;
  const inset = getSideInset(frame);
  const [cupX, cupY] = getSkyAnchor(frame);
  const cup = { x: cupX + 2, y: cupY - 3, scale: 13, rotation: 125 };
  const notebook = { x: inset - 4, y: height - 13, scale: 24, rotation: 14 };
  const pencil = {
    x: width - inset - 3,
    y: height - 18,
    scale: 17,
    rotation: 24,
  };
  const plant = { x: 3, y: height * 0.2 - 10, scale: 17 };
  const grain = createRange(2, height, 5.3).map((y, index) =>
    createWaveLine(frame, {
      y,
      amplitude: 0.9,
      wavelength: 130,
      phase: index * 53,
    }),
  );
  return [
    fillFrame(frame, createGradient(['#F0D2A4', '#DDB07C'], 'diagonal')),
    strokePaths('#B5814A2E', 0.35, ...grain),
    fillPaths(
      '#A9743F55',
      createBandsPath(
        frame,
        createRange(28, height, 37).map(y => [y, 0.45]),
      ),
    ),
    drawGlow('#FFF6DC99', [width * 0.25, 0], 90),
    fillPaths(
      SHADOW_COLOR,
      placeCircles([cup, plant].map(offsetShadow)),
      placeShape(NOTEBOOK, offsetShadow(notebook)),
      placeShape(PENCIL, offsetShadow(pencil)),
    ),
    fillPaths('#6FA3A8', placeShape(NOTEBOOK, { ...notebook, scale: 25 })),
    ...drawParts(
      [
        ['#FFFBF0', NOTEBOOK],
        ['#A9C2DA', NOTEBOOK_RULES],
        ['#F08A7C', createRectanglePath(0.42, -1.12, 0.12, 0.75)],
      ],
      [notebook],
    ),
    ...drawParts(
      [
        ['#F6B93B', PENCIL],
        ['#FFF0D6', 'M-0.05 -0.75L0 -1L0.05 -0.75Z'],
        ['#8A8490', 'M-0.02 -0.9L0 -1L0.02 -0.9Z'],
        ['#F28C94', createRectanglePath(-0.05, 0.85, 0.1, 0.15)],
      ],
      [pencil],
    ),
    ...drawDiscs(
      [
        ['#8FBFC0', 1],
        ['#76A8AB', 0.76],
        ['#FFFFFF', 0.68],
        ['#B57F4D', 0.57],
        ['#C9955F', 0.47],
      ],
      [cup],
    ),
    fillPaths('#FFFFFF', placeShape(CUP_HANDLE, cup)),
    fillPaths('#FFF3DF', placeShape(HEART, { ...cup, rotation: -15 })),
    ...['#5E9E6E', '#7DB982', '#A6D49A', '#D0EAB8'].map((color, index) =>
      fillPaths(
        color,
        placeShape(repeatRadially(LEAF, 9), {
          ...plant,
          scale: 21 - index * 5,
          rotation: index * 20,
        }),
      ),
    ),
  ];
}
