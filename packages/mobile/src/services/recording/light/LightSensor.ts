// The shared light sensor. It reports only changes, so its state is retained.
import type { Clock } from '../../../platform/Clock';
import type { GravityVector, LightSource } from '../../../platform/LightSource';
import type { Unsubscribe } from '../../../platform/Unsubscribe';
import { SharedSensor } from '../sampling/SharedSensor';

const DISPLAY_THROTTLE_MS = 100;
/** Shows a throttled change that no further event follows. */
const DISPLAY_FLUSH_INTERVAL_MS = 500;

export interface LightSensorState {
  /** Uncalibrated. Null until the first event. */
  lux: number | null;
  isSaturated: boolean;
  isCovered: boolean;
  gravity: GravityVector | null;
  /**
   * Whether silence means steady light. False from when the display goes off,
   * which can stop the sensor, until the first value after it comes back on.
   */
  isCurrent: boolean;
}

/** The state that held until now. It is emitted as the sensor leaves it. */
export interface LightPeriod {
  state: LightSensorState;
  /** Whether the sensor is known to have been running during the period. */
  isConfirmed: boolean;
}

const INITIAL_STATE: LightSensorState = {
  lux: null,
  isSaturated: false,
  isCovered: false,
  gravity: null,
  isCurrent: false,
};

export class LightSensor {
  state = INITIAL_STATE;
  private displayedState = INITIAL_STATE;
  private lastDisplayUptimeMs = -Infinity;
  private readonly sensor = new SharedSensor<LightPeriod>(() =>
    this.startSensors()
  );

  /** `onDisplayState` gets the changed state at most ten times a second. */
  constructor(
    private readonly lightSource: LightSource,
    private readonly clock: Clock,
    private readonly onDisplayState: (state: LightSensorState) => void
  ) {}

  addListener(listener: (period: LightPeriod) => void): Unsubscribe {
    return this.sensor.addListener(listener);
  }

  private startSensors(): Unsubscribe {
    let isScreenOn = true;
    let hasReportedWithScreenOff = false;
    const stopSensors = this.lightSource.startSensors({
      onIlluminance: lux => {
        const isSaturated = lux >= this.lightSource.maximumLux;
        // With the display off, the sensor is known to run only between two
        // values: a stopped one restarts before the screen-on event arrives.
        const isConfirmed = this.state.isCurrent || hasReportedWithScreenOff;
        hasReportedWithScreenOff = !isScreenOn;
        this.updateState(
          { lux, isSaturated, isCurrent: isScreenOn },
          isConfirmed
        );
      },
      onProximity: isCovered => this.updateState({ isCovered }),
      onGravity: gravity => {
        this.state = { ...this.state, gravity };
        this.updateDisplay();
      },
      onScreenChange: isOn => {
        isScreenOn = isOn;
        hasReportedWithScreenOff = false;
        this.updateState({ isCurrent: this.state.isCurrent && isOn });
      },
    });
    const stopTicker = this.clock.startTicker(DISPLAY_FLUSH_INTERVAL_MS, () =>
      this.updateDisplay()
    );
    return () => {
      stopSensors();
      stopTicker();
      this.state = INITIAL_STATE;
      this.onDisplayState(INITIAL_STATE);
    };
  }

  private updateDisplay(): void {
    const uptimeMs = this.clock.getUptimeMs();
    if (
      this.displayedState !== this.state &&
      uptimeMs - this.lastDisplayUptimeMs >= DISPLAY_THROTTLE_MS
    ) {
      this.displayedState = this.state;
      this.lastDisplayUptimeMs = uptimeMs;
      this.onDisplayState(this.state);
    }
  }

  private updateState(
    changes: Partial<LightSensorState>,
    isConfirmed: boolean = this.state.isCurrent
  ): void {
    this.sensor.emitEvent({ state: this.state, isConfirmed });
    this.state = { ...this.state, ...changes };
    this.updateDisplay();
  }
}
