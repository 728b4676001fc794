import { KEYBOARD_SIZES } from './design';
import { fitKeyboard, getKeyOrigin } from './keyboardLayout';

describe.each(KEYBOARD_SIZES)('a keyboard of %d keys', size => {
  test('fills the width of a portrait box', () => {
    const layout = fitKeyboard(size, { width: 360, height: 700 });

    expect(layout.width).toBeCloseTo(360);
    expect(layout.height).toBeLessThan(700);
  });

  test('fills the height of a landscape box', () => {
    const layout = fitKeyboard(size, { width: 700, height: 360 });

    expect(layout.height).toBeCloseTo(360);
    expect(layout.width).toBeLessThan(700);
  });

  test('has equal margins left and right of its keys', () => {
    const layout = fitKeyboard(size, { width: 360, height: 700 });
    const rightEdge = getKeyOrigin(layout, size - 1).x + layout.keySize;

    expect(layout.width - rightEdge).toBeCloseTo(getKeyOrigin(layout, 0).x);
  });
});

test('25 keys are at least 44 dp wide on a 320 dp phone', () => {
  const { keySize } = fitKeyboard(25, { width: 296, height: 360 });

  expect(keySize).toBeGreaterThanOrEqual(44);
});
