// Calls for fleets, their invitations, members and totals.
import {
  createFleetResponseSchema,
  fleetListResponseSchema,
  fleetResponseSchema,
  fleetTotalsResponseSchema,
  invitationCheckResponseSchema,
  memberListResponseSchema,
  pinResponseSchema,
  uploaderListResponseSchema,
  type CreateFleetRequest,
  type CreateFleetResponse,
  type Fleet,
  type FleetMember,
  type FleetTotals,
  type FleetUploader,
  type JoinFleetRequest,
  type MemberRemovalRequest,
  type PinResponse,
  type RegeneratePinRequest,
} from '@wavetrail/shared';

import type { HttpClient } from './HttpClient';

/** An account is in at most one fleet. */
export async function findFleet(client: HttpClient): Promise<Fleet | null> {
  const { fleets } = await client.fetchJson(
    { method: 'GET', path: '/fleets' },
    fleetListResponseSchema
  );
  return fleets[0] ?? null;
}

export function createFleet(
  client: HttpClient,
  body: CreateFleetRequest
): Promise<CreateFleetResponse> {
  return client.fetchJson(
    { method: 'POST', path: '/fleets', body },
    createFleetResponseSchema
  );
}

export async function joinFleet(
  client: HttpClient,
  body: JoinFleetRequest
): Promise<Fleet> {
  const { fleet } = await client.fetchJson(
    { method: 'POST', path: '/fleets/join', body },
    fleetResponseSchema
  );
  return fleet;
}

export function leaveFleet(
  client: HttpClient,
  fleetId: string,
  userId: string,
  { withdrawUploads }: MemberRemovalRequest
): Promise<void> {
  return client.sendRequest({
    method: 'DELETE',
    path: `/fleets/${fleetId}/members/${userId}?withdrawUploads=${withdrawUploads}`,
  });
}

export function deleteFleet(
  client: HttpClient,
  fleetId: string
): Promise<void> {
  return client.sendRequest({ method: 'DELETE', path: `/fleets/${fleetId}` });
}

export function regeneratePin(
  client: HttpClient,
  fleetId: string,
  body: RegeneratePinRequest
): Promise<PinResponse> {
  return client.fetchJson(
    { method: 'POST', path: `/fleets/${fleetId}/pin`, body },
    pinResponseSchema
  );
}

export async function isInvitationValid(
  client: HttpClient,
  fleetId: string,
  body: JoinFleetRequest
): Promise<boolean> {
  const { isValid } = await client.fetchJson(
    { method: 'POST', path: `/fleets/${fleetId}/invitation/check`, body },
    invitationCheckResponseSchema
  );
  return isValid;
}

export async function listMembers(
  client: HttpClient,
  fleetId: string
): Promise<FleetMember[]> {
  const { members } = await client.fetchJson(
    { method: 'GET', path: `/fleets/${fleetId}/members` },
    memberListResponseSchema
  );
  return members;
}

export function removeMember(
  client: HttpClient,
  fleetId: string,
  userId: string
): Promise<PinResponse> {
  return client.fetchJson(
    { method: 'DELETE', path: `/fleets/${fleetId}/members/${userId}` },
    pinResponseSchema
  );
}

export function fetchFleetTotals(
  client: HttpClient,
  fleetId: string
): Promise<FleetTotals> {
  return client.fetchJson(
    { method: 'GET', path: `/fleets/${fleetId}/totals` },
    fleetTotalsResponseSchema
  );
}

export async function listUploaders(
  client: HttpClient,
  fleetId: string
): Promise<FleetUploader[]> {
  const { uploaders } = await client.fetchJson(
    { method: 'GET', path: `/fleets/${fleetId}/uploaders` },
    uploaderListResponseSchema
  );
  return uploaders;
}
