// Who is signed in. The session token is in the secure store.
import type { User } from '@wavetrail/shared';
import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../platform/Storage';
import { createPersistedStore } from './createPersistedStore';

/**
 * `sessionExpired` keeps the user's fleet and queues until they sign in.
 * `deleted` is `signedOut` with a notice, for a deletion that was detected later.
 */
type AccountState =
  | { status: 'signedOut' | 'deleted'; user: null }
  | { status: 'signedIn' | 'sessionExpired'; user: User };

export type AccountStore = StoreApi<AccountState>;

export function createAccountStore(storage: KeyValueStore): AccountStore {
  return createPersistedStore<AccountState>(storage, 'account', {
    status: 'signedOut',
    user: null,
  });
}
