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
/** A periodic probe ends on an accurate fix, or after this time without one. */
const PROBE_TIMEOUT_MS = 25_000;
/** Motion is reported after a few steps. A walk leaves the radius within this. */
const MOTION_PROBE_DURATION_MS = 60_000;

export class MotionDetector {
  isStationary = false;
  private referencePosition: Position | null = null;
  private lastMovementUptimeMs = 0;
  private probeEndUptimeMs = 0;
  private motionProbeEndUptimeMs = 0;

  needsHighAccuracy(uptimeMs: number): boolean {
    return (
      !this.isStationary ||
      uptimeMs < Math.max(this.probeEndUptimeMs, this.motionProbeEndUptimeMs)
    );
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
      this.probeEndUptimeMs = uptimeMs;
    }
  }

  /** Call it when the significant motion sensor triggers. */
  addMotionEvent(uptimeMs: number): void {
    this.motionProbeEndUptimeMs = uptimeMs + MOTION_PROBE_DURATION_MS;
  }

  startProbeIfDue(uptimeMs: number): void {
    if (uptimeMs >= this.probeEndUptimeMs + PROBE_INTERVAL_MS) {
      this.probeEndUptimeMs = uptimeMs + PROBE_TIMEOUT_MS;
    }
  }
}
