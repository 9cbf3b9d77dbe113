// Groups the readings in communityQueue into batches, and removes sent ones.
import type { Coordinate } from '@wavetrail/shared';

import {
  isInExclusionZone,
  type ExclusionCircle,
} from '../../models/exclusionZone';
import type { CellularMeasurement, Reading } from '../../models/reading';
import type { SqlConnection } from '../../platform/Storage';
import {
  parseSelectedReading,
  READING_SELECTION,
  type SelectedReading,
} from '../database/readingRows';
import { JSON_LIST } from '../database/sql';
import type { Transaction } from '../database/transaction';

export type CellularReading = Reading & CellularMeasurement;

/** Returns the batch whose delivery the server has not confirmed, if any. */
export async function findPendingBatchId(
  connection: SqlConnection
): Promise<string | null> {
  const [row] = await connection.execute<{ batchId: string }>(
    'SELECT batchId FROM communityQueue WHERE batchId IS NOT NULL LIMIT 1'
  );
  return row?.batchId ?? null;
}

/**
 * Returns the queued readings with `batchId` (null: in no batch yet) that a
 * saved survey holds, or a background survey from before `todayStartMs`.
 */
export async function listContributableReadings(
  connection: SqlConnection,
  batchId: string | null,
  todayStartMs: number,
  maxReadingCount: number
): Promise<CellularReading[]> {
  // CROSS JOIN makes SQLite scan the queue instead of all readings.
  const rows = await connection.execute<SelectedReading>(
    `SELECT ${READING_SELECTION}
     FROM communityQueue AS queue CROSS JOIN readings USING (readingKey)
     WHERE batchId IS ? AND EXISTS (
       SELECT 1 FROM surveyReadings AS links JOIN surveys USING (surveyKey)
       WHERE links.readingKey = queue.readingKey AND status = 'saved'
         AND (signalType <> 'background' OR startedAt < ?)
     )
     ORDER BY queue.readingKey LIMIT ?`,
    [batchId, todayStartMs, maxReadingCount]
  );
  return rows
    .map(parseSelectedReading)
    .filter(reading => reading.type === 'cellular');
}

export async function assignBatchId(
  transaction: Transaction,
  batchId: string,
  readingIds: string[]
): Promise<void> {
  await transaction.execute(
    `UPDATE communityQueue SET batchId = ? WHERE readingKey IN (
       SELECT readingKey FROM readings WHERE id IN ${JSON_LIST}
     )`,
    [batchId, JSON.stringify(readingIds)]
  );
}

export async function deleteBatch(
  transaction: Transaction,
  batchId: string
): Promise<void> {
  await transaction.execute('DELETE FROM communityQueue WHERE batchId = ?', [
    batchId,
  ]);
}

export async function dequeueReadingsInCircle(
  transaction: Transaction,
  circle: ExclusionCircle
): Promise<void> {
  const rows = await transaction.execute<Coordinate & { readingKey: number }>(
    `SELECT readingKey, lat, lon
     FROM communityQueue CROSS JOIN readings USING (readingKey)`
  );
  const readingKeys = rows
    .filter(row => isInExclusionZone(row, [circle]))
    .map(row => row.readingKey);
  await transaction.execute(
    `DELETE FROM communityQueue WHERE readingKey IN ${JSON_LIST}`,
    [JSON.stringify(readingKeys)]
  );
}

export async function clearCommunityQueue(
  transaction: Transaction
): Promise<void> {
  await transaction.execute('DELETE FROM communityQueue');
}
