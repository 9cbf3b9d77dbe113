// Samples light: the time-weighted mean illuminance over one interval.
import { sum } from 'd3-array';

import { roundToDecimals } from '../../../helpers/rounding';
import type { ReadingStatus } from '../../../models/reading';
import { applyValueRange } from '../../../models/validRange';
import type { Unsubscribe } from '../../../platform/Unsubscribe';
import type { SampleResult, SignalSampler } from '../sampling/SignalSampler';
import type { TimeBase } from '../TimeBase';
import type { LightPeriod, LightSensor } from './LightSensor';

/** A time in which the sensor was running and its state did not change. */
interface Exposure {
  lux: number;
  durationMs: number;
  isCovered: boolean;
  isSaturated: boolean;
}

function getMeanLux(exposures: Exposure[]): number {
  return (
    sum(exposures, ({ lux, durationMs }) => lux * durationMs) /
    sum(exposures, ({ durationMs }) => durationMs)
  );
}

function getReadingStatus(exposures: Exposure[]): ReadingStatus {
  if (exposures.length === 0) {
    return 'stale';
  }
  if (exposures.some(({ isCovered }) => isCovered)) {
    return 'occluded';
  }
  return exposures.some(({ isSaturated }) => isSaturated)
    ? 'saturated'
    : 'fresh';
}

export class LightSampler implements SignalSampler {
  readonly stopSampling: Unsubscribe;
  private exposures: Exposure[] = [];
  private periodStartMs: number;

  constructor(
    private readonly sensor: LightSensor,
    private readonly timeBase: TimeBase,
    private readonly calibrationFactor: number
  ) {
    this.periodStartMs = timeBase.getTimeMs();
    this.stopSampling = sensor.addListener(period => this.endPeriod(period));
  }

  async takeSample(): Promise<SampleResult> {
    const { state } = this.sensor;
    this.endPeriod({ state, isConfirmed: state.isCurrent });
    const { exposures } = this;
    this.exposures = [];
    if (state.lux === null) {
      return { blockReason: 'waitingForLightSensor' };
    }
    if (exposures.length === 0 && state.isCurrent) {
      // The first value arrived in this very millisecond.
      exposures.push({ ...state, lux: state.lux, durationMs: 1 });
    }
    const lux = exposures.length > 0 ? getMeanLux(exposures) : state.lux;
    return {
      measurement: applyValueRange({
        type: 'light',
        t: this.timeBase.getTimeMs(),
        readingStatus: getReadingStatus(exposures),
        value: roundToDecimals(lux * this.calibrationFactor, 2),
        unit: 'lux',
      }),
    };
  }

  private endPeriod({ state, isConfirmed }: LightPeriod): void {
    const timeMs = this.timeBase.getTimeMs();
    const durationMs = timeMs - this.periodStartMs;
    this.periodStartMs = timeMs;
    if (isConfirmed && state.lux !== null && durationMs > 0) {
      this.exposures.push({ ...state, lux: state.lux, durationMs });
    }
  }
}
