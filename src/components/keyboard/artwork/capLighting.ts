import { KEY_UNITS } from '../../../domain/keyboardLayout';
import { CAP_BASE, type CapShape } from './capShape';
import {
  createLinearGradient,
  createVerticalGradient,
  SHADE,
  WHITE,
  type GradientStop,
  type Layer,
} from './layers';

/** How a surface responds to the light, which comes from the upper left. Values are opacities. */
export interface Lighting {
  /** Darkness of the front wall. */
  shade: number;
  /** Brightness of the two front corners. */
  specular: number;
  /** Width of the transition at those corners, in artwork units. */
  cornerSoftness: number;
}

/** Shades one side wall with a gradient perpendicular to its slanted front corner. */
function createSideWallLayer(
  { top, skirtPath, baseRadius }: CapShape,
  side: 'left' | 'right',
  softness: number,
  stops: readonly GradientStop[],
): Layer {
  const upperX = top.x + top.radius * 0.3;
  const upperY = top.y + top.height - top.radius * 0.3;
  const run = upperX - (CAP_BASE.left + baseRadius * 0.25);
  const rise = CAP_BASE.bottom - baseRadius * 0.25 - upperY;
  const scale = softness / Math.hypot(run, rise);
  const mirrorX = (x: number): number => (side === 'left' ? x : KEY_UNITS - x);
  return {
    path: skirtPath,
    fill: createLinearGradient(
      [mirrorX(upperX - rise * scale), upperY - run * scale],
      [mirrorX(upperX + rise * scale), upperY + run * scale],
      stops,
    ),
  };
}

export function createSkirtLayers(
  shape: CapShape,
  { shade, specular, cornerSoftness }: Lighting,
): Layer[] {
  return [
    {
      path: shape.skirtPath,
      fill: createVerticalGradient(0, CAP_BASE.bottom, [
        [0, SHADE, shade * 0.25],
        [0.65, SHADE, shade * 0.5],
        [0.94, SHADE, shade * 0.85],
        [1, SHADE, shade * 1.4],
      ]),
    },
    createSideWallLayer(shape, 'left', cornerSoftness, [
      [0, WHITE, 0.16],
      [0.4, WHITE, 0.16 + specular],
      [1, WHITE, 0],
    ]),
    createSideWallLayer(shape, 'right', cornerSoftness, [
      [0, SHADE, shade * 0.6],
      [0.55, SHADE, shade * 0.1],
      [0.56, WHITE, specular * 0.1],
      [0.72, WHITE, specular * 0.45],
      [1, WHITE, 0],
    ]),
  ];
}

/** The concave top face: its far slope is in shade and its near slope faces the light. */
export function createDishLayer(
  { top, topPath }: CapShape,
  rimOpacity: number,
): Layer {
  const bottom = top.y + top.height;
  return {
    path: topPath,
    fill: createLinearGradient(
      [top.x + top.width * 0.3, top.y],
      [top.x + top.width * 0.7, bottom],
      [
        [0, SHADE, 0.13],
        [0.42, SHADE, 0],
        [0.43, WHITE, 0],
        [1, WHITE, 0.22],
      ],
    ),
    stroke: createVerticalGradient(top.y, bottom, [
      [0, WHITE, rimOpacity * 0.8],
      [0.5, WHITE, rimOpacity * 0.3],
      [1, WHITE, rimOpacity],
    ]),
    strokeWidth: 1.2,
  };
}
