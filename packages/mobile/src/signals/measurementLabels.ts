// Describes a measurement and its transmitters in the user's words.
import { formatCount, joinDetails } from '../helpers/formatNumber';
import {
  isScan,
  type Measurement,
  type RadioDetail,
  type ReadingStatus,
  type ScanType,
} from '../models/reading';
import type { CarrierNameGetter } from './cellular/carrierName';
import { SIGNAL_DEFINITIONS } from './signalDefinitions';
import { getNetworkClass } from './valueClasses';
import { getWifiChannel } from './wifi/wifiChannels';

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
  return name || SIGNAL_DEFINITIONS[scanType].unnamedTransmitterLabel;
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

function describeSource(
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

export function describeMeasurement(
  measurement: Measurement,
  getCarrierName: CarrierNameGetter
): string {
  return joinDetails(
    describeSource(measurement, getCarrierName),
    STATUS_LABELS[measurement.readingStatus]
  );
}
