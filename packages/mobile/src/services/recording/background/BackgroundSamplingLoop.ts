// Takes a cellular reading when a fix arrives. Fixes wake the CPU, so no wake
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
    if (this.lastBlockReason === 'writeFailed') {
      return { status: 'paused', blockReason: 'writeFailed' };
    }
    if (this.motionDetector.isStationary) {
      return { status: 'stationary', blockReason: null };
    }
    const idleMs =
      this.context.platform.clock.getUptimeMs() - this.lastSuccessUptimeMs;
    const isStalled = idleMs >= STALLED_INTERVAL_COUNT * this.intervalMs;
    return {
      status: 'logging',
      blockReason: isStalled ? (this.lastBlockReason ?? 'waitingForFix') : null,
    };
  }

  /** Call it periodically: a low-power watch may deliver no fix at all. */
  probeForMovement(): void {
    this.motionDetector.updateProbe(this.context.platform.clock.getUptimeMs());
    this.updateWatchAccuracy();
  }

  private acquireWatch(): Unsubscribe {
    const { intervalMs, isHighAccuracy } = this;
    return this.context.locationTracker.acquireWatch(
      { intervalMs, isHighAccuracy },
      position => this.handlePosition(position)
    );
  }

  private updateWatchAccuracy(): void {
    const isHighAccuracy = this.motionDetector.needsHighAccuracy();
    if (isHighAccuracy !== this.isHighAccuracy) {
      this.isHighAccuracy = isHighAccuracy;
      this.releaseWatch();
      this.releaseWatch = this.acquireWatch();
    }
  }

  private handlePosition(position: Position): void {
    const uptimeMs = this.context.platform.clock.getUptimeMs();
    if (this.motionDetector.isStationary) {
      this.lastSuccessUptimeMs = uptimeMs;
    }
    this.motionDetector.addPosition(position, uptimeMs);
    this.updateWatchAccuracy();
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
    if (!position || !this.passesDistanceFilter(position)) {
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
    if (!signal.aborted) {
      const { measurement, position } = sample;
      await saveReading(context, measurement, position, transaction =>
        upsertDailySurvey(context, transaction, measurement.t)
      );
      this.lastSavedPosition = position;
      // The day's survey is in Archive, and its count and duration changed.
      context.events.emit('surveysChanged');
    }
    return null;
  }

  private recordOutcome(blockReason: BlockReason | null): void {
    this.lastBlockReason = blockReason;
    if (!blockReason) {
      this.lastSuccessUptimeMs = this.context.platform.clock.getUptimeMs();
    }
    this.onStatusChange();
  }
}
