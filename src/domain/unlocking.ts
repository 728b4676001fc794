import type { Design, UnlockThreshold } from './design';

export function getRemainingTaps(design: Design, lifetimeTaps: number): number {
  return Math.max(0, design.unlockTaps - lifetimeTaps);
}

export function isUnlocked(design: Design, lifetimeTaps: number): boolean {
  return getRemainingTaps(design, lifetimeTaps) === 0;
}

export function listDesignsAtThreshold(
  catalog: readonly Design[],
  threshold: UnlockThreshold,
): Design[] {
  return catalog.filter(design => design.unlockTaps === threshold);
}
