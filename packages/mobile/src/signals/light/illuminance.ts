// Statistics of light along a route or over a room's point measurements.
import { bisectRight, sort, sum, ticks } from 'd3-array';

import {
  getWeightedMedian,
  type WeightedValue,
} from '../../helpers/statistics';
import {
  hasUsableValue,
  type SeriesPoint,
  type SurveyPoint,
} from '../../models/series';
import type { PointMeasurement } from '../../models/survey';

const MIN_UNIFORMITY_SAMPLE_COUNT = 3;
const LOGARITHMIC_BREAKS_LUX = [
  1, 3, 10, 30, 100, 300, 1000, 3000, 10_000, 30_000,
];

/** Usable light values, with the total weight of each distinct one. */
interface LightSamples {
  weightsByLux: Map<number, number>;
  sampleCount: number;
  isSaturated: boolean;
}

export type UniformityWithheldReason =
  'tooFewSamples' | 'zeroMean' | 'saturated';

export interface IlluminanceSummary {
  meanLux: number;
  medianLux: number;
  minLux: number;
  maxLux: number;
  /** If true, the mean and the maximum are lower limits. */
  isSaturated: boolean;
  /** U0 = min / mean. Null if there is a `withheldReason`. */
  uniformity: number | null;
  withheldReason: UniformityWithheldReason | null;
  /** `shares` has one entry more than `breaks`. */
  histogram: { breaks: number[]; shares: number[] };
}

function findWithheldReason(
  sampleCount: number,
  meanLux: number,
  isSaturated: boolean
): UniformityWithheldReason | null {
  if (sampleCount < MIN_UNIFORMITY_SAMPLE_COUNT) {
    return 'tooFewSamples';
  }
  if (meanLux === 0) {
    return 'zeroMean';
  }
  return isSaturated ? 'saturated' : null;
}

/** Logarithmic bins for a wide range, such as a street; linear for a room. */
function getHistogramBreaks(minLux: number, maxLux: number): number[] {
  const breaks = LOGARITHMIC_BREAKS_LUX.filter(
    lux => lux > minLux && lux <= maxLux
  );
  return breaks.length >= 3
    ? breaks
    : ticks(0, Math.max(maxLux, 1), 6).slice(1);
}

function collectSamples<
  Point extends Pick<SeriesPoint, 't' | 'value' | 'readingStatus'>,
>(points: Point[], getWeight: (point: Point) => number): LightSamples {
  const samples: LightSamples = {
    weightsByLux: new Map(),
    sampleCount: 0,
    isSaturated: false,
  };
  for (const point of points) {
    if (hasUsableValue(point)) {
      const weight = samples.weightsByLux.get(point.value) ?? 0;
      samples.weightsByLux.set(point.value, weight + getWeight(point));
      samples.sampleCount += 1;
      samples.isSaturated ||= point.readingStatus === 'saturated';
    }
  }
  return samples;
}

/** Weights by distance, or equally if the phone never moved. */
export function collectRouteSamples(points: SurveyPoint[]): LightSamples {
  const hasMoved = points.some(
    point => point.distanceM > 0 && hasUsableValue(point)
  );
  return collectSamples(points, point => (hasMoved ? point.distanceM : 1));
}

export function collectPointSamples(
  pointMeasurements: PointMeasurement[]
): LightSamples {
  return collectSamples(
    pointMeasurements.map(({ measurement }) => measurement),
    () => 1
  );
}

export function summarizeIlluminance({
  weightsByLux,
  sampleCount,
  isSaturated,
}: LightSamples): IlluminanceSummary | null {
  if (sampleCount === 0) {
    return null;
  }
  const levels = Float64Array.from(weightsByLux.keys()).sort();
  const [minLux, maxLux] = [levels[0], levels[levels.length - 1]];
  const breaks = getHistogramBreaks(minLux, maxLux);
  const binWeights = new Array<number>(breaks.length + 1).fill(0);
  const weightedLevels: WeightedValue[] = [];
  let weightedSum = 0;
  for (const value of levels) {
    const weight = weightsByLux.get(value) ?? 0;
    if (weight > 0) {
      weightedLevels.push({ value, weight });
      binWeights[bisectRight(breaks, value)] += weight;
      weightedSum += value * weight;
    }
  }
  const totalWeight = sum(binWeights);
  const meanLux = weightedSum / totalWeight;
  const withheldReason = findWithheldReason(sampleCount, meanLux, isSaturated);
  return {
    meanLux,
    medianLux: getWeightedMedian(weightedLevels),
    minLux,
    maxLux,
    isSaturated,
    uniformity: withheldReason ? null : minLux / meanLux,
    withheldReason,
    histogram: {
      breaks,
      shares: binWeights.map(weight => weight / totalWeight),
    },
  };
}

/** A continuous part of a route, shown as a "stretch". */
interface PathSegment {
  points: SurveyPoint[];
  lengthM: number;
  minLux: number;
}

/** Returns the parts of the route below `thresholdLux`, longest first. */
export function findDarkSegments(
  points: SurveyPoint[],
  thresholdLux: number
): PathSegment[] {
  const segments: PathSegment[] = [];
  let openSegment: PathSegment | null = null;
  for (const point of points) {
    if (!hasUsableValue(point) || point.value >= thresholdLux) {
      openSegment = null;
      continue;
    }
    if (!openSegment || point.isAfterGap) {
      openSegment = { points: [], lengthM: 0, minLux: point.value };
      segments.push(openSegment);
    }
    openSegment.points.push(point);
    openSegment.lengthM += point.distanceM;
    openSegment.minLux = Math.min(openSegment.minLux, point.value);
  }
  return sort(segments, segment => -segment.lengthM);
}
