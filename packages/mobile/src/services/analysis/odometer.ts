// Measures distance travelled without adding up the jitter of position fixes.
import { getDistanceM } from '../../helpers/geometry';
import type { Position } from '../../models/reading';

/**
 * True if the positions are at least `minDistanceM` apart and their accuracy
 * circles do not overlap.
 */
export function hasMoved(
  from: Position,
  to: Position,
  minDistanceM: number = 0
): boolean {
  const distanceM = getDistanceM(from, to);
  return distanceM >= minDistanceM && distanceM > from.accuracyM + to.accuracyM;
}

export class Odometer {
  distanceM = 0;
  private lastPosition: Position | null = null;

  addPosition(position: Position): void {
    this.lastPosition ??= position;
    if (hasMoved(this.lastPosition, position)) {
      this.distanceM += getDistanceM(this.lastPosition, position);
      this.lastPosition = position;
    }
  }

  /** Leaves the distance to the next position out of the total. */
  skipToNextPosition(): void {
    this.lastPosition = null;
  }
}
