// Compares saved surveys. One pass over each finds the common locations, and a
// second evaluates the readings there.
import type { Metric } from '@wavetrail/shared';
import { greatest, group, groups, sort, union } from 'd3-array';

import { UserFacingError } from '../../helpers/errors';
import { flatMapInTasks, yieldToEventLoop } from '../../helpers/eventLoop';
import type {
  ComparisonRules,
  SeriesSelector,
  SurveyComparison,
} from '../../models/comparison';
import { DEFAULT_SIM_SLOT, getSimSlot } from '../../models/reading';
import {
  createSignalSample,
  type RoutePoint,
  type SignalSample,
} from '../../models/series';
import { getPrimaryMetricOfSurvey, type Survey } from '../../models/survey';
import type { SurveyTargets, Target } from '../../models/target';
import { getCarrierName } from '../../signals/cellular/carrierName';
import { getValueScale } from '../../signals/signalDefinitions';
import type { CarrierStore } from '../../stores/carrierStore';
import { combineEvaluations } from '../analysis/evaluation/combineEvaluations';
import { evaluateRooms } from '../analysis/evaluation/evaluateRooms';
import { RouteEvaluator } from '../analysis/evaluation/RouteEvaluator';
import type { SurveyReader } from '../analysis/SurveyReader';
import type { Database } from '../database/Database';
import { listPointMeasurements } from '../database/pointMeasurements';
import { findSurvey } from '../database/surveys';
import {
  buildComparison,
  type EvaluatedSeries,
  type SeriesResult,
} from './buildComparison';
import { validateSelection } from './comparableSurveys';
import { findOverlap, type CommonLocation } from './findOverlap';
import {
  getLocationKey,
  HeatCellReducer,
  type MeasuredHeatCells,
} from './HeatCellReducer';
import {
  addLevel,
  addRoutePoint,
  createLevelDistribution,
} from './levelDistribution';
import {
  selectSeries,
  shareFollowedSource,
  type MeasuredSeries,
} from './measuredSeries';

/** Returns the targets of the newest survey that has one. */
function findSharedTargets(
  surveys: Survey[],
  target?: Target | null
): SurveyTargets {
  if (target === null) {
    return { routeTarget: null, roomTargets: [] };
  }
  const newestFirst = sort(surveys, ({ startedAt }) => -startedAt);
  const { routeTarget, roomTargets } =
    newestFirst.find(survey => survey.routeTarget) ?? newestFirst[0];
  return { routeTarget: target ?? routeTarget, roomTargets };
}

function getRules(metric: Metric, target: Target | null): ComparisonRules {
  const isLowWorse = target
    ? target.kind !== 'maximum'
    : getValueScale(metric).isLowWorse;
  return { metric, isLowWorse };
}

/** Every series takes the room of the location, so that their rooms line up. */
function evaluatePoints(
  survey: Survey,
  seriesIndex: number,
  locations: CommonLocation[],
  target?: Target
): SeriesResult {
  const points = locations.flatMap(({ pointMatch, roomName }) =>
    pointMatch[seriesIndex].map(point => ({ ...point, roomName }))
  );
  const distribution = createLevelDistribution();
  locations.forEach(({ levels }) =>
    addLevel(distribution, levels[seriesIndex])
  );
  const rooms = evaluateRooms(survey, points, target);
  return { evaluation: combineEvaluations(null, rooms), distribution };
}

export class SurveyComparer {
  constructor(
    private readonly database: Database,
    private readonly surveyReader: SurveyReader,
    private readonly carrierStore: CarrierStore
  ) {}

