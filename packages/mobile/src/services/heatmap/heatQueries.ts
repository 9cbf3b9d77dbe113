// Reads the personal heat layer.
import {
  buildHeatCells,
  getGridRanges,
  getValueColumn,
  MAX_HEAT_CELL_COUNT,
  NETWORK_TYPES,
  selectZoomLevel,
  type GridRange,
  type HeatAggregate,
  type HeatResult,
} from '@wavetrail/shared';

import type { HeatFilter, HeatQuery } from '../../models/heatQuery';
import type { SqlConnection } from '../../platform/Storage';
import {
  selectAggregates,
  selectGridCells,
  type AggregateFilter,
} from './aggregateSelection';
import { getNetworkType } from './heatKeys';
import {
  queryPersonalCarriers,
  summarizeCarriers,
  type PersonalCarriers,
} from './personalCarriers';

/** The json_array of queryAggregateValues. */
type AggregateValues = [
  row: number,
  column: number,
  carrierKey: number,
  networkTypeKey: number,
  sum: number,
  count: number,
  min: number | null,
  max: number | null,
  sampleCount: number,
  lastMeasuredAt: number | null,
];

/** `filter.carrier` may be any name that was reported for the carrier. */
function resolveFilter(
  filter: HeatFilter,
  { reports, directory }: PersonalCarriers
): AggregateFilter {
  if (filter.carrier === null) {
    return { ...filter, carrierKeys: null };
  }
  const carrier = directory.findCarrierByName(filter.carrier);
  const carrierKeys = reports
    .filter(report => carrier && directory.findCarrier(report) === carrier)
    .map(report => report.carrierKey);
  return { ...filter, carrierKeys };
}

/** Counts the cells in view, but not much beyond MAX_HEAT_CELL_COUNT. */
async function countHeatCells(
  connection: SqlConnection,
  filter: AggregateFilter,
  zoomLevel: number,
  gridRanges: GridRange[]
): Promise<number> {
  let total = 0;
  for (const gridRange of gridRanges) {
    const { sql, parameters } = selectGridCells(filter, zoomLevel, gridRange);
    const [{ cellCount }] = await connection.execute<{ cellCount: number }>(
      `SELECT count(*) AS cellCount FROM (${sql} LIMIT ${MAX_HEAT_CELL_COUNT + 1})`,
      parameters
    );
    total += cellCount;
  }
  return total;
}

async function queryAggregateValues(
  connection: SqlConnection,
  filter: AggregateFilter,
  zoomLevel: number,
  gridRange: GridRange
): Promise<AggregateValues[]> {
  const { sql, parameters } = selectAggregates(filter, zoomLevel, gridRange);
  const column = getValueColumn(filter.metric);
  // One JSON value crosses the native boundary faster than thousands of rows.
  const [{ json }] = await connection.execute<{ json: string }>(
    `SELECT '[' || coalesce(group_concat(json_array(
       gridRow, gridColumn, carrierKey, networkTypeKey,
       ${column}Sum, ${column}Count, ${column}Min, ${column}Max,
       sampleCount, lastMeasuredAt
     )), '') || ']' AS json
     FROM (${sql})`,
    parameters
  );
  return JSON.parse(json);
}

function buildHeatResult(
  aggregateValues: AggregateValues[],
  zoomLevel: number,
  carriers: PersonalCarriers
): HeatResult {
  const { reports, directory } = carriers;
  const namesByKey = new Map(
    reports.map(report => [report.carrierKey, directory.getName(report)])
  );
  const aggregates = aggregateValues.map((values): HeatAggregate => ({
    row: values[0],
    column: values[1],
    carrier: namesByKey.get(values[2]) ?? null,
    networkType: getNetworkType(values[3]),
    sum: values[4],
    count: values[5],
    min: values[6],
    max: values[7],
    sampleCount: values[8],
    hasFreshSamples: values[9] !== null,
    lastMeasuredAt: values[9],
  }));
  return {
    zoomLevel,
    heatCells: buildHeatCells(aggregates),
    carriers: summarizeCarriers(carriers).map(carrier => carrier.name),
    networkTypes: NETWORK_TYPES.filter(networkType =>
      reports.some(report => report.networkType === networkType)
    ),
  };
}

/** Returns every heat cell of `gridRange` at `zoomLevel`, however many. */
export async function queryHeatInRange(
  connection: SqlConnection,
  heatFilter: HeatFilter,
  zoomLevel: number,
  gridRange: GridRange
): Promise<HeatResult> {
  const carriers = await queryPersonalCarriers(connection);
  const filter = resolveFilter(heatFilter, carriers);
  const values = await queryAggregateValues(
    connection,
    filter,
    zoomLevel,
    gridRange
  );
  return buildHeatResult(values, zoomLevel, carriers);
}

/** Returns at most MAX_HEAT_CELL_COUNT cells, at the finest level that allows. */
export async function queryPersonalHeat(
  connection: SqlConnection,
  { bounds, maxZoomLevel, ...heatFilter }: HeatQuery
): Promise<HeatResult> {
  const carriers = await queryPersonalCarriers(connection);
  const filter = resolveFilter(heatFilter, carriers);
  const zoomLevel = await selectZoomLevel(bounds, maxZoomLevel, level =>
    countHeatCells(connection, filter, level, getGridRanges(bounds, level))
  );
  let values: AggregateValues[] = [];
  for (const gridRange of getGridRanges(bounds, zoomLevel)) {
    values = values.concat(
      await queryAggregateValues(connection, filter, zoomLevel, gridRange)
    );
  }
  return buildHeatResult(values, zoomLevel, carriers);
}
