import { CATALOG } from '../src/data/catalog';
import {
  type DateKey,
  listDates,
  parseDateKey,
  shiftDate,
} from '../src/domain/calendar';
import { createSeededRandom, drawIndex, drawItem } from '../src/domain/random';
import { GAME_GRIDS } from '../src/domain/records';
import type { Settings } from '../src/domain/settings';
import type { UserData } from '../src/domain/userData';
import type { KeyValueStorage } from '../src/services/storage';
import { openDatabase } from '../src/stores/persistence/database';
import {
  createUserStores,
  readUserData,
  toUserEntries,
} from '../src/stores/userStores';

export type Seed = Partial<Omit<UserData, 'settings'>> & {
  settings?: Partial<Settings>;
};

interface SampleSize {
  dayCount: number;
  designCount: number;
}

/** A history that ends on `today`. The default size stays under 20,000 lifetime taps, so some designs are locked. */
export function createSampleData(
  today: DateKey,
  { dayCount, designCount }: SampleSize = { dayCount: 30, designCount: 2 },
): Omit<UserData, 'settings'> {
  const random = createSeededRandom(1);
  const dates = listDates(shiftDate(today, 1 - dayCount), dayCount);
  const toTimestamp = (date: DateKey, offsetMs = 0): string =>
    new Date(parseDateKey(date).getTime() + offsetMs).toISOString();
  const freeDesigns = CATALOG.filter(design => design.unlockTaps === 0);

  return {
    designs: Array.from({ length: designCount }, (_, index) => ({
      ...drawItem(random, freeDesigns),
      id: `sample_${index}`,
      name: `My Board ${index + 1}`,
      isCatalog: false,
      createdAt: toTimestamp(today, index),
      updatedAt: toTimestamp(today, index),
    })),
    favorites: freeDesigns.slice(0, 4).map(({ id }, index) => ({
      designId: id,
      addedAt: toTimestamp(today, -index),
    })),
    recents: freeDesigns.slice(2, 9).map(({ id }, index) => ({
      designId: id,
      openedAt: toTimestamp(today, -index),
    })),
    dailyTaps: dates.map(date => ({ date, taps: 40 + drawIndex(random, 900) })),
    sessions: dates
      .filter((_, index) => (dayCount - index) % 5 !== 0)
      .map((date, index) => ({
        id: `sample_${index}`,
        startedAt: toTimestamp(date),
        date,
        minutes: drawItem(random, [5, 10, 15]),
        completed: true,
      })),
    gameScores: dates.map((date, index) => ({
      id: `sample_${index}`,
      grid: drawItem(random, GAME_GRIDS),
      score: 20 + drawIndex(random, 45),
      playedAt: toTimestamp(date),
    })),
  };
}

/** Adds `seed` to `storage`. An app that is already running does not see it until it restarts. */
export function writeSeed(storage: KeyValueStorage, seed: Seed): void {
  const database = openDatabase(storage, () => {
    throw new Error('writeSeed: the storage refused a write');
  });
  const stores = createUserStores(database);
  const storedData = readUserData(stores);
  const data = {
    ...storedData,
    ...seed,
    settings: { ...storedData.settings, ...seed.settings },
  };
  toUserEntries(stores, data).forEach(entry => database.write(...entry));
}
