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
/** Above this, the centre of the view would itself be near the edge. */
const MAX_TOP_INSET_RATIO = 0.4;

function isNearEdge(
  { lat, lon }: Coordinate,
  view: BoundingBox,
  topInsetRatio: number
): boolean {
  const insetDegrees =
    (view.north - view.south) * Math.min(topInsetRatio, MAX_TOP_INSET_RATIO);
  const bounds = { ...view, north: view.north - insetDegrees };
  const center = getBoundsCenter(bounds);
  const offsetRatio = Math.max(
    Math.abs(lat - center.lat) / (bounds.north - bounds.south),
    Math.abs(normalizeLongitude(lon - center.lon)) / getLongitudeSpan(bounds)
  );
  return offsetRatio > MAX_CENTER_OFFSET_RATIO;
}

/**
 * `marker` is null while it is not followed. `topInsetRatio` is the part of the
 * view's height that the legend covers.
 */
export function useReplayFollowing(
  marker: Coordinate | null,
  viewport: MapViewport | null,
  topInsetRatio: number,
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
      isNearEdge(marker, viewport.bounds, topInsetRatio)
    ) {
      moveCamera({ center: marker });
    }
  }, [marker, viewport, topInsetRatio, moveCamera]);
}
