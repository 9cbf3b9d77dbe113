// Statistics of light along a route or over a room's point measurements.
import { ticks } from 'd3-array';

import type {
  IlluminanceSummary,
  UniformityWithheldReason,
} from '../../models/evaluation';
import type { ValueStatistics } from '../ValueStatistics';

const MIN_UNIFORMITY_SAMPLE_COUNT = 3;
const LOGARITHMIC_BREAKS_LUX = [
  1, 3, 10, 30, 100, 300, 1000, 3000, 10_000, 30_000,
];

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

export function summarizeIlluminance(
  statistics: ValueStatistics
): IlluminanceSummary | null {
  const {
    count,
    min: minLux,
    mean: meanLux,
    max: maxLux,
    isSaturated,
  } = statistics;
  if (statistics.totalWeight === 0) {
    return null;
  }
  const breaks = getHistogramBreaks(minLux, maxLux);
  const withheldReason = findWithheldReason(count, meanLux, isSaturated);
  return {
    meanLux,
    medianLux: statistics.getWeightedMedian(),
    minLux,
    maxLux,
    isSaturated,
    uniformity: withheldReason ? null : minLux / meanLux,
    withheldReason,
    histogram: { breaks, shares: statistics.getShares(breaks) },
  };
}
