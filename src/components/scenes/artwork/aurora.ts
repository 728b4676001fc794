import {
  createGradient,
  drawGlow,
  fillPaths,
  type Frame,
  type Layer,
} from '../drawing/layers';
import {
  createBandsPath,
  createRange,
  getHorizon,
  getWaveY,
  scatterOnWave,
  type Wave,
} from '../drawing/layout';
import {
  drawParts,
  drawSky,
  drawStars,
  getHeaderBottom,
} from '../drawing/motifs';
import { createPolygonPath, placeShapes, type Point } from '../drawing/paths';
import {
  MOUNTAIN,
  MOUNTAIN_SHADE,
  MOUNTAIN_SNOW,
  PINE,
} from '../drawing/shapes';

/** Thin vertical rays rising from `wave`. Three passes of rising length fade the upper edge. */
function drawAuroraCurtain(frame: Frame, wave: Wave, color: string): Layer[] {
  const rays = scatterOnWave(frame, wave, {
    seed: wave.phase,
    spacing: 2.2,
    scale: [10, 26],
  });
  return [
    ...[2, 5, 9, 14, 21].map(thickness => {
      const top = createRange(-4, frame.width + 4, 4).map((x): Point => [
        x,
        getWaveY(wave, x) - thickness,
      ]);
      const bottom = top
        .map(([x, y]): Point => [x, y + thickness + 1])
        .reverse();
      return fillPaths(`${color}1A`, createPolygonPath(...top, ...bottom));
    }),
    fillPaths(`${color}24`, placeShapes('M-0.05 0L0.12 -1L0.05 0Z', rays)),
  ];
}

/** Northern lights over mountains and a lake. */
export function drawAurora(frame: Frame): Layer[] {
  const { width, height } = frame;
  const shoreY = getHorizon(frame) + 13;
  const peaks = createRange(4, width + 20, 31).map((x, index) => ({
    x,
    y: shoreY,
    scale: 19 + 6 * Math.cos(index * 2.2),
  }));
  const shore = { y: shoreY - 1, amplitude: 0.3, wavelength: 60, phase: 0 };
  const curtainY = getHeaderBottom(frame) + 22;
  return [
    drawSky(frame, '#060D24', '#0A2440', '#0F4A58', '#0F4A58'),
    drawGlow('#7B3FE477', [width * 0.85, curtainY - 12], 60, 40),
    ...drawStars(frame, shoreY - 20),
    ...drawAuroraCurtain(
      frame,
      { y: curtainY + 20, amplitude: 10, wavelength: 150, phase: 20 },
      '#5FB8FF',
    ),
    ...drawAuroraCurtain(
      frame,
      { y: curtainY, amplitude: 7, wavelength: 105, phase: 110 },
      '#4DFFB8',
    ),
    drawGlow('#3DF0B066', [width * 0.4, shoreY - 12], width * 0.8, 34),
    ...drawParts(
      [
        ['#1B3D5C', MOUNTAIN],
        ['#86B9C9', MOUNTAIN_SNOW],
        ['#06142C77', MOUNTAIN_SHADE],
      ],
      peaks,
    ),
    fillPaths(
      createGradient(['#11606A', '#06142A']),
      createBandsPath(frame, [[shoreY, height - shoreY]]),
    ),
    fillPaths(
      '#071C3288',
      placeShapes(
        MOUNTAIN,
        peaks.map(peak => ({
          ...peak,
          scale: peak.scale * 0.7,
          rotation: 180,
        })),
      ),
    ),
    fillPaths(
      '#04101F',
      placeShapes(PINE, [
        ...scatterOnWave(frame, shore, { seed: 3, spacing: 4, scale: [3, 7] }),
        { x: 5, y: height + 3, scale: 42 },
        { x: 16, y: height + 3, scale: 26 },
        { x: width - 5, y: height + 3, scale: 34 },
      ]),
    ),
  ];
}
