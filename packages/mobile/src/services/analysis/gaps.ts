// Decides where a survey's chart, path and distance are interrupted.
import type { Coordinate } from '@wavetrail/shared';

import { getDistanceM } from '../../helpers/geometry';
import { MAX_ACCURACY_M } from '../../models/reading';
import type { Survey } from '../../models/survey';

const GAP_INTERVAL_COUNT = 3;
/** With the screen off a modem reports every 10 s, whatever the interval. */
const MIN_GAP_MS = 12_000;
/** A step that implies more than this, which no train reaches, is a gap. */
const MAX_SPEED_MPS = 150;
/** Twice the largest distance filter of background logging. */
const MAX_BACKGROUND_STEP_M = 500;

export type SamplingPlan = Pick<Survey, 'signalType' | 'intervalSec'>;
type TimedCoordinate = Coordinate & { t: number };

/** Returns the longest time between two readings that is not a gap. */
export function getMaxStepMs(intervalSec: number): number {
  return Math.max(GAP_INTERVAL_COUNT * intervalSec * 1000, MIN_GAP_MS);
}

export function isGap(
  previous: TimedCoordinate,
  next: TimedCoordinate,
  { signalType, intervalSec }: SamplingPlan
): boolean {
  const elapsedMs = next.t - previous.t;
  const distanceM = getDistanceM(previous, next);
  const maxDistanceM =
    MAX_SPEED_MPS * Math.max(elapsedMs / 1000, 1) + 2 * MAX_ACCURACY_M;
  // Background logging saves nothing until the phone has moved far enough.
  const isDistanceFiltered =
    signalType === 'background' && distanceM <= MAX_BACKGROUND_STEP_M;
  return (
    distanceM > maxDistanceM ||
    (elapsedMs > getMaxStepMs(intervalSec) && !isDistanceFiltered)
  );
}
