import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../services/types';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google URL on iOS. configure drops listeners, so it runs first.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // Without that poll isInternetReachable is always false on iOS. An unknown state is online.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
