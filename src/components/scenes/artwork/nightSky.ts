import {
  createGradient,
  drawGlow,
  fillPaths,
  strokePaths,
  type Frame,
  type Layer,
} from '../drawing/layers';
import {
  createBandsPath,
  createRange,
  getHorizon,
  getSkyAnchor,
  getWaveY,
  scatterOnWave,
  scatterPlacements,
  type Wave,
} from '../drawing/layout';
import {
  drawParts,
  drawSky,
  drawStars,
  getHeaderBottom,
} from '../drawing/motifs';
import {
  createEllipsePath,
  createPolygonPath,
  createPolylinePath,
  placeCircles,
  placeShape,
  placeShapes,
  type Point,
} from '../drawing/paths';
import {
  MOUNTAIN,
  MOUNTAIN_SHADE,
  MOUNTAIN_SNOW,
  PINE,
} from '../drawing/shapes';

export function drawNebula(frame: Frame): Layer[] {
  const { width, height } = frame;
  const [anchorX, anchorY] = getSkyAnchor(frame);
  const constellation = (
    [
      [0, 0],
      [7, -4],
      [13, -1],
      [19, 2],
      [21, 9],
      [29, 8],
      [29, 1],
      [19, 2],
    ] as const
  ).map(([x, y]): Point => [x + 4, y + height * 0.18 + 2]);
  return [
    drawSky(frame, '#130F30', '#0E0D26', '#080C1C'),
    drawGlow('#5B21B6DD', [width * 0.9, height * 0.14], 85),
    drawGlow('#D9348F66', [anchorX + 4, anchorY + 8], 42, 26),
    drawGlow('#0B7285CC', [width * 0.05, height * 0.82], 80),
    drawGlow('#3745D466', [width * 0.9, height], 60, 40),
    ...drawStars(frame, getHorizon(frame) + 10),
    fillPaths(
      '#BFE9FF55',
      placeCircles(
        scatterPlacements(frame, { seed: 7, spacing: 11, scale: [0.1, 0.26] }),
      ),
    ),
    strokePaths('#C9D4FF44', 0.2, createPolylinePath(...constellation)),
    fillPaths(
      '#EEF2FF',
      ...constellation.map(star => createEllipsePath(star, 0.5)),
    ),
  ];
}

const RING_FRONT =
  'M-1.9 0C-1.9 0.62 1.9 0.62 1.9 0L1.5 0C1.5 0.38 -1.5 0.38 -1.5 0Z';
const COMET = 'M0 -0.03L1 0L0 0.03Q-0.04 0 0 -0.03Z';

export function drawSpace(frame: Frame): Layer[] {
  const { width, height } = frame;
  const [x, y] = getSkyAnchor(frame);
  const planet = { x, y: y + 1, scale: 9, rotation: -20 };
  const surfaceY = getHorizon(frame) + 9;
  const radius = width * 1.1;
  const center: Point = [width * 0.4, surfaceY + radius];
  const craters = scatterPlacements(frame, {
    seed: 4,
    spacing: 17,
    scale: [2, 5.5],
    top: surfaceY + 6,
  }).filter(
    crater =>
      Math.hypot(crater.x - center[0], crater.y - center[1]) < radius - 5,
  );
  return [
    drawSky(frame, '#070A1F', '#101545', '#1D1A5E'),
    drawGlow('#7A2E9E77', [0, height * 0.3], 65),
    ...drawStars(frame, surfaceY),
    fillPaths(
      createGradient(['#FFFFFF', '#8FD3FF00'], 'horizontal'),
      placeShape(COMET, {
        x: 6,
        y: height * 0.2 + 10,
        scale: 26,
        rotation: -24,
      }),
    ),
    fillPaths('#B79A9A', placeShape(RING_FRONT, { ...planet, rotation: 160 })),
    fillPaths(
      createGradient(['#FFDDA1', '#F0906A', '#63306E'], 'diagonal'),
      placeCircles([planet]),
    ),
    fillPaths('#F5D9BC', placeShape(RING_FRONT, planet)),
    drawGlow('#3D8BFF99', [center[0], surfaceY + 8], width * 0.9, 30),
    ...[3, 1.4].map(spread =>
      fillPaths('#7CC4FF33', createEllipsePath(center, radius + spread)),
    ),
    fillPaths('#313C8C', createEllipsePath(center, radius)),
    fillPaths(
      '#5666BC',
      ...craters.map(crater =>
        createEllipsePath(
          [crater.x, crater.y + 0.5],
          crater.scale,
          crater.scale * 0.34,
        ),
      ),
    ),
    fillPaths(
      '#222A6C',
      ...craters.map(crater =>
        createEllipsePath(
          [crater.x, crater.y],
          crater.scale,
          crater.scale * 0.34,
        ),
      ),
    ),
    fillPaths(
      createGradient(['#080A2400', '#080A24CC']),
      createBandsPath(frame, [[surfaceY, height - surfaceY]]),
    ),
  ];
}

/** Thin vertical rays rising from `wave`. Three passes of rising length fade the upper edge. */
function drawAuroraCurtain(frame: Frame, wave: Wave, color: string): Layer[] {
  const rays = scatterOnWave(frame, wave, {
    seed: wave.phase,
    spacing: 2.2,
    scale: [10, 26],
  });
  return [
    ...[1.5, 4, 7, 11, 16, 22].map(thickness => {
      const top = createRange(-4, frame.width + 4, 4).map((x): Point => [
        x,
        getWaveY(wave, x) - thickness,
      ]);
      const bottom = top
        .map(([x, y]): Point => [x, y + thickness + 1])
        .reverse();
      return fillPaths(`${color}17`, createPolygonPath(...top, ...bottom));
    }),
    fillPaths(`${color}24`, placeShapes('M-0.05 0L0.12 -1L0.05 0Z', rays)),
  ];
}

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
