// Keeps the heatAggregates table equal to an aggregation of the readings up to
// a watermark. The work is in SQL, which runs off the JavaScript thread.
import {
  FINEST_ZOOM_LEVEL,
  GEOHASH_ZOOM_LEVEL,
  getParentCells,
  type GridCell,
} from '@wavetrail/shared';
import { cross, pairs, range } from 'd3-array';

import type { SqlConnection, SqlValue } from '../../platform/Storage';
import { executeTransaction, type Transaction } from '../database/transaction';
import {
  buildAggregateUpsert,
  buildFinestInsert,
  buildParentInsert,
} from './aggregateStatements';
import { SIGNAL_TYPE_KEYS } from './heatKeys';
import { AGGREGATED_READING_KEY } from './heatSamples';

/**
 * Finest first. The level between the first two would add a third to the table,
 * so a query computes it from the finest level.
 */
export const STORED_ZOOM_LEVELS = [
  FINEST_ZOOM_LEVEL,
  ...range(GEOHASH_ZOOM_LEVEL, -1, -1),
];

/**
 * An update writes a page for most zoom levels, however few readings it adds.
 * Fewer readings than this stay pending, and queries read them directly.
 */
export const MIN_AGGREGATION_BATCH_SIZE = 30;

/** Bounds the memory and the log of one transaction in aggregateBacklog. */
export const BACKLOG_BATCH_SIZE = 10_000;

/** Lets SQLite use the primary key, whose first column is signalTypeKey. */
const ANY_SIGNAL_TYPE = `signalTypeKey IN (${Object.values(SIGNAL_TYPE_KEYS)})`;

/** Its one parameter is a JSON array of GridCell objects. */
const IN_GRID_CELLS = `(gridRow, gridColumn) IN (
  SELECT CAST(value ->> 'row' AS INTEGER), CAST(value ->> 'column' AS INTEGER)
  FROM json_each(?)
)`;

/** Gives a carrierKey to each carrier of the readings that match `condition`. */
export async function registerCarriers(
  transaction: Transaction,
  condition: string,
  parameters: SqlValue[]
): Promise<void> {
  await transaction.execute(
    `INSERT OR IGNORE INTO reportedCarriers (mcc, mnc, carrier)
     SELECT mcc, mnc, carrier FROM readings
     WHERE ${condition} AND carrier IS NOT NULL`,
    parameters
  );
}

/** Adds the pending readings up to `lastReadingKey` to every zoom level. */
async function advanceWatermark(
  transaction: Transaction,
  lastReadingKey: number
): Promise<void> {
  await transaction.execute(
    `CREATE TEMP TABLE IF NOT EXISTS heatIncrements AS
     SELECT * FROM heatAggregates WHERE FALSE`
  );
  await transaction.execute(
    buildFinestInsert(
      'heatIncrements',
      `readingKey > ${AGGREGATED_READING_KEY} AND readingKey <= ?`
    ),
    [lastReadingKey]
  );
  for (const [childLevel, parentLevel] of pairs(STORED_ZOOM_LEVELS)) {
    await transaction.execute(
      buildParentInsert('heatIncrements', childLevel, parentLevel)
    );
  }
  await transaction.execute(buildAggregateUpsert('heatIncrements'));
  await transaction.execute('DELETE FROM heatIncrements');
  await transaction.execute(
    'UPDATE storageState SET aggregatedReadingKey = ?',
    [lastReadingKey]
  );
}

/** The keys of the readings that heatAggregates does not hold yet. */
interface PendingKeyRange {
  firstKey: number;
  /** Is `firstKey - 1` if there are none. No greater key is in use. */
  lastKey: number;
}

export async function getPendingKeyRange(
  connection: SqlConnection
): Promise<PendingKeyRange> {
  const [keyRange] = await connection.execute<PendingKeyRange>(
    `SELECT aggregatedReadingKey + 1 AS firstKey, max(
       aggregatedReadingKey, coalesce((SELECT max(readingKey) FROM readings), 0)
     ) AS lastKey FROM storageState`
  );
  return keyRange;
}

function isAggregationDue({ firstKey, lastKey }: PendingKeyRange): boolean {
  return lastKey - firstKey + 1 >= MIN_AGGREGATION_BATCH_SIZE;
}

