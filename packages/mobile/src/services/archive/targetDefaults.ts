// Gives surveys and rooms their first targets, from the user's last choices.
import {
  getRecordedSignalType,
  type PointMeasurement,
  type Survey,
} from '../../models/survey';
import type { SurveyTargets } from '../../models/target';
import {
  findRoomTarget,
  getRoomTarget,
} from '../../signals/evaluation/surveyTargets';
import { getDefinitionOfSurvey } from '../../signals/signalDefinitions';
import type { TargetState, TargetStore } from '../../stores/targetStore';

type TypedSurvey = Pick<Survey, 'signalType'>;

export type TargetEdit = (targets: SurveyTargets) => Partial<SurveyTargets>;

export function getRememberedTargets(
  state: TargetState,
  survey: TypedSurvey
): SurveyTargets {
  const remembered = state[getRecordedSignalType(survey.signalType)];
  return {
    routeTarget:
      remembered?.routeTarget ??
      getDefinitionOfSurvey(survey).targets.defaultTarget,
    roomTargets: remembered?.roomTargets ?? [],
  };
}

export function rememberTargets(
  targetStore: TargetStore,
  survey: TypedSurvey,
  editTargets: TargetEdit
): void {
  const targets = getRememberedTargets(targetStore.getState(), survey);
  targetStore.setState({
    [getRecordedSignalType(survey.signalType)]: {
      ...targets,
      ...editTargets(targets),
    },
  });
}

/**
 * Returns the room targets of `survey` once `firstPoint` has started a room.
 * Points without a room keep the route's target wherever that applies to them.
 */
export function addRememberedRoomTarget(
  state: TargetState,
  survey: Survey,
  firstPoint: PointMeasurement
): Survey['roomTargets'] {
  const { roomName } = firstPoint;
  const { roomTargets, routeTarget } = survey;
  const remembered = findRoomTarget(
    getRememberedTargets(state, survey).roomTargets,
    roomName
  );
  const hasChosenTarget =
    findRoomTarget(roomTargets, roomName) !== undefined ||
    (roomName === null &&
      getRoomTarget(survey, null, [firstPoint]) === routeTarget);
  return remembered && !hasChosenTarget
    ? [...roomTargets, { roomName, target: remembered.target }]
    : roomTargets;
}
