import isEqual from 'fast-deep-equal';

export const MAX_UNDO_STEPS = 50;

export interface EditHistory<Value> {
  /** Oldest first. */
  past: readonly Value[];
  present: Value;
  /** The next value to redo is first. */
  future: readonly Value[];
  /** Edits with this key extend the last step, so that one drag or text entry is one step. */
  openGroupKey: string | null;
}

export function createHistory<Value>(present: Value): EditHistory<Value> {
  return { past: [], present, future: [], openGroupKey: null };
}

/** Makes `value` the present. An edit or a group that changes nothing adds no step. */
export function recordEdit<Value>(
  history: EditHistory<Value>,
  value: Value,
  groupKey: string | null = null,
): EditHistory<Value> {
  const { past, present, openGroupKey } = history;
  if (isEqual(value, present)) {
    return history;
  }
  if (groupKey === null || groupKey !== openGroupKey) {
    return {
      past: [...past, present].slice(-MAX_UNDO_STEPS),
      present: value,
      future: [],
      openGroupKey: groupKey,
    };
  }
  return isEqual(value, past.at(-1))
    ? { ...createHistory(value), past: past.slice(0, -1) }
    : { ...history, present: value };
}

/** The value before the open group `groupKey`, or the present when that group is not open. */
export function getGroupStart<Value>(
  { past, present, openGroupKey }: EditHistory<Value>,
  groupKey: string,
): Value {
  return groupKey === openGroupKey ? (past.at(-1) ?? present) : present;
}

export function closeGroup<Value>(
  history: EditHistory<Value>,
): EditHistory<Value> {
  return { ...history, openGroupKey: null };
}

export function undoEdit<Value>(
  history: EditHistory<Value>,
): EditHistory<Value> {
  const { past, present, future } = history;
  const previous = past.at(-1);
  if (previous === undefined) {
    return history;
  }
  return {
    past: past.slice(0, -1),
    present: previous,
    future: [present, ...future],
    openGroupKey: null,
  };
}

export function redoEdit<Value>(
  history: EditHistory<Value>,
): EditHistory<Value> {
  const [next, ...future] = history.future;
  if (next === undefined) {
    return history;
  }
  return {
    past: [...history.past, history.present],
    present: next,
    future,
    openGroupKey: null,
  };
}
