// The chart, path and totals of the survey in progress. Adding a reading costs
// the same however long the survey has run.
import { getDaylightPeriod } from '@wavetrail/shared';
import { sort } from 'd3-array';

import type { RouteEvaluation } from '../../../models/evaluation';
import type { FollowedSource } from '../../../models/followedSource';
import type { Measurement, Reading } from '../../../models/reading';
import {
  createSignalSample,
  type ChartPoint,
  type RouteSample,
  type SeriesReducer,
  type SignalSample,
} from '../../../models/series';
import { isHandover } from '../../../signals/cellular/handover';
import type { SignalDefinition } from '../../../signals/SignalDefinition';
import { getDefinitionOfSurvey } from '../../../signals/signalDefinitions';
import type {
  LivePathPoint,
  LivePathSegment,
  LiveSurveyState,
  RunningStatistics,
} from '../../../stores/liveSurveyStore';
import { LiveRouteEvaluator } from '../../analysis/evaluation/LiveRouteEvaluator';
import type { RoutePlan } from '../../analysis/evaluation/RouteEvaluator';
import { getMaxStepMs } from '../../analysis/gaps';
import { SeriesBuilder } from '../../analysis/SeriesBuilder';
import type { ScanLevel } from '../recordingQueries';

const MAX_CHART_POINT_COUNT = 120;
const MAX_SEGMENT_POINT_COUNT = 100;

type LiveSample = RouteSample & { readingId: string };

/** A late modem report can predate the stale reading saved before it. */
function insertByTime<Item extends { t: number }>(
  items: Item[],
  item: Item
): Item[] {
  return sort([...items, item], ({ t }) => t);
}

export class SurveyTrace {
  private followedSource: FollowedSource | null = null;
  private measurement: Measurement | null = null;
  private recentMeasurements: Measurement[] = [];
  private closedSegments: LivePathSegment[] = [];
  private openSegment: LivePathSegment = { index: 0, points: [] };
  private readonly definition: SignalDefinition;
  private readonly meanReducer: SeriesReducer<number | null> | undefined;
  private builder: SeriesBuilder<LiveSample>;
  private evaluator: LiveRouteEvaluator;

  constructor(private readonly survey: RoutePlan) {
    this.definition = getDefinitionOfSurvey(survey);
    this.meanReducer = this.definition.liveMean?.createReducer();
    this.builder = new SeriesBuilder(survey);
    this.evaluator = new LiveRouteEvaluator(survey);
  }

  /** A sample that was not saved is charted, and leaves a gap in the path. */
  addUnsavedSample(measurement: Measurement | null): void {
    this.addMeasurement(measurement);
    this.closeSegment([]);
  }

  addReading(reading: Reading): void {
    const { id: readingId, t, lat, lon, accuracyM, speedMps } = reading;
    const point = this.builder.addSample({
      ...this.getSignalSample(reading),
      readingId,
      lat,
      lon,
      accuracyM,
      speedMps,
      daylightPeriod: this.definition.hasDaylightPeriods
        ? getDaylightPeriod(t, reading)
        : null,
    });
    this.evaluator.addSample(point);
    this.meanReducer?.addPoint(point);
    if (point.isAfterGap) {
      this.closeSegment([]);
    } else if (this.openSegment.points.length >= MAX_SEGMENT_POINT_COUNT) {
      this.closeSegment(this.openSegment.points.slice(-1));
    }
    this.openSegment = {
      ...this.openSegment,
      points: insertByTime(this.openSegment.points, point),
    };
    this.addMeasurement(reading);
  }

  addGap(): void {
    this.closeSegment([]);
    this.builder.addGap();
  }

  /** Rebuilds the series from `levels`, whose keys are reading ids. */
  followSource(
    source: FollowedSource | null,
    levels: Map<string, ScanLevel>
  ): void {
    const builder = new SeriesBuilder<LiveSample>(this.survey);
    const evaluator = new LiveRouteEvaluator(this.survey);
    // Joined segments share a point, which must be added only once.
    const pointsById = new Map<string, LivePathPoint>();

    function rebuildPoint(point: LivePathPoint): LivePathPoint {
      let newPoint = pointsById.get(point.readingId);
      if (!newPoint) {
        if (point.isAfterGap) {
          builder.addGap();
        }
        newPoint = builder.addSample({
          ...point,
          ...levels.get(point.readingId),
        });
        evaluator.addSample(newPoint);
        pointsById.set(point.readingId, newPoint);
      }
      return newPoint;
    }

    function rebuildSegment(segment: LivePathSegment): LivePathSegment {
      return { ...segment, points: segment.points.map(rebuildPoint) };
    }

    this.closedSegments = this.closedSegments.map(rebuildSegment);
    this.openSegment = rebuildSegment(this.openSegment);
    if (this.builder.isInGap) {
      builder.addGap();
    }
    this.builder = builder;
    this.evaluator = evaluator;
    this.followedSource = source;
  }

  getState(): Partial<LiveSurveyState> {
    const { measurement, builder } = this;
    const routeEvaluation = this.evaluator.getResult();
    return {
      measurement,
      currentValue: measurement && this.getSignalSample(measurement).value,
      followedSource: this.followedSource,
      chartPoints: this.getChartPoints(),
      closedPathSegments: this.closedSegments,
      openPathSegment: this.openSegment,
      statistics: this.getStatistics(routeEvaluation),
      routeEvaluation,
      readingCount: builder.pointCount,
      distanceM: builder.distanceM,
    };
  }

  /** The figures are those that Survey Detail gives for the signal type. */
  private getStatistics(
    route: RouteEvaluation | null
  ): RunningStatistics | null {
    const { min, mean, max, count } = this.builder.statistics;
    if (route?.lighting) {
      const { minLux, meanLux, maxLux, isSaturated } =
        route.lighting.illuminance;
      return { min: minLux, mean: meanLux, max: maxLux, count, isSaturated };
    }
    const shownMean = this.meanReducer?.getResult() ?? mean;
    return count > 0
      ? { min, mean: shownMean, max, count, isSaturated: false }
      : null;
  }

  private addMeasurement(measurement: Measurement | null): void {
    this.measurement = measurement;
    if (measurement) {
      this.recentMeasurements = insertByTime(
        this.recentMeasurements,
        measurement
      ).slice(-MAX_CHART_POINT_COUNT);
    }
  }

  private closeSegment(nextPoints: LivePathPoint[]): void {
    if (this.openSegment.points.length > 0) {
      this.closedSegments = [...this.closedSegments, this.openSegment];
      this.openSegment = {
        index: this.closedSegments.length,
        points: nextPoints,
      };
    }
  }

  /** The chart includes samples without a position, so only time makes a gap. */
  private getChartPoints(): ChartPoint[] {
    const maxStepMs = getMaxStepMs(this.survey.intervalSec);
    const samples = this.recentMeasurements.map(measurement =>
      this.getSignalSample(measurement)
    );
    return samples.map((sample, index) => {
      const previous = samples[Math.max(0, index - 1)];
      const isAfterGap = sample.t - previous.t > maxStepMs;
      return {
        ...sample,
        hasNoSignal: this.definition.hasNoSignal(sample),
        isAfterGap,
        isHandover: !isAfterGap && isHandover(previous, sample),
      };
    });
  }

  private getSignalSample(measurement: Measurement): SignalSample {
    return createSignalSample(measurement, this.followedSource);
  }
}