  /**
   * The first of `selectors` is the baseline. `target` replaces the stored
   * targets of the route and of every room, and null removes them.
   */
  async compareSurveys(
    selectors: SeriesSelector[],
    target?: Target | null
  ): Promise<SurveyComparison> {
    const surveys = shareFollowedSource(await this.loadSurveys(selectors));
    const targets = findSharedTargets(surveys, target);
    const metric = getPrimaryMetricOfSurvey(surveys[0]);
    const rules = getRules(metric, targets.routeTarget);
    const seriesBySurvey: MeasuredSeries[][] = [];
    for (const survey of surveys) {
      seriesBySurvey.push(
        seriesBySurvey.find(([sim]) => sim.survey.id === survey.id) ??
          (await this.measureSeries(survey, metric))
      );
    }
    const series = selectSeries(selectors, seriesBySurvey);
    const overlap = await findOverlap(series, rules);
    const { basis, locations } = overlap;
    const evaluated: EvaluatedSeries[] = [];
    for (const [index, item] of series.entries()) {
      await yieldToEventLoop();
      const survey = { ...item.survey, ...targets };
      const result =
        basis === 'heatCells' && locations.length > 0
          ? await this.evaluateRoute(survey, item.simSlot, locations)
          : evaluatePoints(survey, index, locations, target ?? undefined);
      evaluated.push({ ...item, ...result, sims: seriesBySurvey[index] });
    }
    return buildComparison(evaluated, overlap, rules);
  }

  private async loadSurveys(selectors: SeriesSelector[]): Promise<Survey[]> {
    const surveys: Survey[] = [];
    for (const { surveyId } of selectors) {
      const survey = await findSurvey(this.database, surveyId);
      if (!survey || survey.status === 'deleting') {
        throw new UserFacingError(
          'One of these surveys has been deleted. Go back and choose others.'
        );
      }
      surveys.push(survey);
    }
    const errorMessage = validateSelection(surveys);
    if (errorMessage) {
      throw new UserFacingError(errorMessage);
    }
    return surveys;
  }

  /** Returns a series for each SIM, lowest slot first, and always at least one. */
  private async measureSeries(
    survey: Survey,
    metric: Metric
  ): Promise<MeasuredSeries[]> {
    const heatCellsBySim = await this.surveyReader.reduceSeries(
      survey,
      metric,
      () => new HeatCellReducer(metric)
    );
    const pointsBySim = group(
      await listPointMeasurements(this.database, survey.id),
      ({ measurement }) => getSimSlot(measurement)
    );
    const simSlots = sort(union(heatCellsBySim.keys(), pointsBySim.keys()));
    const series: MeasuredSeries[] = [];
    for (const simSlot of simSlots.length > 0 ? simSlots : [DEFAULT_SIM_SLOT]) {
      const heatCells: MeasuredHeatCells =
        (await heatCellsBySim.get(simSlot)) ?? new Map();
      const pointMeasurements = pointsBySim.get(simSlot) ?? [];
      const carrierName = await this.findMainCarrier([
        ...Array.from(heatCells.values(), cell => cell.firstPoint),
        ...pointMeasurements.map(point =>
          createSignalSample(point.measurement)
        ),
      ]);
      series.push({
        survey,
        simSlot,
        carrierName,
        heatCells,
        pointMeasurements,
      });
    }
    return series;
  }

  private async findMainCarrier(
    samples: SignalSample[]
  ): Promise<string | null> {
    const { directory } = this.carrierStore.getState();
    const names = await flatMapInTasks(
      samples.filter(({ carrier, mcc }) => carrier || mcc),
      sample => getCarrierName(directory, sample)
    );
    const occurrences = groups(names, name => name);
    return greatest(occurrences, ([, items]) => items.length)?.[0] ?? null;
  }

  private async evaluateRoute(
    survey: Survey,
    simSlot: number,
    locations: CommonLocation[]
  ): Promise<SeriesResult> {
    const metric = getPrimaryMetricOfSurvey(survey);
    const commonKeys = new Set(locations.map(({ key }) => key));
    const evaluator = new RouteEvaluator(survey);
    const distribution = createLevelDistribution();
    function addPoint(point: RoutePoint): void {
      if (point.simSlot !== simSlot) {
        return;
      }
      if (commonKeys.has(getLocationKey(point))) {
        evaluator.addPoint(point);
        addRoutePoint(distribution, point, metric);
      } else {
        evaluator.skipPoint(point);
      }
    }
    await this.surveyReader.reduceSeries(survey, metric, () => ({
      addPoint,
      getResult: () => undefined,
    }));
    return {
      evaluation: combineEvaluations(evaluator.getResult(), []),
      distribution,
    };
  }
}
