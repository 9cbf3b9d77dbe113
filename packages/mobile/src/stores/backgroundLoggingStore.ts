// The state of background logging. It is persisted, because logging can end in
// a process that never shows a screen.
import type { StoreApi } from 'zustand/vanilla';

import type { BlockReason } from '../models/blockReasons';
import type { KeyValueStore } from '../platform/Storage';
import { createPersistedStore } from './createPersistedStore';

export interface BackgroundLoggingState {
  /** `stationary`: on, with low-power location until the phone moves. */
  status: 'off' | 'logging' | 'stationary' | 'paused';
  /**
   * Why it turned itself off, why it is paused, or why it has saved nothing for
   * three intervals while `logging`.
   */
  blockReason: BlockReason | null;
  todayReadingCount: number;
  /** When the system killed logging. Null again once dismissed. */
  interruptedAt: number | null;
  /** When logging was last known to be running. */
  lastActiveAt: number | null;
}

export type BackgroundLoggingStore = StoreApi<BackgroundLoggingState>;

export function createBackgroundLoggingStore(
  storage: KeyValueStore
): BackgroundLoggingStore {
  return createPersistedStore<BackgroundLoggingState>(
    storage,
    'backgroundLogging',
    {
      status: 'off',
      blockReason: null,
      todayReadingCount: 0,
      interruptedAt: null,
      lastActiveAt: null,
    }
  );
}
