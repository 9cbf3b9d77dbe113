// Reads and writes the surveys table.
import type { Survey, SurveyStatus } from '../../models/survey';
import type { SqlConnection, SqlValue } from '../../platform/Storage';
import { insertRows, JSON_LIST } from './sql';
import type { Transaction } from './transaction';

const SCALAR_COLUMNS = [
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
  'note',
] as const satisfies (keyof Survey)[];

const JSON_COLUMNS = [
  'routeTarget',
  'roomTargets',
  'pauses',
  'followedSource',
  'importNotes',
  'floorPlan',
] as const satisfies (keyof Survey)[];

const SURVEY_COLUMNS = [...SCALAR_COLUMNS, ...JSON_COLUMNS];

type SurveyRow = Partial<Record<keyof Survey, SqlValue>>;

const SELECT_SURVEYS = `SELECT ${SURVEY_COLUMNS.join(',')} FROM surveys`;

/** An expression for the key of the survey whose id is its one parameter. */
export const SURVEY_KEY = '(SELECT surveyKey FROM surveys WHERE id = ?)';

/** A field that `survey` lacks is undefined in the row. */
function formatSurveyRow(survey: Partial<Survey>): SurveyRow {
  return Object.fromEntries([
    ...SCALAR_COLUMNS.map(column => [column, survey[column]]),
    ...JSON_COLUMNS.map(column => [column, JSON.stringify(survey[column])]),
  ]);
}

function parseSurveyRow(row: SurveyRow): Survey {
  const survey: Partial<Record<keyof Survey, unknown>> = { ...row };
  for (const column of JSON_COLUMNS) {
    survey[column] = JSON.parse(String(row[column]));
  }
  return survey as Survey;
}

export function insertSurvey(
  transaction: Transaction,
  survey: Survey
): Promise<void> {
  return insertRows(transaction, 'surveys', SURVEY_COLUMNS, [
    formatSurveyRow(survey),
  ]);
}

export async function updateSurvey(
  transaction: Transaction,
  surveyId: string,
  changes: Partial<Survey>
): Promise<void> {
  const row = formatSurveyRow(changes);
  const columns = SURVEY_COLUMNS.filter(column => row[column] !== undefined);
  await transaction.execute(
    `UPDATE surveys SET ${columns.map(column => `${column} = ?`).join(',')}
     WHERE id = ?`,
    [...columns.map(column => row[column] ?? null), surveyId]
  );
}

export async function findSurvey(
  connection: SqlConnection,
  surveyId: string
): Promise<Survey | null> {
  const [row] = await connection.execute<SurveyRow>(
    `${SELECT_SURVEYS} WHERE id = ?`,
    [surveyId]
  );
  return row ? parseSurveyRow(row) : null;
}

/** Applies changes that depend on the stored survey, unless it is deleted. */
export async function modifySurvey(
  transaction: Transaction,
  surveyId: string,
  getChanges: (survey: Survey) => Partial<Survey>
): Promise<void> {
  const survey = await findSurvey(transaction, surveyId);
  if (survey) {
    await updateSurvey(transaction, surveyId, getChanges(survey));
  }
}

/** Returns the surveys that have one of `statuses`, newest first. */
export async function listSurveys(
  connection: SqlConnection,
  statuses: SurveyStatus[]
): Promise<Survey[]> {
  const rows = await connection.execute<SurveyRow>(
    `${SELECT_SURVEYS} WHERE status IN ${JSON_LIST}
     ORDER BY startedAt DESC, surveyKey DESC`,
    [JSON.stringify(statuses)]
  );
  return rows.map(parseSurveyRow);
}

/** Returns the surveys of version 1.0 that have not been given their targets. */
export async function listSurveysWithoutTargets(
  connection: SqlConnection
): Promise<Survey[]> {
  const rows = await connection.execute<SurveyRow>(
    `${SELECT_SURVEYS} WHERE routeTarget IS NULL`
  );
  return rows.map(parseSurveyRow);
}

/** Fails on the foreign key if the survey still holds a reading. */
export async function deleteEmptySurvey(
  transaction: Transaction,
  surveyId: string
): Promise<void> {
  await transaction.execute('DELETE FROM surveys WHERE id = ?', [surveyId]);
}
