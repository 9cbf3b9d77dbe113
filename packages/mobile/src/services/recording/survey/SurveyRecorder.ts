// Records one survey at a time, of any signal type. Actions and writes run one
// after another, and repeating an action has no further effect.
import type { SignalType } from '@wavetrail/shared';

import { createSerialQueue } from '../../../helpers/serialQueue';
import type { BlockReason } from '../../../models/blockReasons';
import type { PlannedPoint } from '../../../models/floorPlan';
import type { FollowedSource } from '../../../models/followedSource';
import type { PointMeasurement } from '../../../models/survey';
import { PointMeasurer, type PlanPlacement } from '../points/PointMeasurer';
import type { RecordingContext } from '../RecordingContext';
import { queryScanLevels } from '../recordingQueries';
import { MeterLoop } from './MeterLoop';
import { SamplingLoop } from './SamplingLoop';
import {
  saveSession,
  saveSessionSnapshot,
  storeSessionStatus,
} from './sessionWrites';
import {
  endPause,
  openSession,
  type SurveyOptions,
  type SurveySession,
} from './SurveySession';

export class SurveyRecorder {
  private readonly enqueueTask = createSerialQueue();
  private readonly pointMeasurer: PointMeasurer;
  private session: SurveySession | null = null;
  /** Null unless an outdoor survey is recording. */
  private samplingLoop: SamplingLoop | null = null;
  /** Null unless the survey is indoors, where it runs until the session closes. */
  private meterLoop: MeterLoop | null = null;
  private pendingPointMeasurement: Promise<PointMeasurement | null> | null =
    null;
  private lastSavedSurveyId: string | null = null;

  constructor(private readonly context: RecordingContext) {
    this.pointMeasurer = new PointMeasurer(context);
  }

  /** Requests permissions. Resolves to why it cannot start, or to null. */
  startSurvey(
    signalType: SignalType,
    intervalSec: number,
    { plannedPoints = [], ...options }: SurveyOptions = {}
  ): Promise<BlockReason | null> {
    return this.enqueueTask(async () => {
      if (this.session) {
        const isRepeatedCall =
          (this.samplingLoop ?? this.meterLoop) !== null &&
          this.session.signalType === signalType &&
          this.session.survey.intervalSec === intervalSec;
        return isRepeatedCall ? null : 'surveyInProgress';
      }
      const blockReason =
        await this.context.availabilityMonitor.requestRecordingAccess(
          signalType,
          Boolean(options.floorPlan)
        );
      if (!blockReason) {
        const session = await openSession(
          this.context,
          signalType,
          intervalSec,
          options
        );
        if (session.survey.floorPlan) {
          this.startMetering(session, plannedPoints);
        } else {
          this.startSampling(session);
        }
        this.session = session;
        this.lastSavedSurveyId = null;
      }
      return blockReason;
    });
  }

  pauseSurvey(): Promise<void> {
    return this.enqueueTask(async () => {
      if (this.session && this.samplingLoop) {
        await this.pauseSampling(null);
        this.session.pausedAt = this.session.timeBase.getTimeMs();
      }
    });
  }

  resumeSurvey(): Promise<void> {
    return this.enqueueTask(async () => {
      if (this.session && !this.samplingLoop && !this.meterLoop) {
        endPause(this.session);
        this.startSampling(this.session);
        await storeSessionStatus(this.context, this.session, 'recording');
      }
    });
  }

  /** Resolves to the id of a saved copy. The survey itself carries on. */
  saveSnapshot(): Promise<string> {
    return this.enqueueTask(() =>
      saveSessionSnapshot(this.context, this.session)
    );
  }

  /**
   * Resolves to the survey's id, or to null if it held no data and was dropped.
   * If the write fails, it rejects and the survey stays paused. A point
   * measurement in progress is finished first.
   */
  async stopAndSaveSurvey(): Promise<string | null> {
    if (this.pendingPointMeasurement) {
      // It waits outside the queue, so that the measurement can be cancelled.
      await Promise.allSettled([this.pendingPointMeasurement]);
    }
    return this.enqueueTask(async () => {
      const { session, context } = this;
      if (session) {
        await this.stopMeasuring();
        this.lastSavedSurveyId = await saveSession(context, session);
        this.closeSession();
      }
      return this.lastSavedSurveyId;
    });
  }

