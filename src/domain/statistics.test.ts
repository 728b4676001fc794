import { MONDAY } from './calendar';
import {
  countStreakDays,
  getBestScore,
  sumMonthTaps,
  sumWeekTaps,
} from './statistics';

const HISTORY = new Map(
  Object.entries({
    '2027-02-01': 1,
    '2027-02-28': 10,
    '2027-03-01': 100,
    '2027-03-02': 1000,
  }).map(([date, taps]) => [date, { date, taps }]),
);

const createSession = (date, completed = true) => ({ date, completed });

test('a Monday-start week leaves out the previous Sunday', () => {
  expect(sumWeekTaps(HISTORY, '2027-03-02', MONDAY)).toBe(1100);
});

test('a Sunday-start week includes that Sunday', () => {
  expect(sumWeekTaps(HISTORY, '2027-03-02', 0)).toBe(1110);
});

test('a short month leaves out the first days of the next', () => {
  expect(sumMonthTaps(HISTORY, '2027-02-28')).toBe(11);
});

test('a streak counts each day once, across the end of the year', () => {
  const sessions = ['2026-12-31', '2027-01-01', '2027-01-01'].map(date =>
    createSession(date),
  );

  expect(countStreakDays(sessions, '2027-01-01')).toBe(2);
});

test('a streak is alive on the day after its last session', () => {
  expect(countStreakDays([createSession('2027-03-09')], '2027-03-10')).toBe(1);
});

test('a missed day resets the streak to 0', () => {
  expect(countStreakDays([createSession('2027-03-08')], '2027-03-10')).toBe(0);
});

test('a session that ended early adds no streak day', () => {
  expect(
    countStreakDays([createSession('2027-03-10', false)], '2027-03-10'),
  ).toBe(0);
});

test('the best score is per grid', () => {
  const scores = [
    { grid: 2, score: 30 },
    { grid: 2, score: 41 },
    { grid: 3, score: 55 },
  ];

  expect(getBestScore(scores, 2)).toBe(41);
});

test('a grid without a round has no best score', () => {
  expect(getBestScore([{ grid: 2, score: 30 }], 3)).toBeNull();
});
