// The progress of a long database migration at launch.
import { createStore, type StoreApi } from 'zustand/vanilla';

interface MigrationState {
  /** 0 to 1, or null if no long migration has run since launch. */
  fraction: number | null;
}

export type MigrationStore = StoreApi<MigrationState>;

export function createMigrationStore(): MigrationStore {
  return createStore<MigrationState>(() => ({ fraction: null }));
}
