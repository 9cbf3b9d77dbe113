// Reduces the samples of one series at one location to a LocationLevel.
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

// Of two states with the same weight, the earlier one is chosen.
const OUTAGE_STATES: SignalState[] = ['noSignal', '2G', '3G'];
const SERVICE_STATES: SignalState[] = ['signal', 'unknownNetwork'];

interface StateTotals {
  weight: number;
  valueWeight: number;
  weightedSum: number;
}

/** A stale cellular sample has no usable value, but its network type is current. */
function getState(sample: SignalSample, metric: Metric): SignalState | null {
  const { hasCarriers, hasNoSignal } = getDefinitionOfMetric(metric);
  if (hasCarriers) {
    return NETWORK_STATES[sample.networkType];
  }
  if (!isUsable(sample)) {
    return null;
  }
  return hasNoSignal(sample) ? 'noSignal' : 'signal';
}

export class LevelAccumulator {
  private readonly totals: Partial<Record<SignalState, StateTotals>> = {};
  private isSaturated = false;

  constructor(private readonly metric: Metric) {}

  addSample(sample: SignalSample, weight: number = 1): void {
    const state = getState(sample, this.metric);
    if (state === null) {
      return;
    }
    this.totals[state] ??= { weight: 0, valueWeight: 0, weightedSum: 0 };
    const totals = this.totals[state];
    const value = sample.isAboveRange
      ? METRIC_DEFINITIONS[this.metric].range.max
      : sample.value;
    totals.weight += weight;
    if (value !== null && state !== 'noSignal' && isUsable(sample)) {
      totals.valueWeight += weight;
      totals.weightedSum += value * weight;
    }
    this.isSaturated ||= sample.readingStatus === 'saturated';
  }

  /** Returns null if no sample counted. An outage of half the weight decides. */
  getLevel(): LocationLevel | null {
    const getWeight = (state: SignalState): number =>
      this.totals[state]?.weight ?? 0;
    const outageWeight = sum(OUTAGE_STATES, getWeight);
    const serviceWeight = sum(SERVICE_STATES, getWeight);
    const state = greatest(
      outageWeight >= serviceWeight ? OUTAGE_STATES : SERVICE_STATES,
      getWeight
    );
    const totals = state && this.totals[state];
    if (!totals) {
      return null;
    }
    const { weightedSum, valueWeight } = totals;
    const totalWeight = outageWeight + serviceWeight;
    return {
      state,
      value: valueWeight > 0 ? weightedSum / valueWeight : null,
      outageShare: outageWeight / totalWeight,
      noSignalShare: getWeight('noSignal') / totalWeight,
      isSaturated: this.isSaturated,
    };
  }
}
