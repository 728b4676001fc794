import type { Services } from '../../src/services/services';
import { RANKING_URL_KEY } from '../fakes/switchableRanking';
import { type Seed, writeSeed } from '../seeds';
import type { DevEnvironment } from '../standIns';
import type { SwitchValues } from '../switches';

const LAUNCH_APPLIED_KEY = 'launchOptionsApplied';

export interface LaunchOptions {
  /** Local date and time at launch, in ISO 8601 format. */
  dateTime?: string;
  /** The address of a real ranking server, used instead of the fake. */
  rankingUrl?: string;
  seed?: Seed;
  switches?: Partial<SwitchValues>;
}

declare global {
  interface Window {
    /** Set by a browser test before the page loads. It applies once, so a reload acts as a restart. */
    thocketLaunchOptions?: LaunchOptions;
    /** Lets a browser test drive the fakes. */
    thocketDev: DevEnvironment & { services: Services };
  }
}

export function applyLaunchOptions({
  devStorage,
  standIns,
  switches,
}: DevEnvironment): void {
  const options = window.thocketLaunchOptions;
  if (!options || devStorage.getString(LAUNCH_APPLIED_KEY)) {
    return;
  }
  devStorage.set(LAUNCH_APPLIED_KEY, 'true');
  if (options.dateTime) {
    standIns.clock.setDate(new Date(options.dateTime));
  }
  if (options.rankingUrl) {
    devStorage.set(RANKING_URL_KEY, options.rankingUrl);
  }
  writeSeed(standIns.storage, options.seed ?? {});
  switches.setState(options.switches ?? {});
}
