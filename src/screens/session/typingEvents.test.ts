import {
  SESSION_DESIGN,
  SESSION_KEY_CHARACTERS,
} from '../../data/sessionDesign';
import { SESSION_SENTENCES } from '../../data/sessionSentences';
import { createSeededRandom } from '../../domain/random';
import { generateTypingEvents } from './typingEvents';

function getLegendCharacter(keyIndex) {
  const { value } = SESSION_DESIGN.legends[keyIndex];
  return value === 'keyboard-space' ? ' ' : value;
}

it('has a key for every character of the sentences', () => {
  const missingCharacters = [
    ...SESSION_SENTENCES.join('').toLowerCase(),
  ].filter(character => !SESSION_KEY_CHARACTERS.includes(character));
  expect(missingCharacters).toEqual([]);
});

it('presses the keys whose legends spell the sentences', () => {
  const generator = generateTypingEvents(createSeededRandom(1), 'soft_red');
  const eventCount = 2 * SESSION_SENTENCES.join('').length;
  const text = Array.from({ length: eventCount }, () => generator.next().value)
    .filter(({ direction }) => direction === 'press')
    .map(({ keyIndex }) => getLegendCharacter(keyIndex))
    .join('');
  expect(text.match(/[^.]+\./g).sort()).toEqual(
    SESSION_SENTENCES.map(sentence => sentence.toUpperCase()).sort(),
  );
});
