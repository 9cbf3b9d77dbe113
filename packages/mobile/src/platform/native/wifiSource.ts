// WiFi scans from the app's Android module.
import type { EventSubscription } from 'react-native';

import type { WifiSource } from '../WifiSource';
import NativeWifi from './specs/NativeWifiAndroid';

export function createWifiSource(): WifiSource | null {
  const wifi = NativeWifi;
  if (!wifi) {
    return null;
  }
  const subscriptions = new Set<EventSubscription>();
  return {
    async getState() {
      const state = await wifi.getState();
      return {
        isScanAvailable: state.isWifiEnabled || state.isScanAlwaysAvailable,
        isThrottleEnabled: state.isThrottleEnabled ?? true,
      };
    },
    requestScan: () => wifi.requestScan(),
    addScanListener(listener) {
      const subscription = wifi.onScan(({ isUpdated, accessPoints }) => {
        if (isUpdated) {
          listener(accessPoints);
        }
      });
      subscriptions.add(subscription);
      wifi.startListening();
      return () => {
        subscription.remove();
        subscriptions.delete(subscription);
        if (subscriptions.size === 0) {
          wifi.stopListening();
        }
      };
    },
  };
}
