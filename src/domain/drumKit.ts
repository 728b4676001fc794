import type { BankId } from './soundBank';

/** The voices of Play's 3x3 keyboard in key order: the bright row, the middle row, then the deep row. */
export const DRUM_VOICES = [
  'hat',
  'cymbal',
  'shaker',
  'rim',
  'snare',
  'bell',
  'tom',
  'kick',
  'conga',
] as const;
export type DrumVoice = (typeof DRUM_VOICES)[number];

export const DRUM_KIT_SIZE = DRUM_VOICES.length;

interface DrumSound {
  bankId: BankId;
  /** Linear amplitude of an accent. Banks have equal RMS, at which bright ones sound louder. */
  gain: number;
}

/** Banks are chosen by spectral centroid, from about 700 Hz (kick) to 5 kHz (top row), and by decay. */
export const DRUM_SOUNDS: Record<DrumVoice, DrumSound> = {
  hat: { bankId: 'slim_scissor', gain: 0.45 },
  cymbal: { bankId: 'blue_click', gain: 0.55 },
  shaker: { bankId: 'office_light', gain: 0.4 },
  rim: { bankId: 'terminal_1986', gain: 0.85 },
  snare: { bankId: 'buckling_spring', gain: 1 },
  bell: { bankId: 'studio_click', gain: 0.6 },
  tom: { bankId: 'capacitive_dome', gain: 0.95 },
  kick: { bankId: 'laptop_butterfly', gain: 1.3 },
  conga: { bankId: 'retro_orange', gain: 0.8 },
};

/** By key index. */
export const DRUM_BANK_IDS: readonly BankId[] = DRUM_VOICES.map(
  voice => DRUM_SOUNDS[voice].bankId,
);
