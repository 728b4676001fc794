import {
  createGradient,
  fillPaths,
  strokePaths,
  type Frame,
  type Layer,
} from '../drawing/layers';
import {
  createRange,
  createWaveLine,
  getHorizon,
  getSideInset,
} from '../drawing/layout';
import { drawHill, drawSky, drawSun } from '../drawing/motifs';
import { placeShape, placeShapes } from '../drawing/paths';
import { BLADE } from '../drawing/shapes';

const BAMBOO_SEGMENT =
  'M-0.09 -0.02Q-0.06 -0.5 -0.09 -0.98L0.09 -0.98Q0.06 -0.5 0.09 -0.02Z';

function createBambooPath(
  { height }: Frame,
  x: number,
  scale: number,
  rotation: number,
): string {
  const stalk = placeShapes(
    BAMBOO_SEGMENT,
    createRange(0, height / scale + 1, 1).map(index => ({
      x: 0,
      y: -index,
      scale: 1,
    })),
  );
  return placeShape(stalk, { x, y: height + 4, scale, rotation });
}

function createBambooLeavesPath(
  x: number,
  y: number,
  scale: number,
  rotation: number,
): string {
  return placeShapes(
    BLADE,
    [-42, -12, 16, 50].map(angle => ({
      x,
      y,
      scale: scale - Math.abs(angle) / 9,
      rotation: rotation + angle,
    })),
  );
}

/** Bamboo in front of misty tea terraces. */
export function drawMatcha(frame: Frame): Layer[] {
  const { width, height } = frame;
  const horizon = getHorizon(frame);
  const inset = getSideInset(frame);
  const terrace = {
    y: horizon + 13,
    amplitude: 5,
    wavelength: 150,
    phase: 200,
  };
  return [
    drawSky(frame, '#F1FAE3', '#D3EDCB', '#A8DAB8'),
    ...drawSun(frame, 9, '#FFFFF2', '#FFFFE0CC'),
    drawHill(
      frame,
      { y: horizon - 10, amplitude: 8, wavelength: 95, phase: 30 },
      '#B1DABB',
      '#D5EED2',
    ),
    drawHill(
      frame,
      { y: horizon + 2, amplitude: 6, wavelength: 120, phase: 130 },
      '#9CD0A9',
      '#C4E7C4',
    ),
    drawHill(frame, terrace, '#8CC89A', '#A4D6A4'),
    strokePaths(
      '#E5F7D466',
      0.7,
      ...createRange(1, 6, 1).map(row =>
        createWaveLine(frame, {
          ...terrace,
          y: terrace.y + row * 5,
          phase: 200 + row * 7,
        }),
      ),
    ),
    fillPaths(
      '#8FC79C77',
      createBambooPath(frame, inset + 3, 17, 1.5),
      createBambooPath(frame, width - 8, 15, 1),
      createBambooLeavesPath(inset + 7, height * 0.1, 20, 110),
      createBambooLeavesPath(width - 6, horizon - 10, 18, -80),
    ),
    fillPaths(
      createGradient(['#8CC48A', '#63AA7C']),
      createBambooPath(frame, 5, 25, -0.5),
      createBambooLeavesPath(4, height * 0.21, 22, 100),
      createBambooLeavesPath(5, horizon + 8, 19, 65),
      createBambooLeavesPath(width + 1, 2, 26, -135),
    ),
  ];
}
