// The one definition of what readings contribute to the heatmap.
import { FINEST_ZOOM_LEVEL, type ValueColumn } from '@wavetrail/shared';

import { USABLE_READING_STATUSES } from '../../models/reading';

const IS_USABLE = `readingStatus IN ('${USABLE_READING_STATUSES.join("','")}')`;

function buildColumnTotals(column: ValueColumn): string {
  return `total(${column}) AS ${column}Sum, count(${column}) AS ${column}Count,
    min(${column}) AS ${column}Min, max(${column}) AS ${column}Max,
    max(t) FILTER (WHERE ${column} IS NOT NULL) AS ${column}MeasuredAt`;
}

/**
 * Every cellular reading is a sample of `signalStrength`, even when it is stale
 * or had no service, so that metric's sampleCount is the base of all shares.
 */
function buildMetricRows(column: ValueColumn, zoomLevel: number): string {
  const isSignalStrength = column === 'value' ? "type = 'cellular'" : 'FALSE';
  const otherMetric = column === 'value' ? 'type' : `'${column}'`;
  return `
    SELECT
      type AS signalType, ${zoomLevel} AS zoomLevel, gridRow, gridColumn,
      coalesce(carrier, '') AS carrier,
      coalesce(networkType, '') AS networkType,
      coalesce(daylightPeriod, '') AS daylightPeriod,
      iif(${isSignalStrength}, 'signalStrength', ${otherMetric}) AS metric,
      ${column}Sum AS valueSum, ${column}Count AS valueCount,
      ${column}Min AS minValue, ${column}Max AS maxValue,
      iif(${isSignalStrength}, readingCount, ${column}Count) AS sampleCount,
      iif(${isSignalStrength}, measuredAt, ${column}MeasuredAt) AS lastMeasuredAt
    FROM totals WHERE ${column}Count > 0 OR ${isSignalStrength}`;
}

/**
 * Returns a SELECT with the columns of heatAggregates, computed at `zoomLevel`
 * from `columns` of the readings that match `condition`.
 */
export function buildReadingAggregation(
  zoomLevel: number,
  columns: readonly ValueColumn[],
  condition: string
): string {
  const shift = FINEST_ZOOM_LEVEL - zoomLevel;
  const usableValues = columns.map(
    column => `iif(${IS_USABLE}, ${column}, NULL) AS ${column}`
  );
  return `
    WITH
      samples AS (
        SELECT
          gridRow >> ${shift} AS gridRow, gridColumn >> ${shift} AS gridColumn,
          type, carrier, networkType, daylightPeriod,
          iif(${IS_USABLE}, t, NULL) AS t, ${usableValues.join(',')}
        FROM readings WHERE ${condition}
      ),
      totals AS (
        SELECT gridRow, gridColumn, type, carrier, networkType, daylightPeriod,
          count(*) AS readingCount, max(t) AS measuredAt,
          ${columns.map(buildColumnTotals).join(',')}
        FROM samples
        GROUP BY gridRow, gridColumn, type, carrier, networkType, daylightPeriod
      )
    ${columns.map(column => buildMetricRows(column, zoomLevel)).join(' UNION ALL ')}`;
}
