import fc from 'fast-check';
import ngeohash from 'ngeohash';
import { describe, expect, test } from 'vitest';

import {
  decodeGeohash7,
  encodeGeohash7,
  getGridCell,
  getGridCellBounds,
  getGridRanges,
} from '../heatGrid';

const coordinateArbitrary = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('a level 17 cell has the bounds of its geohash-7 cell', () => {
  fc.assert(
    fc.property(coordinateArbitrary, coordinate => {
      const [south, west, north, east] = ngeohash.decode_bbox(
        encodeGeohash7(coordinate)
      );

      const bounds = getGridCellBounds(getGridCell(coordinate, 17), 17);

      expect(bounds).toEqual({ west, south, east, north });
    }),
    { seed: 1 }
  );
});

test('each coarser level merges 2 by 2 cells', () => {
  fc.assert(
    fc.property(
      coordinateArbitrary,
      fc.integer({ min: 1, max: 19 }),
      (coordinate, zoomLevel) => {
        const { row, column } = getGridCell(coordinate, zoomLevel);

        expect(getGridCell(coordinate, zoomLevel - 1)).toEqual({
          row: Math.floor(row / 2),
          column: Math.floor(column / 2),
        });
      }
    ),
    { seed: 2 }
  );
});

test('a point on a cell edge has the same cell after a geohash round trip', () => {
  const coordinate = { lat: 45, lon: 0 };

  const decoded = decodeGeohash7(encodeGeohash7(coordinate));

  expect(getGridCell(decoded, 17)).toEqual(getGridCell(coordinate, 17));
});

describe('getGridRanges', () => {
  test('splits a box that crosses the antimeridian', () => {
    const bounds = { west: 170, south: 1, east: -170, north: 2 };

    expect(getGridRanges(bounds, 2)).toEqual([
      { minRow: 2, maxRow: 2, minColumn: 7, maxColumn: 7 },
      { minRow: 2, maxRow: 2, minColumn: 0, maxColumn: 0 },
    ]);
  });

  test('lists a column once when both edges of a crossing box are in it', () => {
    const bounds = { west: 20, south: 1, east: 10, north: 2 };

    expect(getGridRanges(bounds, 2)).toEqual([
      { minRow: 2, maxRow: 2, minColumn: 0, maxColumn: 7 },
    ]);
  });
});
