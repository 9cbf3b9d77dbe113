// The fake API's routes for a fleet's uploads and heatmap.
import {
  buildHeatCells,
  decodeGeohash7,
  extendUploadBounds,
  fleetSurveyListRequestSchema,
  getDaylightPeriod,
  getUploadSignalType,
  heatRequestSchema,
  METRIC_DEFINITIONS,
  uploadRequestSchema,
  withdrawalRequestSchema,
  type HeatRequest,
  type Metric,
  type UploadedReading,
  type UploadRequest,
} from '@wavetrail/shared';
import { index } from 'd3-array';

import { buildHeatResult, type HeatSample } from './heat';
import {
  parseInput,
  requireMember,
  requireOwner,
  RouteError,
  type Membership,
  type Routes,
} from './routing';
import { listFleetReadings, type StoredReading } from './state';

function isSampleOf(reading: StoredReading, request: HeatRequest): boolean {
  const { metric, daylightPeriod } = request;
  if (reading.signalType !== METRIC_DEFINITIONS[metric].signalType) {
    return false;
  }
  if (reading.values[metric] === undefined) {
    return reading.signalType === 'cellular';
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

/** A reading keeps the values that first arrived under its id. */
function storeUpload(
  { fleet, member }: Membership,
  { survey, readings }: UploadRequest
): void {
  const previousUpload = fleet.uploads.find(
    upload =>
      upload.survey.id === survey.id && upload.uploadedBy.uid === member.uid
  );
  if (
    previousUpload &&
    previousUpload.survey.signalType !== survey.signalType
  ) {
    throw new RouteError(
      'invalidRequest',
      'survey.signalType: Differs from the earlier upload.'
    );
  }
  const signalType = getUploadSignalType(survey);
  const fleetReadingsById = index(listFleetReadings(fleet), ({ id }) => id);
  const readingsById = new Map(previousUpload?.readingsById);
  for (const reading of readings) {
    const id = reading.id.toLowerCase();
    const storedReading = fleetReadingsById.get(id) ?? readingsById.get(id);
    readingsById.set(id, storedReading ?? { ...reading, id, signalType });
  }
  fleet.uploads = fleet.uploads.filter(upload => upload !== previousUpload);
  fleet.uploads.unshift({
    survey: { ...survey, startedAt: new Date(survey.startedAt).toISOString() },
    uploadedBy: { uid: member.uid, displayName: member.displayName },
    uploadedAt: new Date().toISOString(),
    bounds: extendUploadBounds(previousUpload?.bounds ?? null, readings),
    readingsById,
  });
}

export const uploadRoutes: Routes = {
  'POST /fleets/:fleetId/readings': context => {
    const membership = requireMember(context);
    const { fleet } = membership;
    const previousCount = listFleetReadings(fleet).length;
    storeUpload(membership, parseInput(uploadRequestSchema, context.body));
    const addedReadingCount = listFleetReadings(fleet).length - previousCount;
    return { status: 200, body: { addedReadingCount } };
  },

  'GET /fleets/:fleetId/surveys': context => {
    const { fleet } = requireMember(context);
    const { uploadedBy } = parseInput(
      fleetSurveyListRequestSchema,
      context.query
    );
    const surveys = fleet.uploads
      .filter(upload => !uploadedBy || upload.uploadedBy.uid === uploadedBy)
      .map(({ survey, readingsById, ...upload }) => ({
        ...survey,
        ...upload,
        readingCount: readingsById.size,
      }));
    return { status: 200, body: { surveys } };
  },

  'DELETE /fleets/:fleetId/surveys/:surveyId': context => {
    const { fleet, member } = requireMember(context);
    const { uploadedBy: uid = member.uid } = parseInput(
      withdrawalRequestSchema,
      context.query
    );
    if (uid !== member.uid) {
      requireOwner(context);
    }
    const upload = fleet.uploads.find(
      ({ survey, uploadedBy }) =>
        survey.id === context.parameters.surveyId && uploadedBy.uid === uid
    );
    if (!upload) {
      throw new RouteError('notFound', 'This survey is not in the fleet.');
    }
    fleet.uploads = fleet.uploads.filter(other => other !== upload);
    return { status: 204 };
  },

  'GET /fleets/:fleetId/heat': async context => {
    const { fleet } = requireMember(context);
    const request = parseInput(heatRequestSchema, context.query);
    const samples = listFleetReadings(fleet)
      .filter(reading => isSampleOf(reading, request))
      .map(reading => createSample(reading, request.metric));
    const body = await buildHeatResult(samples, request, buildHeatCells);
    return { status: 200, body };
  },
};
