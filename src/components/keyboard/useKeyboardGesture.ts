import { useCallback, useMemo } from 'react';
import {
  GestureStateManager,
  State,
  useManualGesture,
  type GestureTouchEvent,
  type ManualGesture,
} from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { KeyboardLayout } from '../../domain/keyboardLayout';
import {
  trackPointers,
  type KeyTransition,
  type Pointer,
  type PointerPhase,
  type TrackedPointer,
} from '../../domain/pointerTracker';
import { animateKey, type KeyMotion } from './keyMotion';

interface KeyboardGestureOptions {
  layout: KeyboardLayout;
  motion: KeyMotion;
  pointers: SharedValue<TrackedPointer[]>;
  isEnabled: boolean;
  testID: string;
  /** Runs on the JS thread, once per touch event that changes a key. Must be referentially stable. */
  onKeyTransitions: (transitions: KeyTransition[]) => void;
}

interface KeyboardGesture {
  gesture: ManualGesture;
  /** A worklet. Handles pointers as if the gesture had reported them. */
  applyPointers: (phase: PointerPhase, pointers: readonly Pointer[]) => void;
  /** A worklet. Fingers that are still down are ignored until they touch again. */
  releasePointers: () => void;
}

/** One gesture that hit-tests every finger and animates the keys on the UI thread. */
export function useKeyboardGesture({
  layout,
  motion,
  pointers,
  isEnabled,
  testID,
  onKeyTransitions,
}: KeyboardGestureOptions): KeyboardGesture {
  const applyPointers = useCallback(
    (phase: PointerPhase, changedPointers: readonly Pointer[]) => {
      'worklet';
      const update = trackPointers(
        layout,
        pointers.get(),
        phase,
        changedPointers,
      );
      pointers.set(update.pointers);
      if (update.transitions.length > 0) {
        // The sound is dispatched first because its latency is the more noticeable.
        scheduleOnRN(onKeyTransitions, update.transitions);
        update.transitions.forEach(transition =>
          animateKey(motion, transition),
        );
      }
    },
    [layout, motion, pointers, onKeyTransitions],
  );

  const releasePointers = useCallback(() => {
    'worklet';
    applyPointers('up', pointers.get());
  }, [applyPointers, pointers]);

  const config = useMemo(
    () => ({
      testID,
      enabled: isEnabled,
      onTouchesDown: (event: GestureTouchEvent) => {
        'worklet';
        applyPointers('down', event.changedTouches);
      },
      onTouchesMove: (event: GestureTouchEvent) => {
        'worklet';
        applyPointers('move', event.changedTouches);
        // Activation keeps a scrolling ancestor from taking over a slide. iOS and
        // Android ignore it in the first onTouchesDown, which precedes State.BEGAN.
        if (event.state === State.BEGAN) {
          GestureStateManager.activate(event.handlerTag);
        }
      },
      onTouchesUp: (event: GestureTouchEvent) => {
        'worklet';
        applyPointers('up', event.changedTouches);
        // A manual gesture never ends by itself.
        if (event.numberOfTouches === 0) {
          GestureStateManager.deactivate(event.handlerTag);
        }
      },
      onTouchesCancel: releasePointers,
      onFinalize: releasePointers,
    }),
    [applyPointers, releasePointers, isEnabled, testID],
  );

  return { gesture: useManualGesture(config), applyPointers, releasePointers };
}
