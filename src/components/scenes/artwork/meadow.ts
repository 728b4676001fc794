import {
  fillPaths,
  strokePaths,
  type Frame,
  type Layer,
} from '../drawing/layers';
import {
  getHorizon,
  getSkyAnchor,
  scatterOnWave,
  scatterPlacements,
} from '../drawing/layout';
import { drawHill, drawSky, drawSun } from '../drawing/motifs';
import { placeCircles, placeShapes, repeatRadially } from '../drawing/paths';
import { CLOUD, GRASS_TUFT } from '../drawing/shapes';

const DAISY = repeatRadially(
  'M0 0C-0.36 -0.6 -0.22 -1 0 -1C0.22 -1 0.36 -0.6 0 0Z',
  8,
);
const TREE_CROWN =
  'M0 -1C0.24 -1 0.42 -0.2 0 -0.18C-0.42 -0.2 -0.24 -1 0 -1ZM-0.025 -0.2L0.025 -0.2L0.025 0L-0.025 0Z';

/** Rolling hills with trees and daisies. */
export function drawMeadow(frame: Frame): Layer[] {
  const { width, height } = frame;
  const horizon = getHorizon(frame);
  const middleHill = {
    y: horizon + 1,
    amplitude: 5,
    wavelength: 130,
    phase: 250,
  };
  const ground = { y: height, amplitude: 0, wavelength: 100, phase: 0 };
  const daisies = [
    { x: 7, y: height - 19, scale: 5.5 },
    { x: 17, y: height - 9, scale: 4.2, rotation: 20 },
    { x: width - 8, y: height - 15, scale: 5, rotation: 12 },
    { x: width - 19, y: height - 7, scale: 3.4 },
  ];
  const flowerRows = { spacing: 9, top: horizon + 15 };
  return [
    drawSky(frame, '#8FD0F7', '#CBEBF7', '#FBF6D5', '#FBF6D5'),
    ...drawSun(frame, 8, '#FFF3B0', '#FFF7C8EE'),
    fillPaths(
      '#FFFFFFDD',
      placeShapes(CLOUD, [
        { x: 13, y: height * 0.22, scale: 15 },
        { x: width * 0.45, y: height * 0.15, scale: 7 },
        { x: width - 2, y: getSkyAnchor(frame)[1] + 11, scale: 13 },
      ]),
    ),
    drawHill(
      frame,
      { y: horizon - 8, amplitude: 6, wavelength: 100, phase: 100 },
      '#A5D6BE',
      '#CDEBC0',
    ),
    fillPaths(
      '#62AE78',
      placeShapes(
        TREE_CROWN,
        scatterOnWave(frame, middleHill, {
          seed: 4,
          spacing: 13,
          scale: [6, 13],
        }),
      ),
    ),
    drawHill(frame, middleHill, '#B4DF84', '#82C56F'),
    drawHill(
      frame,
      { y: horizon + 14, amplitude: 4, wavelength: 150, phase: 60 },
      '#98D46E',
      '#66B562',
    ),
    fillPaths(
      '#FFF3A8',
      placeCircles(
        scatterPlacements(frame, {
          ...flowerRows,
          seed: 6,
          scale: [0.35, 0.8],
        }),
      ),
    ),
    fillPaths(
      '#FFA9B8',
      placeCircles(
        scatterPlacements(frame, {
          ...flowerRows,
          seed: 7,
          scale: [0.35, 0.8],
        }),
      ),
    ),
    fillPaths(
      '#57A55B',
      placeShapes(
        GRASS_TUFT,
        scatterOnWave(frame, ground, { seed: 9, spacing: 7, scale: [6, 12] }),
      ),
    ),
    strokePaths(
      '#4F9C55',
      0.7,
      placeShapes(
        'M0 0Q-0.5 2 0 5',
        daisies.map(daisy => ({ ...daisy, rotation: 0 })),
      ),
    ),
    fillPaths('#FFFFFF', placeShapes(DAISY, daisies)),
    fillPaths('#FFC83D', placeCircles(daisies, 0.27)),
  ];
}
