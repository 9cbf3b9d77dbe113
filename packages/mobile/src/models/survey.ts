// A survey: a named set of readings and point measurements.
import type { SignalType } from '@wavetrail/shared';

import type { Measurement, Position } from './reading';

/** A `background` survey holds one local day of cellular readings. */
export type SurveyType = SignalType | 'background';

/** `importing` and `deleting` are hidden, and are deleted at the next launch. */
export type SurveyStatus =
  'recording' | 'paused' | 'saved' | 'imported' | 'importing' | 'deleting';

/** Times are epoch milliseconds. */
export interface Survey {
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
}

export const MAX_LABEL_LENGTH = 80;

/** A labelled measurement, shown as a "spot". It needs no position. */
export interface PointMeasurement {
  id: string;
  label: string;
  roomName: string | null;
  position: Position | null;
  measurement: Measurement;
}

export function getRecordedSignalType(surveyType: SurveyType): SignalType {
  return surveyType === 'background' ? 'cellular' : surveyType;
}

export function getSurveyDurationMs({ startedAt, endedAt }: Survey): number {
  return (endedAt ?? startedAt) - startedAt;
}
