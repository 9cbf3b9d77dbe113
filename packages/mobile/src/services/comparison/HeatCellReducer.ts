// Reduces one series to a level for each heat cell and daylight period.
import {
  GEOHASH_ZOOM_LEVEL,
  getGridCell,
  getGridCellKey,
  type DaylightPeriod,
  type GridCell,
  type Metric,
} from '@wavetrail/shared';

import { flatMapInTasks } from '../../helpers/eventLoop';
import type { LocationLevel } from '../../models/comparison';
import type { RoutePoint, SeriesReducer } from '../../models/series';
import { LevelAccumulator } from './LevelAccumulator';

interface MeasuredHeatCell {
  key: string;
  gridCell: GridCell;
  daylightPeriod: DaylightPeriod | null;
  level: LocationLevel;
  firstPoint: RoutePoint;
}

/** By getLocationKey. */
export type MeasuredHeatCells = Map<string, MeasuredHeatCell>;

/** Points in different daylight periods never share a key. */
export function getLocationKey(point: RoutePoint): string {
  const gridCell = getGridCell(point, GEOHASH_ZOOM_LEVEL);
  return `${getGridCellKey(gridCell)}/${point.daylightPeriod}`;
}

export class HeatCellReducer implements SeriesReducer<
  Promise<MeasuredHeatCells>
> {
  private readonly entries = new Map<
    string,
    { firstPoint: RoutePoint; accumulator: LevelAccumulator }
  >();

  constructor(private readonly metric: Metric) {}

  addPoint(point: RoutePoint): void {
    const key = getLocationKey(point);
    let entry = this.entries.get(key);
    if (!entry) {
      entry = {
        firstPoint: point,
        accumulator: new LevelAccumulator(this.metric),
      };
      this.entries.set(key, entry);
    }
    entry.accumulator.addSample(point);
  }

  async getResult(): Promise<MeasuredHeatCells> {
    const heatCells = await flatMapInTasks(
      [...this.entries],
      ([key, { firstPoint, accumulator }]) => {
        const level = accumulator.getLevel();
        const gridCell = getGridCell(firstPoint, GEOHASH_ZOOM_LEVEL);
        const { daylightPeriod } = firstPoint;
        return level
          ? { key, gridCell, daylightPeriod, level, firstPoint }
          : [];
      }
    );
    return new Map(heatCells.map(heatCell => [heatCell.key, heatCell]));
  }
}
