// Keeps fleet_heat_aggregates equal to an aggregation of fleet_readings, at
// every zoom level. The caller holds the fleet's lock.
import {
  GEOHASH_ZOOM_LEVEL,
  getGridCellKey,
  getParentCells,
  type GridCell,
} from '@wavetrail/shared';

import type { Transaction } from '../database/transaction';
import {
  DIMENSIONS,
  IS_SAMPLE,
  STATISTIC_ASSIGNMENTS,
  STATISTIC_NAMES,
  STATISTICS_OF_AGGREGATES,
  STATISTICS_OF_READINGS,
} from './aggregateColumns';

const KEY_COLUMNS = `fleet_id, zoom_level, grid_row, grid_column, ${DIMENSIONS}`;

const CELL_FROM_READINGS = `
  SELECT ${DIMENSIONS}, ${STATISTICS_OF_READINGS} FROM fleet_readings
  WHERE fleet_id = $1 AND ${IS_SAMPLE}
    AND grid_row = cell.grid_row AND grid_column = cell.grid_column
  GROUP BY ${DIMENSIONS}`;

const CELL_FROM_CHILDREN = `
  SELECT ${DIMENSIONS}, ${STATISTICS_OF_AGGREGATES} FROM (
    ${buildChildRowQuery(0)} UNION ALL ${buildChildRowQuery(1)}
  ) AS children
  GROUP BY ${DIMENSIONS}`;

/** One query for each row lets the index seek the two columns. */
function buildChildRowQuery(rowOffset: 0 | 1): string {
  return `
    SELECT * FROM fleet_heat_aggregates
    WHERE fleet_id = $1 AND zoom_level = $2 + 1
      AND grid_row = 2 * cell.grid_row + ${rowOffset}
      AND grid_column BETWEEN 2 * cell.grid_column AND 2 * cell.grid_column + 1`;
}

/**
 * Returns a statement that adds the new readings in `relation` to all levels. It
 * writes in key order, so that the rows of a viewport share disk pages.
 */
export function buildAggregateIncrement(relation: string): string {
  return `
    INSERT INTO fleet_heat_aggregates AS stored
      (${KEY_COLUMNS}, ${STATISTIC_NAMES})
    SELECT fleet_id, ${GEOHASH_ZOOM_LEVEL} - shift,
      grid_row >> shift, grid_column >> shift,
      ${DIMENSIONS}, ${STATISTICS_OF_AGGREGATES}
    FROM (
      SELECT fleet_id, grid_row, grid_column,
        ${DIMENSIONS}, ${STATISTICS_OF_READINGS}
      FROM ${relation} WHERE ${IS_SAMPLE}
      GROUP BY grid_row, grid_column, fleet_id, ${DIMENSIONS}
    ) AS increments, generate_series(0, ${GEOHASH_ZOOM_LEVEL}) AS shift
    GROUP BY shift, grid_row >> shift, grid_column >> shift,
      fleet_id, ${DIMENSIONS}
    ORDER BY shift, grid_row >> shift, grid_column >> shift
    ON CONFLICT (${KEY_COLUMNS}) DO UPDATE SET ${STATISTIC_ASSIGNMENTS}`;
}

async function rebuildLevel(
  transaction: Transaction,
  fleetId: string,
  zoomLevel: number,
  gridCells: GridCell[]
): Promise<void> {
  const rows = gridCells.map(({ row }) => row);
  const columns = gridCells.map(({ column }) => column);
  // Not a join, which is quadratic when the statistics predate the fleet.
  await transaction.query(
    `DELETE FROM fleet_heat_aggregates
     WHERE fleet_id = $1 AND zoom_level = $2 AND grid_row = ANY($3)
       AND grid_row || '/' || grid_column = ANY($4)`,
    [fleetId, zoomLevel, [...new Set(rows)], gridCells.map(getGridCellKey)]
  );
  await transaction.query(
    `INSERT INTO fleet_heat_aggregates (${KEY_COLUMNS}, ${STATISTIC_NAMES})
     SELECT $1::uuid, $2::integer, cell.*, aggregates.*
     FROM unnest($3::integer[], $4::integer[]) AS cell (grid_row, grid_column),
     LATERAL (
       ${zoomLevel === GEOHASH_ZOOM_LEVEL ? CELL_FROM_READINGS : CELL_FROM_CHILDREN}
     ) AS aggregates`,
    [fleetId, zoomLevel, rows, columns]
  );
}

/**
 * Recomputes `geohashCells` from their readings, and their ancestors from their
 * children. A minimum or maximum cannot be updated by subtraction.
 */
export async function rebuildAggregates(
  transaction: Transaction,
  fleetId: string,
  geohashCells: GridCell[]
): Promise<void> {
  let gridCells = geohashCells;
  for (let zoomLevel = GEOHASH_ZOOM_LEVEL; zoomLevel >= 0; zoomLevel -= 1) {
    await rebuildLevel(transaction, fleetId, zoomLevel, gridCells);
    gridCells = getParentCells(gridCells, 1);
  }
}
