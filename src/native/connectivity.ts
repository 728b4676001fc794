import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services/connectivity';

export function createDeviceConnectivity(): Connectivity {
  // On iOS, NetInfo otherwise polls a Google URL, also for users who never join the ranking.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener => {
      // NetInfo also calls back on subscription and for details such as the signal strength.
      let wasConnected = true;
      return NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected !== null && isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
