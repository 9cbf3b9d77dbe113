// Recent fixes on the monotonic clock, from which a measurement gets its
// position.
import { least } from 'd3-array';

import type { BlockReason } from '../../../models/blockReasons';
import { MAX_ACCURACY_M, type Position } from '../../../models/reading';
import type { Clock } from '../../../platform/Clock';
import { estimateSpeedMps, type BufferedFix } from './BufferedFix';
import { JumpFilter } from './JumpFilter';

/** At one fix a second, a held fix is confirmed or refuted well within this. */
export const FIX_CONFIRMATION_TIMEOUT_MS = 5000;

/** At one fix a second, twice the longest survey interval. */
const MAX_FIX_COUNT = 120;
const MAX_FIX_AGE_MS = 10_000;
/** How far the phone may travel between a fix and a measurement. */
const MAX_TRAVEL_DISTANCE_M = 50;
/** A new fix reaches the app within this time. */
const MAX_DELIVERY_DELAY_MS = 1000;
const MAX_DELIVERY_JITTER_MS = 2000;

interface FixArrival {
  fixTimeMs: number;
  uptimeMs: number;
}

export type PositionResult =
  | { position: Position; blockReason?: undefined }
  | { position?: undefined; blockReason: BlockReason };

/** New fixes arrive as far apart as their times say. Cached ones do not. */
function isRealTimeDelivery(previous: FixArrival, next: FixArrival): boolean {
  const fixSpacingMs = next.fixTimeMs - previous.fixTimeMs;
  const arrivalSpacingMs = next.uptimeMs - previous.uptimeMs;
  return (
    Math.abs(fixSpacingMs - arrivalSpacingMs) <
    Math.min(fixSpacingMs / 2, MAX_DELIVERY_JITTER_MS)
  );
}

export class FixBuffer {
  /** True if the position of the last fix is not yet confirmed. */
  isLastFixHeld = false;
  private readonly jumpFilter = new JumpFilter();
  private fixes: BufferedFix[] = [];
  private lastArrival: FixArrival | null = null;

  constructor(private readonly clock: Clock) {}

  addFix(position: Position, fixTimeMs: number): void {
    if (fixTimeMs === this.lastArrival?.fixTimeMs) {
      return;
    }
    const arrival = { fixTimeMs, uptimeMs: this.clock.getUptimeMs() };
    const ageMs = this.estimateAgeMs(arrival);
    this.lastArrival = arrival;
    if (ageMs !== null) {
      const fix = { position, uptimeMs: arrival.uptimeMs - ageMs };
      const usableFixes = this.jumpFilter.filterFix(fix);
      this.isLastFixHeld = usableFixes.length === 0;
      this.fixes = [...this.fixes, ...usableFixes].slice(-MAX_FIX_COUNT);
    }
  }

  /** Returns where the phone was at `uptimeMs`, or why that is not known. */
  findPosition(uptimeMs: number): PositionResult {
    const getAgeMs = (fix: BufferedFix): number =>
      Math.abs(uptimeMs - fix.uptimeMs);
    const { heldFixes } = this.jumpFilter;
    const fix = least([...this.fixes, ...heldFixes], getAgeMs);
    if (!fix || getAgeMs(fix) > MAX_FIX_AGE_MS) {
      return { blockReason: 'waitingForFix' };
    }
    if (heldFixes.includes(fix)) {
      return { blockReason: 'fixUnconfirmed' };
    }
    const { position } = fix;
    if (position.accuracyM > MAX_ACCURACY_M) {
      return { blockReason: 'fixInaccurate' };
    }
    const previousFix = this.fixes[this.fixes.indexOf(fix) - 1];
    const speedMps = estimateSpeedMps(fix, previousFix);
    const travelDistanceM = (speedMps * getAgeMs(fix)) / 1000;
    return travelDistanceM > MAX_TRAVEL_DISTANCE_M
      ? { blockReason: 'fixTooDistant' }
      : { position };
  }

  /**
   * A fix can carry GNSS time, so its difference from the system clock is its
   * age plus that clock's error. Returns null if the two cannot be separated.
   */
  private estimateAgeMs(arrival: FixArrival): number | null {
    const apparentAgeMs = this.clock.getTimeMs() - arrival.fixTimeMs;
    if (Math.abs(apparentAgeMs) <= MAX_DELIVERY_DELAY_MS) {
      return Math.max(0, apparentAgeMs);
    }
    if (this.lastArrival && isRealTimeDelivery(this.lastArrival, arrival)) {
      return 0;
    }
    return apparentAgeMs > 0 ? apparentAgeMs : null;
  }
}
