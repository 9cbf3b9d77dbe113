import {
  getDistanceM,
  getPaddedBounds,
  interpolateCoordinate,
} from '../geometry';

test('one degree of latitude is 111.2 km', () => {
  expect(getDistanceM({ lat: 10, lon: 5 }, { lat: 11, lon: 5 })).toBeCloseTo(
    111_195,
    0
  );
});

describe('across the antimeridian', () => {
  const west = { lat: 0, lon: 179 };
  const east = { lat: 0, lon: -179 };

  test('bounds stay narrow', () => {
    expect(getPaddedBounds([west, east], 0.5)).toMatchObject({
      west: 178,
      east: -178,
    });
  });

  test('interpolation takes the short direction', () => {
    expect(interpolateCoordinate(west, east, 0.75).lon).toBe(-179.5);
  });
});
