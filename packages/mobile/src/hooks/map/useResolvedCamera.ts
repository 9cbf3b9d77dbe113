// Turns follow mode and camera requests into the camera that a map is given.
import {
  getLongitudeSpan,
  normalizeBounds,
  type Coordinate,
} from '@wavetrail/shared';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { getBoundsAround } from '../../helpers/geometry';
import type { MapCamera, MapViewport } from '../../platform/MapCanvas';
import type { FollowCamera } from './useFollowCamera';

/** For a map that has neither data nor a position to show. */
export const OVERVIEW_CAMERA: MapCamera = {
  bounds: { west: -25, south: 20, east: 45, north: 62 },
};

/** The bounds are short, so that their width of 600 m decides the zoom. */
function createStreetCamera(position: Coordinate): MapCamera {
  const { west, east } = getBoundsAround(position, 300);
  return { bounds: { ...getBoundsAround(position, 50), west, east } };
}

/** Centres `position` in the part of the map below `topInsetPt`. */
function createCenteredCamera(
  { lat, lon }: Coordinate,
  { bounds, widthPt }: MapViewport,
  topInsetPt: number
): MapCamera {
  const latDegreesPerPt =
    (getLongitudeSpan(bounds) / widthPt) * Math.cos((lat * Math.PI) / 180);
  return { center: { lat: lat + (topInsetPt / 2) * latDegreesPerPt, lon } };
}

/** Extends bounds northwards, so that they fit below `topInsetPt`. */
function createInsetCamera(
  camera: MapCamera,
  topInsetPt: number,
  heightPt: number
): MapCamera {
  if ('center' in camera || heightPt <= topInsetPt) {
    return camera;
  }
  const { south, north } = camera.bounds;
  const span = ((north - south) * heightPt) / (heightPt - topInsetPt);
  return { bounds: normalizeBounds({ ...camera.bounds, north: south + span }) };
}

/** Following starts at street level, and then keeps the user's own zoom. */
export function useResolvedCamera(
  { isFollowing, requestedCamera }: FollowCamera,
  position: Coordinate | null,
  viewport: MapViewport | null,
  topInsetPt: number,
  uncoveredHeightPt: number
): MapCamera {
  const [camera, setCamera] = useState(
    isFollowing && position
      ? createStreetCamera(position)
      : (requestedCamera ?? OVERVIEW_CAMERA)
  );
  // The zoom to street level is complete once the viewport differs from this.
  const initialViewportRef = useRef<MapViewport | null>(null);

  const followPosition = useEffectEvent((coordinate: Coordinate) => {
    initialViewportRef.current ??= viewport;
    const isZoomed = viewport && viewport !== initialViewportRef.current;
    setCamera(
      isZoomed
        ? createCenteredCamera(coordinate, viewport, topInsetPt)
        : createStreetCamera(coordinate)
    );
  });

  useEffect(() => {
    if (!isFollowing) {
      initialViewportRef.current = null;
    } else if (position) {
      followPosition(position);
    }
  }, [isFollowing, position]);

  const applyRequest = useEffectEvent((request: MapCamera) =>
    setCamera(createInsetCamera(request, topInsetPt, uncoveredHeightPt))
  );
  useEffect(() => {
    if (requestedCamera) {
      applyRequest(requestedCamera);
    }
  }, [requestedCamera]);

  return camera;
}
