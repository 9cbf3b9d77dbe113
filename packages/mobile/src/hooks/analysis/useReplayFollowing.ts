// Pans the map to the replay's marker when it comes near an edge.
import {
  getBoundsCenter,
  getLongitudeSpan,
  normalizeLongitude,
  type BoundingBox,
  type Coordinate,
} from '@wavetrail/shared';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { MapViewport } from '../../platform/MapCanvas';
import type { FollowCamera } from '../map/useFollowCamera';

/** Of the view's width and height. A view of the whole path never has to move. */
const MAX_CENTER_OFFSET_RATIO = 0.4;
/** A map that is already where it should go reports no new viewport. */
const MOVE_TIMEOUT_MS = 1000;

function isNearEdge({ lat, lon }: Coordinate, bounds: BoundingBox): boolean {
  const center = getBoundsCenter(bounds);
  const offsetRatio = Math.max(
    Math.abs(lat - center.lat) / (bounds.north - bounds.south),
    Math.abs(normalizeLongitude(lon - center.lon)) / getLongitudeSpan(bounds)
  );
  return offsetRatio > MAX_CENTER_OFFSET_RATIO;
}

/** `marker` is null while it is not followed. */
export function useReplayFollowing(
  marker: Coordinate | null,
  viewport: MapViewport | null,
  { requestedCamera, moveCamera }: FollowCamera
): void {
  // `viewport` is out of date from a request until the map has stopped moving.
  const lastRequestRef = useRef({ viewport, timeMs: 0 });
  const recordRequest = useEffectEvent(() => {
    lastRequestRef.current = { viewport, timeMs: Date.now() };
  });
  useEffect(() => recordRequest(), [requestedCamera]);

  useEffect(() => {
    const lastRequest = lastRequestRef.current;
    const isMoving =
      viewport === lastRequest.viewport &&
      Date.now() - lastRequest.timeMs < MOVE_TIMEOUT_MS;
    if (
      marker &&
      viewport &&
      !isMoving &&
      isNearEdge(marker, viewport.bounds)
    ) {
      moveCamera({ center: marker });
    }
  }, [marker, viewport, moveCamera]);
}
