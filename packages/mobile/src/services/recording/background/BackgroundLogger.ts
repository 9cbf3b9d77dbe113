// Logs cellular signal with no screen mounted, for as long as the setting is on
// and the permissions, the battery and the survey recorder allow.
import { shallow } from 'zustand/vanilla/shallow';

import { createSerialQueue } from '../../../helpers/serialQueue';
import type { BlockReason } from '../../../models/blockReasons';
import type { BatteryState } from '../../../platform/Device';
import type { Unsubscribe } from '../../../platform/Unsubscribe';
import {
  createBackgroundLoggingStore,
  type BackgroundLoggingState,
  type BackgroundLoggingStore,
} from '../../../stores/backgroundLoggingStore';
import { runInBackground } from '../../api/backgroundTask';
import type { RecordingContext } from '../RecordingContext';
import { BackgroundSamplingLoop } from './BackgroundSamplingLoop';
import { countTodayReadings } from './dailySurvey';
import {
  findDisableReason,
  findPauseReason,
  findRemainingReason,
  type LoggingStatus,
} from './loggingConditions';

const HEARTBEAT_INTERVAL_MS = 30_000;
/** Shorter heartbeat gaps can result from CPU sleep. */
const MIN_INTERRUPTION_MS = 10 * 60_000;
const UNKNOWN_BATTERY_STATE: BatteryState = { level: null, isCharging: false };

export class BackgroundLogger {
  readonly store: BackgroundLoggingStore;
  private readonly enqueueTask = createSerialQueue();
  private batteryState = UNKNOWN_BATTERY_STATE;
  private samplingLoop: BackgroundSamplingLoop | null = null;
  private stopHeartbeat: Unsubscribe | null = null;

  constructor(private readonly context: RecordingContext) {
    this.store = createBackgroundLoggingStore(context.platform.keyValueStore);
  }

  /** Call it once at launch, after availability has been read. */
  async restoreLogging(): Promise<void> {
    const { context } = this;
    const { device } = context.platform;
    this.batteryState = await device
      .getBatteryState()
      .catch(() => UNKNOWN_BATTERY_STATE);
    this.detectInterruption();
    device.addBatteryListener(batteryState => {
      this.batteryState = batteryState;
      this.updateLogging();
    });
    device.addForegroundListener(() => {
      this.samplingLoop?.refreshModemState();
      this.refreshTodayCount();
    });
    context.events.on('surveysChanged', () => this.refreshTodayCount());
    context.settingsStore.subscribe(() => this.updateLogging());
    context.liveSurveyStore.subscribe(() => this.updateLogging());
    context.availabilityMonitor.store.subscribe(() => this.updateLogging());
    this.updateLogging();
    await this.refreshTodayCount();
  }

  /** Requests permissions. Resolves to why it stays off, or to null. */
  enableLogging(): Promise<BlockReason | null> {
    return this.enqueueTask(async () => {
      const { availabilityMonitor, settingsStore } = this.context;
      if (this.isEnabled()) {
        return null;
      }
      const blockReason = await availabilityMonitor.requestBackgroundAccess();
      this.updateStore({ blockReason, interruptedAt: null });
      settingsStore.setState({ isBackgroundLoggingEnabled: !blockReason });
      return blockReason;
    });
  }

  /** `blockReason` is shown to the user, if this was not their choice. */
  disableLogging(blockReason: BlockReason | null = null): Promise<void> {
    return this.enqueueTask(async () => {
      if (this.isEnabled()) {
        this.updateStore({ status: 'off', blockReason, interruptedAt: null });
        this.context.settingsStore.setState({
          isBackgroundLoggingEnabled: false,
        });
      }
    });
  }

  /** Clears the notes on an interruption and on why logging turned off. */
  dismissNotice(): void {
    this.updateStore({ interruptedAt: null });
    if (!this.isEnabled()) {
      this.updateStore({ blockReason: null });
    }
  }

