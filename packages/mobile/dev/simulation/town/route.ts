// The loop along the main roads that the simulated phone follows.
import { tracePath } from './grid';
import { getPlaneDistanceM, type Point } from './plane';

// prettier-ignore
const ROUTE = tracePath([
  [0, 0], [4, 0], [9, 5], [-6, 5], [-6, -6], [0, -6], [0, 0],
]);

const SEGMENT_LENGTHS_M = ROUTE.slice(1).map((point, index) =>
  getPlaneDistanceM(ROUTE[index], point)
);

export const ROUTE_LENGTH_M = SEGMENT_LENGTHS_M.reduce(
  (sum, lengthM) => sum + lengthM
);

/** `distanceM` is measured from the start, and can exceed ROUTE_LENGTH_M. */
export function getRoutePoint(distanceM: number): Point {
  let remainingM = distanceM % ROUTE_LENGTH_M;
  let index = 0;
  while (index < ROUTE.length - 2 && remainingM > SEGMENT_LENGTHS_M[index]) {
    remainingM -= SEGMENT_LENGTHS_M[index];
    index += 1;
  }
  const [from, to] = [ROUTE[index], ROUTE[index + 1]];
  const fraction = remainingM / SEGMENT_LENGTHS_M[index];
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}
