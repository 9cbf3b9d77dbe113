// Rules that WiFi and BLE scans share.
import { getValidValue } from '@wavetrail/shared';
import { sort } from 'd3-array';

import type { RadioDetail, ScanMeasurement } from '../../../models/reading';

export function hasValidRssi({ rssi }: { rssi: number }): boolean {
  return getValidValue('rssi', rssi) !== null;
}

/** Hidden networks and fixed-length BLE names are padded with NUL. */
export function normalizeTransmitterName(name: string | null): string | null {
  return name?.replaceAll('\0', '') || null;
}

export function sortByStrength(radioDetails: RadioDetail[]): RadioDetail[] {
  return sort(
    radioDetails,
    radioDetail => -radioDetail.rssi,
    radioDetail => radioDetail.transmitterId
  );
}

export function createScanMeasurement(
  type: ScanMeasurement['type'],
  t: number,
  radioDetails: RadioDetail[]
): ScanMeasurement {
  const validDetails = sortByStrength(radioDetails.filter(hasValidRssi));
  return {
    type,
    t,
    readingStatus: 'fresh',
    value: validDetails[0]?.rssi ?? null,
    unit: 'dBm',
    radioDetails: validDetails,
  };
}
