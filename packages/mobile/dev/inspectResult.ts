// The result of one survey that inspect-survey prints.
import type { SurveyEvaluation } from '../src/models/evaluation';
import { getSimSlot } from '../src/models/reading';
import {
  getPrimaryMetricOfSurvey,
  isIndoorSurvey,
  type IndoorSurvey,
  type PointMeasurement,
  type Survey,
} from '../src/models/survey';
import { SurveyEvaluator } from '../src/services/analysis/evaluation/SurveyEvaluator';
import { SurveyArchive } from '../src/services/archive/SurveyArchive';
import {
  interpolateLevels,
  listPlanPoints,
} from '../src/services/floorPlan/planPoints';
import {
  getPlanGrid,
  type PlanGrid,
} from '../src/services/floorPlan/planSurface';

type SimResult = Pick<
  SurveyEvaluation,
  'simSlot' | 'coverageShare' | 'unmeasuredShare' | 'verdict'
>;

/** Its own result is the first SIM's. */
interface SurveySummary
  extends
    Pick<Survey, 'name' | 'signalType' | 'readingCount'>,
    Omit<SimResult, 'simSlot'> {
  pointMeasurementCount: number;
  /** Only with several SIMs. */
  sims?: SimResult[];
  /** Only indoors. Null if no point measurement has a value. */
  planGrid?: PlanGrid | null;
}

async function createPlanGrid(
  survey: IndoorSurvey,
  pointMeasurements: PointMeasurement[],
  simSlot: number
): Promise<PlanGrid | null> {
  const metric = getPrimaryMetricOfSurvey(survey);
  const points = listPlanPoints(
    pointMeasurements.filter(
      ({ measurement }) => getSimSlot(measurement) === simSlot
    ),
    metric,
    survey.followedSource
  );
  const surface = await interpolateLevels(survey.floorPlan, points, metric);
  return surface && getPlanGrid(surface);
}

export async function summarizeSurvey(
  archive: SurveyArchive,
  evaluator: SurveyEvaluator,
  survey: Survey
): Promise<SurveySummary> {
  const { id, name, signalType, readingCount } = survey;
  const sims = (await evaluator.evaluateSurvey(survey)).map(
    ({ simSlot, coverageShare, unmeasuredShare, verdict }) => ({
      simSlot,
      coverageShare,
      unmeasuredShare,
      verdict,
    })
  );
  const [{ simSlot, coverageShare, unmeasuredShare, verdict }] = sims;
  const pointMeasurements = await archive.listPointMeasurements(id);
  return {
    name,
    signalType,
    readingCount,
    pointMeasurementCount: pointMeasurements.length,
    coverageShare,
    unmeasuredShare,
    verdict,
    ...(sims.length > 1 && { sims }),
    ...(isIndoorSurvey(survey) && {
      planGrid: await createPlanGrid(survey, pointMeasurements, simSlot),
    }),
  };
}
