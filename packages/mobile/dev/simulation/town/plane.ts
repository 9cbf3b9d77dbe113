// The town's local plane, and the deterministic noise that varies over it.
import type { Coordinate } from '@wavetrail/shared';

import { offsetCoordinate } from '../../../src/helpers/geometry';

/** Metres east (`x`) and north (`y`) of TOWN_CENTER. */
export interface Point {
  x: number;
  y: number;
  /** Indoors: what walls take from a cellular signal. */
  wallLossDb?: number;
}

/** Has daylight at 12:00 UTC and darkness at 00:00 UTC in every season. */
export const TOWN_CENTER: Coordinate = { lat: 52.36, lon: -0.98 };

export function toCoordinate({ x, y }: Point): Coordinate {
  return offsetCoordinate(TOWN_CENTER, x, y);
}

export function getPlaneDistanceM(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns a number from 0 to 1 that depends only on `keys`. */
export function getHashFraction(...keys: number[]): number {
  const hash = keys.reduce(
    (previous, key) => Math.sin(previous + key * 12.9898) * 43_758.5453,
    1
  );
  return hash - Math.floor(hash);
}

/** Returns a number from -1 to 1 that varies smoothly over `scaleM`. */
export function getSmoothNoise(
  { x, y }: Point,
  scaleM: number,
  seed: number
): number {
  return (
    Math.sin((x + 0.6 * y) / scaleM + seed) *
    Math.cos((y - 0.4 * x) / (1.3 * scaleM) + 2 * seed)
  );
}
