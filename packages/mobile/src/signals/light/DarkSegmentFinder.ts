// Finds the parts of a route whose light is below a threshold.
import type { DaylightPeriod } from '@wavetrail/shared';
import { sort } from 'd3-array';

import {
  hasUsableValue,
  type RoutePoint,
  type SeriesReducer,
} from '../../models/series';

/** A continuous part of a route, shown as a "stretch". */
export interface PathSegment {
  /** Counts from 0 in time order. */
  index: number;
  startTimeMs: number;
  endTimeMs: number;
  lengthM: number;
  minLux: number;
}

export class DarkSegmentFinder implements SeriesReducer<PathSegment[]> {
  private readonly segments: PathSegment[] = [];
  private openSegment: PathSegment | null = null;

  /** Points outside `daylightPeriod` belong to no segment. */
  constructor(
    private readonly thresholdLux: number,
    private readonly daylightPeriod: DaylightPeriod | null
  ) {}

  addPoint(point: RoutePoint): void {
    if (
      point.daylightPeriod !== this.daylightPeriod ||
      !hasUsableValue(point) ||
      point.value >= this.thresholdLux
    ) {
      this.openSegment = null;
      return;
    }
    if (!this.openSegment || point.isAfterGap) {
      this.openSegment = {
        index: this.segments.length,
        startTimeMs: point.t,
        endTimeMs: point.t,
        lengthM: 0,
        minLux: point.value,
      };
      this.segments.push(this.openSegment);
    }
    this.openSegment.endTimeMs = point.t;
    this.openSegment.lengthM += point.distanceM;
    this.openSegment.minLux = Math.min(this.openSegment.minLux, point.value);
  }

  /** Returns the longest segments first. */
  getResult(): PathSegment[] {
    return sort(this.segments, segment => -segment.lengthM);
  }
}
