import { z } from 'zod';
import { drawIndex, drawItem, type RandomSource } from './random';

export const MIN_NAME_LENGTH = 3;
export const MAX_NAME_LENGTH = 16;

export type NameViolation = 'too_short' | 'too_long' | 'invalid_characters';

/** The zero-width non-joiner and joiner. Persian, Kurdish and Sinhala spelling requires them. */
export const JOINER_PATTERN = /\u200c|\u200d/g;
/** Four marks or joiners on a letter cover every script and stop marks from stacking into other rows. */
const NAME_PATTERN = /^(?:\p{L}(?:\p{M}|\u200c|\u200d){0,4}|\p{Nd}| )*$/u;
/** Unicode classifies some invisible code points, such as the Hangul filler, as letters. */
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/u;
const MARK_PATTERN = /\p{M}/gu;

/** Normalises a name, including the wide space of Japanese keyboards. `findNameViolation` checks the result. */
export const normalizedNameSchema = z
  .string()
  .overwrite(name => name.replace(/\p{Zs}+/gu, ' '))
  .trim()
  .normalize('NFC');

const countCodePoints = (text: string): number => Array.from(text).length;

/**
 * Returns the rule that the normalised `name` breaks. Marks count towards the minimum length,
 * because Indic scripts write vowels with them, and do not count towards the maximum.
 */
export function findNameViolation(name: string): NameViolation | null {
  const visibleName = name.replace(JOINER_PATTERN, '');
  if (!NAME_PATTERN.test(name) || INVISIBLE_PATTERN.test(visibleName)) {
    return 'invalid_characters';
  }
  if (countCodePoints(visibleName) < MIN_NAME_LENGTH) {
    return 'too_short';
  }
  const baseCharacters = visibleName.replace(MARK_PATTERN, '');
  return countCodePoints(baseCharacters) > MAX_NAME_LENGTH ? 'too_long' : null;
}

// At most 6 letters each, so that two words and two digits fit MAX_NAME_LENGTH.
// prettier-ignore
export const NAME_ADJECTIVES = [
  'Amber', 'Bouncy', 'Brave', 'Breezy', 'Bright', 'Calm', 'Clacky', 'Clever',
  'Clicky', 'Cosmic', 'Cosy', 'Crisp', 'Dreamy', 'Gentle', 'Glossy', 'Golden',
  'Jolly', 'Lucky', 'Mellow', 'Minty', 'Misty', 'Nimble', 'Pastel', 'Quiet',
  'Rapid', 'Silky', 'Snappy', 'Sunny', 'Swift', 'Thocky', 'Velvet', 'Zesty',
] as const;

// prettier-ignore
export const NAME_NOUNS = [
  'Acorn', 'Badger', 'Cloud', 'Comet', 'Falcon', 'Fern', 'Finch', 'Fox',
  'Gecko', 'Heron', 'Keycap', 'Koala', 'Lemur', 'Llama', 'Lynx', 'Mango',
  'Maple', 'Marble', 'Mochi', 'Newt', 'Otter', 'Owl', 'Panda', 'Pebble',
  'Pixel', 'Puffin', 'Robin', 'Rocket', 'Spring', 'Switch', 'Tiger', 'Waffle',
] as const;

/** Returns a name such as "Mellow Otter 42". */
export function generatePlayerName(random: RandomSource): string {
  const adjective = drawItem(random, NAME_ADJECTIVES);
  const noun = drawItem(random, NAME_NOUNS);
  return `${adjective} ${noun} ${10 + drawIndex(random, 50)}`;
}
