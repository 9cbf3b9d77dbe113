import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { secureStore } from '../secureStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('stores a secret for this device only, readable after the first unlock', async () => {
  setGenericPassword.mockResolvedValue({ service: 'session' });
  await secureStore.setSecret('session', 'token');
  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain does not store the secret', async () => {
  setGenericPassword.mockResolvedValue(false);
  await expect(secureStore.setSecret('session', 'token')).rejects.toThrow(
    '"session"'
  );
});

test.each([
  [{ password: 'token' }, 'token'],
  [false, null],
])('reads the credentials %j as %s', async (credentials, expected) => {
  getGenericPassword.mockResolvedValue(credentials);
  expect(await secureStore.getSecret('session')).toBe(expected);
});

test('removes only the secret of the given key', async () => {
  await secureStore.removeSecret('session');
  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'session' });
});
