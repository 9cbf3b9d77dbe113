// A survey's point measurements. A tap opens one for renaming or deleting.
import { useState, type ReactElement } from 'react';

import { joinDetails } from '../../helpers/formatNumber';
import { formatTime } from '../../helpers/formatTime';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { NumberedPointMeasurement } from '../../hooks/pointMeasurement/usePointMeasurements';
import type { RoomEvaluation } from '../../models/evaluation';
import type { PointMeasurement, Survey } from '../../models/survey';
import { getRatedValue } from '../../signals/measurementLabels';
import {
  describePointSource,
  formatPointValue,
} from '../../signals/pointMeasurementLabels';
import { getRating, type ValueScale } from '../../signals/valueClasses';
import { ClassSwatch } from '../chart/ClassSwatch';
import { ListRow } from '../common/ListRow';
import { SearchableList } from '../common/SearchableList';
import type { ListSearch } from '../common/SearchModal';
import { VerdictBadge } from '../evaluation/VerdictBadge';
import { PointMeasurementEditor } from './PointMeasurementEditor';

interface PointMeasurementListProps {
  survey: Survey;
  room: RoomEvaluation;
  pointMeasurements: NumberedPointMeasurement[];
  scale: ValueScale;
  /** Replaces the editor that a tap on a point measurement opens. */
  onSelectPoint?(pointMeasurement: PointMeasurement): void;
}

export function PointMeasurementList({
  survey,
  room,
  pointMeasurements,
  scale,
  onSelectPoint,
}: PointMeasurementListProps): ReactElement {
  const { followedSource } = survey;
  const formatter = useFormatter();
  const [editedMeasurement, setEditedMeasurement] =
    useState<PointMeasurement | null>(null);
  const selectPoint = onSelectPoint ?? setEditedMeasurement;

  function renderRow(
    pointMeasurement: NumberedPointMeasurement,
    { closeSearch }: ListSearch
  ): ReactElement {
    const { id, label, position, measurement, markerNumber } = pointMeasurement;
    const rating = getRating(scale, getRatedValue(measurement, followedSource));
    const isFailing = room.failingPointMeasurementIds.includes(id);
    return (
      <ListRow
        leading={<ClassSwatch valueClass={rating} />}
        title={label}
        subtitle={joinDetails(
          describePointSource(measurement, followedSource),
          formatTime(measurement.t),
          !survey.floorPlan && (position ? `Marker ${markerNumber}` : 'No GPS')
        )}
        value={formatPointValue(
          measurement,
          followedSource,
          formatter,
          room.lighting?.shortfallLux
        )}
        trailing={isFailing && <VerdictBadge verdict="notMet" />}
        hasChevron={!isFailing}
        onPress={() => closeSearch(() => selectPoint(pointMeasurement))}
      />
    );
  }

  return (
    <>
      <SearchableList
        title="Spots"
        searchPlaceholder="Name"
        getKey={item => item.id}
        getSearchText={item => item.label}
        items={pointMeasurements}
        renderRow={renderRow}
      />
      {editedMeasurement && (
        <PointMeasurementEditor
          surveyId={survey.id}
          pointMeasurement={editedMeasurement}
          onClose={() => setEditedMeasurement(null)}
        />
      )}
    </>
  );
}
