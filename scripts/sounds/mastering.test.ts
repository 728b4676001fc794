import { masterBank } from './mastering';
import {
  measureLevelDb,
  measureOnsetMs,
  measurePeakDb,
} from './signal/measurements';
import { createTone } from './testing/fixtures';

const KEYSTROKE = createTone({ amplitude: 0.05, decayMs: 8 });

it('trims the silence before a transient', () => {
  const { press } = masterBank({
    press: [createTone({ delayMs: 20, decayMs: 8 })],
    release: [KEYSTROKE],
  });
  expect(measureOnsetMs(press[0])).toBeCloseTo(0.8, 1);
});

it('reaches the lowest press level and the peak limit together for a high crest factor', () => {
  const { press } = masterBank({
    press: [createTone({ delayMs: 2, decayMs: 0.5 })],
    release: [KEYSTROKE],
  });
  expect(measureLevelDb(press[0])).toBeCloseTo(-23.5, 1);
  expect(measurePeakDb(press[0])).toBeLessThan(-1);
});

it('keeps at most 1.5 dB of the level difference from the median press', () => {
  const presses = [0.01, 0.1, 0.11].map(amplitude =>
    createTone({ amplitude, decayMs: 8 }),
  );
  const { press } = masterBank({ press: presses, release: [KEYSTROKE] });
  expect(press.map(measureLevelDb)).toEqual(
    [-23.5, -22, -21.2].map(levelDb => expect.closeTo(levelDb, 1)),
  );
});

it('lowers a release that was recorded louder than the press', () => {
  const { release } = masterBank({
    press: [KEYSTROKE],
    release: [createTone({ decayMs: 8 })],
  });
  expect(measureLevelDb(release[0])).toBeCloseTo(-26.5, 1);
});
