export interface KeepAwake {
  /** Stops the screen from dimming and locking while `isEnabled`. */
  setEnabled(isEnabled: boolean): void;
}
