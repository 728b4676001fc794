import { colord } from 'colord';
import { CATALOG } from '../../data/catalog';
import { createEffectPalette, getCapEffectColor } from './effectColors';

const LED_OFF = { on: false, mode: 0, color: 0, brightness: 100 };

test('the first colour has the hue of the caps', () => {
  const [color] = createEffectPalette({ led: LED_OFF, capColors: ['#202060'] });

  expect(colord(color).hue()).toBe(240);
});

test('a lit LED takes priority over the caps', () => {
  const led = { ...LED_OFF, on: true, color: 2 };
  const [color] = createEffectPalette({ led, capColors: ['#202060'] });

  expect(colord(color).hue()).toBe(336);
});

test('a design with only greys gets three colours', () => {
  const palette = createEffectPalette({
    led: LED_OFF,
    capColors: ['#000000', '#FFFFFF'],
  });

  expect(new Set(palette).size).toBe(3);
});

test('every catalog palette consists of six-digit mid-tones', () => {
  for (const color of CATALOG.flatMap(createEffectPalette)) {
    expect(color).toMatch(/^#[0-9a-f]{6}$/);
    expect(colord(color).brightness()).toBeGreaterThan(0.3);
    expect(colord(color).brightness()).toBeLessThan(0.85);
  }
});

test('a grey cap uses the first colour of the palette', () => {
  expect(getCapEffectColor('#808080', ['#ff0000', '#00ff00'])).toBe('#ff0000');
});