/** Call this in the transaction that inserted readings into `pendingKeys`. */
export async function addToHeatAggregates(
  transaction: Transaction,
  pendingKeys: PendingKeyRange
): Promise<void> {
  await registerCarriers(transaction, 'readingKey BETWEEN ? AND ?', [
    pendingKeys.firstKey,
    pendingKeys.lastKey,
  ]);
  if (isAggregationDue(pendingKeys)) {
    await advanceWatermark(transaction, pendingKeys.lastKey);
  }
}

/**
 * Aggregates the readings that a migration left pending. Each batch is
 * committed, so after a kill or a full disk the next call resumes the work.
 * `onProgress` gets 0 to 1, and is called only if there are several batches.
 */
export async function aggregateBacklog(
  connection: SqlConnection,
  onProgress: (fraction: number) => void
): Promise<void> {
  const backlog = await getPendingKeyRange(connection);
  const hasSeveralBatches =
    backlog.lastKey - backlog.firstKey >= BACKLOG_BATCH_SIZE;
  for (const firstKey of range(
    backlog.firstKey,
    backlog.lastKey + 1,
    BACKLOG_BATCH_SIZE
  )) {
    const lastKey = Math.min(
      firstKey + BACKLOG_BATCH_SIZE - 1,
      backlog.lastKey
    );
    await executeTransaction(connection, transaction =>
      addToHeatAggregates(transaction, { firstKey, lastKey })
    );
    if (hasSeveralBatches) {
      onProgress(lastKey / backlog.lastKey);
    }
  }
}

function getChildCells({ row, column }: GridCell, shift: number): GridCell[] {
  const offsets = range(2 ** shift);
  return cross(offsets, offsets, (rowOffset, columnOffset) => ({
    row: (row << shift) + rowOffset,
    column: (column << shift) + columnOffset,
  }));
}

async function deleteAggregates(
  transaction: Transaction,
  zoomLevel: number,
  gridCells: GridCell[]
): Promise<void> {
  await transaction.execute(
    `DELETE FROM heatAggregates
     WHERE ${ANY_SIGNAL_TYPE} AND zoomLevel = ? AND ${IN_GRID_CELLS}`,
    [zoomLevel, JSON.stringify(gridCells)]
  );
}

async function deleteUnusedCarriers(transaction: Transaction): Promise<void> {
  await transaction.execute(
    `DELETE FROM reportedCarriers
     WHERE carrierKey NOT IN (
       SELECT carrierKey FROM heatAggregates
       WHERE ${ANY_SIGNAL_TYPE} AND zoomLevel = 0
     ) AND (mcc, mnc, carrier) NOT IN (
       SELECT mcc, mnc, carrier FROM readings
       WHERE readingKey > ${AGGREGATED_READING_KEY} AND carrier IS NOT NULL
     )`
  );
}

/**
 * Recomputes `finestCells` from their readings, and their ancestors from their
 * children. A minimum or maximum cannot be updated by subtraction.
 */
export async function rebuildHeatAggregates(
  transaction: Transaction,
  finestCells: GridCell[]
): Promise<void> {
  await deleteAggregates(transaction, FINEST_ZOOM_LEVEL, finestCells);
  await transaction.execute(
    buildFinestInsert(
      'heatAggregates',
      `${IN_GRID_CELLS} AND readingKey <= ${AGGREGATED_READING_KEY}`
    ),
    [JSON.stringify(finestCells)]
  );
  const childCondition = `${ANY_SIGNAL_TYPE} AND ${IN_GRID_CELLS}`;
  let gridCells = finestCells;
  for (const [childLevel, parentLevel] of pairs(STORED_ZOOM_LEVELS)) {
    const shift = childLevel - parentLevel;
    gridCells = getParentCells(gridCells, shift);
    await deleteAggregates(transaction, parentLevel, gridCells);
    await transaction.execute(
      buildParentInsert(
        'heatAggregates',
        childLevel,
        parentLevel,
        childCondition
      ),
      [JSON.stringify(gridCells.flatMap(cell => getChildCells(cell, shift)))]
    );
  }
  await deleteUnusedCarriers(transaction);
}
