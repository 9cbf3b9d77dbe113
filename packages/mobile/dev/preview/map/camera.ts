// Moves a Leaflet map and reads its viewport, allowing for the bottom inset.
import { getLongitudeSpan, normalizeBounds } from '@wavetrail/shared';
import type * as Leaflet from 'leaflet';

import type { MapCamera, MapViewport } from '../../../src/platform/MapCanvas';
import { toLatLng } from './overlayLayers';

/** Keeps the viewport valid when a sheet covers the whole map. */
const MIN_VISIBLE_HEIGHT_PT = 40;

function clampInset(map: Leaflet.Map, bottomInsetPt: number): number {
  return Math.min(bottomInsetPt, map.getSize().y - MIN_VISIBLE_HEIGHT_PT);
}

export function moveCamera(
  map: Leaflet.Map,
  camera: MapCamera,
  bottomInsetPt: number
): void {
  const insetPt = clampInset(map, bottomInsetPt);
  if ('center' in camera) {
    const center = map.project(toLatLng(camera.center)).add([0, insetPt / 2]);
    map.panTo(map.unproject(center), { animate: false });
    return;
  }
  const { west, south, north } = camera.bounds;
  const east = west + getLongitudeSpan(camera.bounds);
  map.fitBounds(
    [
      [south, west],
      [north, east],
    ],
    {
      paddingBottomRight: [0, insetPt],
      animate: false,
    }
  );
}

export function getViewport(
  map: Leaflet.Map,
  bottomInsetPt: number
): MapViewport {
  const size = map.getSize();
  const visibleHeightPt = size.y - clampInset(map, bottomInsetPt);
  const northWest = map.containerPointToLatLng([0, 0]);
  const southEast = map.containerPointToLatLng([size.x, visibleHeightPt]);
  return {
    bounds: normalizeBounds({
      west: northWest.lng,
      south: southEast.lat,
      east: southEast.lng,
      north: northWest.lat,
    }),
    widthPt: size.x,
  };
}
