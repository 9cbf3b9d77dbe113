// One value per reading over time: what charts, paths and statistics work on.
import type { Coordinate, DaylightPeriod } from '@wavetrail/shared';

import { UNKNOWN_CELL_DETAIL, type CellDetail } from './cellDetail';
import type { FollowedSource } from './followedSource';
import { getNeighborRsrp } from './neighborCell';
import {
  getFollowedValue,
  getSimSlot,
  isAboveRange,
  isUsable,
  type Measurement,
  type Position,
  type ReadingStatus,
} from './reading';

export interface SeriesValue {
  t: number;
  /** Null without service, or when the reading lacks the chosen quantity. */
  value: number | null;
  readingStatus: ReadingStatus;
}

/** The cell fields have their unknown values unless the signal is cellular. */
export interface SignalSample
  extends
    SeriesValue,
    Pick<
      CellDetail,
      | 'carrier'
      | 'mcc'
      | 'mnc'
      | 'networkType'
      | 'sinr'
      | 'nrRsrp'
      | 'cellId'
      | 'pci'
      | 'arfcn'
      | 'bandHint'
    > {
  /** True if `value` is null because the transmitter is above the valid range. */
  isAboveRange: boolean;
  simSlot: number;
  /** Of the strongest LTE or NR neighbour. */
  neighborRsrp: number | null;
}

/** What one SIM measured at some moment. */
export interface SimSample {
  simSlot: number;
  sample: SignalSample | null;
}

/** What SeriesBuilder needs of a reading. */
export interface RouteSample extends SignalSample, Position {
  /** Null unless the signal type has daylight periods. */
  daylightPeriod: DaylightPeriod | null;
}

export interface SeriesPoint
  extends SeriesValue, Pick<SignalSample, 'isAboveRange'> {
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
  /** The time that this point stands for, which ends at `t`. */
  durationMs: number;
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
  /** Null if it was ever above the valid range. */
  bestRssi: number | null;
  /** Of the levels in the valid range. */
  meanRssi: number | null;
  /** When it was strongest, in epoch milliseconds. */
  strongestAt: number;
}

export function hasUsableValue<Point extends SeriesValue>(
  point: Point
): point is Point & { value: number } {
  return point.value !== null && isUsable(point);
}

/** With `followedSource`, the sample's value is its RSSI. */
export function createSignalSample(
  measurement: Measurement,
  followedSource: FollowedSource | null = null
): SignalSample {
  const cellDetail =
    measurement.type === 'cellular'
      ? measurement.cellDetail
      : UNKNOWN_CELL_DETAIL;
  return {
    t: measurement.t,
    readingStatus: measurement.readingStatus,
    value: getFollowedValue(measurement, followedSource),
    isAboveRange: isAboveRange(measurement, followedSource),
    simSlot: getSimSlot(measurement),
    carrier: cellDetail.carrier,
    mcc: cellDetail.mcc,
    mnc: cellDetail.mnc,
    networkType: cellDetail.networkType,
    sinr: cellDetail.sinr,
    nrRsrp: cellDetail.nrRsrp,
    cellId: cellDetail.cellId,
    pci: cellDetail.pci,
    arfcn: cellDetail.arfcn,
    bandHint: cellDetail.bandHint,
    neighborRsrp: getNeighborRsrp(cellDetail.neighborCells),
  };
}
