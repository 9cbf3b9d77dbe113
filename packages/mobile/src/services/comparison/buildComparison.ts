// Assembles a comparison from the series, their overlap and their evaluations.
import { cross, mean, range, sum } from 'd3-array';

import { flatMapInTasks } from '../../helpers/eventLoop';
import type {
  ComparedLocation,
  ComparedSeries,
  ComparisonRules,
  LocationChange,
  LocationLevel,
  PairComparison,
  RoomComparison,
  SurveyComparison,
} from '../../models/comparison';
import { groupByRoom } from '../../models/room';
import { isIlluminance } from '../../signals/unitFormatter';
import { getDefaultName } from '../archive/surveyNames';
import {
  compareLevels,
  getMedianLevel,
  summarizeChanges,
} from './compareLevels';
import {
  findCommonFloorPlan,
  findNoOverlapReason,
  findOverlap,
  type Overlap,
} from './findOverlap';
import type { MeasuredSeries } from './measuredSeries';

export type SeriesResult = Pick<ComparedSeries, 'evaluation' | 'distribution'>;

export interface EvaluatedSeries extends MeasuredSeries, SeriesResult {
  sims: MeasuredSeries[];
}

/** Compares the last level of `location` with its first. */
function getLocationChange(
  location: ComparedLocation,
  rules: ComparisonRules
): LocationChange | [] {
  const { levels } = location;
  const change = compareLevels(levels[0], levels[levels.length - 1], rules);
  return change ? { ...location, ...change } : [];
}

async function comparePairs(
  series: MeasuredSeries[],
  rules: ComparisonRules
): Promise<PairComparison[]> {
  const indexes = range(series.length);
  const pairs: PairComparison[] = [];
  for (const [baselineIndex, candidateIndex] of cross(indexes, indexes)) {
    if (baselineIndex < candidateIndex) {
      const pair = [series[baselineIndex], series[candidateIndex]];
      const overlap = await findOverlap(pair, rules);
      const locations = await flatMapInTasks(overlap.locations, location =>
        getLocationChange(location, rules)
      );
      pairs.push({
        ...summarizeChanges(locations, rules),
        baselineIndex,
        candidateIndex,
        locations,
      });
    }
  }
  return pairs;
}

/** Lighting is specified by a room's mean, so light does not use the median. */
function getRoomLevel(
  levels: LocationLevel[],
  { metric }: ComparisonRules
): LocationLevel | null {
  return isIlluminance(metric)
    ? {
        ...levels[0],
        value: mean(levels, ({ value }) => value) ?? null,
        isSaturated: levels.some(({ isSaturated }) => isSaturated),
      }
    : getMedianLevel(levels);
}

function compareRooms(
  locations: ComparedLocation[],
  rules: ComparisonRules
): RoomComparison[] {
  return groupByRoom(locations).map(([roomName, members]) => {
    const levels = members[0].levels.flatMap(
      (_, index) => getRoomLevel(listLevels(members, index), rules) ?? []
    );
    return {
      roomName,
      levels,
      summary: summarizeChanges(
        members.flatMap(member => getLocationChange(member, rules)),
        rules
      ),
      levelChange: compareLevels(levels[0], levels[levels.length - 1], rules),
    };
  });
}

function listLevels(
  locations: ComparedLocation[],
  seriesIndex: number
): LocationLevel[] {
  return locations.map(({ levels }) => levels[seriesIndex]);
}

function isBest(
  { levels }: ComparedLocation,
  seriesIndex: number,
  rules: ComparisonRules
): boolean {
  return levels.every(
    (level, index) =>
      index === seriesIndex ||
      compareLevels(level, levels[seriesIndex], rules)?.change === 'better'
  );
}

/** Measurements that were averaged into one common location count once. */
function countMeasuredLocations(
  { heatCells, pointMeasurements }: MeasuredSeries,
  seriesIndex: number,
  { basis, locations }: Overlap
): number {
  return basis === 'heatCells'
    ? heatCells.size
    : pointMeasurements.length -
        sum(locations, ({ pointMatch }) => pointMatch[seriesIndex].length - 1);
}

async function summarizeSeries(
  series: EvaluatedSeries,
  seriesIndex: number,
  overlap: Overlap,
  rules: ComparisonRules
): Promise<ComparedSeries> {
  const { survey, simSlot, carrierName, evaluation, distribution } = series;
  const bestLocations = await flatMapInTasks(overlap.locations, location =>
    isBest(location, seriesIndex, rules) ? location : []
  );
  return {
    survey,
    simSlot,
    carrierName,
    evaluation,
    distribution,
    hasDefaultName: survey.name === getDefaultName(survey),
    sims: series.sims.map(sim => ({
      simSlot: sim.simSlot,
      carrierName: sim.carrierName,
    })),
    measuredLocationCount: countMeasuredLocations(series, seriesIndex, overlap),
    medianLevel: getMedianLevel(listLevels(overlap.locations, seriesIndex)),
    bestLocationCount: bestLocations.length,
  };
}

export async function buildComparison(
  series: EvaluatedSeries[],
  overlap: Overlap,
  rules: ComparisonRules
): Promise<SurveyComparison> {
  const { basis, locations } = overlap;
  const comparedSeries: ComparedSeries[] = [];
  for (const [index, item] of series.entries()) {
    comparedSeries.push(await summarizeSeries(item, index, overlap, rules));
  }
  return {
    ...rules,
    ...overlap,
    pairs: await comparePairs(series, rules),
    series: comparedSeries,
    noOverlapReason: findNoOverlapReason(series, overlap, rules),
    rooms: basis === 'pointMeasurements' ? compareRooms(locations, rules) : [],
    target: series[0].evaluation.target,
    daylightPeriod: locations.at(0)?.daylightPeriod ?? null,
    floorPlan: findCommonFloorPlan(series),
  };
}
