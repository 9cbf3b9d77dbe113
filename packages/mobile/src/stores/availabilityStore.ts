// What this phone can record now. A null reason means available, which includes
// a permission that has not been requested yet.
import type { SignalType } from '@wavetrail/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BlockReason } from '../models/blockReasons';
import type { PermissionStatus } from '../platform/Permissions';

export interface AvailabilityState {
  locationPermission: PermissionStatus;
  backgroundLocationPermission: PermissionStatus;
  locationBlockReason: BlockReason | null;
  signalBlockReasons: Record<SignalType, BlockReason | null>;
}

export type AvailabilityStore = StoreApi<AvailabilityState>;

export function createAvailabilityStore(): AvailabilityStore {
  return createStore<AvailabilityState>(() => ({
    locationPermission: 'undetermined',
    backgroundLocationPermission: 'undetermined',
    locationBlockReason: null,
    signalBlockReasons: {
      cellular: null,
      wifi: null,
      ble: null,
      sound: null,
      light: null,
    },
  }));
}

/** Returns why a survey of `signalType` cannot record, or null if it can. */
export function getSurveyBlockReason(
  availability: AvailabilityState,
  signalType: SignalType
): BlockReason | null {
  return (
    availability.signalBlockReasons[signalType] ??
    availability.locationBlockReason
  );
}
