import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { LEGEND_ICONS } from './legendIcons';

export const MAX_WORD_GRAPHEMES = 8;

/** Bounds storage for a grapheme that carries an unbounded number of combining marks. */
const MAX_CODE_UNITS_PER_GRAPHEME = 32;

/** Schema for one line of 1 to `maxGraphemes` user-perceived characters, in NFC. Control characters become spaces. */
export function createGraphemeTextSchema(maxGraphemes: number): z.ZodString {
  return z
    .string()
    .overwrite(text => text.replace(/\p{Cc}+/gu, ' '))
    .trim()
    .min(1)
    .max(maxGraphemes * MAX_CODE_UNITS_PER_GRAPHEME, { abort: true })
    .normalize('NFC')
    .refine(text => countGraphemes(text) <= maxGraphemes, {
      message: `Expected at most ${maxGraphemes} graphemes`,
    });
}

export const legendSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('none'), value: z.literal('') }),
  z.object({ type: z.literal('letter'), value: createGraphemeTextSchema(1) }),
  z.object({
    type: z.literal('word'),
    value: createGraphemeTextSchema(MAX_WORD_GRAPHEMES),
  }),
  z.object({ type: z.literal('icon'), value: z.enum(LEGEND_ICONS) }),
]);
export type Legend = z.infer<typeof legendSchema>;

export const EMPTY_LEGEND: Legend = { type: 'none', value: '' };
