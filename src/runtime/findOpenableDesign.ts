import type { Design } from '../domain/design';
import { getRemainingTaps } from '../domain/unlocking';
import { designStrings } from '../localization/design';
import type { Runtime } from './createRuntime';

/** Shows a toast and returns undefined when `designId` is unknown or locked. */
export function findOpenableDesign(
  { library, tapCounter, toasts }: Runtime,
  designId: string,
): Design | undefined {
  const design = library.findDesign(designId);
  if (!design) {
    toasts.showToast(designStrings.notFound);
    return undefined;
  }
  const { lifetimeTaps } = tapCounter.liveStore.getState();
  const remainingTaps = getRemainingTaps(design, lifetimeTaps);
  if (remainingTaps > 0) {
    toasts.showToast(designStrings.formatLocked(design.name, remainingTaps));
    return undefined;
  }
  return design;
}
