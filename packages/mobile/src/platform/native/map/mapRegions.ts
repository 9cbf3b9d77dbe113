// Converts between the app's coordinates and those of react-native-maps.
import {
  getBoundsCenter,
  getLongitudeSpan,
  normalizeBounds,
  normalizeLongitude,
  type BoundingBox,
  type Coordinate,
} from '@wavetrail/shared';
import type { LatLng, Region } from 'react-native-maps';

/** Google Maps wraps longitudes, so a span of 360° would collapse to 0°. */
const MAX_LONGITUDE_SPAN = 359;

export function convertToLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertToCoordinate({
  latitude,
  longitude,
}: LatLng): Coordinate {
  return { lat: latitude, lon: normalizeLongitude(longitude) };
}

export function convertToRegion(bounds: BoundingBox): Region {
  return {
    ...convertToLatLng(getBoundsCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: Math.min(getLongitudeSpan(bounds), MAX_LONGITUDE_SPAN),
  };
}

export function convertRegionToBounds({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): BoundingBox {
  // Across the antimeridian, Android reports a negative longitudeDelta.
  const longitudeSpan =
    longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return normalizeBounds({
    west: longitude - longitudeSpan / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeSpan / 2,
    north: latitude + latitudeDelta / 2,
  });
}

export function convertCornersToBounds({
  southWest,
  northEast,
}: {
  southWest: LatLng;
  northEast: LatLng;
}): BoundingBox {
  return normalizeBounds({
    west: southWest.longitude,
    south: southWest.latitude,
    east: northEast.longitude,
    north: northEast.latitude,
  });
}
