// Position fixes.
import type { Position } from '../models/reading';
import type { Unsubscribe } from './Unsubscribe';

export interface LocationFix extends Position {
  /** When the fix was taken, in epoch milliseconds. */
  t: number;
}

export interface LocationWatchOptions {
  intervalMs: number;
  isHighAccuracy: boolean;
}

export type LocationFailure = 'permissionDenied' | 'unavailable';

export interface LocationSource {
  /** Whether the system's location switch is on. */
  isEnabled(): Promise<boolean>;
  /** Only one watch may be active: end it before starting another. */
  watchPosition(
    options: LocationWatchOptions,
    onFix: (fix: LocationFix) => void,
    onFailure: (failure: LocationFailure) => void
  ): Unsubscribe;
}
