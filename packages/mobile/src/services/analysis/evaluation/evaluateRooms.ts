// Evaluates point measurements: each room, and all rooms together.
import { greatest, sum } from 'd3-array';

import {
  isFailure,
  type Evaluation,
  type IncompleteReason,
  type LightingAssessment,
  type OutcomeAmounts,
  type RoomEvaluation,
} from '../../../models/evaluation';
import { groupByRoom } from '../../../models/room';
import { createSignalSample } from '../../../models/series';
import type { PointMeasurement, Survey } from '../../../models/survey';
import {
  isSameTarget,
  type LightTarget,
  type SurveyTargets,
  type Target,
} from '../../../models/target';
import { getRoomTarget } from '../../../signals/evaluation/surveyTargets';
import {
  assessLighting,
  createShortfallTarget,
} from '../../../signals/light/lightTargets';
import { getDefinitionOfSurvey } from '../../../signals/signalDefinitions';
import { ValueStatistics } from '../../../signals/ValueStatistics';
import {
  buildEvaluation,
  createOutcomeAmounts,
  isInsufficientlyMeasured,
} from './buildEvaluation';
import { SampleClassifier } from './SampleClassifier';

const MIN_POINT_MEASUREMENT_COUNT = 3;

export type RoomPlan = Pick<Survey, 'signalType' | 'followedSource'> &
  SurveyTargets;

function findIncompleteReason(
  amounts: OutcomeAmounts
): IncompleteReason | null {
  if (isInsufficientlyMeasured(amounts)) {
    return 'unmeasured';
  }
  return sum(Object.values(amounts)) < MIN_POINT_MEASUREMENT_COUNT
    ? 'tooFewSamples'
    : null;
}

function assessRoomLighting(
  pointMeasurements: PointMeasurement[],
  target: LightTarget
): LightingAssessment | null {
  const statistics = new ValueStatistics();
  for (const { measurement } of pointMeasurements) {
    statistics.addPoint(measurement);
  }
  return assessLighting(statistics, target);
}

function evaluateRoom(
  survey: RoomPlan,
  roomName: string | null,
  pointMeasurements: PointMeasurement[],
  target: Target | null
): RoomEvaluation {
  const isLighting = target?.kind === 'lighting';
  const lighting = isLighting
    ? assessRoomLighting(pointMeasurements, target)
    : null;
  const levelTarget = isLighting
    ? lighting && createShortfallTarget(lighting)
    : target;
  const amounts = createOutcomeAmounts();
  const failingPointMeasurementIds: string[] = [];
  for (const { id, measurement } of pointMeasurements) {
    // A classifier for each point, so that a stale one continues no other.
    const outcome = new SampleClassifier(
      getDefinitionOfSurvey(survey),
      levelTarget
    ).classifySample(createSignalSample(measurement, survey.followedSource));
    amounts[outcome] += 1;
    if (target && isFailure(outcome)) {
      failingPointMeasurementIds.push(id);
    }
  }
  return {
    ...buildEvaluation(
      { target, basis: 'pointMeasurements', amounts, lighting },
      findIncompleteReason(amounts)
    ),
    roomName,
    pointMeasurementIds: pointMeasurements.map(({ id }) => id),
    failingPointMeasurementIds,
  };
}

/** `pointMeasurements` must be of one SIM. `target` replaces every room's own. */
export function evaluateRooms(
  survey: RoomPlan,
  pointMeasurements: PointMeasurement[],
  target?: Target
): RoomEvaluation[] {
  return groupByRoom(pointMeasurements).map(([roomName, members]) =>
    evaluateRoom(
      survey,
      roomName,
      members,
      target ?? getRoomTarget(survey, roomName, members)
    )
  );
}

/**
 * A level target applies to the share of all points. A mean and a uniformity
 * belong to one room, so lighting takes the verdict of its worst room.
 */
export function combineRooms(allRooms: RoomEvaluation[]): Evaluation {
  const roomsWithTarget = allRooms.filter(room => room.target);
  const rooms = roomsWithTarget.length > 0 ? roomsWithTarget : allRooms;
  const amounts = createOutcomeAmounts(outcome =>
    sum(rooms, room => room.amounts[outcome])
  );
  const strictestTarget =
    greatest(
      rooms.map(room => room.target),
      target => (target?.kind === 'lighting' ? 1 : target?.requiredShare)
    ) ?? null;
  const combined = buildEvaluation(
    {
      target: strictestTarget,
      basis: 'pointMeasurements',
      amounts,
      lighting: rooms.length === 1 ? rooms[0].lighting : null,
    },
    findIncompleteReason(amounts)
  );
  const worstRoom =
    rooms.find(room => room.verdict === 'notMet') ??
    rooms.find(room => room.verdict === 'incomplete');
  const { verdict, verdictReason } =
    strictestTarget?.kind === 'lighting' && worstRoom ? worstRoom : combined;
  const hasOneTarget = rooms.every(room =>
    isSameTarget(room.target, strictestTarget)
  );
  return {
    ...combined,
    verdict,
    verdictReason,
    target: hasOneTarget ? strictestTarget : null,
  };
}
