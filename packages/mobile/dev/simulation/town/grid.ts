// The street grid. Bending it gives curved streets and uneven blocks.
import type { Point } from './plane';

/** Whole numbers are junctions. */
export type GridPosition = [column: number, row: number];

const VERTICES_PER_BLOCK = 4;

export function toPoint([column, row]: GridPosition): Point {
  return {
    x: 122 * column + 16 * Math.sin(1.7 * column) + 85 * Math.sin(row / 3.2),
    y: 98 * row + 11 * Math.sin(2.1 * row) + 95 * Math.sin(column / 3.6),
  };
}

/** Returns the path through `positions`, following the bend of the grid. */
export function tracePath(positions: GridPosition[]): Point[] {
  const points = [toPoint(positions[0])];
  positions.slice(1).forEach(([column, row], index) => {
    const [startColumn, startRow] = positions[index];
    const blockCount = Math.hypot(column - startColumn, row - startRow);
    const stepCount = Math.ceil(blockCount * VERTICES_PER_BLOCK);
    for (let step = 1; step <= stepCount; step += 1) {
      points.push(
        toPoint([
          startColumn + ((column - startColumn) * step) / stepCount,
          startRow + ((row - startRow) * step) / stepCount,
        ])
      );
    }
  });
  return points;
}

export function traceRectangle(
  [west, south]: GridPosition,
  [east, north]: GridPosition
): Point[] {
  return tracePath([
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ]);
}

/** Returns the integers from `first` to `last`, both included. */
export function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
