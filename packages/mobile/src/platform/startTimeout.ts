// A timeout that, unlike setTimeout on Android, also fires in the background.
import type { Clock } from './Clock';
import type { Unsubscribe } from './Unsubscribe';

/** Calls `onTimeout` once after `delayMs`. Calling the result cancels it. */
export function startTimeout(
  clock: Clock,
  delayMs: number,
  onTimeout: () => void
): Unsubscribe {
  const stopTicker = clock.startTicker(delayMs, () => {
    stopTicker();
    onTimeout();
  });
  return stopTicker;
}
