import type { Design } from '../../domain/design';
import { defineDesign, type DesignDefinition } from './defineDesign';
import { FEATURED_DESIGNS } from './featured';
import { FOOD_DESIGNS } from './food';
import { NATURE_DESIGNS } from './nature';
import { NIGHT_DESIGNS } from './night';
import { PLAYFUL_DESIGNS } from './playful';
import { RETRO_DESIGNS } from './retro';
import { TRAVEL_DESIGNS } from './travel';
import { WORK_DESIGNS } from './work';

const THEMES = [
  NATURE_DESIGNS,
  RETRO_DESIGNS,
  FOOD_DESIGNS,
  TRAVEL_DESIGNS,
  NIGHT_DESIGNS,
  PLAYFUL_DESIGNS,
  WORK_DESIGNS,
];

/** Takes one design from each theme in turn, so that adjacent cards differ. */
function interleaveThemes(): DesignDefinition[] {
  const roundCount = Math.max(...THEMES.map(theme => theme.length));
  return Array.from({ length: roundCount }, (_, index) =>
    THEMES.flatMap(theme => theme[index] ?? []),
  ).flat();
}

/** Every bundled design, in Gallery order. Favourites and links store the ids: never change one. */
export const CATALOG: readonly Design[] = [
  ...FEATURED_DESIGNS,
  ...interleaveThemes(),
].map(defineDesign);

const DESIGNS_BY_ID = new Map(CATALOG.map(design => [design.id, design]));

export function findCatalogDesign(id: string): Design | undefined {
  return DESIGNS_BY_ID.get(id);
}
