import {
  type DateKey,
  getWeekStart,
  listDates,
  shiftDate,
  type Weekday,
} from './calendar';
import type { DailyTaps, GameGrid, GameScore, Session } from './records';

export type TapHistory = ReadonlyMap<DateKey, DailyTaps>;

export function getTapsOnDate(history: TapHistory, date: DateKey): number {
  return history.get(date)?.taps ?? 0;
}

export function sumTaps(
  history: TapHistory,
  dates: readonly DateKey[],
): number {
  return dates.reduce((total, date) => total + getTapsOnDate(history, date), 0);
}

export function sumWeekTaps(
  history: TapHistory,
  today: DateKey,
  weekStartsOn: Weekday,
): number {
  return sumTaps(history, listDates(getWeekStart(today, weekStartsOn), 7));
}

export function sumMonthTaps(history: TapHistory, today: DateKey): number {
  const month = today.slice(0, 'YYYY-MM'.length);
  const dates = listDates(`${month}-01`, 31).filter(date =>
    date.startsWith(month),
  );
  return sumTaps(history, dates);
}

export function sumSessionMinutes(sessions: readonly Session[]): number {
  return sessions.reduce((total, session) => total + session.minutes, 0);
}

/** Counts consecutive days with a completed session, ending today or yesterday. */
export function countStreakDays(
  sessions: readonly Session[],
  today: DateKey,
): number {
  const completedDates = new Set(
    sessions.filter(session => session.completed).map(session => session.date),
  );
  let date = completedDates.has(today) ? today : shiftDate(today, -1);
  let dayCount = 0;
  while (completedDates.has(date)) {
    dayCount += 1;
    date = shiftDate(date, -1);
  }
  return dayCount;
}

/** Returns null when no round was played on `grid`. */
export function getBestScore(
  scores: readonly GameScore[],
  grid: GameGrid,
): number | null {
  return scores
    .filter(score => score.grid === grid)
    .reduce<number | null>(
      (best, { score }) => Math.max(best ?? 0, score),
      null,
    );
}
