import NativeWifi from '../specs/NativeWifiAndroid';
import { createWifiSource } from '../wifiSource';

jest.mock('../specs/NativeWifiAndroid', () => {
  const { createMockEvent } = jest.requireActual('./createMockEvent');
  return {
    getState: jest.fn(),
    startListening: jest.fn(),
    stopListening: jest.fn(),
    onScan: createMockEvent(),
  };
});

test.each([
  [true, false, true],
  [false, true, true],
  [false, false, false],
])(
  'isWifiEnabled %s and isScanAlwaysAvailable %s give isScanAvailable %s',
  async (isWifiEnabled, isScanAlwaysAvailable, expected) => {
    NativeWifi.getState.mockResolvedValue({
      isWifiEnabled,
      isScanAlwaysAvailable,
    });
    const state = await createWifiSource().getState();
    expect(state.isScanAvailable).toBe(expected);
  }
);

test.each([
  [null, true],
  [false, false],
])(
  'a throttle setting of %s reads as %s',
  async (isThrottleEnabled, expected) => {
    NativeWifi.getState.mockResolvedValue({ isThrottleEnabled });
    const state = await createWifiSource().getState();
    expect(state.isThrottleEnabled).toBe(expected);
  }
);

test('reports completed scans and skips failed ones', () => {
  const listener = jest.fn();
  createWifiSource().addScanListener(listener);
  NativeWifi.onScan.emit({ isUpdated: false, accessPoints: [{ rssi: -70 }] });
  NativeWifi.onScan.emit({ isUpdated: true, accessPoints: [{ rssi: -60 }] });
  expect(listener.mock.calls).toEqual([[[{ rssi: -60 }]]]);
});

test('listens until the last listener is removed', () => {
  const source = createWifiSource();
  const removeFirstListener = source.addScanListener(jest.fn());
  const removeSecondListener = source.addScanListener(jest.fn());
  removeFirstListener();
  expect(NativeWifi.stopListening).not.toHaveBeenCalled();
  removeSecondListener();
  expect(NativeWifi.stopListening).toHaveBeenCalled();
});
