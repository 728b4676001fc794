import type { z } from 'zod';
import { parseJson } from '../../domain/json';
import { createEmitter, type Unsubscribe } from '../../services/emitter';
import type { KeyValueStorage } from '../../services/storage';
import { migrateStorage, SCHEMA_VERSION_KEY } from './migrations';
import { rollBackTransaction, writeTransaction } from './transaction';

export type Entry = readonly [key: string, value: unknown];

/** Validated JSON records over key-value storage. Writes return false on failure and never throw. */
export interface Database {
  /** Returns undefined for a missing or unreadable record. */
  read<Value>(key: string, schema: z.ZodType<Value>): Value | undefined;
  listKeys(prefix: string): string[];
  /** The raw text of each record that failed to load. */
  listUnreadableTexts(): string[];
  write(key: string, value: unknown): boolean;
  /** Writes all entries or none, then reloads every store. */
  writeAll(entries: readonly Entry[]): boolean;
  remove(key: string): void;
  /** Exempts `key` from `clear`. */
  retainKey(key: string): void;
  /** Removes every record that is not retained, then reloads every store. */
  clear(): void;
  subscribeToReload(listener: () => void): Unsubscribe;
}

export function openDatabase(
  storage: KeyValueStorage,
  onWriteError: () => void,
): Database {
  rollBackTransaction(storage);
  migrateStorage(storage);

  const reloads = createEmitter();
  const retainedKeys = new Set([SCHEMA_VERSION_KEY]);
  const unreadableTexts = new Map<string, string>();
  // Each collection lists the keys when it loads, and years of records make that slow.
  let cachedKeys: string[] | null = null;

  function listKeys(prefix: string): string[] {
    cachedKeys ??= storage.getAllKeys();
    return cachedKeys.filter(key => key.startsWith(prefix));
  }

  /** Copies an unreadable record to another key before a write replaces it. */
  function backUpUnreadableRecord(key: string): void {
    const text = unreadableTexts.get(key);
    if (text !== undefined) {
      const prefix = `unreadable/${key}/`;
      storage.set(prefix + listKeys(prefix).length, text);
      unreadableTexts.delete(key);
    }
  }

  function tryWrite(write: () => void): boolean {
    try {
      write();
      return true;
    } catch {
      onWriteError();
      return false;
    } finally {
      cachedKeys = null;
    }
  }

  function removeKey(key: string): void {
    storage.remove(key);
    cachedKeys = null;
  }

  return {
    read: (key, schema) => {
      const text = storage.getString(key);
      if (text === undefined) {
        return undefined;
      }
      const value = parseJson(text, schema);
      if (value === undefined) {
        unreadableTexts.set(key, text);
      }
      return value;
    },
    listKeys,
    listUnreadableTexts: () => [...unreadableTexts.values()],
    write: (key, value) =>
      tryWrite(() => {
        backUpUnreadableRecord(key);
        storage.set(key, JSON.stringify(value));
      }),
    writeAll: entries => {
      const isWritten = tryWrite(() => {
        entries.forEach(([key]) => backUpUnreadableRecord(key));
        writeTransaction(
          storage,
          entries.map(([key, value]) => [key, JSON.stringify(value)]),
        );
      });
      reloads.emit();
      return isWritten;
    },
    remove: removeKey,
    retainKey: key => {
      retainedKeys.add(key);
    },
    clear: () => {
      storage
        .getAllKeys()
        .filter(key => !retainedKeys.has(key))
        .forEach(removeKey);
      unreadableTexts.clear();
      reloads.emit();
    },
    subscribeToReload: reloads.subscribe,
  };
}
