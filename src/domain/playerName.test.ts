import fc from 'fast-check';
import {
  findNameViolation,
  generatePlayerName,
  normalizedNameSchema,
} from './playerName';
import { createSeededRandom } from './random';

it.each([
  'Ada',
  'A'.repeat(16),
  'Zoë 99',
  '山田太郎',
  'प्रिया',
  'राम',
  'علی\u200cرضا',
  'ශ්\u200dරියා',
  'محمد ٣',
  'น้ำผึ้ง',
  '𠮷'.repeat(16),
])('accepts %s', name => {
  expect(findNameViolation(name)).toBeNull();
});

it.each([
  ['', 'too_short'],
  ['Al', 'too_short'],
  ['A'.repeat(17), 'too_long'],
  ['A\u200c\u200c', 'too_short'],
  ['\u200c\u200c\u200c', 'invalid_characters'],
  ['Ada!', 'invalid_characters'],
  ['Ada 🙂', 'invalid_characters'],
  ['Ada\nBob', 'invalid_characters'],
  ['Ada\u202e', 'invalid_characters'],
  ['\u3164\u3164\u3164', 'invalid_characters'],
  [`Ada${'\u0301'.repeat(5)}`, 'invalid_characters'],
])('reports %j as %s', (name, expectedViolation) => {
  expect(findNameViolation(name)).toBe(expectedViolation);
});

it.each([
  ['山田\u3000太郎', '山田 太郎'],
  ['Ada\u00a0King', 'Ada King'],
  ['Ada   King', 'Ada King'],
])('normalises the spaces of %j', (input, expectedName) => {
  expect(normalizedNameSchema.parse(input)).toBe(expectedName);
});

it('generates only valid names', () => {
  fc.assert(
    fc.property(fc.integer(), seed => {
      expect(
        findNameViolation(generatePlayerName(createSeededRandom(seed))),
      ).toBeNull();
    }),
    { seed: 1, numRuns: 500 },
  );
});
