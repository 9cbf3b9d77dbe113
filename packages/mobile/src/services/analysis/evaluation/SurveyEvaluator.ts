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
import { listSurveyCarriers } from '../../archive/surveySources';
import type { Database } from '../../database/Database';
import { listPointMeasurements } from '../../database/pointMeasurements';
import type { SurveyAnalysis } from '../SurveyAnalyzer';
import { SurveyReader } from '../SurveyReader';
import { combineEvaluations } from './combineEvaluations';
import { evaluateRooms } from './evaluateRooms';
import { createRouteReducer, type RouteResult } from './routeReducer';
import { SegmentFinder } from './SegmentFinder';

const NO_SEGMENTS: PathSegmentList = {
  segments: [],
  totalCount: 0,
  totalLengthM: 0,
};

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
    const routeResults = await this.reduceRoutes(survey, () =>
      createRouteReducer(survey)
    );
    return this.completeEvaluations(survey, routeResults, target);
  }

  /** Like evaluateSurvey, but reuses the pass over the readings that gave `analysis`. */
  evaluateAnalysis(
    survey: Survey,
    analysis: SurveyAnalysis
  ): Promise<SurveyEvaluation[]> {
    return this.completeEvaluations(
      survey,
      new Map(analysis.sims.map(sim => [sim.simSlot, sim.routeResult]))
    );
  }

  private async completeEvaluations(
    survey: Survey,
    routeResults: Map<number, RouteResult>,
    target?: Target
  ): Promise<SurveyEvaluation[]> {
    const pointMeasurements = group(
      await listPointMeasurements(this.database, survey.id),
      ({ measurement }) => getSimSlot(measurement)
    );
    const simSlots = sort(union(routeResults.keys(), pointMeasurements.keys()));
    const carriers =
      simSlots.length > 1
        ? await listSurveyCarriers(this.database, survey.id)
        : [];
    const darkSegments = await this.findDarkSegments(
      survey,
      routeResults.get(DEFAULT_SIM_SLOT)?.route ?? null
    );
    return (simSlots.length > 0 ? simSlots : [DEFAULT_SIM_SLOT]).map(
      simSlot => {
        const { route = null, segments = darkSegments } =
          routeResults.get(simSlot) ?? {};
        const rooms = evaluateRooms(
          survey,
          pointMeasurements.get(simSlot) ?? [],
          target
        );
        return {
          ...combineEvaluations(route, rooms),
          simSlot,
          carriers: carriers.filter(carrier => carrier.simSlot === simSlot),
          failing: segments?.failing ?? NO_SEGMENTS,
          interference: segments?.interference ?? NO_SEGMENTS,
        };
      }
    );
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
