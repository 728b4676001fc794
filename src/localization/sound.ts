import type { KeyboardType } from '../domain/soundBank';

export const keyboardTypeNames: Record<KeyboardType, string> = {
  fullSize: 'Full size',
  lowProfile: 'Low profile',
  vintage: 'Vintage',
  tactile: 'Tactile',
  laptop: 'Laptop',
  office: 'Office',
};

export const soundStrings = {
  switchPickerLabel: 'Switch',
  decodeFailed: 'Couldn’t load that sound. Please try again.',
  playbackFailed:
    'Sound couldn’t start. If you’re on a call, try again when it ends.',
};
