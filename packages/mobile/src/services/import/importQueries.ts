// The queries that match imported rows with stored readings.
import type { SignalType } from '@wavetrail/shared';

import type { RadioDetail, Reading } from '../../models/reading';
import type { SqlConnection } from '../../platform/Storage';
import {
  KEEP_STRONGER_RSSI,
  RADIO_DETAIL_ROW_COLUMNS,
} from '../database/readingRows';
import { insertRows, JSON_LIST } from '../database/sql';
import { SURVEY_KEY } from '../database/surveys';
import type { Transaction } from '../database/transaction';

/** The fields that decide whether two readings of one type are the same. */
export interface ReadingIdentity extends Pick<
  Reading,
  'id' | 't' | 'lat' | 'lon' | 'value'
> {
  readingKey: number;
  carrier: string | null;
}

export function listReadingsAtTimes(
  connection: SqlConnection,
  signalType: SignalType,
  timesMs: number[]
): Promise<ReadingIdentity[]> {
  return connection.execute<ReadingIdentity>(
    `SELECT readingKey, id, t, lat, lon, value, carrier FROM readings
     WHERE type = ? AND t IN ${JSON_LIST}`,
    [signalType, JSON.stringify(timesMs)]
  );
}

/** Returns those of `readingIds` that a stored reading has. */
export async function findStoredReadingIds(
  connection: SqlConnection,
  readingIds: string[]
): Promise<Set<string>> {
  const rows = await connection.execute<{ id: string }>(
    `SELECT id FROM readings WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(readingIds)]
  );
  return new Set(rows.map(row => row.id));
}

/** Returns the first `maxCount` distinct reading times of a survey, in order. */
export async function listFirstReadingTimes(
  connection: SqlConnection,
  surveyId: string,
  maxCount: number
): Promise<number[]> {
  const rows = await connection.execute<{ t: number }>(
    `SELECT DISTINCT t FROM surveyReadings WHERE surveyKey = ${SURVEY_KEY}
     ORDER BY t LIMIT ?`,
    [surveyId, maxCount]
  );
  return rows.map(row => row.t);
}

/** Creates or empties the table of addRadioDetails. Call it before an import. */
export async function resetStagedRadioDetails(
  transaction: Transaction
): Promise<void> {
  await transaction.execute(
    `CREATE TEMP TABLE IF NOT EXISTS stagedRadioDetails AS
     SELECT * FROM radioDetails WHERE FALSE`
  );
  await transaction.execute('DELETE FROM stagedRadioDetails');
}

/**
 * Adds transmitters to stored scans. Those for a scan that a visible survey
 * holds wait for commitStagedRadioDetails, so a failed import changes nothing.
 */
export async function addRadioDetails(
  transaction: Transaction,
  rows: (RadioDetail & { readingKey: number })[]
): Promise<void> {
  const [{ lastRowId }] = await transaction.execute<{ lastRowId: number }>(
    'SELECT coalesce(max(rowid), 0) AS lastRowId FROM stagedRadioDetails'
  );
  await insertRows(
    transaction,
    'stagedRadioDetails',
    RADIO_DETAIL_ROW_COLUMNS,
    rows
  );
  await transaction.execute(
    `INSERT INTO radioDetails SELECT * FROM stagedRadioDetails AS staged
     WHERE staged.rowid > ? AND NOT EXISTS (
       SELECT 1 FROM surveyReadings JOIN surveys USING (surveyKey)
       WHERE readingKey = staged.readingKey AND status <> 'importing'
     ) ${KEEP_STRONGER_RSSI}`,
    [lastRowId]
  );
  await transaction.execute(
    `DELETE FROM stagedRadioDetails AS staged WHERE rowid > ? AND EXISTS (
       SELECT 1 FROM radioDetails WHERE readingKey = staged.readingKey
         AND transmitterId = staged.transmitterId
     )`,
    [lastRowId]
  );
}

export async function commitStagedRadioDetails(
  transaction: Transaction
): Promise<void> {
  await transaction.execute(
    `INSERT INTO radioDetails SELECT * FROM stagedRadioDetails WHERE TRUE
     ON CONFLICT DO NOTHING`
  );
  await resetStagedRadioDetails(transaction);
}
