import type { BankId, KeyDirection } from './soundBank';

/** An automatic press or release on a playback's timeline. */
export interface KeyEvent {
  /** Played time since the start of the playback; pauses do not count. */
  timeSeconds: number;
  keyIndex: number;
  bankId: BankId;
  direction: KeyDirection;
  /** Linear amplitude factor. An event with gain 0 reaches visuals and makes no sound. */
  gain: number;
  /** -1 (left) to 1 (right). */
  pan: number;
}
