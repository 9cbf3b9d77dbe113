// Builds the distribution of one series over the common locations.
import type { Metric } from '@wavetrail/shared';

import { Distribution } from '../../helpers/Distribution';
import type { LevelDistribution, LocationLevel } from '../../models/comparison';
import { isUsable } from '../../models/reading';
import type { RoutePoint } from '../../models/series';
import { getSampleLevel, OUTAGE_STATES } from './LevelAccumulator';

/** Gives the points of a phone that never moved equal weights. */
const MIN_WEIGHT_M = 1e-6;

export function createLevelDistribution(): LevelDistribution {
  return { values: new Distribution(), outageWeight: 0 };
}

export function addLevel(
  distribution: LevelDistribution,
  { state, value }: Pick<LocationLevel, 'state' | 'value'>,
  weight: number = 1
): void {
  if (OUTAGE_STATES.includes(state)) {
    distribution.outageWeight += weight;
  } else if (value !== null) {
    distribution.values.addValue(value, weight);
  }
}

/** A point weighs as much as its distance, as it does in the survey's result. */
export function addRoutePoint(
  distribution: LevelDistribution,
  point: RoutePoint,
  metric: Metric
): void {
  const level = isUsable(point) && getSampleLevel(point, metric);
  if (level) {
    addLevel(distribution, level, Math.max(point.distanceM, MIN_WEIGHT_M));
  }
}
