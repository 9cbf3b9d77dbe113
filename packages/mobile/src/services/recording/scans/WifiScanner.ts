// Requests WiFi scans within the system's limit, and reports each new result
// once. It outlives surveys, because the limit applies to the whole app.
import { max } from 'd3-array';

import type { Clock } from '../../../platform/Clock';
import type { Unsubscribe } from '../../../platform/Unsubscribe';
import type { RawAccessPoint, WifiSource } from '../../../platform/WifiSource';
import { SharedSensor } from '../sampling/SharedSensor';

/** Android allows 4 scans in 2 minutes. The margin absorbs timer jitter. */
const THROTTLED_SCAN_INTERVAL_MS = 30_500;
/** About the time that one scan of every band takes. */
const UNTHROTTLED_SCAN_INTERVAL_MS = 4000;
/** An entry this much older than a scan's newest is from an earlier scan. */
const MAX_SCAN_DURATION_MS = 10_000;
const POLL_INTERVAL_MS = 1000;

export interface WifiScan {
  uptimeMs: number;
  accessPoints: RawAccessPoint[];
}

export class WifiScanner {
  blockReason: 'wifiOff' | 'sensorFailed' | null = null;
  private readonly sensor = new SharedSensor<WifiScan>(() =>
    this.startScanning()
  );
  private scanIntervalMs = THROTTLED_SCAN_INTERVAL_MS;
  private lastRequestUptimeMs = -Infinity;
  private lastScanUptimeMs = -Infinity;
  private readonly activeListeners = new Set<unknown>();

  constructor(
    private readonly wifiSource: WifiSource,
    private readonly clock: Clock
  ) {}

  /** A passive listener uses up none of the scans that throttling allows. */
  addListener(
    listener: (scan: WifiScan) => void,
    isPassive: boolean
  ): Unsubscribe {
    if (!isPassive) {
      this.activeListeners.add(listener);
    }
    const removeListener = this.sensor.addListener(listener);
    return () => {
      this.activeListeners.delete(listener);
      removeListener();
    };
  }

  /** True while no scan is running and throttling delays the next one. */
  isThrottled(): boolean {
    const isScanRunning =
      this.lastScanUptimeMs < this.lastRequestUptimeMs &&
      this.clock.getUptimeMs() - this.lastRequestUptimeMs <
        MAX_SCAN_DURATION_MS;
    return (
      this.scanIntervalMs === THROTTLED_SCAN_INTERVAL_MS &&
      this.getNextScanDelayMs() > 0 &&
      !isScanRunning
    );
  }

  getNextScanDelayMs(): number {
    const nextUptimeMs = this.lastRequestUptimeMs + this.scanIntervalMs;
    return Math.max(0, nextUptimeMs - this.clock.getUptimeMs());
  }

  private startScanning(): Unsubscribe {
    const removeListener = this.wifiSource.addScanListener(accessPoints =>
      this.handleResults(accessPoints)
    );
    const stopTicker = this.clock.startTicker(POLL_INTERVAL_MS, () =>
      this.requestScanIfDue()
    );
    this.requestScanIfDue();
    return () => {
      stopTicker();
      removeListener();
    };
  }

  private async requestScanIfDue(): Promise<void> {
    try {
      const state = await this.wifiSource.getState();
      this.blockReason = state.isScanAvailable ? null : 'wifiOff';
      this.scanIntervalMs = state.isThrottleEnabled
        ? THROTTLED_SCAN_INTERVAL_MS
        : UNTHROTTLED_SCAN_INTERVAL_MS;
      const isScanNeeded =
        !state.isThrottleEnabled || this.activeListeners.size > 0;
      if (
        state.isScanAvailable &&
        isScanNeeded &&
        this.getNextScanDelayMs() === 0
      ) {
        // A refused request counts too, and the last result is reused.
        this.lastRequestUptimeMs = this.clock.getUptimeMs();
        await this.wifiSource.requestScan();
      }
    } catch {
      this.blockReason = 'sensorFailed';
    }
  }

  private handleResults(accessPoints: RawAccessPoint[]): void {
    const uptimeMs =
      max(accessPoints, accessPoint => accessPoint.uptimeMs) ??
      this.clock.getUptimeMs();
    if (uptimeMs <= this.lastScanUptimeMs) {
      return;
    }
    const cutoffUptimeMs = Math.max(
      this.lastScanUptimeMs,
      uptimeMs - MAX_SCAN_DURATION_MS
    );
    this.lastScanUptimeMs = uptimeMs;
    this.sensor.emitEvent({
      uptimeMs,
      accessPoints: accessPoints.filter(
        accessPoint => accessPoint.uptimeMs > cutoffUptimeMs
      ),
    });
  }
}
