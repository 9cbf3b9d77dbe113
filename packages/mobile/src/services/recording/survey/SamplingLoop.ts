// Samples, positions and saves a survey's readings, from a start or resume
// until the next pause or stop.
import type { BlockReason } from '../../../models/blockReasons';
import type { Measurement } from '../../../models/reading';
import type { Unsubscribe } from '../../../platform/Unsubscribe';
import { getSurveyBlockReason } from '../../../stores/availabilityStore';
import {
  FIX_CONFIRMATION_TIMEOUT_MS,
  type PositionResult,
} from '../location/FixBuffer';
import type { RecordingContext } from '../RecordingContext';
import type { SampleResult, SignalSampler } from '../sampling/SignalSampler';
import { saveReading } from '../saveReading';
import type { SurveySession } from './SurveySession';

/** The first tick samples, so a long interval does not start with a blank. */
const TICK_INTERVAL_MS = 1000;
/** Quick settings switch a radio without the app leaving the foreground. */
const AVAILABILITY_POLL_TICK_COUNT = 3;
/** A sample that is this late means that the process was suspended. */
const MAX_SAMPLE_DELAY_MS = 10_000;
/** A late first fix or scan would otherwise cost a whole long interval. */
const RETRY_DELAY_MS = 5000;

/** How long a sample waits for the fixes that can give it a position. */
const POSITION_TIMEOUTS_MS: Partial<Record<BlockReason, number>> = {
  // On a fast train, only the next fix may be near enough.
  fixTooDistant: TICK_INTERVAL_MS,
  fixUnconfirmed: FIX_CONFIRMATION_TIMEOUT_MS,
};

interface PendingSample {
  sample: SampleResult;
  /** The value of `tickCount` when the sample arrived. */
  tickIndex: number;
}

interface SamplingLoopOwner {
  /** Runs `write` after the user's pending actions, and before later ones. */
  enqueueWrite(write: () => Promise<void>): Promise<void>;
  onWriteFailure(): Promise<void>;
}

export class SamplingLoop {
  private readonly sampler: SignalSampler;
  private readonly releaseWatch: Unsubscribe;
  private readonly stopTicker: Unsubscribe;
  private readonly startTimeMs: number;
  private nextSampleTimeMs: number;
  private readonly pendingSamples: PendingSample[] = [];
  private tickCount = 0;
  private isSampling = false;
  private isStopped = false;

  constructor(
    private readonly context: RecordingContext,
    private readonly session: SurveySession,
    private readonly owner: SamplingLoopOwner
  ) {
    const { signalType, timeBase, survey } = session;
    this.startTimeMs = timeBase.getTimeMs();
    this.nextSampleTimeMs = this.startTimeMs;
    this.sampler = context.startSampler(signalType, timeBase, survey);
    this.releaseWatch = context.locationTracker.acquireWatch();
    this.stopTicker = context.platform.clock.startTicker(TICK_INTERVAL_MS, () =>
      this.handleTick()
    );
  }

  stopLoop(): void {
    this.isStopped = true;
    this.session.recordedMs = this.getElapsedMs();
    this.stopTicker();
    this.releaseWatch();
    this.sampler.stopSampling();
  }

  private getElapsedMs(): number {
    const { recordedMs, timeBase } = this.session;
    return recordedMs + timeBase.getTimeMs() - this.startTimeMs;
  }

  private handleTick(): void {
    const { liveSurveyStore, availabilityMonitor } = this.context;
    liveSurveyStore.setState({
      elapsedSec: Math.round(this.getElapsedMs() / 1000),
      ...this.sampler.getScanStatus?.(),
    });
    this.tickCount += 1;
    this.updatePositionWarning();
    if (
      liveSurveyStore.getState().blockReason &&
      this.tickCount % AVAILABILITY_POLL_TICK_COUNT === 0
    ) {
      availabilityMonitor.refreshAvailability();
    }
    this.flushPendingSamples();
    this.takeSampleIfDue();
  }

