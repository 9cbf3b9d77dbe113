// A zustand store that is loaded from and saved to the key-value store.
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../platform/Storage';

/** A field that the stored state lacks takes its value from `defaults`. */
export function createPersistedStore<State extends object>(
  storage: KeyValueStore,
  name: string,
  defaults: State
): StoreApi<State> {
  return createStore<State>()(
    persist(() => defaults, {
      name,
      storage: createJSONStorage(() => storage),
    })
  );
}
