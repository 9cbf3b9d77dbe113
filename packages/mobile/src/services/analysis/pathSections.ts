// Turns a survey's points into a bounded number of coloured map lines.
import type { Coordinate } from '@wavetrail/shared';
import { greatest, pairs, range, sort } from 'd3-array';

import { getDistanceM } from '../../helpers/geometry';
import { MAX_STALE_AGE_MS } from '../../models/evaluation';
import type { RoutePoint } from '../../models/series';
import type { MapPolyline } from '../../platform/MapCanvas';
import type { PathColoring } from '../../signals/pathColoring';
import { NO_VALUE_CLASS, type ValueClass } from '../../signals/valueClasses';
import { measureUnpausedGap, type SamplingPlan } from './gaps';

// Each polyline is a native view, and a map lags with thousands of them.
const MAX_GAP_COUNT = 250;
const MAX_RUN_COUNT = 300;
/** Above this, a path is drawn without its casings. */
const MAX_POLYLINE_COUNT = 850;
const MAX_VERTEX_COUNT = 4000;

interface ColorRun {
  /** NO_VALUE_CLASS where nothing was measured, which is drawn dashed. */
  valueClass: ValueClass;
  coordinates: Coordinate[];
  /** The drawing order. It keeps a short, poor run visible above adjacent runs. */
  priority: number;
}

/** A connected part of the path. Each run starts where the last one ends. */
export type PathSection = ColorRun[];

function classifyPoints(
  points: RoutePoint[],
  coloring: PathColoring
): ValueClass[] {
  let lastClass = NO_VALUE_CLASS;
  let lastMeasuredAt = -Infinity;
  return points.map(point => {
    const valueClass = coloring.getClass(point);
    if (point.readingStatus !== 'stale') {
      lastClass = valueClass ?? NO_VALUE_CLASS;
      lastMeasuredAt = point.t;
      return lastClass;
    }
    const isContinued =
      coloring.isStaleValueContinued &&
      point.t - lastMeasuredAt <= MAX_STALE_AGE_MS;
    return valueClass ?? (isContinued ? lastClass : NO_VALUE_CLASS);
  });
}

/** Returns the MAX_GAP_COUNT longest gaps. The path is drawn across the others. */
function listGapIndexes(points: RoutePoint[]): number[] {
  const indexes = range(1, points.length).filter(
    index => points[index].isAfterGap
  );
  const longestFirst = sort(
    indexes,
    index => -getDistanceM(points[index - 1], points[index])
  );
  return sort(longestFirst.slice(0, MAX_GAP_COUNT));
}

/** Returns how many consecutive points must share a class to bound the runs. */
function getBucketSize(classes: ValueClass[], maxRunCount: number): number {
  const runCount = classes.filter(
    (valueClass, index) => valueClass !== classes[index - 1]
  ).length;
  return runCount <= maxRunCount ? 1 : Math.ceil(classes.length / maxRunCount);
}

function selectBucketClass(
  bucket: ValueClass[],
  { priorityClasses, majorityClass }: PathColoring
): ValueClass {
  const countOccurrences = (candidate: ValueClass): number =>
    bucket.filter(valueClass => valueClass === candidate).length;
  const candidates = new Set(bucket);
  candidates.delete(NO_VALUE_CLASS);
  if (
    majorityClass &&
    candidates.has(majorityClass) &&
    !candidates.has(priorityClasses[0]) &&
    countOccurrences(majorityClass) >= bucket.length / 2
  ) {
    return majorityClass;
  }
  return (
    priorityClasses.find(valueClass => candidates.has(valueClass)) ??
    greatest(candidates, countOccurrences) ??
    NO_VALUE_CLASS
  );
}

/** Gives each bucket of `classes` a single class. */
function mergeBuckets(
  classes: ValueClass[],
  bucketSize: number,
  coloring: PathColoring
): ValueClass[] {
  if (bucketSize === 1) {
    return classes;
  }
  return range(0, classes.length, bucketSize).flatMap(startIndex => {
    const bucket = classes.slice(startIndex, startIndex + bucketSize);
    return bucket.fill(selectBucketClass(bucket, coloring));
  });
}

/** A point's class colours the step that leads to it. */
function buildSection(
  points: RoutePoint[],
  classes: ValueClass[],
  vertexStride: number,
  { priorityClasses }: PathColoring
): PathSection {
  // With more classes on top, a zoomed-out path would look worse than it is.
  const topClasses = priorityClasses.slice(0, 2).reverse();
  const runs: ColorRun[] = [];
  points.forEach((point, index) => {
    const valueClass = classes[index];
    if (valueClass !== classes[index - 1]) {
      runs.push({
        valueClass,
        coordinates: [points[Math.max(0, index - 1)]],
        priority: topClasses.indexOf(valueClass) + 1,
      });
    }
    if (index % vertexStride === 0 || valueClass !== classes[index + 1]) {
      runs[runs.length - 1].coordinates.push(point);
    }
  });
  return runs;
}

/** With `survey`, each gap that its result counts as not measured is a section. */
export function buildPathSections(
  points: RoutePoint[],
  coloring: PathColoring,
  survey?: SamplingPlan,
  maxRunCount: number = MAX_RUN_COUNT
): PathSection[] {
  if (points.length === 0) {
    return [];
  }
  const classes = classifyPoints(points, coloring);
  const bucketSize = getBucketSize(classes, maxRunCount);
  const vertexStride = Math.ceil(points.length / MAX_VERTEX_COUNT);
  const sections: PathSection[] = [];
  for (const [startIndex, endIndex] of pairs([
    0,
    ...listGapIndexes(points),
    points.length,
  ])) {
    const [previous, next] = [points[startIndex - 1], points[startIndex]];
    if (
      survey &&
      previous &&
      measureUnpausedGap(previous, next, survey).distanceM > 0
    ) {
      sections.push([
        {
          valueClass: NO_VALUE_CLASS,
          coordinates: [previous, next],
          priority: 0,
        },
      ]);
    }
    sections.push(
      buildSection(
        points.slice(startIndex, endIndex),
        mergeBuckets(classes.slice(startIndex, endIndex), bucketSize, coloring),
        vertexStride,
        coloring
      )
    );
  }
  return sections;
}

/** Contrasts with the heat cells and with the light and dark base maps. */
export const PATH_CASING_COLOR = 'rgb(255, 255, 255)';

/** Returns the coordinates of each series of runs that has no dashed one. */
function listSolidLines(runs: PathSection): Coordinate[][] {
  const lines: Coordinate[][] = [[]];
  for (const { valueClass, coordinates } of runs) {
    if (valueClass === NO_VALUE_CLASS) {
      lines.push([]);
    } else {
      lines[lines.length - 1].push(...coordinates);
    }
  }
  return lines.filter(coordinates => coordinates.length > 0);
}

export function createPathPolylines(
  sections: PathSection[],
  idPrefix: string
): MapPolyline[] {
  const casings = sections
    .flatMap(listSolidLines)
    .map((coordinates, index) => ({
      id: `${idPrefix}/casing/${index}`,
      coordinates,
      color: PATH_CASING_COLOR,
      width: 7,
    }));
  const runs = sort(sections.flat(), run => run.priority).map(
    ({ valueClass, coordinates, priority }, index) => ({
      id: `${idPrefix}/run/${index}`,
      coordinates,
      color: valueClass.color,
      ...(valueClass === NO_VALUE_CLASS
        ? { width: 3, isDashed: true }
        : { width: 4.5, isRaised: true, zIndex: priority }),
    })
  );
  return casings.length + runs.length > MAX_POLYLINE_COUNT
    ? runs
    : [...casings, ...runs];
}
