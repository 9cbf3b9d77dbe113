// A Bluetooth radio whose advertisements are emitted by the caller.
import type { Advertisement, BleSource } from '../../src/platform/BleSource';
import type { Device } from '../../src/platform/Device';

export class FakeBleSource implements BleSource {
  isSwitchedOn = true;
  /** Null while no scan is running. */
  onAdvertisement: ((advertisement: Advertisement) => void) | null = null;

  constructor(private readonly device: Device) {}

  async isEnabled(): Promise<boolean> {
    return this.isSwitchedOn;
  }

  canDeliverResults(): boolean {
    return this.device.isScreenOn();
  }

  async startScan(
    onAdvertisement: (advertisement: Advertisement) => void
  ): Promise<void> {
    this.onAdvertisement = onAdvertisement;
  }

  async stopScan(): Promise<void> {
    this.onAdvertisement = null;
  }
}
