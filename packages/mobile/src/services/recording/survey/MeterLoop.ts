// Keeps the live value of an indoor survey current. Unlike SamplingLoop, it saves
// nothing and asks for no position.
import type { Unsubscribe } from '../../../platform/Unsubscribe';
import { getIndoorBlockReason } from '../availability/indoorAccess';
import type { RecordingContext } from '../RecordingContext';
import {
  listMeasurements,
  type SignalSampler,
} from '../sampling/SignalSampler';
import type { SurveySession } from './SurveySession';

const TICK_INTERVAL_MS = 1000;

export class MeterLoop {
  private readonly sampler: SignalSampler;
  private readonly stopTicker: Unsubscribe;
  private isSampling = false;
  private isStopped = false;

  constructor(
    private readonly context: RecordingContext,
    private readonly session: SurveySession
  ) {
    const { signalType, timeBase, survey } = session;
    this.sampler = context.startSampler(signalType, timeBase, survey, {
      isPassive: true,
    });
    this.stopTicker = context.platform.clock.startTicker(TICK_INTERVAL_MS, () =>
      this.handleTick()
    );
  }

  stopLoop(): void {
    this.isStopped = true;
    this.stopTicker();
    this.sampler.stopSampling();
  }

  private async handleTick(): Promise<void> {
    const { liveSurveyStore, availabilityMonitor } = this.context;
    const { survey, signalType, timeBase, traces } = this.session;
    liveSurveyStore.setState({
      elapsedSec: Math.round((timeBase.getTimeMs() - survey.startedAt) / 1000),
      ...this.sampler.getScanStatus?.(),
    });
    if (this.isSampling) {
      return;
    }
    this.isSampling = true;
    if (liveSurveyStore.getState().blockReason) {
      // Quick settings switch a radio without the app leaving the foreground.
      await availabilityMonitor.refreshAvailability();
    }
    const sample = await this.sampler.takeSample();
    this.isSampling = false;
    if (!this.isStopped) {
      const blockReason =
        getIndoorBlockReason(
          availabilityMonitor.store.getState(),
          signalType
        ) ??
        sample.blockReason ??
        null;
      traces.addSample([], listMeasurements(sample));
      liveSurveyStore.setState({
        ...traces.getState(),
        blockReason: blockReason === 'waitingForScan' ? null : blockReason,
      });
    }
  }
}
