// The heat layer of one fleet.
import {
  getValueColumn,
  METRIC_DEFINITIONS,
  type FleetHeatRequest,
  type FleetReadingFilter,
  type HeatPage,
  type HeatPageRequest,
  type HeatRequestFilter,
  type HeatResult,
  type Metric,
} from '@wavetrail/shared';
import type { Pool } from 'pg';

import { runInSnapshot, type Transaction } from '../database/transaction';
import {
  HeatLayer,
  type HeatSource,
  type KeyedNetworkReport,
} from './HeatLayer';
import { queryPage, queryViewport } from './queryHeat';

/** Aggregates keep the reported code and name. HeatLayer resolves the carrier. */
const CARRIER_KEY = `carrier_code || ' ' || carrier`;

const REPORT_QUERY = `
  SELECT ${CARRIER_KEY} AS "carrierKey", carrier_code AS code, carrier AS name,
    network_type AS "networkType", network_type <> 'none' AS "isInService",
    sample_count::float8 AS "sampleCount"
  FROM fleet_heat_aggregates
  WHERE fleet_id = $1 AND zoom_level = 0 AND signal_type = 'cellular'`;

/** $6 to $9 are uploadedBy, surveyId, startDate and endDate. Each can be null. */
const READING_FILTER_CONDITION = `
  ($6::uuid IS NULL OR uploader_ids @> ARRAY[$6])
  AND ($7::uuid IS NULL OR upload_ids && ARRAY(
    SELECT id FROM fleet_uploads
    WHERE fleet_id = $3 AND survey_id = $7 AND ($6 IS NULL OR user_id = $6)
  ))
  AND ($8::date IS NULL OR measured_on >= $8)
  AND ($9::date IS NULL OR measured_on <= $9)`;

function buildAggregateQuery(table: string, metric: Metric): string {
  const column = getValueColumn(metric);
  return `
    SELECT zoom_level, grid_row, grid_column,
      ${CARRIER_KEY} AS carrier_key, network_type,
      ${column}_sum AS sum, ${column}_count AS count,
      ${column}_min AS min, ${column}_max AS max, sample_count,
      last_measured_at IS NOT NULL AS has_fresh_samples, last_measured_at
    FROM ${table}
    WHERE fleet_id = $3 AND signal_type = $4 AND daylight_period = $5`;
}

/** `unfilteredLayer` ignores the fields of FleetReadingFilter. */
async function openFleetLayers(
  transaction: Transaction,
  fleetId: string,
  filter: HeatRequestFilter & FleetReadingFilter
): Promise<{ layer: HeatLayer; unfilteredLayer: HeatLayer }> {
  const { metric, uploadedBy, surveyId, startDate, endDate } = filter;
  const { signalType } = METRIC_DEFINITIONS[metric];
  const daylightPeriod = signalType === 'light' ? filter.daylightPeriod : '';
  const parameters = [fleetId, signalType, daylightPeriod];
  const { rows: reports } = await transaction.query<KeyedNetworkReport>(
    REPORT_QUERY,
    [fleetId]
  );
  const createLayer = (source: HeatSource): HeatLayer =>
    new HeatLayer(transaction, source, reports, filter);

  const unfilteredLayer = createLayer({
    sql: buildAggregateQuery('fleet_heat_aggregates', metric),
    parameters,
    hasAllZoomLevels: true,
  });
  const readingFilterParameters = [uploadedBy, surveyId, startDate, endDate];
  if (readingFilterParameters.every(value => value === undefined)) {
    return { layer: unfilteredLayer, unfilteredLayer };
  }
  const layer = createLayer({
    sql: `${buildAggregateQuery('fleet_daily_aggregates', metric)}
      AND ${READING_FILTER_CONDITION}`,
    parameters: [...parameters, ...readingFilterParameters],
    hasAllZoomLevels: false,
  });
  return { layer, unfilteredLayer };
}

export function queryFleetHeat(
  pool: Pool,
  fleetId: string,
  request: FleetHeatRequest
): Promise<HeatResult> {
  return runInSnapshot(pool, async transaction => {
    const layers = await openFleetLayers(transaction, fleetId, request);
    return queryViewport(layers.layer, request, layers.unfilteredLayer);
  });
}

export function queryFleetHeatPage(
  pool: Pool,
  fleetId: string,
  request: HeatPageRequest
): Promise<HeatPage> {
  return runInSnapshot(pool, async transaction => {
    const { layer } = await openFleetLayers(transaction, fleetId, request);
    return queryPage(layer, request);
  });
}
