// The fake API's routes for a fleet's uploads and heatmap.
import {
  decodeGeohash7,
  GEOHASH_ZOOM_LEVEL,
  getDaylightPeriod,
  getGridCell,
  getGridCellBounds,
  heatRequestSchema,
  METRIC_DEFINITIONS,
  uploadRequestSchema,
  withdrawalRequestSchema,
  type BoundingBox,
  type HeatRequest,
  type Metric,
  type UploadedReading,
} from '@wavetrail/shared';

import { buildHeatResult, type HeatSample } from './heat';
import {
  parseInput,
  requireMember,
  requireOwner,
  RouteError,
  type Routes,
} from './routing';
import { listFleetReadings } from './state';

function getReadingBounds(readings: UploadedReading[]): BoundingBox | null {
  if (readings.length === 0) {
    return null;
  }
  return readings
    .map(({ geohash7 }) =>
      getGridCell(decodeGeohash7(geohash7), GEOHASH_ZOOM_LEVEL)
    )
    .map(gridCell => getGridCellBounds(gridCell, GEOHASH_ZOOM_LEVEL))
    .reduce((first, second) => ({
      west: Math.min(first.west, second.west),
      south: Math.min(first.south, second.south),
      east: Math.max(first.east, second.east),
      north: Math.max(first.north, second.north),
    }));
}

function isSampleOf(reading: UploadedReading, request: HeatRequest): boolean {
  const { metric, daylightPeriod } = request;
  if (reading.values[metric] === undefined) {
    const isCellular = METRIC_DEFINITIONS[metric].signalType === 'cellular';
    return isCellular && Boolean(reading.networkType);
  }
  return metric !== 'light' || getReadingPeriod(reading) === daylightPeriod;
}

function getReadingPeriod(reading: UploadedReading): string {
  return (
    reading.daylightPeriod ??
    getDaylightPeriod(Date.parse(reading.t), decodeGeohash7(reading.geohash7))
  );
}

function createSample(reading: UploadedReading, metric: Metric): HeatSample {
  const value = reading.values[metric] ?? null;
  const isStale =
    Object.keys(reading.values).length === 0 && reading.networkType !== 'none';
  return {
    geohash7: reading.geohash7,
    carrier: reading.carrier ?? null,
    networkType: reading.networkType ?? null,
    sum: value ?? 0,
    count: value === null ? 0 : 1,
    sampleCount: 1,
    min: value,
    max: value,
    lastMeasuredAt: isStale ? null : Date.parse(reading.t),
  };
}

export const uploadRoutes: Routes = {
  'POST /fleets/:fleetId/readings': context => {
    const { fleet, member } = requireMember(context);
    const { survey, readings } = parseInput(uploadRequestSchema, context.body);
    const previousCount = listFleetReadings(fleet).length;
    const previousUpload = fleet.uploads.find(
      upload =>
        upload.survey.id === survey.id && upload.uploadedBy.uid === member.uid
    );
    fleet.uploads = fleet.uploads.filter(upload => upload !== previousUpload);
    fleet.uploads.unshift({
      survey: {
        ...survey,
        startedAt: new Date(survey.startedAt).toISOString(),
      },
      uploadedBy: { uid: member.uid, displayName: member.displayName },
      uploadedAt: new Date().toISOString(),
      readingsById: new Map([
        ...readings.map(reading => [reading.id, reading] as const),
        ...(previousUpload?.readingsById ?? []),
      ]),
    });
    const addedReadingCount = listFleetReadings(fleet).length - previousCount;
    return { status: 200, body: { addedReadingCount } };
  },

  'GET /fleets/:fleetId/surveys': context => {
    const { fleet } = requireMember(context);
    const surveys = fleet.uploads.map(
      ({ survey, readingsById, ...upload }) => ({
        ...survey,
        ...upload,
        readingCount: readingsById.size,
        bounds: getReadingBounds([...readingsById.values()]),
      })
    );
    return { status: 200, body: { surveys } };
  },

  'DELETE /fleets/:fleetId/surveys/:surveyId': context => {
    const { fleet, member } = requireMember(context);
    const query = parseInput(withdrawalRequestSchema, context.query);
    const uploads = fleet.uploads.filter(
      ({ survey, uploadedBy }) =>
        survey.id === context.parameters.surveyId &&
        (!query.uploadedBy || uploadedBy.uid === query.uploadedBy)
    );
    if (uploads.length === 0) {
      throw new RouteError('notFound', 'This survey is not in the fleet.');
    }
    const ownUpload = uploads.find(
      ({ uploadedBy }) => uploadedBy.uid === member.uid
    );
    if (!ownUpload) {
      requireOwner(context);
    }
    const withdrawnUploads = ownUpload ? [ownUpload] : uploads;
    fleet.uploads = fleet.uploads.filter(
      upload => !withdrawnUploads.includes(upload)
    );
    return { status: 204 };
  },

  'GET /fleets/:fleetId/heat': async context => {
    const { fleet } = requireMember(context);
    const request = parseInput(heatRequestSchema, context.query);
    const samples = listFleetReadings(fleet)
      .filter(reading => isSampleOf(reading, request))
      .map(reading => createSample(reading, request.metric));
    return { status: 200, body: await buildHeatResult(samples, request) };
  },
};
