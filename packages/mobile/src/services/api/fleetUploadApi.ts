// Calls for the surveys that members upload to a fleet.
import {
  accountUploadListResponseSchema,
  fleetSurveyListResponseSchema,
  uploadResponseSchema,
  type AccountUpload,
  type FleetSurvey,
  type UploadRequest,
} from '@wavetrail/shared';

import { hasErrorCode } from './ApiError';
import type { HttpClient } from './HttpClient';

/** Idempotent: the server adds only the readings that the fleet lacks. */
export async function uploadReadings(
  client: HttpClient,
  fleetId: string,
  body: UploadRequest
): Promise<void> {
  await client.fetchJson(
    { method: 'POST', path: `/fleets/${fleetId}/readings`, body },
    uploadResponseSchema
  );
}

/** Lists the uploads of `uploaderId`, or of every member. */
export async function listFleetSurveys(
  client: HttpClient,
  fleetId: string,
  uploaderId?: string
): Promise<FleetSurvey[]> {
  const query = uploaderId ? `?uploadedBy=${uploaderId}` : '';
  const { surveys } = await client.fetchJson(
    { method: 'GET', path: `/fleets/${fleetId}/surveys${query}` },
    fleetSurveyListResponseSchema
  );
  return surveys;
}

/** Lists the user's uploads in their present and former fleets. */
export async function listAccountUploads(
  client: HttpClient
): Promise<AccountUpload[]> {
  const { uploads } = await client.fetchJson(
    { method: 'GET', path: '/account/uploads' },
    accountUploadListResponseSchema
  );
  return uploads;
}

/** Idempotent: it also succeeds if the fleet has no such upload. */
async function sendWithdrawal(client: HttpClient, path: string): Promise<void> {
  try {
    await client.sendRequest({ method: 'DELETE', path });
  } catch (error) {
    if (!hasErrorCode(error, 'notFound')) {
      throw error;
    }
  }
}

export function deleteFleetSurvey(
  client: HttpClient,
  fleetId: string,
  surveyId: string,
  uploaderId: string
): Promise<void> {
  return sendWithdrawal(
    client,
    `/fleets/${fleetId}/surveys/${surveyId}?uploadedBy=${uploaderId}`
  );
}

/** Deletes the user's upload of `surveyId`, or all. It needs no membership. */
export function deleteAccountUploads(
  client: HttpClient,
  fleetId: string,
  surveyId?: string
): Promise<void> {
  const fleetPath = `/account/uploads/${fleetId}`;
  return sendWithdrawal(
    client,
    surveyId ? `${fleetPath}/${surveyId}` : fleetPath
  );
}
