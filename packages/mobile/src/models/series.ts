// One value per reading over time: what charts, paths and statistics work on.
import type { Coordinate, DaylightPeriod } from '@wavetrail/shared';

import type { CellDetail } from './cellDetail';
import { isUsable, type Position, type ReadingStatus } from './reading';

export interface SeriesValue {
  t: number;
  /** Null without service, or when the reading lacks the chosen quantity. */
  value: number | null;
  readingStatus: ReadingStatus;
}

/** The cell fields have their unknown values unless the signal is cellular. */
export type SignalSample = SeriesValue &
  Pick<
    CellDetail,
    'carrier' | 'mcc' | 'mnc' | 'networkType' | 'nrRsrp' | 'cellId' | 'pci'
  >;

/** What SeriesBuilder needs of a reading. */
export interface RouteSample extends SignalSample, Position {
  /** Null unless the signal type has daylight periods. */
  daylightPeriod: DaylightPeriod | null;
}

export interface SeriesPoint extends SeriesValue {
  /** No cellular service, or a scan that did not hear its transmitter. */
  hasNoSignal: boolean;
  /** True after a pause or lost fixes. */
  isAfterGap: boolean;
}

export type ChartPoint = SeriesPoint & { isHandover: boolean };
export type PathPoint = SeriesPoint & Coordinate;

/** A sample with the fields that SeriesBuilder derives. */
export interface RoutePoint extends RouteSample, ChartPoint {
  /** This point's part of the distance travelled. */
  distanceM: number;
}

/** A point of a saved survey. */
export interface SurveyPoint extends RoutePoint {
  readingKey: number;
}

/** Computes a result from a series without holding all of its points. */
export interface SeriesReducer<Result, Point = RoutePoint> {
  addPoint(point: Point): void;
  getResult(): Result;
}

/** A WiFi access point or BLE device over a whole survey. */
export interface TransmitterSummary {
  transmitterId: string;
  name: string | null;
  frequencyMHz: number | null;
  bestRssi: number;
  meanRssi: number;
  /** When it was strongest, in epoch milliseconds. */
  strongestAt: number;
}

export function hasUsableValue<Point extends SeriesValue>(
  point: Point
): point is Point & { value: number } {
  return point.value !== null && isUsable(point);
}
