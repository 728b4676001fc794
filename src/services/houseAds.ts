import { findCatalogDesign } from '../data/catalog';
import { HOUSE_ADS } from '../data/houseAds';
import type { AdsProvider } from './ads';

/** Rotates through the bundled banners. It uses no network and collects nothing. */
export function createHouseAds(): AdsProvider {
  let impressionCount = 0;
  return {
    showBanner() {
      const index = impressionCount++ % HOUSE_ADS.length;
      const houseAd = HOUSE_ADS[index];
      if (!houseAd) {
        throw new Error(`HOUSE_ADS has no entry at index ${index}`);
      }
      const { designId, ...content } = houseAd;
      return { ...content, artwork: findCatalogDesign(designId) ?? null };
    },
    // A bundled banner has no request or refresh timer to cancel.
    hide() {},
  };
}
