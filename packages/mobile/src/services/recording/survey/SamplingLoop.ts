// Samples, positions and saves a survey's readings, from a start or resume
// until the next pause or stop.
import type { BlockReason } from '../../../models/blockReasons';
import type { Measurement, Reading } from '../../../models/reading';
import type { Unsubscribe } from '../../../platform/Unsubscribe';
import { getSurveyBlockReason } from '../../../stores/availabilityStore';
import {
  FIX_CONFIRMATION_TIMEOUT_MS,
  type PositionResult,
} from '../location/FixBuffer';
import type { RecordingContext } from '../RecordingContext';
import {
  listMeasurements,
  type SampleResult,
  type SignalSampler,
} from '../sampling/SignalSampler';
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
  private lastSampleTimeMs: number;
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
    this.lastSampleTimeMs = this.startTimeMs;
    this.nextSampleTimeMs = this.startTimeMs;
    this.sampler = context.startSampler(signalType, timeBase, survey);
    this.releaseWatch = context.locationTracker.acquireWatch();
    this.stopTicker = context.platform.clock.startTicker(TICK_INTERVAL_MS, () =>
      this.handleTick()
    );
  }

  /** Saves what a sampler has gathered since its last sample. Never rejects. */
  async savePartialSample(): Promise<void> {
    const elapsedMs = this.session.timeBase.getTimeMs() - this.lastSampleTimeMs;
    if (this.sampler.isPartialSampleSaved && elapsedMs > TICK_INTERVAL_MS) {
      const sample = await this.sampler.takeSample();
      // A failed write must not prevent the pause or stop that follows.
      await this.saveSample(sample).catch(() => undefined);
    }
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
    const { survey, timeBase, traces } = this.session;
    const delayMs = timeBase.getTimeMs() - this.nextSampleTimeMs;
    if (this.isSampling || delayMs < -TICK_INTERVAL_MS / 2) {
      return;
    }
    if (delayMs > MAX_SAMPLE_DELAY_MS) {
      traces.addSample([], []);
    }
    this.lastSampleTimeMs = timeBase.getTimeMs();
    this.nextSampleTimeMs = this.lastSampleTimeMs + survey.intervalSec * 1000;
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
    const waitedMs = (this.tickCount - tickIndex) * TICK_INTERVAL_MS;
    return listMeasurements(sample).some(measurement => {
      const { blockReason } = this.findPosition(measurement);
      const timeoutMs = (blockReason && POSITION_TIMEOUTS_MS[blockReason]) ?? 0;
      return waitedMs < timeoutMs;
    });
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
    const { survey, traces } = this.session;
    const measurements = listMeasurements(sample);
    let blockReason = this.getAccessBlockReason() ?? sample.blockReason;
    if (blockReason) {
      return this.rejectSample(blockReason, measurements);
    }
    const readings: Reading[] = [];
    const unsavedMeasurements: Measurement[] = [];
    for (const measurement of measurements) {
      const result = this.findPosition(measurement);
      if (result.position) {
        readings.push(
          await saveReading(
            this.context,
            measurement,
            result.position,
            () => survey.id
          )
        );
      } else {
        unsavedMeasurements.push(measurement);
        blockReason ??= result.blockReason;
      }
    }
    if (blockReason && readings.length === 0) {
      return this.rejectSample(blockReason, measurements);
    }
    traces.addSample(readings, unsavedMeasurements);
    this.context.liveSurveyStore.setState({
      ...traces.getState(),
      blockReason: null,
      unsavedSampleCount: 0,
    });
  }

  private rejectSample(
    blockReason: BlockReason,
    measurements: Measurement[]
  ): void {
    const { timeBase, traces } = this.session;
    this.nextSampleTimeMs = Math.min(
      this.nextSampleTimeMs,
      timeBase.getTimeMs() + RETRY_DELAY_MS
    );
    traces.addSample([], measurements);
    this.context.liveSurveyStore.setState(state => ({
      ...traces.getState(),
      blockReason,
      unsavedSampleCount: state.unsavedSampleCount + 1,
    }));
  }
}
