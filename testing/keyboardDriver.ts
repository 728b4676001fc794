import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

// The native module installs this function, which GestureStateManager calls.
globalThis._setGestureStateSync = () => {};

/**
 * Measures the keyboard whose `testArea` is `area`, which makes it draw its
 * keys, and returns functions that touch them. Gesture Handler's Jest helpers
 * cannot fire touch callbacks, so this file alone uses its event handler.
 */
export async function createKeyboardDriver(area: string) {
  const touchesById = new Map<number, { id: number; x: number; y: number }>();

  async function resizeKeyboard(width: number, height: number) {
    await fireEvent(await screen.findByTestId(`${area}-keyboard`), 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, width, height } },
    });
  }

  function getKeyCenter(keyIndex: number) {
    const cell = screen.getByTestId(`${area}-key-${keyIndex}`, {
      includeHiddenElements: true,
    });
    const { left, top, width } = StyleSheet.flatten(cell.props.style);
    return { x: left + width / 2, y: top + width / 2 };
  }

  async function dispatchTouch(
    type: keyof typeof TOUCH_EVENT_TYPES,
    changedTouches: unknown[],
  ) {
    const gesture = getByGestureTestId(`${area}-keyboard-gesture`);
    if (!gesture.config.enabled) {
      return;
    }
    await act(async () => {
      gesture.detectorCallbacks.jsEventHandler({
        handlerTag: gesture.handlerTag,
        state: State.BEGAN,
        eventType: TOUCH_EVENT_TYPES[type],
        numberOfTouches: touchesById.size,
        changedTouches,
        allTouches: [...touchesById.values()],
      });
      // Under Jest, scheduleOnRN queues a microtask, which fake timers hold back.
      if ('clock' in setTimeout) {
        jest.runAllTicks();
      }
    });
  }

  function updateTouch(type: 'down' | 'move', keyIndex: number, id: number) {
    const touch = { id, ...getKeyCenter(keyIndex) };
    touchesById.set(id, touch);
    return dispatchTouch(type, [touch]);
  }

  const touchKey = (keyIndex: number, fingerId = 0) =>
    updateTouch('down', keyIndex, fingerId);

  const slideToKey = (keyIndex: number, fingerId = 0) =>
    updateTouch('move', keyIndex, fingerId);

  function liftFinger(fingerId = 0) {
    const touch = touchesById.get(fingerId);
    touchesById.delete(fingerId);
    return dispatchTouch('up', [touch]);
  }

  function cancelTouches() {
    const touches = [...touchesById.values()];
    touchesById.clear();
    return dispatchTouch('cancel', touches);
  }

  async function tapKey(keyIndex: number) {
    await touchKey(keyIndex);
    await liftFinger();
  }

  await resizeKeyboard(360, 480);
  return {
    resizeKeyboard,
    touchKey,
    slideToKey,
    liftFinger,
    cancelTouches,
    tapKey,
  };
}
