// A shared sensor stream that starts and stops asynchronously and can fail: the
// BLE scan and the microphone. It retries and restarts while it has listeners.
import { createSerialQueue } from '../../../helpers/serialQueue';
import type { Clock } from '../../../platform/Clock';
import type { Unsubscribe } from '../../../platform/Unsubscribe';
import { SharedSensor } from './SharedSensor';

const SUPERVISION_INTERVAL_MS = 1000;

interface StreamActivity {
  runningMs: number;
  /** The time since the last event, or since the start if there was none. */
  idleMs: number;
}

interface StreamDriver<Event> {
  /** Resolves to false if the stream may not start yet. */
  startStream(onEvent: (event: Event) => void): Promise<boolean>;
  stopStream(): Promise<void>;
  needsRestart(activity: StreamActivity): Promise<boolean>;
}

export class SupervisedStream<Event> {
  status: 'stopped' | 'running' | 'failed' = 'stopped';
  private readonly enqueueTask = createSerialQueue();
  private readonly sensor = new SharedSensor<Event>(() =>
    this.startSupervision()
  );
  private startUptimeMs = 0;
  private lastEventUptimeMs = 0;

  constructor(
    private readonly clock: Clock,
    private readonly driver: StreamDriver<Event>
  ) {}

  addListener(listener: (event: Event) => void): Unsubscribe {
    return this.sensor.addListener(listener);
  }

  private startSupervision(): Unsubscribe {
    const scheduleUpdate = (): void => {
      this.enqueueTask(() =>
        this.updateStream().catch(() => {
          this.status = 'failed';
        })
      );
    };
    const stopTicker = this.clock.startTicker(
      SUPERVISION_INTERVAL_MS,
      scheduleUpdate
    );
    scheduleUpdate();
    return () => {
      stopTicker();
      scheduleUpdate();
    };
  }

  private async updateStream(): Promise<void> {
    if (await this.shouldStop()) {
      // A stream that has already ended can refuse to stop. That must not
      // prevent the next start.
      await this.driver.stopStream().catch(() => undefined);
      this.status = 'stopped';
    }
    if (this.sensor.hasListeners() && this.status !== 'running') {
      const hasStarted = await this.driver.startStream(event => {
        this.lastEventUptimeMs = this.clock.getUptimeMs();
        this.sensor.emitEvent(event);
      });
      this.status = hasStarted ? 'running' : 'stopped';
      this.startUptimeMs = this.clock.getUptimeMs();
      this.lastEventUptimeMs = this.startUptimeMs;
    }
  }

  private async shouldStop(): Promise<boolean> {
    if (this.status !== 'running') {
      // After a failure the sensor may still be held.
      return this.status === 'failed';
    }
    const uptimeMs = this.clock.getUptimeMs();
    return (
      !this.sensor.hasListeners() ||
      this.driver.needsRestart({
        runningMs: uptimeMs - this.startUptimeMs,
        idleMs: uptimeMs - this.lastEventUptimeMs,
      })
    );
  }
}
