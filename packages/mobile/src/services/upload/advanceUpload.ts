// Sends the next request of a queued upload and stores its progress.
import { getErrorMessage } from '../../helpers/errors';
import { isInExclusionZone } from '../../models/exclusionZone';
import { isPermanentError } from '../api/ApiError';
import { deleteFleetSurvey, uploadReadings } from '../api/fleetUploadApi';
import type { HttpClient } from '../api/HttpClient';
import { updateSurvey } from '../database/surveys';
import type { ServiceContext } from '../ServiceContext';
import { withdrawFromOrphanedUploads } from './orphanedUploads';
import {
  deleteUpload,
  listUploadZones,
  readUploadPage,
  updateUpload,
  type QueuedUpload,
} from './queuedUploads';
import { buildUploadRequest } from './uploadRequest';

/**
 * At most about 110 kB of JSON, or 14 kB after gzip. Both fit in the request
 * timeout at 64 kbit/s.
 */
export const UPLOAD_PAGE_SIZE = 500;

export function failUpload(
  { database }: ServiceContext,
  { uploadKey }: QueuedUpload,
  failureMessage: string
): Promise<void> {
  return database.runTransaction(transaction =>
    updateUpload(transaction, uploadKey, { failureMessage })
  );
}

async function completeUpload(
  context: ServiceContext,
  upload: QueuedUpload
): Promise<void> {
  const isEmpty = upload.sentReadingCount === 0;
  // An empty upload that replaced an earlier one has withdrawn it as intended.
  if (isEmpty && upload.fleetUploadedAt === null) {
    return failUpload(
      context,
      upload,
      'Nothing was uploaded: this survey has no usable readings outside your private areas.'
    );
  }
  const fleetUploadedAt = isEmpty ? null : context.platform.clock.getTimeMs();
  await context.database.runTransaction(async transaction => {
    await deleteUpload(transaction, upload.surveyId);
    await updateSurvey(transaction, upload.surveyId, { fleetUploadedAt });
  });
  context.events.emit('surveysChanged');
  context.events.emit('heatChanged');
}

/** The cursor moves only after the server's answer, so a kill loses nothing. */
export async function advanceUpload(
  context: ServiceContext,
  client: HttpClient,
  upload: QueuedUpload
): Promise<void> {
  const { database } = context;
  const page = await readUploadPage(database, upload, UPLOAD_PAGE_SIZE);
  if (page === null) {
    return completeUpload(context, upload);
  }
  const zones = await listUploadZones(database, upload.uploadKey);
  const mayHaveShrunk = zones.length > 0 || upload.fleetUploadedAt !== null;
  if (upload.processedReadingCount === 0 && mayHaveShrunk) {
    // The server only adds to an upload, and an earlier one of this survey can
    // hold readings that a zone now covers or that a trim has cut.
    const { fleetId, surveyId, userId } = upload;
    await deleteFleetSurvey(client, fleetId, surveyId, userId);
  }
  const excludedReadings = page.readings.filter(reading =>
    isInExclusionZone(reading, zones)
  );
  if (excludedReadings.length > 0) {
    await withdrawFromOrphanedUploads(
      context,
      client,
      upload,
      excludedReadings
    );
  }
  const request = buildUploadRequest(upload, page.readings, zones);
  if (request.readings.length > 0) {
    await uploadReadings(client, upload.fleetId, request);
  }
  await database.runTransaction(transaction =>
    updateUpload(transaction, upload.uploadKey, {
      ...page.cursor,
      processedReadingCount:
        upload.processedReadingCount + page.readings.length,
      sentReadingCount: upload.sentReadingCount + request.readings.length,
    })
  );
}

/** Stops `upload` after a permanent error, and rethrows any other. */
export async function handleUploadError(
  context: ServiceContext,
  upload: QueuedUpload,
  error: unknown
): Promise<void> {
  if (isPermanentError(error)) {
    return failUpload(context, upload, getErrorMessage(error));
  }
  await context.database.runTransaction(transaction =>
    updateUpload(transaction, upload.uploadKey, {
      retryCount: upload.retryCount + 1,
    })
  );
  throw error;
}
