// Reduces the samples of one series at one location to a LocationLevel. Every
// sample has the same weight, so a heat cell has the mean that Map shows.
import { METRIC_DEFINITIONS, type Metric } from '@wavetrail/shared';
import { greatest, sum } from 'd3-array';

import type { LocationLevel, SignalState } from '../../models/comparison';
import { isUsable } from '../../models/reading';
import type { SignalSample } from '../../models/series';
import { getDefinitionOfMetric } from '../../signals/signalDefinitions';

const NETWORK_STATES = {
  NR: 'signal',
  LTE: 'signal',
  '3G': '3G',
  '2G': '2G',
  unknown: 'unknownNetwork',
  none: 'noSignal',
} as const;

// Of two states with the same count, the earlier one is chosen.
export const OUTAGE_STATES: SignalState[] = ['noSignal', '2G', '3G'];
const SERVICE_STATES: SignalState[] = ['signal', 'unknownNetwork'];

interface StateTotals {
  sampleCount: number;
  valueCount: number;
  valueSum: number;
}

/** A stale cellular sample has no usable value, but its network type is current. */
export function getSampleLevel(
  sample: SignalSample,
  metric: Metric
): Pick<LocationLevel, 'state' | 'value'> | null {
  const { hasCarriers, hasNoSignal } = getDefinitionOfMetric(metric);
  const state = hasCarriers ? NETWORK_STATES[sample.networkType] : 'signal';
  if (!isUsable(sample)) {
    return hasCarriers ? { state, value: null } : null;
  }
  if (hasNoSignal(sample)) {
    return { state: 'noSignal', value: null };
  }
  const { max } = METRIC_DEFINITIONS[metric].range;
  return { state, value: sample.isAboveRange ? max : sample.value };
}

export class LevelAccumulator {
  private readonly totals: Partial<Record<SignalState, StateTotals>> = {};
  private isSaturated = false;

  constructor(private readonly metric: Metric) {}

  addSample(sample: SignalSample): void {
    const level = getSampleLevel(sample, this.metric);
    if (!level) {
      return;
    }
    const { state, value } = level;
    this.totals[state] ??= { sampleCount: 0, valueCount: 0, valueSum: 0 };
    const totals = this.totals[state];
    totals.sampleCount += 1;
    if (value !== null) {
      totals.valueCount += 1;
      totals.valueSum += value;
    }
    this.isSaturated ||= sample.readingStatus === 'saturated';
  }

  /** Returns null if no sample counted. An outage in half of them decides. */
  getLevel(): LocationLevel | null {
    const getCount = (state: SignalState): number =>
      this.totals[state]?.sampleCount ?? 0;
    const outageCount = sum(OUTAGE_STATES, getCount);
    const sampleCount = outageCount + sum(SERVICE_STATES, getCount);
    const state = greatest(
      outageCount * 2 >= sampleCount ? OUTAGE_STATES : SERVICE_STATES,
      getCount
    );
    const totals = state && this.totals[state];
    if (!totals) {
      return null;
    }
    return {
      state,
      value: totals.valueCount > 0 ? totals.valueSum / totals.valueCount : null,
      outageShare: outageCount / sampleCount,
      noSignalShare: getCount('noSignal') / sampleCount,
      isSaturated: this.isSaturated,
    };
  }
}
