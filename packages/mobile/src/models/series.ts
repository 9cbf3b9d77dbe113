// One value per reading over time: what charts, paths and statistics work on.
import type {
  Coordinate,
  DaylightPeriod,
  NetworkType,
} from '@wavetrail/shared';

import { isUsable, type Position, type ReadingStatus } from './reading';

export interface SeriesPoint {
  t: number;
  /** Null without service, or when the reading lacks the chosen quantity. */
  value: number | null;
  readingStatus: ReadingStatus;
  /** No cellular service, or a scan that did not hear its transmitter. */
  hasNoSignal: boolean;
  /** True after a pause or lost fixes. */
  isAfterGap: boolean;
}

export type ChartPoint = SeriesPoint & { isHandover: boolean };
export type PathPoint = SeriesPoint & Coordinate;

/** A point of a saved survey. The cell fields are empty unless cellular. */
export interface SurveyPoint extends ChartPoint, Position {
  readingKey: number;
  /** This point's part of the distance travelled. */
  distanceM: number;
  /** Null unless the reading is of light. */
  daylightPeriod: DaylightPeriod | null;
  carrier: string;
  networkType: NetworkType;
  /** Not null on 5G NSA. */
  nrRsrp: number | null;
  cellId: string;
  pci: number | null;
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

export function hasUsableValue<
  Point extends Pick<SeriesPoint, 't' | 'value' | 'readingStatus'>,
>(point: Point): point is Point & { value: number } {
  return point.value !== null && isUsable(point);
}
