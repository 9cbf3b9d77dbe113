// Derives what Survey Detail shows from one series of a saved survey. Figures
// cover every reading, but only a bounded number of points is kept.
import type { BoundingBox, DaylightPeriod, Metric } from '@wavetrail/shared';

import type { Distribution } from '../../helpers/Distribution';
import { yieldToEventLoop } from '../../helpers/eventLoop';
import { getPaddedBounds } from '../../helpers/geometry';
import type {
  ChartPoint,
  SeriesReducer,
  SurveyPoint,
} from '../../models/series';
import { getPrimaryMetricOfSurvey, type Survey } from '../../models/survey';
import type { TimeRange } from '../../models/timeRange';
import { getValueShares, type ClassShare } from '../../signals/classShares';
import {
  createValueColoring,
  type PathColoring,
} from '../../signals/pathColoring';
import type { SignalSummary } from '../../signals/SignalDefinition';
import {
  getDefinitionOfSurvey,
  getValueScale,
} from '../../signals/signalDefinitions';
import type { ValueScale } from '../../signals/valueClasses';
import { DisplayPointCollector, downsampleChartPoints } from './downsampling';
import {
  createRouteReducer,
  type RouteResult,
} from './evaluation/routeReducer';
import { buildPathSections, type PathSection } from './pathSections';
import { SeriesBuilder } from './SeriesBuilder';
import type { SeriesRow } from './surveySeries';
import { IdlePeriodFinder } from './timeAxis';

export interface SimSeries {
  simSlot: number;
  displayPoints: SurveyPoint[];
  /** The input of SurveyEvaluator.evaluateAnalysis. */
  routeResult: RouteResult;
}

export interface SurveyAnalysis extends SignalSummary {
  /** The SIM that every field but `sims` describes. */
  simSlot: number;
  /** Each SIM that has readings, in slot order. */
  sims: SimSeries[];
  metric: Metric;
  readingCount: number;
  distanceM: number;
  /** `afterDark` if any reading is. Null if the type has no daylight periods. */
  daylightPeriod: DaylightPeriod | null;
  scale: ValueScale;
  /** Of the usable values. Null if there are none. */
  distribution: Distribution | null;
  classShares: ClassShare[];
  /** For drawing and replay, never for figures: it can omit readings. */
  displayPoints: SurveyPoint[];
  chartPoints: ChartPoint[];
  /** The long periods without readings, which the chart and replay skip. */
  idlePeriods: TimeRange[];
  /** The colouring by value, from which `pathSections` is built. */
  pathColoring: PathColoring;
  pathSections: PathSection[];
  bounds: BoundingBox | null;
}

export class SurveyAnalyzer {
  private readonly builder: SeriesBuilder<SeriesRow>;
  private readonly collector: DisplayPointCollector;
  private readonly summarizer: SeriesReducer<SignalSummary> | undefined;
  private readonly routeReducer: SeriesReducer<RouteResult>;
  private readonly isPrimaryMetric: boolean;
  private readonly idlePeriodFinder = new IdlePeriodFinder();
  private daylightPeriod: DaylightPeriod | null = null;
  private valueCount = 0;

  constructor(
    private readonly survey: Survey,
    private readonly metric: Metric,
    readonly simSlot: number
  ) {
    this.builder = new SeriesBuilder(survey, point => this.addPoint(point));
    this.collector = new DisplayPointCollector(survey.readingCount);
    this.summarizer = getDefinitionOfSurvey(survey).createSummarizer?.();
    this.routeReducer = createRouteReducer(survey);
    this.isPrimaryMetric = metric === getPrimaryMetricOfSurvey(survey);
  }

  /** True if fewer than half of the rows have a value, usable or not. */
  get isMetricSparse(): boolean {
    return this.valueCount < this.builder.pointCount / 2;
  }

  addRow(row: SeriesRow): void {
    this.valueCount += row.value === null ? 0 : 1;
    if (this.daylightPeriod !== 'afterDark') {
      this.daylightPeriod = row.daylightPeriod;
    }
    this.builder.addSample(row);
  }

  /** Call it after the last row. */
  completeSeries(): SimSeries {
    this.builder.flushPoints();
    return {
      simSlot: this.simSlot,
      displayPoints: this.collector.getResult(),
      routeResult: this.routeReducer.getResult(),
    };
  }

  /** Yields between its long steps, so that the screen stays responsive. */
  async completeAnalysis(sims: SimSeries[]): Promise<SurveyAnalysis> {
    const { builder, metric, daylightPeriod } = this;
    const { simSlot, displayPoints } =
      sims.find(sim => sim.simSlot === this.simSlot) ?? this.completeSeries();
    await yieldToEventLoop();
    const scale = getValueScale(metric, daylightPeriod);
    const idlePeriods = this.idlePeriodFinder.getResult();
    const chartPoints = downsampleChartPoints(displayPoints, idlePeriods);
    await yieldToEventLoop();
    const pathColoring = createValueColoring(
      scale,
      getDefinitionOfSurvey(this.survey).isStaleValueContinued
    );
    const pathSections = buildPathSections(
      displayPoints,
      pathColoring,
      this.survey
    );
    await yieldToEventLoop();
    const summary = this.summarizer?.getResult();
    await yieldToEventLoop();
    const distribution =
      builder.statistics.count > 0 ? builder.statistics : null;
    return {
      ...summary,
      simSlot,
      sims,
      metric,
      readingCount: builder.pointCount,
      distanceM: builder.distanceM,
      daylightPeriod,
      scale,
      distribution,
      classShares: distribution ? getValueShares(scale, distribution) : [],
      displayPoints,
      chartPoints,
      idlePeriods,
      pathColoring,
      pathSections,
      bounds: getPaddedBounds(
        pathSections.flat().flatMap(run => run.coordinates)
      ),
    };
  }

  private addPoint(point: SeriesRow & SurveyPoint): void {
    this.collector.addPoint(point);
    this.idlePeriodFinder.addPoint(point);
    this.summarizer?.addPoint(point);
    this.routeReducer.addPoint(
      this.isPrimaryMetric ? point : { ...point, value: point.primaryValue }
    );
  }
}
