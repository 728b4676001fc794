import type { DateKey } from './calendar';
import type { Design } from './design';
import { createSeededRandom, shuffleItems } from './random';

const DAILY_PICK_COUNT = 6;

/** The same `date` always gives the same picks, whatever the order of `catalog`. */
export function getDailyPicks(
  catalog: readonly Design[],
  date: DateKey,
): Design[] {
  const random = createSeededRandom(Number(date.replaceAll('-', '')));
  const sortedCatalog = [...catalog].sort((left, right) =>
    left.id < right.id ? -1 : 1,
  );
  return shuffleItems(random, sortedCatalog).slice(0, DAILY_PICK_COUNT);
}
