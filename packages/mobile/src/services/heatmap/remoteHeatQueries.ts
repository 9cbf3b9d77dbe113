// Answers any viewport from the cache of fleet and community heat cells.
import {
  combineAggregates,
  getGridCell,
  getGridRanges,
  getLongitudeSpan,
  normalizeLongitude,
  selectZoomLevel,
  type BoundingBox,
  type Coordinate,
  type GridRange,
  type HeatAggregate,
  type HeatResult,
} from '@wavetrail/shared';
import { cross, greatest, groups, range as createSequence } from 'd3-array';

import type { HeatQuery } from '../../models/heatQuery';
import type { SqlConnection, SqlValue } from '../../platform/Storage';
import { getFilterKey, IN_CACHED_LEVEL } from './remoteHeatWrites';

/** Coverage is estimated at 8 × 8 points across the viewport. */
const SAMPLE_FRACTIONS = createSequence(8).map(index => (index + 0.5) / 8);

/** A level one step further from the requested one must cover 25% more. */
const LEVEL_DISTANCE_PENALTY = 1.25;

interface CachedViewport {
  zoomLevel: number;
  gridRanges: string;
  filterValues: string;
}

function getSampleCoordinates(bounds: BoundingBox): Coordinate[] {
  return cross(SAMPLE_FRACTIONS, SAMPLE_FRACTIONS, (x, y) => ({
    lat: bounds.south + y * (bounds.north - bounds.south),
    lon: normalizeLongitude(bounds.west + x * getLongitudeSpan(bounds)),
  }));
}

function countCoveredSamples(
  bounds: BoundingBox,
  zoomLevel: number,
  viewports: CachedViewport[]
): number {
  const gridRanges = viewports.flatMap<GridRange>(viewport =>
    JSON.parse(viewport.gridRanges)
  );
  return getSampleCoordinates(bounds).filter(coordinate => {
    const { row, column } = getGridCell(coordinate, zoomLevel);
    return gridRanges.some(
      ({ minRow, maxRow, minColumn, maxColumn }) =>
        row >= minRow &&
        row <= maxRow &&
        column >= minColumn &&
        column <= maxColumn
    );
  }).length;
}

/** Weighs each cached level's coverage against its distance in levels. */
function selectCachedLevel(
  viewports: CachedViewport[],
  { bounds, maxZoomLevel }: HeatQuery
): number | undefined {
  const levels = groups(viewports, viewport => viewport.zoomLevel);
  return greatest(
    levels,
    ([zoomLevel, levelViewports]) =>
      countCoveredSamples(bounds, zoomLevel, levelViewports) /
      LEVEL_DISTANCE_PENALTY ** Math.abs(zoomLevel - maxZoomLevel)
  )?.[0];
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
        sum(sampleCount) AS sampleCount, max(lastMeasuredAt) AS lastMeasuredAt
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
  // Newest first, which also decides between levels with equal scores.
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
  const heatCells = combineAggregates(
    await connection.execute<HeatAggregate>(source.sql, source.parameters)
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
