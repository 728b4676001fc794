import { splitGraphemes } from 'unicode-segmenter/grapheme';

export interface LegendFit {
  lines: string[];
  fontSize: number;
}

/** Upper bounds of the advance widths in the legend font, in em. The first match applies. */
const ADVANCE_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/^[ijlI' ]/, 0.36],
  [/^[frt1.,:;|!]/, 0.46],
  [/^[mwMW@%#&]/, 1.08],
  [/^[a-z]/, 0.68],
  [/^[GOQ]/, 0.88],
  [/^[A-Z]/, 0.78],
  [/^[!-~]/, 0.88],
  [/^\p{Extended_Pictographic}/u, 1.4],
];
/** Covers full-width scripts, which a system font draws. */
const FALLBACK_ADVANCE_WIDTH = 1.25;

/** A word wider than this is set on two lines, since one line would be illegible. */
const MAX_SINGLE_LINE_EM = 8.2;

function estimateWidthEm(graphemes: readonly string[]): number {
  return graphemes.reduce((total, grapheme) => {
    // NFD moves accents behind their base letter.
    const decomposed = grapheme.normalize('NFD');
    const entry = ADVANCE_WIDTHS.find(([pattern]) => pattern.test(decomposed));
    return total + (entry?.[1] ?? FALLBACK_ADVANCE_WIDTH);
  }, 0);
}

/** Returns the lines of `text` and the largest font size up to `maxFontSize` at which they fit `maxWidth`. */
export function fitLegend(
  text: string,
  maxWidth: number,
  maxFontSize: number,
): LegendFit {
  const graphemes = [...splitGraphemes(text)];
  const splitIndex = Math.ceil(graphemes.length / 2);
  const lines =
    estimateWidthEm(graphemes) > MAX_SINGLE_LINE_EM
      ? [graphemes.slice(0, splitIndex), graphemes.slice(splitIndex)]
      : [graphemes];
  const widthEm = Math.max(...lines.map(estimateWidthEm));
  return {
    lines: lines.map(line => line.join('')),
    fontSize: Math.min(maxFontSize, maxWidth / widthEm),
  };
}
