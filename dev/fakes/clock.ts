import type { Clock } from '../../src/services/clock';
import type { KeyValueStorage } from '../../src/services/storage';

const DATE_OFFSET_KEY = 'dateOffsetMs';

export interface AdjustableClock extends Clock {
  /** Moves the wall clock only, as a user changing the date does. */
  setDate(date: Date): void;
  /** Moves both clocks forward, as elapsed time does. */
  advanceTime(durationMs: number): void;
  /** The sum of every `advanceTime` call. */
  getAdvancedMs(): number;
}

/** Runs at the speed of `baseClock`. The date offset persists in `devStorage`. */
export function createAdjustableClock(
  baseClock: Clock,
  devStorage: KeyValueStorage,
): AdjustableClock {
  let dateOffsetMs = Number(devStorage.getString(DATE_OFFSET_KEY) ?? 0);
  let monotonicOffsetMs = 0;

  function setDateOffset(offsetMs: number): void {
    dateOffsetMs = offsetMs;
    devStorage.set(DATE_OFFSET_KEY, String(offsetMs));
  }

  return {
    getDate: () => new Date(baseClock.getDate().getTime() + dateOffsetMs),
    getMonotonicMs: () => baseClock.getMonotonicMs() + monotonicOffsetMs,
    setDate: date =>
      setDateOffset(date.getTime() - baseClock.getDate().getTime()),
    getAdvancedMs: () => monotonicOffsetMs,
    advanceTime: durationMs => {
      monotonicOffsetMs += durationMs;
      setDateOffset(dateOffsetMs + durationMs);
    },
  };
}
