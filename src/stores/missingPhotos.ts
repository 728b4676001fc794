import { createStore, type StoreApi } from 'zustand/vanilla';

/** File names of the photos that failed to load since launch. */
export interface MissingPhotos {
  store: StoreApi<readonly string[]>;
  addFileName(fileName: string): void;
}

export function createMissingPhotos(): MissingPhotos {
  const store = createStore<readonly string[]>(() => []);
  return {
    store,
    addFileName: fileName =>
      store.setState(fileNames => [...fileNames, fileName], true),
  };
}
