// What blocks an indoor survey. It needs no fix, but it does need the location
// permission, and Android gives radio results only while precise location is on.
import type { SignalType } from '@wavetrail/shared';

import type { BlockReason } from '../../../models/blockReasons';
import type { AvailabilityState } from '../../../stores/availabilityStore';

const NEEDS_LOCATION_SERVICE: Record<SignalType, boolean> = {
  cellular: true,
  wifi: true,
  ble: true,
  sound: false,
  light: false,
};

export function getIndoorLocationBlockReason(
  { locationPermission, locationBlockReason }: AvailabilityState,
  signalType: SignalType
): BlockReason | null {
  return NEEDS_LOCATION_SERVICE[signalType] || locationPermission === 'denied'
    ? locationBlockReason
    : null;
}

export function getIndoorBlockReason(
  availability: AvailabilityState,
  signalType: SignalType
): BlockReason | null {
  return (
    availability.signalBlockReasons[signalType] ??
    getIndoorLocationBlockReason(availability, signalType)
  );
}
