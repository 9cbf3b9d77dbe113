// Secrets in the iOS keychain and the Android keystore, one service per key.
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecureStore } from '../Storage';

export const secureStore: SecureStore = {
  async getSecret(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  async setSecret(key, secret) {
    // Queued uploads read the session token while the phone is locked.
    const result = await setGenericPassword(key, secret, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for key "${key}".`);
    }
  },
  async removeSecret(key) {
    await resetGenericPassword({ service: key });
  },
};
