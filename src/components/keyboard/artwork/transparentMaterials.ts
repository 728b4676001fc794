import { createDishLayer, createSkirtLayers } from './capLighting';
import { CAP_BASE, type CapShape } from './capShape';
import {
  createPolygonPath,
  createRectPath,
  createStrokeLayer,
  createVerticalGradient,
  insetRect,
  SHADE,
  WHITE,
  type Layer,
} from './layers';

/** Two diagonal reflections across the upper-left corner of the top face. */
function createStreakLayer({ top }: CapShape, opacity: number): Layer {
  const left = top.x + 1;
  const upper = top.y + 1;
  const createBand = (start: number, end: number): string =>
    createPolygonPath(
      [left + start, upper],
      [left + end, upper],
      [left, upper + end],
      [left, upper + start],
    );
  return {
    path: createBand(15, 28) + createBand(33, 37),
    fill: WHITE,
    opacity,
  };
}

/** The switch under a transparent cap. The stem sits below the legend. */
function createSwitchLayers({ top }: CapShape): Layer[] {
  const housing = { x: 21, y: 20, width: 58, height: 70, radius: 8 };
  const stemY = Math.min(top.y + top.height + 8, 78);
  const stem = { x: 38, y: stemY - 7.5, width: 24, height: 15, radius: 4 };
  return [
    { path: createRectPath(housing), fill: SHADE, opacity: 0.17 },
    createStrokeLayer(createRectPath(housing), WHITE, 0.9, 0.3),
    {
      path: createRectPath(stem),
      opacity: 0.6,
      stroke: WHITE,
      strokeWidth: 0.8,
    },
    createStrokeLayer(`M45 ${stemY}h10M50 ${stemY - 4}v8`, SHADE, 2.6, 0.4),
  ];
}

/** Thick tinted glass. It is drawn opaque, so LED light shows only around it. */
export function createGlassLayers(shape: CapShape): Layer[] {
  const { top, outlinePath } = shape;
  const cavity = { x: 15, y: 24, width: 70, height: 64, radius: 10 };
  return [
    { path: outlinePath },
    {
      path: createRectPath(cavity),
      fill: createVerticalGradient(cavity.y, cavity.y + cavity.height, [
        [0, SHADE, 0.03],
        [1, SHADE, 0.26],
      ]),
      stroke: createVerticalGradient(cavity.y, cavity.y + cavity.height, [
        [0, WHITE, 0.08],
        [1, WHITE, 0.6],
      ]),
      strokeWidth: 1.4,
    },
    ...createSkirtLayers(shape, {
      shade: 0.22,
      specular: 0.45,
      cornerSoftness: 3,
    }),
    createDishLayer(shape, 0.95),
    createStrokeLayer(createRectPath(insetRect(top, 3)), WHITE, 0.7, 0.28),
    createStreakLayer(shape, 0.4),
    createStrokeLayer(outlinePath, WHITE, 1.3, 0.65),
  ];
}

/** Cut like a gemstone: a flat table inside facets that split the light. */
export function createCrystalLayers(shape: CapShape): Layer[] {
  const { top, outlinePath } = shape;
  const left = top.x + 1;
  const right = top.x + top.width - 1;
  const upper = top.y + 1;
  const lower = top.y + top.height - 1;
  const middle = (upper + lower) / 2;
  const baseY = CAP_BASE.bottom - 1;
  const bevel = 11;
  const table = createPolygonPath(
    [50, upper],
    [right - bevel, upper + bevel],
    [right, middle],
    [right - bevel, lower - bevel],
    [50, lower],
    [left + bevel, lower - bevel],
    [left, middle],
    [left + bevel, upper + bevel],
  );
  const lightFacets =
    createPolygonPath(
      [left, upper],
      [50, upper],
      [left + bevel, upper + bevel],
    ) +
    createPolygonPath(
      [right, lower],
      [50, lower],
      [right - bevel, lower - bevel],
    ) +
    createPolygonPath([left, lower], [28, baseY], [6, baseY]) +
    createPolygonPath([50, lower], [72, baseY], [28, baseY]);
  const cyanFacets =
    createPolygonPath(
      [left, upper],
      [left, middle],
      [left + bevel, upper + bevel],
    ) +
    createPolygonPath(
      [left, lower],
      [50, lower],
      [left + bevel, lower - bevel],
    ) +
    createPolygonPath(
      [right, upper],
      [right, middle],
      [right - bevel, upper + bevel],
    ) +
    createPolygonPath([right, lower], [72, baseY], [94, baseY]);
  const pinkFacets =
    createPolygonPath(
      [right, upper],
      [50, upper],
      [right - bevel, upper + bevel],
    ) +
    createPolygonPath(
      [right, lower],
      [right, middle],
      [right - bevel, lower - bevel],
    ) +
    createPolygonPath([left, lower], [50, lower], [28, baseY]);
  const sparkle = `M${right - bevel} ${upper + bevel - 7}q1 6 7 7q-6 1 -7 7q-1 -6 -7 -7q6 -1 7 -7Z`;
  return [
    { path: outlinePath, opacity: 0.66 },
    ...createSkirtLayers(shape, {
      shade: 0.14,
      specular: 0.3,
      cornerSoftness: 1.5,
    }),
    {
      path: table,
      fill: createVerticalGradient(upper, lower, [
        [0, SHADE, 0.16],
        [1, SHADE, 0],
      ]),
    },
    { path: lightFacets, fill: WHITE, opacity: 0.36 },
    { path: cyanFacets, fill: '#8FF3FF', opacity: 0.36 },
    { path: pinkFacets, fill: '#FFA8EC', opacity: 0.34 },
    createStrokeLayer(
      outlinePath + shape.topPath + table + lightFacets + cyanFacets,
      WHITE,
      0.7,
      0.55,
    ),
    { path: sparkle, fill: WHITE },
  ];
}

/** Thin, lightly tinted plastic over a visible switch. */
export function createClearLayers(shape: CapShape): Layer[] {
  return [
    ...createSwitchLayers(shape),
    { path: shape.outlinePath, opacity: 0.24 },
    ...createSkirtLayers(shape, {
      shade: 0.04,
      specular: 0.3,
      cornerSoftness: 3,
    }),
    createDishLayer(shape, 0.9),
    createStreakLayer(shape, 0.26),
    createStrokeLayer(shape.outlinePath, WHITE, 1.1, 0.6),
  ];
}
