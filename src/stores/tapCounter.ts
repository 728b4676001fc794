import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DateKey } from '../domain/calendar';
import type { DailyTaps } from '../domain/records';
import type { Collection } from './persistence/collection';
import type { Database } from './persistence/database';
import type { TodayStore } from './todayStore';

const FLUSH_DELAY_MS = 1000;

export interface TapTotals {
  todayTaps: number;
  lifetimeTaps: number;
}

export interface TapCounter {
  /** Changes on every tap. Subscribe from leaf components of the visible screen only. */
  liveStore: StoreApi<TapTotals>;
  /** Changes on each flush, at most once a second. */
  flushedStore: StoreApi<TapTotals>;
  /** Counts one tap in memory and schedules a flush. */
  addTap(): void;
  /** Writes the pending counts. Counts that fail to write stay pending. */
  flushTaps(): void;
  discardPendingTaps(): void;
}

export function createTapCounter(
  database: Database,
  dailyTaps: Collection<DailyTaps>,
  today: TodayStore,
): TapCounter {
  const pendingTaps = new Map<DateKey, number>();
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  function getTapsOnDate(date: DateKey): number {
    return (dailyTaps.get(date)?.taps ?? 0) + (pendingTaps.get(date) ?? 0);
  }

  function computeTotals(): TapTotals {
    const counts = [
      ...dailyTaps.list().map(day => day.taps),
      ...pendingTaps.values(),
    ];
    return {
      todayTaps: getTapsOnDate(today.store.getState()),
      lifetimeTaps: counts.reduce((total, taps) => total + taps, 0),
    };
  }

  const liveStore = createStore(computeTotals);
  const flushedStore = createStore(liveStore.getState);

  function recomputeTotals(): void {
    liveStore.setState(computeTotals());
    flushedStore.setState(liveStore.getState());
  }
  today.store.subscribe(recomputeTotals);
  database.subscribeToReload(recomputeTotals);

  function flushTaps(): void {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    for (const date of pendingTaps.keys()) {
      if (dailyTaps.put({ date, taps: getTapsOnDate(date) })) {
        pendingTaps.delete(date);
      }
    }
    flushedStore.setState(liveStore.getState(), true);
  }

  return {
    liveStore,
    flushedStore,
    addTap: () => {
      const date = today.refreshDate();
      pendingTaps.set(date, (pendingTaps.get(date) ?? 0) + 1);
      liveStore.setState(({ todayTaps, lifetimeTaps }) => ({
        todayTaps: todayTaps + 1,
        lifetimeTaps: lifetimeTaps + 1,
      }));
      flushTimer ??= setTimeout(flushTaps, FLUSH_DELAY_MS);
    },
    flushTaps,
    discardPendingTaps: () => {
      pendingTaps.clear();
      recomputeTotals();
    },
  };
}
