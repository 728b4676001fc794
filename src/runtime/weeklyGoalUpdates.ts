import { type DateKey, getWeekStart, MONDAY } from '../domain/calendar';
import { computeWeeklyGoal } from '../domain/weeklyGoal';
import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import type { Runtime } from './createRuntime';

/** Recomputes the goal on the first open on or after each Monday, and after an import or "delete all". */
export function startWeeklyGoalUpdates({
  dailyTaps,
  database,
  settings,
  tapCounter,
  today,
}: Runtime): Unsubscribe {
  const getMonday = (): DateKey => getWeekStart(today.store.getState(), MONDAY);

  function recomputeGoal(): void {
    tapCounter.flushTaps();
    const weeklyGoalDate = getMonday();
    const weeklyGoal = computeWeeklyGoal(
      dailyTaps.store.getState().items,
      weeklyGoalDate,
    );
    settings.set({ ...settings.get(), weeklyGoal, weeklyGoalDate });
  }

  function recomputeGoalInNewWeek(): void {
    if (settings.get().weeklyGoalDate !== getMonday()) {
      recomputeGoal();
    }
  }

  recomputeGoalInNewWeek();
  return combineSubscriptions(
    today.store.subscribe(recomputeGoalInNewWeek),
    database.subscribeToReload(recomputeGoal),
  );
}
