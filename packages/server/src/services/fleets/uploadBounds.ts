// The area that an upload covers.
import {
  GEOHASH_ZOOM_LEVEL,
  getGridCellBounds,
  type BoundingBox,
  type GridCell,
} from '@wavetrail/shared';

const COLUMN_COUNT = 2 ** (GEOHASH_ZOOM_LEVEL + 1);

function sortAscending(values: number[]): number[] {
  return values.toSorted((first, second) => first - second);
}

/** Returns the narrowest box, which may cross the antimeridian. */
export function getEnclosingBounds(gridCells: GridCell[]): BoundingBox | null {
  if (gridCells.length === 0) {
    return null;
  }
  const rows = sortAscending(gridCells.map(({ row }) => row));
  const columns = sortAscending(gridCells.map(({ column }) => column));
  const lastIndex = gridCells.length - 1;
  const southWestCell = { row: rows[0], column: columns[0] };
  const northEastCell = { row: rows[lastIndex], column: columns[lastIndex] };

  // The box is the complement of the widest gap between adjacent columns.
  let widestGap = columns[0] + COLUMN_COUNT - columns[lastIndex];
  for (let index = 1; index <= lastIndex; index += 1) {
    const gap = columns[index] - columns[index - 1];
    if (gap > widestGap) {
      widestGap = gap;
      southWestCell.column = columns[index];
      northEastCell.column = columns[index - 1];
    }
  }
  const { west, south } = getGridCellBounds(southWestCell, GEOHASH_ZOOM_LEVEL);
  const { east, north } = getGridCellBounds(northEastCell, GEOHASH_ZOOM_LEVEL);
  return { west, south, east, north };
}
