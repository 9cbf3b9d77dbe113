// Evaluates a saved survey: its route, path segments and rooms, for each SIM.
import { group, sort, union } from 'd3-array';

import type {
  PathSegmentList,
  RouteEvaluation,
  RouteSegments,
  SurveyEvaluation,
} from '../../../models/evaluation';
import { DEFAULT_SIM_SLOT, getSimSlot } from '../../../models/reading';
import type { SeriesReducer } from '../../../models/series';
import { getPrimaryMetricOfSurvey, type Survey } from '../../../models/survey';
import type { Target } from '../../../models/target';
import { createShortfallTarget } from '../../../signals/light/lightTargets';
import { getDefinitionOfSurvey } from '../../../signals/signalDefinitions';
import type { Database } from '../../database/Database';
import { listPointMeasurements } from '../../database/pointMeasurements';
import { SurveyReader } from '../SurveyReader';
import { combineEvaluations } from './combineEvaluations';
import { evaluateRooms } from './evaluateRooms';
import { RouteEvaluator } from './RouteEvaluator';
import { SegmentFinder } from './SegmentFinder';

const NO_SEGMENTS: PathSegmentList = {
  segments: [],
  totalCount: 0,
  totalLengthM: 0,
};

interface RouteResult {
  route: RouteEvaluation | null;
  segments: RouteSegments | undefined;
}

function createRouteReducer(survey: Survey): SeriesReducer<RouteResult> {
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

export class SurveyEvaluator {
  constructor(private readonly database: Database) {}

  /**
   * Returns a result for each SIM, lowest slot first, and always at least one.
   * `target` replaces the stored targets of the route and of every room.
   */
  async evaluateSurvey(
    storedSurvey: Survey,
    target?: Target
  ): Promise<SurveyEvaluation[]> {
    const survey = target
      ? { ...storedSurvey, routeTarget: target }
      : storedSurvey;
    const routeResults = await this.evaluateRoutes(survey);
    const pointMeasurements = group(
      await listPointMeasurements(this.database, survey.id),
      ({ measurement }) => getSimSlot(measurement)
    );
    const simSlots = sort(union(routeResults.keys(), pointMeasurements.keys()));
    return (simSlots.length > 0 ? simSlots : [DEFAULT_SIM_SLOT]).map(
      simSlot => {
        const { route = null, segments } = routeResults.get(simSlot) ?? {};
        const rooms = evaluateRooms(
          survey,
          pointMeasurements.get(simSlot) ?? [],
          target
        );
        return {
          ...combineEvaluations(route, rooms),
          simSlot,
          failing: segments?.failing ?? NO_SEGMENTS,
          interference: segments?.interference ?? NO_SEGMENTS,
        };
      }
    );
  }

  private async evaluateRoutes(
    survey: Survey
  ): Promise<Map<number, RouteResult>> {
    const results = await this.reduceRoutes(survey, () =>
      createRouteReducer(survey)
    );
    for (const result of results.values()) {
      result.segments ??= await this.findDarkSegments(survey, result.route);
    }
    return results;
  }

  /** Takes a second pass, because the shortfall level can depend on the mean. */
  private async findDarkSegments(
    survey: Survey,
    route: RouteEvaluation | null
  ): Promise<RouteSegments | undefined> {
    if (!route?.lighting || route.verdict !== 'notMet') {
      return undefined;
    }
    const finder = new SegmentFinder(
      getDefinitionOfSurvey(survey),
      createShortfallTarget(route.lighting),
      route.daylightReadingCount > 0 ? 'daylight' : undefined
    );
    return (await this.reduceRoutes(survey, () => finder)).get(
      DEFAULT_SIM_SLOT
    );
  }

  private reduceRoutes<Result>(
    survey: Survey,
    createReducer: () => SeriesReducer<Result>
  ): Promise<Map<number, Result>> {
    const metric = getPrimaryMetricOfSurvey(survey);
    return new SurveyReader(this.database).reduceSeries(
      survey,
      metric,
      createReducer
    );
  }
}
