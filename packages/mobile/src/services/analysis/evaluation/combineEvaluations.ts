// Chooses what a survey's result reports: its route or its rooms.
import type {
  CombinedEvaluation,
  Evaluation,
  RoomEvaluation,
  RouteEvaluation,
} from '../../../models/evaluation';
import { MAX_STREET_LUX } from '../../../signals/light/lightTargets';
import { combineRooms } from './evaluateRooms';

/**
 * A light route that is short, or brighter than a street, was recorded while the
 * phone was carried between the point measurements of a room.
 */
function isRouteConclusive({
  verdict,
  target,
  basis,
  lighting,
}: Evaluation): boolean {
  const isIncidental =
    target?.kind === 'lighting' &&
    (basis === 'time' ||
      (lighting?.illuminance.medianLux ?? 0) >= MAX_STREET_LUX);
  return verdict !== null && !isIncidental;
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
