// The app's one location watch, shared by surveys, background logging and maps.
import { shallow } from 'zustand/vanilla/shallow';

import type { Measurement, Position } from '../../../models/reading';
import type {
  LocationFix,
  LocationWatchOptions,
} from '../../../platform/LocationSource';
import type { Platform } from '../../../platform/Platform';
import type { Unsubscribe } from '../../../platform/Unsubscribe';
import { createPositionStore } from '../../../stores/positionStore';
import type { AvailabilityMonitor } from '../availability/AvailabilityMonitor';
import type { TimeBase } from '../TimeBase';
import { FixBuffer, type PositionResult } from './FixBuffer';

const CONTINUOUS_WATCH_OPTIONS: LocationWatchOptions = {
  intervalMs: 1000,
  isHighAccuracy: true,
};

/** Failures are also reported while a working watch seeks its first fix. */
const WATCH_RETRY_DELAY_MS = 60_000;

interface WatchRequest {
  options: LocationWatchOptions;
  /** `position` is null for a fix that is held until later ones confirm it. */
  onFix?: (position: Position | null) => void;
}

/** Receivers without a solution report 0,0 or an accuracy of 0 or less. */
function isValidPosition({ lat, lon, accuracyM }: Position): boolean {
  return accuracyM > 0 && (lat !== 0 || lon !== 0);
}

export class LocationTracker {
  readonly store = createPositionStore();
  private readonly fixBuffer: FixBuffer;
  private readonly requests = new Set<WatchRequest>();
  private activeOptions: LocationWatchOptions | null = null;
  private stopWatch: Unsubscribe | null = null;
  /** When the watch first failed. Null if a fix has arrived since. */
  private failureUptimeMs: number | null = null;

  constructor(
    private readonly platform: Platform,
    private readonly availabilityMonitor: AvailabilityMonitor
  ) {
    this.fixBuffer = new FixBuffer(platform.clock);
    availabilityMonitor.store.subscribe(() => this.updateWatch());
  }

  /**
   * Keeps the watch running until the result is called. It shows no prompt: the
   * watch starts as soon as location becomes available.
   */
  acquireWatch(
    options: LocationWatchOptions = CONTINUOUS_WATCH_OPTIONS,
    onFix?: WatchRequest['onFix']
  ): Unsubscribe {
    const request = { options, onFix };
    this.requests.add(request);
    this.updateWatch();
    return () => {
      this.requests.delete(request);
      this.updateWatch();
    };
  }

  findCurrentPosition(): PositionResult {
    return this.fixBuffer.findPosition(this.platform.clock.getUptimeMs());
  }

  /** `timeBase` is the one that gave the measurement its time. */
  locateMeasurement({ t }: Measurement, timeBase: TimeBase): PositionResult {
    return this.fixBuffer.findPosition(timeBase.convertToUptimeMs(t));
  }

  /** Returns options that satisfy every request, or null for no watch. */
  private getRequiredOptions(): LocationWatchOptions | null {
    const { locationPermission, locationBlockReason } =
      this.availabilityMonitor.store.getState();
    const canWatch =
      ['granted', 'approximate'].includes(locationPermission) &&
      locationBlockReason !== 'locationOff';
    if (!canWatch || this.requests.size === 0) {
      return null;
    }
    const requests = [...this.requests];
    return {
      intervalMs: Math.min(
        ...requests.map(({ options }) => options.intervalMs)
      ),
      isHighAccuracy: requests.some(({ options }) => options.isHighAccuracy),
    };
  }

  private updateWatch(): void {
    const options = this.getRequiredOptions();
    if (shallow(options, this.activeOptions) && !this.isRetryDue()) {
      return;
    }
    this.stopWatch?.();
    this.activeOptions = options;
    this.failureUptimeMs = null;
    this.stopWatch =
      options &&
      this.platform.locationSource.watchPosition(
        options,
        fix => this.handleFix(fix),
        () => this.handleFailure()
      );
  }

  private isRetryDue(): boolean {
    return (
      this.failureUptimeMs !== null &&
      this.platform.clock.getUptimeMs() - this.failureUptimeMs >=
        WATCH_RETRY_DELAY_MS
    );
  }

  private handleFailure(): void {
    this.failureUptimeMs ??= this.platform.clock.getUptimeMs();
    this.availabilityMonitor.refreshAvailability();
  }

  private handleFix({ t, lat, lon, accuracyM, speedMps }: LocationFix): void {
    const position = { lat, lon, accuracyM, speedMps };
    if (!isValidPosition(position)) {
      return;
    }
    this.failureUptimeMs = null;
    this.fixBuffer.addFix(position, t);
    const { isLastFixHeld } = this.fixBuffer;
    // A map shows the first fix at once, although recording waits for another.
    if (!isLastFixHeld || this.store.getState().position === null) {
      this.store.setState({ position });
    }
    // A copy, because a listener can replace its request.
    [...this.requests].forEach(request =>
      request.onFix?.(isLastFixHeld ? null : position)
    );
  }
}
