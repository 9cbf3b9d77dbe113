// Reads and writes the surveys table.
import type { Survey, SurveyStatus } from '../../models/survey';
import type { SqlConnection } from '../../platform/Storage';
import { insertRows, JSON_LIST } from './sql';
import type { Transaction } from './transaction';

const SURVEY_COLUMNS = [
  'id',
  'name',
  'signalType',
  'status',
  'source',
  'startedAt',
  'endedAt',
  'intervalSec',
  'readingCount',
  'deviceModel',
  'lightCalibrationFactor',
  'soundCalibrationOffsetDb',
  'fleetUploadedAt',
] as const satisfies (keyof Survey)[];

const SELECT_SURVEYS = `SELECT ${SURVEY_COLUMNS.join(',')} FROM surveys`;

/** An expression for the key of the survey whose id is its one parameter. */
export const SURVEY_KEY = '(SELECT surveyKey FROM surveys WHERE id = ?)';

export function insertSurvey(
  transaction: Transaction,
  survey: Survey
): Promise<void> {
  return insertRows(transaction, 'surveys', SURVEY_COLUMNS, [survey]);
}

export async function updateSurvey(
  transaction: Transaction,
  surveyId: string,
  changes: Partial<Survey>
): Promise<void> {
  const columns = SURVEY_COLUMNS.filter(
    column => changes[column] !== undefined
  );
  await transaction.execute(
    `UPDATE surveys SET ${columns.map(column => `${column} = ?`).join(',')}
     WHERE id = ?`,
    [...columns.map(column => changes[column] ?? null), surveyId]
  );
}

export async function findSurvey(
  connection: SqlConnection,
  surveyId: string
): Promise<Survey | null> {
  const surveys = await connection.execute<Survey>(
    `${SELECT_SURVEYS} WHERE id = ?`,
    [surveyId]
  );
  return surveys[0] ?? null;
}

/** Returns the surveys that have one of `statuses`, newest first. */
export function listSurveys(
  connection: SqlConnection,
  statuses: SurveyStatus[]
): Promise<Survey[]> {
  return connection.execute<Survey>(
    `${SELECT_SURVEYS} WHERE status IN ${JSON_LIST}
     ORDER BY startedAt DESC, surveyKey DESC`,
    [JSON.stringify(statuses)]
  );
}

/** Fails on the foreign key if the survey still holds a reading. */
export async function deleteEmptySurvey(
  transaction: Transaction,
  surveyId: string
): Promise<void> {
  await transaction.execute('DELETE FROM surveys WHERE id = ?', [surveyId]);
}
