import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import DeviceInfo from 'react-native-device-info';

import { createDevice } from '../device';
import NativeDevice from '../specs/NativeDevice';
import NativeMotion from '../specs/NativeMotionAndroid';

jest.mock('react-native-device-info', () => ({
  getModel: () => 'Pixel 9',
  getVersion: () => '1.0.0',
  getPowerState: jest.fn(),
}));
jest.mock('../specs/NativeDevice', () => ({ setKeepScreenOn: jest.fn() }));
jest.mock('../specs/NativeMotionAndroid', () => ({
  requestTrigger: jest.fn(),
  cancelTrigger: jest.fn(),
  onSignificantMotion: jest
    .requireActual('./createMockEvent')
    .createMockEvent(),
}));
NativeModules.RNDeviceInfo = { addListener() {}, removeListeners() {} };

test.each([
  [0.14, 'unplugged', { level: 0.14, isCharging: false }],
  [0.14, 'charging', { level: 0.14, isCharging: true }],
  [1, 'full', { level: 1, isCharging: true }],
  [-1, 'unknown', { level: null, isCharging: false }],
])(
  'converts battery level %d while %s',
  async (batteryLevel, batteryState, expected) => {
    DeviceInfo.getPowerState.mockResolvedValue({ batteryLevel, batteryState });
    expect(await createDevice().getBatteryState()).toEqual(expected);
  }
);

test.each(['batteryLevelDidChange', 'powerStateDidChange'])(
  'reports the whole battery state on %s',
  async eventName => {
    DeviceInfo.getPowerState.mockResolvedValue({
      batteryLevel: 0.5,
      batteryState: 'charging',
    });
    const state = new Promise(resolve =>
      createDevice().addBatteryListener(resolve)
    );
    DeviceEventEmitter.emit(`RNDeviceInfo_${eventName}`);
    expect(await state).toEqual({ level: 0.5, isCharging: true });
  }
);

test('calls the foreground listener only for the active state', () => {
  const listener = jest.fn();
  createDevice().addForegroundListener(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach(emitState);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('keeps the display on through the native module', () => {
  createDevice().setKeepScreenOn(true);
  expect(NativeDevice.setKeepScreenOn).toHaveBeenCalledWith(true);
});

test('reports significant motion from the native module', () => {
  const onMotion = jest.fn();
  createDevice().requestMotionTrigger(onMotion);
  NativeMotion.onSignificantMotion.emit();
  expect(NativeMotion.requestTrigger).toHaveBeenCalled();
  expect(onMotion).toHaveBeenCalledTimes(1);
});

test('drops a motion event that arrives after the request is cancelled', () => {
  const onMotion = jest.fn();
  const cancelTrigger = createDevice().requestMotionTrigger(onMotion);
  cancelTrigger();
  NativeMotion.onSignificantMotion.emit();
  expect(NativeMotion.cancelTrigger).toHaveBeenCalled();
  expect(onMotion).not.toHaveBeenCalled();
});
