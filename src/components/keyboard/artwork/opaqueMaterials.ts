import { createDishLayer, createSkirtLayers } from './capLighting';
import { CAP_BASE, type CapShape } from './capShape';
import {
  createCirclePath,
  createLinearGradient,
  createRadialGradient,
  createRectPath,
  createStrokeLayer,
  createVerticalGradient,
  getCornerInset,
  insetRect,
  sampleNoise,
  SHADE,
  WHITE,
  type Layer,
} from './layers';

const GRAIN_SPECK_COUNT = 260;
const BRUSH_LINE_COUNT = 46;

/** Scatters dots over the top face, as one path. */
function createGrainPath({ top }: CapShape, seed: number): string {
  const area = insetRect(top, 1.5);
  return Array.from({ length: GRAIN_SPECK_COUNT }, (_, index) => {
    const y = area.y + sampleNoise(seed + index) * area.height;
    const inset = getCornerInset(area, y);
    const x =
      area.x +
      inset +
      sampleNoise(seed + index + 0.5) * (area.width - 2 * inset);
    return `M${x.toFixed(1)} ${y.toFixed(1)}h.1`;
  }).join('');
}

function createBrushPath({ top }: CapShape, seed: number): string {
  const area = insetRect(top, 1);
  return Array.from({ length: BRUSH_LINE_COUNT }, (_, index) => {
    const y = area.y + sampleNoise(seed + index) * area.height;
    const inset = getCornerInset(area, y);
    return `M${area.x + inset} ${y}h${area.width - 2 * inset}`;
  }).join('');
}

/** The reflection of a lamp on a glossy, rounded top face: an arc and a dot. */
export function createGlintLayer(
  { top }: CapShape,
  strokeWidth: number,
): Layer {
  const { x, y, radius } = insetRect(top, 4 + strokeWidth / 2);
  const arc = `M${x} ${y + radius + 4}Q${x} ${y + 1} ${x + radius + 2} ${y}`;
  const dot = `M${x + radius + 4 + strokeWidth * 1.4} ${y}h.1`;
  return createStrokeLayer(arc + dot, WHITE, strokeWidth, 0.88);
}

/** Matte, with a fine grain and no reflections. */
export function createPbtLayers(shape: CapShape, isDetailed: boolean): Layer[] {
  const grain = isDetailed
    ? [
        createStrokeLayer(createGrainPath(shape, 1), SHADE, 0.7, 0.12),
        createStrokeLayer(createGrainPath(shape, 1000), WHITE, 0.7, 0.2),
      ]
    : [];
  return [
    { path: shape.outlinePath },
    ...createSkirtLayers(shape, {
      shade: 0.34,
      specular: 0,
      cornerSoftness: 7,
    }),
    createDishLayer(shape, 0.36),
    ...grain,
  ];
}

/** Smooth and shiny, with a curved sheen across the top face. */
export function createAbsLayers(shape: CapShape): Layer[] {
  const { x, y, width, height, radius } = insetRect(shape.top, 2.2);
  const right = x + width;
  const sheenPath =
    `M${x} ${y + height * 0.56}V${y + radius}Q${x} ${y} ${x + radius} ${y}` +
    `H${right - radius}Q${right} ${y} ${right} ${y + radius}V${y + height * 0.24}` +
    `Q${x + width * 0.4} ${y + height * 0.28} ${x} ${y + height * 0.56}Z`;
  return [
    { path: shape.outlinePath },
    ...createSkirtLayers(shape, {
      shade: 0.38,
      specular: 0.34,
      cornerSoftness: 4,
    }),
    createDishLayer(shape, 0.75),
    {
      path: sheenPath,
      fill: createVerticalGradient(y, y + height * 0.56, [
        [0, WHITE, 0.52],
        [1, WHITE, 0.08],
      ]),
    },
  ];
}

