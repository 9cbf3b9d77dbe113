// Lighting targets, and the comparison of measured light with them.
import { getDaylightPeriod } from '@wavetrail/shared';

import type {
  IlluminanceSummary,
  LightingAssessment,
  LightingCheck,
  Verdict,
} from '../../models/evaluation';
import type { PointMeasurement } from '../../models/survey';
import {
  createMinimumTarget,
  isSameTarget,
  type LevelTarget,
  type LightTarget,
  type Target,
} from '../../models/target';
import type { TargetDefinition } from '../SignalDefinition';
import type { ValueStatistics } from '../ValueStatistics';
import { summarizeIlluminance } from './illuminance';

function createIndoorTarget(
  label: string,
  meanLux: number,
  minUniformity: number
): LightTarget {
  return { kind: 'lighting', label, meanLux, minLux: null, minUniformity };
}

function createStreetTarget(
  label: string,
  meanLux: number,
  minLux: number
): LightTarget {
  return { kind: 'lighting', label, meanLux, minLux, minUniformity: null };
}

/** After EN 12464-1. */
export const INDOOR_TARGETS = [
  createIndoorTarget('Office or classroom', 500, 0.6),
  createIndoorTarget('Technical drawing', 750, 0.7),
  createIndoorTarget('Reception', 300, 0.6),
  createIndoorTarget('Canteen or plant room', 200, 0.4),
  createIndoorTarget('Corridor or stairs', 100, 0.4),
  createIndoorTarget('Car park lanes', 75, 0.4),
];

/** Paths and residential streets, after EN 13201-2. */
export const STREET_TARGETS = [
  createStreetTarget('Street class P1', 15, 3),
  createStreetTarget('Street class P2', 10, 2),
  createStreetTarget('Street class P3', 7.5, 1.5),
  createStreetTarget('Street class P4', 5, 1),
  createStreetTarget('Street class P5', 3, 0.6),
  createStreetTarget('Street class P6', 2, 0.4),
];

export const DEFAULT_ROOM_TARGET = INDOOR_TARGETS[0];

/** EN 13201-2 allows a mean of up to this multiple of a street class's. */
export const MAX_STREET_MEAN_RATIO = 1.5;

/** Street lighting stays below this level, and a lit room is above it. */
export const MAX_STREET_LUX = 100;

export function isStreetClass(target: Target | null): target is LightTarget {
  return STREET_TARGETS.some(preset => isSameTarget(preset, target));
}

function isOnStreetAfterDark({
  roomName,
  position,
  measurement: { t, value },
}: PointMeasurement): boolean {
  return (
    roomName === null &&
    position !== null &&
    (value ?? 0) < MAX_STREET_LUX &&
    getDaylightPeriod(t, position) === 'afterDark'
  );
}

/** A street class applies to point measurements only if most are on the street. */
function getDefaultRoomTarget(
  routeTarget: Target | null,
  pointMeasurements: PointMeasurement[]
): Target | null {
  const streetPointCount = pointMeasurements.filter(isOnStreetAfterDark).length;
  return isStreetClass(routeTarget) &&
    streetPointCount <= pointMeasurements.length / 2
    ? DEFAULT_ROOM_TARGET
    : null;
}

export const LIGHT_TARGETS: TargetDefinition = {
  kind: 'lighting',
  levelFailureLabel: 'Too dark',
  presets: [
    ...STREET_TARGETS.map(target => ({ target, standard: 'EN 13201-2' })),
    ...INDOOR_TARGETS.map(target => ({ target, standard: 'EN 12464-1' })),
  ],
  defaultTarget: STREET_TARGETS[3],
  getDefaultRoomTarget,
};

/** Absorbs floating-point error in a mean that is exactly on target. */
const TOLERANCE = 1e-9;

function getVerdict(
  actual: number | null,
  required: number,
  isLowerLimit: boolean
): Verdict {
  if (actual !== null && actual >= required - TOLERANCE) {
    return 'met';
  }
  return actual === null || isLowerLimit ? 'incomplete' : 'notMet';
}

/** The level that the target's minimum, or else its mean and U0, call for. */
function getShortfallLux(
  { meanLux }: IlluminanceSummary,
  target: LightTarget
): number {
  const uniformLux = (target.minUniformity ?? 0) * meanLux;
  if (target.minLux !== null) {
    return Math.max(target.minLux, uniformLux);
  }
  const isMeanMet = meanLux >= target.meanLux - TOLERANCE;
  return isMeanMet && target.minUniformity !== null
    ? uniformLux
    : target.meanLux;
}

/** Returns null if `statistics` holds no value. */
export function assessLighting(
  statistics: ValueStatistics,
  target: LightTarget
): LightingAssessment | null {
  const summary = summarizeIlluminance(statistics);
  if (!summary) {
    return null;
  }
  const limits = [
    ['mean', target.meanLux, summary.meanLux],
    ['minimum', target.minLux, summary.minLux],
    ['uniformity', target.minUniformity, summary.uniformity],
  ] as const;
  const checks = limits.flatMap(
    ([quantity, required, actual]): LightingCheck[] => {
      if (required === null) {
        return [];
      }
      const isLowerLimit = summary.isSaturated && quantity === 'mean';
      return [
        {
          quantity,
          required,
          actual,
          verdict: getVerdict(actual, required, isLowerLimit),
        },
      ];
    }
  );
  return {
    illuminance: summary,
    checks,
    shortfallLux: getShortfallLux(summary, target) - TOLERANCE,
  };
}

/** Returns the limit that a single reading or point measurement must keep. */
export function createShortfallTarget({
  shortfallLux,
}: LightingAssessment): LevelTarget {
  return createMinimumTarget('Shortfall', shortfallLux);
}
