// Keeps the heatAggregates table equal to an aggregation of the readings, at
// every zoom level. The work is in SQL, which runs off the JavaScript thread.
import {
  FINEST_ZOOM_LEVEL,
  getGridCellKey,
  SIGNAL_TYPES,
  VALUE_COLUMNS,
  type GridCell,
} from '@wavetrail/shared';

import type { Transaction } from '../database/transaction';
import { buildReadingAggregation } from './heatSamples';

/** Lets SQLite use the primary key, whose first column is signalType. */
const ANY_SIGNAL_TYPE = `signalType IN ('${SIGNAL_TYPES.join("','")}')`;

/** Its one parameter is a JSON array of GridCell objects. */
const IN_GRID_CELLS = `(gridRow, gridColumn) IN (
  SELECT CAST(value ->> 'row' AS INTEGER), CAST(value ->> 'column' AS INTEGER)
  FROM json_each(?)
)`;

/** Returns a SELECT that merges rows of `table` 2×2 into `zoomLevel`. */
function buildParentAggregation(
  table: string,
  zoomLevel: number,
  condition: string = 'TRUE'
): string {
  return `
    SELECT
      signalType, ${zoomLevel}, gridRow >> 1, gridColumn >> 1,
      carrier, networkType, daylightPeriod, metric,
      total(valueSum), sum(valueCount), min(minValue), max(maxValue),
      sum(sampleCount), max(lastMeasuredAt)
    FROM ${table}
    WHERE zoomLevel = ${zoomLevel + 1} AND ${condition}
    GROUP BY gridRow >> 1, gridColumn >> 1,
      carrier, networkType, daylightPeriod, metric`;
}

/** Adds the readings whose key is `firstReadingKey` or greater. */
export async function addToHeatAggregates(
  transaction: Transaction,
  firstReadingKey: number
): Promise<void> {
  await transaction.execute(
    `CREATE TEMP TABLE IF NOT EXISTS heatIncrements AS
     SELECT * FROM heatAggregates WHERE FALSE`
  );
  await transaction.execute(
    `INSERT INTO heatIncrements
     ${buildReadingAggregation(FINEST_ZOOM_LEVEL, VALUE_COLUMNS, 'readingKey >= ?')}`,
    [firstReadingKey]
  );
  for (let zoomLevel = FINEST_ZOOM_LEVEL - 1; zoomLevel >= 0; zoomLevel -= 1) {
    await transaction.execute(
      `INSERT INTO heatIncrements
       ${buildParentAggregation('heatIncrements', zoomLevel)}`
    );
  }
  // The scalar min and max return null if either argument is null.
  await transaction.execute(
    `INSERT INTO heatAggregates SELECT * FROM heatIncrements WHERE TRUE
     ON CONFLICT DO UPDATE SET
       valueSum = valueSum + excluded.valueSum,
       valueCount = valueCount + excluded.valueCount,
       sampleCount = sampleCount + excluded.sampleCount,
       minValue = coalesce(
         min(minValue, excluded.minValue), minValue, excluded.minValue),
       maxValue = coalesce(
         max(maxValue, excluded.maxValue), maxValue, excluded.maxValue),
       lastMeasuredAt = coalesce(
         max(lastMeasuredAt, excluded.lastMeasuredAt),
         lastMeasuredAt, excluded.lastMeasuredAt)`
  );
  await transaction.execute('DELETE FROM heatIncrements');
}

function getParentCells(gridCells: GridCell[]): GridCell[] {
  const parentsByKey = new Map<string, GridCell>();
  for (const { row, column } of gridCells) {
    const parent = { row: row >> 1, column: column >> 1 };
    parentsByKey.set(getGridCellKey(parent), parent);
  }
  return [...parentsByKey.values()];
}

function getChildCells({ row, column }: GridCell): GridCell[] {
  return [
    { row: 2 * row, column: 2 * column },
    { row: 2 * row, column: 2 * column + 1 },
    { row: 2 * row + 1, column: 2 * column },
    { row: 2 * row + 1, column: 2 * column + 1 },
  ];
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
    `INSERT INTO heatAggregates
     ${buildReadingAggregation(FINEST_ZOOM_LEVEL, VALUE_COLUMNS, IN_GRID_CELLS)}`,
    [JSON.stringify(finestCells)]
  );
  const childCondition = `${ANY_SIGNAL_TYPE} AND ${IN_GRID_CELLS}`;
  let gridCells = finestCells;
  for (let zoomLevel = FINEST_ZOOM_LEVEL - 1; zoomLevel >= 0; zoomLevel -= 1) {
    gridCells = getParentCells(gridCells);
    await deleteAggregates(transaction, zoomLevel, gridCells);
    await transaction.execute(
      `INSERT INTO heatAggregates
       ${buildParentAggregation('heatAggregates', zoomLevel, childCondition)}`,
      [JSON.stringify(gridCells.flatMap(getChildCells))]
    );
  }
}
