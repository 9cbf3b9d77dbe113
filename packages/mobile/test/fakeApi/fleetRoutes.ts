// The fake API's routes for fleets, invitations and members.
import { randomInt, randomUUID } from 'node:crypto';

import {
  createFleetRequestSchema,
  FLEET_TOKEN_LENGTH,
  JOIN_LOCK_DURATION_SEC,
  joinFleetRequestSchema,
  MAX_FLEET_MEMBER_COUNT,
  MAX_JOIN_FAILURE_COUNT,
  memberRemovalRequestSchema,
  PIN_LENGTH,
  regeneratePinRequestSchema,
  type Fleet,
} from '@wavetrail/shared';

import {
  findMembership,
  parseInput,
  requireAccount,
  requireMember,
  requireOwner,
  RouteError,
  type RouteContext,
  type Routes,
} from './routing';
import { deleteUploads, getMemberActivity, type StoredFleet } from './state';

function generateCode(alphabet: string, length: number): string {
  const getCharacter = (): string => alphabet[randomInt(alphabet.length)];
  return Array.from({ length }, getCharacter).join('');
}

const generatePin = (): string => generateCode('0123456789', PIN_LENGTH);
const generateFleetToken = (): string =>
  generateCode('ABCDEFGHIJKLMNOPQRSTUVWXYZ234567', FLEET_TOKEN_LENGTH);

function describeFleet(fleet: StoredFleet, role: Fleet['role']): Fleet {
  const { id, name, members } = fleet;
  return { id, name, memberCount: members.length, role };
}

function addMember(
  context: RouteContext,
  fleet: StoredFleet,
  role: Fleet['role']
): Fleet {
  if (findMembership(context)) {
    throw new RouteError('alreadyInFleet', 'You are already in a fleet.');
  }
  if (fleet.members.length >= MAX_FLEET_MEMBER_COUNT) {
    throw new RouteError('fleetFull', `Fleet full (${MAX_FLEET_MEMBER_COUNT})`);
  }
  const { id: uid, displayName } = requireAccount(context).user;
  const joinedAt = new Date().toISOString();
  fleet.members.push({ uid, displayName, joinedAt, role });
  return describeFleet(fleet, role);
}

function verifyInvitation(context: RouteContext): StoredFleet {
  const account = requireAccount(context);
  const { fleetToken, pin } = parseInput(joinFleetRequestSchema, context.body);
  const lockSec = Math.ceil((account.joinLockedUntil - Date.now()) / 1000);
  if (lockSec > 0) {
    throw new RouteError('joinLocked', 'Too many wrong attempts.', lockSec);
  }
  const fleet = context.state.fleets.find(
    other => other.fleetToken === fleetToken && other.pin === pin
  );
  if (fleet) {
    return fleet;
  }
  account.joinFailureCount += 1;
  const isLocked = account.joinFailureCount === MAX_JOIN_FAILURE_COUNT;
  if (isLocked) {
    account.joinFailureCount = 0;
    account.joinLockedUntil = Date.now() + JOIN_LOCK_DURATION_SEC * 1000;
  }
  throw new RouteError(
    'invalidInvitation',
    'Wrong token or PIN.',
    isLocked ? JOIN_LOCK_DURATION_SEC : undefined
  );
}

export const fleetRoutes: Routes = {
  'GET /fleets': context => {
    const membership = findMembership(context);
    const fleets = membership
      ? [describeFleet(membership.fleet, membership.member.role)]
      : [];
    return { status: 200, body: { fleets } };
  },

  'POST /fleets': context => {
    requireAccount(context);
    const { name } = parseInput(createFleetRequestSchema, context.body);
    const invitation = { fleetToken: generateFleetToken(), pin: generatePin() };
    const id = randomUUID();
    const storedFleet = { id, name, ...invitation, members: [], uploads: [] };
    const fleet = addMember(context, storedFleet, 'owner');
    context.state.fleets.push(storedFleet);
    return { status: 201, body: { fleet, ...invitation } };
  },

  'POST /fleets/join': context => {
    const storedFleet = verifyInvitation(context);
    const membership = findMembership(context);
    // A repeated join succeeds, so that it can be retried after a timeout.
    const fleet =
      membership?.fleet === storedFleet
        ? describeFleet(storedFleet, membership.member.role)
        : addMember(context, storedFleet, 'member');
    return { status: 200, body: { fleet } };
  },

  'POST /fleets/:fleetId/pin': context => {
    const { fleet } = requireOwner(context);
    const { regenerateFleetToken, knownFleetToken = fleet.fleetToken } =
      parseInput(regeneratePinRequestSchema, context.body);
    const changes =
      regenerateFleetToken || knownFleetToken !== fleet.fleetToken
        ? { pin: generatePin(), fleetToken: generateFleetToken() }
        : { pin: generatePin() };
    Object.assign(fleet, changes);
    return { status: 200, body: changes };
  },

  'POST /fleets/:fleetId/invitation/check': context => {
    const { fleet } = requireOwner(context);
    const { fleetToken, pin } = parseInput(
      joinFleetRequestSchema,
      context.body
    );
    const isValid = fleetToken === fleet.fleetToken && pin === fleet.pin;
    return { status: 200, body: { isValid } };
  },

  'DELETE /fleets/:fleetId': context => {
    const { state } = context;
    const { fleet } = requireOwner(context);
    state.fleets = state.fleets.filter(other => other !== fleet);
    return { status: 204 };
  },

  'GET /fleets/:fleetId/members': context => {
    const { fleet } = requireOwner(context);
    const members = fleet.members.map(member => ({
      ...member,
      ...getMemberActivity(fleet, member.uid),
    }));
    return { status: 200, body: { members } };
  },

  'DELETE /fleets/:fleetId/members/:uid': context => {
    const { uid } = context.parameters;
    const isLeaving = uid === requireAccount(context).user.id;
    const { fleet, member } = isLeaving
      ? requireMember(context)
      : requireOwner(context);
    const { withdrawUploads } = parseInput(
      memberRemovalRequestSchema,
      context.query
    );
    if (isLeaving && member.role === 'owner') {
      throw new RouteError('ownerCannotLeave', 'Delete the fleet instead.');
    }
    if (!fleet.members.some(other => other.uid === uid)) {
      throw new RouteError('notFound', 'This person is not in the fleet.');
    }
    fleet.members = fleet.members.filter(other => other.uid !== uid);
    if (withdrawUploads) {
      deleteUploads(fleet, { uploadedBy: uid });
    }
    if (isLeaving) {
      return { status: 204 };
    }
    fleet.pin = generatePin();
    return { status: 200, body: { pin: fleet.pin } };
  },
};
