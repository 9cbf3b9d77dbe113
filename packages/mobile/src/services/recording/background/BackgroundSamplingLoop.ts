// Takes a cellular reading when a fix arrives. Fixes wake the CPU, so no wake
// lock is held between samples.
import {
  STALLED_INTERVAL_COUNT,
  type BlockReason,
} from '../../../helpers/blockReasons';
import { hasMoved } from '../../../helpers/odometer';
import type { Position } from '../../../models/reading';
import type { Unsubscribe } from '../../../platform/Unsubscribe';
import type { RecordingContext } from '../RecordingContext';
import type { SignalSampler } from '../sampling/SignalSampler';
import { saveReading } from '../saveReading';
import { TimeBase } from '../TimeBase';
import type { LoggingStatus } from './loggingConditions';
import { upsertDailySurvey } from './dailySurvey';
import { MotionDetector } from './MotionDetector';

/** Covers the modem's timeout and the write. */
const WAKE_LOCK_TIMEOUT_MS = 15_000;
/** The system delivers fixes only roughly at the requested interval. */
const EARLY_FIX_TOLERANCE_RATIO = 0.2;

export class BackgroundSamplingLoop {
  private readonly timeBase: TimeBase;
  private readonly sampler: SignalSampler;
  private readonly motionDetector = new MotionDetector();
  private releaseWatch: Unsubscribe;
  private lastSavedPosition: Position | null = null;
  private nextSampleUptimeMs = -Infinity;
  /** When a reading was last saved, or skipped by the distance filter. */
  private lastSuccessUptimeMs: number;
  private lastBlockReason: BlockReason | null = null;
  private isSampling = false;
  private isStopped = false;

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
    this.isStopped = true;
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

  private acquireWatch(): Unsubscribe {
    return this.context.locationTracker.acquireWatch(
      {
        intervalMs: this.intervalMs,
        isHighAccuracy: !this.motionDetector.isStationary,
      },
      position => {
        this.updateMotion(position);
        this.takeSampleIfDue();
      }
    );
  }

  private updateMotion(position: Position): void {
    const { motionDetector, context } = this;
    const wasStationary = motionDetector.isStationary;
    motionDetector.addPosition(position, context.platform.clock.getUptimeMs());
    if (motionDetector.isStationary !== wasStationary) {
      this.releaseWatch();
      this.releaseWatch = this.acquireWatch();
      this.onStatusChange();
    }
  }

  private async takeSampleIfDue(): Promise<void> {
    const { clock, foregroundService } = this.context.platform;
    const uptimeMs = clock.getUptimeMs();
    const toleranceMs = this.intervalMs * EARLY_FIX_TOLERANCE_RATIO;
    if (this.isSampling || uptimeMs < this.nextSampleUptimeMs - toleranceMs) {
      return;
    }
    const { position, blockReason = null } =
      this.context.locationTracker.findPosition(uptimeMs);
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
    const { context, timeBase } = this;
    // Logging runs for weeks, so unlike a survey it follows clock corrections.
    timeBase.adoptSystemTime();
    const sample = await this.sampler.takeSample();
    if (sample.blockReason) {
      return sample.blockReason;
    }
    const { measurement } = sample;
    const { position, blockReason = null } =
      context.locationTracker.findPosition(
        timeBase.convertToUptimeMs(measurement.t)
      );
    if (position && !this.isStopped) {
      await saveReading(context, measurement, position, transaction =>
        upsertDailySurvey(context, transaction, measurement.t)
      );
      this.lastSavedPosition = position;
      // The day's survey is in Archive, and its count and duration changed.
      context.events.emit('surveysChanged');
    }
    return blockReason;
  }

  private recordOutcome(blockReason: BlockReason | null): void {
    this.lastBlockReason = blockReason;
    if (!blockReason) {
      this.lastSuccessUptimeMs = this.context.platform.clock.getUptimeMs();
    }
    this.onStatusChange();
  }
}
