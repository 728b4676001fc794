import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import type { Material } from '../../domain/design';
import { transmitsLight } from '../../domain/keyFeel';

extend([a11yPlugin]);

const LIGHT_INK = '#FFFFFF';
const MIN_CONTRAST = 4.5;

/** Returns a dark shade of `capColor` where that is legible, else white, else black. */
export function getLegendColor(capColor: string, material: Material): string {
  // The dark plate shows through these caps, whatever their tint.
  if (transmitsLight(material)) {
    return LIGHT_INK;
  }
  const cap = colord(capColor);
  const { h, s } = cap.toHsl();
  const darkInk = colord({ h, s: s * 0.45, l: 17 }).toHex();
  return (
    [darkInk, LIGHT_INK].find(ink => cap.contrast(ink) >= MIN_CONTRAST) ??
    '#000000'
  );
}
