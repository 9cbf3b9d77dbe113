import { readFileSync } from 'node:fs';

import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import { createTestPlatform } from '../../../../test/createTestPlatform';
import { createLocationSource } from '../locationSource';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({
  isLocationEnabled: async () => false,
}));
jest.useFakeTimers();

const { clock } = createTestPlatform();

function createPosition(speed = 1.5) {
  return {
    timestamp: 5000.4,
    coords: { latitude: 45, longitude: -75, accuracy: 8, speed },
  };
}

async function startWatch(source = createLocationSource(clock)) {
  const [onFix, onFailure] = [jest.fn(), jest.fn()];
  const stopWatch = source.watchPosition(
    { intervalMs: 1000, isHighAccuracy: true },
    onFix,
    onFailure
  );
  await jest.advanceTimersByTimeAsync(0);
  const [emitPosition, emitError, options] =
    Geolocation.watchPosition.mock.lastCall;
  return { onFix, onFailure, stopWatch, emitPosition, emitError, options };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['android', true],
  ['ios', false],
])('on %s, skipPermissionRequests is %s', (system, expected) => {
  jest.replaceProperty(Platform, 'OS', system);
  createLocationSource(clock);
  const [configuration] = Geolocation.setRNConfiguration.mock.lastCall;
  expect(configuration.skipPermissionRequests).toBe(expected);
});

test('reports the system location switch', async () => {
  expect(await createLocationSource(clock).isEnabled()).toBe(false);
});

test('overrides the default distance filter and cache age', async () => {
  const { options } = await startWatch();
  expect(options).toEqual({
    enableHighAccuracy: true,
    interval: 1000,
    distanceFilter: 0,
    maximumAge: 0,
  });
});

test.each([
  [1.5, 1.5],
  [0, 0],
  [-1, null],
])('converts a position with speed %d', async (speed, speedMps) => {
  const { onFix, emitPosition } = await startWatch();
  emitPosition(createPosition(speed));
  expect(onFix).toHaveBeenCalledWith({
    t: 5000,
    lat: 45,
    lon: -75,
    accuracyM: 8,
    speedMps,
  });
});

test.each([
  [1, 'permissionDenied'],
  [2, 'unavailable'],
])('reports error code %d as %s', async (code, expected) => {
  const { onFailure, emitError } = await startWatch();
  emitError({ code, PERMISSION_DENIED: 1 });
  expect(onFailure).toHaveBeenCalledWith(expected);
});

test('delivers no fix after the watch stops', async () => {
  const { onFix, stopWatch, emitPosition } = await startWatch();
  stopWatch();
  emitPosition(createPosition());
  expect(onFix).not.toHaveBeenCalled();
});

test('clears a watch without events only after the registration timeout', async () => {
  const { stopWatch } = await startWatch();
  stopWatch();
  await jest.advanceTimersByTimeAsync(0);
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test('stopping a watch twice leaves the next watch running', async () => {
  const source = createLocationSource(clock);
  const firstWatch = await startWatch(source);
  firstWatch.emitPosition(createPosition());
  firstWatch.stopWatch();
  await startWatch(source);
  firstWatch.stopWatch();
  await jest.runAllTimersAsync();
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
});

test('the installed library is patched not to pause updates on iOS', () => {
  const sourcePath =
    require.resolve('@react-native-community/geolocation/ios/RNCGeolocation.mm');
  expect(readFileSync(sourcePath, 'utf8')).toContain(
    'pausesLocationUpdatesAutomatically = NO'
  );
});
