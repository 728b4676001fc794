import { CATALOG } from '../data/catalog';
import { UNLOCK_THRESHOLDS } from '../domain/design';
import { listDesignsAtThreshold } from '../domain/unlocking';
import { commonStrings } from '../localization/common';
import type { Unsubscribe } from '../services/emitter';
import type { Runtime } from './createRuntime';

export function startUnlockAnnouncements({
  tapCounter,
  toasts,
}: Runtime): Unsubscribe {
  return tapCounter.liveStore.subscribe(({ lifetimeTaps }, previous) => {
    const threshold = UNLOCK_THRESHOLDS.find(taps => taps === lifetimeTaps);
    if (threshold && previous.lifetimeTaps < threshold) {
      const designCount = listDesignsAtThreshold(CATALOG, threshold).length;
      toasts.showToast(
        commonStrings.formatUnlock(threshold, designCount),
        'unlock',
      );
    }
  });
}
