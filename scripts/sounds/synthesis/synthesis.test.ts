import { createSeededRandom } from '../../../src/domain/random';
import { measureCrestDb } from '../signal/measurements';
import { createTone } from '../testing/fixtures';
import { measureAcousticProfile } from './acousticProfile';
import { ACOUSTIC_TABLE } from './acousticTable';
import { emphasizeImpact } from './envelopes';
import { synthesizeKeystroke } from './keystroke';

describe('the profile of a decaying 2 kHz tone', () => {
  const profile = measureAcousticProfile([
    createTone({ frequencyHz: 2000, decayMs: 10 }),
  ]);

  it('has its strongest resonance at 2 kHz', () => {
    const [[frequencyHz]] = profile.resonances;
    expect(Math.abs(frequencyHz - 2000)).toBeLessThan(60);
  });

  it("has the tone's decay rate", () => {
    // 0.87 dB per ms between the centres of segments 0 and 8, at 1.25 ms and 26 ms.
    expect(profile.decayDb[2][8]).toBe(-21);
  });
});

it('synthesises the same keystroke from the same seed', () => {
  const profile = ACOUSTIC_TABLE.blue_click.release;
  expect(synthesizeKeystroke(profile, createSeededRandom(1))).toEqual(
    synthesizeKeystroke(profile, createSeededRandom(1)),
  );
});

it('emphasises an impact up to the requested crest factor', () => {
  const emphasized = emphasizeImpact(createTone({ decayMs: 20 }), 14);
  expect(measureCrestDb(emphasized)).toBeCloseTo(14, 0);
});
