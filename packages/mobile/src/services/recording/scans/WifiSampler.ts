// Samples WiFi: a scan is fresh once, and stale until the next one arrives.
import type { ScanMeasurement } from '../../../models/reading';
import { createScanMeasurement } from '../../../models/validRange';
import type { Unsubscribe } from '../../../platform/Unsubscribe';
import type {
  SampleResult,
  ScanStatus,
  SignalSampler,
} from '../sampling/SignalSampler';
import type { TimeBase } from '../TimeBase';
import { normalizeTransmitterName } from './transmitterName';
import type { WifiScan, WifiScanner } from './WifiScanner';

/** The system's throttle window. It cannot explain a longer wait. */
const MAX_SCAN_AGE_MS = 120_000;

export class WifiSampler implements SignalSampler {
  readonly stopSampling: Unsubscribe;
  private readonly startTimeMs: number;
  private lastScan: ScanMeasurement | null = null;
  private isLastScanFresh = false;

  constructor(
    private readonly scanner: WifiScanner,
    private readonly timeBase: TimeBase,
    isPassive: boolean = false
  ) {
    this.startTimeMs = timeBase.getTimeMs();
    this.stopSampling = scanner.addListener(
      scan => this.handleScan(scan),
      isPassive
    );
  }

  async takeSample(): Promise<SampleResult> {
    const t = this.timeBase.getTimeMs();
    if (this.scanner.blockReason) {
      return { blockReason: this.scanner.blockReason };
    }
    if (!this.lastScan || t - this.lastScan.t > MAX_SCAN_AGE_MS) {
      return { blockReason: 'waitingForScan' };
    }
    if (!this.isLastScanFresh) {
      return { measurement: { ...this.lastScan, t, readingStatus: 'stale' } };
    }
    this.isLastScanFresh = false;
    return { measurement: this.lastScan };
  }

  getScanStatus(): ScanStatus {
    return {
      scanAgeSec:
        this.lastScan &&
        Math.round((this.timeBase.getTimeMs() - this.lastScan.t) / 1000),
      nextScanDelaySec: Math.ceil(this.scanner.getNextScanDelayMs() / 1000),
      isScanThrottled: this.scanner.isThrottled(),
    };
  }

  private handleScan({ uptimeMs, accessPoints }: WifiScan): void {
    this.lastScan = createScanMeasurement(
      'wifi',
      this.timeBase.convertToTimeMs(uptimeMs),
      accessPoints.map(({ bssid, ssid, rssi, frequencyMHz }) => ({
        transmitterId: bssid,
        name: normalizeTransmitterName(ssid),
        rssi,
        frequencyMHz,
      }))
    );
    this.isLastScanFresh = this.lastScan.t >= this.startTimeMs;
  }
}
