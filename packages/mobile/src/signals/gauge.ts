// A gauge that places a light or sound level among familiar ones.
import { least } from 'd3-array';

interface ReferenceLevel {
  label: string;
  value: number;
}

export interface Gauge {
  referenceLevels: ReferenceLevel[];
  /** Returns the position of `value` on the gauge, from 0 to 1. */
  getFraction(value: number): number;
}

export function findNearestReference(
  { referenceLevels, getFraction }: Gauge,
  value: number
): ReferenceLevel {
  const fraction = getFraction(value);
  return (
    least(referenceLevels, reference =>
      Math.abs(getFraction(reference.value) - fraction)
    ) ?? referenceLevels[0]
  );
}
