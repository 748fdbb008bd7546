import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../connectivity';

export function createConnectivity(): Connectivity {
  // The default reachability probe polls a Google host. Sync requests already tell whether the
  // API is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      // Android also emits an event for each change of signal strength.
      let previousNetwork: string | undefined;
      return NetInfo.addEventListener(state => {
        const network = `${state.type} ${state.isConnected} ${state.isInternetReachable}`;
        if (network !== previousNetwork) {
          previousNetwork = network;
          listener();
        }
      });
    },
  };
}
