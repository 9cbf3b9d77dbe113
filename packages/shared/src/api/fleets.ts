// Requests and responses for fleets, their invitations and their members.
import { z } from 'zod';

import { createTextSchema } from './text';

export const MAX_FLEET_MEMBER_COUNT = 50;
export const MAX_JOIN_FAILURE_COUNT = 5;
export const JOIN_LOCK_DURATION_SEC = 15 * 60;
export const FLEET_TOKEN_LENGTH = 10;
export const PIN_LENGTH = 6;

const fleetRoleSchema = z.enum(['owner', 'member']);

/** Ignores case, spaces and dashes. Base32 has no 0 or 1: they mean O and I. */
const fleetTokenSchema = z
  .string()
  .transform(text =>
    text
      .replace(/[\s-]/g, '')
      .toUpperCase()
      .replaceAll('0', 'O')
      .replaceAll('1', 'I')
  )
  .pipe(
    z
      .string()
      .length(
        FLEET_TOKEN_LENGTH,
        `A token has ${FLEET_TOKEN_LENGTH} letters and digits.`
      )
  );

export const createFleetRequestSchema = z.object({
  name: createTextSchema(60, 'Enter a name for the fleet.'),
});

export const joinFleetRequestSchema = z.object({
  fleetToken: fleetTokenSchema,
  pin: z
    .string()
    .trim()
    .regex(
      new RegExp(`^\\d{${PIN_LENGTH}}$`),
      `A PIN has ${PIN_LENGTH} digits.`
    ),
});

export const regeneratePinRequestSchema = z.object({
  regenerateFleetToken: z.boolean().optional(),
  /** The caller's copy of the token. If outdated, the token is regenerated. */
  knownFleetToken: fleetTokenSchema.optional(),
});

const fleetSchema = z.object({
  id: z.string(),
  name: z.string(),
  memberCount: z.number(),
  role: fleetRoleSchema,
});

export const fleetResponseSchema = z.object({ fleet: fleetSchema });

export const fleetListResponseSchema = z.object({
  fleets: z.array(fleetSchema),
});

export const createFleetResponseSchema = z.object({
  fleet: fleetSchema,
  fleetToken: z.string(),
  pin: z.string(),
});

/** Answers both a PIN regeneration and the removal of a member. */
export const pinResponseSchema = z.object({
  pin: z.string(),
  fleetToken: z.string().optional(),
});

/** The request has the fields of `joinFleetRequestSchema`. */
export const invitationCheckResponseSchema = z.object({ isValid: z.boolean() });

/** The query of DELETE /fleets/{id}/members/{uid}. */
export const memberRemovalRequestSchema = z.object({
  withdrawUploads: z.stringbool().default(false),
});

export const memberActivitySchema = z.object({
  uploadCount: z.number(),
  /** A reading that several of the member's uploads hold counts once. */
  readingCount: z.number(),
  /** The UTC day on which the member last uploaded, or null without uploads. */
  lastUploadDate: z.iso.date().nullable(),
});

const fleetMemberSchema = memberActivitySchema.extend({
  uid: z.string(),
  displayName: z.string(),
  joinedAt: z.iso.datetime(),
  role: fleetRoleSchema,
});

export const memberListResponseSchema = z.object({
  members: z.array(fleetMemberSchema),
});

export type CreateFleetRequest = z.infer<typeof createFleetRequestSchema>;
export type CreateFleetResponse = z.infer<typeof createFleetResponseSchema>;
export type JoinFleetRequest = z.infer<typeof joinFleetRequestSchema>;
export type RegeneratePinRequest = z.infer<typeof regeneratePinRequestSchema>;
export type MemberRemovalRequest = z.infer<typeof memberRemovalRequestSchema>;
export type MemberActivity = z.infer<typeof memberActivitySchema>;
export type PinResponse = z.infer<typeof pinResponseSchema>;
export type Fleet = z.infer<typeof fleetSchema>;
export type FleetMember = z.infer<typeof fleetMemberSchema>;
