// Evaluates the route of a saved series and finds its path segments, in one pass.
import type {
  RouteEvaluation,
  RouteSegments,
} from '../../../models/evaluation';
import type { SeriesReducer } from '../../../models/series';
import { getDefinitionOfSurvey } from '../../../signals/signalDefinitions';
import { RouteEvaluator, type RoutePlan } from './RouteEvaluator';
import { SegmentFinder } from './SegmentFinder';

export interface RouteResult {
  route: RouteEvaluation | null;
  /** Undefined unless the route has a level target. */
  segments: RouteSegments | undefined;
}

export function createRouteReducer(
  survey: RoutePlan
): SeriesReducer<RouteResult> {
  const { routeTarget } = survey;
  const evaluator = new RouteEvaluator(survey);
  const finder =
    routeTarget && routeTarget.kind !== 'lighting'
      ? new SegmentFinder(getDefinitionOfSurvey(survey), routeTarget)
      : null;
  return {
    addPoint(point) {
      evaluator.addPoint(point);
      finder?.addPoint(point);
    },
    getResult: () => ({
      route: evaluator.getResult(),
      segments: finder?.getResult(),
    }),
  };
}
