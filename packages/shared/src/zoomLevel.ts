// Chooses the grid level at which a viewport is drawn.
import { getLongitudeSpan, type BoundingBox } from './boundingBox';
import {
  GEOHASH_ZOOM_LEVEL,
  getCellSizeDegrees,
  getGridRanges,
} from './heatGrid';

/** The finest level (about 40 m). Only the personal layer stores it. */
export const FINEST_ZOOM_LEVEL = 19;

/** Each polygon is a native view, so maps lag with thousands of them. */
export const MAX_HEAT_CELL_COUNT = 500;

const MIN_CELL_WIDTH_PT = 8;
const MAX_CELL_WIDTH_PT = 24;

/**
 * Returns the level that suits a view of `bounds` that is `widthPt` wide. A
 * geohash-7 cell is split while it is wider than `maxCellWidthPt`.
 */
export function getPreferredZoomLevel(
  bounds: BoundingBox,
  widthPt: number,
  maxCellWidthPt: number = MAX_CELL_WIDTH_PT
): number {
  const pointsPerDegree = widthPt / getLongitudeSpan(bounds);
  const getCellWidthPt = (level: number): number =>
    getCellSizeDegrees(level) * pointsPerDegree;

  let zoomLevel = GEOHASH_ZOOM_LEVEL;
  while (zoomLevel > 0 && getCellWidthPt(zoomLevel) < MIN_CELL_WIDTH_PT) {
    zoomLevel -= 1;
  }
  while (
    zoomLevel < FINEST_ZOOM_LEVEL &&
    getCellWidthPt(zoomLevel) > maxCellWidthPt
  ) {
    zoomLevel += 1;
  }
  return zoomLevel;
}

export function countGridCells(bounds: BoundingBox, zoomLevel: number): number {
  return getGridRanges(bounds, zoomLevel).reduce(
    (total, { minRow, maxRow, minColumn, maxColumn }) =>
      total + (maxRow - minRow + 1) * (maxColumn - minColumn + 1),
    0
  );
}

/**
 * Returns the finest level, up to `maxZoomLevel`, at which `bounds` holds at
 * most MAX_HEAT_CELL_COUNT cells with data. It works from coarse to fine, so
 * `countStoredCells` never meets more than four times that many.
 */
export async function selectZoomLevel(
  bounds: BoundingBox,
  maxZoomLevel: number,
  countStoredCells: (zoomLevel: number) => Promise<number>
): Promise<number> {
  for (let zoomLevel = 1; zoomLevel <= maxZoomLevel; zoomLevel += 1) {
    if (
      countGridCells(bounds, zoomLevel) > MAX_HEAT_CELL_COUNT &&
      (await countStoredCells(zoomLevel)) > MAX_HEAT_CELL_COUNT
    ) {
      return zoomLevel - 1;
    }
  }
  return maxZoomLevel;
}
