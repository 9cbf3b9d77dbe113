// The time axis of a chart and its scrubber, which shortens idle periods.
import { sum } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';

import type { SeriesReducer } from '../../models/series';
import type { TimeRange } from '../../models/timeRange';

/** Twice the longest interval between readings that the app offers. */
const MAX_ACTIVE_STEP_MS = 10 * 60_000;
/** An idle period's width, relative to that of all the active time. */
const IDLE_WIDTH_RATIO = 0.03;
const MAX_TOTAL_IDLE_WIDTH_RATIO = 0.25;

/** Finds the long periods between two consecutive readings. */
export class IdlePeriodFinder implements SeriesReducer<
  TimeRange[],
  { t: number }
> {
  private readonly idlePeriods: TimeRange[] = [];
  private previousTimeMs = Infinity;

  addPoint({ t }: { t: number }): void {
    if (t - this.previousTimeMs > MAX_ACTIVE_STEP_MS) {
      this.idlePeriods.push([this.previousTimeMs, t]);
    }
    this.previousTimeMs = t;
  }

  getResult(): TimeRange[] {
    return this.idlePeriods;
  }
}

/** Returns a scale from a time to a position between `left` and `right`. */
export function createTimeScale(
  [startMs, endMs]: TimeRange,
  idlePeriods: TimeRange[],
  [left, right]: [number, number] = [0, 1]
): ScaleLinear<number, number> {
  const idleMs = sum(idlePeriods, ([fromMs, toMs]) => toMs - fromMs);
  const activeMs = Math.max(1, endMs - startMs - idleMs);
  const shortenedMs =
    activeMs *
    Math.min(IDLE_WIDTH_RATIO, MAX_TOTAL_IDLE_WIDTH_RATIO / idlePeriods.length);
  // Active and idle periods alternate between these times.
  const timesMs = [startMs, ...idlePeriods.flat(), endMs];
  const offsetsMs = [0];
  for (let index = 1; index < timesMs.length; index += 1) {
    const widthMs =
      index % 2 === 0 ? shortenedMs : timesMs[index] - timesMs[index - 1];
    offsetsMs.push(offsetsMs[index - 1] + widthMs);
  }
  const getPosition = scaleLinear(
    [0, offsetsMs[offsetsMs.length - 1]],
    [left, right]
  );
  return scaleLinear(
    timesMs,
    offsetsMs.map(offsetMs => getPosition(offsetMs))
  ).clamp(true);
}

/** Returns the end of the idle period that holds `timeMs`, or else `timeMs`. */
export function skipIdlePeriod(
  timeMs: number,
  idlePeriods: TimeRange[]
): number {
  const period = idlePeriods.find(
    ([fromMs, toMs]) => timeMs > fromMs && timeMs < toMs
  );
  return period?.[1] ?? timeMs;
}
