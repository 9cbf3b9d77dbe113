// The heat grid: zoom level n has 2^n rows, counted from the south pole, and
// 2^(n+1) columns, counted eastwards from the antimeridian.
import ngeohash from 'ngeohash';

import {
  getBoundsCenter,
  type BoundingBox,
  type Coordinate,
} from './boundingBox';

/** The level whose cells equal geohash-7 cells (about 150 m). */
export const GEOHASH_ZOOM_LEVEL = 17;
const GEOHASH_PRECISION = 7;

export interface GridCell {
  row: number;
  column: number;
}

/** A rectangle of grid cells. All four limits are included. */
export interface GridRange {
  minRow: number;
  maxRow: number;
  minColumn: number;
  maxColumn: number;
}

export function getCellSizeDegrees(zoomLevel: number): number {
  return 180 / 2 ** zoomLevel;
}

export function getGridCell(
  { lat, lon }: Coordinate,
  zoomLevel: number
): GridCell {
  const sizeDegrees = getCellSizeDegrees(zoomLevel);
  const rowCount = 2 ** zoomLevel;
  return {
    row: Math.min(Math.floor((lat + 90) / sizeDegrees), rowCount - 1),
    column: Math.min(Math.floor((lon + 180) / sizeDegrees), 2 * rowCount - 1),
  };
}

export function getGridCellBounds(
  { row, column }: GridCell,
  zoomLevel: number
): BoundingBox {
  const sizeDegrees = getCellSizeDegrees(zoomLevel);
  return {
    west: column * sizeDegrees - 180,
    south: row * sizeDegrees - 90,
    east: (column + 1) * sizeDegrees - 180,
    north: (row + 1) * sizeDegrees - 90,
  };
}

export function getGridCellCenter(
  gridCell: GridCell,
  zoomLevel: number
): Coordinate {
  return getBoundsCenter(getGridCellBounds(gridCell, zoomLevel));
}

/** Returns a string that identifies `gridCell` within its zoom level. */
export function getGridCellKey({ row, column }: GridCell): string {
  return `${row}/${column}`;
}

/** Returns the distinct cells that are `levelCount` levels above `gridCells`. */
export function getParentCells(
  gridCells: GridCell[],
  levelCount: number
): GridCell[] {
  const parentsByKey = new Map<string, GridCell>();
  for (const { row, column } of gridCells) {
    const parent = { row: row >> levelCount, column: column >> levelCount };
    parentsByKey.set(getGridCellKey(parent), parent);
  }
  return [...parentsByKey.values()];
}

/** Returns one range, or two disjoint ones across the antimeridian. */
export function getGridRanges(
  bounds: BoundingBox,
  zoomLevel: number
): GridRange[] {
  const first = getGridCell({ lat: bounds.south, lon: bounds.west }, zoomLevel);
  const last = getGridCell({ lat: bounds.north, lon: bounds.east }, zoomLevel);
  const rows = { minRow: first.row, maxRow: last.row };
  if (bounds.west <= bounds.east) {
    return [{ ...rows, minColumn: first.column, maxColumn: last.column }];
  }
  const maxColumn = 2 ** (zoomLevel + 1) - 1;
  if (first.column === last.column) {
    return [{ ...rows, minColumn: 0, maxColumn }];
  }
  return [
    { ...rows, minColumn: first.column, maxColumn },
    { ...rows, minColumn: 0, maxColumn: last.column },
  ];
}

/** Inverts getGridRanges. Each edge runs through the centres of grid cells. */
export function getCenterBounds(
  [first, last = first]: GridRange[],
  zoomLevel: number
): BoundingBox {
  const { lat: south, lon: west } = getGridCellCenter(
    { row: first.minRow, column: first.minColumn },
    zoomLevel
  );
  const { lat: north, lon: east } = getGridCellCenter(
    { row: last.maxRow, column: last.maxColumn },
    zoomLevel
  );
  return { west, south, east, north };
}

/** Encodes the cell's centre, so a point on an edge agrees with the grid. */
export function encodeGeohash7(coordinate: Coordinate): string {
  const gridCell = getGridCell(coordinate, GEOHASH_ZOOM_LEVEL);
  const { lat, lon } = getGridCellCenter(gridCell, GEOHASH_ZOOM_LEVEL);
  return ngeohash.encode(lat, lon, GEOHASH_PRECISION);
}

/** Returns the centre of the cell. */
export function decodeGeohash7(geohash7: string): Coordinate {
  const { latitude, longitude } = ngeohash.decode(geohash7);
  return { lat: latitude, lon: longitude };
}
