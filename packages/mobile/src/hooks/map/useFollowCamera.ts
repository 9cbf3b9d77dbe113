// A map's camera: it follows the phone until the user pans or picks an area.
import { useMemo, useState } from 'react';

import type { MapCamera } from '../../platform/MapCanvas';

export interface FollowCamera {
  isFollowing: boolean;
  /** The camera that was asked for last. Each request is a new object. */
  requestedCamera: MapCamera | null;
  startFollowing(): void;
  stopFollowing(): void;
  moveCamera(camera: MapCamera): void;
}

export function useFollowCamera(isInitiallyFollowing: boolean): FollowCamera {
  const [isFollowing, setIsFollowing] = useState(isInitiallyFollowing);
  const [requestedCamera, setRequestedCamera] = useState<MapCamera | null>(
    null
  );
  const controls = useMemo(
    () => ({
      startFollowing: () => setIsFollowing(true),
      stopFollowing: () => setIsFollowing(false),
      moveCamera: (camera: MapCamera) => {
        setIsFollowing(false);
        setRequestedCamera(camera);
      },
    }),
    []
  );
  return { isFollowing, requestedCamera, ...controls };
}
