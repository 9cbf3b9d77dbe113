// The Web Mercator projection, in which base maps are drawn.
import {
  getBoundsCenter,
  getLongitudeSpan,
  normalizeLongitude,
  type BoundingBox,
  type Coordinate,
} from '@wavetrail/shared';

import { offsetCoordinate } from './geometry';

const WORLD_SIZE_PX = 256;
/** The projected world is a square between these latitudes. */
const MAX_LATITUDE = 85.0511;

export interface PixelPosition {
  x: number;
  y: number;
}

export interface PixelSize {
  width: number;
  height: number;
}

/** What a map shows. The world is 256 × 2^`zoom` pixels wide. */
export interface MapExtent extends PixelSize {
  center: Coordinate;
  zoom: number;
}

/** Returns the distance north of the equator, in world widths. */
function projectLatitude(lat: number): number {
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(lat, MAX_LATITUDE));
  return Math.asinh(Math.tan((clampedLat * Math.PI) / 180)) / (2 * Math.PI);
}

function unprojectLatitude(northing: number): number {
  return (Math.atan(Math.sinh(northing * 2 * Math.PI)) * 180) / Math.PI;
}

/** Returns the closest view of `size` that shows all of `bounds`. */
export function fitMapExtent(bounds: BoundingBox, size: PixelSize): MapExtent {
  const [north, south] = [bounds.north, bounds.south].map(projectLatitude);
  const worldSizePx = Math.min(
    size.width / (getLongitudeSpan(bounds) / 360),
    size.height / (north - south)
  );
  return {
    ...size,
    center: {
      lat: unprojectLatitude((north + south) / 2),
      lon: getBoundsCenter(bounds).lon,
    },
    zoom: Math.log2(worldSizePx / WORLD_SIZE_PX),
  };
}

export function createProjection({
  center,
  zoom,
  width,
  height,
}: MapExtent): (coordinate: Coordinate) => PixelPosition {
  const worldSizePx = WORLD_SIZE_PX * 2 ** zoom;
  const centerNorthing = projectLatitude(center.lat);
  return ({ lat, lon }) => ({
    x: width / 2 + (normalizeLongitude(lon - center.lon) / 360) * worldSizePx,
    y: height / 2 + (centerNorthing - projectLatitude(lat)) * worldSizePx,
  });
}

/** `west` and `east` can exceed ±180. */
export function getExtentEdges({
  center,
  zoom,
  width,
  height,
}: MapExtent): BoundingBox {
  const worldSizePx = WORLD_SIZE_PX * 2 ** zoom;
  const centerNorthing = projectLatitude(center.lat);
  return {
    west: center.lon - (180 * width) / worldSizePx,
    east: center.lon + (180 * width) / worldSizePx,
    south: unprojectLatitude(centerNorthing - height / 2 / worldSizePx),
    north: unprojectLatitude(centerNorthing + height / 2 / worldSizePx),
  };
}

/** Returns the scale at the centre of `extent`. */
export function getPixelsPerMeter(extent: MapExtent): number {
  const { x } = createProjection(extent)(offsetCoordinate(extent.center, 1, 0));
  return x - extent.width / 2;
}
