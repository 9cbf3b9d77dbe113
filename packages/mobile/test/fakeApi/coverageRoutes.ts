// The fake API's routes for what a fleet has measured: heat, pages and totals.
import {
  createHeatSample,
  decodeGeohash7,
  fleetHeatRequestSchema,
  formatUtcDate,
  getDaylightPeriod,
  getRecentStartDate,
  getUtcDayStart,
  heatPageRequestSchema,
  METRIC_DEFINITIONS,
  type FleetReadingFilter,
  type FleetTotals,
  type FleetUploader,
  type HeatRequestFilter,
  type HeatSample,
  type Metric,
} from '@wavetrail/shared';
import { groups, sort } from 'd3-array';

import { FakeHeatLayer, type GeohashAggregate } from './heat';
import { parseInput, requireMember, type Routes } from './routing';
import {
  getMemberActivity,
  listFleetReadings,
  selectUploads,
  type StoredFleet,
  type StoredReading,
} from './state';

type FleetHeatFilter = HeatRequestFilter & FleetReadingFilter;

/** Phones upload a stale reading without values and without a status. */
function getHeatSample(reading: StoredReading): HeatSample | null {
  const { signalType, networkType = null, readingStatus, values } = reading;
  const isUsable =
    readingStatus === 'outOfRange' || Object.keys(values).length > 0;
  return createHeatSample({ signalType, networkType, isUsable, values });
}

function createAggregates(
  readings: StoredReading[],
  metric: Metric
): GeohashAggregate[] {
  const { signalType } = METRIC_DEFINITIONS[metric];
  const isCellular = signalType === 'cellular';
  return readings.flatMap(reading => {
    const sample = getHeatSample(reading);
    if (sample === null || reading.signalType !== signalType) {
      return [];
    }
    const value = sample.values[metric] ?? null;
    return {
      geohash7: reading.geohash7,
      code: isCellular ? (reading.carrierCode ?? '') : '',
      name: isCellular ? (reading.carrier ?? '') : '',
      networkType: isCellular ? (reading.networkType ?? null) : null,
      sum: value ?? 0,
      count: value === null ? 0 : 1,
      sampleCount: 1,
      hasFreshSamples: sample.isMeasured,
      min: value,
      max: value,
      lastMeasuredAt: sample.isMeasured
        ? getUtcDayStart(reading.t).getTime()
        : null,
    };
  });
}

function getReadingPeriod({
  daylightPeriod,
  t,
  geohash7,
}: StoredReading): string {
  return (
    daylightPeriod ?? getDaylightPeriod(Date.parse(t), decodeGeohash7(geohash7))
  );
}

function matchesTimeFilter(
  reading: StoredReading,
  filter: FleetHeatFilter
): boolean {
  const date = formatUtcDate(reading.t);
  const { metric, daylightPeriod, startDate = date, endDate = date } = filter;
  return (
    date >= startDate &&
    date <= endDate &&
    (metric !== 'light' || getReadingPeriod(reading) === daylightPeriod)
  );
}

function createFleetLayer(
  fleet: StoredFleet,
  filter: FleetHeatFilter
): FakeHeatLayer {
  const readings = listFleetReadings({
    uploads: selectUploads(fleet, filter),
  }).filter(reading => matchesTimeFilter(reading, filter));
  return new FakeHeatLayer(
    createAggregates(readings, filter.metric),
    createAggregates(listFleetReadings(fleet), 'signalStrength')
  );
}

function countHeatCells(readings: StoredReading[]): number {
  const freshReadings = readings.filter(
    reading => getHeatSample(reading)?.isMeasured
  );
  return new Set(freshReadings.map(reading => reading.geohash7)).size;
}

function getFleetTotals(fleet: StoredFleet): FleetTotals {
  const recentStartDate = getRecentStartDate(Date.now());
  const readings = listFleetReadings(fleet);
  const olderReadings = readings.filter(
    reading => formatUtcDate(reading.t) < recentStartDate
  );
  return {
    heatCellCount: countHeatCells(readings),
    readingCount: readings.length,
    newHeatCellCount: countHeatCells(readings) - countHeatCells(olderReadings),
    newReadingCount: readings.length - olderReadings.length,
  };
}

function listUploaders(fleet: StoredFleet): FleetUploader[] {
  const uploaders = groups(fleet.uploads, upload => upload.uploadedBy.uid).map(
    ([uid, [{ uploadedBy }]]) => ({
      ...uploadedBy,
      ...getMemberActivity(fleet, uid),
      isMember: fleet.members.some(member => member.uid === uid),
    })
  );
  return sort(
    uploaders,
    ({ displayName }) => displayName.toLowerCase(),
    ({ uid }) => uid
  );
}

export const coverageRoutes: Routes = {
  'GET /fleets/:fleetId/heat': async context => {
    const { fleet } = requireMember(context);
    const request = parseInput(fleetHeatRequestSchema, context.query);
    const body = await createFleetLayer(fleet, request).queryViewport(request);
    return { status: 200, body };
  },

  'GET /fleets/:fleetId/cells': context => {
    const { fleet } = requireMember(context);
    const request = parseInput(heatPageRequestSchema, context.query);
    return {
      status: 200,
      body: createFleetLayer(fleet, request).queryPage(request),
    };
  },

  'GET /fleets/:fleetId/totals': context => {
    const { fleet } = requireMember(context);
    return { status: 200, body: getFleetTotals(fleet) };
  },

  'GET /fleets/:fleetId/uploaders': context => {
    const { fleet } = requireMember(context);
    return { status: 200, body: { uploaders: listUploaders(fleet) } };
  },
};
