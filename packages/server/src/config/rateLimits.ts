// Every rate limit. None covers /community: a counter would record which
// account or address contributed, and when.
import {
  JOIN_LOCK_DURATION_SEC,
  MAX_JOIN_FAILURE_COUNT,
} from '@wavetrail/shared';

export const RATE_LIMITS = {
  // An office of 60 people shares one address, and some of them retry.
  signupPerAddress: { maxCount: 200, durationSec: 60 },
  loginPerAddress: { maxCount: 200, durationSec: 60 },
  // The lower limit includes the address, so one stranger cannot lock a user out.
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
