import { deviceClock } from '../src/native/clock';
import { deviceLifecycle } from '../src/native/lifecycle';
import type { LegalLinks } from '../src/services/legalLinks';
import type { Services } from '../src/services/services';
import type { KeyValueStorage } from '../src/services/storage';
import { createFakeAds, type FakeAds } from './fakes/ads';
import { createFakeBilling } from './fakes/billing';
import { type AdjustableClock, createAdjustableClock } from './fakes/clock';
import { createSwitchableConnectivity } from './fakes/connectivity';
import { createSwitchableLifecycle } from './fakes/lifecycle';
import { createFakePush, type FakePush } from './fakes/push';
import { createSwitchableStorage } from './fakes/storage';
import {
  createSwitchableRanking,
  selectRanking,
} from './fakes/switchableRanking';
import { createSwitches, type Switches } from './switches';

const SAMPLE_LEGAL_LINKS: LegalLinks = {
  privacyPolicyUrl: 'https://example.com/privacy',
  termsUrl: 'https://example.com/terms',
};

/** The fakes that the phone dev entry, the preview and the tests all use. */
export interface StandIns {
  ads: FakeAds;
  billing: Services['billing'];
  clock: AdjustableClock;
  connectivity: Services['connectivity'];
  legalLinks: LegalLinks;
  lifecycle: Services['lifecycle'];
  push: FakePush;
  ranking: Services['ranking'];
  storage: Services['storage'];
}

export interface DevEnvironment {
  standIns: StandIns;
  switches: Switches;
  /** Holds the state of the fakes, apart from the app's own data. */
  devStorage: KeyValueStorage;
}

export function createDevEnvironment(
  appStorage: KeyValueStorage,
  devStorage: KeyValueStorage,
): DevEnvironment {
  const switches = createSwitches(devStorage);
  const clock = createAdjustableClock(deviceClock, devStorage);
  const fakeRanking = createSwitchableRanking(clock, switches, devStorage);
  return {
    switches,
    devStorage,
    standIns: {
      ads: createFakeAds(switches),
      billing: createFakeBilling(switches),
      clock,
      connectivity: createSwitchableConnectivity(switches),
      legalLinks: SAMPLE_LEGAL_LINKS,
      lifecycle: createSwitchableLifecycle(deviceLifecycle, switches),
      // A getter, because launch options are applied after this object is created.
      get ranking() {
        return selectRanking(fakeRanking, switches, devStorage);
      },
      push: createFakePush(),
      storage: createSwitchableStorage(appStorage, switches),
    },
  };
}
