// Tells from position fixes whether the phone is stationary, and so whether
// low-power location is enough.
import { MAX_ACCURACY_M, type Position } from '../../../models/reading';
import { hasMoved } from '../../analysis/odometer';

/** Longer than a wait at traffic lights or a station. */
const STATIONARY_TIMEOUT_MS = 3 * 60_000;
/** Movement within a room or a garden is not travel. */
const STATIONARY_RADIUS_M = 25;
/**
 * Low-power fixes can be kilometres wide, or missing, and would then hide a
 * whole walk. This long after the last accurate fix, a probe requests another.
 */
const PROBE_INTERVAL_MS = 3 * 60_000;

export class MotionDetector {
  isStationary = false;
  private referencePosition: Position | null = null;
  private lastMovementUptimeMs = 0;
  private isProbing = false;
  private nextProbeUptimeMs = 0;

  needsHighAccuracy(): boolean {
    return !this.isStationary || this.isProbing;
  }

  addPosition(position: Position, uptimeMs: number): void {
    if (
      !this.referencePosition ||
      hasMoved(this.referencePosition, position, STATIONARY_RADIUS_M)
    ) {
      this.referencePosition = position;
      this.lastMovementUptimeMs = uptimeMs;
    } else if (position.accuracyM < this.referencePosition.accuracyM) {
      // A coarse reference would hide any movement within its accuracy.
      this.referencePosition = position;
    }
    this.isStationary =
      uptimeMs - this.lastMovementUptimeMs >= STATIONARY_TIMEOUT_MS;
    if (position.accuracyM <= MAX_ACCURACY_M) {
      this.scheduleProbe(uptimeMs);
    }
  }

  /** A probe lasts until an accurate fix arrives, or until the next call. */
  updateProbe(uptimeMs: number): void {
    if (this.isProbing) {
      this.scheduleProbe(uptimeMs);
    } else {
      this.isProbing = uptimeMs >= this.nextProbeUptimeMs;
    }
  }

  private scheduleProbe(uptimeMs: number): void {
    this.isProbing = false;
    this.nextProbeUptimeMs = uptimeMs + PROBE_INTERVAL_MS;
  }
}
