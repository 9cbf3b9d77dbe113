// Reads the personal heat layer.
import {
  buildHeatCells,
  countGridCells,
  getGridRanges,
  getValueColumn,
  MAX_HEAT_CELL_COUNT,
  NETWORK_TYPES,
  type BoundingBox,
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
  type AggregateSelection,
  type AggregateSource,
} from './aggregateSelection';
import { selectAggregateSource } from './aggregateSource';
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
export function resolveFilter(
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

/** Stops reading as soon as it has found more than `maxCount` cells. */
async function exceedsCellCount(
  connection: SqlConnection,
  selection: AggregateSelection,
  zoomLevel: number,
  bounds: BoundingBox,
  maxCount: number
): Promise<boolean> {
  if (countGridCells(bounds, zoomLevel) <= maxCount) {
    return false;
  }
  let total = 0;
  for (const gridRange of getGridRanges(bounds, zoomLevel)) {
    const { sql, parameters } = selectGridCells(
      selection,
      zoomLevel,
      gridRange
    );
    const [{ cellCount }] = await connection.execute<{ cellCount: number }>(
      `SELECT count(*) AS cellCount FROM (${sql} LIMIT ${maxCount + 1})`,
      parameters
    );
    total += cellCount;
  }
  return total > maxCount;
}

async function queryAggregateValues(
  connection: SqlConnection,
  selection: AggregateSelection,
  zoomLevel: number,
  gridRange: GridRange
): Promise<AggregateValues[]> {
  const { sql, parameters } = selectAggregates(selection, zoomLevel, gridRange);
  const column = getValueColumn(selection.filter.metric);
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
  const source = await selectAggregateSource(
    connection,
    filter,
    zoomLevel,
    gridRange
  );
  const values = await queryAggregateValues(
    connection,
    { filter, source },
    zoomLevel,
    gridRange
  );
  return buildHeatResult(values, zoomLevel, carriers);
}

/** Returns at most `maxHeatCellCount` cells, at the finest level that allows. */
export async function queryPersonalHeat(
  connection: SqlConnection,
  {
    bounds,
    maxZoomLevel,
    maxHeatCellCount = MAX_HEAT_CELL_COUNT,
    ...heatFilter
  }: HeatQuery
): Promise<HeatResult> {
  const carriers = await queryPersonalCarriers(connection);
  const filter = resolveFilter(heatFilter, carriers);
  const [firstRange] = getGridRanges(bounds, maxZoomLevel);
  const source = await selectAggregateSource(
    connection,
    filter,
    maxZoomLevel,
    firstRange
  );
  const selection = { filter, source };
  let zoomLevel = maxZoomLevel;
  const exceedsLimit = (countedSource: AggregateSource): Promise<boolean> =>
    exceedsCellCount(
      connection,
      { filter, source: countedSource },
      zoomLevel,
      bounds,
      maxHeatCellCount
    );
  // A period's cells are a subset of the stored ones, which are faster to count.
  while (
    (await exceedsLimit('stored')) &&
    (source === 'stored' || (await exceedsLimit(source)))
  ) {
    zoomLevel -= 1;
  }
  let values: AggregateValues[] = [];
  for (const gridRange of getGridRanges(bounds, zoomLevel)) {
    values = values.concat(
      await queryAggregateValues(connection, selection, zoomLevel, gridRange)
    );
  }
  return buildHeatResult(values, zoomLevel, carriers);
}
