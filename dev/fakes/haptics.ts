import type { Haptics } from '../../src/services/haptics';

export interface FakeHaptics extends Haptics {
  /** The intensity of every pulse played, oldest first. */
  pulseIntensities: number[];
}

export function createFakeHaptics(): FakeHaptics {
  const pulseIntensities: number[] = [];
  return {
    pulseIntensities,
    playPulse(intensity) {
      if (intensity > 0) {
        pulseIntensities.push(intensity);
      }
    },
  };
}
