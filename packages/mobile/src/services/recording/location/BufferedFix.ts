// A position fix on the monotonic clock, and the phone's speed at that fix.
import { getDistanceM } from '../../../helpers/geometry';
import type { Position } from '../../../models/reading';
import { hasMoved } from '../../analysis/odometer';

/** Over a shorter time, one jump in position would look like a high speed. */
const MIN_SPEED_ESTIMATE_SEC = 5;

export interface BufferedFix {
  position: Position;
  uptimeMs: number;
}

/** Android reports an unknown speed as 0, as it does for network fixes. */
export function estimateSpeedMps(
  fix: BufferedFix,
  previous?: BufferedFix
): number {
  if (fix.position.speedMps || !previous) {
    return fix.position.speedMps ?? 0;
  }
  const elapsedSec = (fix.uptimeMs - previous.uptimeMs) / 1000;
  return elapsedSec >= MIN_SPEED_ESTIMATE_SEC &&
    hasMoved(previous.position, fix.position)
    ? getDistanceM(previous.position, fix.position) / elapsedSec
    : 0;
}
