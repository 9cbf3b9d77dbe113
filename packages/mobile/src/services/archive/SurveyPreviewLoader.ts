// Derives what an Archive row shows, when the row is first shown, and caches it
// in surveyPreviews. Triggers delete a cached preview when its survey changes.
import { sum } from 'd3-array';

import { createSerialQueue } from '../../helpers/serialQueue';
import type { LightingCheck } from '../../models/evaluation';
import {
  getPrimaryMetricOfSurvey,
  isIndoorSurvey,
  type Survey,
} from '../../models/survey';
import type {
  ListedSurvey,
  SurveyPreview,
  SurveySources,
} from '../../models/surveyPreview';
import type { SurveyEvaluator } from '../analysis/evaluation/SurveyEvaluator';
import type { SurveyReader } from '../analysis/SurveyReader';
import type { Database } from '../database/Database';
import { listPointMeasurements } from '../database/pointMeasurements';
import { findSurvey } from '../database/surveys';
import { findSurveySources } from './surveySources';
import { drawPathThumbnail, drawPlanThumbnail } from './thumbnail';

function selectLightingCheck(checks: LightingCheck[]): LightingCheck | null {
  return (
    checks.find(check => check.verdict === 'notMet') ?? checks.at(0) ?? null
  );
}

export class SurveyPreviewLoader {
  private readonly enqueueTask = createSerialQueue();
  /** A survey that is unchanged in a reloaded list keeps its object. */
  private readonly sourcesBySurvey = new WeakMap<ListedSurvey, SurveySources>();

  constructor(
    private readonly database: Database,
    private readonly surveyReader: SurveyReader,
    private readonly surveyEvaluator: SurveyEvaluator
  ) {}

  /** Resolves to null if the survey is deleted, or `signal` aborts before its turn. */
  loadPreview(
    surveyId: string,
    signal?: AbortSignal
  ): Promise<SurveyPreview | null> {
    return this.enqueueTask(async () => {
      if (signal?.aborted) {
        return null;
      }
      return (
        (await this.findCachedPreview(surveyId)) ??
        this.refreshPreview(surveyId)
      );
    });
  }

  /** Maps each id in `surveys` to its sources, without deriving whole previews. */
  async loadSources(
    surveys: ListedSurvey[],
    signal?: AbortSignal
  ): Promise<Map<string, SurveySources>> {
    const sourcesById = new Map<string, SurveySources>();
    for (const survey of surveys) {
      if (signal?.aborted) {
        break;
      }
      const sources =
        this.sourcesBySurvey.get(survey) ??
        (await findSurveySources(this.database, survey));
      this.sourcesBySurvey.set(survey, sources);
      sourcesById.set(survey.id, sources);
    }
    return sourcesById;
  }

  async findCachedPreview(surveyId: string): Promise<SurveyPreview | null> {
    const [row] = await this.database.execute<{ preview: string | null }>(
      'SELECT preview FROM surveyPreviews WHERE surveyId = ?',
      [surveyId]
    );
    return row?.preview ? JSON.parse(row.preview) : null;
  }

  /**
   * Inserts an empty row first. A change to the survey in the meantime deletes
   * that row, so a preview of its earlier state is never stored.
   */
  private async refreshPreview(
    surveyId: string
  ): Promise<SurveyPreview | null> {
    await this.writeCache(
      'INSERT OR IGNORE INTO surveyPreviews (surveyId) SELECT id FROM surveys WHERE id = ?',
      [surveyId]
    );
    const survey = await findSurvey(this.database, surveyId);
    if (!survey) {
      return null;
    }
    const preview = await this.derivePreview(survey);
    await this.writeCache(
      'UPDATE surveyPreviews SET preview = ? WHERE surveyId = ?',
      [JSON.stringify(preview), surveyId]
    );
    return preview;
  }

  /** On a full disk, a preview is still shown, and is derived again next time. */
  private async writeCache(sql: string, parameters: string[]): Promise<void> {
    await this.database
      .runTransaction(transaction => transaction.execute(sql, parameters))
      .catch(() => undefined);
  }

  private async derivePreview(survey: Survey): Promise<SurveyPreview> {
    const analysis = await this.surveyReader.loadAnalysis(
      survey,
      getPrimaryMetricOfSurvey(survey)
    );
    const evaluations = await this.surveyEvaluator.evaluateAnalysis(
      survey,
      analysis
    );
    const thumbnail = isIndoorSurvey(survey)
      ? drawPlanThumbnail(
          survey,
          await listPointMeasurements(this.database, survey.id),
          evaluations[0].simSlot
        )
      : drawPathThumbnail(analysis.pathSections);
    return {
      ...(await findSurveySources(this.database, survey)),
      thumbnail,
      results: evaluations.map(evaluation => ({
        simSlot: evaluation.simSlot,
        target: evaluation.target,
        verdict: evaluation.verdict,
        verdictReason: evaluation.verdictReason,
        coverageShare: evaluation.coverageShare,
        unmeasuredShare: evaluation.unmeasuredShare,
        lightingCheck: selectLightingCheck(evaluation.lighting?.checks ?? []),
      })),
      medianValue: analysis.distribution?.getPercentile(50) ?? null,
      pointMeasurementCount: sum(
        evaluations[0].rooms,
        room => room.pointMeasurementIds.length
      ),
    };
  }
}
