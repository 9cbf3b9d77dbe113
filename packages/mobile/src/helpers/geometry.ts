// Distances and bounding boxes on the Earth's surface.
import {
  getBoundsCenter,
  getLongitudeSpan,
  normalizeBounds,
  normalizeLongitude,
  type BoundingBox,
  type Coordinate,
} from '@wavetrail/shared';

/** The IUGG mean radius. */
const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial bearing, from 0 up to 360, clockwise from north. */
export function getBearingDegrees(from: Coordinate, to: Coordinate): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDifference = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const bearing = Math.atan2(
    Math.sin(lonDifference) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) -
      Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDifference)
  );
  return (bearing / RADIANS_PER_DEGREE + 360) % 360;
}

/** The width is measured along the middle latitude. */
export function getBoundsSize(bounds: BoundingBox): {
  widthM: number;
  heightM: number;
} {
  const { lat } = getBoundsCenter(bounds);
  return {
    widthM:
      getLongitudeSpan(bounds) *
      METERS_PER_DEGREE *
      Math.cos(lat * RADIANS_PER_DEGREE),
    heightM: (bounds.north - bounds.south) * METERS_PER_DEGREE,
  };
}

/** Accurate for offsets of up to some tens of kilometres. */
export function offsetCoordinate(
  { lat, lon }: Coordinate,
  eastM: number,
  northM: number
): Coordinate {
  const metersPerLonDegree =
    METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    lat: lat + northM / METERS_PER_DEGREE,
    lon: normalizeLongitude(lon + eastM / metersPerLonDegree),
  };
}

/** `fraction` is 0 at `from` and 1 at `to`. Takes the shorter direction. */
export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number
): Coordinate {
  const lonDifference = normalizeLongitude(to.lon - from.lon);
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: normalizeLongitude(from.lon + lonDifference * fraction),
  };
}

export function getBoundsAround(
  center: Coordinate,
  radiusM: number
): BoundingBox {
  const southWest = offsetCoordinate(center, -radiusM, -radiusM);
  const northEast = offsetCoordinate(center, radiusM, radiusM);
  return normalizeBounds({
    west: southWest.lon,
    south: southWest.lat,
    east: northEast.lon,
    north: northEast.lat,
  });
}

/** About 90 m, so that a single point still gives a street-level view. */
const MIN_BOUNDS_MARGIN_DEGREES = 0.0008;

/** Returns a box around `coordinates` with a margin, or null if empty. */
export function getPaddedBounds(
  coordinates: Coordinate[],
  marginRatio: number = 0.15
): BoundingBox | null {
  if (coordinates.length === 0) {
    return null;
  }
  const origin = coordinates[0];
  let [west, east] = [origin.lon, origin.lon];
  let [south, north] = [origin.lat, origin.lat];
  for (const { lat, lon } of coordinates) {
    // Relative to the origin, a path across the antimeridian is continuous.
    const continuousLon = origin.lon + normalizeLongitude(lon - origin.lon);
    west = Math.min(west, continuousLon);
    east = Math.max(east, continuousLon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  const getMargin = (span: number): number =>
    Math.max(span * marginRatio, MIN_BOUNDS_MARGIN_DEGREES);
  return normalizeBounds({
    west: west - getMargin(east - west),
    south: south - getMargin(north - south),
    east: east + getMargin(east - west),
    north: north + getMargin(north - south),
  });
}

export const WORLD_BOUNDS: BoundingBox = {
  west: -180,
  south: -90,
  east: 180,
  north: 90,
};

/** Returns the south-west and north-east corners. */
export function getCorners(bounds: BoundingBox): Coordinate[] {
  return [
    { lat: bounds.south, lon: bounds.west },
    { lat: bounds.north, lon: bounds.east },
  ];
}
