import type { CaseType } from '../../../domain/design';
import type { CaseGeometry } from '../../../domain/keyboardLayout';
import { CASE_FINISHES, type CaseShape } from './caseFinishes';
import {
  createLinearGradient,
  createRectPath,
  createStrokeLayer,
  createVerticalGradient,
  insetRect,
  SHADE,
  WHITE,
  type Layer,
} from './layers';

export const CASE_RADIUS_UNITS = 32;

function createCaseShape(geometry: CaseGeometry): CaseShape {
  const { width, faceHeight, depth, bezelWidth } = geometry;
  const outer = { x: 0, y: 0, width, height: faceHeight };
  // The inset keeps the rim stroke inside the SVG viewport.
  const face = insetRect({ ...outer, radius: CASE_RADIUS_UNITS }, 1);
  return { face, plate: insetRect(face, bezelWidth - 1), depth };
}

/** The front wall: the area swept by the lower edge of the face over `depth`. */
function createWallPath({ face, depth }: CaseShape): string {
  const { x, y, width, height, radius } = face;
  const arc = `a${radius} ${radius} 0 0`;
  const straightWidth = width - 2 * radius;
  return (
    `M${x} ${y + height - radius}v${depth}` +
    `${arc} 0 ${radius} ${radius}h${straightWidth}${arc} 0 ${radius} ${-radius}v${-depth}` +
    `${arc} 1 ${-radius} ${radius}h${-straightWidth}${arc} 1 ${-radius} ${-radius}Z`
  );
}

export function createCaseLayers(
  caseType: CaseType,
  geometry: CaseGeometry,
): Layer[] {
  const finish = CASE_FINISHES[caseType];
  const shape = createCaseShape(geometry);
  const { face, plate } = shape;
  const facePath = createRectPath(face);
  const platePath = createRectPath(plate);
  const wallPath = createWallPath(shape);
  const cornerOffset = face.radius / face.width;
  return [
    { path: wallPath, fill: finish.wallColor },
    {
      path: wallPath,
      fill: createLinearGradient(
        [0, 0],
        [face.width, 0],
        [
          [0, SHADE, 0.2],
          [cornerOffset, SHADE, 0],
          [1 - cornerOffset, SHADE, 0.08],
          [1, SHADE, 0.32],
        ],
      ),
    },
    {
      path: facePath,
      fill: createLinearGradient(
        [0, 0],
        [face.width, face.height],
        finish.faceStops,
      ),
    },
    ...finish.createDetailLayers(shape),
    createStrokeLayer(facePath, WHITE, 1.5, finish.rimOpacity),
    { path: platePath, fill: finish.plateColor },
    {
      path: platePath,
      // The bezel casts a shadow on the far edge of the plate.
      fill: createVerticalGradient(plate.y, plate.y + 16, [
        [0, SHADE, 0.45],
        [1, SHADE, 0],
      ]),
      stroke: createVerticalGradient(plate.y, plate.y + plate.height, [
        [0, WHITE, finish.rimOpacity * 0.25],
        [1, WHITE, finish.rimOpacity],
      ]),
      strokeWidth: 1.2,
    },
  ];
}
