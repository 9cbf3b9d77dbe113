// The measured quantities, with their units and valid ranges.
import {
  isLegacyNetworkType,
  type NetworkType,
  type SignalType,
} from './signalTypes';

export const CELLULAR_METRICS = [
  'rsrp',
  'rsrq',
  'rssi',
  'sinr',
  'signalStrength',
] as const;

export const METRICS = [
  ...CELLULAR_METRICS,
  'wifi',
  'ble',
  'sound',
  'light',
] as const;

export type CellularMetric = (typeof CELLULAR_METRICS)[number];
export type Metric = (typeof METRICS)[number];
export type Unit = 'dBm' | 'dB' | 'dBA' | 'lux';

/** Both ends are included. */
export interface ValueRange {
  min: number;
  max: number;
}

export interface MetricDefinition {
  signalType: SignalType;
  unit: Unit;
  range: ValueRange;
}

const RSRP_RANGE: ValueRange = { min: -140, max: -44 };
const RSSI_RANGE: ValueRange = { min: -120, max: -25 };

export const METRIC_DEFINITIONS: Record<Metric, MetricDefinition> = {
  rsrp: { signalType: 'cellular', unit: 'dBm', range: RSRP_RANGE },
  rsrq: { signalType: 'cellular', unit: 'dB', range: { min: -20, max: -3 } },
  rssi: { signalType: 'cellular', unit: 'dBm', range: RSSI_RANGE },
  sinr: { signalType: 'cellular', unit: 'dB', range: { min: -23, max: 40 } },
  signalStrength: {
    signalType: 'cellular',
    unit: 'dBm',
    range: { min: RSRP_RANGE.min, max: RSSI_RANGE.max },
  },
  wifi: { signalType: 'wifi', unit: 'dBm', range: RSSI_RANGE },
  ble: { signalType: 'ble', unit: 'dBm', range: RSSI_RANGE },
  sound: { signalType: 'sound', unit: 'dB', range: { min: 0, max: 130 } },
  light: { signalType: 'light', unit: 'lux', range: { min: 0, max: 100_000 } },
};

export function isInRange(value: number, range: ValueRange): boolean {
  return value >= range.min && value <= range.max;
}

/** Returns `value` if it is in the valid range of `metric`, otherwise null. */
export function getValidValue(
  metric: Metric,
  value: number | null
): number | null {
  const { range } = METRIC_DEFINITIONS[metric];
  return value !== null && isInRange(value, range) ? value : null;
}

/** The serving strength is RSRP on LTE and NR, RSCP on 3G and RSSI on 2G. */
export function getSignalStrengthRange(networkType: NetworkType): ValueRange {
  if (networkType === 'LTE' || networkType === 'NR') {
    return RSRP_RANGE;
  }
  return isLegacyNetworkType(networkType)
    ? RSSI_RANGE
    : METRIC_DEFINITIONS.signalStrength.range;
}

/** Returns the metric that a reading's `value` holds. */
export function getPrimaryMetric(signalType: SignalType): Metric {
  return signalType === 'cellular' ? 'signalStrength' : signalType;
}
