import { format } from 'date-fns/format';
import { type DateKey, parseDateKey } from '../domain/calendar';
import type { GameGrid } from '../domain/records';
import { formatCount, formatQuantity } from './format';

export const recordsStrings = {
  today: 'Today',
  week: 'This week',
  month: 'This month',
  chartRange: 'Chart range',
  chartEmpty: 'No taps in these days. Open a keyboard and they show up here.',
  weeklyGoal: 'Weekly goal',
  dailyAverage: 'Daily average',
  listened: 'Listened',
  streak: 'Streak',
  noScore: 'Not yet',
  lifetime: 'All-time taps',
  allUnlocked: 'Every design is unlocked.',
  formatTaps: (taps: number): string => formatQuantity(taps, 'tap'),
  formatDays: (dayCount: number): string => formatQuantity(dayCount, 'day'),
  formatMinutes: (minutes: number): string => `${formatCount(minutes)} min`,
  formatBest: (grid: GameGrid): string => `Best ${grid}×${grid}`,
  formatLongDate: (date: DateKey): string =>
    format(parseDateKey(date), 'EEEE d MMMM'),
  formatShortDate: (date: DateKey): string =>
    format(parseDateKey(date), 'd MMM'),
  formatWeekday: (date: DateKey): string => format(parseDateKey(date), 'EEE'),
  formatWeekdayInitial: (date: DateKey): string =>
    format(parseDateKey(date), 'EEEEE'),
  formatGoalStatus: (weekTaps: number, goal: number): string =>
    weekTaps >= goal
      ? `You reached ${formatQuantity(goal, 'tap')}. A new goal starts on Monday.`
      : `${formatQuantity(goal - weekTaps, 'more tap')} to reach ${formatCount(goal)}. A new goal starts on Monday.`,
  formatNextUnlock: (remainingTaps: number, designCount: number): string =>
    `${formatQuantity(remainingTaps, 'more tap')} to unlock ${formatQuantity(designCount, 'design')}`,
};
