// Limits what one account adds to the community layer in a UTC day. The usage
// stays in this process's memory, so nothing stored identifies a contributor.
import {
  DAY_DURATION_MS,
  getUtcDayStart,
  type CommunityTotal,
} from '@wavetrail/shared';

import { DAILY_COMMUNITY_QUOTA } from '../../config/rateLimits';
import { ApiError } from '../ApiError';

interface Usage {
  heatCellCount: number;
  carrierCodes: string[];
}

const NO_USAGE: Usage = { heatCellCount: 0, carrierCodes: [] };

/** A heat cell counts once for each carrier and network type in `totals`. */
function countHeatCells(totals: CommunityTotal[]): number {
  return new Set(
    totals.map(total =>
      [total.geohash7, total.carrier, total.networkType].join()
    )
  ).size;
}

export class ContributionQuota {
  private readonly usageByUserId = new Map<string, Usage>();
  private resetTimeMs = 0;

  /**
   * Returns `totals` without those of carriers beyond the quota. Throws, and
   * counts nothing, if the rest exceeds the quota of heat cells.
   */
  admitTotals(
    userId: string,
    totals: CommunityTotal[],
    timeMs: number
  ): CommunityTotal[] {
    if (timeMs >= this.resetTimeMs) {
      this.usageByUserId.clear();
      this.resetTimeMs = getUtcDayStart(timeMs).getTime() + DAY_DURATION_MS;
    }
    const usage = this.usageByUserId.get(userId) ?? NO_USAGE;
    const carrierCodes = [
      ...new Set([
        ...usage.carrierCodes,
        ...totals.map(total => total.carrier),
      ]),
    ].slice(0, DAILY_COMMUNITY_QUOTA.maxCarrierCount);
    const admittedTotals = totals.filter(total =>
      carrierCodes.includes(total.carrier)
    );
    const heatCellCount = usage.heatCellCount + countHeatCells(admittedTotals);
    if (heatCellCount > DAILY_COMMUNITY_QUOTA.maxHeatCellCount) {
      throw new ApiError(
        'rateLimited',
        'You have reached the daily limit for community contributions.',
        this.resetTimeMs - timeMs
      );
    }
    this.usageByUserId.set(userId, { heatCellCount, carrierCodes });
    return admittedTotals;
  }
}
