// Reads the personal heat layer: from the stored aggregates, or for a limited
// period from that period's readings.
import {
  buildHeatCells,
  FINEST_ZOOM_LEVEL,
  getGridRanges,
  getPrimaryMetric,
  getValueColumn,
  MAX_HEAT_CELL_COUNT,
  METRIC_DEFINITIONS,
  NETWORK_TYPES,
  selectZoomLevel,
  type GridRange,
  type HeatAggregate,
  type HeatCell,
  type HeatResult,
  type NetworkType,
} from '@wavetrail/shared';
import { range as createSequence } from 'd3-array';

import type { HeatFilter, HeatQuery } from '../../models/heatQuery';
import type { SqlConnection, SqlValue } from '../../platform/Storage';
import { JSON_LIST } from '../database/sql';
import { buildReadingAggregation } from './heatSamples';

const FILTER_COLUMNS = ['carrier', 'networkType', 'daylightPeriod'] as const;

/** Matches the primary key of heatAggregates, except for the metric. */
const JOIN_CONDITION = [
  'signalType',
  'zoomLevel',
  'gridRow',
  'gridColumn',
  ...FILTER_COLUMNS,
]
  .map(column => `selected.${column} = base.${column}`)
  .join(' AND ');

interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

/** Returns a condition on heatAggregates, or for a period on readings. */
function buildRangeCondition(
  { metric, startTimeMs }: HeatFilter,
  zoomLevel: number,
  { minRow, maxRow, minColumn, maxColumn }: GridRange
): SqlFragment {
  const { signalType } = METRIC_DEFINITIONS[metric];
  if (startTimeMs === null) {
    // A list of rows makes SQLite seek the column range in each one.
    const rowList = JSON.stringify(createSequence(minRow, maxRow + 1));
    return {
      sql: `signalType = ? AND zoomLevel = ? AND gridRow IN ${JSON_LIST}
        AND gridColumn BETWEEN ? AND ?`,
      parameters: [signalType, zoomLevel, rowList, minColumn, maxColumn],
    };
  }
  const shift = FINEST_ZOOM_LEVEL - zoomLevel;
  return {
    sql: `type = ? AND t >= ? AND gridRow >> ${shift} BETWEEN ? AND ?
      AND gridColumn >> ${shift} BETWEEN ? AND ?`,
    parameters: [signalType, startTimeMs, minRow, maxRow, minColumn, maxColumn],
  };
}

function buildCondition(
  filter: HeatFilter,
  zoomLevel: number,
  gridRange: GridRange
): SqlFragment {
  const { sql, parameters } = buildRangeCondition(filter, zoomLevel, gridRange);
  const columns = FILTER_COLUMNS.filter(column => filter[column] !== null);
  return {
    sql: [sql, ...columns.map(column => `${column} = ?`)].join(' AND '),
    parameters: [...parameters, ...columns.map(column => filter[column])],
  };
}

/** Counts the cells in view, but not much beyond MAX_HEAT_CELL_COUNT. */
async function countStoredHeatCells(
  connection: SqlConnection,
  query: HeatQuery,
  zoomLevel: number
): Promise<number> {
  const shift = FINEST_ZOOM_LEVEL - zoomLevel;
  const gridCells =
    query.startTimeMs === null
      ? 'gridRow, gridColumn FROM heatAggregates'
      : `gridRow >> ${shift}, gridColumn >> ${shift} FROM readings`;
  let total = 0;
  for (const gridRange of getGridRanges(query.bounds, zoomLevel)) {
    const condition = buildCondition(query, zoomLevel, gridRange);
    const [{ cellCount }] = await connection.execute<{ cellCount: number }>(
      `SELECT count(*) AS cellCount FROM (
         SELECT DISTINCT ${gridCells} WHERE ${condition.sql} LIMIT ?
       )`,
      [...condition.parameters, MAX_HEAT_CELL_COUNT + 1]
    );
    total += cellCount;
  }
  return total;
}

