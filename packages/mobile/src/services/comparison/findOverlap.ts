// Finds the locations at which every one of several series measured.
import { getDaylightPeriod, type DaylightPeriod } from '@wavetrail/shared';

import { flatMapInTasks } from '../../helpers/eventLoop';
import type {
  ComparedLocation,
  ComparisonBasis,
  ComparisonRules,
  LocationLevel,
  NoOverlapReason,
} from '../../models/comparison';
import { isSamePlan, type FloorPlan } from '../../models/floorPlan';
import { createSignalSample } from '../../models/series';
import type { PointMeasurement, Survey } from '../../models/survey';
import { getDefinitionOfMetric } from '../../signals/signalDefinitions';
import { compareLevels } from './compareLevels';
import { LevelAccumulator } from './LevelAccumulator';
import {
  matchByName,
  matchByPlanPosition,
  type PointMatch,
} from './matchPointMeasurements';
import type { MeasuredSeries } from './measuredSeries';

export interface CommonLocation extends ComparedLocation {
  daylightPeriod: DaylightPeriod | null;
  /** Empty for a heat cell. */
  pointMatch: PointMatch;
}

export interface Overlap {
  basis: ComparisonBasis;
  locations: CommonLocation[];
  incomparableLocationCount: number;
}

/** Returns the last copy of the plan that has an image, or else the last copy. */
export function findCommonFloorPlan(
  series: MeasuredSeries[]
): FloorPlan | null {
  const plans = series.map(({ survey }) => survey.floorPlan).reverse();
  const [lastPlan] = plans;
  return plans.every(plan => plan && lastPlan && isSamePlan(plan, lastPlan))
    ? (plans.find(plan => plan?.imageId) ?? lastPlan)
    : null;
}

/** As in a survey's result, readings after dark displace those in daylight. */
async function listCommonHeatCells(
  series: MeasuredSeries[]
): Promise<CommonLocation[]> {
  const locations = await flatMapInTasks(
    [...series[0].heatCells.values()],
    ({ key, gridCell, daylightPeriod }): CommonLocation | [] => {
      const levels = series.flatMap(
        ({ heatCells }) => heatCells.get(key)?.level ?? []
      );
      if (levels.length < series.length) {
        return [];
      }
      return {
        key,
        gridCell,
        planPosition: null,
        label: null,
        roomName: null,
        levels,
        daylightPeriod,
        pointMatch: [],
      };
    }
  );
  const afterDark = locations.filter(
    ({ daylightPeriod }) => daylightPeriod === 'afterDark'
  );
  return afterDark.length > 0 ? afterDark : locations;
}

function getPointLevel(
  points: PointMeasurement[],
  { followedSource }: Survey,
  { metric }: ComparisonRules
): LocationLevel | null {
  const accumulator = new LevelAccumulator(metric);
  for (const { measurement } of points) {
    accumulator.addSample(createSignalSample(measurement, followedSource));
  }
  return accumulator.getLevel();
}

/** The period of a point measurement without a position is unknown. */
function listDaylightPeriods(points: PointMeasurement[]): DaylightPeriod[] {
  return points.flatMap(({ position, measurement }) =>
    position ? getDaylightPeriod(measurement.t, position) : []
  );
}

async function listPointMatches(
  series: MeasuredSeries[],
  { metric }: ComparisonRules
): Promise<PointMatch[]> {
  const pointsBySeries = series.map(item => item.pointMeasurements);
  if (series.some(({ survey }) => survey.floorPlan)) {
    return findCommonFloorPlan(series)
      ? matchByPlanPosition(pointsBySeries)
      : [];
  }
  const { hasDaylightPeriods } = getDefinitionOfMetric(metric);
  return matchByName(pointsBySeries).filter(
    match =>
      !hasDaylightPeriods ||
      new Set(listDaylightPeriods(match.flat())).size <= 1
  );
}

async function listCommonPoints(
  series: MeasuredSeries[],
  rules: ComparisonRules
): Promise<CommonLocation[]> {
  const locations = await flatMapInTasks(
    await listPointMatches(series, rules),
    (pointMatch): CommonLocation => {
      const points = pointMatch.flat();
      const { id, planPosition, label } = points[points.length - 1];
      return {
        key: id,
        gridCell: null,
        planPosition,
        label,
        roomName: points.flatMap(point => point.roomName ?? []).at(-1) ?? null,
        levels: series.flatMap(
          ({ survey }, index) =>
            getPointLevel(pointMatch[index], survey, rules) ?? []
        ),
        daylightPeriod: null,
        pointMatch,
      };
    }
  );
  return locations.filter(({ levels }) => levels.length === series.length);
}

function isComparable(
  { levels }: ComparedLocation,
  rules: ComparisonRules
): boolean {
  return levels.every((baseline, index) =>
    levels
      .slice(index + 1)
      .every(candidate => compareLevels(baseline, candidate, rules) !== null)
  );
}

/** Uses the heat cells or the point measurements, whichever are more. */
export async function findOverlap(
  series: MeasuredSeries[],
  rules: ComparisonRules
): Promise<Overlap> {
  const heatCells = await listCommonHeatCells(series);
  const points = await listCommonPoints(series, rules);
  const usesPoints =
    points.length > heatCells.length ||
    series.every(item => item.heatCells.size === 0);
  const measured = usesPoints ? points : heatCells;
  const locations = await flatMapInTasks(measured, location =>
    isComparable(location, rules) ? location : []
  );
  return {
    basis: usesPoints ? 'pointMeasurements' : 'heatCells',
    locations,
    incomparableLocationCount: measured.length - locations.length,
  };
}

function hasDisjointDaylightPeriods(series: MeasuredSeries[]): boolean {
  const periodSets = series.map(
    ({ heatCells, pointMeasurements }) =>
      new Set([
        ...Array.from(heatCells.values(), cell => cell.daylightPeriod),
        ...listDaylightPeriods(pointMeasurements),
      ])
  );
  const hasOnly = (period: DaylightPeriod): boolean =>
    periodSets.some(periods => periods.size === 1 && periods.has(period));
  return hasOnly('daylight') && hasOnly('afterDark');
}

export function findNoOverlapReason(
  series: MeasuredSeries[],
  { locations, incomparableLocationCount }: Overlap,
  { metric }: ComparisonRules
): NoOverlapReason | null {
  if (locations.length > 0) {
    return null;
  }
  if (incomparableLocationCount > 0) {
    return 'values';
  }
  const indoorCount = series.filter(({ survey }) => survey.floorPlan).length;
  if (indoorCount > 0 && !findCommonFloorPlan(series)) {
    return indoorCount < series.length ? 'indoorAndOutdoor' : 'floorPlans';
  }
  return getDefinitionOfMetric(metric).hasDaylightPeriods &&
    hasDisjointDaylightPeriods(series)
    ? 'daylightPeriods'
    : 'locations';
}
