// Surveys and community cells along the route of the app's simulated town.
import {
  CELLULAR_METRICS,
  encodeGeohash7,
  getDaylightPeriod,
  getValidValue,
  mergeTotals,
  type CommunityTotal,
  type UploadedReading,
  type UploadRequest,
} from '@wavetrail/shared';

import {
  getIlluminanceLux,
  getSoundLevelDb,
} from '../../mobile/dev/simulation/town/ambient';
import { getModemReport } from '../../mobile/dev/simulation/town/cellular';
import {
  toCoordinate,
  type Point,
} from '../../mobile/dev/simulation/town/plane';
import {
  getRoutePoint,
  ROUTE_LENGTH_M,
} from '../../mobile/dev/simulation/town/route';
import type { Operator } from '../../mobile/src/platform/CellSource';
import { hashLookupKey } from '../src/services/hashing';

const READING_SPACING_M = 10;
const READING_INTERVAL_MS = 2000;

type Measurement = Omit<UploadedReading, 'id' | 'geohash7' | 't'>;
type SurveyDetails = Omit<UploadRequest['survey'], 'id'>;

/** The same `name` gives the same id, so seeding again adds nothing. */
export function createStableId(name: string): string {
  return hashLookupKey(name).replace(
    /^(.{8})(.{4})(.{4})(.{4})(.{12}).*/,
    '$1-$2-$3-$4-$5'
  );
}

export function measureCellular(point: Point, operator: Operator): Measurement {
  const [servingCell] = getModemReport(point, operator).cells;
  const carrier = { carrier: operator.name, carrierCode: operator.plmn };
  if (!servingCell) {
    return { ...carrier, networkType: 'none', values: {} };
  }
  const rawValues = { ...servingCell, signalStrength: servingCell.dbm };
  const values: Measurement['values'] = {};
  for (const metric of CELLULAR_METRICS) {
    values[metric] = getValidValue(metric, rawValues[metric]) ?? undefined;
  }
  return {
    ...carrier,
    networkType: servingCell.networkType,
    values,
  };
}

export function measureLight(point: Point, timeMs: number): Measurement {
  const daylightPeriod = getDaylightPeriod(timeMs, toCoordinate(point));
  return { values: { light: getIlluminanceLux(point, daylightPeriod) } };
}

export function measureSound(point: Point, timeMs: number): Measurement {
  return { values: { sound: getSoundLevelDb(point, timeMs) } };
}

export function createTownSurvey(
  details: SurveyDetails,
  measureSignal: (point: Point, timeMs: number) => Measurement,
  distanceM: number = ROUTE_LENGTH_M
): UploadRequest {
  const length = Math.floor(distanceM / READING_SPACING_M);
  const readings = Array.from({ length }, (_, index) => {
    const point = getRoutePoint(index * READING_SPACING_M);
    const timeMs = Date.parse(details.startedAt) + index * READING_INTERVAL_MS;
    return {
      id: createStableId(`${details.name} ${index}`),
      geohash7: encodeGeohash7(toCoordinate(point)),
      t: new Date(timeMs).toISOString(),
      ...measureSignal(point, timeMs),
    };
  });
  return { survey: { id: createStableId(details.name), ...details }, readings };
}

export function createCommunityTotals(
  readings: UploadedReading[],
  { plmn }: Operator
): CommunityTotal[] {
  const counts = { count: 1, freshSampleCount: 1, sampleCount: 1 };
  const totals = readings.flatMap(({ geohash7, networkType, t, values }) => {
    const key = {
      geohash7,
      carrier: plmn,
      networkType: networkType ?? 'unknown',
      day: t.split('T')[0],
    };
    const sums = networkType === 'none' ? { signalStrength: 0 } : values;
    return CELLULAR_METRICS.flatMap(metric => {
      const sum = sums[metric];
      return sum === undefined ? [] : [{ ...key, ...counts, metric, sum }];
    });
  });
  return mergeTotals(totals);
}
