// The platform as on iOS, where the Android-only modules are absent.
import './mockNativeLibraries';

import { createNativePlatform } from '../createNativePlatform';

jest.useFakeTimers();

test('has no cellular, WiFi or light source', () => {
  expect(createNativePlatform()).toMatchObject({
    cellSource: null,
    wifiSource: null,
    lightSource: null,
  });
});

test('ticks on a JavaScript timer until stopped', () => {
  const onTick = jest.fn();
  const stopTicker = createNativePlatform().clock.startTicker(1000, onTick);
  jest.advanceTimersByTime(3000);
  stopTicker();
  jest.advanceTimersByTime(3000);
  expect(onTick).toHaveBeenCalledTimes(3);
});

test('accepts every foreground service call', async () => {
  const { foregroundService } = createNativePlatform();
  foregroundService.addStopListener(jest.fn())();
  foregroundService.acquireWakeLock(1000)();
  await expect(foregroundService.updateService({})).resolves.toBeUndefined();
  await expect(foregroundService.stopService()).resolves.toBeUndefined();
});
