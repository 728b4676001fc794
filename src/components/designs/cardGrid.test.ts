import { getColumnCount } from './cardGrid';

test.each([
  [288, 1, 2],
  [358, 1, 2],
  [992, 1, 5],
  [358, 1.3, 2],
  [358, 2, 1],
  [992, 2, 2],
])(
  'a %d dp grid at text scale %d has %d columns',
  (gridWidth, fontScale, expectedCount) => {
    expect(getColumnCount(gridWidth, fontScale)).toBe(expectedCount);
  },
);
