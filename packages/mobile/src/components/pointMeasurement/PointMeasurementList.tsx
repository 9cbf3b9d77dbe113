// A survey's point measurements. A tap opens one for renaming or deleting.
import { getPrimaryMetric } from '@wavetrail/shared';
import { useState, type ReactElement } from 'react';

import { formatAgainstLimits, joinDetails } from '../../helpers/formatNumber';
import { formatTime } from '../../helpers/formatTime';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { NumberedPointMeasurement } from '../../hooks/pointMeasurement/usePointMeasurements';
import type { PointMeasurement } from '../../models/survey';
import {
  ABOVE_RANGE_LABEL,
  getRatedValue,
} from '../../signals/measurementLabels';
import {
  getNetworkClass,
  getRating,
  type ValueScale,
} from '../../signals/valueClasses';
import { ClassSwatch } from '../chart/ClassSwatch';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { PagedList } from '../common/PagedList';
import { PointMeasurementEditor } from './PointMeasurementEditor';

export interface PointMeasurementListProps {
  surveyId: string;
  pointMeasurements: NumberedPointMeasurement[];
  scale: ValueScale;
  followedTransmitterId?: string;
  /** A measurement below this value is marked as falling short. */
  shortfallValue?: number;
}

export function PointMeasurementList({
  surveyId,
  pointMeasurements,
  scale,
  followedTransmitterId,
  shortfallValue = -Infinity,
}: PointMeasurementListProps): ReactElement {
  const { formatQuantity } = useFormatter();
  const [editedMeasurement, setEditedMeasurement] =
    useState<PointMeasurement | null>(null);

  function renderRow(pointMeasurement: NumberedPointMeasurement): ReactElement {
    const { id, label, roomName, position, measurement, markerNumber } =
      pointMeasurement;
    const ratedValue = getRatedValue(measurement, followedTransmitterId);
    const { value, isAboveRange } = ratedValue;
    const isCellular = measurement.type === 'cellular';
    const isSaturated = measurement.readingStatus === 'saturated';
    const isBelowTarget =
      value !== null && value < shortfallValue && !isSaturated;
    return (
      <ListRow
        key={id}
        leading={<ClassSwatch valueClass={getRating(scale, ratedValue)} />}
        title={label}
        subtitle={joinDetails(
          roomName,
          formatTime(measurement.t),
          isCellular && getNetworkClass(measurement.cellDetail).label,
          position ? `Marker ${markerNumber}` : 'No GPS'
        )}
        value={
          isAboveRange
            ? ABOVE_RANGE_LABEL
            : (isSaturated ? '≥' : '') +
              formatAgainstLimits(
                value,
                isBelowTarget ? [shortfallValue] : [],
                level =>
                  formatQuantity(getPrimaryMetric(measurement.type), level)
              )
        }
        trailing={isBelowTarget && <Badge tone="error" label="Falls short" />}
        hasChevron={!isBelowTarget}
        onPress={() => setEditedMeasurement(pointMeasurement)}
      />
    );
  }

  return (
    <>
      <PagedList items={pointMeasurements} renderRow={renderRow} />
      {editedMeasurement && (
        <PointMeasurementEditor
          surveyId={surveyId}
          pointMeasurement={editedMeasurement}
          onClose={() => setEditedMeasurement(null)}
        />
      )}
    </>
  );
}
