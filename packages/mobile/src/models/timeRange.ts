// A period of time.

/** Epoch milliseconds. Both ends are included. */
export type TimeRange = [startMs: number, endMs: number];
