// Adds a batch of anonymous totals to the community layer.
import {
  decodeGeohash7,
  GEOHASH_ZOOM_LEVEL,
  getGridCell,
  getPublishedTotals,
  mergeTotals,
  type CommunityTotal,
} from '@wavetrail/shared';
import type { Pool } from 'pg';

import { runInTransaction, type Transaction } from '../database/transaction';

const DIMENSIONS = 'carrier_code, network_type, metric';
const KEY_COLUMNS = `grid_row, grid_column, ${DIMENSIONS}`;
const SUM_COLUMNS = [
  'value_sum',
  'value_count',
  'fresh_sample_count',
  'sample_count',
];
const SUM_ASSIGNMENTS = SUM_COLUMNS.map(
  name => `${name} = stored.${name} + excluded.${name}`
).join();

/** Selects every stored total of the carriers and heat cells in $1. */
const STORED_TOTALS_QUERY = `
  SELECT geohash7, carrier_code AS carrier, network_type AS "networkType",
    metric, value_sum AS sum, value_count::float8 AS count,
    fresh_sample_count::float8 AS "freshSampleCount",
    sample_count::float8 AS "sampleCount", to_json(last_measured_on) AS day
  FROM community_cells JOIN (
    SELECT DISTINCT * FROM json_to_recordset($1) AS totals
      (geohash7 text, grid_row integer, grid_column integer, carrier_code text)
  ) AS batch USING (grid_row, grid_column, carrier_code)`;

const STORAGE_STATEMENT = `
  INSERT INTO community_cells AS stored
  SELECT * FROM json_populate_recordset(NULL::community_cells, $1)
  ON CONFLICT (${KEY_COLUMNS}) DO UPDATE SET ${SUM_ASSIGNMENTS},
    last_measured_on =
      greatest(stored.last_measured_on, excluded.last_measured_on)`;

const PUBLICATION_STATEMENT = `
  INSERT INTO community_heat_aggregates AS stored
    (zoom_level, ${KEY_COLUMNS}, ${SUM_COLUMNS.join()})
  SELECT ${GEOHASH_ZOOM_LEVEL} - shift, grid_row >> shift, grid_column >> shift,
    ${DIMENSIONS}, ${SUM_COLUMNS.map(name => `sum(${name})`).join()}
  FROM json_populate_recordset(NULL::community_cells, $1),
    generate_series(0, ${GEOHASH_ZOOM_LEVEL}) AS shift
  GROUP BY shift, grid_row >> shift, grid_column >> shift, ${DIMENSIONS}
  ON CONFLICT (zoom_level, ${KEY_COLUMNS}) DO UPDATE SET ${SUM_ASSIGNMENTS}`;

function createTotalRow(total: CommunityTotal): object {
  const coordinate = decodeGeohash7(total.geohash7);
  const { row, column } = getGridCell(coordinate, GEOHASH_ZOOM_LEVEL);
  return {
    geohash7: total.geohash7,
    grid_row: row,
    grid_column: column,
    carrier_code: total.carrier,
    network_type: total.networkType,
    metric: total.metric,
    value_sum: total.sum,
    value_count: total.count,
    fresh_sample_count: total.freshSampleCount,
    sample_count: total.sampleCount,
    last_measured_on: total.day,
  };
}

function negateTotal(total: CommunityTotal): CommunityTotal {
  return {
    ...total,
    sum: -total.sum,
    count: -total.count,
    freshSampleCount: -total.freshSampleCount,
    sampleCount: -total.sampleCount,
  };
}

/**
 * The zoom levels receive only the growth of the published totals, so no
 * difference between levels or filters reveals an unpublished one.
 */
async function addTotals(
  transaction: Transaction,
  totals: CommunityTotal[]
): Promise<void> {
  const totalsJson = JSON.stringify(totals.map(createTotalRow));
  const { rows: storedTotals } = await transaction.query<CommunityTotal>(
    STORED_TOTALS_QUERY,
    [totalsJson]
  );
  const publishedIncrements = mergeTotals([
    ...getPublishedTotals([...storedTotals, ...totals]),
    ...getPublishedTotals(storedTotals).map(negateTotal),
  ]).filter(increment => increment.sampleCount > 0);
  await transaction.query(STORAGE_STATEMENT, [totalsJson]);
  await transaction.query(PUBLICATION_STATEMENT, [
    JSON.stringify(publishedIncrements.map(createTotalRow)),
  ]);
}

/** A `batchId` that was already received changes nothing. */
export async function addCommunityBatch(
  pool: Pool,
  batchId: string,
  totals: CommunityTotal[]
): Promise<void> {
  // An empty batch uses no quota, so it must not store its id either.
  if (totals.length === 0) {
    return;
  }
  await runInTransaction(pool, ['community'], async transaction => {
    // Batches share their coarse rows, and would deadlock if run in parallel.
    await transaction.query(
      `SELECT pg_advisory_xact_lock('community_cells'::regclass::bigint)`
    );
    const { rowCount } = await transaction.query(
      'INSERT INTO community_batches (id) VALUES ($1) ON CONFLICT DO NOTHING',
      [batchId]
    );
    if (rowCount === 1) {
      await addTotals(transaction, totals);
    }
  });
}
