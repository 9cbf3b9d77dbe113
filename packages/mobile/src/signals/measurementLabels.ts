// Describes a measurement and its transmitters in the user's words.
import type { NetworkType } from '@wavetrail/shared';

import { formatCount, joinDetails } from '../helpers/formatNumber';
import {
  isScan,
  type Measurement,
  type RadioDetail,
  type ReadingStatus,
  type ScanType,
} from '../models/reading';
import { getCarrierLabel, METRIC_LABELS } from './labels';
import { getNetworkClass } from './valueClasses';
import { getWifiChannel } from './wifi/wifiChannels';

export const TRANSMITTER_NOUNS: Record<ScanType, string> = {
  wifi: 'access point',
  ble: 'device',
};

/** What the serving strength is on each network type. */
export const STRENGTH_LABELS: Record<NetworkType, string> = {
  NR: `${METRIC_LABELS.signalStrength} (RSRP)`,
  LTE: `${METRIC_LABELS.signalStrength} (RSRP)`,
  '3G': `${METRIC_LABELS.signalStrength} (RSCP)`,
  '2G': `${METRIC_LABELS.signalStrength} (RSSI)`,
  unknown: METRIC_LABELS.signalStrength,
  none: METRIC_LABELS.signalStrength,
};

const STATUS_LABELS: Record<ReadingStatus, string | null> = {
  fresh: null,
  stale: 'Stale',
  occluded: 'Sensor covered',
  saturated: 'At the sensor’s limit',
};

export function getTransmitterName(
  scanType: ScanType,
  name: string | null
): string {
  return name || (scanType === 'wifi' ? 'Hidden network' : 'Unnamed device');
}

export function describeTransmitter({
  transmitterId,
  frequencyMHz,
}: Pick<RadioDetail, 'transmitterId' | 'frequencyMHz'>): string {
  const wifiChannel = getWifiChannel(frequencyMHz);
  return joinDetails(
    transmitterId,
    wifiChannel && `${wifiChannel.band} ch ${wifiChannel.channel}`
  );
}

function describeSource(measurement: Measurement): string {
  if (measurement.type === 'cellular') {
    const { cellDetail } = measurement;
    return joinDetails(
      getCarrierLabel(cellDetail.carrier),
      getNetworkClass(cellDetail).label,
      cellDetail.cellId && `Cell ID ${cellDetail.cellId}`
    );
  }
  if (isScan(measurement)) {
    const { type, radioDetails } = measurement;
    return joinDetails(
      formatCount(radioDetails.length, TRANSMITTER_NOUNS[type]),
      radioDetails.length > 0 &&
        `Strongest: ${getTransmitterName(type, radioDetails[0].name)}`
    );
  }
  return measurement.type === 'light' ? 'Ambient light sensor' : 'Microphone';
}

export function describeMeasurement(measurement: Measurement): string {
  return joinDetails(
    describeSource(measurement),
    STATUS_LABELS[measurement.readingStatus]
  );
}
