// Calls for the surveys that members upload to a fleet.
import {
  fleetSurveyListResponseSchema,
  uploadResponseSchema,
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

/** Idempotent: it also succeeds if the fleet has no such upload. */
export async function deleteFleetSurvey(
  client: HttpClient,
  fleetId: string,
  surveyId: string,
  uploaderId: string
): Promise<void> {
  try {
    await client.sendRequest({
      method: 'DELETE',
      path: `/fleets/${fleetId}/surveys/${surveyId}?uploadedBy=${uploaderId}`,
    });
  } catch (error) {
    if (!hasErrorCode(error, 'notFound')) {
      throw error;
    }
  }
}
