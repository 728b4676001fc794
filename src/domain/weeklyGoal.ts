import { type DateKey, listDates, shiftDate } from './calendar';
import { sumTaps, type TapHistory } from './statistics';

export const MIN_WEEKLY_GOAL = 500;
const HISTORY_WEEK_COUNT = 4;
const GROWTH_PERCENT = 110;
const GOAL_STEP = 100;

/** Returns 110% of the average of the four weeks before `monday`, rounded up to a multiple of 100. */
export function computeWeeklyGoal(
  history: TapHistory,
  monday: DateKey,
): number {
  const dayCount = HISTORY_WEEK_COUNT * 7;
  const totalTaps = sumTaps(
    history,
    listDates(shiftDate(monday, -dayCount), dayCount),
  );
  // One division of integers: 3000 * 1.1 is 3300.0000000000005 and would round up to 3400.
  const stepCount = Math.ceil(
    (totalTaps * GROWTH_PERCENT) / (HISTORY_WEEK_COUNT * 100 * GOAL_STEP),
  );
  return Math.max(MIN_WEEKLY_GOAL, stepCount * GOAL_STEP);
}
