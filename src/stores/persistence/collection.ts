import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database, Entry } from './database';

export interface CollectionState<Item> {
  /** Mutated in place, so that a save costs the same at any size. The state object is new after each change. */
  readonly items: ReadonlyMap<string, Item>;
}

/** Persisted records of one kind, each under its own key. They load on first use. It is empty after "delete all". */
export interface Collection<Item> {
  store: StoreApi<CollectionState<Item>>;
  get(id: string): Item | undefined;
  list(): Item[];
  /** Inserts or replaces. Returns false and changes nothing when the write fails. */
  put(item: Item): boolean;
  remove(id: string): void;
  toEntry(item: Item): Entry;
}

export function createCollection<Item>(
  database: Database,
  name: string,
  schema: z.ZodType<Item>,
  getId: (item: Item) => string,
): Collection<Item> {
  const prefix = `${name}/`;
  const toEntry = (item: Item): Entry => [prefix + getId(item), item];
  let loadedItems: Map<string, Item> | null = null;

  function loadItems(): Map<string, Item> {
    const items = database
      .listKeys(prefix)
      .flatMap(key => database.read(key, schema) ?? []);
    return new Map(items.map(item => [getId(item), item]));
  }

  function getItems(): Map<string, Item> {
    loadedItems ??= loadItems();
    return loadedItems;
  }

  const createState = (): CollectionState<Item> => ({
    get items() {
      return getItems();
    },
  });
  const store = createStore(createState);
  const publishChange = (): void => store.setState(createState(), true);

  database.subscribeToReload(() => {
    loadedItems = null;
    publishChange();
  });

  return {
    store,
    get: id => getItems().get(id),
    list: () => [...getItems().values()],
    put: item => {
      // Loading first lets the database back up an unreadable record under the same key.
      const items = getItems();
      const isWritten = database.write(...toEntry(item));
      if (isWritten) {
        items.set(getId(item), item);
        publishChange();
      }
      return isWritten;
    },
    remove: id => {
      database.remove(prefix + id);
      getItems().delete(id);
      publishChange();
    },
    toEntry,
  };
}
