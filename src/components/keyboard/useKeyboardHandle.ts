import { useImperativeHandle, type Ref } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { isKeyHeld, type TrackedPointer } from '../../domain/pointerTracker';
import { animateKey, appendToKeyLog, type KeyMotion } from './keyMotion';

/** Moves keys without a finger. It causes no render, calls no callback and makes no sound. */
export interface KeyboardHandle {
  /** Also starts the design's press effects and, unless `hasBurst` is false, its burst. */
  pressKey(keyIndex: number, options?: { hasBurst: boolean }): void;
  /** A key that a finger holds stays down. */
  releaseKey(keyIndex: number): void;
  /** Releases every key that no finger holds. */
  releaseAllKeys(): void;
  /** Starts the design's burst from a key without moving it, for example on a beat. */
  fireBurst(keyIndex: number): void;
}

export function useKeyboardHandle(
  ref: Ref<KeyboardHandle> | undefined,
  motion: KeyMotion,
  pointers: SharedValue<TrackedPointer[]>,
): void {
  useImperativeHandle(ref, () => {
    const pressKey = (keyIndex: number, hasBurst: boolean): void => {
      'worklet';
      animateKey(motion, { direction: 'press', keyIndex }, hasBurst);
    };
    const releaseKey = (keyIndex: number): void => {
      'worklet';
      if (!isKeyHeld(pointers.get(), keyIndex)) {
        animateKey(motion, { direction: 'release', keyIndex });
      }
    };
    const releaseAllKeys = (): void => {
      'worklet';
      motion.keyProgress.forEach((_, keyIndex) => releaseKey(keyIndex));
    };
    return {
      pressKey: (keyIndex, { hasBurst } = { hasBurst: true }) =>
        scheduleOnUI(pressKey, keyIndex, hasBurst),
      releaseKey: keyIndex => scheduleOnUI(releaseKey, keyIndex),
      releaseAllKeys: () => scheduleOnUI(releaseAllKeys),
      fireBurst: keyIndex =>
        scheduleOnUI(appendToKeyLog, motion.burstLog, keyIndex),
    };
  }, [motion, pointers]);
}
