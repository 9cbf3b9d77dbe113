// Gives surveys and rooms their first targets, from the user's last choices.
import { groupByRoom } from '../../models/room';
import {
  getRecordedSignalType,
  type PointMeasurement,
  type Survey,
} from '../../models/survey';
import type { SurveyTargets } from '../../models/target';
import type { SqlConnection } from '../../platform/Storage';
import { DEFAULT_ROOM_TARGET } from '../../signals/light/lightTargets';
import { getDefinitionOfSurvey } from '../../signals/signalDefinitions';
import { findRoomTarget, getRoomTarget } from '../../signals/surveyTargets';
import {
  readLegacyLightTargets,
  type TargetState,
  type TargetStore,
} from '../../stores/targetStore';
import { listPointMeasurements } from '../database/pointMeasurements';
import { listSurveysWithoutTargets, updateSurvey } from '../database/surveys';
import type { ServiceContext } from '../ServiceContext';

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

async function getLegacyTargets(
  connection: SqlConnection,
  survey: Survey,
  lightTargets: SurveyTargets
): Promise<SurveyTargets> {
  const { routeTarget } = getRememberedTargets({ light: lightTargets }, survey);
  const pointMeasurements =
    routeTarget?.kind === 'lighting'
      ? await listPointMeasurements(connection, survey.id)
      : [];
  const roomTargets = groupByRoom(pointMeasurements).map(([roomName]) => ({
    roomName,
    // Version 1.0 matched a room's name exactly.
    target:
      lightTargets.roomTargets.find(entry => entry.roomName === roomName)
        ?.target ?? DEFAULT_ROOM_TARGET,
  }));
  return { routeTarget, roomTargets };
}

/**
 * Stores in each survey of version 1.0 the targets that it showed there. No SQL
 * migration can, because those are in the key-value store. Call it at launch.
 */
export async function migrateLegacyTargets({
  database,
  platform,
}: ServiceContext): Promise<void> {
  const surveys = await listSurveysWithoutTargets(database);
  if (surveys.length === 0) {
    return;
  }
  const lightTargets = readLegacyLightTargets(platform.keyValueStore);
  await database.runTransaction(async transaction => {
    for (const survey of surveys) {
      const targets = await getLegacyTargets(transaction, survey, lightTargets);
      await updateSurvey(transaction, survey.id, targets);
    }
  });
}
