import { createClip, createTone } from '../testing/fixtures';
import { decodeWav, encodeWav } from '../wav';
import { applyFades, applyHighPass } from './filters';
import { limitPeaks } from './limiter';
import {
  measureLevelDb,
  measureOnsetMs,
  measurePeakDb,
  measurePeakEnvelope,
} from './measurements';
import {
  computeSpectrum,
  filterSpectrum,
  measureBandShares,
  renderSpectrum,
} from './spectrum';
import { computePercentile } from './statistics';

describe('measurements', () => {
  it('measure a full-scale sine at -3 dBFS', () => {
    expect(measureLevelDb(createTone())).toBeCloseTo(-3.01, 1);
  });

  it('pad a clip shorter than 50 ms with silence', () => {
    expect(measureLevelDb(createClip(5, () => 1))).toBeCloseTo(-10, 1);
  });

  it('ignore frames below 10% of the peak when finding the onset', () => {
    expect(
      measureOnsetMs(createClip(20, timeMs => (timeMs < 7 ? 0.09 : -1))),
    ).toBe(7);
  });

  it('take the absolute peak of each envelope segment', () => {
    expect(
      measurePeakEnvelope(
        createClip(20, timeMs => (timeMs < 10 ? -0.5 : 0.25)),
        2,
      ),
    ).toEqual([0.5, 0.25]);
  });

  it('use the nearest rank for a percentile', () => {
    expect(computePercentile([40, 5, 100, 20], 75)).toBe(40);
  });
});

describe('filters', () => {
  it.each([
    [40, -12.3],
    [80, -3],
    [1000, 0],
  ])('an 80 Hz high-pass changes %d Hz by %d dB', (frequencyHz, expectedDb) => {
    const tone = createTone({ frequencyHz });
    const gainDb =
      measureLevelDb(applyHighPass(tone, 80)) - measureLevelDb(tone);
    expect(Math.abs(gainDb - expectedDb)).toBeLessThan(1);
  });

  it('fades silence both ends and keep the middle', () => {
    const { frames } = applyFades(
      createClip(10, () => 1),
      1,
      2,
    );
    expect([frames[0], frames[240], frames.at(-1)]).toEqual([0, 1, 0]);
  });
});

describe('limiter', () => {
  it('lowers peaks to the ceiling', () => {
    expect(
      measurePeakDb(limitPeaks(createTone({ amplitude: 2 }), -1)),
    ).toBeCloseTo(-1, 3);
  });

  it('leaves a clip below the ceiling unchanged', () => {
    const tone = createTone({ amplitude: 0.5 });
    expect(limitPeaks(tone, -1)).toEqual(tone);
  });

  it('adds less than 0.1% harmonic energy at 6 dB of reduction', () => {
    const limited = limitPeaks(createTone({ amplitude: 2 }), 0);
    const [fundamentalShare] = measureBandShares(computeSpectrum(limited), {
      lowerEdgeHz: 700,
      bandsPerOctave: 1,
      bandCount: 4,
    });
    expect(fundamentalShare).toBeGreaterThan(0.999);
  });
});

describe('spectrum', () => {
  it('puts a tone in its octave band', () => {
    const shares = measureBandShares(
      computeSpectrum(createTone({ frequencyHz: 3000 })),
      {
        lowerEdgeHz: 1000,
        bandsPerOctave: 1,
        bandCount: 3,
      },
    );
    expect(shares).toEqual([0, 1, 0].map(share => expect.closeTo(share, 1)));
  });

  it('renders a filtered spectrum back to frames', () => {
    const tone = createTone();
    const halved = renderSpectrum(
      filterSpectrum(computeSpectrum(tone), () => 0.5),
      tone.frames.length,
    );
    expect(halved.frames[12]).toBeCloseTo(tone.frames[12] / 2, 3);
  });
});

it('a WAV file round-trips frames and sample rate', () => {
  const clip = { frames: Float32Array.of(0, 0.5, -0.25), sampleRate: 44_100 };
  expect(decodeWav(encodeWav(clip))).toEqual(clip);
});
