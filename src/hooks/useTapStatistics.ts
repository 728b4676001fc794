import {
  getTapsOnDate,
  sumWeekTaps,
  type TapHistory,
} from '../domain/statistics';
import { useRuntime } from './useRuntime';
import { useSetting } from './useSetting';
import { useStoreWhileFocused } from './useStoreWhileFocused';
import { useToday } from './useToday';

export interface TapStatistics {
  history: TapHistory;
  todayTaps: number;
  /** From the region's first day of the week. */
  weekTaps: number;
  weeklyGoal: number;
}

/** Figures from the flushed counts. They change at most once a second. */
export function useTapStatistics(): TapStatistics {
  const { dailyTaps, services } = useRuntime();
  const { items: history } = useStoreWhileFocused(
    dailyTaps.store,
    state => state,
  );
  const today = useToday();
  return {
    history,
    todayTaps: getTapsOnDate(history, today),
    weekTaps: sumWeekTaps(history, today, services.region.getFirstWeekday()),
    weeklyGoal: useSetting('weeklyGoal'),
  };
}
