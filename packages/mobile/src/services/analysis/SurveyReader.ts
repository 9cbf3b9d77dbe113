// Loads stored readings for the screens that show them.
import {
  getPrimaryMetric,
  type Metric,
  type SignalType,
} from '@wavetrail/shared';
import { group, sort } from 'd3-array';

import { yieldToEventLoop } from '../../helpers/eventLoop';
import { DEFAULT_SIM_SLOT, type Reading } from '../../models/reading';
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
} from './surveySeries';

const PAGE_SIZE = 1000;

interface RowConsumer {
  addRow(row: SeriesRow): void;
}

export class SurveyReader {
  constructor(private readonly database: Database) {}

  /**
   * A null `metric` selects the signal type's default metric, or its primary
   * one if most readings lack the default. If `simSlot` is absent, it analyses
   * the SIM in the lowest slot.
   */
  async loadAnalysis(
    survey: Survey,
    metric: Metric | null,
    simSlot?: number
  ): Promise<SurveyAnalysis> {
    const { defaultMetric } = getDefinitionOfSurvey(survey);
    const primaryMetric = getPrimaryMetric(
      getRecordedSignalType(survey.signalType)
    );
    const selectedMetric = metric ?? defaultMetric;
    // The analyzer bounds its memory by readingCount, which may have grown.
    const { readingCount } =
      (await findSurvey(this.database, survey.id)) ?? survey;
    const createAnalyzer = (slot: number): SurveyAnalyzer =>
      new SurveyAnalyzer({ ...survey, readingCount }, selectedMetric, slot);
    const analyzersBySimSlot = await this.readRowsBySim(
      survey,
      selectedMetric,
      createAnalyzer
    );
    const analyzers = sort(
      analyzersBySimSlot.values(),
      analyzer => analyzer.simSlot
    );
    if (
      metric === null &&
      defaultMetric !== primaryMetric &&
      analyzers.some(analyzer => analyzer.isMetricSparse)
    ) {
      return this.loadAnalysis(survey, primaryMetric, simSlot);
    }
    const selectedSlot =
      simSlot ?? analyzers.at(0)?.simSlot ?? DEFAULT_SIM_SLOT;
    const selectedAnalyzer =
      analyzersBySimSlot.get(selectedSlot) ?? createAnalyzer(selectedSlot);
    return selectedAnalyzer.completeAnalysis(
      analyzers.map(analyzer => analyzer.completeSeries())
    );
  }

  /**
   * Passes every point of a survey to a reducer for its SIM. Returns the result
   * of each SIM that has readings, by slot.
   */
  async reduceSeries<Result>(
    survey: Survey,
    metric: Metric,
    createReducer: (simSlot: number) => SeriesReducer<Result, SurveyPoint>
  ): Promise<Map<number, Result>> {
    const series = await this.readRowsBySim(survey, metric, simSlot => {
      const reducer = createReducer(simSlot);
      const builder = new SeriesBuilder<SeriesRow>(survey, point =>
        reducer.addPoint(point)
      );
      return {
        reducer,
        builder,
        addRow: (row: SeriesRow) => builder.addSample(row),
      };
    });
    const resultsBySimSlot = new Map<number, Result>();
    for (const [simSlot, { builder, reducer }] of series) {
      builder.flushPoints();
      resultsBySimSlot.set(simSlot, reducer.getResult());
    }
    return resultsBySimSlot;
  }

  /** Passes each row to the consumer of its SIM. Returns the consumers by slot. */
  private async readRowsBySim<Consumer extends RowConsumer>(
    survey: Survey,
    metric: Metric,
    createConsumer: (simSlot: number) => Consumer
  ): Promise<Map<number, Consumer>> {
    const consumers = new Map<number, Consumer>();
    let rows: SeriesRow[] = [];
    do {
      rows = await querySeriesPage(
        this.database,
        survey,
        metric,
        rows.at(-1),
        PAGE_SIZE
      );
      for (const [simSlot, simRows] of group(rows, row => row.simSlot)) {
        const consumer = consumers.get(simSlot) ?? createConsumer(simSlot);
        consumers.set(simSlot, consumer);
        simRows.forEach(row => consumer.addRow(row));
      }
      await yieldToEventLoop();
    } while (rows.length === PAGE_SIZE);
    return consumers;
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
