// Reads heat cells from the stored aggregates of the community or of a fleet.
import {
  buildHeatCells,
  CarrierDirectory,
  DAY_DURATION_MS,
  GEOHASH_ZOOM_LEVEL,
  listFilterValues,
  matchesCarrierParameter,
  type GridCell,
  type GridRange,
  type HeatAggregate,
  type HeatRequestFilter,
  type HeatResult,
  type NetworkReport,
} from '@wavetrail/shared';
import type { QueryResultRow } from 'pg';

import type { Transaction } from '../database/transaction';

export interface KeyedNetworkReport extends NetworkReport {
  /** The carrier_key of the aggregates that have this code and name. */
  carrierKey: string;
}

export interface HeatSource {
  /**
   * A SELECT with the columns zoom_level, grid_row, grid_column, carrier_key,
   * network_type, sum, count, min, max, sample_count, has_fresh_samples and
   * last_measured_at.
   */
  sql: string;
  /** The values of $3 and above in `sql`. */
  parameters: unknown[];
  /** If false, `sql` has only level 17, and its rows still need to be summed. */
  hasAllZoomLevels: boolean;
}

/** The grid cells that meet every given limit. They are ordered row by row. */
export interface GridSelection {
  zoomLevel: number;
  range?: GridRange;
  previousCell?: GridCell;
  lastCell?: GridCell;
}

const SUMMED_SELECTION = `(
  SELECT grid_row, grid_column, carrier_key, network_type,
    sum(sum) AS sum, sum(count) AS count, min(min) AS min, max(max) AS max,
    sum(sample_count) AS sample_count,
    bool_or(has_fresh_samples) AS has_fresh_samples,
    max(last_measured_at) AS last_measured_at
  FROM selection GROUP BY grid_row, grid_column, carrier_key, network_type
) AS sums`;

/**
 * One JSON array for each field. pg decodes a result field by field, which for
 * thousands of rows costs several times as much as JSON.parse.
 */
const AGGREGATE_ARRAYS = `
  json_agg(grid_row) AS "row", json_agg(grid_column) AS "column",
  json_agg(carrier_key) AS "carrierKey",
  json_agg(nullif(network_type, '')) AS "networkType",
  json_agg(sum) AS sum, json_agg(count) AS count,
  json_agg(min) AS min, json_agg(max) AS max,
  json_agg(sample_count) AS "sampleCount",
  json_agg(has_fresh_samples) AS "hasFreshSamples",
  json_agg(
    floor(date_part('epoch', last_measured_at) * 1000 / ${DAY_DURATION_MS})::integer
  ) AS "lastMeasuredDay"`;

type AggregateArrays = {
  [
    Field in Exclude<keyof HeatAggregate, 'carrier' | 'lastMeasuredAt'>
  ]: HeatAggregate[Field][];
} & {
  carrierKey: string[];
  /** UTC days since the epoch. No finer time leaves the database. */
  lastMeasuredDay: (number | null)[];
};

/** An index can order and seek a plain column, but not `column >> 0`. */
function shiftColumn(column: string, shift: number): string {
  return shift === 0 ? column : `${column} >> ${shift}`;
}

/** The stored grid is `shift` levels finer than the selected one. */
function buildGridCondition(
  { zoomLevel, range, previousCell, lastCell }: GridSelection,
  shift: number
): string {
  const position = `(${shiftColumn('grid_row', shift)}, ${shiftColumn('grid_column', shift)})`;
  const conditions = [`zoom_level = ${zoomLevel + shift}`];
  if (range) {
    conditions.push(
      `grid_row >= ${range.minRow << shift}`,
      `grid_row < ${(range.maxRow + 1) << shift}`,
      `grid_column >= ${range.minColumn << shift}`,
      `grid_column < ${(range.maxColumn + 1) << shift}`
    );
  }
  if (previousCell) {
    conditions.push(
      `${position} > (${previousCell.row}, ${previousCell.column})`
    );
  }
  if (lastCell) {
    // A row comparison alone does not end the index scan.
    conditions.push(
      `grid_row < ${(lastCell.row + 1) << shift}`,
      `${position} <= (${lastCell.row}, ${lastCell.column})`
    );
  }
  return conditions.join(' AND ');
}

export class HeatLayer {
  private readonly directory: CarrierDirectory;
  /** The values of all placeholders: carrier keys, network type, the source's. */
  private readonly parameters: unknown[];
  private readonly includeOutages: boolean;

