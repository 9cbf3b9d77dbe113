// The SQL that computes the columns of heatAggregates, from readings or from
// other aggregates.
import {
  buildHeatSampleSql,
  FINEST_ZOOM_LEVEL,
  type ValueColumn,
} from '@wavetrail/shared';

import { USABLE_READING_STATUSES } from '../../models/reading';
import {
  buildKeyExpression,
  DAYLIGHT_PERIOD_KEYS,
  NETWORK_TYPE_KEYS,
  SIGNAL_TYPE_KEYS,
} from './heatKeys';

/** heatAggregates holds exactly the readings whose key is at most this. */
export const AGGREGATED_READING_KEY =
  '(SELECT aggregatedReadingKey FROM storageState)';

/** The key columns that separate the aggregates within one heat cell. */
export const GROUP_KEYS =
  'signalTypeKey, carrierKey, networkTypeKey, daylightPeriodKey';

const GROUP_KEYS_OF_READING = `
  ${buildKeyExpression('type', SIGNAL_TYPE_KEYS)} AS signalTypeKey,
  coalesce(carrierKey, 0) AS carrierKey,
  ${buildKeyExpression('networkType', NETWORK_TYPE_KEYS)} AS networkTypeKey,
  ${buildKeyExpression('daylightPeriod', DAYLIGHT_PERIOD_KEYS)}
    AS daylightPeriodKey`;

const HEAT_SAMPLE_SQL = buildHeatSampleSql({
  // The unary plus keeps SQLite from scanning readingsByTime for this term.
  signalType: '+type',
  networkType: 'networkType',
  isUsable: `readingStatus IN ('${USABLE_READING_STATUSES.join("','")}')`,
});

export interface Statistic {
  name: string;
  /** Computes the statistic from samples. */
  expression: string;
  /** Combines the statistic across aggregates. */
  combiner: 'sum' | 'min' | 'max';
}

export function listStatistics(columns: readonly ValueColumn[]): Statistic[] {
  return [
    { name: 'sampleCount', expression: 'count(*)', combiner: 'sum' },
    { name: 'lastMeasuredAt', expression: 'max(measuredAt)', combiner: 'max' },
    ...columns.flatMap((column): Statistic[] => [
      { name: `${column}Sum`, expression: `total(${column})`, combiner: 'sum' },
      {
        name: `${column}Count`,
        expression: `count(${column})`,
        combiner: 'sum',
      },
      { name: `${column}Min`, expression: `min(${column})`, combiner: 'min' },
      { name: `${column}Max`, expression: `max(${column})`, combiner: 'max' },
    ]),
  ];
}

/**
 * Returns a SELECT with one row for each reading that matches `condition` and
 * is a heat sample, not a copy. `gridRow` and `gridColumn` are at `zoomLevel`.
 */
export function buildSampleSelection(
  zoomLevel: number,
  columns: readonly ValueColumn[],
  condition: string
): string {
  const { isSample, isMeasured, getValue } = HEAT_SAMPLE_SQL;
  const shift = FINEST_ZOOM_LEVEL - zoomLevel;
  return `
    SELECT readingKey, t,
      gridRow >> ${shift} AS gridRow, gridColumn >> ${shift} AS gridColumn,
      ${GROUP_KEYS_OF_READING}, iif(${isMeasured}, t, NULL) AS measuredAt,
      ${columns.map(column => `${getValue(column)} AS ${column}`).join(',')}
    FROM readings LEFT JOIN reportedCarriers USING (mcc, mnc, carrier)
    WHERE ${condition} AND originalId IS NULL AND ${isSample}`;
}

/** Groups the rows of buildSampleSelection into aggregates. */
export function buildSampleAggregation(
  sampleSelection: string,
  columns: readonly ValueColumn[]
): string {
  const statistics = listStatistics(columns).map(
    ({ name, expression }) => `${expression} AS ${name}`
  );
  return `
    SELECT gridRow, gridColumn, ${GROUP_KEYS}, ${statistics.join(',')}
    FROM (${sampleSelection}) GROUP BY gridRow, gridColumn, ${GROUP_KEYS}`;
}
