// The phone's position, only from a fix that is recent and accurate enough to
// record with. `usePosition` also returns the last known one.
import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { Position } from '../../models/reading';
import { useIsVisible } from '../common/useIsVisible';

export function useCurrentPosition(): Position | null {
  const { locationTracker } = useServices();
  const isVisible = useIsVisible();
  const [position, setPosition] = useState<Position | null>(null);
  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const updatePosition = (): void =>
      setPosition(locationTracker.findCurrentPosition().position ?? null);
    updatePosition();
    return locationTracker.acquireWatch(undefined, updatePosition);
  }, [locationTracker, isVisible]);
  return position;
}
