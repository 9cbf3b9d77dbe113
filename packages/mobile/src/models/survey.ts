// A survey: a named set of readings and point measurements.
import {
  getPrimaryMetric,
  type Metric,
  type SignalType,
} from '@wavetrail/shared';

import type { FloorPlan, PlanPosition } from './floorPlan';
import type { FollowedSource } from './followedSource';
import type { Measurement, Position } from './reading';
import type { SurveyTargets } from './target';
import type { TimeRange } from './timeRange';

/** A `background` survey holds one local day of cellular readings. */
export type SurveyType = SignalType | 'background';

/** `importing` and `deleting` are hidden, and are deleted at the next launch. */
export type SurveyStatus =
  'recording' | 'paused' | 'saved' | 'imported' | 'importing' | 'deleting';

/** Times are epoch milliseconds. */
export interface Survey extends SurveyTargets {
  id: string;
  name: string;
  signalType: SurveyType;
  status: SurveyStatus;
  source: 'local' | 'import';
  startedAt: number;
  endedAt: number | null;
  intervalSec: number;
  readingCount: number;
  deviceModel: string | null;
  /** The factor applied to light values, or null if uncalibrated. */
  lightCalibrationFactor: number | null;
  /** The offset applied to sound levels, or null if uncalibrated. */
  soundCalibrationOffsetDb: number | null;
  fleetUploadedAt: number | null;
  /** When the user paused, oldest first. Null if that was not recorded. */
  pauses: TimeRange[] | null;
  /** The user's own text, or empty. It can have several lines. */
  note: string;
  followedSource: FollowedSource | null;
  /** What an import skipped or found missing. Written for the user. */
  importNotes: string[];
  /** Null outdoors. */
  floorPlan: FloorPlan | null;
}

/** It has no readings, and each of its point measurements has a `planPosition`. */
export type IndoorSurvey = Survey & { floorPlan: FloorPlan };

export const MAX_LABEL_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;

/** A labelled measurement, shown as a "spot". It needs no position. */
export interface PointMeasurement {
  id: string;
  label: string;
  roomName: string | null;
  position: Position | null;
  /** Null outdoors. */
  planPosition: PlanPosition | null;
  measurement: Measurement;
}

export function isIndoorSurvey(survey: Survey): survey is IndoorSurvey {
  return survey.floorPlan !== null;
}

export function getRecordedSignalType(surveyType: SurveyType): SignalType {
  return surveyType === 'background' ? 'cellular' : surveyType;
}

/** Returns the metric that a survey's targets apply to. */
export function getPrimaryMetricOfSurvey({
  signalType,
}: Pick<Survey, 'signalType'>): Metric {
  return getPrimaryMetric(getRecordedSignalType(signalType));
}

export function getSurveyDurationMs({
  startedAt,
  endedAt,
}: Pick<Survey, 'startedAt' | 'endedAt'>): number {
  return (endedAt ?? startedAt) - startedAt;
}
