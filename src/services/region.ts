import type { Weekday } from '../domain/calendar';

export interface Region {
  getFirstWeekday(): Weekday;
}
