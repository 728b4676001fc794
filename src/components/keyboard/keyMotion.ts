import { useEffect, useState } from 'react';
import {
  Easing,
  makeMutable,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { KEYBOARD_SIZES } from '../../domain/design';
import type { KeyTransition } from '../../domain/pointerTracker';

/** A stream of events on keys. Read it with `useKeyLogReaction`. */
export interface KeyLog {
  /** Entries since the keyboard mounted. */
  entryCount: number;
  /** The keys of the latest entries, oldest first. */
  keyIndices: number[];
}

/** The UI-thread state of a keyboard. It covers finger and automatic presses alike. */
export interface KeyMotion {
  /** By key index: 0 at rest, 1 fully down, and slightly negative during the overshoot. */
  keyProgress: readonly SharedValue<number>[];
  /** By key index: whether the latest transition was a press. */
  isKeyDown: SharedValue<boolean[]>;
  pressLog: SharedValue<KeyLog>;
  /** The keys that bursts start from. */
  burstLog: SharedValue<KeyLog>;
}

const MAX_KEY_COUNT = Math.max(...KEYBOARD_SIZES);

// Key travel is direct feedback for a touch, so it also runs with reduced motion.
const PRESS_TIMING = {
  duration: 28,
  easing: Easing.out(Easing.quad),
  reduceMotion: ReduceMotion.Never,
};
/** Overshoots once by about a fifth of the travel. */
const RELEASE_SPRING = {
  mass: 1,
  stiffness: 1500,
  damping: 34,
  // The default threshold keeps an invisible oscillation running for hundreds of milliseconds.
  energyThreshold: 1e-4,
  reduceMotion: ReduceMotion.Never,
};

export function useKeyMotion(): KeyMotion {
  const [motion] = useState<KeyMotion>(() => ({
    keyProgress: Array.from({ length: MAX_KEY_COUNT }, () => makeMutable(0)),
    isKeyDown: makeMutable(Array<boolean>(MAX_KEY_COUNT).fill(false)),
    pressLog: makeMutable<KeyLog>({ entryCount: 0, keyIndices: [] }),
    burstLog: makeMutable<KeyLog>({ entryCount: 0, keyIndices: [] }),
  }));
  return motion;
}

export function appendToKeyLog(
  log: SharedValue<KeyLog>,
  keyIndex: number,
): void {
  'worklet';
  const { entryCount, keyIndices } = log.get();
  log.set({
    entryCount: entryCount + 1,
    keyIndices: [...keyIndices, keyIndex].slice(-MAX_KEY_COUNT),
  });
}

/** Ignores an index outside the keyboard and the release of a key that is up. */
export function animateKey(
  { keyProgress, isKeyDown, pressLog, burstLog }: KeyMotion,
  { direction, keyIndex }: KeyTransition,
  hasBurst = true,
): void {
  'worklet';
  const progress = keyProgress[keyIndex];
  const isPress = direction === 'press';
  if (progress === undefined || !(isPress || isKeyDown.get()[keyIndex])) {
    return;
  }
  isKeyDown.set(
    isKeyDown
      .get()
      .map((isDown, index) => (index === keyIndex ? isPress : isDown)),
  );
  if (isPress) {
    progress.set(withTiming(1, PRESS_TIMING));
    appendToKeyLog(pressLog, keyIndex);
    if (hasBurst) {
      appendToKeyLog(burstLog, keyIndex);
    }
  } else if (progress.get() < 1) {
    // A key released before it is fully down completes its travel, so a fast swipe stays visible.
    progress.set(
      withSequence(
        ReduceMotion.Never,
        withTiming(1, PRESS_TIMING),
        withSpring(0, RELEASE_SPRING),
      ),
    );
  } else {
    progress.set(withSpring(0, RELEASE_SPRING));
  }
}

/** Calls the worklet `onEntry` on the UI thread once for each new entry of `log`, also when several share a frame. */
export function useKeyLogReaction(
  log: SharedValue<KeyLog>,
  onEntry: (keyIndex: number) => void,
): void {
  const handledCount = useSharedValue(0);
  // The reaction first runs up to a frame after the mount. Entries from that interval still count as new.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      handledCount.set(log.get().entryCount);
    });
  }, [handledCount, log]);

  useAnimatedReaction(
    () => log.get(),
    ({ entryCount, keyIndices }) => {
      const newEntryCount = entryCount - handledCount.get();
      handledCount.set(entryCount);
      if (newEntryCount > 0) {
        keyIndices.slice(-newEntryCount).forEach(keyIndex => onEntry(keyIndex));
      }
    },
  );
}
