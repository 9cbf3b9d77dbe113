// The API address of this build, and connectivity from NetInfo.
import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../Network';
import NativeDevice from './specs/NativeDevice';

export function createNetwork(): Network {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    apiBaseUrl: NativeDevice.getApiUrl().replace(/\/+$/, ''),
    fetch: (url, options) => fetch(url, options),
    addReconnectListener(listener) {
      let wasDisconnected = false;
      return NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === null) {
          return;
        }
        if (isConnected && wasDisconnected) {
          listener();
        }
        wasDisconnected = !isConnected;
      });
    },
  };
}
