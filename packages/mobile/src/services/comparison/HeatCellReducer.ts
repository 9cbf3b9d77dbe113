// Reduces one series to a level for each heat cell and daylight period.
import {
  GEOHASH_ZOOM_LEVEL,
  getGridCell,
  getGridCellKey,
  type DaylightPeriod,
  type GridCell,
  type Metric,
} from '@wavetrail/shared';

import type { LocationLevel } from '../../models/comparison';
import type { RoutePoint, SeriesReducer } from '../../models/series';
import { LevelAccumulator } from './LevelAccumulator';

export interface MeasuredHeatCell {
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

export class HeatCellReducer implements SeriesReducer<MeasuredHeatCells> {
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

  getResult(): MeasuredHeatCells {
    const heatCells: MeasuredHeatCells = new Map();
    for (const [key, { firstPoint, accumulator }] of this.entries) {
      const level = accumulator.getLevel();
      if (level) {
        heatCells.set(key, {
          gridCell: getGridCell(firstPoint, GEOHASH_ZOOM_LEVEL),
          daylightPeriod: firstPoint.daylightPeriod,
          level,
          firstPoint,
        });
      }
    }
    return heatCells;
  }
}
