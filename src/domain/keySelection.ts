export const SELECTION_SCOPES = ['all', 'one', 'several'] as const;
export type SelectionScope = (typeof SELECTION_SCOPES)[number];

export interface KeySelection {
  scope: SelectionScope;
  /** In the order selected. The scope `one` uses only the last entry. */
  keyIndices: readonly number[];
}

export const INITIAL_SELECTION: KeySelection = {
  scope: 'all',
  keyIndices: [0],
};

/** The most recently selected key that exists on a keyboard of `keyCount` keys, else the first key. */
export function getActiveKey(
  { keyIndices }: KeySelection,
  keyCount: number,
): number {
  return keyIndices.filter(keyIndex => keyIndex < keyCount).at(-1) ?? 0;
}

export function listSelectedKeys(
  selection: KeySelection,
  keyCount: number,
): number[] {
  switch (selection.scope) {
    case 'all':
      return Array.from({ length: keyCount }, (_, keyIndex) => keyIndex);
    case 'one':
      return [getActiveKey(selection, keyCount)];
    case 'several':
      return selection.keyIndices.filter(keyIndex => keyIndex < keyCount);
  }
}

/** Toggles `keyIndex` in the scope `several`, and selects it alone in any other scope. */
export function selectKey(
  { scope, keyIndices }: KeySelection,
  keyIndex: number,
): KeySelection {
  if (scope !== 'several') {
    return { scope: 'one', keyIndices: [keyIndex] };
  }
  return {
    scope,
    keyIndices: keyIndices.includes(keyIndex)
      ? keyIndices.filter(selectedIndex => selectedIndex !== keyIndex)
      : [...keyIndices, keyIndex],
  };
}

/** Going from `all` to `several` starts with no key selected. */
export function changeScope(
  selection: KeySelection,
  scope: SelectionScope,
): KeySelection {
  const keyIndices =
    selection.scope === 'all' ? [] : selection.keyIndices.slice(-1);
  return scope === selection.scope ? selection : { scope, keyIndices };
}
