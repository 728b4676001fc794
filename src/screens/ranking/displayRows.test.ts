import { formatNextGoal, formatPeriod } from './displayRows';

const ROWS = [90, 50, 50, 20].map((score, index) => ({
  rank: index + 1,
  name: 'Ada',
  score,
}));
const WEEKLY = { id: 'weekly', week: '2027-03-08', rows: ROWS };

it.each([
  [ROWS[0], 'You’re in the lead'],
  [ROWS[1], '41 more for #1'],
  [ROWS[3], '31 more for #2'],
  [{ rank: 250, name: 'Ada', score: 5 }, '16 more for #4'],
  [null, 'Tap any key to get a rank'],
])('states the next goal for the own row %j', (ownRow, expectedText) => {
  expect(formatNextGoal({ ...WEEKLY, ownRow })).toBe(expectedText);
});

it.each([
  ['2027-03-08', 'This week · 7 days left'],
  ['2027-03-14', 'This week · last day'],
  ['2027-03-15', 'Week of 8 March'],
])('names the period of a cached week on %s', (today, expectedText) => {
  expect(formatPeriod(WEEKLY, today)).toBe(expectedText);
});
