import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../connectivity';

export function createNetInfoConnectivity(apiUrl: string): Connectivity {
  // NetInfo probes a third-party address unless it is given another.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });
  return { subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)) };
}
