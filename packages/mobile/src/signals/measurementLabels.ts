// Describes a measurement and its transmitters in the user's words.
import {
  formatCount,
  formatNumber,
  joinDetails,
} from '../helpers/formatNumber';
import type { FollowedSource } from '../models/followedSource';
import {
  isScan,
  type Measurement,
  type ReadingStatus,
  type ScanType,
} from '../models/reading';
import { createSignalSample } from '../models/series';
import { SCAN_RSSI_RANGE } from '../models/validRange';
import type { CarrierNameGetter } from './cellular/carrierName';
import { SIGNAL_DEFINITIONS } from './signalDefinitions';
import { getNetworkClass, type RatedValue } from './valueClasses';

/** Shown in place of the level of a transmitter above the valid range. */
export const ABOVE_RANGE_LABEL = `above ${formatNumber(SCAN_RSSI_RANGE.max)} dBm`;

const STATUS_LABELS: Record<ReadingStatus, string | null> = {
  fresh: null,
  stale: 'Stale',
  occluded: 'Sensor covered',
  saturated: 'At the sensor’s limit',
  outOfRange: 'Value outside the valid range',
};

export function getTransmitterName(
  scanType: ScanType,
  name: string | null
): string {
  return name || SIGNAL_DEFINITIONS[scanType].unnamedTransmitterLabel;
}

/** A transmitter without a name goes by its address. */
export function getSourceLabel(source: FollowedSource): string {
  return source.kind === 'network'
    ? source.name
    : source.name || source.transmitterId;
}

export function describeSource(
  measurement: Measurement,
  getCarrierName: CarrierNameGetter
): string {
  if (measurement.type === 'cellular') {
    const { cellDetail } = measurement;
    return joinDetails(
      getCarrierName(cellDetail),
      getNetworkClass(cellDetail).label,
      cellDetail.cellId && `Cell ID ${cellDetail.cellId}`
    );
  }
  if (isScan(measurement)) {
    const { type, radioDetails } = measurement;
    return joinDetails(
      formatCount(
        radioDetails.length,
        SIGNAL_DEFINITIONS[type].transmitterNoun
      ),
      radioDetails.length > 0 &&
        `Strongest: ${getTransmitterName(type, radioDetails[0].name)}`
    );
  }
  return SIGNAL_DEFINITIONS[measurement.type].sensorLabel;
}

/** Returns null for an ordinary measurement. */
export function describeStatus(measurement: Measurement): string | null {
  const { readingStatus } = measurement;
  // A scan shows "above" its range in place of the value.
  const isStatusImplied = readingStatus === 'outOfRange' && isScan(measurement);
  return isStatusImplied ? null : STATUS_LABELS[readingStatus];
}

export function describeMeasurement(
  measurement: Measurement,
  getCarrierName: CarrierNameGetter
): string {
  return joinDetails(
    describeSource(measurement, getCarrierName),
    describeStatus(measurement)
  );
}

/** With `followedSource`, the value is its RSSI. */
export function getRatedValue(
  measurement: Measurement,
  followedSource: FollowedSource | null = null
): RatedValue {
  const sample = createSignalSample(measurement, followedSource);
  const hasNoSignal = SIGNAL_DEFINITIONS[measurement.type].hasNoSignal(sample);
  return { ...sample, hasNoSignal };
}
