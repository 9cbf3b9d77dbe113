// The area that a fleet upload covers, which grows with each of its requests.
import { getLongitudeSpan, type BoundingBox } from './boundingBox';
import {
  decodeGeohash7,
  GEOHASH_ZOOM_LEVEL,
  getGridCell,
  getGridCellBounds,
} from './heatGrid';

/** Moves the nearer edge, so the result may cross the antimeridian. */
function includeGeohash(
  bounds: BoundingBox | null,
  geohash7: string
): BoundingBox {
  const center = decodeGeohash7(geohash7);
  const gridCell = getGridCell(center, GEOHASH_ZOOM_LEVEL);
  const cellBounds = getGridCellBounds(gridCell, GEOHASH_ZOOM_LEVEL);
  if (bounds === null) {
    return cellBounds;
  }
  const extended = {
    ...bounds,
    south: Math.min(bounds.south, cellBounds.south),
    north: Math.max(bounds.north, cellBounds.north),
  };
  const eastwardSpan = getLongitudeSpan({ ...bounds, east: center.lon });
  const westwardSpan = getLongitudeSpan({ ...bounds, west: center.lon });
  if (eastwardSpan < getLongitudeSpan(bounds)) {
    return extended;
  }
  return eastwardSpan < westwardSpan
    ? { ...extended, east: cellBounds.east }
    : { ...extended, west: cellBounds.west };
}

/** `bounds` is null for an upload that has no readings yet. */
export function extendUploadBounds(
  bounds: BoundingBox | null,
  readings: { geohash7: string }[]
): BoundingBox | null {
  const geohashes = new Set(readings.map(reading => reading.geohash7));
  return [...geohashes].reduce(includeGeohash, bounds);
}
