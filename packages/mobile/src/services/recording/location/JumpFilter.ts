// Holds the first fix, and any fix that implies an impossible jump, until the
// next fixes confirm or refute its position.
import { getDistanceM } from '../../../helpers/geometry';
import { MAX_ACCURACY_M } from '../../../models/reading';
import { estimateSpeedMps, type BufferedFix } from './BufferedFix';

/** Two fixes can be this far apart without any travel. */
const JUMP_TOLERANCE_M = 150;
/** Allows for acceleration since the last accepted fix. */
const SPEED_MARGIN_RATIO = 1.5;
/** A fix that implies at most this speed, a car's, is never a jump. */
const ROAD_SPEED_MPS = 40;
/** Held fixes agree up to this speed, a train's, even if they report none. */
const RAIL_SPEED_MPS = 100;
/** Limits the elapsed time that counts, because hours would admit any position. */
const MAX_ELAPSED_SEC = 60;
/** The number of agreeing fixes that confirm the first position. */
const FIRST_POSITION_FIX_COUNT = 2;
/** The number of agreeing fixes that override the accepted position. */
const JUMP_FIX_COUNT = 3;
/** After this many held fixes, any position needs confirmation. */
const MAX_HELD_FIX_COUNT = 10;

/** True if the phone can have travelled from the end of `track` to `fix`. */
function continuesTrack(
  track: BufferedFix[],
  fix: BufferedFix,
  minSpeedMps: number
): boolean {
  const lastFix = track.at(-1);
  if (!lastFix) {
    return false;
  }
  const elapsedSec = Math.min(
    Math.abs(fix.uptimeMs - lastFix.uptimeMs) / 1000,
    MAX_ELAPSED_SEC
  );
  const speedMps = Math.max(
    minSpeedMps,
    SPEED_MARGIN_RATIO * estimateSpeedMps(lastFix, track.at(-2))
  );
  return getStepM(track, fix) <= JUMP_TOLERANCE_M + speedMps * elapsedSec;
}

/** Returns the distance from the end of `track`, or Infinity if it is empty. */
function getStepM(track: BufferedFix[], fix: BufferedFix): number {
  const lastFix = track.at(-1);
  return lastFix ? getDistanceM(lastFix.position, fix.position) : Infinity;
}

export class JumpFilter {
  /** The most recent accurate fixes since the last accepted one. */
  heldFixes: BufferedFix[] = [];
  /** The last held fixes, as far back as they agree with each other. */
  private candidateTrack: BufferedFix[] = [];
  /** The last two accepted fixes, which are enough to estimate a speed. */
  private acceptedTrack: BufferedFix[] = [];

  /** Returns the fixes that can now be used, oldest first. */
  filterFix(fix: BufferedFix): BufferedFix[] {
    // An inaccurate fix positions no reading, and confirms or refutes nothing.
    if (fix.position.accuracyM > MAX_ACCURACY_M) {
      return [fix];
    }
    if (!this.needsConfirmation(fix)) {
      return this.acceptFixes([fix]);
    }
    this.heldFixes = [...this.heldFixes, fix].slice(-MAX_HELD_FIX_COUNT);
    this.candidateTrack = continuesTrack(
      this.candidateTrack,
      fix,
      RAIL_SPEED_MPS
    )
      ? [...this.candidateTrack, fix]
      : [fix];
    const requiredFixCount =
      this.acceptedTrack.length === 0
        ? FIRST_POSITION_FIX_COUNT
        : JUMP_FIX_COUNT;
    return this.candidateTrack.length >= requiredFixCount
      ? this.acceptFixes(this.candidateTrack)
      : [];
  }

  private needsConfirmation(fix: BufferedFix): boolean {
    const { acceptedTrack, candidateTrack, heldFixes } = this;
    // The allowed distance grows with time. The last two conditions keep it from
    // admitting a spike that repeats, or one of a long series of spikes.
    return (
      !continuesTrack(acceptedTrack, fix, ROAD_SPEED_MPS) ||
      getStepM(candidateTrack, fix) < getStepM(acceptedTrack, fix) ||
      heldFixes.length === MAX_HELD_FIX_COUNT
    );
  }

  private acceptFixes(fixes: BufferedFix[]): BufferedFix[] {
    this.heldFixes = [];
    this.candidateTrack = [];
    this.acceptedTrack = [...this.acceptedTrack, ...fixes].slice(-2);
    return fixes;
  }
}
