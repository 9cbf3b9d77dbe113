import {
  check,
  checkLocationAccuracy,
  request,
} from 'react-native-permissions';

import { iosPermissions } from '../iosPermissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
);

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('the library status %s is %s', async (status, expected) => {
  check.mockResolvedValueOnce(status);
  expect(await iosPermissions.checkPermission('location')).toBe(expected);
});

test('location with reduced accuracy is approximate', async () => {
  checkLocationAccuracy.mockResolvedValueOnce('reduced');
  expect(await iosPermissions.checkPermission('location')).toBe('approximate');
});

test('Bluetooth can be granted while the radio is off', async () => {
  request.mockResolvedValueOnce('unavailable');
  expect(await iosPermissions.requestPermission('bluetooth')).toBe('granted');
});

test('shows no prompt for notifications', async () => {
  expect(await iosPermissions.requestPermission('notifications')).toBe(
    'granted'
  );
  expect(request).not.toHaveBeenCalled();
});
