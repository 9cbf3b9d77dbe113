// The heat layer of one fleet.
import {
  buildHeatCells,
  METRIC_DEFINITIONS,
  type HeatRequest,
  type HeatResult,
} from '@wavetrail/shared';
import type { Pool } from 'pg';

import { runInSnapshot } from '../database/transaction';
import { getValueColumn } from './aggregateColumns';
import { queryHeat, type FilterValue } from './queryHeat';

export function queryFleetHeat(
  pool: Pool,
  fleetId: string,
  request: HeatRequest
): Promise<HeatResult> {
  const { signalType } = METRIC_DEFINITIONS[request.metric];
  const daylightPeriod = signalType === 'light' ? request.daylightPeriod : '';
  const column = getValueColumn(request.metric);
  const sql = `
    SELECT zoom_level, grid_row, grid_column, carrier, network_type,
      ${column}_sum AS sum, ${column}_count AS count,
      ${column}_min AS min, ${column}_max AS max,
      sample_count, last_measured_at
    FROM fleet_heat_aggregates
    WHERE fleet_id = $8 AND signal_type = $9 AND daylight_period = $10`;
  const parameters = [fleetId, signalType, daylightPeriod];

  return runInSnapshot(pool, async transaction => {
    const { rows: filterValues } = await transaction.query<FilterValue>(
      `SELECT carrier, network_type AS "networkType" FROM fleet_heat_aggregates
       WHERE fleet_id = $1 AND zoom_level = 0 AND signal_type = 'cellular'`,
      [fleetId]
    );
    return queryHeat(
      transaction,
      { sql, parameters, filterValues, buildCells: buildHeatCells },
      request
    );
  });
}
