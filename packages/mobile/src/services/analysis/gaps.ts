// Decides where a survey's chart, path and distance are interrupted.
import type { Coordinate } from '@wavetrail/shared';
import { bisector, sum } from 'd3-array';

import { getDistanceM } from '../../helpers/geometry';
import { MAX_ACCURACY_M, type Position } from '../../models/reading';
import type { Survey } from '../../models/survey';
import type { TimeRange } from '../../models/timeRange';
import { hasMoved } from './odometer';

const GAP_INTERVAL_COUNT = 3;
/** With the screen off a modem reports every 10 s, whatever the interval. */
const MIN_GAP_MS = 12_000;
/** After a pause, the first fix and scan can take this long. */
const MAX_RESUME_DELAY_MS = 60_000;
/** A faster step is a position error, and is treated as a gap. */
const MAX_SPEED_MPS = 150;
/** Twice the largest distance filter of background logging. */
const MAX_BACKGROUND_STEP_M = 500;

export type SamplingPlan = Pick<
  Survey,
  'signalType' | 'intervalSec' | 'startedAt' | 'pauses'
>;
type TimedCoordinate = Coordinate & { t: number };

/** Returns the longest time between two readings that is not a gap. */
export function getMaxStepMs(intervalSec: number): number {
  return Math.max(GAP_INTERVAL_COUNT * intervalSec * 1000, MIN_GAP_MS);
}

const findPauseIndex = bisector(([startMs]: TimeRange) => startMs).left;

/** Returns the pauses that start at or after `fromMs` and before `toMs`. */
function listPausesBetween(
  fromMs: number,
  toMs: number,
  { pauses }: SamplingPlan
): TimeRange[] {
  return (
    pauses?.slice(
      findPauseIndex(pauses, fromMs),
      findPauseIndex(pauses, toMs)
    ) ?? []
  );
}

function isImpossibleStep(distanceM: number, elapsedMs: number): boolean {
  return (
    distanceM >
    MAX_SPEED_MPS * Math.max(elapsedMs / 1000, 1) + 2 * MAX_ACCURACY_M
  );
}

export function isGap(
  previous: TimedCoordinate,
  next: TimedCoordinate,
  survey: SamplingPlan
): boolean {
  const elapsedMs = next.t - previous.t;
  const distanceM = getDistanceM(previous, next);
  // Background logging saves nothing until the phone has moved far enough.
  const isDistanceFiltered =
    survey.signalType === 'background' && distanceM <= MAX_BACKGROUND_STEP_M;
  return (
    isImpossibleStep(distanceM, elapsedMs) ||
    (elapsedMs > getMaxStepMs(survey.intervalSec) && !isDistanceFiltered) ||
    listPausesBetween(previous.t, next.t, survey).length > 0
  );
}

/**
 * Returns the unmeasured length and duration of a gap, in a straight line. Both
 * are 0 for a position error, and for a pause with its delay after resuming.
 */
export function measureUnpausedGap(
  previous: TimedCoordinate & Position,
  next: TimedCoordinate & Position,
  survey: SamplingPlan
): { distanceM: number; durationMs: number } {
  const elapsedMs = next.t - previous.t;
  const distanceM = hasMoved(previous, next) ? getDistanceM(previous, next) : 0;
  const pausedMs = sum(
    listPausesBetween(previous.t, next.t, survey),
    ([startMs, endMs]) => endMs - startMs
  );
  const unpausedMs = elapsedMs - pausedMs;
  const resumeDelayMs = Math.min(pausedMs, MAX_RESUME_DELAY_MS);
  if (
    isImpossibleStep(distanceM, elapsedMs) ||
    unpausedMs <= Math.max(resumeDelayMs, getMaxStepMs(survey.intervalSec))
  ) {
    return { distanceM: 0, durationMs: 0 };
  }
  return {
    distanceM: (distanceM * unpausedMs) / elapsedMs,
    // The sample after the gap stands for its last interval.
    durationMs: unpausedMs - survey.intervalSec * 1000,
  };
}

/**
 * Returns the time that the first sample of a series, or one after a gap, stands
 * for: an interval, or less if recording started or resumed more recently.
 */
export function getFirstSampleDurationMs(
  timeMs: number,
  survey: SamplingPlan
): number {
  const intervalMs = survey.intervalSec * 1000;
  const lastPause = listPausesBetween(-Infinity, timeMs, survey).at(-1);
  const recordedMs = timeMs - (lastPause?.[1] ?? survey.startedAt);
  return recordedMs > 0 ? Math.min(recordedMs, intervalMs) : intervalMs;
}
