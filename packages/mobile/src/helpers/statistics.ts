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

/** The total weight of `samples` must be positive. */
export function getWeightedMean(samples: WeightedValue[]): number {
  return (
    sum(samples, ({ value, weight }) => value * weight) /
    sum(samples, ({ weight }) => weight)
  );
}

/** Equals the ordinary median when all weights are equal. */
export function getWeightedMedian(samples: WeightedValue[]): number {
  const weightsByValue = new Map<number, number>();
  for (const { value, weight } of samples) {
    if (weight > 0) {
      weightsByValue.set(value, (weightsByValue.get(value) ?? 0) + weight);
    }
  }
  const values = Float64Array.from(weightsByValue.keys()).sort();
  let remainingWeight = sum(weightsByValue.values()) / 2;
  const index = values.findIndex(value => {
    remainingWeight -= weightsByValue.get(value) ?? 0;
    return remainingWeight <= 0;
  });
  return remainingWeight === 0
    ? (values[index] + values[index + 1]) / 2
    : values[index];
}
