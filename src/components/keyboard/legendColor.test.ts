import { colord } from 'colord';
import fc from 'fast-check';
import { getLegendColor } from './legendColor';

test('a legend has a contrast of at least 4.5 with any opaque cap', () => {
  const channel = fc.nat(255);

  fc.assert(
    fc.property(fc.record({ r: channel, g: channel, b: channel }), rgb => {
      const cap = colord(rgb);

      expect(
        cap.contrast(getLegendColor(cap.toHex(), 'pbt')),
      ).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 20270111, numRuns: 500 },
  );
});

test('a legend on a pale clear cap is white, because the plate shows through', () => {
  expect(getLegendColor('#F0F4FF', 'clear')).toBe('#FFFFFF');
});
