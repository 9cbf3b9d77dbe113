// Samples each SIM, and marks a report that it has already seen as stale.
import type { CellularMeasurement } from '../../../models/reading';
import { applyValueRange } from '../../../models/validRange';
import type { Sim } from '../../../platform/CellSource';
import type { CellObservation } from '../../../signals/cellular/interpretModemReport';
import type { SampleResult, SignalSampler } from '../sampling/SignalSampler';
import type { TimeBase } from '../TimeBase';
import type { Modem } from './Modem';

export class CellularSampler implements SignalSampler {
  private readonly startUptimeMs: number;
  /** The timestamp of each subscription's last fresh report. */
  private readonly lastUptimesMs = new Map<number, number>();

  constructor(
    private readonly modem: Modem,
    private readonly timeBase: TimeBase
  ) {
    this.startUptimeMs = timeBase.convertToUptimeMs(timeBase.getTimeMs());
  }

  /** If no SIM gives a measurement, the block reason is the data SIM's. */
  async takeSample(): Promise<SampleResult> {
    const results = await this.modem.observeSims().catch(() => null);
    if (!results) {
      return { blockReason: 'sensorFailed' };
    }
    const [measurement, ...otherSimMeasurements] = results.flatMap(
      ({ sim, observation }) =>
        observation.blockReason ? [] : this.createMeasurement(sim, observation)
    );
    if (measurement) {
      return { measurement, otherSimMeasurements };
    }
    const result = results.find(({ sim }) => sim.isDataSim) ?? results.at(0);
    return { blockReason: result?.observation.blockReason ?? 'noSim' };
  }

  /** The modem is polled, so there is nothing to release. */
  stopSampling(): void {}

  private createMeasurement(
    { subscriptionId, simSlot }: Sim,
    { value, cellDetail, uptimeMs }: CellObservation
  ): CellularMeasurement {
    return applyValueRange({
      type: 'cellular',
      unit: 'dBm',
      value,
      cellDetail: { ...cellDetail, simSlot },
      ...this.registerTimestamp(subscriptionId, uptimeMs),
    });
  }

  private registerTimestamp(
    subscriptionId: number,
    modemUptimeMs: number | null
  ): Pick<CellularMeasurement, 't' | 'readingStatus'> {
    const samplingTimeMs = this.timeBase.getTimeMs();
    if (modemUptimeMs === null) {
      return { t: samplingTimeMs, readingStatus: 'fresh' };
    }
    // A report from before the start may have been saved by an earlier sampler.
    const lastUptimeMs =
      this.lastUptimesMs.get(subscriptionId) ?? this.startUptimeMs - 1;
    if (modemUptimeMs <= lastUptimeMs) {
      return { t: samplingTimeMs, readingStatus: 'stale' };
    }
    this.lastUptimesMs.set(subscriptionId, modemUptimeMs);
    return {
      t: this.timeBase.convertToTimeMs(modemUptimeMs),
      readingStatus: 'fresh',
    };
  }
}
