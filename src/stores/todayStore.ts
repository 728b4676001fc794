import { createStore, type StoreApi } from 'zustand/vanilla';
import { type DateKey, toDateKey } from '../domain/calendar';
import type { Clock } from '../services/clock';

export interface TodayStore {
  store: StoreApi<DateKey>;
  /** Reads the clock, notifies subscribers if the date changed, and returns the date. */
  refreshDate(): DateKey;
}

export function createTodayStore(clock: Clock): TodayStore {
  const store = createStore(() => toDateKey(clock.getDate()));
  return {
    store,
    refreshDate: () => {
      store.setState(toDateKey(clock.getDate()));
      return store.getState();
    },
  };
}