  /**
   * Reports a loss of position between samples, which can be a minute apart.
   * After an unsaved sample, its own reason stands until the retry.
   */
  private updatePositionWarning(): void {
    const { liveSurveyStore, locationTracker } = this.context;
    if (liveSurveyStore.getState().unsavedSampleCount > 0) {
      return;
    }
    const { blockReason } = locationTracker.findCurrentPosition();
    const isPositionLost =
      blockReason === 'waitingForFix' || blockReason === 'fixInaccurate';
    liveSurveyStore.setState({
      blockReason:
        this.getAccessBlockReason() ?? (isPositionLost ? blockReason : null),
    });
  }

  private getAccessBlockReason(): BlockReason | null {
    return getSurveyBlockReason(
      this.context.availabilityMonitor.store.getState(),
      this.session.signalType
    );
  }

  private async takeSampleIfDue(): Promise<void> {
    const { survey, timeBase, trace } = this.session;
    const delayMs = timeBase.getTimeMs() - this.nextSampleTimeMs;
    if (this.isSampling || delayMs < -TICK_INTERVAL_MS / 2) {
      return;
    }
    if (delayMs > MAX_SAMPLE_DELAY_MS) {
      trace.addUnsavedSample(null);
    }
    this.nextSampleTimeMs = timeBase.getTimeMs() + survey.intervalSec * 1000;
    this.isSampling = true;
    try {
      const sample = await this.sampler.takeSample();
      this.pendingSamples.push({ sample, tickIndex: this.tickCount });
      await this.flushPendingSamples();
    } finally {
      this.isSampling = false;
    }
  }

  /** Saves the samples in order, up to the first that must wait for a fix. */
  private async flushPendingSamples(): Promise<void> {
    const { pendingSamples } = this;
    const waitingIndex = pendingSamples.findIndex(pendingSample =>
      this.isAwaitingFix(pendingSample)
    );
    const readySamples = pendingSamples.splice(
      0,
      waitingIndex === -1 ? pendingSamples.length : waitingIndex
    );
    await Promise.all(
      readySamples.map(({ sample }) => this.enqueueSample(sample))
    );
  }

  private isAwaitingFix({ sample, tickIndex }: PendingSample): boolean {
    const blockReason =
      sample.measurement && this.findPosition(sample.measurement).blockReason;
    const timeoutMs = (blockReason && POSITION_TIMEOUTS_MS[blockReason]) ?? 0;
    return (this.tickCount - tickIndex) * TICK_INTERVAL_MS < timeoutMs;
  }

  private findPosition(measurement: Measurement): PositionResult {
    const { timeBase } = this.session;
    return this.context.locationTracker.locateMeasurement(
      measurement,
      timeBase
    );
  }

  private enqueueSample(sample: SampleResult): Promise<void> {
    return this.owner.enqueueWrite(async () => {
      if (!this.isStopped) {
        await this.saveSample(sample).catch(this.owner.onWriteFailure);
      }
    });
  }

  private async saveSample(sample: SampleResult): Promise<void> {
    const { survey, trace } = this.session;
    const accessBlockReason = this.getAccessBlockReason();
    if (accessBlockReason) {
      return this.rejectSample(accessBlockReason, sample.measurement ?? null);
    }
    if (sample.blockReason) {
      return this.rejectSample(sample.blockReason, null);
    }
    const { measurement } = sample;
    const { position, blockReason } = this.findPosition(measurement);
    if (blockReason) {
      return this.rejectSample(blockReason, measurement);
    }
    trace.addReading(
      await saveReading(this.context, measurement, position, () => survey.id)
    );
    this.context.liveSurveyStore.setState({
      ...trace.getState(),
      blockReason: null,
      unsavedSampleCount: 0,
    });
  }

  private rejectSample(
    blockReason: BlockReason,
    measurement: Measurement | null
  ): void {
    const { timeBase, trace } = this.session;
    this.nextSampleTimeMs = Math.min(
      this.nextSampleTimeMs,
      timeBase.getTimeMs() + RETRY_DELAY_MS
    );
    trace.addUnsavedSample(measurement);
    this.context.liveSurveyStore.setState(state => ({
      ...trace.getState(),
      blockReason,
      unsavedSampleCount: state.unsavedSampleCount + 1,
    }));
  }
}
