// Prepares the values on a plan for interpolation.
import { mean, median, sort } from 'd3-array';

import { getPlanDistanceM, type PlanPosition } from '../../models/floorPlan';

export interface PlanSample extends PlanPosition {
  value: number;
}

/** Samples that are this close together are one position. */
const MERGE_RADIUS_M = 0.25;
const MERGE_RADIUS_GROWTH_FACTOR = 1.2;
/** Solving the kriging system takes time cubic in this number. */
const MAX_MERGED_SAMPLE_COUNT = 128;

const MIN_COVERAGE_RADIUS_M = 2;
const MAX_COVERAGE_RADIUS_M = 8;

/**
 * Groups each sample with the first earlier one within `radiusM` that started a
 * group. Returns null as soon as there are too many groups.
 */
function groupSamples(
  samples: PlanSample[],
  radiusM: number
): PlanSample[][] | null {
  const groups: PlanSample[][] = [];
  for (const sample of samples) {
    const group = groups.find(
      members =>
        Math.abs(members[0].xM - sample.xM) <= radiusM &&
        getPlanDistanceM(members[0], sample) <= radiusM
    );
    if (group) {
      group.push(sample);
    } else if (groups.length < MAX_MERGED_SAMPLE_COUNT) {
      groups.push([sample]);
    } else {
      return null;
    }
  }
  return groups;
}

/** Averages close samples, over a radius that grows until few enough remain. */
export function mergeSamples(
  samples: PlanSample[],
  radiusM: number = MERGE_RADIUS_M
): PlanSample[] {
  const groups = groupSamples(samples, radiusM);
  if (!groups) {
    return mergeSamples(samples, radiusM * MERGE_RADIUS_GROWTH_FACTOR);
  }
  return groups.map(members => ({
    xM: mean(members, ({ xM }) => xM) ?? 0,
    yM: mean(members, ({ yM }) => yM) ?? 0,
    value: mean(members, ({ value }) => value) ?? 0,
  }));
}

/** `positions` is sorted by `xM`. Returns Infinity without a neighbour. */
function getNeighborDistanceM(
  positions: PlanPosition[],
  index: number
): number {
  const position = positions[index];
  let nearestM = Infinity;
  for (const direction of [-1, 1]) {
    for (let offset = direction; ; offset += direction) {
      const other = positions[index + offset];
      if (!other || Math.abs(other.xM - position.xM) >= nearestM) {
        break;
      }
      const distanceM = getPlanDistanceM(position, other);
      if (distanceM > MERGE_RADIUS_M) {
        nearestM = Math.min(nearestM, distanceM);
      }
    }
  }
  return nearestM;
}

/** Returns how far from a sample the heatmap is drawn: their typical spacing. */
export function getCoverageRadiusM(positions: PlanPosition[]): number {
  const sorted = sort(positions, ({ xM }) => xM);
  const distancesM = sorted
    .map((_, index) => getNeighborDistanceM(sorted, index))
    .filter(Number.isFinite);
  return Math.max(
    MIN_COVERAGE_RADIUS_M,
    Math.min(median(distancesM) ?? 0, MAX_COVERAGE_RADIUS_M)
  );
}
