import { LED_COLORS, type LedColor } from '../../domain/design';

/** A key takes the entry at the index of its diagonal, so a palette of one lights all keys alike. */
export const LED_PALETTES: Record<LedColor, readonly [string, ...string[]]> = {
  ice: ['#38D9FF'],
  violet: ['#A06BFF'],
  rose: ['#FF5C9E'],
  amber: ['#FFB02E'],
  rainbow: ['#22D3EE', '#6C7BFF', '#D65CFF', '#FF5C8A', '#FFB02E', '#4ADE80'],
};

/** Returns the colour of the LED under `keyIndex`, for the `led.color` value `colorIndex`. */
export function getLedColor(
  colorIndex: number,
  keyIndex: number,
  columnCount: number,
): string {
  const palette = LED_PALETTES[LED_COLORS[colorIndex] ?? LED_COLORS[0]];
  const diagonalIndex =
    (keyIndex % columnCount) + Math.floor(keyIndex / columnCount);
  return palette[diagonalIndex % palette.length] ?? palette[0];
}
