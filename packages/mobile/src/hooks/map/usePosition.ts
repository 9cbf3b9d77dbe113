// The phone's position. It is watched, and not null, only on a visible screen.
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { Position } from '../../models/reading';
import { useIsVisible } from '../common/useIsVisible';

export function usePosition(): Position | null {
  const { locationTracker, positionStore } = useServices();
  const isVisible = useIsVisible();
  useEffect(
    () => (isVisible ? locationTracker.acquireWatch() : undefined),
    [locationTracker, isVisible]
  );
  return useStore(positionStore, state => (isVisible ? state.position : null));
}
