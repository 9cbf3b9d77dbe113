// The phone's position, watched while the screen is visible.
import type { Position } from '../models/reading';
import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useIsVisible } from './useIsVisible';

export function usePosition(): Position | null {
  const { locationTracker, positionStore } = useServices();
  const isVisible = useIsVisible();
  const [position, setPosition] = useState(positionStore.getState().position);
  useEffect(
    () =>
      isVisible
        ? locationTracker.acquireWatch(undefined, setPosition)
        : undefined,
    [locationTracker, isVisible]
  );
  return position;
}
