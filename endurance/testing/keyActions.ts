import { drawIndex, drawItem } from '../../src/domain/random';
import {
  createTouchDriver,
  isKeyboardInteractive,
} from '../../testing/keyboardDriver';
import {
  countPressedKeys,
  filterByTestId,
  listReachableElements,
} from './elements';
import type { Action, Walk } from './walk';

/** Presses on the keyboards of the other areas are previews. */
const COUNTING_AREAS = ['board', 'refresh', 'play', 'game'];
const MAX_FINGER_COUNT = 3;
const KEY_RETURN_MS = 600;

/** Returns a reachable keyboard that takes touches, or undefined. */
function drawKeyboard({ random }: Walk) {
  const elements = listReachableElements();
  const keyboards = filterByTestId(elements, /-keyboard$/)
    .filter(isKeyboardInteractive)
    .map(({ props }) => props.testID.replace(/-keyboard$/, ''))
    .map(area => ({
      area,
      keys: filterByTestId(elements, new RegExp(`^${area}-key-\\d+$`)),
    }));
  return keyboards.length > 0 ? drawItem(random, keyboards) : undefined;
}

/**
 * Returns an action that puts up to three fingers on the keys and slides some of them. The
 * touches end with a lift or a cancel, in some runs after `interrupt` has acted beneath them.
 */
export function createKeyAction(interrupt?: Action): Action {
  return async walk => {
    const { device, random, tapModel, logAction } = walk;
    const keyboard = drawKeyboard(walk);
    if (!keyboard) {
      return;
    }
    const { area, keys } = keyboard;
    const driver = createTouchDriver(area);
    const keyIndicesByFinger: number[] = [];

    function moveFinger(fingerId: number, keyIndex: number) {
      const isPress = !keyIndicesByFinger.includes(keyIndex);
      if (isPress && COUNTING_AREAS.includes(area)) {
        tapModel.addTap();
      }
      keyIndicesByFinger[fingerId] = keyIndex;
    }

    const isInRowOf = (keyIndex: number, otherIndex: number) =>
      keys[otherIndex] &&
      driver.getKeyCenter(otherIndex).y === driver.getKeyCenter(keyIndex).y;

    const fingerCount = 1 + drawIndex(random, MAX_FINGER_COUNT);
    for (let fingerId = 0; fingerId < fingerCount; fingerId++) {
      const keyIndex = drawIndex(random, keys.length);
      logAction(`touch ${area} key ${keyIndex} with finger ${fingerId}`);
      moveFinger(fingerId, keyIndex);
      await driver.touchKey(keyIndex, fingerId);

      const neighborIndex = keyIndex + drawItem(random, [-1, 1]);
      if (random() < 0.5 && isInRowOf(keyIndex, neighborIndex)) {
        logAction(`slide finger ${fingerId} to key ${neighborIndex}`);
        moveFinger(fingerId, neighborIndex);
        await driver.slideToKey(neighborIndex, fingerId);
      }
    }

    await interrupt?.(walk);

    if (random() < 0.25) {
      logAction('cancel the touches');
      await driver.cancelTouches();
    } else {
      logAction('lift the fingers');
      for (const fingerId of keyIndicesByFinger.keys()) {
        await driver.liftFinger(fingerId);
      }
    }
    await device.advanceClocks(KEY_RETURN_MS);
    // A playback, which holds the audio focus, presses keys by itself.
    if (!device.services.audio.hasAudioFocus) {
      expect(countPressedKeys()).toBe(0);
    }
  };
}
