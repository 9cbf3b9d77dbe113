// Moves a mounted map to the `camera` prop, starting from the position that the
// previous mount left.
import type { BoundingBox } from '@wavetrail/shared';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type MapView from 'react-native-maps';
import type { Region } from 'react-native-maps';

import { getBoundsAround } from '../../../helpers/geometry';
import type { MapCamera } from '../../MapCanvas';
import { convertToLatLng, convertToRegion } from './mapRegions';

/** A street-level view, for a first camera that has no zoom to keep. */
const INITIAL_RADIUS_M = 400;

/** The state that outlives a mounted map. */
export interface MapPosition {
  visibleBounds?: BoundingBox;
  /** The last camera whose movement ended or was interrupted by the user. */
  completedCamera?: MapCamera;
}

interface MapCameraOptions {
  mapRef: RefObject<MapView | null>;
  positionRef: RefObject<MapPosition>;
  camera: MapCamera;
  bottomInsetPt: number;
  isReady: boolean;
}

interface MapCameraControl {
  initialRegion: Region;
  /** True once the map shows `initialRegion` above its inset. */
  isPositioned: boolean;
  completeMovement(): void;
}

function getCameraBounds(camera: MapCamera): BoundingBox {
  return 'bounds' in camera
    ? camera.bounds
    : getBoundsAround(camera.center, INITIAL_RADIUS_M);
}

/** Android runs a view command before the prop updates of the same frame. */
function runInNextFrame(command: () => void): () => void {
  const frameId = requestAnimationFrame(command);
  return () => cancelAnimationFrame(frameId);
}

export function useMapCamera({
  mapRef,
  positionRef,
  camera,
  bottomInsetPt,
  isReady,
}: MapCameraOptions): MapCameraControl {
  const [initialRegion] = useState(() =>
    convertToRegion(
      positionRef.current.visibleBounds ?? getCameraBounds(camera)
    )
  );
  const [isPositioned, setIsPositioned] = useState(false);
  const movingCameraRef = useRef<MapCamera | null>(null);

  // The map applies its initialRegion prop before it has its size and inset.
  useEffect(() => {
    if (!isReady || isPositioned) {
      return;
    }
    return runInNextFrame(() => {
      const position = positionRef.current;
      if (!position.visibleBounds) {
        position.visibleBounds = getCameraBounds(camera);
        position.completedCamera = camera;
      }
      mapRef.current?.animateToRegion(
        convertToRegion(position.visibleBounds),
        0
      );
      setIsPositioned(true);
    });
  }, [mapRef, positionRef, camera, isReady, isPositioned]);

  // A new inset cancels an animation, so it restarts an incomplete movement.
  useEffect(() => {
    if (!isPositioned || camera === positionRef.current.completedCamera) {
      return;
    }
    movingCameraRef.current = null;
    return runInNextFrame(() => {
      movingCameraRef.current = camera;
      if ('bounds' in camera) {
        mapRef.current?.animateToRegion(convertToRegion(camera.bounds));
      } else {
        mapRef.current?.animateCamera({
          center: convertToLatLng(camera.center),
        });
      }
    });
  }, [mapRef, positionRef, camera, bottomInsetPt, isPositioned]);

  function completeMovement(): void {
    if (movingCameraRef.current) {
      positionRef.current.completedCamera = movingCameraRef.current;
    }
  }

  return { initialRegion, isPositioned, completeMovement };
}
