// Keeps the app running while it records: a foreground service on Android.
// On iOS the location watch does that, and these methods have no effect.
import type { Unsubscribe } from './Unsubscribe';

export interface ForegroundServiceState {
  notificationTitle: string;
  notificationText: string;
  /** Holds a partial wake lock for as long as it is true. */
  isSurveyRecording: boolean;
  isMicrophoneInUse: boolean;
  /** Adds Stop to the notification, and restarts after a reboot or a kill. */
  isBackgroundLoggingEnabled: boolean;
}

export interface ForegroundService {
  /** Starts the service, or updates it. Rejects if the system refuses. */
  updateService(state: ForegroundServiceState): Promise<void>;
  /** Stops the service and cancels any restart after a reboot. */
  stopService(): Promise<void>;
  /** Calls `listener` when the user taps Stop in the notification. */
  addStopListener(listener: () => void): Unsubscribe;
  /** Keeps the CPU awake until the result is called or `timeoutMs` passes. */
  acquireWakeLock(timeoutMs: number): Unsubscribe;
}
