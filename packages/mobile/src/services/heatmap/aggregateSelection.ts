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

interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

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

function selectStoredAggregates(
  filter: AggregateFilter,
  zoomLevel: number,
  { minRow, maxRow, minColumn, maxColumn }: GridRange
): SqlFragment {
  const storedLevel = STORED_ZOOM_LEVELS.includes(zoomLevel)
    ? zoomLevel
    : FINEST_ZOOM_LEVEL;
  const shift = storedLevel - zoomLevel;
  const statistics = listStatistics([getValueColumn(filter.metric)]);
  // A list of rows makes SQLite seek the column range in each one.
  const rows = range(minRow << shift, (maxRow + 1) << shift);
  return {
    sql: `
      SELECT gridRow >> ${shift} AS gridRow, gridColumn >> ${shift} AS gridColumn,
        ${GROUP_KEYS}, ${statistics.map(({ name }) => name).join(',')}
      FROM heatAggregates
      WHERE ${buildKeyCondition(filter)} AND zoomLevel = ${storedLevel}
        AND gridRow IN ${JSON_LIST} AND gridColumn >= ? AND gridColumn < ?`,
    parameters: [
      JSON.stringify(rows),
      minColumn << shift,
      (maxColumn + 1) << shift,
    ],
  };
}

/** Selects the samples of the period or, without one, the pending samples. */
function selectSamples(
  filter: AggregateFilter,
  zoomLevel: number,
  { minRow, maxRow, minColumn, maxColumn }: GridRange
): SqlFragment {
  const { metric, startTimeMs } = filter;
  const condition: SqlFragment =
    startTimeMs === null
      ? { sql: `readingKey > ${AGGREGATED_READING_KEY}`, parameters: [] }
      : {
          sql: 'type = ? AND t >= ?',
          parameters: [METRIC_DEFINITIONS[metric].signalType, startTimeMs],
        };
  const columns = [getValueColumn(metric)];
  return {
    sql: `
      SELECT * FROM (${buildSampleSelection(zoomLevel, columns, condition.sql)})
      WHERE gridRow BETWEEN ? AND ? AND gridColumn BETWEEN ? AND ?
        AND ${buildKeyCondition(filter)}`,
    parameters: [...condition.parameters, minRow, maxRow, minColumn, maxColumn],
  };
}

/**
 * Returns a SELECT with the key columns of heatAggregates and the statistics of
 * `filter.metric`. Several of its rows can have the same key.
 */
export function selectAggregates(
  filter: AggregateFilter,
  zoomLevel: number,
  gridRange: GridRange
): SqlFragment {
  const samples = selectSamples(filter, zoomLevel, gridRange);
  const sql = buildSampleAggregation(samples.sql, [
    getValueColumn(filter.metric),
  ]);
  if (filter.startTimeMs !== null) {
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
  filter: AggregateFilter,
  zoomLevel: number,
  gridRange: GridRange
): SqlFragment {
  const sources = [selectSamples(filter, zoomLevel, gridRange)];
  if (filter.startTimeMs === null) {
    sources.push(selectStoredAggregates(filter, zoomLevel, gridRange));
  }
  const selections = sources.map(
    ({ sql }) => `SELECT gridRow, gridColumn FROM (${sql})`
  );
  return {
    sql: `SELECT DISTINCT * FROM (${selections.join(' UNION ALL ')})`,
    parameters: sources.flatMap(source => source.parameters),
  };
}
