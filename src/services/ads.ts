import type { AdDestination } from '../data/houseAds';
import type { Design } from '../domain/design';

export interface BannerAd {
  title: string;
  message: string;
  /** Drawn over its scene. Null draws the text on a plain surface. */
  artwork: Design | null;
  /** The screen that a press opens. Null makes the banner inert. */
  destination: AdDestination | null;
}

export interface AdsProvider {
  /** Called when a screen with a banner gains focus. Returns the ad to draw. */
  showBanner(): BannerAd;
  /** Called once per `showBanner`, when that screen loses focus or ads are removed. */
  hide(): void;
}
