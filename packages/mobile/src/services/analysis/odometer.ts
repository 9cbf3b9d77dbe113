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

  /** Returns the distance that `position` adds, which is 0 until it has moved. */
  addPosition(position: Position): number {
    this.lastPosition ??= position;
    if (!hasMoved(this.lastPosition, position)) {
      return 0;
    }
    const stepM = getDistanceM(this.lastPosition, position);
    this.distanceM += stepM;
    this.lastPosition = position;
    return stepM;
  }

  clone(): Odometer {
    return Object.assign(new Odometer(), this);
  }

  /** Leaves the distance to the next position out of the total. */
  skipToNextPosition(): void {
    this.lastPosition = null;
  }
}
