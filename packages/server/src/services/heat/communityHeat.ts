// The community heat layer.
import {
  combineAggregates,
  type HeatRequest,
  type HeatResult,
} from '@wavetrail/shared';
import type { Pool } from 'pg';

import { getCarrierName } from '../community/carrierNames';
import { runInSnapshot } from '../database/transaction';
import { queryHeat } from './queryHeat';

/**
 * $8 is the metric. As on the phone, the sample_count of signalStrength includes
 * the samples that were stale or lack the metric.
 */
const TOTALS_BY_CARRIER_CODE = `
  SELECT zoom_level, grid_row, grid_column, carrier_code, network_type,
    sum(value_sum) FILTER (WHERE metric = $8) AS sum,
    sum(value_count) FILTER (WHERE metric = $8 AND network_type <> 'none')
      AS count,
    max(sample_count) AS sample_count
  FROM community_heat_aggregates WHERE metric IN ($8, 'signalStrength')
  GROUP BY zoom_level, grid_row, grid_column, carrier_code, network_type`;

/** $9 maps carrier codes to names. Codes that share a name are summed. */
const LAYER_QUERY = `
  SELECT zoom_level, grid_row, grid_column,
    $9::jsonb ->> carrier_code AS carrier, network_type,
    coalesce(sum(sum), 0) AS sum, coalesce(sum(count), 0) AS count,
    NULL::float8 AS min, NULL::float8 AS max,
    sum(sample_count) AS sample_count, NULL::timestamptz AS last_measured_at
  FROM (${TOTALS_BY_CARRIER_CODE}) AS totals
  GROUP BY zoom_level, grid_row, grid_column, carrier, network_type`;

export function queryCommunityHeat(
  pool: Pool,
  request: HeatRequest
): Promise<HeatResult> {
  return runInSnapshot(pool, async transaction => {
    const { rows } = await transaction.query<{
      code: string;
      networkType: string;
    }>(
      `SELECT DISTINCT carrier_code AS code, network_type AS "networkType"
       FROM community_heat_aggregates WHERE zoom_level = 0`
    );
    const filterValues = rows.map(row => ({
      ...row,
      carrier: getCarrierName(row.code),
    }));
    const namesByCode = Object.fromEntries(
      filterValues.map(({ code, carrier }) => [code, carrier])
    );
    const parameters = [request.metric, namesByCode];
    return queryHeat(
      transaction,
      {
        sql: LAYER_QUERY,
        parameters,
        filterValues,
        buildCells: combineAggregates,
      },
      request
    );
  });
}
