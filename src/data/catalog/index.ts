import type { Design } from '../../domain/design';
import { defineDesign } from './defineDesign';
import { FEATURED_DESIGNS } from './featured';

/** Every bundled design, in Gallery order. */
export const CATALOG: readonly Design[] = FEATURED_DESIGNS.map(defineDesign);

const DESIGNS_BY_ID = new Map(CATALOG.map(design => [design.id, design]));

export function findCatalogDesign(id: string): Design | undefined {
  return DESIGNS_BY_ID.get(id);
}
