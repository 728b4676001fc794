/** @jest-environment ./testing/audioEnvironment.js */
import { BANK_IDS } from '../domain/soundBank';
import { BANK_ID, createAudioFixture } from './testing/audioFixture';
import {
  createOfflineAudio,
  measurePeak,
  measureRms,
  slicePcm,
} from './testing/offlineAudio';

async function renderAudio(durationSeconds, bankId, play) {
  const audio = createOfflineAudio(durationSeconds);
  const fixture = createAudioFixture(audio);
  await fixture.engine.prepareBanks([bankId]);
  play(fixture);
  return audio.render();
}

function measureCorrelation(left, right) {
  const product = left.reduce((sum, value, at) => sum + value * right[at], 0);
  return product / left.length / measureRms(left) / measureRms(right);
}

it.each(BANK_IDS)('%s: a press and a release differ', async bankId => {
  const [pcm] = await renderAudio(1, bankId, ({ engine }) => {
    engine.scheduleSample(bankId, 'press', 0);
    engine.scheduleSample(bankId, 'release', 0.5);
  });
  const press = slicePcm(pcm, 0, 0.1);
  const release = slicePcm(pcm, 0.5, 0.6);
  expect(Math.abs(measureCorrelation(press, release))).toBeLessThan(0.8);
});

it('renders 30 taps in a second as 30 transients', async () => {
  const onsets = Array.from({ length: 30 }, (_, index) => 0.1 + index / 30);
  const [pcm] = await renderAudio(2, 'laptop_scissor', ({ engine }) =>
    onsets.forEach(onset =>
      engine.scheduleSample('laptop_scissor', 'press', onset),
    ),
  );
  const transients = onsets.filter(
    onset =>
      measurePeak(slicePcm(pcm, onset, onset + 0.012)) >
      2 * measurePeak(slicePcm(pcm, onset - 0.004, onset)),
  );
  expect(transients).toHaveLength(30);
});

it.each(BANK_IDS)('%s: a ten-finger chord does not clip', async bankId => {
  const [pcm] = await renderAudio(1, bankId, ({ engine }) => {
    for (let fingerIndex = 0; fingerIndex < 10; fingerIndex += 1) {
      engine.playSample(bankId, 'press', { pan: -0.3 });
    }
  });
  expect(measurePeak(pcm)).toBeGreaterThan(0.3);
  expect(measurePeak(pcm)).toBeLessThan(0.99);
});

it('pans a sample to the left', async () => {
  const [left, right] = await renderAudio(1, BANK_ID, ({ engine }) =>
    engine.playSample(BANK_ID, 'press', { pan: -0.3 }),
  );
  expect(measureRms(left)).toBeGreaterThan(1.5 * measureRms(right));
});

it.each([
  [50, 0.25],
  [0, 0],
])('scales a single press linearly at volume %d', async (volume, expected) => {
  const renderPress = async pressVolume => {
    const [pcm] = await renderAudio(1, BANK_ID, ({ engine, settings }) => {
      settings.volume = pressVolume;
      engine.playSample(BANK_ID, 'press');
    });
    return measurePeak(pcm);
  };
  const ratio = (await renderPress(volume)) / (await renderPress(100));
  expect(ratio).toBeCloseTo(expected, 3);
});
