import fc from 'fast-check';
import { expect, test } from 'vitest';

import { normalizeLongitude } from '../boundingBox';
import { encodeGeohash7, getGridCell, getGridCellBounds } from '../heatGrid';
import { extendUploadBounds } from '../uploadBounds';

/** Steps of 0.001° make repeated and adjacent geohash-7 cells common. */
const offsetsArbitrary = fc.array(
  fc.integer({ min: -9, max: 9 }).map(step => (step + 0.5) / 1000),
  { minLength: 1 }
);

test('an upload without readings has no bounds', () => {
  expect(extendUploadBounds(null, [])).toBeNull();
});

test.each([0, 180])(
  'bounds around longitude %d end at the outermost cells, in any order',
  centerLon => {
    const getPosition = offset => ({
      lat: offset,
      lon: normalizeLongitude(centerLon + offset),
    });
    const getCellBounds = offset =>
      getGridCellBounds(getGridCell(getPosition(offset), 17), 17);

    fc.assert(
      fc.property(offsetsArbitrary, offsets => {
        const readings = offsets.map(offset => ({
          geohash7: encodeGeohash7(getPosition(offset)),
        }));
        const { west, south } = getCellBounds(Math.min(...offsets));
        const { east, north } = getCellBounds(Math.max(...offsets));

        expect(extendUploadBounds(null, readings)).toEqual({
          west,
          south,
          east,
          north,
        });
      }),
      { seed: 1 }
    );
  }
);
