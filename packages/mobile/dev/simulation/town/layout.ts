// The streets, river, parks and buildings of a fictional 2.5 × 2 km town.
import {
  listIntegers,
  toPoint,
  tracePath,
  traceRectangle,
  type GridPosition,
} from './grid';
import { getHashFraction, type Point } from './plane';

type GridArea = [southWest: GridPosition, northEast: GridPosition];

// prettier-ignore
const PARK_AREAS: GridArea[] = [
  [[-10, -4], [10, -2]], // Both banks of the river.
  [[1, 0], [3, 2]],
  [[-6, 2], [-3, 5]],
  [[2, 6], [4, 8]],
  [[-4, -8], [-2, -6]],
  [[7, 0], [8, 1]],
];

// prettier-ignore
const MAIN_ROAD_POSITIONS: GridPosition[][] = [
  [[-16, 0], [16, 0]],
  [[0, -16], [0, 16]],
  [[4, 0], [15, 11]],
  [[-6, 5], [-13, 12]],
  [[4, 0], [4, -6], [-6, -6], [-6, 5], [9, 5]],
  [[4, -6], [11, -13]],
];

function isBuiltUp([column, row]: GridPosition): boolean {
  const isInPark = PARK_AREAS.some(
    ([[west, south], [east, north]]) =>
      column >= west && column < east && row >= south && row < north
  );
  const radius = Math.hypot(column + 0.5, row + 0.5);
  return !isInPark && radius < 10.2 + 1.4 * getHashFraction(column, row);
}

/** The south-west corner of each block that has buildings. */
const BLOCK_POSITIONS = listIntegers(-10, 9)
  .flatMap(column =>
    listIntegers(-10, 9).map((row): GridPosition => [column, row])
  )
  .filter(isBuiltUp);

/** Omits some streets, which merges blocks and makes T-junctions. */
function traceSideStreets([west, south]: GridPosition): Point[][] {
  const [east, north] = [west + 1, south + 1];
  // prettier-ignore
  const edges: GridPosition[][] = [
    [[west, south], [east, south]],
    [[west, north], [east, north]],
    [[west, south], [west, north]],
    [[east, south], [east, north]],
  ];
  return edges
    .filter(edge => getHashFraction(...edge.flat()) > 0.17)
    .map(tracePath);
}

function traceBuildings([column, row]: GridPosition): Point[][] {
  return listIntegers(0, 5)
    .filter(index => getHashFraction(index, column, row) > 0.12)
    .map(index => {
      const west = column + 0.12 + 0.265 * (index % 3);
      const width = 0.16 + 0.08 * getHashFraction(row, index, column);
      const depth = 0.16 + 0.16 * getHashFraction(column, row, index);
      const south = index < 3 ? row + 0.14 : row + 0.86 - depth;
      return traceRectangle([west, south], [west + width, south + depth]);
    });
}

export const MAIN_ROADS = MAIN_ROAD_POSITIONS.map(tracePath);
export const SIDE_STREETS = BLOCK_POSITIONS.flatMap(traceSideStreets);
export const BUILDINGS = BLOCK_POSITIONS.flatMap(traceBuildings);
export const PARKS = PARK_AREAS.map(area => traceRectangle(...area));

/** The centre line. */
export const RIVER = listIntegers(-80, 80).map(step =>
  toPoint([step / 5, -3 + 0.42 * Math.sin(step / 6)])
);

export const AREA_LABELS = [
  { name: 'Old Town', point: toPoint([-2, 1.5]) },
  { name: 'Abbey Green', point: toPoint([2, 1]) },
  { name: 'Beacon Park', point: toPoint([-4.5, 3.5]) },
  { name: 'Northgate', point: toPoint([-1.5, 7.5]) },
  { name: 'Eastfield', point: toPoint([7, -1]) },
  { name: 'Mill Quarter', point: toPoint([2, -7.5]) },
];
