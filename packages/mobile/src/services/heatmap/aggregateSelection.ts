// Builds the SQL that selects the personal layer's aggregates in a grid range:
// the stored ones plus the pending readings, or the readings of a period.
import {
  FINEST_ZOOM_LEVEL,
  getValueColumn,
  METRIC_DEFINITIONS,
  type GridRange,
} from '@wavetrail/shared';
import { range } from 'd3-array';

import type { HeatFilter } from '../../models/heatQuery';
import type { SqlValue } from '../../platform/Storage';
import { JSON_LIST } from '../database/sql';
import { STORED_ZOOM_LEVELS } from './heatAggregates';
import {
  DAYLIGHT_PERIOD_KEYS,
  NETWORK_TYPE_KEYS,
  SIGNAL_TYPE_KEYS,
} from './heatKeys';
import {
  AGGREGATED_READING_KEY,
  buildSampleAggregation,
  buildSampleSelection,
  GROUP_KEYS,
  listStatistics,
} from './heatSamples';

export interface AggregateFilter extends Omit<HeatFilter, 'carrier'> {
  /** Null matches every carrier. */
  carrierKeys: number[] | null;
}

/** The stored aggregates, or the readings through one of their two indexes. */
export type AggregateSource = 'stored' | 'timeIndex' | 'gridIndex';

export interface AggregateSelection {
  filter: AggregateFilter;
  source: AggregateSource;
}

export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

/** A taller range is also so wide that seeking in each row saves nothing. */
const MAX_LISTED_ROW_COUNT = 2000;

/** Every key is an integer from the app's own tables, so none is bound. */
function buildKeyCondition(filter: AggregateFilter): string {
  const { metric, carrierKeys, networkType, daylightPeriod } = filter;
  return [
    `signalTypeKey = ${SIGNAL_TYPE_KEYS[METRIC_DEFINITIONS[metric].signalType]}`,
    carrierKeys && `carrierKey IN (${carrierKeys.join(',')})`,
    networkType && `networkTypeKey = ${NETWORK_TYPE_KEYS[networkType]}`,
    daylightPeriod &&
      `daylightPeriodKey = ${DAYLIGHT_PERIOD_KEYS[daylightPeriod]}`,
  ]
    .filter(condition => condition !== null)
    .join(' AND ');
}

/** Matches the rows of `table`, whose grid is `shift` levels finer than the range. */
export function buildGridCondition(
  table: 'readings' | 'heatAggregates',
  { minRow, maxRow, minColumn, maxColumn }: GridRange,
  shift: number
): SqlFragment {
  const [startRow, endRow] = [minRow << shift, (maxRow + 1) << shift];
  // A list of rows makes SQLite seek the column range in each one.
  const rows: SqlFragment =
    endRow - startRow <= MAX_LISTED_ROW_COUNT
      ? {
          sql: `IN ${JSON_LIST}`,
          parameters: [JSON.stringify(range(startRow, endRow))],
        }
      : { sql: 'BETWEEN ? AND ?', parameters: [startRow, endRow - 1] };
  return {
    sql: `${table}.gridRow ${rows.sql}
      AND ${table}.gridColumn >= ? AND ${table}.gridColumn < ?`,
    parameters: [
      ...rows.parameters,
      minColumn << shift,
      (maxColumn + 1) << shift,
    ],
  };
}

/** Returns the signal type and the two ends of the filter's period. */
export function getPeriodParameters(filter: AggregateFilter): SqlValue[] {
  return [
    METRIC_DEFINITIONS[filter.metric].signalType,
    filter.startTimeMs ?? Number.MIN_SAFE_INTEGER,
    filter.endTimeMs ?? Number.MAX_SAFE_INTEGER,
  ];
}

