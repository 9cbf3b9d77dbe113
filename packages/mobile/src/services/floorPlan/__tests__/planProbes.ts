// Reads a grid or a drawing at one position of the plan.
import { pairs } from 'd3-array';

export function getGridValue(grid, xM, yM) {
  const columnIndex = Math.round((xM - grid.originXM) / grid.stepM);
  const rowIndex = Math.round((yM - grid.originYM) / grid.stepM);
  return grid.values[rowIndex * grid.columnCount + columnIndex];
}

/** Applies the even-odd rule to a path of closed polylines. */
function isInsidePath(path, xM, yM) {
  const edges = path
    .match(/[^MZ]+/g)
    .flatMap(ring =>
      pairs(ring.split('L').map(vertex => vertex.split(' ').map(Number)))
    );
  const crossedEdges = edges.filter(
    ([[x1, y1], [x2, y2]]) =>
      y1 > yM !== y2 > yM && xM < x1 + ((yM - y1) * (x2 - x1)) / (y2 - y1)
  );
  return crossedEdges.length % 2 === 1;
}

export function listBandLabelsAt({ outlinePath, bands }, xM, yM) {
  return bands
    .filter(({ path }) => isInsidePath(path, xM, yM))
    .filter(() => isInsidePath(outlinePath, xM, yM))
    .map(({ valueClass }) => valueClass.label);
}
