// Facts about the phone and the state of its display, battery and motion.
import type { Unsubscribe } from './Unsubscribe';

export interface BatteryState {
  /** 0 to 1, or null when unknown. */
  level: number | null;
  isCharging: boolean;
}

export interface Device {
  model: string;
  appVersion: string;
  getBatteryState(): Promise<BatteryState>;
  addBatteryListener(listener: (state: BatteryState) => void): Unsubscribe;
  isScreenOn(): boolean;
  setKeepScreenOn(isEnabled: boolean): void;
  /** Calls `listener` each time the app returns to the foreground. */
  addForegroundListener(listener: () => void): Unsubscribe;
  /**
   * Wakes the CPU and calls `onMotion` once, when travel probably starts. A phone
   * without the sensor never does. Cancel a request before making another.
   */
  requestMotionTrigger(onMotion: () => void): Unsubscribe;
}
