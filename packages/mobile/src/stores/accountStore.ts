// Who is signed in. The session token is in the secure store.
import type { User } from '@wavetrail/shared';
import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../platform/Storage';
import { createPersistedStore } from './createPersistedStore';

/** `sessionExpired` keeps the user's fleet and queues until they sign in. */
type AccountState =
  | { status: 'signedOut'; user: null }
  | { status: 'signedIn' | 'sessionExpired'; user: User };

export type AccountStore = StoreApi<AccountState>;

export function createAccountStore(storage: KeyValueStore): AccountStore {
  return createPersistedStore<AccountState>(storage, 'account', {
    status: 'signedOut',
    user: null,
  });
}
