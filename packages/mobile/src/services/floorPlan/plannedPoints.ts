// The positions that a survey leads through: a grid, or an earlier survey's.
import type { SignalType } from '@wavetrail/shared';
import { groups } from 'd3-array';

import {
  findRoom,
  type PlannedPoint,
  type PlanPosition,
  type Room,
} from '../../models/floorPlan';
import type { PointMeasurement, Survey } from '../../models/survey';
import type { SurveyOptions } from '../recording/survey/SurveySession';
import { createMeasuringGrid, type GridDensity } from './measuringGrid';

function getPositionKey({
  planPosition,
}: {
  planPosition: PlanPosition | null;
}): string {
  return `${planPosition?.xM} ${planPosition?.yM}`;
}

/** Leaves out the points that lie in a smaller one of `rooms`. */
export function listGridPoints(
  room: Room,
  rooms: Room[],
  density: GridDensity
): PlannedPoint[] {
  return createMeasuringGrid(room, density)
    .filter(planPosition => findRoom(rooms, planPosition)?.name === room.name)
    .map(planPosition => ({ planPosition }));
}

export function listRemainingPoints(
  plannedPoints: PlannedPoint[],
  pointMeasurements: PointMeasurement[]
): PlannedPoint[] {
  const measuredKeys = new Set(pointMeasurements.map(getPositionKey));
  return plannedPoints.filter(
    point => !measuredKeys.has(getPositionKey(point))
  );
}

/**
 * Returns what "Measure again" takes over from `survey`. Its room targets and
 * followed source suit only the same signal type.
 */
export function getRepeatOptions(
  survey: Survey,
  pointMeasurements: PointMeasurement[],
  signalType: SignalType
): SurveyOptions {
  const { floorPlan, roomTargets, followedSource } = survey;
  return {
    floorPlan,
    plannedPoints: groups(pointMeasurements, getPositionKey).flatMap(
      ([, [{ planPosition, label }]]) =>
        planPosition ? { planPosition, label } : []
    ),
    ...(signalType === survey.signalType && {
      roomTargets: roomTargets.filter(({ roomName }) => roomName !== null),
      followedSource,
    }),
  };
}
