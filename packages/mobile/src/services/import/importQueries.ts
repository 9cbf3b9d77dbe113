// The SQL of import: matching rows with stored readings, and publishing surveys.
import type { SignalType } from '@wavetrail/shared';

import type { RadioDetail, Reading } from '../../models/reading';
import type { Survey } from '../../models/survey';
import type { SqlConnection } from '../../platform/Storage';
import {
  KEEP_STRONGER_RSSI,
  parseSelectedReading,
  RADIO_DETAIL_ROW_COLUMNS,
  READING_SELECTION,
  type SelectedReading,
} from '../database/readingRows';
import { insertRows, JSON_LIST } from '../database/sql';
import { findSurvey, SURVEY_KEY, updateSurvey } from '../database/surveys';
import type { Transaction } from '../database/transaction';

export interface StoredReading {
  readingKey: number;
  reading: Reading;
  /** True if the survey that is being imported already holds it. */
  isInSurvey: boolean;
}

/**
 * Returns the readings that have one of `readingIds`, or `signalType` and one
 * of `timesMs`. Copies are left out unless survey `surveyId` holds them.
 */
export async function listCandidateReadings(
  connection: SqlConnection,
  surveyId: string,
  signalType: SignalType,
  timesMs: number[],
  readingIds: string[]
): Promise<StoredReading[]> {
  const rows = await connection.execute<
    SelectedReading & { readingKey: number; surveyKey: number | null }
  >(
    `SELECT readings.readingKey, surveyKey, ${READING_SELECTION}
     FROM readings LEFT JOIN surveyReadings AS links
       ON links.readingKey = readings.readingKey AND links.t = readings.t
       AND surveyKey = ${SURVEY_KEY}
     WHERE readings.readingKey IN (
       SELECT readingKey FROM json_each(?) AS list CROSS JOIN readings
         ON readings.type = ? AND readings.t = list.value
       UNION ALL SELECT readingKey FROM json_each(?) AS list CROSS JOIN readings
         ON readings.id = list.value OR readings.originalId = list.value
     ) AND (originalId IS NULL OR surveyKey IS NOT NULL)
     ORDER BY readings.readingKey`,
    [surveyId, JSON.stringify(timesMs), signalType, JSON.stringify(readingIds)]
  );
  return rows.map(row => ({
    readingKey: row.readingKey,
    reading: parseSelectedReading(row),
    isInSurvey: row.surveyKey !== null,
  }));
}

/** Returns those of `readingIds` that a stored reading has. */
export async function listStoredReadingIds(
  connection: SqlConnection,
  readingIds: string[]
): Promise<string[]> {
  const rows = await connection.execute<{ id: string }>(
    `SELECT id FROM readings WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(readingIds)]
  );
  return rows.map(row => row.id);
}

/** Returns 0 if there is no reading. Later readings get greater keys. */
export async function getLastReadingKey(
  connection: SqlConnection
): Promise<number> {
  const [{ readingKey }] = await connection.execute<{ readingKey: number }>(
    'SELECT coalesce(max(readingKey), 0) AS readingKey FROM readings'
  );
  return readingKey;
}

/** Returns the first `maxCount` distinct reading times of a survey, in order. */
export async function listFirstReadingTimes(
  connection: SqlConnection,
  surveyId: string,
  maxCount: number
): Promise<number[]> {
  const rows = await connection.execute<{ t: number; simSlot: number | null }>(
    `SELECT DISTINCT links.t AS t, simSlot
     FROM surveyReadings AS links JOIN readings USING (readingKey)
     WHERE surveyKey = ${SURVEY_KEY} ORDER BY links.t LIMIT ?`,
    [surveyId, maxCount]
  );
  // Two SIMs' readings are interleaved, which would halve the interval.
  return rows.filter(row => row.simSlot === rows[0].simSlot).map(row => row.t);
}

/** Adds transmitters to scans that only the importing survey holds. */
export function addRadioDetails(
  transaction: Transaction,
  rows: (RadioDetail & { readingKey: number })[]
): Promise<void> {
  return insertRows(
    transaction,
    'radioDetails',
    RADIO_DETAIL_ROW_COLUMNS,
    rows,
    KEEP_STRONGER_RSSI
  );
}

/** Throws if Clear local data has removed the survey. */
export async function getImportingSurvey(
  connection: SqlConnection,
  surveyId: string
): Promise<Survey> {
  const survey = await findSurvey(connection, surveyId);
  if (survey?.status !== 'importing') {
    throw new Error(`Survey ${surveyId} was deleted during its import.`);
  }
  return survey;
}

/** Stores the details and the visible status of each of `surveys`. */
export async function publishSurveys(
  transaction: Transaction,
  surveys: Survey[]
): Promise<void> {
  for (const { id, ...changes } of surveys) {
    await getImportingSurvey(transaction, id);
    await updateSurvey(transaction, id, changes);
  }
}
