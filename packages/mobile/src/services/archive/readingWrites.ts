// Adds readings to surveys and removes them, keeping each survey's reading
// count and the heat aggregates in step.
import type { GridCell } from '@wavetrail/shared';

import {
  createRadioDetailRows,
  createReadingRow,
  KEEP_STRONGER_RSSI,
  RADIO_DETAIL_ROW_COLUMNS,
  READING_COLUMNS,
  type NewReading,
} from '../database/readingRows';
import { insertRows, JSON_LIST } from '../database/sql';
import { SURVEY_KEY } from '../database/surveys';
import type { Transaction } from '../database/transaction';
import {
  addToHeatAggregates,
  getPendingKeyRange,
  rebuildHeatAggregates,
  registerCarriers,
} from '../heatmap/heatAggregates';

/** Applies the row count of the preceding statement to the reading count. */
async function updateReadingCount(
  transaction: Transaction,
  surveyId: string,
  operator: '+' | '-'
): Promise<void> {
  await transaction.execute(
    `UPDATE surveys SET readingCount = readingCount ${operator} changes()
     WHERE id = ?`,
    [surveyId]
  );
}

/** Links stored readings to a survey, except those that it already holds. */
export async function linkReadings(
  transaction: Transaction,
  surveyId: string,
  readingKeys: number[]
): Promise<void> {
  await transaction.execute(
    `INSERT INTO surveyReadings (surveyKey, t, readingKey)
     SELECT ${SURVEY_KEY}, t, readingKey FROM readings
     WHERE readingKey IN ${JSON_LIST}
     ON CONFLICT DO NOTHING`,
    [surveyId, JSON.stringify(readingKeys)]
  );
  await updateReadingCount(transaction, surveyId, '+');
}

/** Stores new readings in a survey and returns their keys, in order. */
export async function insertReadings(
  transaction: Transaction,
  surveyId: string,
  readings: NewReading[]
): Promise<number[]> {
  const pendingKeys = await getPendingKeyRange(transaction);
  const readingKeys = readings.map(
    (_, index) => pendingKeys.lastKey + 1 + index
  );
  await insertRows(
    transaction,
    'readings',
    READING_COLUMNS,
    readings.map((reading, index) =>
      createReadingRow(reading, readingKeys[index])
    )
  );
  await insertRows(
    transaction,
    'radioDetails',
    RADIO_DETAIL_ROW_COLUMNS,
    readings.flatMap((reading, index) =>
      createRadioDetailRows(reading, readingKeys[index])
    ),
    KEEP_STRONGER_RSSI
  );
  await linkReadings(transaction, surveyId, readingKeys);
  await addToHeatAggregates(transaction, {
    ...pendingKeys,
    lastKey: pendingKeys.lastKey + readings.length,
  });
  return readingKeys;
}

export async function copyReadingLinks(
  transaction: Transaction,
  sourceSurveyId: string,
  targetSurveyId: string
): Promise<void> {
  await transaction.execute(
    `INSERT INTO surveyReadings (surveyKey, t, readingKey)
     SELECT ${SURVEY_KEY}, t, readingKey FROM surveyReadings
     WHERE surveyKey = ${SURVEY_KEY}`,
    [targetSurveyId, sourceSurveyId]
  );
  await updateReadingCount(transaction, targetSurveyId, '+');
}

/**
 * Makes the oldest copy of each of `deletedIds` the original, and returns the
 * grid cells of those readings.
 */
async function promoteCopies(
  transaction: Transaction,
  deletedIds: string[]
): Promise<GridCell[]> {
  const idList = JSON.stringify(deletedIds);
  const gridCells = await transaction.execute<GridCell>(
    `UPDATE readings SET id = originalId, originalId = NULL
     WHERE readingKey IN (
       SELECT min(readingKey) FROM readings
       WHERE originalId IN ${JSON_LIST} GROUP BY originalId
     ) RETURNING gridRow AS "row", gridColumn AS "column"`,
    [idList]
  );
  if (gridCells.length > 0) {
    await registerCarriers(transaction, `id IN ${JSON_LIST}`, [idList]);
  }
  return gridCells;
}

/**
 * Unlinks up to `maxReadingCount` readings from a survey, deletes those that
 * no other survey holds, and returns the number that it unlinked.
 */
export async function unlinkReadings(
  transaction: Transaction,
  surveyId: string,
  maxReadingCount: number
): Promise<number> {
  const links = await transaction.execute<{ readingKey: number }>(
    `DELETE FROM surveyReadings WHERE (surveyKey, t, readingKey) IN (
       SELECT surveyKey, t, readingKey FROM surveyReadings
       WHERE surveyKey = ${SURVEY_KEY} LIMIT ?
     ) RETURNING readingKey`,
    [surveyId, maxReadingCount]
  );
  await updateReadingCount(transaction, surveyId, '-');
  const deletedRows = await transaction.execute<GridCell & { id: string }>(
    `DELETE FROM readings WHERE readingKey IN ${JSON_LIST} AND NOT EXISTS (
       SELECT 1 FROM surveyReadings
       WHERE surveyReadings.readingKey = readings.readingKey
     ) RETURNING id, gridRow AS "row", gridColumn AS "column"`,
    [JSON.stringify(links.map(link => link.readingKey))]
  );
  const promotedCells = await promoteCopies(
    transaction,
    deletedRows.map(({ id }) => id)
  );
  await rebuildHeatAggregates(transaction, [
    ...deletedRows.map(({ row, column }) => ({ row, column })),
    ...promotedCells,
  ]);
  return links.length;
}
