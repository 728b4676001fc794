import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef } from 'react';
import type { ManualGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { getKeyCenter, type KeyboardLayout } from '../../domain/keyboardLayout';
import type {
  KeyTransition,
  TrackedPointer,
} from '../../domain/pointerTracker';
import { useServices } from '../../hooks/useRuntime';
import type { KeyMotion } from './keyMotion';
import { useKeyboardGesture } from './useKeyboardGesture';

/** Called on the JS thread for fingers and screen readers. Every press is followed by a release. */
export interface KeyCallbacks {
  onKeyPress?: (keyIndex: number) => void;
  onKeyRelease?: (keyIndex: number) => void;
}

interface KeyInputOptions extends KeyCallbacks {
  layout: KeyboardLayout;
  motion: KeyMotion;
  pointers: SharedValue<TrackedPointer[]>;
  isEnabled: boolean;
  testID: string;
}

interface KeyInput {
  gesture: ManualGesture;
  /** Taps a key on behalf of a screen reader. */
  activateKey: (keyIndex: number) => void;
}

const ACTIVATION_HOLD_MS = 110;

export function useKeyInput({
  onKeyPress,
  onKeyRelease,
  ...gestureOptions
}: KeyInputOptions): KeyInput {
  const { lifecycle } = useServices();

  // The ref lets the callbacks change without rebuilding the gesture's worklets.
  const callbacksRef = useRef<KeyCallbacks>({});
  useLayoutEffect(() => {
    callbacksRef.current = { onKeyPress, onKeyRelease };
  });
  const onKeyTransitions = useCallback((transitions: KeyTransition[]) => {
    for (const { direction, keyIndex } of transitions) {
      if (direction === 'press') {
        callbacksRef.current.onKeyPress?.(keyIndex);
      } else {
        callbacksRef.current.onKeyRelease?.(keyIndex);
      }
    }
  }, []);

  const { gesture, applyPointers, releasePointers } = useKeyboardGesture({
    ...gestureOptions,
    onKeyTransitions,
  });

  // `releasePointers` changes with the layout, so the cleanup also runs on rotation.
  useFocusEffect(
    useCallback(() => {
      const unsubscribe = lifecycle.subscribe(isActive => {
        if (!isActive) {
          scheduleOnUI(releasePointers);
        }
      });
      return () => {
        unsubscribe();
        scheduleOnUI(releasePointers);
      };
    }, [lifecycle, releasePointers]),
  );

  function activateKey(keyIndex: number): void {
    // The ids of real pointers are never negative.
    const pointer = {
      id: -1 - keyIndex,
      ...getKeyCenter(gestureOptions.layout, keyIndex),
    };
    scheduleOnUI(applyPointers, 'down', [pointer]);
    setTimeout(
      () => scheduleOnUI(applyPointers, 'up', [pointer]),
      ACTIVATION_HOLD_MS,
    );
  }

  return { gesture, activateKey };
}
