// The value of a point measurement and what gave it, in the user's words.
import { getPrimaryMetric } from '@wavetrail/shared';

import { formatAgainstLimits } from '../helpers/formatNumber';
import type { FollowedSource } from '../models/followedSource';
import {
  findShownTransmitter,
  isScan,
  type Measurement,
} from '../models/reading';
import {
  ABOVE_RANGE_LABEL,
  getRatedValue,
  getTransmitterName,
} from './measurementLabels';
import { getValueScale } from './signalDefinitions';
import type { UnitFormatter } from './unitFormatter';
import { getNetworkClass, getRating } from './valueClasses';

/** Says why a value is missing. A value below `minValue` never rounds up to it. */
export function formatPointValue(
  measurement: Measurement,
  followedSource: FollowedSource | null,
  { formatQuantity }: UnitFormatter,
  minValue: number = -Infinity
): string {
  const metric = getPrimaryMetric(measurement.type);
  const ratedValue = getRatedValue(measurement, followedSource);
  if (ratedValue.isAboveRange) {
    return ABOVE_RANGE_LABEL;
  }
  if (ratedValue.value === null) {
    return getRating(getValueScale(metric), ratedValue).label;
  }
  return measurement.readingStatus === 'saturated'
    ? `≥${formatQuantity(metric, ratedValue.value)}`
    : formatAgainstLimits(ratedValue.value, [minValue], level =>
        formatQuantity(metric, level)
      );
}

/** Returns the network type, or the name of the transmitter whose level shows. */
export function describePointSource(
  measurement: Measurement,
  followedSource: FollowedSource | null
): string | null {
  if (measurement.type === 'cellular') {
    const { cellDetail } = measurement;
    return cellDetail.networkType === 'none'
      ? null
      : getNetworkClass(cellDetail).label;
  }
  if (!isScan(measurement)) {
    return null;
  }
  const source = followedSource ?? findShownTransmitter(measurement, null);
  return source ? getTransmitterName(measurement.type, source.name) : null;
}
