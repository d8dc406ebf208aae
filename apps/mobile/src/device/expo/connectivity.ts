import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../connectivity';

export function createNetInfoConnectivity(): Connectivity {
  // NetInfo otherwise probes a third-party address every minute, for a result that the app does not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)) };
}
