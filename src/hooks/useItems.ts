import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Collection } from '../stores/persistence/collection';

/** Every item of `collection`. The array keeps its identity until the collection changes. */
export function useItems<Item>(collection: Collection<Item>): Item[] {
  const state = useStore(collection.store);
  return useMemo(() => [...state.items.values()], [state]);
}
