// `npm run sounds:build` generates assets/sounds. This module is its only importer.
import { BUILT_BANKS, BUILT_ORIGIN } from '../../assets/sounds';
import { BANK_IDS, type BankId, type KeyboardType } from '../domain/soundBank';

/** The value of a Metro `require` of a WAV file. */
export type SampleModule = number;

export interface SoundCredit {
  /** URL of the original recording. */
  source: string;
  license: 'CC0' | 'CC BY 3.0' | 'CC BY 4.0';
  licenseUrl: string;
  author: string;
}

export interface Waveform {
  durationMs: number;
  /** Peak amplitude of each of 48 equal segments, with full scale at 1. */
  peaks: readonly number[];
}

export interface SoundBank {
  id: BankId;
  keyboardType: KeyboardType;
  switchName: string;
  /** May contain trademarks, so it appears in the credits only. */
  recordedHardware: string;
  credit: SoundCredit;
  pressSamples: readonly SampleModule[];
  releaseSamples: readonly SampleModule[];
  /** Envelope of `pressSamples[0]`. */
  pressWaveform: Waveform;
  /** Envelope of `releaseSamples[0]`. */
  releaseWaveform: Waveform;
}

export type SoundOrigin = 'recorded' | 'synthesised';

export const SOUND_ORIGIN: SoundOrigin = BUILT_ORIGIN;

export function getSoundBank(id: BankId): SoundBank {
  return BUILT_BANKS[id];
}

export const SOUND_BANKS: readonly SoundBank[] = BANK_IDS.map(getSoundBank);
