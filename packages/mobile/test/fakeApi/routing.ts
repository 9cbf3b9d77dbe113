// What the fake API's route handlers share: errors, validation and access.
import type { ApiErrorCode } from '@wavetrail/shared';
import type { z } from 'zod';

import type {
  FakeApiState,
  StoredAccount,
  StoredFleet,
  StoredMember,
} from './state';

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  body: unknown;
  sessionToken: string | null;
}

export interface RouteContext extends FakeRequest {
  state: FakeApiState;
  parameters: Record<string, string>;
}

export interface RouteResult {
  status: number;
  body?: unknown;
}

/** A key is a method and a path, such as `DELETE /fleets/:fleetId`. */
export type Routes = Record<
  string,
  (context: RouteContext) => RouteResult | Promise<RouteResult>
>;

export class RouteError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly retryAfterSec?: number
  ) {
    super(message);
  }
}

export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown
): Output {
  const result = schema.safeParse(input ?? {});
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new RouteError('invalidRequest', `${path.join('.')}: ${message}`);
  }
  return result.data;
}

export function requireAccount(context: RouteContext): StoredAccount {
  const session = context.state.sessions.find(
    ({ sessionToken }) => sessionToken === context.sessionToken
  );
  if (!session) {
    throw new RouteError('invalidSession', 'Sign in again.');
  }
  return session.account;
}

export interface Membership {
  fleet: StoredFleet;
  member: StoredMember;
}

export function findMembership(context: RouteContext): Membership | undefined {
  const { user } = requireAccount(context);
  return context.state.fleets
    .flatMap(fleet => fleet.members.map(member => ({ fleet, member })))
    .find(({ member }) => member.uid === user.id);
}

export function requireMember(context: RouteContext): Membership {
  const membership = findMembership(context);
  if (!membership || membership.fleet.id !== context.parameters.fleetId) {
    throw new RouteError(
      'notFleetMember',
      'You are not a member of this fleet.'
    );
  }
  return membership;
}

export function requireOwner(context: RouteContext): Membership {
  const membership = requireMember(context);
  if (membership.member.role !== 'owner') {
    throw new RouteError('notFleetOwner', 'Only the owner can do this.');
  }
  return membership;
}
