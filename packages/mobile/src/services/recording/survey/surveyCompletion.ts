// The ways in which an unfinished survey's data reaches the archive.
import { max } from 'd3-array';
import { v4 as createUuid } from 'uuid';

import type { Survey } from '../../../models/survey';
import type { SqlConnection } from '../../../platform/Storage';
import { copyReadingLinks } from '../../archive/readingWrites';
import { createSnapshotName, listSurveyNames } from '../../archive/surveyNames';
import {
  listPointMeasurements,
  upsertPointMeasurements,
} from '../../database/pointMeasurements';
import { findLastReadingTime } from '../../database/readingQueries';
import { findSurvey, insertSurvey, updateSurvey } from '../../database/surveys';
import type { ServiceContext } from '../../ServiceContext';

/** Covers readings and point measurements. Null if the survey has neither. */
export async function findLastMeasurementTime(
  connection: SqlConnection,
  surveyId: string
): Promise<number | null> {
  const pointMeasurements = await listPointMeasurements(connection, surveyId);
  const timesMs = [
    await findLastReadingTime(connection, surveyId),
    ...pointMeasurements.map(({ measurement }) => measurement.t),
  ].filter(timeMs => timeMs !== null);
  return max(timesMs) ?? null;
}

export async function markSurveySaved(
  { database, events }: ServiceContext,
  surveyId: string,
  changes: Pick<Survey, 'endedAt'> & Partial<Survey>
): Promise<void> {
  await database.runTransaction(transaction =>
    updateSurvey(transaction, surveyId, { ...changes, status: 'saved' })
  );
  events.emit('surveysChanged');
}

/** Saves what `survey` holds now as a new survey, and returns its id. */
export async function insertSnapshot(
  { database, events }: ServiceContext,
  survey: Survey,
  endedAt: number
): Promise<string> {
  const snapshot: Survey = {
    ...survey,
    // Its room targets and followed source can have changed since the start.
    ...(await findSurvey(database, survey.id)),
    id: createUuid(),
    name: createSnapshotName(survey.name, await listSurveyNames(database)),
    status: 'saved',
    endedAt,
    readingCount: 0,
  };
  await database.runTransaction(async transaction => {
    await insertSurvey(transaction, snapshot);
    await copyReadingLinks(transaction, survey.id, snapshot.id);
    await upsertPointMeasurements(
      transaction,
      snapshot.id,
      await listPointMeasurements(transaction, survey.id)
    );
  });
  events.emit('surveysChanged');
  return snapshot.id;
}
