// Groups grid cells that touch, at an edge or a corner, and measures the groups.
import { getGridCellBounds, type GridCell } from '@wavetrail/shared';
import { greatest } from 'd3-array';

import { getBoundsSize } from '../../helpers/geometry';

/** Edges come before corners, so that a traversal prefers straight steps. */
const NEIGHBOR_OFFSETS: GridCell[] = [
  { row: 0, column: 1 },
  { row: 1, column: 0 },
  { row: 0, column: -1 },
  { row: -1, column: 0 },
  { row: 1, column: 1 },
  { row: 1, column: -1 },
  { row: -1, column: 1 },
  { row: -1, column: -1 },
];

export interface GridRegion<Cell extends GridCell> {
  cells: Cell[];
  /** The length of the shortest path between the region's two ends. */
  lengthM: number;
}

interface VisitedCell<Cell> {
  cell: Cell;
  distanceM: number;
  stepCount: number;
}

/** Columns wrap, so that cells touch across the antimeridian. */
function getCellIndex(row: number, column: number, zoomLevel: number): number {
  const columnCount = 2 ** (zoomLevel + 1);
  return row * columnCount + ((column + columnCount) % columnCount);
}

/** A breadth-first traversal of the cells that are connected to `startCell`. */
function traverseRegion<Cell extends GridCell>(
  startCell: Cell,
  cellsByIndex: Map<number, Cell>,
  zoomLevel: number
): VisitedCell<Cell>[] {
  const { widthM, heightM } = getBoundsSize(
    getGridCellBounds(startCell, zoomLevel)
  );
  const queue = [{ cell: startCell, distanceM: 0, stepCount: 0 }];
  const queuedCells = new Set([startCell]);
  for (const { cell, distanceM, stepCount } of queue) {
    for (const offset of NEIGHBOR_OFFSETS) {
      const neighbor = cellsByIndex.get(
        getCellIndex(
          cell.row + offset.row,
          cell.column + offset.column,
          zoomLevel
        )
      );
      if (neighbor && !queuedCells.has(neighbor)) {
        queuedCells.add(neighbor);
        queue.push({
          cell: neighbor,
          distanceM:
            distanceM +
            Math.hypot(offset.row * heightM, offset.column * widthM),
          stepCount: stepCount + 1,
        });
      }
    }
  }
  return queue;
}

function findFarthest<Cell>(visited: VisitedCell<Cell>[]): VisitedCell<Cell> {
  return greatest(visited, ({ distanceM }) => distanceM) ?? visited[0];
}

/** The path joins the centres of its end cells, so it is one step short. */
function getPathLengthM(
  { cell, distanceM, stepCount }: VisitedCell<GridCell>,
  zoomLevel: number
): number {
  if (stepCount > 0) {
    return distanceM + distanceM / stepCount;
  }
  const { widthM, heightM } = getBoundsSize(getGridCellBounds(cell, zoomLevel));
  return (widthM + heightM) / 2;
}

export function findGridRegions<Cell extends GridCell>(
  cells: Cell[],
  zoomLevel: number
): GridRegion<Cell>[] {
  const getIndex = (cell: Cell): number =>
    getCellIndex(cell.row, cell.column, zoomLevel);
  const remainingCells = new Map(cells.map(cell => [getIndex(cell), cell]));
  const regions: GridRegion<Cell>[] = [];
  for (const startCell of remainingCells.values()) {
    // The cell that is farthest from any other is one end of the region.
    const firstEnd = findFarthest(
      traverseRegion(startCell, remainingCells, zoomLevel)
    );
    const visited = traverseRegion(firstEnd.cell, remainingCells, zoomLevel);
    visited.forEach(({ cell }) => remainingCells.delete(getIndex(cell)));
    regions.push({
      cells: visited.map(({ cell }) => cell),
      lengthM: getPathLengthM(findFarthest(visited), zoomLevel),
    });
  }
  return regions;
}
