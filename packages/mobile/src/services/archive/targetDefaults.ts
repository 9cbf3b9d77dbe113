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

export function getSavedDefaultTargets(
  state: TargetState,
  survey: TypedSurvey
): SurveyTargets {
  const savedDefaults = state[getRecordedSignalType(survey.signalType)];
  return {
    routeTarget:
      savedDefaults?.routeTarget ??
      getDefinitionOfSurvey(survey).targets.defaultTarget,
    roomTargets: savedDefaults?.roomTargets ?? [],
  };
}

export function saveDefaultTargets(
  targetStore: TargetStore,
  survey: TypedSurvey,
  editTargets: TargetEdit
): void {
  const targets = getSavedDefaultTargets(targetStore.getState(), survey);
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
export function addDefaultRoomTarget(
  state: TargetState,
  survey: Survey,
  firstPoint: PointMeasurement
): Survey['roomTargets'] {
  const { roomName } = firstPoint;
  const { roomTargets, routeTarget } = survey;
  const roomDefault = findRoomTarget(
    getSavedDefaultTargets(state, survey).roomTargets,
    roomName
  );
  const hasSelectedTarget =
    findRoomTarget(roomTargets, roomName) !== undefined ||
    (roomName === null &&
      getRoomTarget(survey, null, [firstPoint]) === routeTarget);
  return roomDefault && !hasSelectedTarget
    ? [...roomTargets, { roomName, target: roomDefault.target }]
    : roomTargets;
}
