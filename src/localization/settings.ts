import type { ThemePreference } from '../domain/settings';

export const themeNames: Record<ThemePreference, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

export const settingsStrings = {
  appearance: 'Appearance',
  theme: 'Theme',
  reducedMotion: 'Reduced motion',
  reducedMotionDescription:
    'No bursts or screen pulses. Sound and vibration stay.',
  soundAndTouch: 'Sound and touch',
  volume: 'Volume',
  releaseSound: 'Release sound',
  releaseSoundDescription: 'Hear each key come back up.',
  masterVibration: 'Vibration',
  masterVibrationDescription: 'For every design.',
  off: 'Off',
  data: 'Your data',
  exportTitle: 'Export',
  exportDescription:
    'Designs, records and settings in one file. Photos are not included.',
  exportFailed: 'Couldn’t export. Free up some space and try again.',
  importTitle: 'Import',
  importDescription: 'Add what’s in a Thocket export.',
  deleteTitle: 'Delete all data',
  deleteDescription: 'Start again from nothing.',
  deleteDialogTitle: 'Delete all data?',
  deleteDialogMessage:
    'Your designs, photos, tap counts, unlocks, sessions, scores and settings will be erased, and you will leave the ranking. This can’t be undone.',
  deleteConfirm: 'Delete everything',
  deleted: 'All data deleted.',
  cachedFilesRemain:
    'Your data is deleted, but an exported file couldn’t be removed. Try again.',
  about: 'About',
  credits: 'Sound credits',
  creditsDescription: 'Who recorded each keyboard.',
  privacyNote: 'Everything stays on this phone unless you join the ranking.',
};
