// Answers a heat request from the stored aggregates of one layer.
import {
  getGridRanges,
  MAX_HEAT_CELL_COUNT,
  NETWORK_TYPES,
  selectZoomLevel,
  type HeatAggregate,
  type HeatCell,
  type HeatRequest,
  type HeatResult,
} from '@wavetrail/shared';
import type { QueryResultRow } from 'pg';

import type { Transaction } from '../database/transaction';

export interface FilterValue {
  carrier: string;
  networkType: string;
}

interface HeatLayer {
  /**
   * A SELECT with the columns zoom_level, grid_row, grid_column, carrier,
   * network_type, sum, count, min, max, sample_count and last_measured_at.
   * The first five identify a row.
   */
  sql: string;
  /** The values of $8 and above in `sql`. */
  parameters: unknown[];
  /** Every cellular carrier and network type in the layer, in view or not. */
  filterValues: FilterValue[];
  buildCells(aggregates: HeatAggregate[]): HeatCell[];
}

/** Counts the cells in view, but not much beyond MAX_HEAT_CELL_COUNT. */
const CELL_COUNT_QUERY = `
  SELECT count(*)::integer FROM (
    SELECT DISTINCT grid_row, grid_column FROM viewport
    LIMIT ${MAX_HEAT_CELL_COUNT + 1}
  ) AS cells`;

/**
 * Returns one JSON array for each field. pg decodes a result field by field,
 * which for thousands of rows costs several times as much as JSON.parse.
 */
const AGGREGATE_QUERY = `
  SELECT json_agg(grid_row) AS "row", json_agg(grid_column) AS "column",
    json_agg(nullif(carrier, '')) AS carrier,
    json_agg(nullif(network_type, '')) AS "networkType",
    json_agg(sum) AS sum, json_agg(count) AS count,
    json_agg(min) AS min, json_agg(max) AS max,
    json_agg(sample_count) AS "sampleCount",
    json_agg((date_part('epoch', last_measured_at) * 1000)::bigint)
      AS "lastMeasuredAt"
  FROM (
    SELECT * FROM viewport ORDER BY grid_row, grid_column, carrier, network_type
  ) AS aggregates
  HAVING count(*) > 0`;

type AggregateArrays = {
  [Field in keyof HeatAggregate]: HeatAggregate[Field][];
};

function transposeArrays(arrays: AggregateArrays): HeatAggregate[] {
  return arrays.row.map((row, index) => ({
    row,
    column: arrays.column[index],
    carrier: arrays.carrier[index],
    networkType: arrays.networkType[index],
    sum: arrays.sum[index],
    count: arrays.count[index],
    min: arrays.min[index],
    max: arrays.max[index],
    sampleCount: arrays.sampleCount[index],
    lastMeasuredAt: arrays.lastMeasuredAt[index],
  }));
}

export async function queryHeat(
  transaction: Transaction,
  { sql, parameters, filterValues, buildCells }: HeatLayer,
  { bbox, maxZoomLevel, carrier, networkType }: HeatRequest
): Promise<HeatResult> {
  async function queryViewport<Row extends QueryResultRow>(
    query: string,
    zoomLevel: number
  ): Promise<Row[]> {
    const rows: Row[] = [];
    for (const range of getGridRanges(bbox, zoomLevel)) {
      const result = await transaction.query<Row>(
        `WITH viewport AS (
           SELECT * FROM (${sql}) AS layer
           WHERE zoom_level = $1
             AND grid_row BETWEEN $2 AND $3 AND grid_column BETWEEN $4 AND $5
             AND ($6::text IS NULL OR carrier = $6)
             AND ($7::text IS NULL OR network_type = $7)
         ) ${query}`,
        [
          zoomLevel,
          range.minRow,
          range.maxRow,
          range.minColumn,
          range.maxColumn,
          carrier,
          networkType,
          ...parameters,
        ]
      );
      rows.push(...result.rows);
    }
    return rows;
  }

  const zoomLevel = await selectZoomLevel(bbox, maxZoomLevel, async level => {
    const rows = await queryViewport<{ count: number }>(
      CELL_COUNT_QUERY,
      level
    );
    return rows.reduce((total, { count }) => total + count, 0);
  });
  const aggregateArrays = await queryViewport<AggregateArrays>(
    AGGREGATE_QUERY,
    zoomLevel
  );
  const carriers = new Set(filterValues.map(value => value.carrier));
  return {
    zoomLevel,
    heatCells: buildCells(aggregateArrays.flatMap(transposeArrays)),
    carriers: [...carriers].filter(name => name !== '').sort(),
    networkTypes: NETWORK_TYPES.filter(type =>
      filterValues.some(value => value.networkType === type)
    ),
  };
}
