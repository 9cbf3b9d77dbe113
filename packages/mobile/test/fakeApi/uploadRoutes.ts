// The fake API's routes that store, list and withdraw uploads.
import {
  extendUploadBounds,
  fleetSurveyListRequestSchema,
  formatUtcDate,
  getReadingIdSuffix,
  getUploadSignalType,
  readingWithdrawalRequestSchema,
  uploadRequestSchema,
  withdrawalRequestSchema,
  type FleetReadingFilter,
  type FleetSurvey,
  type UploadRequest,
} from '@wavetrail/shared';
import { index, sort } from 'd3-array';

import {
  parseInput,
  requireAccount,
  requireMember,
  requireOwner,
  RouteError,
  type Membership,
  type RouteResult,
  type Routes,
} from './routing';
import {
  deleteUploads,
  listFleetReadings,
  selectUploads,
  type StoredFleet,
  type StoredUpload,
} from './state';

/** A reading keeps the values that first arrived under its id. */
function storeUpload(
  { fleet, member }: Membership,
  { survey, readings }: UploadRequest
): void {
  const previousUpload = selectUploads(fleet, {
    uploadedBy: member.uid,
    surveyId: survey.id,
  }).at(0);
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
  const { startedAt } = previousUpload?.survey ?? survey;
  const upload = {
    survey: { ...survey, startedAt: new Date(startedAt).toISOString() },
    uploadedBy: { uid: member.uid, displayName: member.displayName },
    uploadDate: formatUtcDate(Date.now()),
    bounds: extendUploadBounds(previousUpload?.bounds ?? null, readings),
    readingsById,
  };
  if (previousUpload) {
    Object.assign(previousUpload, upload);
  } else {
    fleet.uploads.unshift(upload);
  }
}

function describeUpload(upload: StoredUpload): FleetSurvey {
  const { survey, uploadedBy, uploadDate, bounds, readingsById } = upload;
  return {
    ...survey,
    uploadedBy,
    uploadedAt: new Date(uploadDate).toISOString(),
    bounds,
    readingCount: readingsById.size,
  };
}

function sortLatestFirst<Survey extends FleetSurvey>(
  surveys: Survey[]
): Survey[] {
  return sort(surveys, survey => -Date.parse(survey.startedAt));
}

function withdrawUploads(
  fleet: StoredFleet | undefined,
  filter: FleetReadingFilter
): RouteResult {
  if (!fleet || deleteUploads(fleet, filter) === 0) {
    throw new RouteError('notFound', 'This survey is not in the fleet.');
  }
  return { status: 204 };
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
    const { uploadedBy, signalType } = parseInput(
      fleetSurveyListRequestSchema,
      context.query
    );
    const uploads = selectUploads(fleet, { uploadedBy }).filter(
      ({ survey }) =>
        !signalType ||
        [survey.signalType, getUploadSignalType(survey)].includes(signalType)
    );
    const surveys = sortLatestFirst(uploads.map(describeUpload));
    return { status: 200, body: { surveys } };
  },

  'DELETE /fleets/:fleetId/surveys/:surveyId': context => {
    const { fleet, member } = requireMember(context);
    const { surveyId } = context.parameters;
    const { uploadedBy = member.uid } = parseInput(
      withdrawalRequestSchema,
      context.query
    );
    if (uploadedBy !== member.uid) {
      requireOwner(context);
    }
    return withdrawUploads(fleet, { uploadedBy, surveyId });
  },

  'POST /fleets/:fleetId/surveys/:surveyId/withdrawals': context => {
    const { fleet, member } = requireMember(context);
    const { readingIdSuffixes } = parseInput(
      readingWithdrawalRequestSchema,
      context.body
    );
    const { surveyId } = context.parameters;
    const filter = { uploadedBy: member.uid, surveyId };
    const upload = selectUploads(fleet, filter).at(0);
    const readings = [...(upload?.readingsById.values() ?? [])].filter(
      reading => !readingIdSuffixes.includes(getReadingIdSuffix(reading))
    );
    if (!upload || readings.length === 0) {
      return withdrawUploads(fleet, filter);
    }
    upload.readingsById = index(readings, ({ id }) => id);
    upload.bounds = extendUploadBounds(null, readings);
    return { status: 204 };
  },

  'GET /account/uploads': context => {
    const uploadedBy = requireAccount(context).user.id;
    const uploads = context.state.fleets.flatMap(fleet =>
      selectUploads(fleet, { uploadedBy }).map(upload => ({
        ...describeUpload(upload),
        fleet: { id: fleet.id, name: fleet.name },
      }))
    );
    return { status: 200, body: { uploads: sortLatestFirst(uploads) } };
  },

  'DELETE /account/uploads/:fleetId(/:surveyId)?': context => {
    const uploadedBy = requireAccount(context).user.id;
    const { fleetId, surveyId } = context.parameters;
    const fleet = context.state.fleets.find(({ id }) => id === fleetId);
    return withdrawUploads(fleet, { uploadedBy, surveyId });
  },
};
