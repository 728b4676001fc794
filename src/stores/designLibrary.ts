import { CATALOG, findCatalogDesign } from '../data/catalog';
import { getFirstUnlockedPick } from '../domain/dailyPicks';
import { toDateKey } from '../domain/calendar';
import type { Design } from '../domain/design';
import { createLocalId } from '../domain/random';
import { MAX_RECENT_COUNT, type Recent } from '../domain/records';
import { isUnlocked } from '../domain/unlocking';
import type { Services } from '../services/services';
import type { TapCounter } from './tapCounter';
import type { UserStores } from './userStores';

/** The catalog and the user's designs, with their favourites and recents. */
export interface DesignLibrary {
  findDesign(id: string): Design | undefined;
  /** User designs, newest first, then the catalog. */
  listDesigns(): Design[];
  /** Most recently added first. */
  listFavorites(): Design[];
  /** Most recently opened first. */
  listRecents(): Design[];
  isDesignUnlocked(design: Design): boolean;
  /** The first unlocked daily pick, or the first unlocked catalog design when every pick is locked. */
  getFeaturedPick(): Design;
  /** The last design opened, else the featured pick. */
  getCurrentDesign(): Design;
  /** Returns an unsaved user design with the content of `design` and a new id. */
  createCopy(design: Design): Design;
  /** Saves a user design, or a new copy of a catalog design. Returns null when the write fails. */
  saveDesign(design: Design): Design | null;
  deleteDesign(id: string): void;
  toggleFavorite(id: string): void;
  addRecent(id: string): void;
}

/** Sorts by an ISO 8601 UTC timestamp, which orders chronologically as a string. */
function sortNewestFirst<Item>(
  items: Item[],
  getTimestamp: (item: Item) => string,
): Item[] {
  return items.sort((left, right) =>
    getTimestamp(left) < getTimestamp(right) ? 1 : -1,
  );
}

export function createDesignLibrary(
  { designs, favorites, recents }: UserStores,
  tapCounter: TapCounter,
  { clock, random }: Pick<Services, 'clock' | 'random'>,
): DesignLibrary {
  const getTimestamp = (): string => clock.getDate().toISOString();
  const findDesign = (id: string): Design | undefined =>
    findCatalogDesign(id) ?? designs.get(id);
  const findDesigns = (references: { designId: string }[]): Design[] =>
    references.flatMap(({ designId }) => findDesign(designId) ?? []);
  const isDesignUnlocked = (design: Design): boolean =>
    isUnlocked(design, tapCounter.liveStore.getState().lifetimeTaps);
  const listRecentRecords = (): Recent[] =>
    sortNewestFirst(recents.list(), recent => recent.openedAt);
  const listRecents = (): Design[] =>
    findDesigns(listRecentRecords()).slice(0, MAX_RECENT_COUNT);

  function getFeaturedPick(): Design {
    return getFirstUnlockedPick(
      CATALOG,
      toDateKey(clock.getDate()),
      tapCounter.liveStore.getState().lifetimeTaps,
    );
  }

  function createCopy(design: Design): Design {
    const timestamp = getTimestamp();
    const id = createLocalId(random, clock.getDate());
    return {
      ...design,
      id,
      isCatalog: false,
      unlockTaps: 0,
      createdAt: timestamp,
      updatedAt: timestamp,
    };
  }

  return {
    findDesign,
    listDesigns: () => [
      ...sortNewestFirst(designs.list(), design => design.createdAt),
      ...CATALOG,
    ],
    listFavorites: () =>
      findDesigns(
        sortNewestFirst(favorites.list(), favorite => favorite.addedAt),
      ),
    listRecents,
    isDesignUnlocked,
    getFeaturedPick,
    getCurrentDesign: () =>
      listRecents().find(isDesignUnlocked) ?? getFeaturedPick(),
    createCopy,
    saveDesign: design => {
      const savedDesign = design.isCatalog
        ? createCopy(design)
        : { ...design, updatedAt: getTimestamp() };
      return designs.put(savedDesign) ? savedDesign : null;
    },
    deleteDesign: id => {
      favorites.remove(id);
      recents.remove(id);
      designs.remove(id);
    },
    toggleFavorite: id => {
      if (favorites.get(id)) {
        favorites.remove(id);
      } else {
        favorites.put({ designId: id, addedAt: getTimestamp() });
      }
    },
    addRecent: id => {
      // The new record must sort first even after the user sets the clock back.
      const newestTime =
        Date.parse(listRecentRecords()[0]?.openedAt ?? '') || 0;
      const openedAt = new Date(
        Math.max(clock.getDate().getTime(), newestTime + 1),
      );
      recents.put({ designId: id, openedAt: openedAt.toISOString() });
      listRecentRecords()
        .slice(MAX_RECENT_COUNT)
        .forEach(recent => recents.remove(recent.designId));
    },
  };
}
