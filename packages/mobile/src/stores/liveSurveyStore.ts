// The survey in progress, as Live Survey and the notification show it.
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BlockReason } from '../models/blockReasons';
import type { RouteEvaluation } from '../models/evaluation';
import type { PlannedPoint, PlanPosition } from '../models/floorPlan';
import type { FollowedSource } from '../models/followedSource';
import {
  DEFAULT_SIM_SLOT,
  type Measurement,
  type RadioDetail,
} from '../models/reading';
import type { ChartPoint, RoutePoint, SimSample } from '../models/series';
import type { Survey } from '../models/survey';

export interface LivePathPoint extends RoutePoint {
  readingId: string;
}

/**
 * An immutable run of joined points. It starts on the last point of the segment
 * before it, unless there is a gap between them.
 */
export interface LivePathSegment {
  /** Unique in a survey, and unchanged when the segment closes. */
  index: number;
  points: LivePathPoint[];
}

export interface RunningStatistics {
  min: number;
  mean: number;
  max: number;
  count: number;
  /** If true, `mean` and `max` are lower limits. */
  isSaturated: boolean;
}

export interface LiveSurveyState {
  status: 'idle' | 'recording' | 'paused';
  /** The survey as it was when it started. Null while idle. */
  survey: Survey | null;
  /** The SIM that the measurement, chart, path and totals below describe. */
  simSlot: number;
  /** The latest sample of each SIM that the survey has seen, in slot order. */
  simSamples: SimSample[];
  /** The latest measurement, saved or not. Null if the source gave none. */
  measurement: Measurement | null;
  /**
   * The measurement's value, or the followed transmitter's RSSI. Null without
   * service, for an empty scan, and when that transmitter was not heard.
   */
  currentValue: number | null;
  followedSource: FollowedSource | null;
  /** Why the latest sample was not saved, or why the survey paused itself. */
  blockReason: BlockReason | null;
  /** The number of consecutive samples that were not saved. */
  unsavedSampleCount: number;
  /** The last 120 measurements, saved or not, oldest first. */
  chartPoints: ChartPoint[];
  closedPathSegments: LivePathSegment[];
  /** The only segment that a new reading changes. It can be empty. */
  openPathSegment: LivePathSegment;
  /** Excludes pauses, as does `distanceM`. */
  elapsedSec: number;
  distanceM: number;
  readingCount: number;
  /** Of the saved readings' usable values. Null until there is one. */
  statistics: RunningStatistics | null;
  /** Null until a reading is saved. */
  routeEvaluation: RouteEvaluation | null;
  isMeasuringPoint: boolean;
  /** Indoors: where the latest point measurement was started. */
  planPosition: PlanPosition | null;
  /** Indoors: the positions to lead through, including those already measured. */
  plannedPoints: PlannedPoint[];
  /** WiFi only. The age is null until the first scan. */
  scanAgeSec: number | null;
  nextScanDelaySec: number | null;
  /** WiFi only: true while throttling delays the next scan. */
  isScanThrottled: boolean;
  /** BLE only: the devices received within BLE_DEVICE_TIMEOUT_SEC, strongest first. */
  recentDevices: RadioDetail[];
}

export type LiveSurveyStore = StoreApi<LiveSurveyState>;

export function createLiveSurveyStore(): LiveSurveyStore {
  return createStore<LiveSurveyState>(() => ({
    status: 'idle',
    survey: null,
    simSlot: DEFAULT_SIM_SLOT,
    simSamples: [],
    measurement: null,
    currentValue: null,
    followedSource: null,
    blockReason: null,
    unsavedSampleCount: 0,
    chartPoints: [],
    closedPathSegments: [],
    openPathSegment: { index: 0, points: [] },
    elapsedSec: 0,
    distanceM: 0,
    readingCount: 0,
    statistics: null,
    routeEvaluation: null,
    isMeasuringPoint: false,
    planPosition: null,
    plannedPoints: [],
    scanAgeSec: null,
    nextScanDelaySec: null,
    isScanThrottled: false,
    recentDevices: [],
  }));
}
