import type { AdsProvider, BannerAd } from '../../src/services/ads';
import { createHouseAds } from '../../src/services/houseAds';
import type { Switches } from '../switches';

const PLACEHOLDER_AD: BannerAd = {
  title: 'Placeholder banner',
  message: 'Shown in development builds only',
  artwork: null,
  destination: null,
};

export interface FakeAds extends AdsProvider {
  /** The number of `showBanner` calls without a matching `hide`. */
  getVisibleCount(): number;
}

/** Serves the release's house ads, or a placeholder while the `ads` switch says so. */
export function createFakeAds(switches: Switches): FakeAds {
  const houseAds = createHouseAds();
  let visibleCount = 0;
  return {
    showBanner() {
      visibleCount++;
      return switches.getState().ads === 'placeholder'
        ? PLACEHOLDER_AD
        : houseAds.showBanner();
    },
    hide() {
      visibleCount--;
    },
    getVisibleCount: () => visibleCount,
  };
}
