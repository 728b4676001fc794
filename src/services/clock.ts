export interface Clock {
  /** Wall-clock time. It jumps when the user changes the date. */
  getDate(): Date;
  /** Milliseconds from an arbitrary origin. It never decreases; countdowns use it. */
  getMonotonicMs(): number;
}
