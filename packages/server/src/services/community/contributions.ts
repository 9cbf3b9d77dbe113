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
const TOTAL_ASSIGNMENTS = `
  value_sum = stored.value_sum + excluded.value_sum,
  sample_count = stored.sample_count + excluded.sample_count`;

/**
 * A total below the threshold ($2) is added to no zoom level, so no difference
 * between levels or filters reveals it. It is published whole on reaching the
 * threshold, and by increments after that.
 */
const CONTRIBUTION_STATEMENT = `
  WITH
    increments AS (
      SELECT ${CELL_KEY}, sum(value_sum) AS value_sum,
        sum(sample_count) AS sample_count,
        max(last_measured_on) AS last_measured_on
      FROM json_populate_recordset(NULL::community_cells, $1)
      GROUP BY ${CELL_KEY}
    ),
    totals AS (
      INSERT INTO community_cells AS stored
        (${CELL_KEY}, value_sum, sample_count, last_measured_on)
      SELECT * FROM increments
      ON CONFLICT (${CELL_KEY}) DO UPDATE SET ${TOTAL_ASSIGNMENTS},
        last_measured_on =
          greatest(stored.last_measured_on, excluded.last_measured_on)
      RETURNING *
    ),
    published AS (
      SELECT ${CELL_KEY},
        CASE WHEN totals.sample_count - increments.sample_count >= $2
          THEN increments.value_sum ELSE totals.value_sum
        END AS value_sum,
        CASE WHEN totals.sample_count - increments.sample_count >= $2
          THEN increments.sample_count ELSE totals.sample_count
        END AS sample_count
      FROM totals JOIN increments USING (${CELL_KEY})
      WHERE totals.sample_count >= $2
    )
  INSERT INTO community_heat_aggregates AS stored
    (zoom_level, ${CELL_KEY}, value_sum, sample_count)
  SELECT ${GEOHASH_ZOOM_LEVEL} - shift, grid_row >> shift, grid_column >> shift,
    ${DIMENSIONS}, sum(value_sum), sum(sample_count)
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
    sample_count: heatCell.count,
    last_measured_on: heatCell.day,
  };
}

/** A `batchId` that was already received changes nothing. */
export function addCommunityBatch(
  pool: Pool,
  { batchId, heatCells }: CommunityBatch
): Promise<void> {
  const cellRowsJson = JSON.stringify(heatCells.map(createCellRow));
  return runInTransaction(pool, async transaction => {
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
