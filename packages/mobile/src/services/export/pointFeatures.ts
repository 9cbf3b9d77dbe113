// Describes a reading or a point measurement as a point for a GIS.
import {
  DAYLIGHT_PERIODS,
  getDaylightPeriod,
  isLegacyNetworkType,
  type Coordinate,
} from '@wavetrail/shared';

import { CELL_DETAIL_FIELDS } from '../../models/cellDetail';
import {
  findShownTransmitter,
  isScan,
  type Measurement,
  type Position,
} from '../../models/reading';
import {
  getPrimaryMetricOfSurvey,
  type PointMeasurement,
  type Survey,
} from '../../models/survey';
import type { CarrierNameGetter } from '../../signals/cellular/carrierName';
import { getRatedValue } from '../../signals/measurementLabels';
import {
  getDefinitionOfSurvey,
  getValueScale,
} from '../../signals/signalDefinitions';
import {
  getRating,
  LEGACY_ONLY_CLASS,
  NO_VALUE_CLASS,
  type RatedValue,
  type ValueClass,
  type ValueScale,
} from '../../signals/valueClasses';

export type PropertyType = 'string' | 'int' | 'double';

/** A property is null if it is unknown, and undefined if it does not apply. */
type Properties = Record<string, string | number | null | undefined>;

export interface PointFeature extends Coordinate {
  /** A point measurement's label. Null for a reading. */
  label: string | null;
  time: string;
  color: string;
  properties: Properties;
}

/** A reading has neither a label nor a room. */
export type PositionedMeasurement = Partial<
  Pick<PointMeasurement, 'label' | 'roomName'>
> & { measurement: Measurement; position: Position };

const STALE_CLASS: ValueClass = { ...NO_VALUE_CLASS, label: 'Stale' };

const CELL_PROPERTY_TYPES = {
  name: 'string',
  mcc: 'string',
  mnc: 'string',
  identifier: 'string',
  networkType: 'string',
  unsignedInteger: 'int',
  metric: 'double',
} as const;

const CELL_FIELDS = CELL_DETAIL_FIELDS.filter(
  field => field.kind !== 'neighborCells'
);

/** Every property that a point can have. Those of the CSV keep their names. */
export const PROPERTY_TYPES: Record<string, PropertyType> = {
  kind: 'string',
  t: 'string',
  type: 'string',
  value: 'double',
  unit: 'string',
  class: 'string',
  color: 'string',
  reading_status: 'string',
  accuracy_m: 'double',
  speed_mps: 'double',
  survey_name: 'string',
  spot_label: 'string',
  spot_room: 'string',
  daylight_period: 'string',
  ...Object.fromEntries(
    CELL_FIELDS.map(field => [field.csvColumn, CELL_PROPERTY_TYPES[field.kind]])
  ),
  ap_id: 'string',
  ap_name: 'string',
  frequency_mhz: 'int',
  ap_count: 'int',
};

/** As on Map, 2G and 3G have a class of their own, since their level is no RSRP. */
function getPointClass(
  measurement: Measurement,
  ratedValue: RatedValue,
  scale: ValueScale
): ValueClass {
  if (measurement.type === 'cellular') {
    if (isLegacyNetworkType(measurement.cellDetail.networkType)) {
      return LEGACY_ONLY_CLASS;
    }
    if (ratedValue.hasNoSignal) {
      return scale.noSignalClass;
    }
  }
  return measurement.readingStatus === 'stale'
    ? STALE_CLASS
    : getRating(scale, ratedValue);
}

function addSourceProperties(
  properties: Properties,
  measurement: Measurement,
  survey: Survey,
  getCarrierName: CarrierNameGetter
): void {
  if (measurement.type === 'cellular') {
    const { cellDetail } = measurement;
    for (const { key, csvColumn } of CELL_FIELDS) {
      properties[csvColumn] = cellDetail[key] === '' ? null : cellDetail[key];
    }
    properties.carrier = getCarrierName(cellDetail);
  } else if (isScan(measurement)) {
    const transmitter = findShownTransmitter(
      measurement,
      survey.followedSource
    );
    // With colons, GDAL reads an address such as 14:22:33:ab:cd:ef as a time.
    properties.ap_id = transmitter?.transmitterId.replaceAll(':', '-');
    properties.ap_name = transmitter?.name;
    properties.frequency_mhz = transmitter?.frequencyMHz;
    properties.ap_count = measurement.radioDetails.length;
  }
}

export function createPointFeature(
  { measurement, position, label, roomName }: PositionedMeasurement,
  survey: Survey,
  getCarrierName: CarrierNameGetter
): PointFeature {
  const daylightPeriod = getDefinitionOfSurvey(survey).hasDaylightPeriods
    ? getDaylightPeriod(measurement.t, position)
    : null;
  const ratedValue = getRatedValue(measurement, survey.followedSource);
  const valueClass = getPointClass(
    measurement,
    ratedValue,
    getValueScale(getPrimaryMetricOfSurvey(survey), daylightPeriod)
  );
  const time = new Date(measurement.t).toISOString();
  const { color } = valueClass;
  const properties: Properties = {
    kind: label === undefined ? 'reading' : 'spot',
    t: time,
    type: measurement.type,
    value: ratedValue.value,
    unit: measurement.unit,
    class: valueClass.label,
    color,
    reading_status: measurement.readingStatus,
    accuracy_m: position.accuracyM,
    speed_mps: position.speedMps,
    survey_name: survey.name,
    spot_label: label,
    spot_room: roomName,
    daylight_period: daylightPeriod ?? undefined,
  };
  addSourceProperties(properties, measurement, survey, getCarrierName);
  const { lat, lon } = position;
  return { lat, lon, label: label ?? null, time, color, properties };
}

/** Returns every colour that a point of `survey` can have. */
export function listPointColors(survey: Survey): string[] {
  const metric = getPrimaryMetricOfSurvey(survey);
  return DAYLIGHT_PERIODS.map(period => getValueScale(metric, period))
    .flatMap(({ classes, noSignalClass }) => [...classes, noSignalClass])
    .concat(LEGACY_ONLY_CLASS, NO_VALUE_CLASS)
    .map(({ color }) => color);
}
