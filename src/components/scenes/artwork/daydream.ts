import {
  createGradient,
  drawGlow,
  fillFrame,
  fillPaths,
  type Frame,
  type Layer,
} from '../drawing/layers';
import {
  createWavePath,
  getHorizon,
  getSkyAnchor,
  scatterPlacements,
} from '../drawing/layout';
import { drawBubbles, drawHill } from '../drawing/motifs';
import { placeShapes } from '../drawing/paths';
import { SPARKLE } from '../drawing/shapes';

/** Translucent periwinkle ribbons with bubbles and sparkles. */
export function drawDaydream(frame: Frame): Layer[] {
  const { width, height } = frame;
  const horizon = getHorizon(frame);
  const topWave = {
    y: height * 0.16,
    amplitude: 6,
    wavelength: 115,
    phase: 40,
  };
  const sparkles = scatterPlacements(frame, {
    seed: 5,
    spacing: 33,
    scale: [0.8, 2.2],
  });
  return [
    fillFrame(
      frame,
      createGradient(['#E9EEFF', '#CAD4FF', '#AEBBFF'], 'diagonal'),
    ),
    drawGlow('#FFD3F0CC', getSkyAnchor(frame), 75),
    drawGlow('#BDF0FFBB', [0, horizon - 12], 70),
    fillPaths(
      createGradient(['#FFFFFF00', '#FFFFFF66']),
      createWavePath(frame, topWave, 0),
    ),
    drawHill(
      frame,
      { y: horizon, amplitude: 9, wavelength: 170, phase: 220 },
      '#FFFFFF77',
      '#FFFFFF00',
    ),
    drawHill(
      frame,
      { y: horizon + 12, amplitude: 8, wavelength: 200, phase: 40 },
      '#B7B0FFBB',
      '#C5D2FF55',
    ),
    drawHill(
      frame,
      { y: height - 9, amplitude: 6, wavelength: 160, phase: 190 },
      '#9FAEFFCC',
      '#A9B8FF88',
    ),
    ...drawBubbles(
      [
        { x: width - 9, y: height * 0.19, scale: 7 },
        { x: width - 22, y: height * 0.23, scale: 2.6 },
        { x: 9, y: horizon + 3, scale: 5 },
        { x: 5, y: horizon - 9, scale: 2 },
      ],
      '#FFFFFF30',
      '#FFFFFFDD',
    ),
    fillPaths(
      '#FFFFFFDD',
      placeShapes(
        SPARKLE,
        sparkles.map(sparkle => ({ ...sparkle, rotation: 0 })),
      ),
    ),
  ];
}
