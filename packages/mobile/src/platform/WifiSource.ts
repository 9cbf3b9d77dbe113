// WiFi scans.
import type { Unsubscribe } from './Unsubscribe';

export interface RawAccessPoint {
  bssid: string;
  /** Empty for a hidden network. */
  ssid: string;
  rssi: number;
  frequencyMHz: number;
  /** When it was last seen, on the base of Clock.getUptimeMs. */
  uptimeMs: number;
}

export interface WifiState {
  /** True if WiFi is on, or scanning is allowed while it is off. */
  isScanAvailable: boolean;
  isThrottleEnabled: boolean;
}

export interface WifiSource {
  getState(): Promise<WifiState>;
  /** Resolves to false if the system refuses the request. */
  requestScan(): Promise<boolean>;
  /**
   * Calls `listener` after each completed scan, including other apps' scans.
   * The list can hold cached entries from earlier scans.
   */
  addScanListener(
    listener: (accessPoints: RawAccessPoint[]) => void
  ): Unsubscribe;
}
