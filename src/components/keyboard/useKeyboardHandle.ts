import { useImperativeHandle, type Ref } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { isKeyHeld, type TrackedPointer } from '../../domain/pointerTracker';
import { animateKey, type KeyMotion } from './keyMotion';

/** Moves keys without a finger. It causes no render, calls no callback and makes no sound. */
export interface KeyboardHandle {
  pressKey(keyIndex: number): void;
  /** A key that a finger holds stays down. */
  releaseKey(keyIndex: number): void;
  /** Releases every key that no finger holds. */
  releaseAllKeys(): void;
}

export function useKeyboardHandle(
  ref: Ref<KeyboardHandle> | undefined,
  motion: KeyMotion,
  pointers: SharedValue<TrackedPointer[]>,
): void {
  useImperativeHandle(ref, () => {
    const pressKey = (keyIndex: number): void => {
      'worklet';
      animateKey(motion, { direction: 'press', keyIndex });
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
      pressKey: keyIndex => scheduleOnUI(pressKey, keyIndex),
      releaseKey: keyIndex => scheduleOnUI(releaseKey, keyIndex),
      releaseAllKeys: () => scheduleOnUI(releaseAllKeys),
    };
  }, [motion, pointers]);
}
