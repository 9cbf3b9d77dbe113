// Reads and replaces the targets of a survey's rooms.
import { isSameRoom } from '../models/room';
import type { Survey } from '../models/survey';
import type { RoomTarget, SurveyTargets, Target } from '../models/target';
import { getDefinitionOfSurvey } from './signalDefinitions';

export function findRoomTarget(
  roomTargets: RoomTarget[],
  roomName: string | null
): RoomTarget | undefined {
  return roomTargets.find(entry => isSameRoom(entry.roomName, roomName));
}

/** A room without a target of its own has the route's, if that suits a room. */
export function getRoomTarget(
  survey: Pick<Survey, 'signalType'> & SurveyTargets,
  roomName: string | null
): Target | null {
  const entry = findRoomTarget(survey.roomTargets, roomName);
  if (entry) {
    return entry.target;
  }
  const { getDefaultRoomTarget } = getDefinitionOfSurvey(survey).targets;
  return getDefaultRoomTarget?.(survey.routeTarget) ?? survey.routeTarget;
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
