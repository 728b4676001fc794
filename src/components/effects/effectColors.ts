import { colord } from 'colord';
import { LED_COLORS } from '../../domain/design';
import type { KeyboardAppearance } from '../keyboard/keyboardAppearance';
import { LED_PALETTES } from '../keyboard/ledColor';

export type Palette = readonly [string, ...string[]];

/** Below this difference between the largest and smallest RGB channel, a colour reads as grey. */
const MIN_CHROMA = 28;
const HUE_BUCKET_DEGREES = 24;
const MIN_PALETTE_LENGTH = 3;
const MAX_PALETTE_LENGTH = 6;
/** Gold, for a design that has only greys. */
const NEUTRAL_DESIGN_COLOR = '#FFB02E';
/** Yellows and greens are darkened and desaturated above this perceived brightness, where they glare. */
const MAX_BRIGHTNESS = 0.64;

function hasHue(color: string): boolean {
  const { r, g, b } = colord(color).toRgb();
  return Math.max(r, g, b) - Math.min(r, g, b) >= MIN_CHROMA;
}

/** A saturated mid-tone of `hue`, visible on light and dark scenes. */
function createVividColor(hue: number): string {
  const color = colord({ h: hue, s: 95, l: 64 });
  const excessBrightness = Math.max(0, color.brightness() - MAX_BRIGHTNESS);
  return color
    .darken(excessBrightness)
    .desaturate(Math.min(0.3, excessBrightness * 2))
    .toHex();
}

/** Returns 3 to 6 vivid colours with the hues of the design's LED and caps. */
export function createEffectPalette({
  led,
  capColors,
}: Pick<KeyboardAppearance, 'led' | 'capColors'>): Palette {
  const ledColors = led.on
    ? LED_PALETTES[LED_COLORS[led.color] ?? LED_COLORS[0]]
    : [];
  const huesByBucket = new Map(
    [...ledColors, ...capColors]
      .filter(hasHue)
      .map(color => colord(color).hue())
      .map(hue => [Math.round(hue / HUE_BUCKET_DEGREES), hue]),
  );
  const [mainHue = colord(NEUTRAL_DESIGN_COLOR).hue(), ...otherHues] =
    huesByBucket.values();
  if (huesByBucket.size < MIN_PALETTE_LENGTH) {
    otherHues.push(mainHue - HUE_BUCKET_DEGREES, mainHue + HUE_BUCKET_DEGREES);
  }
  return [
    createVividColor(mainHue),
    ...otherHues.slice(0, MAX_PALETTE_LENGTH - 1).map(createVividColor),
  ];
}

/** Wraps `index` around the end of `palette`. */
export function getPaletteColor(palette: Palette, index: number): string {
  return palette[index % palette.length] ?? palette[0];
}

/** The colour of the effects on one cap: its own hue, or the palette's first for a grey cap. */
export function getCapEffectColor(capColor: string, palette: Palette): string {
  return hasHue(capColor)
    ? createVividColor(colord(capColor).hue())
    : palette[0];
}

export function lightenColor(color: string, amount: number): string {
  return colord(color).lighten(amount).toHex();
}