/** The json_array of queryHeatCells. A key that does not apply is ''. */
type AggregateValues = [
  row: number,
  column: number,
  carrier: string,
  networkType: NetworkType | '',
  sum: number | null,
  count: number | null,
  min: number | null,
  max: number | null,
  sampleCount: number,
  lastMeasuredAt: number | null,
];

function parseAggregate(values: AggregateValues): HeatAggregate {
  return {
    row: values[0],
    column: values[1],
    carrier: values[2] || null,
    networkType: values[3] || null,
    sum: values[4] ?? 0,
    count: values[5] ?? 0,
    min: values[6],
    max: values[7],
    sampleCount: values[8],
    lastMeasuredAt: values[9],
  };
}

/** The aggregates are the rows of `table` that match `condition`. */
interface AggregateSource {
  withClause: string;
  table: string;
  condition: string;
}

function buildAggregateSource(
  { metric, startTimeMs }: HeatFilter,
  zoomLevel: number,
  condition: string
): AggregateSource {
  if (startTimeMs === null) {
    return { withClause: '', table: 'heatAggregates', condition };
  }
  const valueColumns = new Set([getValueColumn(metric), 'value'] as const);
  return {
    withClause: `WITH periodAggregates AS MATERIALIZED (
      ${buildReadingAggregation(zoomLevel, [...valueColumns], condition)}
    )`,
    table: 'periodAggregates',
    condition: 'TRUE',
  };
}

export async function queryHeatCells(
  connection: SqlConnection,
  filter: HeatFilter,
  zoomLevel: number,
  gridRange: GridRange
): Promise<HeatCell[]> {
  const { sql, parameters } = buildCondition(filter, zoomLevel, gridRange);
  const source = buildAggregateSource(filter, zoomLevel, sql);
  const { signalType } = METRIC_DEFINITIONS[filter.metric];
  // The primary metric counts every sample, so its rows are the join's base.
  // One JSON value crosses the native boundary faster than thousands of rows.
  const [{ aggregatesJson }] = await connection.execute<{
    aggregatesJson: string;
  }>(
    `${source.withClause}
     SELECT '[' || coalesce(group_concat(json_array(
       base.gridRow, base.gridColumn, base.carrier, base.networkType,
       selected.valueSum, selected.valueCount,
       selected.minValue, selected.maxValue,
       base.sampleCount, base.lastMeasuredAt
     )), '') || ']' AS aggregatesJson
     FROM (
       SELECT * FROM ${source.table} WHERE ${source.condition} AND metric = ?
     ) AS base
     LEFT JOIN ${source.table} AS selected
       ON ${JOIN_CONDITION} AND selected.metric = ?`,
    [...parameters, getPrimaryMetric(signalType), filter.metric]
  );
  return buildHeatCells(JSON.parse(aggregatesJson).map(parseAggregate));
}

export async function queryFilterValues(
  connection: SqlConnection
): Promise<Pick<HeatResult, 'carriers' | 'networkTypes'>> {
  const rows = await connection.execute<{
    carrier: string;
    networkType: string;
  }>(
    `SELECT DISTINCT carrier, networkType FROM heatAggregates
     WHERE signalType = 'cellular' AND zoomLevel = 0 ORDER BY carrier`
  );
  return {
    carriers: [...new Set(rows.map(row => row.carrier))].filter(
      carrier => carrier !== ''
    ),
    networkTypes: NETWORK_TYPES.filter(networkType =>
      rows.some(row => row.networkType === networkType)
    ),
  };
}

export async function queryPersonalHeat(
  connection: SqlConnection,
  query: HeatQuery
): Promise<HeatResult> {
  const zoomLevel = await selectZoomLevel(
    query.bounds,
    query.maxZoomLevel,
    level => countStoredHeatCells(connection, query, level)
  );
  const heatCells: HeatCell[] = [];
  for (const gridRange of getGridRanges(query.bounds, zoomLevel)) {
    heatCells.push(
      ...(await queryHeatCells(connection, query, zoomLevel, gridRange))
    );
  }
  return { zoomLevel, heatCells, ...(await queryFilterValues(connection)) };
}
