// One room of a survey: its result, target, statistics and point measurements.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/common/useAction';
import type { NumberedPointMeasurement } from '../../hooks/pointMeasurement/usePointMeasurements';
import type { RoomEvaluation } from '../../models/evaluation';
import {
  getPrimaryMetricOfSurvey,
  type PointMeasurement,
  type Survey,
} from '../../models/survey';
import type { Target } from '../../models/target';
import { INDOOR_LIGHT_SCALE } from '../../signals/light/indoorLightScale';
import { isStreetClass } from '../../signals/light/lightTargets';
import type { ValueScale } from '../../signals/valueClasses';
import { IlluminanceStatistics } from '../light/IlluminanceStatistics';
import { PointMeasurementList } from '../pointMeasurement/PointMeasurementList';
import { ResultCard } from './ResultCard';
import { TargetPanel } from './TargetPanel';

interface RoomResultProps {
  survey: Survey;
  room: RoomEvaluation;
  /** Those of every room. */
  pointMeasurements: NumberedPointMeasurement[];
  scale: ValueScale;
  /** Replaces the editor that a tap on a point measurement opens. */
  onSelectPoint?(pointMeasurement: PointMeasurement): void;
  /** True if the screen already opens with this room's result. */
  isSurveyResult?: boolean;
}

export function RoomResult({
  survey,
  room,
  pointMeasurements,
  scale,
  isSurveyResult,
  onSelectPoint,
}: RoomResultProps): ReactElement {
  const { surveyArchive } = useServices();
  const { roomName, target, lighting } = room;
  const change = useAction((selected: Target | null) =>
    surveyArchive.setRoomTarget(survey, roomName, selected)
  );
  const memberIds = new Set(room.pointMeasurementIds);
  // Points without a room share the survey's level target.
  const hasOwnTarget = roomName !== null || target?.kind === 'lighting';
  // The outdoor light classes would give every lit room the same colour.
  const roomScale =
    lighting && !isStreetClass(target) ? INDOOR_LIGHT_SCALE : scale;
  return (
    <>
      {hasOwnTarget && target && !isSurveyResult && (
        <ResultCard survey={survey} evaluation={room} />
      )}
      {hasOwnTarget && (
        <TargetPanel
          metric={getPrimaryMetricOfSurvey(survey)}
          target={target}
          isForRoom
          onChange={change.run}
        />
      )}
      {lighting && memberIds.size > 1 && (
        <IlluminanceStatistics
          summary={lighting.illuminance}
          scale={roomScale}
        />
      )}
      <PointMeasurementList
        survey={survey}
        pointMeasurements={pointMeasurements.filter(item =>
          memberIds.has(item.id)
        )}
        scale={roomScale}
        room={room}
        onSelectPoint={onSelectPoint}
      />
    </>
  );
}
