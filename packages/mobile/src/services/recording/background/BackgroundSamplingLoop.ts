// Takes a reading on each SIM when a fix arrives. Fixes wake the CPU, so no wake
// lock is held between samples.
import {
  STALLED_INTERVAL_COUNT,
  type BlockReason,
} from '../../../models/blockReasons';
import type { Position } from '../../../models/reading';
import type { Unsubscribe } from '../../../platform/Unsubscribe';
import { hasMoved } from '../../analysis/odometer';
import type { RecordingContext } from '../RecordingContext';
import type { SignalSampler } from '../sampling/SignalSampler';
import { saveReading } from '../saveReading';
import { TimeBase } from '../TimeBase';
import { upsertDailySurvey } from './dailySurvey';
import type { LoggingStatus } from './loggingConditions';
import { MotionDetector } from './MotionDetector';
import { takePositionedSample } from './takePositionedSample';

/** Covers the modem's timeouts, the retries and the write. */
const WAKE_LOCK_TIMEOUT_MS = 30_000;
/** The system delivers fixes only roughly at the requested interval. */
const EARLY_FIX_TOLERANCE_RATIO = 0.2;
/** Replacing the watch is asynchronous, and no fix wakes the CPU meanwhile. */
const WATCH_RESTART_WAKE_LOCK_MS = 3000;
/** After this many intervals without an outcome, fixes have stopped arriving. */
const OUTCOME_EXPIRY_INTERVAL_COUNT = 2;

export class BackgroundSamplingLoop {
  private readonly timeBase: TimeBase;
  private readonly sampler: SignalSampler;
  private readonly motionDetector = new MotionDetector();
  private readonly stopController = new AbortController();
  private isHighAccuracy = true;
  private releaseWatch: Unsubscribe;
  private lastSavedPosition: Position | null = null;
  private nextSampleUptimeMs = -Infinity;
  /** When a reading was last saved, or skipped for lack of movement. */
  private lastSuccessUptimeMs: number;
  private lastBlockReason: BlockReason | null = null;
  private lastOutcomeUptimeMs = 0;
  private isSampling = false;

  constructor(
    private readonly context: RecordingContext,
    readonly intervalMs: number,
    private readonly onStatusChange: () => void
  ) {
    this.timeBase = new TimeBase(context.platform.clock);
    this.sampler = context.startSampler('cellular', this.timeBase);
    this.lastSuccessUptimeMs = context.platform.clock.getUptimeMs();
    this.releaseWatch = this.acquireWatch();
  }

  stopLoop(): void {
    this.stopController.abort();
    this.releaseWatch();
    this.sampler.stopSampling();
  }

  getStatus(): LoggingStatus {
    const blockReason = this.getStallReason();
    if (blockReason === 'writeFailed') {
      return { status: 'paused', blockReason };
    }
    if (this.motionDetector.isStationary) {
      return { status: 'stationary', blockReason: null };
    }
    const idleMs =
      this.context.platform.clock.getUptimeMs() - this.lastSuccessUptimeMs;
    const isStalled = idleMs >= STALLED_INTERVAL_COUNT * this.intervalMs;
    return {
      status: 'logging',
      blockReason: isStalled ? blockReason : null,
    };
  }

  /** Call it periodically: a low-power watch may deliver no fix at all. */
  probeForMovement(): void {
    const { clock, foregroundService } = this.context.platform;
    const uptimeMs = clock.getUptimeMs();
    this.motionDetector.startProbeIfDue(uptimeMs);
    const isHighAccuracy = this.motionDetector.needsHighAccuracy(uptimeMs);
    if (isHighAccuracy !== this.isHighAccuracy) {
      foregroundService.acquireWakeLock(WATCH_RESTART_WAKE_LOCK_MS);
      this.isHighAccuracy = isHighAccuracy;
      this.releaseWatch();
      this.releaseWatch = this.acquireWatch();
    }
  }

  /** Call it periodically: without fixes, no sample shows that the modem is on. */
  async refreshModemState(): Promise<void> {
    if (this.isModemOff() && !this.isSampling) {
      const { blockReason } = await this.sampler.takeSample();
      this.recordOutcome(blockReason ?? 'waitingForFix');
    }
  }

  private isModemOff(): boolean {
    const { lastBlockReason } = this;
    return lastBlockReason === 'airplaneMode' || lastBlockReason === 'noSim';
  }

