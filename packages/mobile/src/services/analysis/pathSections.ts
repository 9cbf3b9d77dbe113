// Turns a survey's points into a bounded number of coloured map lines.
import type { Coordinate } from '@wavetrail/shared';
import { sort } from 'd3-array';

import { getDistanceM } from '../../helpers/geometry';
import { isUsable, MAX_ACCURACY_M } from '../../models/reading';
import { hasUsableValue, type PathPoint } from '../../models/series';
import type { MapPolyline } from '../../platform/MapCanvas';
import {
  getRating,
  getValueClass,
  NO_VALUE_CLASS,
  type ValueClass,
  type ValueScale,
} from '../../signals/valueClasses';

// Each polyline is a native view, and a map lags with thousands of them.
const MAX_SECTION_COUNT = 150;
const MAX_BUCKET_COUNT = 300;
const MAX_VERTEX_COUNT = 4000;

interface ColorRun {
  valueClass: ValueClass;
  coordinates: Coordinate[];
}

/** A part of the path without gaps. Each run starts where the last one ends. */
export type PathSection = ColorRun[];

/** Keeps the longest sections if there are too many. */
function splitAtGaps(points: PathPoint[]): PathPoint[][] {
  const sections: PathPoint[][] = [];
  for (const point of points) {
    if (point.isAfterGap || sections.length === 0) {
      sections.push([]);
    }
    sections[sections.length - 1].push(point);
  }
  return sections.length > MAX_SECTION_COUNT
    ? sort(sections, section => -section.length).slice(0, MAX_SECTION_COUNT)
    : sections;
}

/** Returns the class of the worst point, so that a dip survives downsampling. */
function findWorstClass(
  points: PathPoint[],
  scale: ValueScale
): ValueClass | null {
  const selectWorse = scale.isLowWorse ? Math.min : Math.max;
  let worstValue: number | null = null;
  for (const point of points) {
    if (point.hasNoSignal) {
      return scale.noSignalClass;
    }
    if (hasUsableValue(point)) {
      worstValue = selectWorse(worstValue ?? point.value, point.value);
    }
  }
  if (worstValue !== null) {
    return getValueClass(scale, worstValue);
  }
  const aboveRangePoint = points.find(
    point => point.isAboveRange && isUsable(point)
  );
  return aboveRangePoint ? getRating(scale, aboveRangePoint) : null;
}

function buildSection(
  points: PathPoint[],
  scale: ValueScale,
  totalPointCount: number
): PathSection {
  const bucketSize = Math.ceil(totalPointCount / MAX_BUCKET_COUNT);
  const vertexStride = Math.ceil(totalPointCount / MAX_VERTEX_COUNT);
  const runs: ColorRun[] = [];
  let lastMeasured = { valueClass: NO_VALUE_CLASS, point: points[0] };

  for (let start = 0; start < points.length; start += bucketSize) {
    const bucket = points.slice(start, start + bucketSize);
    const point = bucket[bucket.length - 1];
    const worstClass = findWorstClass(bucket, scale);
    if (worstClass || point.readingStatus !== 'stale') {
      lastMeasured = { valueClass: worstClass ?? NO_VALUE_CLASS, point };
    }
    // A stale value keeps its colour only near the place where it was measured.
    const valueClass =
      getDistanceM(lastMeasured.point, point) <= MAX_ACCURACY_M
        ? lastMeasured.valueClass
        : NO_VALUE_CLASS;
    if (runs.at(-1)?.valueClass !== valueClass) {
      runs.push({ valueClass, coordinates: [points[Math.max(0, start - 1)]] });
    }
    runs[runs.length - 1].coordinates.push(
      ...bucket.filter(
        (_, index) => (bucket.length - 1 - index) % vertexStride === 0
      )
    );
  }
  return runs;
}

export function buildPathSections(
  points: PathPoint[],
  scale: ValueScale
): PathSection[] {
  return splitAtGaps(points).map(section =>
    buildSection(section, scale, points.length)
  );
}

/** Contrasts with the heat cells and with the light and dark base maps. */
const CASING_COLOR = 'rgb(255, 255, 255)';

export function createPathPolylines(
  sections: PathSection[],
  idPrefix: string
): MapPolyline[] {
  return sections.flatMap((runs, sectionIndex) => [
    {
      id: `${idPrefix}/${sectionIndex}`,
      coordinates: runs.flatMap(run => run.coordinates),
      color: CASING_COLOR,
      width: 7,
    },
    ...runs.map(({ valueClass, coordinates }, runIndex) => ({
      id: `${idPrefix}/${sectionIndex}/${runIndex}`,
      coordinates,
      color: valueClass.color,
      width: 4.5,
      isRaised: true,
    })),
  ]);
}
