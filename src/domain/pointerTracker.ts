import {
  getKeyOrigin,
  type KeyboardLayout,
  type Point,
} from './keyboardLayout';
import type { KeyDirection } from './soundBank';

/** A finger, in dp from the case's top-left corner. */
export interface Pointer extends Point {
  id: number;
}

export interface TrackedPointer extends Pointer {
  /** Null while the pointer is outside the case. */
  keyIndex: number | null;
}

export interface KeyTransition {
  direction: KeyDirection;
  keyIndex: number;
}

export type PointerPhase = 'down' | 'move' | 'up';

export interface TrackerUpdate {
  pointers: TrackedPointer[];
  /** In order of occurrence. */
  transitions: KeyTransition[];
}

/** How far a pointer must be outside its key to leave it, in key sizes. Absorbs jitter on an edge. */
const HYSTERESIS_RATIO = 0.12;
/** Sampling interval along a move, in key sizes. */
const SAMPLE_STEP_RATIO = 0.1;

// A worklet captures the functions that it calls when it is defined, so callees precede their callers.

/** Returns the key under `point`. The bezel belongs to the nearest key. */
function findKeyIndex(layout: KeyboardLayout, { x, y }: Point): number | null {
  'worklet';
  const { width, height, gridInset, keySize, columnCount, rowCount } = layout;
  if (x < 0 || y < 0 || x > width || y > height) {
    return null;
  }
  const column = Math.floor(Math.max(0, x - gridInset) / keySize);
  const row = Math.floor(Math.max(0, y - gridInset) / keySize);
  return (
    Math.min(row, rowCount - 1) * columnCount +
    Math.min(column, columnCount - 1)
  );
}

/** Returns the key of a pointer that was on `keyIndex` and is now at `point`. */
function findNextKeyIndex(
  layout: KeyboardLayout,
  keyIndex: number | null,
  point: Point,
): number | null {
  'worklet';
  const margin = layout.keySize * HYSTERESIS_RATIO;
  if (keyIndex === null) {
    return findKeyIndex(layout, point);
  }
  // Moving the point towards the key's cell by the margin also extends the key's part of the bezel.
  const origin = getKeyOrigin(layout, keyIndex);
  const moveTowardsCell = (value: number, cellStart: number): number => {
    const distance = cellStart + layout.keySize / 2 - value;
    return value + Math.max(-margin, Math.min(margin, distance));
  };
  const biasedKeyIndex = findKeyIndex(layout, {
    x: moveTowardsCell(point.x, origin.x),
    y: moveTowardsCell(point.y, origin.y),
  });
  return biasedKeyIndex === keyIndex ? keyIndex : findKeyIndex(layout, point);
}

/** Returns each key that `pointer` is on during a straight move to `target`, starting with its current key. */
function traceKeyIndices(
  layout: KeyboardLayout,
  pointer: TrackedPointer,
  target: Point,
): (number | null)[] {
  'worklet';
  const deltaX = target.x - pointer.x;
  const deltaY = target.y - pointer.y;
  const stepCount = Math.ceil(
    Math.hypot(deltaX, deltaY) / (layout.keySize * SAMPLE_STEP_RATIO),
  );
  let keyIndex = pointer.keyIndex;
  const keyIndices = [keyIndex];
  for (let step = 1; step <= stepCount; step++) {
    const nextKeyIndex = findNextKeyIndex(layout, keyIndex, {
      x: pointer.x + (deltaX * step) / stepCount,
      y: pointer.y + (deltaY * step) / stepCount,
    });
    if (nextKeyIndex !== keyIndex) {
      keyIndex = nextKeyIndex;
      keyIndices.push(keyIndex);
    }
  }
  return keyIndices;
}

export function isKeyHeld(
  pointers: readonly TrackedPointer[],
  keyIndex: number,
): boolean {
  'worklet';
  return pointers.some(pointer => pointer.keyIndex === keyIndex);
}

/** Returns the transitions of one pointer that visits `keyIndices` in order. Keys held by `others` stay down. */
function createKeyTransitions(
  keyIndices: readonly (number | null)[],
  others: readonly TrackedPointer[],
): KeyTransition[] {
  'worklet';
  const transitions: KeyTransition[] = [];
  keyIndices.forEach((keyIndex, visitIndex) => {
    if (keyIndex === null || isKeyHeld(others, keyIndex)) {
      return;
    }
    if (visitIndex > 0) {
      transitions.push({ direction: 'press', keyIndex });
    }
    if (visitIndex < keyIndices.length - 1) {
      transitions.push({ direction: 'release', keyIndex });
    }
  });
  return transitions;
}

function trackPointer(
  layout: KeyboardLayout,
  pointers: readonly TrackedPointer[],
  phase: PointerPhase,
  { id, x, y }: Pointer,
): TrackerUpdate {
  'worklet';
  const previous = pointers.find(pointer => pointer.id === id);
  const others = pointers.filter(pointer => pointer.id !== id);
  if (phase === 'down') {
    const keyIndex = findKeyIndex(layout, { x, y });
    return {
      pointers: [...others, { id, x, y, keyIndex }],
      // `previous` exists when the system reuses an id whose up event was lost.
      transitions: createKeyTransitions(
        [previous?.keyIndex ?? null, keyIndex],
        others,
      ),
    };
  }
  if (previous === undefined) {
    return { pointers: others, transitions: [] };
  }
  if (phase === 'up') {
    return {
      pointers: others,
      transitions: createKeyTransitions([previous.keyIndex, null], others),
    };
  }
  const keyIndices = traceKeyIndices(layout, previous, { x, y });
  const keyIndex = keyIndices[keyIndices.length - 1] ?? null;
  return {
    pointers: [...others, { id, x, y, keyIndex }],
    transitions: createKeyTransitions(keyIndices, others),
  };
}

/**
 * Applies one touch event to `pointers`. A key is down while at least one
 * pointer is on it. Moves and lifts of untracked pointers are ignored.
 */
export function trackPointers(
  layout: KeyboardLayout,
  pointers: TrackedPointer[],
  phase: PointerPhase,
  changedPointers: readonly Pointer[],
): TrackerUpdate {
  'worklet';
  return changedPointers.reduce<TrackerUpdate>(
    (total, pointer) => {
      const update = trackPointer(layout, total.pointers, phase, pointer);
      return {
        ...update,
        transitions: [...total.transitions, ...update.transitions],
      };
    },
    { pointers, transitions: [] },
  );
}
