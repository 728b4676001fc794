import type { KeyValueStorage } from '../../src/services/storage';
import type { Switches } from '../switches';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: key => values.get(key),
    set: (key, value) => {
      values.set(key, value);
    },
    remove: key => {
      values.delete(key);
    },
    getAllKeys: () => [...values.keys()],
  };
}

/** Fails every write while the `storage` switch is `full`. */
export function createSwitchableStorage(
  storage: KeyValueStorage,
  switches: Switches,
): KeyValueStorage {
  return {
    getString: key => storage.getString(key),
    set: (key, value) => {
      if (switches.getState().storage === 'full') {
        throw new Error(`No space left to write key "${key}"`);
      }
      storage.set(key, value);
    },
    remove: key => storage.remove(key),
    getAllKeys: () => storage.getAllKeys(),
  };
}
