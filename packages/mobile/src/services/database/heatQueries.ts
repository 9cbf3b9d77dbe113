// Reads the personal heat layer: from the stored aggregates, or for a limited
// period from that period's readings.
import {
  buildHeatCells,
  FINEST_ZOOM_LEVEL,
  getGridRanges,
  getPrimaryMetric,
  MAX_HEAT_CELL_COUNT,
  METRIC_DEFINITIONS,
  NETWORK_TYPES,
  selectZoomLevel,
  type GridRange,
  type HeatAggregate,
  type HeatCell,
  type HeatResult,
} from '@wavetrail/shared';
import { range as createSequence } from 'd3-array';

import type { HeatFilter, HeatQuery } from '../../models/heatQuery';
import type { SqlConnection, SqlValue } from '../../platform/Storage';
import { buildReadingAggregation } from './heatSamples';
import { JSON_LIST } from './sql';

interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

/** Returns the FROM and WHERE clauses for the aggregates in `gridRange`. */
function buildRangeSource(
  { metric, startTimeMs }: HeatFilter,
  zoomLevel: number,
  { minRow, maxRow, minColumn, maxColumn }: GridRange
): SqlFragment {
  const { signalType } = METRIC_DEFINITIONS[metric];
  const primaryMetric = getPrimaryMetric(signalType);
  if (startTimeMs === null) {
    // A list of rows makes SQLite seek the column range in each one.
    const rowList = JSON.stringify(createSequence(minRow, maxRow + 1));
    return {
      sql: `FROM heatAggregates
        WHERE signalType = ? AND zoomLevel = ? AND gridRow IN ${JSON_LIST}
          AND gridColumn BETWEEN ? AND ? AND metric IN (?, ?)`,
      parameters: [
        signalType,
        zoomLevel,
        rowList,
        minColumn,
        maxColumn,
        metric,
        primaryMetric,
      ],
    };
  }
  const shift = FINEST_ZOOM_LEVEL - zoomLevel;
  const aggregation = buildReadingAggregation(
    zoomLevel,
    [...new Set([metric, primaryMetric])],
    `type = ? AND t >= ? AND gridRow >> ${shift} BETWEEN ? AND ?
      AND gridColumn >> ${shift} BETWEEN ? AND ?`
  );
  return {
    sql: `FROM (${aggregation}) WHERE TRUE`,
    parameters: [signalType, startTimeMs, minRow, maxRow, minColumn, maxColumn],
  };
}

function buildFilteredSource(
  filter: HeatFilter,
  zoomLevel: number,
  gridRange: GridRange
): SqlFragment {
  const source = buildRangeSource(filter, zoomLevel, gridRange);
  const columns = (
    ['carrier', 'networkType', 'daylightPeriod'] as const
  ).filter(column => filter[column] !== null);
  return {
    sql: [source.sql, ...columns.map(column => `${column} = ?`)].join(' AND '),
    parameters: [
      ...source.parameters,
      ...columns.map(column => filter[column]),
    ],
  };
}

/** Counts the cells in view, but not much beyond MAX_HEAT_CELL_COUNT. */
async function countStoredCells(
  connection: SqlConnection,
  query: HeatQuery,
  zoomLevel: number
): Promise<number> {
  let total = 0;
  for (const gridRange of getGridRanges(query.bounds, zoomLevel)) {
    const source = buildFilteredSource(query, zoomLevel, gridRange);
    const [{ cellCount }] = await connection.execute<{ cellCount: number }>(
      `SELECT count(*) AS cellCount FROM (
         SELECT DISTINCT gridRow, gridColumn ${source.sql} LIMIT ?
       )`,
      [...source.parameters, MAX_HEAT_CELL_COUNT + 1]
    );
    total += cellCount;
  }
  return total;
}

export async function queryHeatCells(
  connection: SqlConnection,
  filter: HeatFilter,
  zoomLevel: number,
  gridRange: GridRange
): Promise<HeatCell[]> {
  const source = buildFilteredSource(filter, zoomLevel, gridRange);
  // One JSON value crosses the native boundary faster than thousands of rows.
  const [{ aggregatesJson }] = await connection.execute<{
    aggregatesJson: string;
  }>(
    `SELECT json_group_array(json_object(
       'row', gridRow, 'column', gridColumn,
       'carrier', nullif(carrier, ''), 'networkType', nullif(networkType, ''),
       'sum', valueSum, 'count', coalesce(valueCount, 0),
       'min', minValue, 'max', maxValue,
       'sampleCount', sampleCount, 'lastMeasuredAt', lastMeasuredAt
     )) AS aggregatesJson
     FROM (
       SELECT gridRow, gridColumn, carrier, networkType,
         total(valueSum) FILTER (WHERE metric = ?1) AS valueSum,
         sum(valueCount) FILTER (WHERE metric = ?1) AS valueCount,
         min(minValue) FILTER (WHERE metric = ?1) AS minValue,
         max(maxValue) FILTER (WHERE metric = ?1) AS maxValue,
         max(sampleCount) AS sampleCount,
         max(lastMeasuredAt) AS lastMeasuredAt
       ${source.sql}
       GROUP BY gridRow, gridColumn, carrier, networkType
     )`,
    [filter.metric, ...source.parameters]
  );
  const aggregates: HeatAggregate[] = JSON.parse(aggregatesJson);
  return buildHeatCells(aggregates);
}

async function queryFilterValues(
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
    level => countStoredCells(connection, query, level)
  );
  const heatCells: HeatCell[] = [];
  for (const gridRange of getGridRanges(query.bounds, zoomLevel)) {
    heatCells.push(
      ...(await queryHeatCells(connection, query, zoomLevel, gridRange))
    );
  }
  return { zoomLevel, heatCells, ...(await queryFilterValues(connection)) };
}
