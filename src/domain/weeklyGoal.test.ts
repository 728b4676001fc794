import { computeWeeklyGoal } from './weeklyGoal';

const MONDAY_DATE = '2027-03-08';
const createHistory = (date, taps) => new Map([[date, { date, taps }]]);

test.each([
  [0, 500],
  [1800, 500],
  [12_000, 3300],
  [12_001, 3400],
])('%d taps in four weeks give a goal of %d', (taps, expectedGoal) => {
  expect(
    computeWeeklyGoal(createHistory('2027-03-01', taps), MONDAY_DATE),
  ).toBe(expectedGoal);
});

test.each([
  ['2027-02-07', 500],
  ['2027-02-08', 3300],
  ['2027-03-07', 3300],
  ['2027-03-08', 500],
])(
  'only the four complete weeks count: taps on %s give %d',
  (date, expectedGoal) => {
    expect(computeWeeklyGoal(createHistory(date, 12_000), MONDAY_DATE)).toBe(
      expectedGoal,
    );
  },
);
