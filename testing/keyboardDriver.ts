import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import type { TestInstance } from 'test-renderer';

const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

// The native module installs this function, which GestureStateManager calls.
globalThis._setGestureStateSync = () => {};

function isMounted(element: TestInstance): boolean {
  return element.parent
    ? isMounted(element.parent)
    : element === screen.container;
}

/** The keys of a keyboard that ignores touches are decorative for screen readers too. */
export function isKeyboardInteractive(container: TestInstance) {
  return container.queryAll(({ props }) => props.onAccessibilityTap).length > 0;
}

/**
 * Returns functions that touch the keys of the measured keyboard whose `testArea` is `area`.
 * Gesture Handler's Jest helpers cannot fire touch callbacks, so this file alone uses its event handler.
 */
export function createTouchDriver(area: string) {
  const touchesById = new Map<number, { id: number; x: number; y: number }>();

  const container = screen.getByTestId(`${area}-keyboard`);

  function getKeyCenter(keyIndex: number) {
    const [cell] = container.queryAll(
      ({ props }) => props.testID === `${area}-key-${keyIndex}`,
    );
    const { left, top, width } = StyleSheet.flatten(cell.props.style);
    return { x: left + width / 2, y: top + width / 2 };
  }

  async function dispatchTouch(
    type: keyof typeof TOUCH_EVENT_TYPES,
    changedTouches: unknown[],
  ) {
    // Fingers can outlast their keyboard.
    if (!isMounted(container) || !isKeyboardInteractive(container)) {
      return;
    }
    const [detector] = container.queryAll(({ props }) => props.handlerTags);
    await act(async () => {
      detector.props.onGestureHandlerTouchEvent({
        handlerTag: detector.props.handlerTags[0],
        state: State.BEGAN,
        eventType: TOUCH_EVENT_TYPES[type],
        numberOfTouches: touchesById.size,
        changedTouches,
        allTouches: [...touchesById.values()],
      });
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

  return {
    getKeyCenter,
    touchKey,
    slideToKey,
    liftFinger,
    cancelTouches,
    tapKey,
  };
}

/** Measures the keyboard, which makes it draw its keys, and returns its touch driver. */
export async function createKeyboardDriver(area: string) {
  async function resizeKeyboard(width: number, height: number) {
    await fireEvent(await screen.findByTestId(`${area}-keyboard`), 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, width, height } },
    });
  }

  await resizeKeyboard(360, 480);
  return { ...createTouchDriver(area), resizeKeyboard };
}
