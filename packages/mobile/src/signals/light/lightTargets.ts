// Lighting targets, and the comparison of measured light with them.
import type { LightTarget } from '../../models/lightTarget';
import type { IlluminanceSummary } from './illuminance';

function createIndoorTarget(
  label: string,
  meanLux: number,
  minUniformity: number
): LightTarget {
  return { label, meanLux, minLux: null, minUniformity };
}

function createStreetTarget(
  label: string,
  meanLux: number,
  minLux: number
): LightTarget {
  return { label, meanLux, minLux, minUniformity: null };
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
export const DEFAULT_ROUTE_TARGET = STREET_TARGETS[3];

type Verdict = 'met' | 'missed' | 'undetermined';

export interface TargetCheck {
  quantity: 'mean' | 'minimum' | 'uniformity';
  required: number;
  actual: number | null;
  verdict: Verdict;
}

export interface TargetAssessment {
  verdict: Verdict;
  checks: TargetCheck[];
  /** A point measurement or path segment below this level falls short. */
  shortfallLux: number;
}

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
  return actual === null || isLowerLimit ? 'undetermined' : 'missed';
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

export function assessTarget(
  summary: IlluminanceSummary,
  target: LightTarget
): TargetAssessment {
  const limits = [
    ['mean', target.meanLux, summary.meanLux],
    ['minimum', target.minLux, summary.minLux],
    ['uniformity', target.minUniformity, summary.uniformity],
  ] as const;
  const checks = limits.flatMap(
    ([quantity, required, actual]): TargetCheck[] => {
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
  const verdict =
    (['missed', 'undetermined'] as const).find(candidate =>
      checks.some(check => check.verdict === candidate)
    ) ?? 'met';
  return {
    verdict,
    checks,
    shortfallLux: getShortfallLux(summary, target) - TOLERANCE,
  };
}
