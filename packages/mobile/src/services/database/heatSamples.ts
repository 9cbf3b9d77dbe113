// The one definition of what readings contribute to the heatmap.
import {
  FINEST_ZOOM_LEVEL,
  METRIC_DEFINITIONS,
  type Metric,
} from '@wavetrail/shared';

import { USABLE_READING_STATUSES } from '../../models/reading';

const IS_USABLE = `readingStatus IN ('${USABLE_READING_STATUSES.join("','")}')`;

/** Returns SQL for a reading's value of the metric that `metricSql` names. */
export function buildMetricValue(metricSql: string): string {
  return `CASE ${metricSql}
    WHEN 'rsrp' THEN rsrp
    WHEN 'rsrq' THEN rsrq
    WHEN 'rssi' THEN rssi
    WHEN 'sinr' THEN sinr
    ELSE value
  END`;
}

/**
 * Returns a SELECT with the columns of heatAggregates, computed at `zoomLevel`
 * from the readings that match `condition`.
 *
 * Every cellular reading is a sample of `signalStrength`, even when it is stale
 * or had no service, so that metric's sampleCount is the base of all shares.
 */
export function buildReadingAggregation(
  zoomLevel: number,
  metrics: readonly Metric[],
  condition: string
): string {
  const shift = FINEST_ZOOM_LEVEL - zoomLevel;
  const metricRows = metrics.map(
    metric => `('${metric}', '${METRIC_DEFINITIONS[metric].signalType}')`
  );
  return `
    WITH
      metrics (metric, signalType) AS (VALUES ${metricRows.join(',')}),
      samples AS (
        SELECT
          signalType,
          gridRow >> ${shift} AS gridRow,
          gridColumn >> ${shift} AS gridColumn,
          coalesce(carrier, '') AS carrier,
          coalesce(networkType, '') AS networkType,
          coalesce(daylightPeriod, '') AS daylightPeriod,
          metric,
          CASE WHEN ${IS_USABLE} THEN ${buildMetricValue('metric')} END
            AS metricValue,
          CASE WHEN ${IS_USABLE} THEN t END AS measuredAt
        FROM readings CROSS JOIN metrics ON signalType = type
        WHERE ${condition}
      )
    SELECT
      signalType, ${zoomLevel} AS zoomLevel, gridRow, gridColumn,
      carrier, networkType, daylightPeriod, metric,
      total(metricValue) AS valueSum,
      count(metricValue) AS valueCount,
      min(metricValue) AS minValue,
      max(metricValue) AS maxValue,
      count(*) AS sampleCount,
      max(measuredAt) AS lastMeasuredAt
    FROM samples
    WHERE metricValue IS NOT NULL OR metric = 'signalStrength'
    GROUP BY gridRow, gridColumn, carrier, networkType, daylightPeriod, metric`;
}
