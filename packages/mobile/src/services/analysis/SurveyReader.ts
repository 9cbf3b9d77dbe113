// Loads stored readings for the screens that show them.
import {
  getPrimaryMetric,
  type Metric,
  type SignalType,
} from '@wavetrail/shared';

import { yieldToEventLoop } from '../../helpers/eventLoop';
import type { Reading } from '../../models/reading';
import type {
  SeriesReducer,
  SurveyPoint,
  TransmitterSummary,
} from '../../models/series';
import { getRecordedSignalType, type Survey } from '../../models/survey';
import { getDefinitionOfSurvey } from '../../signals/signalDefinitions';
import type { Database } from '../database/Database';
import { findLatestReading } from '../database/readingQueries';
import { findSurvey } from '../database/surveys';
import { SeriesBuilder } from './SeriesBuilder';
import { SurveyAnalyzer, type SurveyAnalysis } from './SurveyAnalyzer';
import {
  findReading,
  listTransmitters,
  querySeriesPage,
  type SeriesRow,
  type SeriesSelection,
} from './surveySeries';

const PAGE_SIZE = 1000;

export class SurveyReader {
  constructor(private readonly database: Database) {}

  /**
   * A null `metric` selects the signal type's default metric, or its primary
   * one if most readings lack the default.
   */
  async loadAnalysis(
    survey: Survey,
    metric: Metric | null,
    transmitterId: string | null
  ): Promise<SurveyAnalysis> {
    const { defaultMetric } = getDefinitionOfSurvey(survey);
    const primaryMetric = getPrimaryMetric(
      getRecordedSignalType(survey.signalType)
    );
    const selection = { metric: metric ?? defaultMetric, transmitterId };
    // The analyzer bounds its memory by readingCount, which may have grown.
    const storedSurvey = await findSurvey(this.database, survey.id);
    const analyzer = new SurveyAnalyzer(
      storedSurvey ?? survey,
      selection.metric
    );
    await this.readRows(survey.id, selection, row => analyzer.addRow(row));
    if (
      metric === null &&
      defaultMetric !== primaryMetric &&
      analyzer.isMetricSparse
    ) {
      return this.loadAnalysis(survey, primaryMetric, transmitterId);
    }
    return analyzer.completeAnalysis();
  }

  /** Passes every point of a survey to `reducer`, and returns its result. */
  async reduceSeries<Result>(
    survey: Survey,
    selection: SeriesSelection,
    reducer: SeriesReducer<Result, SurveyPoint>
  ): Promise<Result> {
    const builder = new SeriesBuilder<SeriesRow>(survey, point =>
      reducer.addPoint(point)
    );
    await this.readRows(survey.id, selection, row => builder.addSample(row));
    builder.flushPoints();
    return reducer.getResult();
  }

  private async readRows(
    surveyId: string,
    selection: SeriesSelection,
    onRow: (row: SeriesRow) => void
  ): Promise<void> {
    let rows: SeriesRow[] = [];
    do {
      rows = await querySeriesPage(
        this.database,
        surveyId,
        selection,
        rows.at(-1),
        PAGE_SIZE
      );
      rows.forEach(onRow);
      await yieldToEventLoop();
    } while (rows.length === PAGE_SIZE);
  }

  findReading(readingKey: number): Promise<Reading | null> {
    return findReading(this.database, readingKey);
  }

  findLatestReading(signalType: SignalType): Promise<Reading | null> {
    return findLatestReading(this.database, signalType);
  }

  listTransmitters(surveyId: string): Promise<TransmitterSummary[]> {
    return listTransmitters(this.database, surveyId);
  }
}
