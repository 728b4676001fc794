import { isWorkletFunction } from 'react-native-worklets';
import { getRippleState, LOOPING_PATTERNS } from './ledPatterns';

const KEY = { x: 1, y: 2 };
const KEY_COUNT = 16;

describe.each(Object.entries(LOOPING_PATTERNS))('%s', (_, getState) => {
  test('is a worklet', () => {
    expect(isWorkletFunction(getState)).toBe(true);
  });

  test('does not jump when the loop restarts', () => {
    expect(getState(1, KEY, KEY_COUNT).intensity).toBeCloseTo(
      getState(0, KEY, KEY_COUNT).intensity,
    );
  });

  test('takes a single key from dim to full intensity', () => {
    const intensities = Array.from(
      { length: 500 },
      (__, index) => getState(index / 500, { x: 0, y: 0 }, 1).intensity,
    );

    expect(Math.min(...intensities)).toBeLessThan(0.2);
    expect(Math.max(...intensities)).toBeCloseTo(1, 1);
  });
});

test('breathe lights all keys alike', () => {
  const { breathe } = LOOPING_PATTERNS;

  expect(breathe(0.3, { x: 0, y: 0 }, KEY_COUNT)).toEqual(
    breathe(0.3, KEY, KEY_COUNT),
  );
});

test('wave lights a diagonal alike and the next one differently', () => {
  const getState = (x, y) => LOOPING_PATTERNS.wave(0.3, { x, y }, KEY_COUNT);

  expect(getState(2, 0)).toEqual(getState(0, 2));
  expect(getState(2, 0)).not.toEqual(getState(2, 1));
});

test('a ripple reaches a near key before a far key', () => {
  const ripples = [{ progress: 0.13, center: { x: 0, y: 0 } }];
  const idleState = getRippleState([{ progress: 1, center: KEY }], KEY);

  expect(getRippleState(ripples, { x: 1, y: 0 }).intensity).toBeCloseTo(1);
  expect(getRippleState(ripples, { x: 3, y: 0 })).toEqual(idleState);
});
