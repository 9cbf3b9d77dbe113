// The one definition of what a reading contributes to a heatmap, on every
// layer: as a function, and as SQL for readings that a database aggregates.
import { METRICS, type Metric } from './metrics';
import type { NetworkType, SignalType } from './signalTypes';

/** `value` holds the primary metric of the reading's signal type. */
const VALUE_COLUMNS_BY_METRIC = {
  rsrp: 'rsrp',
  rsrq: 'rsrq',
  rssi: 'rssi',
  sinr: 'sinr',
  signalStrength: 'value',
  wifi: 'value',
  ble: 'value',
  sound: 'value',
  light: 'value',
} as const satisfies Record<Metric, string>;

export type ValueColumn = (typeof VALUE_COLUMNS_BY_METRIC)[Metric];

/** Returns the column of a table of readings that holds `metric`. */
export function getValueColumn(metric: Metric): ValueColumn {
  return VALUE_COLUMNS_BY_METRIC[metric];
}

export const VALUE_COLUMNS: readonly ValueColumn[] = [
  ...new Set(METRICS.map(getValueColumn)),
];

/** Has no key for a metric that the reading lacks. */
export type MetricValues = Partial<Record<Metric, number>>;

interface SampledReading {
  signalType: SignalType;
  networkType: NetworkType | null;
  /** False if the values are stale or otherwise unreliable. */
  isUsable: boolean;
  values: MetricValues;
}

/** Every sample adds 1 to the `sampleCount` of its heat cell. */
export interface HeatSample {
  /** Each value enters the sum, count, minimum and maximum of its metric. */
  values: MetricValues;
  /** False for a stale sample, which does not advance `lastMeasuredAt`. */
  isMeasured: boolean;
}

/**
 * Returns null if the reading contributes nothing. A cellular reading is a
 * sample even without a value, because it counts in the network type shares.
 */
export function createHeatSample(reading: SampledReading): HeatSample | null {
  const hasNoService = reading.networkType === 'none';
  const values = reading.isUsable && !hasNoService ? reading.values : {};
  const isSample =
    reading.signalType === 'cellular' || Object.keys(values).length > 0;
  return isSample
    ? { values, isMeasured: reading.isUsable || hasNoService }
    : null;
}

interface HeatSampleSql {
  /** The condition under which createHeatSample does not return null. */
  isSample: string;
  isMeasured: string;
  getValue(column: ValueColumn): string;
}

/**
 * Returns createHeatSample as SQLite and PostgreSQL expressions, for a table
 * that has VALUE_COLUMNS. Each argument is an SQL expression for that field.
 */
export function buildHeatSampleSql({
  signalType,
  networkType,
  isUsable,
}: Record<Exclude<keyof SampledReading, 'values'>, string>): HeatSampleSql {
  const hasNoService = `coalesce(${networkType}, '') = 'none'`;
  const keepsValues = `(${isUsable}) AND NOT ${hasNoService}`;
  const hasValue = `coalesce(${VALUE_COLUMNS.join(', ')}) IS NOT NULL`;
  return {
    isSample: `(${signalType} = 'cellular' OR ${keepsValues} AND ${hasValue})`,
    isMeasured: `((${isUsable}) OR ${hasNoService})`,
    getValue: column => `CASE WHEN ${keepsValues} THEN ${column} END`,
  };
}
