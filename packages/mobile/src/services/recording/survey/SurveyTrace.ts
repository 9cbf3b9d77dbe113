// The chart, path and totals of the survey in progress. Adding a reading costs
// the same however long the survey has run.
import { getDaylightPeriod } from '@wavetrail/shared';
import { sort } from 'd3-array';

import type { Measurement, Reading } from '../../../models/reading';
import {
  createSignalSample,
  type ChartPoint,
  type RouteSample,
  type SignalSample,
} from '../../../models/series';
import { isHandover } from '../../../signals/cellular/handover';
import type { SignalDefinition } from '../../../signals/SignalDefinition';
import { getDefinitionOfSurvey } from '../../../signals/signalDefinitions';
import type { ValueStatistics } from '../../../signals/ValueStatistics';
import type {
  LivePathPoint,
  LivePathSegment,
  LiveSurveyState,
  RunningStatistics,
} from '../../../stores/liveSurveyStore';
import { getMaxStepMs, type SamplingPlan } from '../../analysis/gaps';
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

function getRunningStatistics({
  min,
  mean,
  max,
  count,
  isSaturated,
}: ValueStatistics): RunningStatistics | null {
  return count > 0 ? { min, mean, max, count, isSaturated } : null;
}

export class SurveyTrace {
  private followedTransmitter: LiveSurveyState['followedTransmitter'] = null;
  private measurement: Measurement | null = null;
  private recentMeasurements: Measurement[] = [];
  private closedSegments: LivePathSegment[] = [];
  private openSegment: LivePathSegment = { index: 0, points: [] };
  private readonly definition: SignalDefinition;
  private builder: SeriesBuilder<LiveSample>;

  constructor(private readonly survey: SamplingPlan) {
    this.definition = getDefinitionOfSurvey(survey);
    this.builder = new SeriesBuilder(survey);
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
  followTransmitter(
    transmitter: LiveSurveyState['followedTransmitter'],
    levels: Map<string, ScanLevel>
  ): void {
    const builder = new SeriesBuilder<LiveSample>(this.survey);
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
    this.followedTransmitter = transmitter;
  }

  getState(): Partial<LiveSurveyState> {
    const { measurement, builder } = this;
    return {
      measurement,
      currentValue: measurement && this.getSignalSample(measurement).value,
      followedTransmitter: this.followedTransmitter,
      chartPoints: this.getChartPoints(),
      closedPathSegments: this.closedSegments,
      openPathSegment: this.openSegment,
      statistics: getRunningStatistics(builder.statistics),
      readingCount: builder.pointCount,
      distanceM: builder.distanceM,
    };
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
    return createSignalSample(
      measurement,
      this.followedTransmitter?.transmitterId
    );
  }
}
