// Reads and writes `fleetUploadedAt`, which says that the user's current fleet
// holds their upload of a survey.
import type { FleetSurvey } from '@wavetrail/shared';
import { parseISO } from 'date-fns';

import type { Survey } from '../../models/survey';
import type { SqlConnection } from '../../platform/Storage';
import { JSON_LIST } from '../database/sql';
import type { ServiceContext } from '../ServiceContext';

export type UploadedSurvey = Pick<Survey, 'id' | 'name'>;

/** The server reports only the UTC date. Returns its start in local time. */
export function parseUploadDate(uploadedAt: string): number {
  const [date] = uploadedAt.split('T');
  return parseISO(date).getTime();
}

/** Marks the surveys of `uploads` and no others. The queue marks its own. */
export async function storeFleetUploadTimes(
  { database, events }: ServiceContext,
  uploads: FleetSurvey[]
): Promise<void> {
  const uploadTimesById = JSON.stringify(
    Object.fromEntries(
      uploads.map(({ id, uploadedAt }) => [id, parseUploadDate(uploadedAt)])
    )
  );
  const changedRowCount = await database.runTransaction(async transaction => {
    const clearedRows = await transaction.execute(
      `UPDATE surveys SET fleetUploadedAt = NULL
       WHERE fleetUploadedAt IS NOT NULL
         AND id NOT IN (SELECT key FROM json_each(?))
       RETURNING id`,
      [uploadTimesById]
    );
    const markedRows = await transaction.execute(
      `UPDATE surveys SET fleetUploadedAt = upload.value
       FROM json_each(?) AS upload
       WHERE surveys.id = upload.key AND fleetUploadedAt IS NULL
         AND surveys.id NOT IN (SELECT surveyId FROM uploadQueue)
       RETURNING surveyKey`,
      [uploadTimesById]
    );
    return clearedRows.length + markedRows.length;
  });
  if (changedRowCount > 0) {
    events.emit('surveysChanged');
  }
}

/** Returns the uploaded surveys that hold any of `readingIds`, or a copy of one. */
export function listUploadedSurveys(
  connection: SqlConnection,
  readingIds: string[]
): Promise<UploadedSurvey[]> {
  const idList = JSON.stringify(readingIds);
  return connection.execute<UploadedSurvey>(
    `SELECT id, name FROM surveys
     WHERE fleetUploadedAt IS NOT NULL AND surveyKey IN (
       SELECT surveyKey FROM readings JOIN surveyReadings USING (readingKey)
       WHERE readings.id IN ${JSON_LIST} OR originalId IN ${JSON_LIST}
     )`,
    [idList, idList]
  );
}
