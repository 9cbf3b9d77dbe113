import { convertRegionToBounds, convertToRegion } from '../map/mapRegions';

const ANTIMERIDIAN_BOUNDS = { west: 178, south: -19, east: -176, north: -15 };

test.each([
  ['Android', -179, -354],
  ['iOS', 181, 6],
])(
  'normalises the region that %s reports across the antimeridian',
  (_system, longitude, longitudeDelta) => {
    const region = {
      latitude: -17,
      latitudeDelta: 4,
      longitude,
      longitudeDelta,
    };
    expect(convertRegionToBounds(region)).toEqual(ANTIMERIDIAN_BOUNDS);
  }
);

test('converts bounds across the antimeridian to a positive span', () => {
  expect(convertToRegion(ANTIMERIDIAN_BOUNDS)).toMatchObject({
    longitude: -179,
    longitudeDelta: 6,
  });
});

test('keeps the edges of a whole-world region apart', () => {
  const region = convertToRegion({
    west: -180,
    south: -60,
    east: 180,
    north: 70,
  });
  expect(region.longitudeDelta).toBe(359);
});
