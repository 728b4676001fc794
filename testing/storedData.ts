import type { KeyValueStorage } from '../src/services/storage';
import { openDatabase } from '../src/stores/persistence/database';
import { createUserStores, readUserData } from '../src/stores/userStores';

/** Returns the user's data as the next launch would load it. */
export function readStoredData(storage: KeyValueStorage) {
  return readUserData(createUserStores(openDatabase(storage, () => {})));
}

/** Returns the text of every stored record, by key. */
export function readStoredTexts(storage: KeyValueStorage) {
  return Object.fromEntries(
    storage.getAllKeys().map(key => [key, storage.getString(key)]),
  );
}
