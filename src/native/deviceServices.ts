import { createHouseAds } from '../services/houseAds';
import { readLegalLinks } from '../services/legalLinks';
import type { Services } from '../services/services';
import { createAudioService } from './audio';
import { subscribeToAudioBecomingNoisy } from './audioRoute';
import { createStoreBilling } from './billing';
import { deviceClock } from './clock';
import { createDeviceFiles } from './files';
import { createDeviceHaptics } from './haptics';
import { createDeviceConnectivity } from './connectivity';
import { deviceKeepAwake } from './keepAwake';
import { deviceLifecycle } from './lifecycle';
import { createDeviceNotifications } from './notifications';
import { devicePhotos } from './photos';
import { createReleaseRanking } from './ranking';
import { deviceRegion } from './region';
import { createDeviceStorage } from './storage';
import { createDeviceWidgets } from './widgets';

/** Call on mount, never at import: widget and notification tasks load the entry without an activity. */
export function createDeviceServices(): Services {
  return {
    ads: createHouseAds(),
    audio: createAudioService({
      resolveAsset: assetModule => assetModule,
      subscribeToAudioBecomingNoisy,
    }),
    billing: createStoreBilling(),
    clock: deviceClock,
    files: createDeviceFiles(),
    haptics: createDeviceHaptics(),
    connectivity: createDeviceConnectivity(),
    keepAwake: deviceKeepAwake,
    legalLinks: readLegalLinks(),
    lifecycle: deviceLifecycle,
    notifications: createDeviceNotifications(),
    photos: devicePhotos,
    random: Math.random,
    ranking: createReleaseRanking(process.env.EXPO_PUBLIC_RANKING_URL),
    region: deviceRegion,
    storage: createDeviceStorage(),
    widgets: createDeviceWidgets(),
  };
}
