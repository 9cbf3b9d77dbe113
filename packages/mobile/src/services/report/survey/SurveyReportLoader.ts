// Loads the data of a survey's report from the services behind Survey Detail.
import { yieldToEventLoop } from '../../../helpers/eventLoop';
import type { SurveyEvaluation } from '../../../models/evaluation';
import { isScanType } from '../../../models/reading';
import {
  getPrimaryMetricOfSurvey,
  getRecordedSignalType,
  type PointMeasurement,
  type Survey,
} from '../../../models/survey';
import { getIndoorScale } from '../../../signals/indoorScale';
import { getRatedValue } from '../../../signals/measurementLabels';
import { getValueScale } from '../../../signals/signalDefinitions';
import { getRating, type ValueScale } from '../../../signals/valueClasses';
import { SurveyEvaluator } from '../../analysis/evaluation/SurveyEvaluator';
import type { SurveyAnalysis } from '../../analysis/SurveyAnalyzer';
import { SurveyReader } from '../../analysis/SurveyReader';
import type { Database } from '../../database/Database';
import { listPointMeasurements } from '../../database/pointMeasurements';
import { createLevelHeatmap, listPlanPoints } from '../../floorPlan/planPoints';
import { loadBaseMap, loadPlanLayout } from '../drawings/loadBackground';
import type { ReportContext } from '../ReportContext';
import { buildPrintedPath } from './printedPath';
import type { ReportPoint, SimReport } from './SimReport';

/** The map height of a survey that has a single position. */
const LOCATOR_MAP_HEIGHT_PX = 200;

/** Omits the fields that all SIMs of a survey share. */
type SimData = Omit<SimReport, 'baseMap' | 'planLayout'>;

/** Returns those of `pointMeasurements` that `evaluation` covers. */
function listReportPoints(
  pointMeasurements: PointMeasurement[],
  { followedSource }: Survey,
  evaluation: SurveyEvaluation,
  scale: ValueScale
): ReportPoint[] {
  const roomsByPointId = new Map(
    evaluation.rooms.flatMap(room =>
      room.pointMeasurementIds.map(id => [id, room])
    )
  );
  const failingIds = new Set(
    evaluation.rooms.flatMap(room => room.failingPointMeasurementIds)
  );
  const points: ReportPoint[] = [];
  for (const pointMeasurement of pointMeasurements) {
    const room = roomsByPointId.get(pointMeasurement.id);
    if (room) {
      const ratedValue = getRatedValue(
        pointMeasurement.measurement,
        followedSource
      );
      points.push({
        ...pointMeasurement,
        markerNumber: points.length + 1,
        ratedValue,
        valueClass: getRating(scale, ratedValue),
        room,
        isFailing: failingIds.has(pointMeasurement.id),
      });
    }
  }
  return points;
}

export class SurveyReportLoader {
  private readonly reader: SurveyReader;

  constructor(
    private readonly database: Database,
    private readonly context: ReportContext
  ) {
    this.reader = new SurveyReader(database);
  }

  /** `onProgress` is called between the steps, and can throw to stop them. */
  async loadReports(
    survey: Survey,
    onProgress: (fraction: number) => void
  ): Promise<SimReport[]> {
    const pointMeasurements = await listPointMeasurements(
      this.database,
      survey.id
    );
    await yieldToEventLoop();
    const firstAnalysis = await this.loadAnalysis(survey);
    const evaluator = new SurveyEvaluator(this.database);
    const evaluations = await evaluator.evaluateAnalysis(survey, firstAnalysis);
    const stepCount = evaluations.length + 2;
    const reports: SimData[] = [];
    for (const evaluation of evaluations) {
      onProgress((reports.length + 1) / stepCount);
      const analysis =
        evaluation.simSlot === firstAnalysis.simSlot
          ? firstAnalysis
          : await this.loadAnalysis(survey, evaluation.simSlot);
      reports.push(
        await this.loadSimData(survey, analysis, evaluation, pointMeasurements)
      );
    }
    onProgress((stepCount - 1) / stepCount);
    await yieldToEventLoop();
    const isAtOnePosition = reports.every(
      ({ analysis, pathSections, points }) =>
        analysis.distanceM === 0 && pathSections.length + points.length <= 1
    );
    const baseMap = await loadBaseMap(
      this.context,
      reports.flatMap(({ pathSections, points }) => [
        ...pathSections.flat().flatMap(run => run.coordinates),
        ...points.flatMap(point => point.position ?? []),
      ]),
      isAtOnePosition ? LOCATOR_MAP_HEIGHT_PX : undefined
    );
    const planLayout =
      survey.floorPlan &&
      (await loadPlanLayout(this.context, survey.floorPlan));
    return reports.map(report => ({ ...report, baseMap, planLayout }));
  }

  /** A route is analysed on the metric that Survey Detail opens with. */
  private loadAnalysis(
    survey: Survey,
    simSlot?: number
  ): Promise<SurveyAnalysis> {
    const metric =
      survey.readingCount > 0 ? null : getPrimaryMetricOfSurvey(survey);
    return this.reader.loadAnalysis(survey, metric, simSlot);
  }

  private async loadSimData(
    survey: Survey,
    analysis: SurveyAnalysis,
    evaluation: SurveyEvaluation,
    pointMeasurements: PointMeasurement[]
  ): Promise<SimData> {
    const metric = getPrimaryMetricOfSurvey(survey);
    const transmitters = isScanType(getRecordedSignalType(survey.signalType))
      ? await this.reader.listTransmitters(survey.id)
      : [];
    await yieldToEventLoop();
    const { floorPlan, followedSource } = survey;
    const pointScale = floorPlan
      ? getIndoorScale(metric)
      : getValueScale(metric, analysis.daylightPeriod);
    const points = listReportPoints(
      pointMeasurements,
      survey,
      evaluation,
      pointScale
    );
    return {
      ...this.context,
      survey,
      analysis,
      evaluation,
      pathSections: await buildPrintedPath(survey, analysis),
      points,
      pointScale,
      transmitters,
      planHeatmap:
        floorPlan &&
        (await createLevelHeatmap(
          floorPlan,
          listPlanPoints(points, metric, followedSource),
          metric
        )),
    };
  }
}
