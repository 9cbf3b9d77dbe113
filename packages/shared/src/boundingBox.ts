// Geographic coordinates and bounding boxes, in WGS 84 degrees.

export interface Coordinate {
  lat: number;
  lon: number;
}

/** `west` is greater than `east` when the box crosses the antimeridian. */
export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Maps any longitude to the range -180 to 180. */
export function normalizeLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360);
}

export function getLongitudeSpan({ west, east }: BoundingBox): number {
  return east >= west ? east - west : east - west + 360;
}

export function getBoundsCenter(bounds: BoundingBox): Coordinate {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lon: normalizeLongitude(bounds.west + getLongitudeSpan(bounds) / 2),
  };
}

/** Builds a box from edges that a map view reports, which can exceed ±180. */
export function normalizeBounds(bounds: BoundingBox): BoundingBox {
  const coversAllLongitudes = bounds.east - bounds.west >= 360;
  return {
    west: coversAllLongitudes ? -180 : normalizeLongitude(bounds.west),
    south: Math.max(bounds.south, -90),
    east: coversAllLongitudes ? 180 : normalizeLongitude(bounds.east),
    north: Math.min(bounds.north, 90),
  };
}
