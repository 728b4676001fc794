import { drawUniform, type RandomSource, shuffleItems } from './random';

type Range = readonly [min: number, max: number];

/** Each range is the time from one press to the next. */
const KEY_INTERVAL_MS: Range = [90, 160];
const WORD_INTERVAL_MS: Range = [250, 450];
const SENTENCE_INTERVAL_MS: Range = [900, 1600];
/** Shorter than any interval, so a key is up before the next one goes down. */
const HOLD_MS: Range = [55, 85];
const LETTER_FORCE: Range = [0.65, 0.95];

export interface Keystroke {
  pressSeconds: number;
  releaseSeconds: number;
  /** 0 to 1. */
  force: number;
  sentence: string;
  characterIndex: number;
}

/** Shuffles `sentences` again and again, so that all appear before any repeats. */
function* generateSentences(
  random: RandomSource,
  sentences: readonly string[],
): Generator<string> {
  while (sentences.length > 0) {
    yield* shuffleItems(random, sentences);
  }
}

/** `wordPace` is 0 (fast) to 1 (slow). It gives the keys of one word a shared tempo. */
function drawKeyIntervalMs(random: RandomSource, wordPace: number): number {
  const [min, max] = KEY_INTERVAL_MS;
  return min + ((wordPace + random()) / 2) * (max - min);
}

/** Types `sentences` without end, one keystroke per UTF-16 code unit. */
export function* generateKeystrokes(
  random: RandomSource,
  sentences: readonly string[],
): Generator<Keystroke> {
  let pressMs = 0;
  let wordPace = random();
  for (const sentence of generateSentences(random, sentences)) {
    for (const [characterIndex, character] of sentence.split('').entries()) {
      const endsSentence = characterIndex === sentence.length - 1;
      const endsWord = endsSentence || character === ' ';
      yield {
        pressSeconds: pressMs / 1000,
        releaseSeconds: (pressMs + drawUniform(random, ...HOLD_MS)) / 1000,
        force: endsWord ? 1 : drawUniform(random, ...LETTER_FORCE),
        sentence,
        characterIndex,
      };
      if (endsWord) {
        const range = endsSentence ? SENTENCE_INTERVAL_MS : WORD_INTERVAL_MS;
        pressMs += drawUniform(random, ...range);
        wordPace = random();
      } else {
        pressMs += drawKeyIntervalMs(random, wordPace);
      }
    }
  }
}
