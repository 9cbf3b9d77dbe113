// Request bodies with only the required fields.
import { randomUUID } from 'node:crypto';

import {
  encodeGeohash7,
  type CommunityBatch,
  type CommunityCell,
  type UploadedReading,
  type UploadRequest,
} from '@wavetrail/shared';

export const POSITION = { lat: 51.5, lon: -0.12 };
export const NEARBY_GEOHASH = encodeGeohash7({ lat: 51.502, lon: -0.122 });
export const VIEWPORT = '-0.13,51.49,-0.11,51.51';
const READING_TIME = '2026-03-20T12:00:00.000Z';

/** The fields of a community entry for samples without service. */
export const NO_SERVICE_FIELDS = {
  metric: 'signalStrength',
  networkType: 'none',
  sum: 0,
} as const;

export function createReading(
  overrides: Partial<UploadedReading> = {}
): UploadedReading {
  return {
    id: randomUUID(),
    geohash7: encodeGeohash7(POSITION),
    t: READING_TIME,
    carrier: 'Northlink',
    networkType: 'LTE',
    values: { rsrp: -95 },
    ...overrides,
  };
}

export function createReadings(length: number): UploadedReading[] {
  return Array.from({ length }, () => createReading());
}

export function createUpload(
  readings: UploadedReading[],
  overrides: Partial<UploadRequest['survey']> = {}
): UploadRequest {
  return {
    survey: {
      id: randomUUID(),
      name: 'High Street',
      signalType: 'cellular',
      startedAt: READING_TIME,
      ...overrides,
    },
    readings,
  };
}

export function createBatch(
  ...cells: Partial<CommunityCell>[]
): CommunityBatch {
  return {
    batchId: randomUUID(),
    heatCells: cells.map(({ count = 5, ...overrides }) => ({
      geohash7: encodeGeohash7(POSITION),
      carrier: '23430',
      networkType: 'LTE',
      metric: 'rsrp',
      sum: -100 * count,
      count,
      day: '2026-03-20',
      ...overrides,
    })),
  };
}

export function createWrongInvitation({
  fleetToken,
  pin,
}: {
  fleetToken: string;
  pin: string;
}) {
  return { fleetToken, pin: pin === '000000' ? '000001' : '000000' };
}
