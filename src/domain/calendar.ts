import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import { z } from 'zod';

/** A calendar date as `YYYY-MM-DD`. Keys sort chronologically as strings. */
export type DateKey = string;
export const dateKeySchema = z.iso.date();

/** An ISO 8601 instant with any offset, normalised to UTC so that timestamps sort as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(timestamp => new Date(timestamp).toISOString());

/** 0 is Sunday, as in `Date.getDay`. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;
export const MONDAY: Weekday = 1;

/** Returns the date of `instant` in the device's current time zone. */
export function toDateKey(instant: Date): DateKey {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the device's current time zone. */
export function parseDateKey(date: DateKey): Date {
  return parseISO(date);
}

export function shiftDate(date: DateKey, dayCount: number): DateKey {
  return toDateKey(addDays(parseDateKey(date), dayCount));
}

export function getWeekStart(date: DateKey, weekStartsOn: Weekday): DateKey {
  return toDateKey(startOfWeek(parseDateKey(date), { weekStartsOn }));
}

/** Returns `dayCount` consecutive dates, starting at `firstDate`. */
export function listDates(firstDate: DateKey, dayCount: number): DateKey[] {
  return Array.from({ length: dayCount }, (_, dayIndex) =>
    shiftDate(firstDate, dayIndex),
  );
}
