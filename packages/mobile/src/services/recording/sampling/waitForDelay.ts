// A cancellable delay that also elapses while the screen is off.
import type { Clock } from '../../../platform/Clock';

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(
  clock: Clock,
  delayMs: number,
  signal: AbortSignal
): Promise<void> {
  return new Promise(resolve => {
    const endWait = (): void => {
      stopTicker();
      signal.removeEventListener('abort', endWait);
      resolve();
    };
    const stopTicker = clock.startTicker(delayMs, endWait);
    signal.addEventListener('abort', endWait);
  });
}
