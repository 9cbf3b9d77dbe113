// Reads and writes the queue of fleet uploads.
import type { ExclusionCircle } from '../../models/exclusionZone';
import type { Reading } from '../../models/reading';
import type { Survey } from '../../models/survey';
import type { SqlConnection } from '../../platform/Storage';
import {
  parseSelectedReading,
  READING_SELECTION,
  type SelectedReading,
} from '../database/readingRows';
import { SURVEY_KEY } from '../database/surveys';
import type { Transaction } from '../database/transaction';

interface UploadTarget {
  surveyId: string;
  userId: string;
  fleetId: string;
}

interface UploadCursor {
  cursorTime: number;
  cursorReadingKey: number;
}

interface UploadProgress extends UploadCursor {
  processedReadingCount: number;
  sentReadingCount: number;
  retryCount: number;
  failureMessage: string | null;
}

type SurveyFields = Pick<
  Survey,
  'name' | 'signalType' | 'startedAt' | 'readingCount' | 'fleetUploadedAt'
>;

export interface QueuedUpload
  extends UploadTarget, UploadProgress, SurveyFields {
  uploadKey: number;
}

/** Restarts an upload of the survey that has failed or sent some readings. */
export async function insertUpload(
  transaction: Transaction,
  { surveyId, userId, fleetId }: UploadTarget
): Promise<void> {
  await transaction.execute(
    `DELETE FROM uploadQueue WHERE surveyId = ?
       AND (failureMessage IS NOT NULL OR sentReadingCount > 0
         OR userId <> ? OR fleetId <> ?)`,
    [surveyId, userId, fleetId]
  );
  await transaction.execute(
    `INSERT INTO uploadQueue (surveyId, userId, fleetId, cursorTime)
     VALUES (?, ?, ?, ?) ON CONFLICT DO UPDATE SET formerZones = '[]'`,
    [surveyId, userId, fleetId, Number.MIN_SAFE_INTEGER]
  );
}

/** Returns a user's uploads, oldest first, without those of deleted surveys. */
export function listUploads(
  connection: SqlConnection,
  userId: string | null
): Promise<QueuedUpload[]> {
  return connection.execute<QueuedUpload>(
    `SELECT uploadQueue.*, name, signalType, startedAt, readingCount,
       fleetUploadedAt
     FROM uploadQueue JOIN surveys ON surveys.id = surveyId
     WHERE userId = ? AND status <> 'deleting' ORDER BY uploadKey`,
    [userId]
  );
}

export async function updateUpload(
  transaction: Transaction,
  uploadKey: number,
  changes: Partial<UploadProgress>
): Promise<void> {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  await transaction.execute(
    `UPDATE uploadQueue SET ${assignments.join(',')} WHERE uploadKey = ?`,
    [...Object.values(changes), uploadKey]
  );
}

/** Keeps `circle` in force for the uploads that are in the queue now. */
export async function addFormerZoneToUploads(
  transaction: Transaction,
  circle: ExclusionCircle
): Promise<void> {
  await transaction.execute(
    `UPDATE uploadQueue SET formerZones = json_insert(formerZones, '$[#]', json(?))`,
    [JSON.stringify(circle)]
  );
}

/** Returns every zone that has existed since the upload was queued. */
export function listUploadZones(
  connection: SqlConnection,
  uploadKey: number
): Promise<ExclusionCircle[]> {
  return connection.execute<ExclusionCircle>(
    `SELECT lat, lon, radiusM FROM exclusionZones
     UNION SELECT value ->> 'lat', value ->> 'lon', value ->> 'radiusM'
     FROM uploadQueue, json_each(formerZones) WHERE uploadKey = ?`,
    [uploadKey]
  );
}

export async function clearUploadFailure(
  transaction: Transaction,
  surveyId: string
): Promise<void> {
  await transaction.execute(
    `UPDATE uploadQueue SET failureMessage = NULL, retryCount = 0
     WHERE surveyId = ?`,
    [surveyId]
  );
}

export async function deleteUpload(
  transaction: Transaction,
  surveyId: string
): Promise<void> {
  await transaction.execute('DELETE FROM uploadQueue WHERE surveyId = ?', [
    surveyId,
  ]);
}

/** Deletes every upload if `userId` is null. */
export async function deleteUploadsOfOtherUsers(
  transaction: Transaction,
  userId: string | null
): Promise<void> {
  await transaction.execute('DELETE FROM uploadQueue WHERE userId IS NOT ?', [
    userId,
  ]);
}

/** Returns the readings that follow an upload's cursor, or null at the end. */
export async function readUploadPage(
  connection: SqlConnection,
  upload: QueuedUpload,
  pageSize: number
): Promise<{ readings: Reading[]; cursor: UploadCursor } | null> {
  const rows = await connection.execute<
    SelectedReading & { readingKey: number }
  >(
    `SELECT readingKey, ${READING_SELECTION}
     FROM surveyReadings AS links JOIN readings USING (readingKey)
     WHERE surveyKey = ${SURVEY_KEY} AND (links.t, links.readingKey) > (?, ?)
     ORDER BY links.t, links.readingKey LIMIT ?`,
    [upload.surveyId, upload.cursorTime, upload.cursorReadingKey, pageSize]
  );
  if (rows.length === 0) {
    return null;
  }
  const { t, readingKey } = rows[rows.length - 1];
  return {
    readings: rows.map(parseSelectedReading),
    cursor: { cursorTime: t, cursorReadingKey: readingKey },
  };
}
