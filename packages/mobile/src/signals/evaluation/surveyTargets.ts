// Reads and replaces the targets of a survey.
import type { Metric } from '@wavetrail/shared';

import type { Evaluation } from '../../models/evaluation';
import { isSameRoom } from '../../models/room';
import {
  getPrimaryMetricOfSurvey,
  type PointMeasurement,
  type Survey,
} from '../../models/survey';
import type { RoomTarget, SurveyTargets, Target } from '../../models/target';
import { getDefinitionOfSurvey } from '../signalDefinitions';

export function findRoomTarget(
  roomTargets: RoomTarget[],
  roomName: string | null
): RoomTarget | undefined {
  return roomTargets.find(entry => isSameRoom(entry.roomName, roomName));
}

/**
 * A room without a target of its own has the survey's. Outdoors, that is the
 * route's, which applies only if it suits the room's `pointMeasurements`.
 */
export function getRoomTarget(
  survey: Pick<Survey, 'signalType'> &
    SurveyTargets &
    Partial<Pick<Survey, 'floorPlan'>>,
  roomName: string | null,
  pointMeasurements: PointMeasurement[] = []
): Target | null {
  const entry = findRoomTarget(survey.roomTargets, roomName);
  if (entry) {
    return entry.target;
  }
  if (survey.floorPlan) {
    return survey.routeTarget;
  }
  const { getDefaultRoomTarget } = getDefinitionOfSurvey(survey).targets;
  return (
    getDefaultRoomTarget?.(survey.routeTarget, pointMeasurements) ??
    survey.routeTarget
  );
}

export function replaceRoomTarget(
  roomTargets: RoomTarget[],
  entry: RoomTarget
): RoomTarget[] {
  return [
    ...roomTargets.filter(
      ({ roomName }) => !isSameRoom(roomName, entry.roomName)
    ),
    entry,
  ];
}

/** Returns the level that a chart of `metric` marks, if a target applies to it. */
export function getChartTargetValue(
  survey: Survey,
  evaluation: Evaluation | null,
  metric: Metric
): number | null {
  const target = evaluation?.target ?? survey.routeTarget;
  const isTargetMetric =
    metric === getPrimaryMetricOfSurvey(survey) ||
    metric === getDefinitionOfSurvey(survey).defaultMetric;
  if (!target || !isTargetMetric || evaluation?.verdictReason === 'daylight') {
    return null;
  }
  return target.kind === 'lighting'
    ? (target.minLux ?? target.meanLux)
    : target.level;
}
