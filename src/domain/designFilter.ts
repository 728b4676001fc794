import type { Design, KeyboardSize, Material } from './design';

/** Null matches every value. */
export interface DesignFilter {
  size: KeyboardSize | null;
  material: Material | null;
}

export const EMPTY_FILTER: DesignFilter = { size: null, material: null };

export function filterDesigns(
  designs: readonly Design[],
  { size, material }: DesignFilter,
): Design[] {
  return designs.filter(
    design =>
      (size === null || design.size === size) &&
      (material === null || design.material === material),
  );
}
