// A WiFi radio that counts scan requests. The caller emits the results.
import type { Unsubscribe } from '../../src/platform/Unsubscribe';
import type {
  RawAccessPoint,
  WifiSource,
  WifiState,
} from '../../src/platform/WifiSource';
import { ListenerSet } from './ListenerSet';

export class FakeWifiSource implements WifiSource {
  readonly scanListeners = new ListenerSet<RawAccessPoint[]>();
  state: WifiState = { isScanAvailable: true, isThrottleEnabled: true };
  scanRequestCount = 0;

  async getState(): Promise<WifiState> {
    return this.state;
  }

  async requestScan(): Promise<boolean> {
    this.scanRequestCount += 1;
    return this.state.isScanAvailable;
  }

  addScanListener(
    listener: (accessPoints: RawAccessPoint[]) => void
  ): Unsubscribe {
    return this.scanListeners.add(listener);
  }
}
