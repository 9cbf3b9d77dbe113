import { Linking } from 'react-native';
import {
  check,
  checkNotifications,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import { createTestPlatform } from '../../../../test/createTestPlatform';
import { createAndroidPermissions } from '../androidPermissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
);

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
let store;
let permissions;

beforeEach(() => {
  check.mockResolvedValue('denied');
  store = createTestPlatform().keyValueStore;
  permissions = createAndroidPermissions(store);
});

test('a permission that was never requested is undetermined', async () => {
  expect(await permissions.checkPermission('microphone')).toBe('undetermined');
});

test('a refusal is remembered across launches', async () => {
  await permissions.requestPermission('microphone');
  expect(
    await createAndroidPermissions(store).checkPermission('microphone')
  ).toBe('denied');
});

test('an expired one-time grant is undetermined again', async () => {
  await permissions.requestPermission('microphone');
  check.mockResolvedValue('granted');
  await permissions.requestPermission('microphone');
  check.mockResolvedValue('denied');
  expect(await permissions.checkPermission('microphone')).toBe('undetermined');
});

test('requests fine and coarse location together', async () => {
  await permissions.requestPermission('location');
  expect(requestMultiple).toHaveBeenLastCalledWith([
    FINE_LOCATION,
    COARSE_LOCATION,
  ]);
});

test('coarse location alone is approximate', async () => {
  check.mockImplementation(async name =>
    name === COARSE_LOCATION ? 'granted' : 'denied'
  );
  expect(await permissions.requestPermission('location')).toBe('approximate');
});

test('Bluetooth needs no runtime permission before Android 12', async () => {
  check.mockResolvedValue('unavailable');
  expect(await permissions.checkPermission('bluetooth')).toBe('granted');
});

test('requests notifications through their own call', async () => {
  checkNotifications.mockResolvedValue({ status: 'denied' });
  expect(await permissions.requestPermission('notifications')).toBe('denied');
  expect(requestNotifications).toHaveBeenCalled();
});

test('opens the main settings page if the phone lacks the requested one', async () => {
  Linking.sendIntent.mockRejectedValueOnce(new Error('No activity'));
  await permissions.openSettings('wifi');
  expect(Linking.sendIntent.mock.calls).toEqual([
    ['android.settings.WIFI_SETTINGS'],
    ['android.settings.SETTINGS'],
  ]);
});
