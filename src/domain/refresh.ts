import type { Design } from './design';

export const REFRESH_DURATION_MS = 30_000;

/** Reduces `design` to one key: its first icon key, or else its first key. */
export function createRefreshDesign(design: Design): Design {
  const keyIndex = Math.max(
    0,
    design.legends.findIndex(legend => legend.type === 'icon'),
  );
  return {
    ...design,
    size: 1,
    capColors: design.capColors.slice(keyIndex, keyIndex + 1),
    legends: design.legends.slice(keyIndex, keyIndex + 1),
  };
}
