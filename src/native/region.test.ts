import { getCountry } from 'react-native-localize';
import { deviceRegion } from './region';

jest.mock('react-native-localize', () => ({ getCountry: jest.fn() }));

test.each([
  ['US', 0],
  ['GB', 1],
  ['EG', 6],
  ['ZZ', 1],
])('the week in region %s starts on weekday %d', (country, expectedWeekday) => {
  getCountry.mockReturnValue(country);

  expect(deviceRegion.getFirstWeekday()).toBe(expectedWeekday);
});
