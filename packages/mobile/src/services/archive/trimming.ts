// Cuts the start or the end off a saved survey.
import { v4 as createUuid } from 'uuid';

import type { Survey } from '../../models/survey';
import type { TimeRange } from '../../models/timeRange';
import type { SqlConnection } from '../../platform/Storage';
import { insertSurvey, SURVEY_KEY, updateSurvey } from '../database/surveys';
import type { Transaction } from '../database/transaction';

// The parameters of each condition are the survey's id and the kept range.
const IS_CUT_READING = `surveyKey = ${SURVEY_KEY} AND t NOT BETWEEN ? AND ?`;
const IS_CUT_POINT_MEASUREMENT = `surveyId = ? AND measurement ->> 't' NOT BETWEEN ? AND ?`;

export interface CutCounts {
  readingCount: number;
  pointMeasurementCount: number;
}

/** Counts what a survey holds outside `keptRange`. */
export async function countCutMeasurements(
  connection: SqlConnection,
  surveyId: string,
  keptRange: TimeRange
): Promise<CutCounts> {
  // The SIMs of one point measurement share its time, and count once.
  const [counts] = await connection.execute<CutCounts>(
    `SELECT
       (SELECT count(*) FROM surveyReadings WHERE ${IS_CUT_READING})
         AS readingCount,
       (SELECT count(DISTINCT measurement ->> 't') FROM pointMeasurements
        WHERE ${IS_CUT_POINT_MEASUREMENT}) AS pointMeasurementCount`,
    [surveyId, ...keptRange, surveyId, ...keptRange]
  );
  return counts;
}

function getTrimmedTimes(
  { startedAt, endedAt, pauses }: Survey,
  [startMs, endMs]: TimeRange
): Partial<Survey> {
  return {
    startedAt: Math.min(Math.max(startedAt, startMs), endMs),
    endedAt: Math.max(Math.min(endedAt ?? startedAt, endMs), startMs),
    pauses:
      pauses &&
      pauses.filter(([fromMs, toMs]) => fromMs >= startMs && toMs <= endMs),
  };
}

/**
 * Limits `survey` to `keptRange`, and returns the id of a hidden survey that
 * holds its other readings. The caller deletes that survey, or the next launch
 * does, so a trim is complete as soon as this transaction is.
 */
export async function detachCutReadings(
  transaction: Transaction,
  survey: Survey,
  keptRange: TimeRange
): Promise<string> {
  const { readingCount } = await countCutMeasurements(
    transaction,
    survey.id,
    keptRange
  );
  const hiddenSurveyId = createUuid();
  await insertSurvey(transaction, {
    ...survey,
    id: hiddenSurveyId,
    status: 'deleting',
    readingCount,
  });
  await transaction.execute(
    `UPDATE surveyReadings SET surveyKey = ${SURVEY_KEY} WHERE ${IS_CUT_READING}`,
    [hiddenSurveyId, survey.id, ...keptRange]
  );
  await transaction.execute(
    `DELETE FROM pointMeasurements WHERE ${IS_CUT_POINT_MEASUREMENT}`,
    [survey.id, ...keptRange]
  );
  await updateSurvey(transaction, survey.id, {
    ...getTrimmedTimes(survey, keptRange),
    readingCount: survey.readingCount - readingCount,
  });
  return hiddenSurveyId;
}
