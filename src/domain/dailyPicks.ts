import type { DateKey } from './calendar';
import type { Design } from './design';
import { createSeededRandom, shuffleItems } from './random';
import { isUnlocked } from './unlocking';

const DAILY_PICK_COUNT = 6;

/** The same `date` always gives the same picks, whatever the order of `catalog`. Locked picks come last. */
export function getDailyPicks(
  catalog: readonly Design[],
  date: DateKey,
): Design[] {
  const random = createSeededRandom(Number(date.replaceAll('-', '')));
  const sortedCatalog = [...catalog].sort((left, right) =>
    left.id < right.id ? -1 : 1,
  );
  return shuffleItems(random, sortedCatalog)
    .slice(0, DAILY_PICK_COUNT)
    .sort((left, right) => left.unlockTaps - right.unlockTaps);
}

/** The first unlocked pick of `date`, or the first unlocked design of `catalog` when every pick is locked. */
export function getFirstUnlockedPick(
  catalog: readonly Design[],
  date: DateKey,
  lifetimeTaps: number,
): Design {
  const design = [...getDailyPicks(catalog, date), ...catalog].find(candidate =>
    isUnlocked(candidate, lifetimeTaps),
  );
  if (!design) {
    throw new Error('catalog has no design with unlockTaps 0');
  }
  return design;
}