/** A glaze that pools in the dish, thins at the rim and ends above an unglazed foot. */
export function createCeramicLayers(shape: CapShape): Layer[] {
  const { top, baseRadius } = shape;
  const { left, right, bottom } = CAP_BASE;
  const footY = bottom - baseRadius * 0.55;
  const footPath =
    `M${left + 0.6} ${footY}Q${left + 3} ${bottom} ${left + baseRadius} ${bottom}` +
    `H${right - baseRadius}Q${right - 3} ${bottom} ${right - 0.6} ${footY}` +
    `Q${right - 5} ${bottom - 3.5} ${right - baseRadius} ${bottom - 3.5}` +
    `H${left + baseRadius}Q${left + 5} ${bottom - 3.5} ${left + 0.6} ${footY}Z`;
  return [
    { path: shape.outlinePath },
    ...createSkirtLayers(shape, {
      shade: 0.34,
      specular: 0.4,
      cornerSoftness: 7,
    }),
    { path: footPath, fill: '#E6D9C6' },
    {
      path: shape.topPath,
      fill: createRadialGradient(
        [top.x + top.width * 0.44, top.y + top.height * 0.38],
        top.width * 0.72,
        [
          [0, SHADE, 0.16],
          [0.55, SHADE, 0],
          [0.56, WHITE, 0],
          [1, WHITE, 0.46],
        ],
      ),
    },
    createStrokeLayer(shape.topPath, WHITE, 2.2, 0.5),
    createGlintLayer(shape, 2.8),
  ];
}

/** Brushed, with banded reflections and a polished chamfer. */
export function createMetalLayers(
  shape: CapShape,
  isDetailed: boolean,
): Layer[] {
  const { top } = shape;
  const topLeft = [top.x, top.y] as const;
  const bottomRight = [top.x + top.width, top.y + top.height] as const;
  const brushing = isDetailed
    ? [
        createStrokeLayer(createBrushPath(shape, 1), WHITE, 0.3, 0.2),
        createStrokeLayer(createBrushPath(shape, 1000), SHADE, 0.3, 0.1),
      ]
    : [];
  return [
    { path: shape.outlinePath },
    ...createSkirtLayers(shape, {
      shade: 0.5,
      specular: 0.5,
      cornerSoftness: 3,
    }),
    {
      path: shape.topPath,
      fill: createLinearGradient(
        [top.x, top.y + top.height * 0.3],
        [top.x + top.width, top.y + top.height * 0.7],
        [
          [0, SHADE, 0.2],
          [0.12, SHADE, 0],
          [0.13, WHITE, 0],
          [0.3, WHITE, 0.55],
          [0.58, WHITE, 0],
          [0.59, SHADE, 0],
          [0.76, SHADE, 0.22],
          [0.9, SHADE, 0],
          [0.91, WHITE, 0],
          [1, WHITE, 0.3],
        ],
      ),
    },
    ...brushing,
    createStrokeLayer(
      shape.topPath,
      createLinearGradient(topLeft, bottomRight, [
        [0, WHITE, 0.95],
        [0.5, WHITE, 0.25],
        [1, WHITE, 0.85],
      ]),
      1.8,
    ),
  ];
}

/** Soft and rounded, lit from within, with trapped bubbles. */
export function createJellyLayers(shape: CapShape): Layer[] {
  const { top, outlinePath } = shape;
  const right = top.x + top.width;
  const bottom = top.y + top.height;
  const bubblesPath =
    createCirclePath([right - 12, bottom - 15], 2.6) +
    createCirclePath([right - 8, bottom - 23], 1.4) +
    createCirclePath([right - 19, bottom - 9], 1.1);
  return [
    { path: outlinePath },
    {
      path: outlinePath,
      fill: createRadialGradient([52, 66], 68, [
        [0, WHITE, 0.42],
        [0.52, WHITE, 0],
        [0.53, SHADE, 0],
        [1, SHADE, 0.3],
      ]),
      stroke: createVerticalGradient(0, CAP_BASE.bottom, [
        [0, WHITE, 0.7],
        [1, WHITE, 0.3],
      ]),
      strokeWidth: 1.2,
    },
    {
      path: shape.skirtPath,
      fill: createVerticalGradient(top.y, CAP_BASE.bottom, [
        [0, SHADE, 0],
        [0.75, SHADE, 0.17],
        [0.9, SHADE, 0.04],
        [0.91, WHITE, 0],
        [1, WHITE, 0.36],
      ]),
    },
    {
      path: createRectPath(insetRect(top, 0.5)),
      fill: createVerticalGradient(top.y, bottom, [
        [0, WHITE, 0.3],
        [0.35, WHITE, 0],
        [1, WHITE, 0.2],
      ]),
    },
    createStrokeLayer(bubblesPath, WHITE, 0.8, 0.7),
    createGlintLayer(shape, 4.6),
  ];
}
