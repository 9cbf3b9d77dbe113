// The phone's last known position.
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Position } from '../models/reading';

interface PositionState {
  /** The latest fix, of any age and accuracy: for display only. */
  position: Position | null;
}

export type PositionStore = StoreApi<PositionState>;

export function createPositionStore(): PositionStore {
  return createStore<PositionState>(() => ({ position: null }));
}
