import type { SoundOrigin } from '../data/soundBanks';

export const creditsStrings = {
  originNotes: {
    recorded:
      'Every switch is a recording of a real keyboard. We modified the recordings: each was cut into single presses and releases, filtered, faded and levelled.',
    synthesised:
      'The sounds in this build are synthesised. They follow measurements of the recordings below and contain none of their audio.',
  } satisfies Record<SoundOrigin, string>,
  source: 'Source',
  formatPlayLabel: (switchName: string): string => `Play ${switchName}`,
  formatAuthor: (author: string): string => `Recorded by ${author}`,
  formatSourceLabel: (switchName: string): string => `Source of ${switchName}`,
  formatLicenseLabel: (switchName: string, license: string): string =>
    `${license}, the licence of ${switchName}`,
};
