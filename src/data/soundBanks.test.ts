import { BANK_IDS, KEYBOARD_TYPES } from '../domain/soundBank';
import { getSoundBank, SOUND_BANKS } from './soundBanks';

it('holds the 24 banks in BANK_IDS order', () => {
  expect(SOUND_BANKS.map(bank => bank.id)).toEqual(BANK_IDS);
  expect(SOUND_BANKS).toHaveLength(24);
});

it('covers all six keyboard types', () => {
  expect(new Set(SOUND_BANKS.map(bank => bank.keyboardType))).toEqual(
    new Set(KEYBOARD_TYPES),
  );
});

it('has at least three presses and three releases in every bank', () => {
  const sampleCounts = SOUND_BANKS.flatMap(bank => [
    bank.pressSamples.length,
    bank.releaseSamples.length,
  ]);
  expect(Math.min(...sampleCounts)).toBeGreaterThanOrEqual(3);
});

it('links each credit to its licence', () => {
  expect(getSoundBank('office_light').credit).toEqual({
    source: 'https://opengameart.org/content/single-key-press-sounds',
    license: 'CC BY 3.0',
    licenseUrl: 'https://creativecommons.org/licenses/by/3.0/',
    author: 'eklee, qubodup',
  });
});

it('has a 48-point waveform that decays for every press and release', () => {
  for (const { peaks } of SOUND_BANKS.flatMap(bank => [
    bank.pressWaveform,
    bank.releaseWaveform,
  ])) {
    expect(peaks).toHaveLength(48);
    expect(peaks.at(-1)).toBeLessThan(Math.max(...peaks) / 10);
  }
});

it('keeps clip ranges and checksums out of the app', () => {
  expect(JSON.stringify(SOUND_BANKS)).not.toMatch(/startMs|[0-9a-f]{64}/);
});