  constructor(
    private readonly transaction: Transaction,
    private readonly source: HeatSource,
    /** Every cellular carrier and network type in the layer, in view or not. */
    private readonly reports: KeyedNetworkReport[],
    { carrier, networkType, includeOutages }: HeatRequestFilter
  ) {
    this.includeOutages = includeOutages;
    this.directory = new CarrierDirectory(reports);
    const carrierKeys =
      carrier === undefined
        ? null
        : reports
            .filter(report =>
              matchesCarrierParameter(this.directory, carrier, report)
            )
            .map(report => report.carrierKey);
    this.parameters = [carrierKeys, networkType, ...source.parameters];
  }

  /** Counts the selected grid cells that have samples, up to `maxCount`. */
  async countGridCells(
    selection: GridSelection,
    maxCount?: number
  ): Promise<number> {
    const [{ count }] = await this.querySelection<{ count: number }>(
      selection,
      `SELECT count(*)::integer FROM (
         SELECT DISTINCT grid_row, grid_column FROM selection
         LIMIT ${maxCount ?? 'ALL'}
       ) AS cells`
    );
    return count;
  }

  /** Returns the first `maxCount` selected grid cells that have samples. */
  listGridCells(
    selection: GridSelection,
    maxCount: number
  ): Promise<GridCell[]> {
    return this.querySelection<GridCell>(
      selection,
      `SELECT DISTINCT grid_row AS "row", grid_column AS "column"
       FROM selection ORDER BY "row", "column" LIMIT ${maxCount}`
    );
  }

  /** All of `selections` have the same zoom level. */
  async readHeat(selections: GridSelection[]): Promise<HeatResult> {
    let aggregates: HeatAggregate[] = [];
    for (const selection of selections) {
      aggregates = aggregates.concat(await this.readAggregates(selection));
    }
    return {
      zoomLevel: selections[0].zoomLevel,
      heatCells: buildHeatCells(aggregates, this.includeOutages),
      ...listFilterValues(this.directory, this.reports),
    };
  }

  private async readAggregates(
    selection: GridSelection
  ): Promise<HeatAggregate[]> {
    const rows = await this.querySelection<AggregateArrays>(
      selection,
      `SELECT ${AGGREGATE_ARRAYS} FROM (
         SELECT * FROM ${this.source.hasAllZoomLevels ? 'selection' : SUMMED_SELECTION}
         ORDER BY grid_row, grid_column
       ) AS aggregates
       HAVING count(*) > 0`
    );
    return rows.length === 0 ? [] : this.transposeArrays(rows[0]);
  }

  private transposeArrays(arrays: AggregateArrays): HeatAggregate[] {
    const namesByKey = new Map(
      this.reports.map(report => [
        report.carrierKey,
        this.directory.getName(report),
      ])
    );
    const measuredTimesMs = arrays.lastMeasuredDay.map(day =>
      day === null ? null : day * DAY_DURATION_MS
    );
    return arrays.row.map((row, index) => ({
      row,
      column: arrays.column[index],
      carrier: namesByKey.get(arrays.carrierKey[index]) ?? null,
      networkType: arrays.networkType[index],
      sum: arrays.sum[index],
      count: arrays.count[index],
      min: arrays.min[index],
      max: arrays.max[index],
      sampleCount: arrays.sampleCount[index],
      hasFreshSamples: arrays.hasFreshSamples[index],
      lastMeasuredAt: measuredTimesMs[index],
    }));
  }

  /** `query` reads the relation `selection`: the filtered, selected aggregates. */
  private async querySelection<Row extends QueryResultRow>(
    selection: GridSelection,
    query: string
  ): Promise<Row[]> {
    const { sql, hasAllZoomLevels } = this.source;
    const shift = hasAllZoomLevels
      ? 0
      : GEOHASH_ZOOM_LEVEL - selection.zoomLevel;
    const { rows } = await this.transaction.query<Row>(
      `WITH selection AS (
         SELECT ${shiftColumn('grid_row', shift)} AS grid_row,
           ${shiftColumn('grid_column', shift)} AS grid_column,
           carrier_key, network_type, sum, count, min, max,
           sample_count, has_fresh_samples, last_measured_at
         FROM (${sql}) AS source
         WHERE ${buildGridCondition(selection, shift)}
           AND ($1::text[] IS NULL OR carrier_key = ANY($1))
           AND ($2::text IS NULL OR network_type = $2)
       ) ${query}`,
      this.parameters
    );
    return rows;
  }
}
