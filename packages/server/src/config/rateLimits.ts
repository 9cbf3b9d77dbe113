// Every rate limit and quota.
import {
  JOIN_LOCK_DURATION_SEC,
  MAX_JOIN_FAILURE_COUNT,
} from '@wavetrail/shared';

/**
 * These are counted in PostgreSQL. None covers /community: a stored counter
 * would record which account or address contributed, and when.
 */
export const RATE_LIMITS = {
  // An office of 60 people shares one address, and some of them retry.
  signupPerAddress: { maxCount: 200, durationSec: 60 },
  loginPerAddress: { maxCount: 200, durationSec: 60 },
  // The lower limit includes the address, so one client cannot lock an account.
  loginPerEmailAndAddress: { maxCount: 10, durationSec: 15 * 60 },
  loginPerEmail: { maxCount: 100, durationSec: 15 * 60 },
  passwordChangePerAccount: { maxCount: 10, durationSec: 15 * 60 },
  fleetWritePerAccount: { maxCount: 300, durationSec: 60 },
  // The app sends a 24 h survey at 1 s in 173 requests, and may queue several.
  uploadPerAccount: { maxCount: 1200, durationSec: 60 },
  joinFailurePerAccount: {
    maxCount: MAX_JOIN_FAILURE_COUNT,
    durationSec: JOIN_LOCK_DURATION_SEC,
  },
  // Allows one typing error for each member of a full fleet.
  joinFailurePerFleetToken: {
    maxCount: 50,
    durationSec: JOIN_LOCK_DURATION_SEC,
  },
} as const;

export type RateLimitName = keyof typeof RATE_LIMITS;

/** What one account may contribute through one process in a UTC day. */
export const DAILY_COMMUNITY_QUOTA = {
  // A drive of 1,000 km crosses about 11,000 heat cells for each SIM.
  maxHeatCellCount: 60_000,
  // Every heat response lists each carrier of the layer.
  maxCarrierCount: 40,
};
