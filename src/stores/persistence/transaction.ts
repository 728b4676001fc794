import { z } from 'zod';
import { parseJson } from '../../domain/json';
import type { KeyValueStorage } from '../../services/storage';

const UNDO_LOG_KEY = 'undoLog';

/** The previous text of each key; null when the key did not exist. */
const undoLogSchema = z.array(z.tuple([z.string(), z.string().nullable()]));

/** Undoes a transaction that failed or that the OS interrupted. Does nothing otherwise. */
export function rollBackTransaction(storage: KeyValueStorage): void {
  const text = storage.getString(UNDO_LOG_KEY);
  if (text === undefined) {
    return;
  }
  const undoLog = parseJson(text, undoLogSchema) ?? [];
  // Removals come first because they free the space that the restores need.
  undoLog
    .filter(([, previousText]) => previousText === null)
    .forEach(([key]) => storage.remove(key));
  for (const [key, previousText] of undoLog) {
    if (previousText !== null && storage.getString(key) !== previousText) {
      storage.set(key, previousText);
    }
  }
  storage.remove(UNDO_LOG_KEY);
}

/** Writes every entry, or throws and leaves the storage as it was. */
export function writeTransaction(
  storage: KeyValueStorage,
  entries: readonly (readonly [string, string])[],
): void {
  const undoLog = entries.map(([key]) => [key, storage.getString(key) ?? null]);
  storage.set(UNDO_LOG_KEY, JSON.stringify(undoLog));
  try {
    entries.forEach(([key, text]) => storage.set(key, text));
  } catch (error) {
    rollBackTransaction(storage);
    throw error;
  }
  storage.remove(UNDO_LOG_KEY);
}
