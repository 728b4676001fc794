export interface Haptics {
  /** Plays one short pulse. `intensity` is 0 to 100, and 0 plays nothing. */
  playPulse(intensity: number): void;
}
