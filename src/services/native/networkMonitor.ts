import NetInfo from '@react-native-community/netinfo';

import type {NetworkMonitor} from '../NetworkMonitor';

export function createNetworkMonitor(): NetworkMonitor {
  // By default the library polls a Google address on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});

  let isConnected = false;
  // NetInfo calls listeners in order, so this one runs before any subscriber.
  NetInfo.addEventListener(state => {
    isConnected = state.isConnected === true;
  });

  return {
    isOnline: () => isConnected,
    subscribe: onChange => NetInfo.addEventListener(onChange),
  };
}
