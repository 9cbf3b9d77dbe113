// Summary statistics of a survey's values.
import { quantileSorted, sum } from 'd3-array';

export interface Distribution {
  mean: number;
  min: number;
  max: number;
  /** Ascending. */
  values: number[];
}

export function getDistribution(unsortedValues: number[]): Distribution | null {
  if (unsortedValues.length === 0) {
    return null;
  }
  // A typed array sorts numerically without calling back into JavaScript.
  const values = Array.from(new Float64Array(unsortedValues).sort());
  return {
    mean: sum(values) / values.length,
    min: values[0],
    max: values[values.length - 1],
    values,
  };
}

/** Interpolates between ranks, as a spreadsheet's PERCENTILE function does. */
export function getPercentile(
  { values, min }: Distribution,
  percent: number
): number {
  return quantileSorted(values, percent / 100) ?? min;
}

export interface WeightedValue {
  value: number;
  weight: number;
}

/**
 * `sortedSamples` ascend by value and have positive weights. The result equals
 * the ordinary median when all weights are equal.
 */
export function getWeightedMedian(sortedSamples: WeightedValue[]): number {
  let remainingWeight = sum(sortedSamples, sample => sample.weight) / 2;
  const index = sortedSamples.findIndex(({ weight }) => {
    remainingWeight -= weight;
    return remainingWeight <= 0;
  });
  const { value } = sortedSamples[index];
  return remainingWeight === 0
    ? (value + sortedSamples[index + 1].value) / 2
    : value;
}
