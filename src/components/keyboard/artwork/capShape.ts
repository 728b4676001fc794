import {
  MAX_HEIGHT_MM,
  MIN_HEIGHT_MM,
  type Material,
} from '../../../domain/design';
import { KEY_UNITS } from '../../../domain/keyboardLayout';
import { createRectPath, type RoundedRect } from './layers';

/** A keycap seen from above and in front, inside one key cell. Lengths are artwork units. */
export interface CapShape {
  /** 0 for the lowest cap, 1 for the tallest. */
  heightRatio: number;
  top: RoundedRect;
  topPath: string;
  /** The silhouette. */
  outlinePath: string;
  /** The silhouette with the top face cut out. */
  skirtPath: string;
  baseRadius: number;
}

export const CAP_BASE = { left: 3, right: 97, bottom: 97 } as const;
const CAP_BACK_Y = 2.5;

const CORNER_RADII: Record<Material, number> = {
  pbt: 10,
  abs: 12,
  ceramic: 18,
  metal: 7,
  glass: 12,
  crystal: 4,
  jelly: 24,
  clear: 11,
};

/** A taller cap has a deeper skirt and therefore a smaller top face. */
export function createCapShape(material: Material, heightMm: number): CapShape {
  const heightRatio =
    (heightMm - MIN_HEIGHT_MM) / (MAX_HEIGHT_MM - MIN_HEIGHT_MM);
  const radius = CORNER_RADII[material];
  const topInset = 8 + 9 * heightRatio;
  const top = {
    x: topInset,
    y: CAP_BACK_Y + 0.5,
    width: KEY_UNITS - 2 * topInset,
    height: 83.5 - 21 * heightRatio,
    radius,
  };

  const { left, right, bottom } = CAP_BASE;
  const backLeft = left + 1 + 7 * heightRatio;
  const backRight = KEY_UNITS - backLeft;
  const backRadius = radius + 4;
  const baseRadius = radius + 2;
  const backCornerY = CAP_BACK_Y + backRadius;
  const baseCornerY = bottom - baseRadius;
  const outlinePath =
    `M${backLeft + backRadius} ${CAP_BACK_Y}H${backRight - backRadius}` +
    `Q${backRight - 1} ${CAP_BACK_Y} ${backRight} ${backCornerY}` +
    `L${right} ${baseCornerY}Q${right + 1} ${bottom} ${right - baseRadius} ${bottom}` +
    `H${left + baseRadius}Q${left - 1} ${bottom} ${left} ${baseCornerY}` +
    `L${backLeft} ${backCornerY}` +
    `Q${backLeft + 1} ${CAP_BACK_Y} ${backLeft + backRadius} ${CAP_BACK_Y}Z`;

  const topPath = createRectPath(top);
  return {
    heightRatio,
    top,
    topPath,
    outlinePath,
    skirtPath: outlinePath + topPath,
    baseRadius,
  };
}
