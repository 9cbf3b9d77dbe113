// The start of the local day, in epoch milliseconds. It changes at midnight.
import { startOfDay } from 'date-fns';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useIsVisible } from './useIsVisible';

/** Polling also notices a change of the system clock or the time zone. */
const POLL_INTERVAL_MS = 1000;

export function useStartOfToday(): number {
  const { clock } = useServices().platform;
  const isVisible = useIsVisible();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = isVisible
        ? setInterval(onChange, POLL_INTERVAL_MS)
        : undefined;
      return () => clearInterval(timer);
    },
    [isVisible]
  );
  return useSyncExternalStore(subscribe, () =>
    startOfDay(clock.getTimeMs()).getTime()
  );
}
