// The lighting levels that a route or a room must reach.

/** A null limit is not checked. */
export interface LightTarget {
  label: string;
  meanLux: number;
  minLux: number | null;
  minUniformity: number | null;
}
