// Settings storage in MMKV.
import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../Storage';
import { DATA_DIRECTORY } from './dataDirectory';

export function createKeyValueStore(): KeyValueStore {
  // MMKV creates the directory if it does not exist yet.
  const storage = createMMKV({ id: 'settings', path: DATA_DIRECTORY });
  return {
    getItem: key => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: key => storage.remove(key),
  };
}
