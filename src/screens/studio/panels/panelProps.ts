import type { CapFaceProps } from '../../../components/keyboard/CapFace';
import { CAP_COLORS } from '../../../data/palettes';
import type { DesignContent } from '../../../domain/designEdits';
import type { KeySelection } from '../../../domain/keySelection';

export interface PanelProps {
  design: DesignContent;
  selection: KeySelection;
  onSelectionChange: (selection: KeySelection) => void;
}

/** The look of one key of `design`, for a swatch. */
export function getKeycapProps(
  { capColors, material, heightMm }: DesignContent,
  keyIndex = 0,
): Omit<CapFaceProps, 'size'> {
  const color = capColors[keyIndex] ?? CAP_COLORS[0].hex;
  return { color, material, heightMm };
}
