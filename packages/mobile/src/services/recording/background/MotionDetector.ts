// Tells from position fixes whether the phone is staying in one place.
import { hasMoved } from '../../../helpers/odometer';
import type { Position } from '../../../models/reading';

/** Longer than a wait at traffic lights or a station. */
const STATIONARY_TIMEOUT_MS = 3 * 60_000;
/** Movement within a room or a garden is not travel. */
const STATIONARY_RADIUS_M = 25;

export class MotionDetector {
  isStationary = false;
  private restPosition: Position | null = null;
  private lastMovementUptimeMs = 0;

  addPosition(position: Position, uptimeMs: number): void {
    if (
      !this.restPosition ||
      hasMoved(this.restPosition, position, STATIONARY_RADIUS_M)
    ) {
      this.restPosition = position;
      this.lastMovementUptimeMs = uptimeMs;
    } else if (position.accuracyM < this.restPosition.accuracyM) {
      // A coarse reference would hide any movement within its accuracy.
      this.restPosition = position;
    }
    this.isStationary =
      uptimeMs - this.lastMovementUptimeMs >= STATIONARY_TIMEOUT_MS;
  }
}
