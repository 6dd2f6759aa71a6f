import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services/NetworkMonitor';

export function createNetworkMonitor(): NetworkMonitor {
  // On iOS the library would otherwise poll a Google server, against the privacy page.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as online, so that the request is attempted.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
