import type { Connectivity } from '../../src/services/connectivity';
import type { Switches } from '../switches';

/** Follows the `network` switch. */
export function createSwitchableConnectivity(switches: Switches): Connectivity {
  return {
    subscribe: listener =>
      switches.subscribe(({ network }, previous) => {
        if (network !== previous.network) {
          listener(network === 'online');
        }
      }),
  };
}
