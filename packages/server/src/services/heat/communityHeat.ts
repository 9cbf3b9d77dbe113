// The community heat layer.
import type { HeatRequest, HeatResult, NetworkReport } from '@wavetrail/shared';
import type { Pool } from 'pg';

import { getRegisteredName } from '../community/carrierRegistry';
import { runInSnapshot } from '../database/transaction';
import { HeatLayer } from './HeatLayer';
import { queryViewport } from './queryHeat';

const REPORT_QUERY = `
  SELECT carrier_code AS code, network_type AS "networkType",
    network_type <> 'none' AS "isInService",
    max(sample_count)::float8 AS "sampleCount"
  FROM community_heat_aggregates WHERE zoom_level = 0
  GROUP BY carrier_code, network_type`;

/**
 * $3 is the metric. As on the phone, the sample counts of signalStrength include
 * the samples that lack the metric.
 */
const AGGREGATE_QUERY = `
  SELECT zoom_level, grid_row, grid_column,
    carrier_code AS carrier_key, network_type,
    coalesce(sum(value_sum) FILTER (WHERE metric = $3), 0) AS sum,
    coalesce(sum(value_count) FILTER (WHERE metric = $3), 0) AS count,
    NULL::float8 AS min, NULL::float8 AS max,
    max(sample_count) AS sample_count,
    max(fresh_sample_count) > 0 AS has_fresh_samples,
    NULL::timestamptz AS last_measured_at
  FROM community_heat_aggregates WHERE metric IN ($3, 'signalStrength')
  GROUP BY zoom_level, grid_row, grid_column, carrier_code, network_type`;

export function queryCommunityHeat(
  pool: Pool,
  request: HeatRequest
): Promise<HeatResult> {
  return runInSnapshot(pool, async transaction => {
    const { rows } =
      await transaction.query<Omit<NetworkReport, 'name'>>(REPORT_QUERY);
    const reports = rows.map(row => ({
      ...row,
      name: getRegisteredName(row.code),
      carrierKey: row.code,
    }));
    const source = {
      sql: AGGREGATE_QUERY,
      parameters: [request.metric],
      hasAllZoomLevels: true,
    };
    const layer = new HeatLayer(transaction, source, reports, request);
    return queryViewport(layer, request);
  });
}
