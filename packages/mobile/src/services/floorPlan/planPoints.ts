// What a survey's point measurements show on its plan.
import {
  isLegacyNetworkType,
  METRIC_DEFINITIONS,
  type Metric,
} from '@wavetrail/shared';
import isEqual from 'fast-deep-equal';

import type { PlanPosition, PlanSize } from '../../models/floorPlan';
import type { FollowedSource } from '../../models/followedSource';
import {
  getMetricValue,
  USABLE_READING_STATUSES,
  type Measurement,
} from '../../models/reading';
import type { PointMeasurement } from '../../models/survey';
import { getIndoorScale } from '../../signals/indoorScale';
import { getRatedValue } from '../../signals/measurementLabels';
import {
  getRating,
  LEGACY_ONLY_CLASS,
  type RatedValue,
  type ValueClass,
} from '../../signals/valueClasses';
import { createClassBands, type PlanHeatmap } from './classBands';
import type { PlanSample } from './planSamples';
import { interpolatePlan, type PlanSurface } from './planSurface';

export interface PlanPoint extends PlanPosition {
  pointMeasurement: PointMeasurement;
  ratedValue: RatedValue;
  valueClass: ValueClass;
}

function rateMeasurement(
  measurement: Measurement,
  metric: Metric,
  followedSource: FollowedSource | null
): Pick<PlanPoint, 'ratedValue' | 'valueClass'> {
  const ratedValue = getRatedValue(measurement, followedSource);
  if (measurement.type === 'cellular') {
    ratedValue.value = getMetricValue(measurement, metric);
    const { networkType } = measurement.cellDetail;
    if (ratedValue.value === null && isLegacyNetworkType(networkType)) {
      return { ratedValue, valueClass: LEGACY_ONLY_CLASS };
    }
  }
  return {
    ratedValue,
    valueClass: getRating(getIndoorScale(metric), ratedValue),
  };
}

/** `pointMeasurements` must be those of one SIM. */
export function listPlanPoints(
  pointMeasurements: PointMeasurement[],
  metric: Metric,
  followedSource: FollowedSource | null
): PlanPoint[] {
  return pointMeasurements.flatMap(pointMeasurement => {
    const { planPosition, measurement } = pointMeasurement;
    return planPosition
      ? {
          ...planPosition,
          ...rateMeasurement(measurement, metric, followedSource),
          pointMeasurement,
        }
      : [];
  });
}

function getSampleValue(ratedValue: RatedValue, metric: Metric): number | null {
  const { min, max } = METRIC_DEFINITIONS[metric].range;
  if (ratedValue.hasNoSignal) {
    return min;
  }
  if (!USABLE_READING_STATUSES.includes(ratedValue.readingStatus)) {
    return null;
  }
  return ratedValue.isAboveRange ? max : ratedValue.value;
}

/** An absent signal takes the bottom of the valid range, so it is never blank. */
export function listPlanSamples(
  points: PlanPoint[],
  metric: Metric
): PlanSample[] {
  return points.flatMap(({ xM, yM, ratedValue }) => {
    const value = getSampleValue(ratedValue, metric);
    return value === null ? [] : { xM, yM, value };
  });
}

/**
 * Resolves to null if no point has a value. The area of a 2G or 3G point stays
 * blank, because its neighbours' LTE values do not hold there.
 */
export function interpolateLevels(
  planSize: PlanSize,
  points: PlanPoint[],
  metric: Metric
): Promise<PlanSurface | null> {
  return interpolatePlan(
    planSize,
    listPlanSamples(points, metric),
    points.filter(({ valueClass }) => valueClass === LEGACY_ONLY_CLASS)
  );
}

/** Resolves to null if no point has a value. */
export async function createLevelHeatmap(
  planSize: PlanSize,
  points: PlanPoint[],
  metric: Metric
): Promise<PlanHeatmap | null> {
  const surface = await interpolateLevels(planSize, points, metric);
  return surface && createClassBands(surface, getIndoorScale(metric));
}

/** Returns `target` and what the other SIMs measured together with it. */
export function listSimCounterparts(
  pointMeasurements: PointMeasurement[],
  target: PointMeasurement
): PointMeasurement[] {
  return pointMeasurements.filter(
    ({ label, planPosition, measurement }) =>
      measurement.t === target.measurement.t &&
      label === target.label &&
      isEqual(planPosition, target.planPosition)
  );
}
