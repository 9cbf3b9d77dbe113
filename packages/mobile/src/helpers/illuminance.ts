// Statistics of light along a route or over a room's spots.
import { bisectRight, extent, sort, sum, ticks } from 'd3-array';

import { hasUsableValue, type SurveyPoint } from '../models/series';
import type { PointMeasurement } from '../models/survey';
import {
  getWeightedMean,
  getWeightedMedian,
  type WeightedValue,
} from './statistics';

const MIN_UNIFORMITY_SAMPLE_COUNT = 3;
const LOGARITHMIC_BREAKS_LUX = [
  1, 3, 10, 30, 100, 300, 1000, 3000, 10_000, 30_000,
];

interface LightSample extends WeightedValue {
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
function buildHistogram(
  samples: LightSample[],
  minLux: number,
  maxLux: number
): IlluminanceSummary['histogram'] {
  const logarithmicBreaks = LOGARITHMIC_BREAKS_LUX.filter(
    lux => lux > minLux && lux <= maxLux
  );
  const breaks =
    logarithmicBreaks.length >= 3
      ? logarithmicBreaks
      : ticks(0, Math.max(maxLux, 1), 6).slice(1);
  const totalWeight = sum(samples, sample => sample.weight);
  const shares = new Array<number>(breaks.length + 1).fill(0);
  for (const { value, weight } of samples) {
    shares[bisectRight(breaks, value)] += weight / totalWeight;
  }
  return { breaks, shares };
}

function summarizeSamples(samples: LightSample[]): IlluminanceSummary | null {
  const [minLux, maxLux] = extent(samples, sample => sample.value);
  if (minLux === undefined) {
    return null;
  }
  const meanLux = getWeightedMean(samples);
  const isSaturated = samples.some(sample => sample.isSaturated);
  const withheldReason = findWithheldReason(
    samples.length,
    meanLux,
    isSaturated
  );
  return {
    meanLux,
    medianLux: getWeightedMedian(samples),
    minLux,
    maxLux,
    isSaturated,
    uniformity: withheldReason ? null : minLux / meanLux,
    withheldReason,
    histogram: buildHistogram(samples, minLux, maxLux),
  };
}

/** Weights by distance, or equally if the phone never moved. */
export function summarizeRoute(
  points: SurveyPoint[]
): IlluminanceSummary | null {
  const usablePoints = points.filter(hasUsableValue);
  const hasMoved = usablePoints.some(point => point.distanceM > 0);
  return summarizeSamples(
    usablePoints.map(({ value, distanceM, readingStatus }) => ({
      value,
      weight: hasMoved ? distanceM : 1,
      isSaturated: readingStatus === 'saturated',
    }))
  );
}

export function summarizePointMeasurements(
  pointMeasurements: PointMeasurement[]
): IlluminanceSummary | null {
  return summarizeSamples(
    pointMeasurements
      .map(({ measurement }) => measurement)
      .filter(hasUsableValue)
      .map(({ value, readingStatus }) => ({
        value,
        weight: 1,
        isSaturated: readingStatus === 'saturated',
      }))
  );
}

/** A continuous part of a route, shown as a "stretch". */
export interface PathSegment {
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
