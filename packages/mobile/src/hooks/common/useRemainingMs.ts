// The time left until a deadline, updated every second.
import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';

/** Returns 0 if `deadlineMs` is null or has passed. */
export function useRemainingMs(deadlineMs: number | null): number {
  const { clock } = useServices().platform;
  const [remainingMs, setRemainingMs] = useState(0);
  useEffect(() => {
    const timer = setInterval(updateRemainingMs, 1000);
    function updateRemainingMs(): void {
      const durationMs = Math.max(0, (deadlineMs ?? 0) - clock.getTimeMs());
      setRemainingMs(durationMs);
      if (durationMs === 0) {
        clearInterval(timer);
      }
    }
    updateRemainingMs();
    return () => clearInterval(timer);
  }, [clock, deadlineMs]);
  return remainingMs;
}
