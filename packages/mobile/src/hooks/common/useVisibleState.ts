// A store's state. Its changes render nothing while the screen is hidden.
import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

import { useIsVisible } from './useIsVisible';

function skipSubscription(): () => void {
  return () => undefined;
}

export function useVisibleState<State>(store: StoreApi<State>): State {
  const isVisible = useIsVisible();
  return useSyncExternalStore(
    isVisible ? store.subscribe : skipSubscription,
    store.getState
  );
}
