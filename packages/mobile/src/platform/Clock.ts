// The time sources that recording uses.
import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  /** Epoch milliseconds. Jumps when the system clock is set. */
  getTimeMs(): number;
  /** Monotonic milliseconds, on the same base as modem and scan timestamps. */
  getUptimeMs(): number;
  /** Calls `onTick` every `intervalMs`, also while the screen is off. */
  startTicker(intervalMs: number, onTick: () => void): Unsubscribe;
}
