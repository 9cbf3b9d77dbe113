// Bluetooth Low Energy scans.

export interface Advertisement {
  deviceId: string;
  name: string | null;
  /** 127 means unavailable. */
  rssi: number;
}

export interface BleSource {
  isEnabled(): Promise<boolean>;
  /**
   * False while the system withholds the results of an unfiltered scan: with
   * the screen off on Android, and in the background on iOS.
   */
  canDeliverResults(): boolean;
  /** Reports every advertisement, repeats included, until stopScan. */
  startScan(
    onAdvertisement: (advertisement: Advertisement) => void
  ): Promise<void>;
  stopScan(): Promise<void>;
}
