// Measurements, and the readings that they become once they have a position.
import {
  createHeatSample,
  getValueColumn,
  METRIC_DEFINITIONS,
  METRICS,
  type Coordinate,
  type HeatSample,
  type Metric,
  type MetricValues,
  type SignalType,
} from '@wavetrail/shared';
import { greatest } from 'd3-array';

import type { CellDetail } from './cellDetail';
import { isFollowed, type FollowedSource } from './followedSource';

export type { CellDetail };

/** Fixes that are less accurate than this are dropped. */
export const MAX_ACCURACY_M = 50;

/** 'outOfRange': measured now, but the main value was outside its valid range and is null. */
export type ReadingStatus =
  'fresh' | 'stale' | 'occluded' | 'saturated' | 'outOfRange';

/** Only values with these statuses enter heat cells, statistics and uploads. */
export const USABLE_READING_STATUSES: readonly ReadingStatus[] = [
  'fresh',
  'saturated',
  // Ranges apply per field, so its other metrics and transmitters still count.
  'outOfRange',
];

/** The slot of a reading whose SIM is unknown, or that is not cellular. */
export const DEFAULT_SIM_SLOT = 1;

export interface Position extends Coordinate {
  accuracyM: number;
  speedMps: number | null;
}

/** One WiFi access point or BLE device in a scan. */
export interface RadioDetail {
  /** The BSSID, or the BLE address or identifier. */
  transmitterId: string;
  name: string | null;
  /** Null if the transmitter was received above the valid range. */
  rssi: number | null;
  frequencyMHz: number | null;
}

interface MeasurementBase {
  /** When the value was measured, in epoch milliseconds. */
  t: number;
  readingStatus: ReadingStatus;
}

export interface CellularMeasurement extends MeasurementBase {
  type: 'cellular';
  /** The serving strength, or null without service or out of range. */
  value: number | null;
  unit: 'dBm';
  cellDetail: CellDetail;
}

export type ScanType = 'wifi' | 'ble';

/** A device leaves the live list this long after its last advertisement. */
export const BLE_DEVICE_TIMEOUT_SEC = 30;

export interface ScanMeasurement extends MeasurementBase {
  type: ScanType;
  /** The RSSI of the strongest transmitter, or null when nothing was found. */
  value: number | null;
  unit: 'dBm';
  /** Strongest first. */
  radioDetails: RadioDetail[];
}

interface SoundMeasurement extends MeasurementBase {
  type: 'sound';
  value: number | null;
  /** The app records `dB`. An imported file can hold `dBA`. */
  unit: 'dB' | 'dBA';
}

interface LightMeasurement extends MeasurementBase {
  type: 'light';
  value: number | null;
  unit: 'lux';
}

export type Measurement =
  CellularMeasurement | ScanMeasurement | SoundMeasurement | LightMeasurement;

export type Reading = Measurement & Position & { id: string };

export function isUsable({ readingStatus }: MeasurementBase): boolean {
  return USABLE_READING_STATUSES.includes(readingStatus);
}

export function isScanType(signalType: SignalType): signalType is ScanType {
  return signalType === 'wifi' || signalType === 'ble';
}

export function isScan<T extends Measurement>(
  measurement: T
): measurement is T & ScanMeasurement {
  return isScanType(measurement.type);
}

/** Returns the value of `metric`, whatever the measurement's status. */
export function getMetricValue(
  measurement: Measurement,
  metric: Metric
): number | null {
  if (METRIC_DEFINITIONS[metric].signalType !== measurement.type) {
    return null;
  }
  const column = getValueColumn(metric);
  if (column === 'value') {
    return measurement.value;
  }
  return measurement.type === 'cellular'
    ? measurement.cellDetail[column]
    : null;
}

/** Returns what `measurement` contributes to a heatmap, or null if nothing. */
export function getHeatSample(measurement: Measurement): HeatSample | null {
  const values: MetricValues = {};
  for (const metric of METRICS) {
    const value = getMetricValue(measurement, metric);
    if (value !== null) {
      values[metric] = value;
    }
  }
  return createHeatSample({
    signalType: measurement.type,
    networkType:
      measurement.type === 'cellular'
        ? measurement.cellDetail.networkType
        : null,
    isUsable: isUsable(measurement),
    values,
  });
}

/** Returns the strongest transmitter of `source`, or without one of the scan. */
export function findShownTransmitter(
  { radioDetails }: ScanMeasurement,
  source: FollowedSource | null
): RadioDetail | undefined {
  return greatest(
    source
      ? radioDetails.filter(detail => isFollowed(detail, source))
      : radioDetails,
    ({ rssi }) => rssi ?? Infinity
  );
}

/** Returns the RSSI of `source` if one is followed, or else the value. */
export function getFollowedValue(
  measurement: Measurement,
  source: FollowedSource | null
): number | null {
  return source && isScan(measurement)
    ? (findShownTransmitter(measurement, source)?.rssi ?? null)
    : measurement.value;
}

/** True if `source`, or without one any transmitter, is above the range. */
export function isAboveRange(
  measurement: Measurement,
  source: FollowedSource | null
): boolean {
  return (
    isScan(measurement) &&
    findShownTransmitter(measurement, source)?.rssi === null
  );
}

/** Measurements with different slots are never part of one series. */
export function getSimSlot(measurement: Measurement): number {
  return measurement.type === 'cellular'
    ? (measurement.cellDetail.simSlot ?? DEFAULT_SIM_SLOT)
    : DEFAULT_SIM_SLOT;
}
