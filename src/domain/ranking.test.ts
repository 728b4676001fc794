import { findImplausibility, getRankingWeek } from './ranking';

const SUBMISSION = { week: '2027-01-11', taps: 1, bestScores: { 2: 0, 3: 0 } };

it('puts a Sunday in the week of the preceding Monday', () => {
  expect(getRankingWeek('2027-01-17')).toBe('2027-01-11');
});

it('accepts a week as soon as it starts in UTC+14', () => {
  expect(
    findImplausibility(SUBMISSION, new Date('2027-01-11T00:00+14:00')),
  ).toBeNull();
});

it('refuses a week that has started in no time zone', () => {
  expect(findImplausibility(SUBMISSION, new Date('2027-01-09T12:00Z'))).toBe(
    'week 2027-01-11 has not started',
  );
});
