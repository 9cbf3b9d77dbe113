// Device facts and battery state from react-native-device-info, and the display
// and motion from the app's own modules.
import { AppState, NativeEventEmitter, NativeModules } from 'react-native';
import DeviceInfo from 'react-native-device-info';

import type { BatteryState, Device } from '../Device';
import NativeDevice from './specs/NativeDevice';
import NativeMotion from './specs/NativeMotionAndroid';

const BATTERY_EVENTS = [
  'RNDeviceInfo_batteryLevelDidChange',
  'RNDeviceInfo_powerStateDidChange',
];

async function getBatteryState(): Promise<BatteryState> {
  const { batteryLevel = -1, batteryState } = await DeviceInfo.getPowerState();
  return {
    level: batteryLevel < 0 ? null : batteryLevel,
    isCharging: batteryState === 'charging' || batteryState === 'full',
  };
}

export function createDevice(): Device {
  return {
    model: DeviceInfo.getModel(),
    appVersion: DeviceInfo.getVersion(),
    getBatteryState,
    addBatteryListener(listener) {
      const emitter = new NativeEventEmitter(NativeModules.RNDeviceInfo);
      const subscriptions = BATTERY_EVENTS.map(eventName =>
        emitter.addListener(eventName, () => getBatteryState().then(listener))
      );
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
    isScreenOn: () => NativeDevice.isScreenOn(),
    setKeepScreenOn: isEnabled => NativeDevice.setKeepScreenOn(isEnabled),
    addForegroundListener(listener) {
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          listener();
        }
      });
      return () => subscription.remove();
    },
    requestMotionTrigger(onMotion) {
      const subscription = NativeMotion?.onSignificantMotion(onMotion);
      NativeMotion?.requestTrigger();
      return () => {
        NativeMotion?.cancelTrigger();
        subscription?.remove();
      };
    },
  };
}
