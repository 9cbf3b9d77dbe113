// The chart, path and totals of the survey in progress. Adding a reading costs
// the same however long the survey has run.
import { sort } from 'd3-array';

import {
  getFollowedValue,
  isUsable,
  type Measurement,
  type Reading,
} from '../../../models/reading';
import { isHandover } from '../../../signals/cellular/handover';
import type {
  LiveChartPoint,
  LivePathPoint,
  LivePathSegment,
  LiveSurveyState,
  LiveValue,
  RunningStatistics,
} from '../../../stores/liveSurveyStore';
import { isGap, type SamplingPlan } from '../../analysis/gaps';
import { Odometer } from '../../analysis/odometer';

const MAX_CHART_POINT_COUNT = 120;
const MAX_SEGMENT_POINT_COUNT = 100;

/** A late modem report can predate the stale reading saved before it. */
function insertByTime<Item extends { t: number }>(
  items: Item[],
  item: Item
): Item[] {
  return sort([...items, item], ({ t }) => t);
}

function addToStatistics(
  statistics: RunningStatistics | null,
  point: LiveValue
): RunningStatistics | null {
  const { value } = point;
  if (value === null || !isUsable(point)) {
    return statistics;
  }
  const isSaturated = point.readingStatus === 'saturated';
  if (!statistics) {
    return { min: value, mean: value, max: value, count: 1, isSaturated };
  }
  const count = statistics.count + 1;
  return {
    min: Math.min(statistics.min, value),
    mean: statistics.mean + (value - statistics.mean) / count,
    max: Math.max(statistics.max, value),
    count,
    isSaturated: statistics.isSaturated || isSaturated,
  };
}

export class SurveyTrace {
  private followedTransmitter: LiveSurveyState['followedTransmitter'] = null;
  private measurement: Measurement | null = null;
  private recentMeasurements: Measurement[] = [];
  private closedSegments: LivePathSegment[] = [];
  private openSegment: LivePathSegment = { index: 0, points: [] };
  private statistics: RunningStatistics | null = null;
  private readingCount = 0;
  private latestReading: Reading | null = null;
  private readonly odometer = new Odometer();

  constructor(private readonly survey: SamplingPlan) {}

  /** A sample that was not saved is charted, and leaves a gap in the path. */
  addUnsavedSample(measurement: Measurement | null): void {
    this.addMeasurement(measurement);
    this.closeSegment([]);
  }

  addReading(reading: Reading): void {
    if (
      this.latestReading &&
      reading.t > this.latestReading.t &&
      isGap(this.latestReading, reading, this.survey)
    ) {
      this.addGap();
    }
    this.addMeasurement(reading);
    if (this.openSegment.points.length >= MAX_SEGMENT_POINT_COUNT) {
      this.closeSegment(this.openSegment.points.slice(-1));
    }
    const { id: readingId, lat, lon } = reading;
    const point = { readingId, lat, lon, ...this.getLiveValue(reading) };
    this.openSegment = {
      ...this.openSegment,
      points: insertByTime(this.openSegment.points, point),
    };
    this.statistics = addToStatistics(this.statistics, point);
    this.readingCount += 1;
    if (reading.t > (this.latestReading?.t ?? -Infinity)) {
      this.latestReading = reading;
      this.odometer.addPosition(reading);
    }
  }

  addGap(): void {
    this.closeSegment([]);
    this.odometer.skipToNextPosition();
  }

  /** `values` maps the id of each reading so far to the value to show. */
  followTransmitter(
    transmitter: LiveSurveyState['followedTransmitter'],
    values: Map<string, number | null>
  ): void {
    // By id, because joined segments share a point that must count once.
    const points = new Map<string, LivePathPoint>();
    const replaceValues = (segment: LivePathSegment): LivePathSegment => ({
      ...segment,
      points: segment.points.map(point => {
        const value = values.get(point.readingId) ?? null;
        const newPoint = { ...point, value };
        points.set(point.readingId, newPoint);
        return newPoint;
      }),
    });
    this.followedTransmitter = transmitter;
    this.closedSegments = this.closedSegments.map(replaceValues);
    this.openSegment = replaceValues(this.openSegment);
    this.statistics = [...points.values()].reduce(addToStatistics, null);
  }

  getState(): Partial<LiveSurveyState> {
    const { measurement } = this;
    return {
      measurement,
      currentValue: measurement && this.getLiveValue(measurement).value,
      followedTransmitter: this.followedTransmitter,
      chartPoints: this.getChartPoints(),
      closedPathSegments: this.closedSegments,
      openPathSegment: this.openSegment,
      statistics: this.statistics,
      readingCount: this.readingCount,
      distanceM: this.odometer.distanceM,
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

  private getChartPoints(): LiveChartPoint[] {
    return this.recentMeasurements.map((measurement, index, measurements) => {
      const previous: Measurement | undefined = measurements[index - 1];
      return {
        ...this.getLiveValue(measurement),
        isHandover:
          previous?.type === 'cellular' &&
          measurement.type === 'cellular' &&
          isHandover(previous.cellDetail, measurement.cellDetail),
      };
    });
  }

  private getLiveValue(measurement: Measurement): LiveValue {
    const { t, readingStatus } = measurement;
    const followedId = this.followedTransmitter?.transmitterId;
    return {
      t,
      readingStatus,
      value: getFollowedValue(measurement, followedId),
    };
  }
}
