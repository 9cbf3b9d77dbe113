// Applies the valid ranges to what a sensor or another app measured. A value
// outside its range is dropped, and its sample is kept.
import {
  getPrimaryMetric,
  getSignalStrengthRange,
  isInRange,
  METRIC_DEFINITIONS,
  type ValueRange,
} from '@wavetrail/shared';
import { sort } from 'd3-array';

import {
  isUsable,
  type Measurement,
  type RadioDetail,
  type ScanMeasurement,
  type ScanType,
} from './reading';

/** WiFi and BLE have the same range. */
export const SCAN_RSSI_RANGE = METRIC_DEFINITIONS.wifi.range;

/** A transmitter with the RSSI that its scan reported, valid or not. */
export type RawRadioDetail = RadioDetail & { rssi: number };

/** Returns the valid range of `measurement.value`. */
export function getValueRange(measurement: Measurement): ValueRange {
  return measurement.type === 'cellular'
    ? getSignalStrengthRange(measurement.cellDetail.networkType)
    : METRIC_DEFINITIONS[getPrimaryMetric(measurement.type)].range;
}

/**
 * Drops a missing or invalid value. The status becomes `outOfRange`, unless the
 * sample is unusable anyway. For a scan, call createScanMeasurement.
 */
export function applyValueRange<
  Sample extends Exclude<Measurement, ScanMeasurement>,
>(sample: Sample): Sample {
  const isValid =
    sample.value === null
      ? sample.type === 'cellular' && sample.cellDetail.networkType === 'none'
      : isInRange(sample.value, getValueRange(sample));
  if (isValid) {
    return sample;
  }
  const readingStatus = isUsable(sample) ? 'outOfRange' : sample.readingStatus;
  return { ...sample, value: null, readingStatus };
}

/** False below the range, and for 0 and 127, which mean "unavailable". */
export function isReceivedRssi(rssi: number): boolean {
  return rssi >= SCAN_RSSI_RANGE.min && rssi < 0;
}

export function sortByStrength(radioDetails: RadioDetail[]): RadioDetail[] {
  return sort(
    radioDetails,
    radioDetail => -(radioDetail.rssi ?? Infinity),
    radioDetail => radioDetail.transmitterId
  );
}

/** Returns the received transmitters, strongest first. */
export function createRadioDetails(
  rawDetails: RawRadioDetail[]
): RadioDetail[] {
  return sortByStrength(
    rawDetails
      .filter(({ rssi }) => isReceivedRssi(rssi))
      .map(detail =>
        detail.rssi > SCAN_RSSI_RANGE.max ? { ...detail, rssi: null } : detail
      )
  );
}

export function createScanMeasurement(
  type: ScanType,
  t: number,
  rawDetails: RawRadioDetail[]
): ScanMeasurement {
  const radioDetails = createRadioDetails(rawDetails);
  const strongestRssi = radioDetails.at(0)?.rssi;
  return {
    type,
    t,
    readingStatus: strongestRssi === null ? 'outOfRange' : 'fresh',
    value: strongestRssi ?? null,
    unit: 'dBm',
    radioDetails,
  };
}
