// Calls for the surveys that members upload to a fleet.
import {
  accountUploadListResponseSchema,
  fleetSurveyListResponseSchema,
  uploadResponseSchema,
  type AccountUpload,
  type FleetSurvey,
  type ReadingWithdrawalRequest,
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

/** Makes a withdrawal idempotent: it succeeds if the fleet has no such upload. */
function ignoreMissingUpload(error: unknown): void {
  if (!hasErrorCode(error, 'notFound')) {
    throw error;
  }
}

/** Withdraws readings from the user's upload of `surveyId`. */
export function withdrawReadings(
  client: HttpClient,
  fleetId: string,
  surveyId: string,
  body: ReadingWithdrawalRequest
): Promise<void> {
  const path = `/fleets/${fleetId}/surveys/${surveyId}/withdrawals`;
  return client
    .sendRequest({ method: 'POST', path, body })
    .catch(ignoreMissingUpload);
}

export function deleteFleetSurvey(
  client: HttpClient,
  fleetId: string,
  surveyId: string,
  uploaderId: string
): Promise<void> {
  const path = `/fleets/${fleetId}/surveys/${surveyId}?uploadedBy=${uploaderId}`;
  return client
    .sendRequest({ method: 'DELETE', path })
    .catch(ignoreMissingUpload);
}

/** Deletes the user's upload of `surveyId`, or all. It needs no membership. */
export function deleteAccountUploads(
  client: HttpClient,
  fleetId: string,
  surveyId?: string
): Promise<void> {
  const fleetPath = `/account/uploads/${fleetId}`;
  const path = surveyId ? `${fleetPath}/${surveyId}` : fleetPath;
  return client
    .sendRequest({ method: 'DELETE', path })
    .catch(ignoreMissingUpload);
}
