// Samples the modem, and marks a report that it has already seen as stale.
import type { Measurement } from '../../../models/reading';
import { applyValueRange } from '../../../models/validRange';
import type { CellSource } from '../../../platform/CellSource';
import { interpretModemReport } from '../../../signals/cellular/interpretModemReport';
import type { SampleResult, SignalSampler } from '../sampling/SignalSampler';
import type { TimeBase } from '../TimeBase';

export class CellularSampler implements SignalSampler {
  private lastModemUptimeMs: number;

  constructor(
    private readonly cellSource: CellSource,
    private readonly timeBase: TimeBase,
    private readonly deviceModel: string
  ) {
    // A report from before the start may have been saved by an earlier sampler.
    this.lastModemUptimeMs =
      timeBase.convertToUptimeMs(timeBase.getTimeMs()) - 1;
  }

  async takeSample(): Promise<SampleResult> {
    const report = await this.cellSource.readModemReport().catch(() => null);
    if (!report) {
      return { blockReason: 'sensorFailed' };
    }
    const observation = interpretModemReport(report, this.deviceModel);
    if (observation.blockReason) {
      return observation;
    }
    const { value, cellDetail, uptimeMs } = observation;
    return {
      measurement: applyValueRange({
        type: 'cellular',
        unit: 'dBm',
        value,
        cellDetail,
        ...this.registerTimestamp(uptimeMs),
      }),
    };
  }

  /** The modem is polled, so there is nothing to release. */
  stopSampling(): void {}

  private registerTimestamp(
    modemUptimeMs: number | null
  ): Pick<Measurement, 't' | 'readingStatus'> {
    const samplingTimeMs = this.timeBase.getTimeMs();
    if (modemUptimeMs === null) {
      return { t: samplingTimeMs, readingStatus: 'fresh' };
    }
    if (modemUptimeMs <= this.lastModemUptimeMs) {
      return { t: samplingTimeMs, readingStatus: 'stale' };
    }
    this.lastModemUptimeMs = modemUptimeMs;
    return {
      t: this.timeBase.convertToTimeMs(modemUptimeMs),
      readingStatus: 'fresh',
    };
  }
}
