// Adds a batch of anonymous aggregates to the community layer.
import {
  decodeGeohash7,
  GEOHASH_ZOOM_LEVEL,
  getGridCell,
  MIN_COMMUNITY_SAMPLE_COUNT,
  type CommunityBatch,
  type CommunityCell,
} from '@wavetrail/shared';
import type { Pool } from 'pg';

import { runInTransaction } from '../database/transaction';

const DIMENSIONS = 'carrier_code, network_type, metric';
const CELL_KEY = `grid_row, grid_column, ${DIMENSIONS}`;
const TOTALS = 'value_sum, value_count, sample_count';
const SUMMED_TOTALS = `sum(value_sum) AS value_sum,
  sum(value_count) AS value_count, sum(sample_count) AS sample_count`;
const TOTAL_ASSIGNMENTS = `
  value_sum = stored.value_sum + excluded.value_sum,
  value_count = stored.value_count + excluded.value_count,
  sample_count = stored.sample_count + excluded.sample_count`;

/**
 * A total whose value_count is below the threshold ($2) is added to no zoom
 * level, so no difference between levels or filters reveals it. It is published
 * whole on reaching the threshold, and by increments after that.
 */
const CONTRIBUTION_STATEMENT = `
  WITH
    increments AS (
      SELECT ${CELL_KEY}, ${SUMMED_TOTALS},
        max(last_measured_on) AS last_measured_on
      FROM json_populate_recordset(NULL::community_cells, $1)
      GROUP BY ${CELL_KEY}
    ),
    totals AS (
      INSERT INTO community_cells AS stored
        (${CELL_KEY}, ${TOTALS}, last_measured_on)
      SELECT * FROM increments
      ON CONFLICT (${CELL_KEY}) DO UPDATE SET ${TOTAL_ASSIGNMENTS},
        last_measured_on =
          greatest(stored.last_measured_on, excluded.last_measured_on)
      RETURNING *
    ),
    published AS (
      SELECT ${CELL_KEY}, additions.*
      FROM totals JOIN increments USING (${CELL_KEY}), LATERAL (
        SELECT totals.value_sum, totals.value_count, totals.sample_count
        WHERE totals.value_count - increments.value_count < $2
        UNION ALL
        SELECT
          increments.value_sum, increments.value_count, increments.sample_count
        WHERE totals.value_count - increments.value_count >= $2
      ) AS additions
      WHERE totals.value_count >= $2
    )
  INSERT INTO community_heat_aggregates AS stored
    (zoom_level, ${CELL_KEY}, ${TOTALS})
  SELECT ${GEOHASH_ZOOM_LEVEL} - shift, grid_row >> shift, grid_column >> shift,
    ${DIMENSIONS}, ${SUMMED_TOTALS}
  FROM published, generate_series(0, ${GEOHASH_ZOOM_LEVEL}) AS shift
  GROUP BY shift, grid_row >> shift, grid_column >> shift, ${DIMENSIONS}
  ON CONFLICT (zoom_level, ${CELL_KEY}) DO UPDATE SET ${TOTAL_ASSIGNMENTS}`;

function createCellRow(heatCell: CommunityCell): object {
  const coordinate = decodeGeohash7(heatCell.geohash7);
  const { row, column } = getGridCell(coordinate, GEOHASH_ZOOM_LEVEL);
  return {
    grid_row: row,
    grid_column: column,
    carrier_code: heatCell.carrier,
    network_type: heatCell.networkType,
    metric: heatCell.metric,
    value_sum: heatCell.sum,
    value_count: heatCell.count,
    sample_count: heatCell.sampleCount ?? heatCell.count,
    last_measured_on: heatCell.day,
  };
}

/** A `batchId` that was already received changes nothing. */
export function addCommunityBatch(
  pool: Pool,
  { batchId, heatCells }: CommunityBatch
): Promise<void> {
  const cellRowsJson = JSON.stringify(heatCells.map(createCellRow));
  return runInTransaction(pool, ['community'], async transaction => {
    // Batches share their coarse rows, and would deadlock if run in parallel.
    await transaction.query(
      `SELECT pg_advisory_xact_lock('community_cells'::regclass::bigint)`
    );
    const { rowCount } = await transaction.query(
      'INSERT INTO community_batches (id) VALUES ($1) ON CONFLICT DO NOTHING',
      [batchId]
    );
    if (rowCount === 1) {
      await transaction.query(CONTRIBUTION_STATEMENT, [
        cellRowsJson,
        MIN_COMMUNITY_SAMPLE_COUNT,
      ]);
    }
  });
}