  /** The survey ends even if deleting fails: the next launch deals with it. */
  discardSurvey(): Promise<void> {
    return this.enqueueTask(async () => {
      if (this.session) {
        const surveyId = this.session.survey.id;
        await this.stopMeasuring();
        this.closeSession();
        await this.context.surveyArchive.deleteSurveys([surveyId]);
      }
    });
  }

  /** Ends the session without a write, for a caller that deletes all surveys. */
  abortSurvey(): Promise<void> {
    return this.enqueueTask(async () => {
      if (this.session) {
        await this.stopMeasuring();
        this.closeSession();
      }
    });
  }

  /**
   * "Mark spot", also while paused. Resolves to the saved point measurement, or
   * to null if cancelled. Rejects with a UserFacingError if it has no value.
   * An indoor survey needs `placement`.
   */
  measurePoint(placement?: PlanPlacement): Promise<PointMeasurement | null> {
    // The queue only starts it, so that readings are saved in the meantime.
    this.pendingPointMeasurement = new Promise<PointMeasurement | null>(
      resolve => {
        this.enqueueTask(async () =>
          resolve(
            this.session &&
              this.pointMeasurer.measurePoint(this.session, placement)
          )
        );
      }
    ).finally(() => {
      this.pendingPointMeasurement = null;
    });
    return this.pendingPointMeasurement;
  }

  setPlannedPoints(plannedPoints: PlannedPoint[]): void {
    this.context.liveSurveyStore.setState({ plannedPoints });
  }

  cancelPointMeasurement(): Promise<void> {
    return this.enqueueTask(() => this.pointMeasurer.cancelMeasurement());
  }

  /** Null returns to the strongest transmitter of each scan. */
  followSource(followedSource: FollowedSource | null): Promise<void> {
    return this.enqueueTask(async () => {
      if (this.session) {
        const { survey, traces } = this.session;
        await this.context.surveyArchive.editSurvey(survey.id, {
          followedSource,
        });
        const levels = await queryScanLevels(
          this.context.database,
          survey.id,
          followedSource
        );
        traces.selectedTrace.followSource(followedSource, levels);
        this.context.liveSurveyStore.setState(traces.getState());
      }
    });
  }

  /** Chooses the SIM that the live state describes. Every SIM is recorded. */
  selectSim(simSlot: number): void {
    if (this.session) {
      this.session.traces.selectSim(simSlot);
      this.context.liveSurveyStore.setState(this.session.traces.getState());
    }
  }

  private closeSession(): void {
    const { liveSurveyStore } = this.context;
    this.meterLoop?.stopLoop();
    this.meterLoop = null;
    this.session = null;
    liveSurveyStore.setState(liveSurveyStore.getInitialState());
  }

  private startMetering(
    session: SurveySession,
    plannedPoints: PlannedPoint[]
  ): void {
    session.traces.selectedTrace.followSource(
      session.survey.followedSource,
      new Map()
    );
    this.meterLoop = new MeterLoop(this.context, session);
    this.context.liveSurveyStore.setState({
      status: 'recording',
      survey: session.survey,
      plannedPoints,
    });
  }

  private startSampling(session: SurveySession): void {
    this.samplingLoop = new SamplingLoop(this.context, session, {
      enqueueWrite: this.enqueueTask,
      onWriteFailure: () => this.pauseSampling('writeFailed'),
    });
    this.context.liveSurveyStore.setState({
      status: 'recording',
      survey: session.survey,
      blockReason: null,
      unsavedSampleCount: 0,
    });
  }

  private async pauseSampling(blockReason: BlockReason | null): Promise<void> {
    if (!this.session || !this.samplingLoop) {
      return;
    }
    if (!blockReason) {
      await this.samplingLoop.savePartialSample();
    }
    this.samplingLoop.stopLoop();
    this.samplingLoop = null;
    this.session.traces.addGap();
    this.context.liveSurveyStore.setState({
      ...this.session.traces.getState(),
      status: 'paused',
      blockReason,
    });
    await storeSessionStatus(this.context, this.session, 'paused');
  }

  private async stopMeasuring(): Promise<void> {
    await this.pointMeasurer.cancelMeasurement();
    await this.pauseSampling(null);
  }
}
