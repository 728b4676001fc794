import { useStore } from 'zustand';
import type { Design } from '../domain/design';
import { useRuntime } from './useRuntime';

/** A catalog or user design; undefined when `designId` is unknown or deleted. */
export function useDesign(designId: string): Design | undefined {
  const { designs, library } = useRuntime();
  return useStore(designs.store, () => library.findDesign(designId));
}

export function useIsFavorite(designId: string): boolean {
  return useStore(useRuntime().favorites.store, ({ items }) =>
    items.has(designId),
  );
}
