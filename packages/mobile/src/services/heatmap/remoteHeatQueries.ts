// Answers any viewport from the cache of fleet and community heat cells.
import {
  buildHeatCells,
  getGridRanges,
  selectZoomLevel,
  type BoundingBox,
  type GridRange,
  type HeatAggregate,
  type HeatResult,
} from '@wavetrail/shared';
import { cross, greatest, sum } from 'd3-array';

import type { HeatQuery } from '../../models/heatQuery';
import type { SqlConnection, SqlValue } from '../../platform/Storage';
import { getFilterKey, IN_CACHED_LEVEL } from './remoteHeatWrites';

/** A level one step further from the requested one must cover 25% more. */
const LEVEL_DISTANCE_PENALTY = 1.25;

interface CachedViewport {
  zoomLevel: number;
  gridRanges: string;
  filterValues: string;
}

interface CachedAggregate extends Omit<HeatAggregate, 'hasFreshSamples'> {
  hasFreshSamples: 0 | 1;
}

function countCommonCells(first: GridRange, second: GridRange): number {
  const rowCount =
    Math.min(first.maxRow, second.maxRow) -
    Math.max(first.minRow, second.minRow) +
    1;
  const columnCount =
    Math.min(first.maxColumn, second.maxColumn) -
    Math.max(first.minColumn, second.minColumn) +
    1;
  return Math.max(0, rowCount) * Math.max(0, columnCount);
}

/** Returns the share of the grid cells in `bounds` that `viewport` holds. */
function getCachedShare(bounds: BoundingBox, viewport: CachedViewport): number {
  const requestedRanges = getGridRanges(bounds, viewport.zoomLevel);
  const cachedRanges: GridRange[] = JSON.parse(viewport.gridRanges);
  return (
    sum(cross(requestedRanges, cachedRanges, countCommonCells)) /
    sum(requestedRanges, range => countCommonCells(range, range))
  );
}

/** Returns the level of the cached viewport that best matches the query. */
function selectCachedLevel(
  viewports: CachedViewport[],
  { bounds, maxZoomLevel }: HeatQuery
): number | undefined {
  return greatest(
    viewports,
    viewport =>
      getCachedShare(bounds, viewport) /
      LEVEL_DISTANCE_PENALTY ** Math.abs(viewport.zoomLevel - maxZoomLevel)
  )?.zoomLevel;
}

/** Returns a SELECT that merges `cachedLevel` into aggregates at `zoomLevel`. */
function buildCachedAggregation(
  layerId: string,
  query: HeatQuery,
  cachedLevel: number,
  zoomLevel: number
): { sql: string; parameters: SqlValue[] } {
  const shift = cachedLevel - zoomLevel;
  const gridRanges = getGridRanges(query.bounds, zoomLevel);
  const rangeConditions = gridRanges.map(
    () => '("row" BETWEEN ? AND ? AND "column" BETWEEN ? AND ?)'
  );
  return {
    sql: `
      SELECT gridRow >> ${shift} AS "row", gridColumn >> ${shift} AS "column",
        carrier, networkType, total(valueSum) AS sum, sum(valueCount) AS count,
        min(minValue) AS min, max(maxValue) AS max,
        sum(sampleCount) AS sampleCount, max(lastMeasuredAt) AS lastMeasuredAt,
        max(hasFreshSamples) AS hasFreshSamples
      FROM remoteHeatAggregates
      WHERE ${IN_CACHED_LEVEL} AND (${rangeConditions.join(' OR ')})
      GROUP BY "row", "column", carrier, networkType`,
    parameters: [
      layerId,
      getFilterKey(query),
      cachedLevel,
      ...gridRanges.flatMap(range => [
        range.minRow,
        range.maxRow,
        range.minColumn,
        range.maxColumn,
      ]),
    ],
  };
}

export async function queryCachedHeat(
  connection: SqlConnection,
  layerId: string,
  query: HeatQuery
): Promise<HeatResult> {
  // Newest first, which also decides between viewports with equal scores.
  const viewports = await connection.execute<CachedViewport>(
    `SELECT zoomLevel, gridRanges, filterValues FROM remoteHeatViewports
     WHERE layerId = ? AND filterKey = ? ORDER BY viewportKey DESC`,
    [layerId, getFilterKey(query)]
  );
  const cachedLevel = selectCachedLevel(viewports, query);
  if (cachedLevel === undefined) {
    return createEmptyHeatResult(query);
  }
  const zoomLevel = await selectZoomLevel(
    query.bounds,
    Math.min(cachedLevel, query.maxZoomLevel),
    async level => {
      const source = buildCachedAggregation(layerId, query, cachedLevel, level);
      const [{ cellCount }] = await connection.execute<{ cellCount: number }>(
        `SELECT count(*) AS cellCount
         FROM (SELECT DISTINCT "row", "column" FROM (${source.sql}))`,
        source.parameters
      );
      return cellCount;
    }
  );
  const source = buildCachedAggregation(layerId, query, cachedLevel, zoomLevel);
  const rows = await connection.execute<CachedAggregate>(
    source.sql,
    source.parameters
  );
  const heatCells = buildHeatCells(
    rows.map(row => ({ ...row, hasFreshSamples: row.hasFreshSamples === 1 }))
  );
  return { zoomLevel, heatCells, ...JSON.parse(viewports[0].filterValues) };
}

export function createEmptyHeatResult({ maxZoomLevel }: HeatQuery): HeatResult {
  return {
    zoomLevel: maxZoomLevel,
    heatCells: [],
    carriers: [],
    networkTypes: [],
  };
}
