// The dimensions and statistics of a fleet's aggregates, as SQL fragments.
import { buildHeatSampleSql, VALUE_COLUMNS } from '@wavetrail/shared';

interface StatisticColumn {
  name: string;
  /** Computes the column from rows of fleet_readings. */
  expression: string;
  /** Combines the column across rows of fleet_heat_aggregates. */
  combiner: 'sum' | 'min' | 'max';
}

export const DIMENSIONS =
  'signal_type, carrier, carrier_code, network_type, daylight_period';

/** Phones upload a stale reading without its values, so stored values all count. */
const HEAT_SAMPLE_SQL = buildHeatSampleSql({
  signalType: 'signal_type',
  networkType: 'network_type',
  isUsable: `is_out_of_range OR coalesce(${VALUE_COLUMNS.join()}) IS NOT NULL`,
});

export const IS_SAMPLE = HEAT_SAMPLE_SQL.isSample;

const STATISTIC_COLUMNS: StatisticColumn[] = [
  { name: 'sample_count', expression: 'count(*)', combiner: 'sum' },
  {
    name: 'last_measured_at',
    expression: `max(t) FILTER (WHERE ${HEAT_SAMPLE_SQL.isMeasured})`,
    combiner: 'max',
  },
  ...VALUE_COLUMNS.flatMap((column): StatisticColumn[] => [
    {
      name: `${column}_sum`,
      expression: `coalesce(sum(${column}), 0)`,
      combiner: 'sum',
    },
    {
      name: `${column}_count`,
      expression: `count(${column})`,
      combiner: 'sum',
    },
    { name: `${column}_min`, expression: `min(${column})`, combiner: 'min' },
    { name: `${column}_max`, expression: `max(${column})`, combiner: 'max' },
  ]),
];

function formatColumns(format: (column: StatisticColumn) => string): string {
  return STATISTIC_COLUMNS.map(format).join(', ');
}

export const STATISTIC_NAMES = formatColumns(({ name }) => name);

export const STATISTICS_OF_READINGS = formatColumns(
  ({ name, expression }) => `${expression} AS ${name}`
);

export const STATISTICS_OF_AGGREGATES = formatColumns(
  ({ name, combiner }) => `${combiner}(${name}) AS ${name}`
);

/** The SET list that merges the row `excluded` into the row `stored`. */
export const STATISTIC_ASSIGNMENTS = formatColumns(({ name, combiner }) => {
  const expressions = {
    sum: `stored.${name} + excluded.${name}`,
    min: `least(stored.${name}, excluded.${name})`,
    max: `greatest(stored.${name}, excluded.${name})`,
  };
  return `${name} = ${expressions[combiner]}`;
});
