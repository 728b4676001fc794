import { subscriptionStrings } from './subscription';

test.each([
  [1, 'year', 'Subscribe for €9,99 a year'],
  [3, 'month', 'Subscribe for €9,99 every 3 months'],
])('a period of %i %s reads "%s"', (count, unit, expectedLabel) => {
  expect(subscriptionStrings.formatSubscribe('€9,99', count, unit)).toBe(
    expectedLabel,
  );
});
