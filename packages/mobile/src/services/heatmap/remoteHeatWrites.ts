// Writes the cache of fleet and community heat cells.
import { getGridRanges, type HeatResult } from '@wavetrail/shared';

import type { HeatFilter, HeatQuery } from '../../models/heatQuery';
import { JSON_LIST } from '../database/sql';
import type { Transaction } from '../database/transaction';

/** Each holds at most 500 cells, so the cache holds at most 50,000. */
export const MAX_CACHED_VIEWPORT_COUNT = 100;

/** A condition on remoteHeatAggregates: layerId, filterKey and zoomLevel. */
export const IN_CACHED_LEVEL = `viewportKey IN (
  SELECT viewportKey FROM remoteHeatViewports
  WHERE layerId = ? AND filterKey = ? AND zoomLevel = ?
)`;

/** A filter without fleet fields keeps the key that version 1.0 cached it under. */
export function getFilterKey(filter: HeatFilter): string {
  const { metric, carrier, networkType, daylightPeriod } = filter;
  const fleetValues = [
    filter.uploadedBy,
    filter.surveyId,
    filter.startTimeMs,
    filter.endTimeMs,
  ];
  return JSON.stringify([
    metric,
    carrier,
    networkType,
    daylightPeriod,
    ...(fleetValues.some(value => value !== null) ? fleetValues : []),
  ]);
}

/** Replaces the cached cells in the query's bounds with those of `result`. */
export async function cacheRemoteHeat(
  transaction: Transaction,
  layerId: string,
  query: HeatQuery,
  { zoomLevel, heatCells, ...filterValues }: HeatResult
): Promise<void> {
  const levelKey = [layerId, getFilterKey(query), zoomLevel];
  const gridRanges = getGridRanges(query.bounds, zoomLevel);
  for (const { minRow, maxRow, minColumn, maxColumn } of gridRanges) {
    await transaction.execute(
      `DELETE FROM remoteHeatAggregates WHERE ${IN_CACHED_LEVEL}
         AND gridRow BETWEEN ? AND ? AND gridColumn BETWEEN ? AND ?`,
      [...levelKey, minRow, maxRow, minColumn, maxColumn]
    );
  }
  const [{ viewportKey }] = await transaction.execute<{ viewportKey: number }>(
    `INSERT OR REPLACE INTO remoteHeatViewports
       (layerId, filterKey, zoomLevel, gridRanges, filterValues)
     VALUES (?, ?, ?, ?, ?) RETURNING viewportKey`,
    [...levelKey, JSON.stringify(gridRanges), JSON.stringify(filterValues)]
  );
  // One row for each entry of a cell's breakdown, with the cell's extremes.
  await transaction.execute(
    `INSERT INTO remoteHeatAggregates
     SELECT ?, cell.value ->> 'row', cell.value ->> 'column',
       entry.value ->> 'carrier', entry.value ->> 'networkType',
       entry.value ->> 'sum', entry.value ->> 'count',
       cell.value ->> 'min', cell.value ->> 'max',
       entry.value ->> 'sampleCount', cell.value ->> 'lastMeasuredAt',
       entry.value ->> 'hasFreshSamples'
     FROM json_each(?) AS cell, json_each(cell.value, '$.breakdown') AS entry`,
    [viewportKey, JSON.stringify(heatCells)]
  );
  await transaction.execute(
    `DELETE FROM remoteHeatViewports WHERE viewportKey NOT IN (
       SELECT viewportKey FROM remoteHeatViewports
       ORDER BY viewportKey DESC LIMIT ?
     )`,
    [MAX_CACHED_VIEWPORT_COUNT]
  );
}

export async function deleteRemoteHeatExcept(
  transaction: Transaction,
  retainedLayerIds: string[]
): Promise<void> {
  await transaction.execute(
    `DELETE FROM remoteHeatViewports WHERE layerId NOT IN ${JSON_LIST}`,
    [JSON.stringify(retainedLayerIds)]
  );
}