  private isEnabled(): boolean {
    return this.context.settingsStore.getState().isBackgroundLoggingEnabled;
  }

  private updateLogging(): void {
    const { availabilityMonitor, liveSurveyStore, platform } = this.context;
    const availability = availabilityMonitor.store.getState();
    if (!this.isEnabled()) {
      this.stopSampling();
      this.stopHeartbeat?.();
      this.stopHeartbeat = null;
      const { status, blockReason } = this.store.getState();
      this.updateStore({
        status: 'off',
        blockReason:
          status === 'off'
            ? findRemainingReason(blockReason, availability)
            : null,
      });
      return;
    }
    const disableReason = findDisableReason(availability);
    if (disableReason) {
      runInBackground(this.disableLogging(disableReason));
      return;
    }
    this.stopHeartbeat ??= platform.clock.startTicker(
      HEARTBEAT_INTERVAL_MS,
      () => this.handleHeartbeat()
    );
    const pauseReason = findPauseReason(
      availability,
      liveSurveyStore.getState(),
      this.batteryState
    );
    if (pauseReason) {
      this.stopSampling();
      this.updateStore({ status: 'paused', blockReason: pauseReason });
    } else {
      this.updateStore(this.ensureSampling());
    }
    this.recordActivity();
  }

  private ensureSampling(): LoggingStatus {
    const { backgroundIntervalSec } = this.context.settingsStore.getState();
    const intervalMs = backgroundIntervalSec * 1000;
    if (this.samplingLoop?.intervalMs !== intervalMs) {
      this.stopSampling();
    }
    this.samplingLoop ??= new BackgroundSamplingLoop(
      this.context,
      intervalMs,
      () => this.updateLogging()
    );
    return this.samplingLoop.getStatus();
  }

  private stopSampling(): void {
    this.samplingLoop?.stopLoop();
    this.samplingLoop = null;
  }

  /**
   * Polls for the changes that send no event: midnight, the location switch,
   * airplane mode and a loss of fixes.
   */
  private handleHeartbeat(): void {
    this.samplingLoop?.probeForMovement();
    this.samplingLoop?.refreshModemState();
    this.updateLogging();
    this.refreshTodayCount();
    this.context.availabilityMonitor.refreshAvailability();
  }

  private recordActivity(): void {
    const timeMs = this.context.platform.clock.getTimeMs();
    const { lastActiveAt } = this.store.getState();
    if (Math.abs(timeMs - (lastActiveAt ?? 0)) >= HEARTBEAT_INTERVAL_MS) {
      this.updateStore({ lastActiveAt: timeMs });
    }
  }

  private detectInterruption(): void {
    const { clock } = this.context.platform;
    const { lastActiveAt } = this.store.getState();
    if (!this.isEnabled() || lastActiveAt === null) {
      return;
    }
    // Time before the last boot does not count: the phone may have been off.
    const downtimeMs = Math.min(
      clock.getTimeMs() - lastActiveAt,
      clock.getUptimeMs()
    );
    if (downtimeMs >= MIN_INTERRUPTION_MS) {
      this.updateStore({ interruptedAt: lastActiveAt });
    }
  }

  private async refreshTodayCount(): Promise<void> {
    try {
      const todayReadingCount = await countTodayReadings(this.context);
      this.updateStore({ todayReadingCount });
    } catch (error) {
      console.warn('countTodayReadings failed.', error);
    }
  }

  /** Skips an update that changes nothing, because each one is persisted. */
  private updateStore(changes: Partial<BackgroundLoggingState>): void {
    const state = this.store.getState();
    if (shallow(state, { ...state, ...changes })) {
      return;
    }
    try {
      this.store.setState(changes);
    } catch (error) {
      // On a full disk the state changes in memory, and then MMKV throws. In a
      // native event's listener, that would end the process.
      console.warn('Persisting the background logging state failed.', error);
    }
  }
}
