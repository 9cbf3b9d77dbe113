// A period of time.

/** Epoch milliseconds. Both ends are included. */
export type TimeRange = [startMs: number, endMs: number];

export const UNBOUNDED_TIME_RANGE: TimeRange = [
  Number.MIN_SAFE_INTEGER,
  Number.MAX_SAFE_INTEGER,
];
