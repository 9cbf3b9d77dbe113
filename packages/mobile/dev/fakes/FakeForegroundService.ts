// Records the state that the Android foreground service would have.
import type {
  ForegroundService,
  ForegroundServiceState,
} from '../../src/platform/ForegroundService';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';
import { ListenerSet } from './ListenerSet';

export class FakeForegroundService implements ForegroundService {
  readonly stopListeners = new ListenerSet();
  /** Null while the service is stopped. */
  state: ForegroundServiceState | null = null;
  wakeLockCount = 0;

  async updateService(state: ForegroundServiceState): Promise<void> {
    this.state = state;
  }

  async stopService(): Promise<void> {
    this.state = null;
  }

  addStopListener(listener: () => void): Unsubscribe {
    return this.stopListeners.add(listener);
  }

  acquireWakeLock(): Unsubscribe {
    this.wakeLockCount += 1;
    return () => {
      this.wakeLockCount -= 1;
    };
  }
}
