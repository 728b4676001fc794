import {
  drawGlow,
  fillPaths,
  strokePaths,
  type Frame,
  type Layer,
} from '../drawing/layers';
import {
  createWaveLine,
  getHorizon,
  scatterPlacements,
} from '../drawing/layout';
import { drawBubbles, drawDiscs, drawHill, drawSky } from '../drawing/motifs';
import { placeShapes, repeatRadially } from '../drawing/paths';

const CITRUS_SEGMENTS = repeatRadially(
  'M0 -0.1L-0.22 -0.72Q0 -0.86 0.22 -0.72Z',
  9,
);

/** A peach soda with citrus slices and bubbles. */
export function drawPeach(frame: Frame): Layer[] {
  const { width, height } = frame;
  const horizon = getHorizon(frame);
  const surface = { y: height * 0.2, amplitude: 3, wavelength: 95, phase: 20 };
  const slices = [
    { x: width - 5, y: height * 0.2, scale: 17, rotation: 10 },
    { x: 3, y: horizon + 19, scale: 20, rotation: 25 },
  ];
  const bubbles = scatterPlacements(frame, {
    seed: 8,
    spacing: 17,
    scale: [0.5, 2.3],
    top: surface.y + 5,
  });
  return [
    drawSky(frame, '#FFF1DF', '#FFD0BC', '#FFB3B5'),
    drawHill(
      frame,
      { ...surface, y: surface.y - 2, phase: 170 },
      '#FFD9BA',
      '#FFC2B400',
    ),
    ...drawDiscs(
      [
        ['#FFAD7E', 1],
        ['#FFF1DE', 0.91],
      ],
      slices,
    ),
    fillPaths('#FFB08A', placeShapes(CITRUS_SEGMENTS, slices)),
    drawHill(frame, surface, '#FFC7A488', '#FFB9AE55', '#FF93A866'),
    strokePaths('#FFFFFFAA', 0.5, createWaveLine(frame, surface)),
    drawGlow('#FFF0C877', [width * 0.2, height * 0.35], 60),
    ...drawBubbles(bubbles, '#FFFFFF2A', '#FFFFFFAA'),
  ];
}
