// Chooses what a survey's result reports: its route or its rooms.
import type {
  CombinedEvaluation,
  Evaluation,
  RoomEvaluation,
  RouteEvaluation,
} from '../../../models/evaluation';
import { combineRooms } from './evaluateRooms';

/** Light readings at one position show only the phone being carried about. */
function isRouteConclusive({ verdict, target, basis }: Evaluation): boolean {
  return verdict !== null && !(target?.kind === 'lighting' && basis === 'time');
}

/** The route gives the verdict, unless only the rooms give a useful one. */
export function combineEvaluations(
  route: RouteEvaluation | null,
  rooms: RoomEvaluation[]
): CombinedEvaluation {
  const hasRoomVerdict = rooms.some(room => room.verdict !== null);
  const summary =
    route && (isRouteConclusive(route) || !hasRoomVerdict)
      ? route
      : combineRooms(rooms);
  return { ...summary, route, rooms };
}
