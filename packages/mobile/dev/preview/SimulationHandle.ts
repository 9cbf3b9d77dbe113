// The controls that the preview exposes to Playwright and the browser console.
import type { ForegroundServiceState } from '../../src/platform/ForegroundService';
import type { ReplayProgress } from '../simulation/RecordingFeed';
import type { SimulationSettings } from '../simulation/simulationStore';

export interface SimulationHandle {
  updateSettings(settings: Partial<SimulationSettings>): void;
  /** Resolves when the app has handled every tick in `durationSec`. */
  advanceTime(durationSec: number): Promise<void>;
  /** Returns null if no recording is loaded. */
  getReplayProgress(): ReplayProgress | null;
  /** Returns null while the foreground service is stopped. */
  getNotification(): ForegroundServiceState | null;
  pressNotificationStop(): void;
}

declare global {
  interface Window {
    simulation: SimulationHandle;
  }
}
