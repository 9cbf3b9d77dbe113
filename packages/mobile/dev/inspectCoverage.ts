// The heat cells and carrier figures that inspect-survey prints.
import {
  encodeGeohash7,
  GEOHASH_ZOOM_LEVEL,
  getGridCellCenter,
  getGridRanges,
  METRICS,
  type HeatCell,
  type Metric,
} from '@wavetrail/shared';
import { sort } from 'd3-array';

import { WORLD_BOUNDS } from '../src/helpers/geometry';
import { createHeatFilter } from '../src/models/heatQuery';
import type { SqlConnection } from '../src/platform/Storage';
import { rankCarriers } from '../src/services/heatmap/carrierRanking';
import { queryHeatInRange } from '../src/services/heatmap/heatQueries';

interface HeatCellSummary {
  metric: string;
  geohash: string;
  count: number;
  mean: number;
  min: number | null;
  max: number | null;
}

const MEAN_FORMAT = new Intl.NumberFormat('en', {
  maximumFractionDigits: 4,
  roundingMode: 'halfEven',
  useGrouping: false,
});

/** Rounds the exact binary value half to even, as C and Python do. */
function roundMean(mean: number): number {
  return Number(MEAN_FORMAT.format(mean.toFixed(30) as `${number}`));
}

async function queryAllHeatCells(
  database: SqlConnection,
  metric: Metric
): Promise<HeatCell[]> {
  const { heatCells } = await queryHeatInRange(
    database,
    createHeatFilter(metric),
    GEOHASH_ZOOM_LEVEL,
    getGridRanges(WORLD_BOUNDS, GEOHASH_ZOOM_LEVEL)[0]
  );
  return heatCells;
}

export async function listCarrierRanking(
  database: SqlConnection
): Promise<{ name: string | null; coveredHeatCellShare: number }[]> {
  const { ranked } = rankCarriers(await queryAllHeatCells(database, 'rsrp'));
  return ranked.map(({ carrier, shares }) => ({
    name: carrier,
    coveredHeatCellShare: shares.covered,
  }));
}

async function listMetricHeatCells(
  database: SqlConnection,
  metric: Metric
): Promise<HeatCellSummary[]> {
  const heatCells = await queryAllHeatCells(database, metric);
  return heatCells
    .filter(heatCell => heatCell.count > 0)
    .map(heatCell => ({
      metric,
      geohash: encodeGeohash7(getGridCellCenter(heatCell, GEOHASH_ZOOM_LEVEL)),
      count: heatCell.count,
      mean: roundMean(heatCell.sum / heatCell.count),
      min: heatCell.min,
      max: heatCell.max,
    }));
}

export async function listHeatCells(
  database: SqlConnection
): Promise<HeatCellSummary[]> {
  const heatCells = await Promise.all(
    METRICS.map(metric => listMetricHeatCells(database, metric))
  );
  return sort(
    heatCells.flat(),
    heatCell => `${heatCell.metric} ${heatCell.geohash}`
  );
}

export async function countNoServiceReadings(
  database: SqlConnection
): Promise<number> {
  const [{ count }] = await database.execute<{ count: number }>(
    `SELECT count(*) AS count FROM readings
     WHERE networkType = 'none' AND originalId IS NULL`
  );
  return count;
}
