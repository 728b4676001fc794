import { getWeekStart, MONDAY } from '../domain/calendar';
import { computeWeeklyGoal } from '../domain/weeklyGoal';
import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import type { Runtime } from './createRuntime';

/** Recomputes the goal on the first open on or after each Monday. */
export function startWeeklyGoalUpdates({
  dailyTaps,
  database,
  settings,
  tapCounter,
  today,
}: Runtime): Unsubscribe {
  function updateGoal(): void {
    const monday = getWeekStart(today.store.getState(), MONDAY);
    if (settings.get().weeklyGoalDate !== monday) {
      tapCounter.flushTaps();
      const weeklyGoal = computeWeeklyGoal(
        dailyTaps.store.getState().items,
        monday,
      );
      settings.set({ ...settings.get(), weeklyGoal, weeklyGoalDate: monday });
    }
  }

  updateGoal();
  return combineSubscriptions(
    today.store.subscribe(updateGoal),
    database.subscribeToReload(updateGoal),
  );
}
