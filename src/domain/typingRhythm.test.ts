import { createSeededRandom } from './random';
import { generateKeystrokes } from './typingRhythm';

const SENTENCES = ['The rain is soft.', 'Tea cools.', 'A cat is asleep.'];

function takeKeystrokes(keystrokeCount) {
  const generator = generateKeystrokes(createSeededRandom(1), SENTENCES);
  return Array.from({ length: keystrokeCount }, () => generator.next().value);
}

const getCharacter = ({ sentence, characterIndex }) => sentence[characterIndex];

it.each([
  ['keys', /[a-z]/i, 90, 160],
  ['words', / /, 250, 450],
  ['sentences', /\./, 900, 1600],
])('spreads the interval between %s over its range', (_, pattern, min, max) => {
  const keystrokes = takeKeystrokes(5000);
  const intervalsMs = keystrokes
    .slice(0, -1)
    .flatMap((keystroke, index) =>
      pattern.test(getCharacter(keystroke))
        ? (keystrokes[index + 1].pressSeconds - keystroke.pressSeconds) * 1000
        : [],
    );
  const tolerance = (max - min) / 10;
  expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(min);
  expect(Math.min(...intervalsMs)).toBeLessThan(min + tolerance);
  expect(Math.max(...intervalsMs)).toBeLessThanOrEqual(max);
  expect(Math.max(...intervalsMs)).toBeGreaterThan(max - tolerance);
});

it('releases each key after its press and before the next press', () => {
  const times = takeKeystrokes(1000).flatMap(keystroke => [
    keystroke.pressSeconds,
    keystroke.releaseSeconds,
  ]);
  expect(times).toEqual([...times].sort((left, right) => left - right));
});

it('types every sentence before it repeats one', () => {
  const text = takeKeystrokes(SENTENCES.join('').length)
    .map(getCharacter)
    .join('');
  expect(text.match(/[^.]+\./g).sort()).toEqual([...SENTENCES].sort());
});

it('ends at once when sentences is empty', () => {
  expect(generateKeystrokes(createSeededRandom(1), []).next().done).toBe(true);
});
