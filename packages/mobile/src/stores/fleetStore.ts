// The user's fleet as last seen, persisted so that it shows offline.
import type { Fleet } from '@wavetrail/shared';
import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../platform/Storage';
import { createPersistedStore } from './createPersistedStore';

interface FleetState {
  fleet: Fleet | null;
  /** Set after the owner removed the user or deleted the fleet. */
  removedFromFleetName: string | null;
  /** Epoch milliseconds at which the last join lock ends. Can be in the past. */
  joinLockedUntil: number | null;
}

export const EMPTY_FLEET_STATE: FleetState = {
  fleet: null,
  removedFromFleetName: null,
  joinLockedUntil: null,
};

export type FleetStore = StoreApi<FleetState>;

export function createFleetStore(storage: KeyValueStore): FleetStore {
  return createPersistedStore(storage, 'fleet', EMPTY_FLEET_STATE);
}