  /** Returns the last outcome's reason only while that is known to be current. */
  private getStallReason(): BlockReason {
    const ageMs =
      this.context.platform.clock.getUptimeMs() - this.lastOutcomeUptimeMs;
    const isCurrent =
      this.isModemOff() ||
      ageMs < OUTCOME_EXPIRY_INTERVAL_COUNT * this.intervalMs;
    return isCurrent && this.lastBlockReason
      ? this.lastBlockReason
      : 'waitingForFix';
  }

  /** A low-power watch is accompanied by the significant motion sensor. */
  private acquireWatch(): Unsubscribe {
    const { intervalMs, isHighAccuracy } = this;
    const { locationTracker, platform } = this.context;
    const releaseLocationWatch = locationTracker.acquireWatch(
      { intervalMs, isHighAccuracy },
      position => this.handleFix(position)
    );
    const cancelMotionTrigger = isHighAccuracy
      ? null
      : platform.device.requestMotionTrigger(() => this.handleMotion());
    return () => {
      releaseLocationWatch();
      cancelMotionTrigger?.();
    };
  }

  private handleMotion(): void {
    this.motionDetector.addMotionEvent(
      this.context.platform.clock.getUptimeMs()
    );
    this.probeForMovement();
  }

  private handleFix(position: Position | null): void {
    const uptimeMs = this.context.platform.clock.getUptimeMs();
    if (this.motionDetector.isStationary) {
      this.lastSuccessUptimeMs = uptimeMs;
    }
    if (position) {
      this.motionDetector.addPosition(position, uptimeMs);
    }
    this.probeForMovement();
    this.takeSampleIfDue();
    this.onStatusChange();
  }

  private async takeSampleIfDue(): Promise<void> {
    const { clock, foregroundService } = this.context.platform;
    const uptimeMs = clock.getUptimeMs();
    const toleranceMs = this.intervalMs * EARLY_FIX_TOLERANCE_RATIO;
    if (this.isSampling || uptimeMs < this.nextSampleUptimeMs - toleranceMs) {
      return;
    }
    const { position, blockReason = null } =
      this.context.locationTracker.findCurrentPosition();
    // For a held fix, takePositionedSample requests the fixes that decide it.
    const shouldSample = position
      ? this.passesDistanceFilter(position)
      : blockReason === 'fixUnconfirmed';
    if (!shouldSample) {
      this.recordOutcome(blockReason);
      return;
    }
    this.nextSampleUptimeMs =
      Math.max(this.nextSampleUptimeMs, uptimeMs) + this.intervalMs;
    const releaseWakeLock =
      foregroundService.acquireWakeLock(WAKE_LOCK_TIMEOUT_MS);
    this.isSampling = true;
    const outcome = await this.saveSample().catch(
      (): BlockReason => 'writeFailed'
    );
    this.isSampling = false;
    this.recordOutcome(outcome);
    releaseWakeLock();
  }

  private passesDistanceFilter(position: Position): boolean {
    const { distanceFilterM } = this.context.settingsStore.getState();
    return (
      distanceFilterM === 0 ||
      !this.lastSavedPosition ||
      hasMoved(this.lastSavedPosition, position, distanceFilterM)
    );
  }

  /** Resolves to why nothing was saved, or to null. */
  private async saveSample(): Promise<BlockReason | null> {
    const { context, sampler, timeBase } = this;
    const { signal } = this.stopController;
    // Logging runs for weeks, so unlike a survey it follows clock corrections.
    timeBase.adoptSystemTime();
    const sample = await takePositionedSample(
      context,
      sampler,
      timeBase,
      signal
    );
    if (sample.blockReason) {
      return sample.blockReason;
    }
    const movedEntry = sample.entries.find(({ position }) =>
      this.passesDistanceFilter(position)
    );
    if (!signal.aborted && movedEntry) {
      for (const { measurement, position } of sample.entries) {
        await saveReading(context, measurement, position, transaction =>
          upsertDailySurvey(context, transaction, measurement.t)
        );
      }
      this.lastSavedPosition = movedEntry.position;
      // The day's survey is in Archive, and its count and duration changed.
      context.events.emit('surveysChanged');
    }
    return null;
  }

  private recordOutcome(blockReason: BlockReason | null): void {
    this.lastBlockReason = blockReason;
    this.lastOutcomeUptimeMs = this.context.platform.clock.getUptimeMs();
    if (!blockReason) {
      this.lastSuccessUptimeMs = this.lastOutcomeUptimeMs;
    }
    this.onStatusChange();
  }
}
