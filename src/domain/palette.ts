import { KEY_GRIDS, type KeyboardSize } from './design';

export type PalettePattern = 'accents' | 'diagonal' | 'rows' | 'checker';

export interface Palette {
  id: string;
  name: string;
  /** For `accents`, `colors` is the base, the bottom row, and the first and last keys. */
  pattern: PalettePattern;
  colors: readonly [string, ...string[]];
}

function getColorIndex(
  { pattern, colors }: Palette,
  size: KeyboardSize,
  keyIndex: number,
): number {
  const { columnCount, rowCount } = KEY_GRIDS[size];
  const row = Math.floor(keyIndex / columnCount);
  const column = keyIndex % columnCount;
  const scaleToColors = (step: number, maxStep: number): number =>
    Math.round((step / Math.max(maxStep, 1)) * (colors.length - 1));

  switch (pattern) {
    case 'accents':
      if (keyIndex === 0 || keyIndex === size - 1) {
        return 2;
      }
      return row === rowCount - 1 ? 1 : 0;
    case 'diagonal':
      return scaleToColors(row + column, rowCount + columnCount - 2);
    case 'rows':
      return scaleToColors(row, rowCount - 1);
    case 'checker':
      return (row + column) % colors.length;
  }
}

/** Returns the colour that `palette` gives to `keyIndex` on a keyboard of `size` keys. */
export function getPaletteColor(
  palette: Palette,
  size: KeyboardSize,
  keyIndex: number,
): string {
  const colorIndex = getColorIndex(palette, size, keyIndex);
  return palette.colors[colorIndex] ?? palette.colors[0];
}
