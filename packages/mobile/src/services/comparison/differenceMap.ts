// Draws the changes between two series on a map or on a floor plan.
import {
  GEOHASH_ZOOM_LEVEL,
  getGridCellCenter,
  getGridCellKey,
  getGridRanges,
  getPreferredZoomLevel,
  MAX_HEAT_CELL_COUNT,
  type BoundingBox,
  type GridCell,
} from '@wavetrail/shared';
import { extent, groups, sort } from 'd3-array';

import { getPaddedBounds } from '../../helpers/geometry';
import type { ComparisonRules, LocationChange } from '../../models/comparison';
import type { PlanSize } from '../../models/floorPlan';
import type { MapViewport } from '../../platform/MapCanvas';
import {
  CHANGE_SCORE_BREAKS,
  getChangeClassIndex,
  getChangeScore,
  listChangeClasses,
  formatShortDifference,
} from '../../signals/comparison/changeLabels';
import type { ValueClass } from '../../signals/valueClasses';
import { createClassBands, type PlanHeatmap } from '../floorPlan/classBands';
import type { PlanMarker } from '../floorPlan/markerLayout';
import { interpolatePlan } from '../floorPlan/planSurface';

/** The sentence counts geohash-7 cells, so they are merged later than on Map. */
const ZOOM_LEVEL_OFFSET = 1;
const CHANGE_SYMBOLS = { better: '↑', same: '=', worse: '↓' };

/** One or, below GEOHASH_ZOOM_LEVEL, several compared heat cells. */
export interface DifferenceCell extends GridCell {
  zoomLevel: number;
  locations: LocationChange[];
  /** That of the median location. */
  valueClass: ValueClass;
}

type HeatCellChange = LocationChange & { gridCell: GridCell };

function isHeatCell(location: LocationChange): location is HeatCellChange {
  return location.gridCell !== null;
}

/** Returns null unless `locations` are heat cells. */
export function getDifferenceBounds(
  locations: LocationChange[]
): BoundingBox | null {
  return getPaddedBounds(
    locations
      .filter(isHeatCell)
      .map(({ gridCell }) => getGridCellCenter(gridCell, GEOHASH_ZOOM_LEVEL))
  );
}

function mergeHeatCells(
  locations: HeatCellChange[],
  zoomLevel: number,
  rules: ComparisonRules
): DifferenceCell[] {
  const sideCount = 2 ** (GEOHASH_ZOOM_LEVEL - zoomLevel);
  const getAncestor = ({ gridCell }: HeatCellChange): GridCell => ({
    row: Math.floor(gridCell.row / sideCount),
    column: Math.floor(gridCell.column / sideCount),
  });
  const merged = groups(locations, item => getGridCellKey(getAncestor(item)));
  if (merged.length > MAX_HEAT_CELL_COUNT) {
    return mergeHeatCells(locations, zoomLevel - 1, rules);
  }
  const classes = listChangeClasses(rules);
  return merged.map(([, members]) => {
    const indexes = sort(members.map(item => getChangeClassIndex(item, rules)));
    return {
      ...getAncestor(members[0]),
      zoomLevel,
      locations: members,
      valueClass: classes[indexes[Math.floor(indexes.length / 2)]],
    };
  });
}

/** Returns at most MAX_HEAT_CELL_COUNT cells, all in `viewport`. */
export function listDifferenceCells(
  locations: LocationChange[],
  { bounds, widthPt }: MapViewport,
  rules: ComparisonRules
): DifferenceCell[] {
  const ranges = getGridRanges(bounds, GEOHASH_ZOOM_LEVEL);
  const visibleLocations = locations
    .filter(isHeatCell)
    .filter(({ gridCell: { row, column } }) =>
      ranges.some(
        ({ minRow, maxRow, minColumn, maxColumn }) =>
          row >= minRow &&
          row <= maxRow &&
          column >= minColumn &&
          column <= maxColumn
      )
    );
  const zoomLevel = Math.min(
    getPreferredZoomLevel(bounds, widthPt) + ZOOM_LEVEL_OFFSET,
    GEOHASH_ZOOM_LEVEL
  );
  return mergeHeatCells(visibleLocations, zoomLevel, rules);
}

export function listDifferenceMarkers(
  locations: LocationChange[],
  rules: ComparisonRules
): PlanMarker[] {
  const classes = listChangeClasses(rules);
  return locations.flatMap(location => {
    const { key, planPosition, change, difference } = location;
    return planPosition
      ? {
          ...planPosition,
          id: key,
          text:
            difference === null
              ? CHANGE_SYMBOLS[change]
              : formatShortDifference(difference, rules.metric),
          color: classes[getChangeClassIndex(location, rules)].color,
          isFailing: change === 'worse',
        }
      : [];
  });
}

/**
 * Returns the legend of a floor plan. Its bands also pass through the classes
 * between those of `locations`, and a worse point is marked with a triangle.
 */
export function listDifferencePlanClasses(
  locations: LocationChange[],
  rules: ComparisonRules
): ValueClass[] {
  const [firstIndex = 0, lastIndex = 0] = extent(locations, location =>
    getChangeClassIndex(location, rules)
  );
  return listChangeClasses(rules)
    .slice(firstIndex, lastIndex + 1)
    .map(item =>
      item.shape === 'square' ? item : { ...item, shape: 'triangle' }
    );
}

/** Resolves to null if no location is on the plan. */
export async function createDifferenceHeatmap(
  planSize: PlanSize,
  locations: LocationChange[],
  rules: ComparisonRules
): Promise<PlanHeatmap | null> {
  const samples = locations.flatMap(location =>
    location.planPosition
      ? { ...location.planPosition, value: getChangeScore(location, rules) }
      : []
  );
  const surface = await interpolatePlan(planSize, samples);
  return (
    surface &&
    createClassBands(surface, {
      breaks: CHANGE_SCORE_BREAKS,
      classes: listChangeClasses(rules).reverse(),
    })
  );
}
