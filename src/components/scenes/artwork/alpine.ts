import {
  createGradient,
  fillPaths,
  type Frame,
  type Layer,
} from '../drawing/layers';
import {
  createRange,
  getHorizon,
  getSideInset,
  scatterOnWave,
  scatterPlacements,
} from '../drawing/layout';
import { drawHill, drawParts, drawSky, drawSun } from '../drawing/motifs';
import { placeCircles, placeShapes } from '../drawing/paths';
import {
  CLOUD,
  MOUNTAIN,
  MOUNTAIN_SHADE,
  MOUNTAIN_SNOW,
  PINE,
} from '../drawing/shapes';

/** Snowfall over peaks and pines. */
export function drawAlpine(frame: Frame): Layer[] {
  const { width, height } = frame;
  const horizon = getHorizon(frame);
  const inset = getSideInset(frame);
  const slope = { y: horizon + 17, amplitude: 3, wavelength: 120, phase: 200 };
  const farPeaks = createRange(8, width + 20, 38).map((x, index) => ({
    x,
    y: horizon + 14,
    scale: 36 + (index % 2) * 9,
  }));
  const nearPeaks = [
    { x: inset + 6, y: horizon + 22, scale: 36 },
    { x: width - inset - 4, y: horizon + 22, scale: 44 },
  ];
  const pines = [
    { x: 5, y: height - 3, scale: 30 },
    { x: 16, y: height - 1, scale: 19 },
    { x: width - 6, y: height - 2, scale: 25 },
  ];
  const pineSnow =
    'M0 -1L0.1 -0.78L0 -0.82L-0.1 -0.78ZM0 -0.68L0.15 -0.55L0 -0.59L-0.15 -0.55ZM0 -0.42L0.2 -0.27L0 -0.32L-0.2 -0.27Z';
  return [
    drawSky(frame, '#9DBFF0', '#CBDDF8', '#FBE3E6', '#FFEBD9'),
    ...drawSun(frame, 6, '#FFFFFF', '#FFF4E4DD'),
    fillPaths(
      '#FFFFFF77',
      placeShapes(CLOUD, [{ x: 14, y: height * 0.22, scale: 14 }]),
    ),
    fillPaths(
      createGradient(['#F4F3FF', '#BFC9EE', '#D5DCF6']),
      placeShapes(MOUNTAIN, farPeaks),
    ),
    ...drawParts(
      [
        ['#A3B8E4', MOUNTAIN],
        ['#FFFFFF', MOUNTAIN_SNOW],
        ['#6F86C944', MOUNTAIN_SHADE],
      ],
      nearPeaks,
    ),
    fillPaths(
      '#7FA0C6',
      placeShapes(
        PINE,
        scatterOnWave(frame, slope, { seed: 5, spacing: 4.5, scale: [5, 10] }),
      ),
    ),
    drawHill(frame, slope, '#FFFFFF', '#CFDDF6'),
    drawHill(
      frame,
      { y: height - 7, amplitude: 3, wavelength: 140, phase: 20 },
      '#FFFFFF',
      '#E4EDFC',
    ),
    ...drawParts(
      [
        ['#5B93A3', PINE],
        ['#FFFFFF', pineSnow],
      ],
      pines,
    ),
    fillPaths(
      '#FFFFFFDD',
      placeCircles(
        scatterPlacements(frame, { seed: 6, spacing: 12, scale: [0.25, 0.85] }),
      ),
    ),
  ];
}
