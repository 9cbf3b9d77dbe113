// A phone whose battery, display and foreground state are set by the caller.
import type { BatteryState, Device } from '../../src/platform/Device';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';
import { ListenerSet } from './ListenerSet';

export class FakeDevice implements Device {
  readonly model = 'Simulated phone';
  readonly appVersion = 'development';
  readonly foregroundListeners = new ListenerSet();
  readonly motionListeners = new ListenerSet();
  isDisplayOn = true;
  isScreenKeptOn = false;
  private batteryState: BatteryState = { level: 0.8, isCharging: false };
  private readonly batteryListeners = new ListenerSet<BatteryState>();

  setBatteryState(batteryState: BatteryState): void {
    this.batteryState = batteryState;
    this.batteryListeners.emit(batteryState);
  }

  async getBatteryState(): Promise<BatteryState> {
    return this.batteryState;
  }

  addBatteryListener(listener: (state: BatteryState) => void): Unsubscribe {
    return this.batteryListeners.add(listener);
  }

  isScreenOn(): boolean {
    return this.isDisplayOn;
  }

  setKeepScreenOn(isEnabled: boolean): void {
    this.isScreenKeptOn = isEnabled;
  }

  addForegroundListener(listener: () => void): Unsubscribe {
    return this.foregroundListeners.add(listener);
  }

  requestMotionTrigger(onMotion: () => void): Unsubscribe {
    const cancelTrigger = this.motionListeners.add(() => {
      cancelTrigger();
      onMotion();
    });
    return cancelTrigger;
  }
}
