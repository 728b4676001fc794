import type { Design } from './design';
import type { Legend } from './legend';

export const REFRESH_DURATION_MS = 30_000;

const DEFAULT_LEGEND: Legend = { type: 'icon', value: 'leaf' };

/**
 * Reduces `design` to one key: its first icon key, or else its first key with `DEFAULT_LEGEND`,
 * because a lone digit would read as a score. A one-key design is returned as is.
 */
export function createRefreshDesign(design: Design): Design {
  if (design.size === 1) {
    return design;
  }
  const iconIndex = design.legends.findIndex(legend => legend.type === 'icon');
  const keyIndex = Math.max(0, iconIndex);
  return {
    ...design,
    size: 1,
    capColors: design.capColors.slice(keyIndex, keyIndex + 1),
    legends: [design.legends[iconIndex] ?? DEFAULT_LEGEND],
  };
}
