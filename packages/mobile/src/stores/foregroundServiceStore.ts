// Whether recording can continue when the app leaves the screen.
import { createStore, type StoreApi } from 'zustand/vanilla';

interface ForegroundServiceStatus {
  /** If true, a survey records only while the app stays on screen. */
  isRefused: boolean;
}

export type ForegroundServiceStore = StoreApi<ForegroundServiceStatus>;

export function createForegroundServiceStore(): ForegroundServiceStore {
  return createStore<ForegroundServiceStatus>(() => ({ isRefused: false }));
}
