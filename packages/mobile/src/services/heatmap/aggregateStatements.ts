// Builds the SQL statements that write heat aggregates.
import { FINEST_ZOOM_LEVEL, VALUE_COLUMNS } from '@wavetrail/shared';

import {
  buildSampleAggregation,
  buildSampleSelection,
  GROUP_KEYS,
  listStatistics,
  type Statistic,
} from './heatSamples';

const STATISTICS = listStatistics(VALUE_COLUMNS);

const AGGREGATE_COLUMNS = `zoomLevel, gridRow, gridColumn, ${GROUP_KEYS},
  ${STATISTICS.map(({ name }) => name).join(',')}`;

const COMBINED_STATISTICS = STATISTICS.map(
  ({ name, combiner }) => `${combiner}(${name})`
).join(',');

/** Inserts the finest aggregates of the readings that match `condition`. */
export function buildFinestInsert(table: string, condition: string): string {
  const samples = buildSampleSelection(
    FINEST_ZOOM_LEVEL,
    VALUE_COLUMNS,
    condition
  );
  return `
    INSERT INTO ${table} (${AGGREGATE_COLUMNS})
    SELECT ${FINEST_ZOOM_LEVEL}, *
    FROM (${buildSampleAggregation(samples, VALUE_COLUMNS)})`;
}

/** Inserts the aggregates at `parentLevel` of the rows at `childLevel`. */
export function buildParentInsert(
  table: string,
  childLevel: number,
  parentLevel: number,
  condition: string = 'TRUE'
): string {
  const shift = childLevel - parentLevel;
  const groups = `gridRow >> ${shift}, gridColumn >> ${shift}, ${GROUP_KEYS}`;
  return `
    INSERT INTO ${table} (${AGGREGATE_COLUMNS})
    SELECT ${parentLevel}, ${groups}, ${COMBINED_STATISTICS} FROM ${table}
    WHERE zoomLevel = ${childLevel} AND ${condition} GROUP BY ${groups}`;
}

function buildAssignment({ name, combiner }: Statistic): string {
  const operands = `${name}, excluded.${name}`;
  // The scalar min and max return null if either argument is null.
  return combiner === 'sum'
    ? `${name} = ${name} + excluded.${name}`
    : `${name} = coalesce(${combiner}(${operands}), ${operands})`;
}

/** Adds the rows of `sourceTable` to those of heatAggregates. */
export function buildAggregateUpsert(sourceTable: string): string {
  return `
    INSERT INTO heatAggregates SELECT * FROM ${sourceTable} WHERE TRUE
    ON CONFLICT DO UPDATE SET ${STATISTICS.map(buildAssignment).join(',')}`;
}
