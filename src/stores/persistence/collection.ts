import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database, Entry } from './database';

export interface CollectionState<Item> {
  /** Mutated in place, so that a save costs the same at any size. The state object is new after each change. */
  items: ReadonlyMap<string, Item>;
}

/** Persisted records of one kind, each under its own key. It is empty after "delete all". */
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
  const items = new Map<string, Item>();
  const store = createStore<CollectionState<Item>>(() => ({ items }));
  const toEntry = (item: Item): Entry => [prefix + getId(item), item];
  const publishChange = (): void => store.setState({ items });

  function loadItems(): void {
    items.clear();
    for (const key of database.listKeys(prefix)) {
      const item = database.read(key, schema);
      if (item !== undefined) {
        items.set(getId(item), item);
      }
    }
    publishChange();
  }
  loadItems();
  database.subscribeToReload(loadItems);

  return {
    store,
    get: id => items.get(id),
    list: () => [...items.values()],
    put: item => {
      const isWritten = database.write(...toEntry(item));
      if (isWritten) {
        items.set(getId(item), item);
        publishChange();
      }
      return isWritten;
    },
    remove: id => {
      database.remove(prefix + id);
      items.delete(id);
      publishChange();
    },
    toEntry,
  };
}
