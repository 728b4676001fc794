/** @jest-environment ./testing/timeZoneEnvironment.js */
import {
  getWeekStart,
  listDates,
  MONDAY,
  shiftDate,
  timestampSchema,
  toDateKey,
} from './calendar';

test.each([
  ['America/Los_Angeles', '2027-03-09'],
  ['Asia/Seoul', '2027-03-10'],
])('an instant has the local date of %s', (timeZone, expectedDate) => {
  setTimeZone(timeZone);

  expect(toDateKey(new Date('2027-03-10T02:00:00Z'))).toBe(expectedDate);
});

test.each([
  [
    'a 23-hour day',
    'Europe/London',
    ['2027-03-27', '2027-03-28', '2027-03-29'],
  ],
  [
    'a 25-hour day',
    'Europe/London',
    ['2027-10-30', '2027-10-31', '2027-11-01'],
  ],
  [
    'a day without a midnight',
    'America/Santiago',
    ['2027-09-04', '2027-09-05', '2027-09-06'],
  ],
  [
    'the end of the year',
    'Pacific/Auckland',
    ['2026-12-30', '2026-12-31', '2027-01-01'],
  ],
  ['a leap day', 'UTC', ['2028-02-28', '2028-02-29', '2028-03-01']],
])('dates are consecutive across %s', (_, timeZone, expectedDates) => {
  setTimeZone(timeZone);

  expect(listDates(expectedDates[0], 3)).toEqual(expectedDates);
  expect(shiftDate(expectedDates[2], -2)).toBe(expectedDates[0]);
});

test.each([
  [MONDAY, '2026-12-28'],
  [0, '2027-01-03'],
  [6, '2027-01-02'],
])(
  'a week that starts on weekday %d contains Sunday 3 January from %s',
  (weekStartsOn, expectedDate) => {
    expect(getWeekStart('2027-01-03', weekStartsOn)).toBe(expectedDate);
  },
);

test('a timestamp with an offset is stored in UTC', () => {
  expect(timestampSchema.parse('2027-03-10T15:30:00+05:30')).toBe(
    '2027-03-10T10:00:00.000Z',
  );
});

test('a timestamp that is not ISO 8601 is refused', () => {
  expect(timestampSchema.safeParse('yesterday').success).toBe(false);
});
