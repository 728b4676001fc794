import type { CapFaceProps } from '../../../components/keyboard/CapFace';
import { CAP_COLORS } from '../../../data/palettes';
import type { DesignContent } from '../../../domain/designEdits';
import type { KeySelection } from '../../../domain/keySelection';

export interface PanelProps {
  design: DesignContent;
  selection: KeySelection;
  onSelectionChange: (selection: KeySelection) => void;
}

export const SWATCH_SIZE = 52;

/** The look of one key of `design`, for a swatch. */
export function getKeycapProps(
  { capColors, material, heightMm }: DesignContent,
  keyIndex = 0,
): CapFaceProps {
  const color = capColors[keyIndex] ?? CAP_COLORS[0].hex;
  return { size: SWATCH_SIZE, color, material, heightMm };
}
