import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database, Entry } from './database';

/** One persisted record. It returns to its default after "delete all". */
export interface StoredValue<Value> {
  store: StoreApi<Value>;
  get(): Value;
  /** Returns false and keeps the previous value when the write fails. */
  set(value: Value): boolean;
  /** Returns to the default value. */
  reset(): void;
  toEntry(value: Value): Entry;
}

export function createStoredValue<Value>(
  database: Database,
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): StoredValue<Value> {
  const loadValue = (): Value => database.read(key, schema) ?? defaultValue;
  const store = createStore(loadValue);
  database.subscribeToReload(() => store.setState(loadValue(), true));

  return {
    store,
    get: store.getState,
    set: value => {
      const isWritten = database.write(key, value);
      if (isWritten) {
        store.setState(value, true);
      }
      return isWritten;
    },
    reset: () => {
      database.remove(key);
      store.setState(defaultValue, true);
    },
    toEntry: value => [key, value],
  };
}
