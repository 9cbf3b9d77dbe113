// Ordinary kriging with a linear variogram and no nugget. In its dual form, one
// linear system gives weights that serve every position.
import { extent } from 'd3-array';

import { solveLinearSystem } from '../../helpers/linearSystem';
import { getPlanDistanceM } from '../../models/floorPlan';
import type { PlanSample } from './planSamples';

export type Interpolator = (xM: number, yM: number) => number;

/** Returns one weight for each sample, followed by the constant term. */
function solveWeights(samples: PlanSample[]): Promise<number[]> {
  const variogramRows = samples.map(sample => [
    ...samples.map(other => getPlanDistanceM(sample, other)),
    1,
  ]);
  const unbiasednessRow = [...samples.map(() => 1), 0];
  return solveLinearSystem(
    [...variogramRows, unbiasednessRow],
    [...samples.map(({ value }) => value), 0]
  );
}

/**
 * `samples` must have distinct positions. The result passes through each of
 * them, and is clamped to the range of their values.
 */
export async function createInterpolator(
  samples: PlanSample[]
): Promise<Interpolator> {
  const weights = await solveWeights(samples);
  const [minValue = 0, maxValue = 0] = extent(samples, ({ value }) => value);
  return (xM, yM) => {
    let value = weights[samples.length];
    // This loop runs a million times a heatmap, so the distance is inlined.
    for (let index = 0; index < samples.length; index += 1) {
      const offsetXM = xM - samples[index].xM;
      const offsetYM = yM - samples[index].yM;
      value +=
        weights[index] * Math.sqrt(offsetXM * offsetXM + offsetYM * offsetYM);
    }
    return Math.max(minValue, Math.min(value, maxValue));
  };
}
