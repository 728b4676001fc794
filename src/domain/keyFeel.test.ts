import { MATERIALS } from './design';
import {
  getHapticIntensity,
  getKeyPan,
  getKeyTravel,
  transmitsLight,
} from './keyFeel';

test.each([
  [1, 0.4],
  [5, 2],
  [12, 4.8],
])('a key of %d mm travels %d dp', (heightMm, expectedTravel) => {
  expect(getKeyTravel(heightMm)).toBeCloseTo(expectedTravel);
});

describe('getHapticIntensity', () => {
  test('scales the vibration by the height', () => {
    expect(getHapticIntensity({ vibration: 80, heightMm: 6 }, 100)).toBe(40);
  });

  test('scales by the master vibration', () => {
    expect(getHapticIntensity({ vibration: 80, heightMm: 6 }, 50)).toBe(20);
  });

  test('keeps an intensity of exactly 5', () => {
    expect(getHapticIntensity({ vibration: 60, heightMm: 1 }, 100)).toBe(5);
  });

  test('returns 0 below 5', () => {
    expect(getHapticIntensity({ vibration: 59, heightMm: 1 }, 100)).toBe(0);
  });

  test('applies the cut-off after the master vibration', () => {
    expect(getHapticIntensity({ vibration: 40, heightMm: 12 }, 10)).toBe(0);
  });
});

describe('getKeyPan', () => {
  test('centres a single key', () => {
    expect(getKeyPan(1, 0)).toBe(0);
  });

  test('spreads the columns symmetrically', () => {
    const pans = [0, 1, 2, 3, 4].map(keyIndex => getKeyPan(25, keyIndex));

    expect(pans).toEqual([-0.3, -0.15, 0, 0.15, 0.3]);
  });

  test('gives all keys of a column the same pan', () => {
    expect(getKeyPan(20, 17)).toBe(getKeyPan(20, 1));
  });
});

test('only crystal and clear caps transmit light', () => {
  expect(MATERIALS.filter(transmitsLight)).toEqual(['crystal', 'clear']);
});
