// What only the readings behind the personal layer can tell: the serving cells
// and surveys of a heat cell, and the days on which a coverage hole failed.
import {
  buildHeatCells,
  getGridCellKey,
  getValueColumn,
  type GridCell,
  type HeatAggregate,
} from '@wavetrail/shared';
import { extent, groups } from 'd3-array';

import type { CellDetail } from '../../models/cellDetail';
import type { HeatFilter } from '../../models/heatQuery';
import type { Survey } from '../../models/survey';
import type { SqlConnection } from '../../platform/Storage';
import { JSON_LIST } from '../database/sql';
import { selectSamples, type SqlFragment } from './aggregateSelection';
import { getCoverageRule, type CoverageHole } from './coverageHoles';
import { getNetworkType } from './heatKeys';
import { resolveFilter } from './heatQueries';
import { queryPersonalCarriers } from './personalCarriers';

const MAX_SERVING_CELL_COUNT = 3;

export interface ServingCellUse extends Pick<
  CellDetail,
  'carrier' | 'mcc' | 'mnc' | 'networkType' | 'cellId' | 'arfcn' | 'bandHint'
> {
  sampleCount: number;
}

export interface SurveyVisit extends Pick<
  Survey,
  'id' | 'name' | 'signalType'
> {
  /** The time of the survey's first reading in the heat cell. */
  timeMs: number;
  sampleCount: number;
}

export interface FailedDays {
  failedDayCount: number;
  measuredDayCount: number;
}

type DailyAggregate = Pick<
  HeatAggregate,
  'row' | 'column' | 'sum' | 'count' | 'sampleCount' | 'lastMeasuredAt'
> & {
  day: string;
  networkTypeKey: number;
};

/** Selects the matching samples in the smallest range that holds `gridCells`. */
async function selectCellSamples(
  connection: SqlConnection,
  heatFilter: HeatFilter,
  zoomLevel: number,
  gridCells: GridCell[]
): Promise<SqlFragment> {
  const filter = resolveFilter(
    heatFilter,
    await queryPersonalCarriers(connection)
  );
  const [minRow = 0, maxRow = 0] = extent(gridCells, cell => cell.row);
  const [minColumn = 0, maxColumn = 0] = extent(gridCells, cell => cell.column);
  const gridRange = { minRow, maxRow, minColumn, maxColumn };
  return selectSamples({ filter, source: 'gridIndex' }, zoomLevel, gridRange);
}

/** Returns the cells that served most samples of the heat cell, in that order. */
export async function listServingCells(
  connection: SqlConnection,
  filter: HeatFilter,
  zoomLevel: number,
  gridCell: GridCell
): Promise<ServingCellUse[]> {
  const samples = await selectCellSamples(connection, filter, zoomLevel, [
    gridCell,
  ]);
  return connection.execute<ServingCellUse>(
    `SELECT max(carrier) AS carrier, mcc, mnc, networkType, cellId,
       max(arfcn) AS arfcn, max(bandHint) AS bandHint, count(*) AS sampleCount
     FROM (${samples.sql}) CROSS JOIN readings USING (readingKey)
     WHERE cellId <> ''
     GROUP BY mcc, mnc, iif(mcc = '', carrier, ''), networkType, cellId
     ORDER BY sampleCount DESC LIMIT ${MAX_SERVING_CELL_COUNT}`,
    samples.parameters
  );
}

/** Returns the archived surveys that pass through the heat cell, newest first. */
export async function listSurveyVisits(
  connection: SqlConnection,
  filter: HeatFilter,
  zoomLevel: number,
  gridCell: GridCell
): Promise<SurveyVisit[]> {
  const samples = await selectCellSamples(connection, filter, zoomLevel, [
    gridCell,
  ]);
  return connection.execute<SurveyVisit>(
    `SELECT id, name, signalType, timeMs, sampleCount
     FROM (
       SELECT surveyKey, min(samples.t) AS timeMs, count(*) AS sampleCount
       FROM (${samples.sql}) AS samples
         CROSS JOIN surveyReadings USING (readingKey)
       GROUP BY surveyKey
     ) CROSS JOIN surveys USING (surveyKey)
     WHERE status IN ('saved', 'imported') ORDER BY timeMs DESC`,
    samples.parameters
  );
}

/** A local day fails if at least half of the hole's cells measured on it fail. */
export async function countFailedDays(
  connection: SqlConnection,
  coverageFilter: HeatFilter,
  { carrier, gridCells, zoomLevel }: CoverageHole
): Promise<FailedDays> {
  const samples = await selectCellSamples(
    connection,
    { ...coverageFilter, carrier },
    zoomLevel,
    gridCells
  );
  const column = getValueColumn(coverageFilter.metric);
  const rows = await connection.execute<DailyAggregate>(
    `SELECT date(t / 1000, 'unixepoch', 'localtime') AS day,
       gridRow AS "row", gridColumn AS "column", networkTypeKey,
       total(${column}) AS sum, count(${column}) AS count,
       count(*) AS sampleCount, max(measuredAt) AS lastMeasuredAt
     FROM (${samples.sql}) WHERE gridRow || '/' || gridColumn IN ${JSON_LIST}
     GROUP BY day, gridRow, gridColumn, networkTypeKey`,
    [...samples.parameters, JSON.stringify(gridCells.map(getGridCellKey))]
  );
  const aggregates = rows.map(row => ({
    ...row,
    carrier,
    networkType: getNetworkType(row.networkTypeKey),
    hasFreshSamples: row.lastMeasuredAt !== null,
    min: null,
    max: null,
  }));
  const { listVerdicts } = getCoverageRule(coverageFilter);
  const measuredDays = groups(aggregates, ({ day }) => day)
    .map(([, sameDay]) => buildHeatCells(sameDay).flatMap(listVerdicts))
    .filter(verdicts => verdicts.length > 0);
  const failedDays = measuredDays.filter(
    verdicts =>
      verdicts.filter(({ cause }) => cause).length * 2 >= verdicts.length
  );
  return {
    failedDayCount: failedDays.length,
    measuredDayCount: measuredDays.length,
  };
}