function selectStoredAggregates(
  filter: AggregateFilter,
  zoomLevel: number,
  gridRange: GridRange
): SqlFragment {
  const storedLevel = STORED_ZOOM_LEVELS.includes(zoomLevel)
    ? zoomLevel
    : FINEST_ZOOM_LEVEL;
  const shift = storedLevel - zoomLevel;
  const statistics = listStatistics([getValueColumn(filter.metric)]);
  const grid = buildGridCondition('heatAggregates', gridRange, shift);
  return {
    sql: `
      SELECT gridRow >> ${shift} AS gridRow, gridColumn >> ${shift} AS gridColumn,
        ${GROUP_KEYS}, ${statistics.map(({ name }) => name).join(',')}
      FROM heatAggregates
      WHERE ${buildKeyCondition(filter)} AND zoomLevel = ${storedLevel}
        AND ${grid.sql}`,
    parameters: grid.parameters,
  };
}

function buildReadingCondition(
  { filter, source }: AggregateSelection,
  zoomLevel: number,
  gridRange: GridRange
): SqlFragment {
  if (source === 'stored') {
    return { sql: `readingKey > ${AGGREGATED_READING_KEY}`, parameters: [] };
  }
  const parameters = getPeriodParameters(filter);
  if (source === 'timeIndex') {
    return { sql: 'type = ? AND t BETWEEN ? AND ?', parameters };
  }
  const grid = buildGridCondition(
    'readings',
    gridRange,
    FINEST_ZOOM_LEVEL - zoomLevel
  );
  // A unary plus keeps SQLite from using the index of that column.
  return {
    sql: `+type = ? AND +t BETWEEN ? AND ? AND ${grid.sql}`,
    parameters: [...parameters, ...grid.parameters],
  };
}

/** Returns rows of buildSampleSelection. For `stored`, only the pending ones. */
export function selectSamples(
  selection: AggregateSelection,
  zoomLevel: number,
  gridRange: GridRange
): SqlFragment {
  const { minRow, maxRow, minColumn, maxColumn } = gridRange;
  const condition = buildReadingCondition(selection, zoomLevel, gridRange);
  const columns = [getValueColumn(selection.filter.metric)];
  return {
    sql: `
      SELECT * FROM (${buildSampleSelection(zoomLevel, columns, condition.sql)})
      WHERE gridRow BETWEEN ? AND ? AND gridColumn BETWEEN ? AND ?
        AND ${buildKeyCondition(selection.filter)}`,
    parameters: [...condition.parameters, minRow, maxRow, minColumn, maxColumn],
  };
}

/**
 * Returns a SELECT with the key columns of heatAggregates and the statistics of
 * `filter.metric`. Several of its rows can have the same key.
 */
export function selectAggregates(
  selection: AggregateSelection,
  zoomLevel: number,
  gridRange: GridRange
): SqlFragment {
  const { filter, source } = selection;
  const samples = selectSamples(selection, zoomLevel, gridRange);
  const sql = buildSampleAggregation(samples.sql, [
    getValueColumn(filter.metric),
  ]);
  if (source !== 'stored') {
    return { sql, parameters: samples.parameters };
  }
  const stored = selectStoredAggregates(filter, zoomLevel, gridRange);
  return {
    sql: `${stored.sql} UNION ALL ${sql}`,
    parameters: [...stored.parameters, ...samples.parameters],
  };
}

/** Returns a SELECT of the distinct cells of selectAggregates, without grouping. */
export function selectGridCells(
  selection: AggregateSelection,
  zoomLevel: number,
  gridRange: GridRange
): SqlFragment {
  const parts = [selectSamples(selection, zoomLevel, gridRange)];
  if (selection.source === 'stored') {
    parts.push(selectStoredAggregates(selection.filter, zoomLevel, gridRange));
  }
  const selections = parts.map(
    ({ sql }) => `SELECT gridRow, gridColumn FROM (${sql})`
  );
  return {
    sql: `SELECT DISTINCT * FROM (${selections.join(' UNION ALL ')})`,
    parameters: parts.flatMap(part => part.parameters),
  };
}
