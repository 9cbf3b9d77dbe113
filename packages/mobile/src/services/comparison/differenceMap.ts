// Draws the changes between two series on a map.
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
import { groups, sort } from 'd3-array';

import { getPaddedBounds } from '../../helpers/geometry';
import type { ComparisonRules, LocationChange } from '../../models/comparison';
import type { MapViewport } from '../../platform/MapCanvas';
import {
  getChangeClassIndex,
  listChangeClasses,
} from '../../signals/comparison/changeLabels';
import type { ValueClass } from '../../signals/valueClasses';

/** The sentence counts geohash-7 cells, so they are merged later than on Map. */
const ZOOM_LEVEL_OFFSET = 1;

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
