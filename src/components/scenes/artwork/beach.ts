import {
  createGradient,
  fillPaths,
  strokePaths,
  type Frame,
  type Layer,
} from '../drawing/layers';
import {
  createWaveLine,
  createWavePath,
  getHorizon,
  getSkyAnchor,
  scatterPlacements,
} from '../drawing/layout';
import { drawParts, drawSky } from '../drawing/motifs';
import {
  placeCircles,
  placeShape,
  placeShapes,
  repeatRadially,
} from '../drawing/paths';
import { FROND } from '../drawing/shapes';

const STARFISH = repeatRadially('M-0.3 0Q-0.12 -1 0 -1Q0.12 -1 0.3 0Z', 5);
const PARASOL_PANEL = 'M0 0L-0.31 -0.95Q0 -0.9 0.31 -0.95Z';

/** A shoreline from above, with a parasol and palm fronds. */
export function drawBeach(frame: Frame): Layer[] {
  const { width, height } = frame;
  const shore = {
    y: getHorizon(frame) + 1,
    amplitude: 4,
    wavelength: 85,
    phase: 30,
  };
  const ripples = scatterPlacements(frame, {
    seed: 3,
    spacing: 17,
    scale: [2, 4.5],
    bottom: shore.y - 18,
  });
  const grains = scatterPlacements(frame, {
    seed: 4,
    spacing: 7,
    scale: [0.12, 0.3],
    top: shore.y + 8,
  });
  const parasol = { x: width - 8, y: height - 11, scale: 16, rotation: 8 };
  const [ringX, ringY] = getSkyAnchor(frame);
  const ring = { x: ringX, y: ringY, scale: 5, rotation: 20 };
  const fronds = [
    { x: -5, y: -3, scale: 46, rotation: 100 },
    { x: -5, y: 0, scale: 42, rotation: 142 },
  ];
  return [
    drawSky(frame, '#FBEBC8', '#F8E0B2'),
    fillPaths(
      '#E6C68F88',
      createWavePath(frame, { ...shore, y: shore.y + 5, phase: 55 }, 0),
    ),
    fillPaths(
      '#FFFFFF',
      createWavePath(frame, { ...shore, y: shore.y + 2, phase: 42 }, 0),
    ),
    fillPaths(
      createGradient(['#2FB0D6', '#45C9D8', '#7DE2DA', '#C0F3E2']),
      createWavePath(frame, shore, 0),
    ),
    strokePaths(
      '#FFFFFF99',
      0.7,
      createWaveLine(frame, {
        ...shore,
        y: shore.y - 6,
        amplitude: 3,
        phase: 0,
      }),
      createWaveLine(frame, {
        ...shore,
        y: shore.y - 15,
        amplitude: 2,
        phase: 70,
      }),
    ),
    strokePaths(
      '#FFFFFF66',
      0.45,
      placeShapes(
        'M-1 0Q-0.5 0.4 0 0Q0.5 0.4 1 0',
        ripples.map(ripple => ({ ...ripple, rotation: 0 })),
      ),
    ),
    fillPaths('#C99F5F88', placeCircles(grains)),
    strokePaths(
      '#1597B855',
      3.6,
      placeCircles([{ ...ring, x: ringX + 1.5, y: ringY + 2 }]),
    ),
    strokePaths('#FFFFFF', 3.6, placeCircles([ring])),
    fillPaths(
      '#FF7F6E',
      placeShape(
        repeatRadially(
          'M-0.24 -0.6L-0.5 -1.27Q0 -1.46 0.5 -1.27L0.24 -0.6Q0 -0.68 -0.24 -0.6Z',
          4,
        ),
        ring,
      ),
    ),
    fillPaths(
      '#FF9770',
      placeShapes(STARFISH, [
        { x: 9, y: height - 12, scale: 5.5, rotation: 18 },
        { x: 19, y: height - 5, scale: 2.8, rotation: 50 },
      ]),
    ),
    fillPaths(
      '#B98A4A44',
      placeCircles(
        [{ ...parasol, x: parasol.x + 2.5, y: parasol.y + 3 }],
        0.96,
      ),
    ),
    ...drawParts(
      [
        ['#FFFDF6', repeatRadially(PARASOL_PANEL, 10)],
        ['#FF7F6E', repeatRadially(PARASOL_PANEL, 5)],
      ],
      [parasol],
    ),
    fillPaths(
      '#1391B544',
      placeShapes(
        FROND,
        fronds.map(frond => ({ ...frond, y: frond.y + 5 })),
      ),
    ),
    fillPaths(
      createGradient(['#3FAE78', '#8FDB86'], 'diagonal'),
      placeShapes(FROND, fronds),
    ),
  ];
}
