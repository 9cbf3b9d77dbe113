import { AppState, Platform } from 'react-native';
import BleManager from 'react-native-ble-manager';

import { yieldToEventLoop } from '../../../helpers/eventLoop';
import { createBleSource } from '../bleSource';
import NativeDevice from '../specs/NativeDevice';

jest.mock('../specs/NativeDevice', () => ({ isScreenOn: jest.fn() }));
jest.mock('react-native-ble-manager', () => {
  const { createMockEvent } = jest.requireActual('./createMockEvent');
  return {
    BleScanMode: { LowLatency: 2 },
    BleState: { On: 'on', Unknown: 'unknown' },
    start: jest.fn(async () => {}),
    checkState: jest.fn(async () => 'on'),
    scan: jest.fn(),
    stopScan: jest.fn(),
    onDidUpdateState: createMockEvent(),
    onDiscoverPeripheral: createMockEvent(),
  };
});

const PERIPHERAL = { id: 'AA', rssi: -70, advertising: {} };

beforeEach(() => jest.clearAllMocks());

test('does not start Bluetooth before it is needed', () => {
  createBleSource();
  expect(BleManager.start).not.toHaveBeenCalled();
});

test('is disabled on a phone without Bluetooth', async () => {
  BleManager.start.mockRejectedValueOnce('No bluetooth support');
  expect(await createBleSource().isEnabled()).toBe(false);
});

test('waits until the Bluetooth state is known', async () => {
  BleManager.checkState.mockResolvedValueOnce('unknown');
  const isEnabled = createBleSource().isEnabled();
  await yieldToEventLoop();
  BleManager.onDidUpdateState.emit({ state: 'on' });
  expect(await isEnabled).toBe(true);
});

test('refuses to scan while Bluetooth is off', async () => {
  BleManager.checkState.mockResolvedValueOnce('off');
  await expect(createBleSource().startScan(jest.fn())).rejects.toThrow(
    'Bluetooth is off'
  );
});

test('scans continuously, with repeats', async () => {
  await createBleSource().startScan(jest.fn());
  expect(BleManager.scan).toHaveBeenCalledWith({
    allowDuplicates: true,
    scanMode: 2,
  });
});

test.each([
  [{ name: 'Cached', advertising: { localName: 'Beacon' } }, 'Beacon'],
  [{ name: 'Cached' }, 'Cached'],
  [{}, null],
])('names the peripheral %j %s', async (fields, name) => {
  const listener = jest.fn();
  await createBleSource().startScan(listener);
  BleManager.onDiscoverPeripheral.emit({ ...PERIPHERAL, ...fields });
  expect(listener).toHaveBeenCalledWith({ deviceId: 'AA', name, rssi: -70 });
});

test('stops a scan that is still starting', async () => {
  const source = createBleSource();
  const listener = jest.fn();
  source.startScan(listener);
  await source.stopScan();
  BleManager.onDiscoverPeripheral.emit(PERIPHERAL);
  expect(BleManager.stopScan).toHaveBeenCalledTimes(1);
  expect(listener).not.toHaveBeenCalled();
});

test.each([
  { system: 'android', isScreenOn: true, expected: true },
  { system: 'android', isScreenOn: false, expected: false },
  { system: 'ios', isScreenOn: true, expected: false },
])(
  'canDeliverResults in the background: %j',
  ({ system, isScreenOn, expected }) => {
    jest.replaceProperty(Platform, 'OS', system);
    AppState.currentState = 'background';
    NativeDevice.isScreenOn.mockReturnValue(isScreenOn);
    expect(createBleSource().canDeliverResults()).toBe(expected);
  }
);
