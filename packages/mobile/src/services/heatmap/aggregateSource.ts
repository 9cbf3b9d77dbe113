// Chooses the cheapest source for a query of the personal layer. The stored
// aggregates hold no times, so a period is grouped from the readings.
import { FINEST_ZOOM_LEVEL, type GridRange } from '@wavetrail/shared';

import type { SqlConnection } from '../../platform/Storage';
import {
  buildGridCondition,
  getPeriodParameters,
  type AggregateFilter,
  type AggregateSource,
} from './aggregateSelection';

/** Counting this many index entries takes a few milliseconds. */
const MAX_COUNTED_READING_COUNT = 100_000;

async function excludesReadings(
  connection: SqlConnection,
  filter: AggregateFilter
): Promise<boolean> {
  if (filter.startTimeMs === null && filter.endTimeMs === null) {
    return false;
  }
  const [signalType, startTimeMs, endTimeMs] = getPeriodParameters(filter);
  const rows = await connection.execute(
    `SELECT t FROM readings WHERE type = ? AND t < ?
     UNION ALL SELECT t FROM readings WHERE type = ? AND t > ? LIMIT 1`,
    [signalType, startTimeMs, signalType, endTimeMs]
  );
  return rows.length > 0;
}

function buildCount(condition: string): string {
  return `(SELECT count(*) FROM (
    SELECT 1 FROM readings WHERE ${condition} LIMIT ${MAX_COUNTED_READING_COUNT}
  ))`;
}

export async function selectAggregateSource(
  connection: SqlConnection,
  filter: AggregateFilter,
  zoomLevel: number,
  gridRange: GridRange
): Promise<AggregateSource> {
  if (!(await excludesReadings(connection, filter))) {
    return 'stored';
  }
  const grid = buildGridCondition(
    'readings',
    gridRange,
    FINEST_ZOOM_LEVEL - zoomLevel
  );
  const [{ gridCount, periodCount }] = await connection.execute<
    Record<'gridCount' | 'periodCount', number>
  >(
    `SELECT ${buildCount(grid.sql)} AS gridCount,
       ${buildCount('type = ? AND t BETWEEN ? AND ?')} AS periodCount`,
    [...grid.parameters, ...getPeriodParameters(filter)]
  );
  return gridCount < periodCount ? 'gridIndex' : 'timeIndex';
}
