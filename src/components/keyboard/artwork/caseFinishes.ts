import type { CaseType } from '../../../domain/design';
import {
  createCirclePath,
  createRectPath,
  createStrokeLayer,
  getCornerInset,
  insetRect,
  sampleNoise,
  SHADE,
  WHITE,
  type GradientStop,
  type Layer,
  type RoundedRect,
} from './layers';

export interface CaseShape {
  face: RoundedRect;
  /** The recess that holds the keys. */
  plate: RoundedRect;
  depth: number;
}

interface CaseFinish {
  /** From the top-left corner of the face to its bottom-right corner. */
  faceStops: readonly GradientStop[];
  wallColor: string;
  plateColor: string;
  rimOpacity: number;
  /** Drawn over the face and the wall, under the plate. */
  createDetailLayers(shape: CaseShape): Layer[];
}

const GRAIN_SPACING_UNITS = 4.2;
const SCREW_INSET_UNITS = 14.5;

/** A line along the front wall at `depthRatio` (0 at the face, 1 at the bottom). */
function createSeamPath(
  { face, depth }: CaseShape,
  depthRatio: number,
): string {
  const { x, y, width, height, radius } = face;
  const arc = `a${radius} ${radius} 0 0 0`;
  return (
    `M${x} ${y + height - radius + depth * depthRatio}` +
    `${arc} ${radius} ${radius}h${width - 2 * radius}${arc} ${radius} ${-radius}`
  );
}

function createGrainPath({ face }: CaseShape, seed: number): string {
  const area = insetRect(face, 2);
  const lineCount = Math.floor(area.height / GRAIN_SPACING_UNITS);
  return Array.from({ length: lineCount }, (_, index) => {
    const noise = sampleNoise(seed + index);
    const y = area.y + (index + noise) * GRAIN_SPACING_UNITS;
    const inset = getCornerInset(area, y);
    const length = area.width - 2 * inset;
    const bend = 5 * Math.sin(index * 0.45 + seed) + 3 * (noise - 0.5);
    return `M${area.x + inset} ${y}c${length * 0.3} ${bend} ${length * 0.6} ${-bend} ${length} 0`;
  }).join('');
}

function createScrewLayers({ face }: CaseShape, color: string): Layer[] {
  const { x, y, width, height } = insetRect(face, SCREW_INSET_UNITS - 1);
  const centers = [
    [x, y],
    [x + width, y],
    [x, y + height],
    [x + width, y + height],
  ] as const;
  const createCircles = (radius: number): string =>
    centers.map(center => createCirclePath(center, radius)).join('');
  return [
    { path: createCircles(3.4), fill: color, stroke: WHITE, strokeWidth: 0.5 },
    { path: createCircles(1.4), fill: SHADE, opacity: 0.6 },
  ];
}

function createBevelLayer({ face }: CaseShape, opacity: number): Layer {
  const path = createRectPath(insetRect(face, 3.5));
  return createStrokeLayer(path, WHITE, 3, opacity);
}

export const CASE_FINISHES: Record<CaseType, CaseFinish> = {
  plastic: {
    faceStops: [
      [0, '#FAF6EE', 1],
      [1, '#E4DDD0', 1],
    ],
    wallColor: '#C4BBAE',
    plateColor: '#3D3746',
    rimOpacity: 0.8,
    createDetailLayers: shape => [
      createStrokeLayer(createSeamPath(shape, 0.6), SHADE, 0.8, 0.25),
      createBevelLayer(shape, 0.3),
    ],
  },
  aluminum: {
    faceStops: [
      [0, '#F1F4F8', 1],
      [0.28, '#B6BDCB', 1],
      [0.5, '#EDF0F5', 1],
      [0.76, '#A3ABBB', 1],
      [1, '#CDD3DE', 1],
    ],
    wallColor: '#858C9E',
    plateColor: '#2B2B3A',
    rimOpacity: 0.95,
    createDetailLayers: shape => [
      createStrokeLayer(createSeamPath(shape, 0.55), '#E3BE72', 1.8),
      ...createScrewLayers(shape, '#8A92A3'),
    ],
  },
  wood: {
    faceStops: [
      [0, '#D3A06A', 1],
      [0.5, '#BC834C', 1],
      [1, '#A56C3A', 1],
    ],
    wallColor: '#7F4F2B',
    plateColor: '#33221F',
    rimOpacity: 0.3,
    createDetailLayers: shape => [
      createStrokeLayer(
        createGrainPath(shape, 1) +
          createSeamPath(shape, 0.35) +
          createSeamPath(shape, 0.7),
        '#55290E',
        0.8,
        0.3,
      ),
      createStrokeLayer(createGrainPath(shape, 500), '#F5D3A3', 1.3, 0.18),
    ],
  },
  acrylic: {
    faceStops: [
      [0, '#FFC9E8', 0.88],
      [0.5, '#CDB8FF', 0.82],
      [1, '#A9E4FF', 0.88],
    ],
    wallColor: 'rgba(168, 142, 226, 0.82)',
    plateColor: 'rgba(56, 38, 98, 0.76)',
    rimOpacity: 0.85,
    createDetailLayers: shape => [
      createStrokeLayer(
        [1 / 3, 2 / 3, 1].map(ratio => createSeamPath(shape, ratio)).join(''),
        WHITE,
        0.9,
        0.55,
      ),
      createBevelLayer(shape, 0.28),
      ...createScrewLayers(shape, '#F3EEFF'),
    ],
  },
  clear: {
    faceStops: [
      [0, WHITE, 0.34],
      [0.2, WHITE, 0.1],
      [0.3, WHITE, 0.28],
      [0.36, WHITE, 0.08],
      [0.8, WHITE, 0.1],
      [1, WHITE, 0.28],
    ],
    wallColor: 'rgba(200, 210, 240, 0.24)',
    plateColor: 'rgba(20, 16, 44, 0.5)',
    rimOpacity: 0.75,
    createDetailLayers: shape => [
      createStrokeLayer(createSeamPath(shape, 1), WHITE, 1.1, 0.45),
      createBevelLayer(shape, 0.12),
      ...createScrewLayers(shape, '#D9B866'),
    ],
  },
};
