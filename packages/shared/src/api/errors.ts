// The error body that every failed API call returns.
import { z } from 'zod';

export const API_ERROR_STATUSES = {
  invalidRequest: 400,
  invalidCredentials: 401,
  invalidSession: 401,
  wrongPassword: 403,
  invalidInvitation: 403,
  notFleetMember: 403,
  notFleetOwner: 403,
  notFound: 404,
  emailInUse: 409,
  alreadyInFleet: 409,
  fleetFull: 409,
  ownerCannotLeave: 409,
  payloadTooLarge: 413,
  rateLimited: 429,
  joinLocked: 429,
  internalError: 500,
  databaseUnavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

/** `code` is a plain string so that an older app can read a newer server. */
export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
