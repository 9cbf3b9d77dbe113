// Calls for the surveys that members upload to a fleet.
import {
  fleetSurveyListResponseSchema,
  uploadResponseSchema,
  type FleetSurvey,
  type UploadRequest,
} from '@wavetrail/shared';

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

export async function listFleetSurveys(
  client: HttpClient,
  fleetId: string
): Promise<FleetSurvey[]> {
  const { surveys } = await client.fetchJson(
    { method: 'GET', path: `/fleets/${fleetId}/surveys` },
    fleetSurveyListResponseSchema
  );
  return surveys;
}

export function deleteFleetSurvey(
  client: HttpClient,
  fleetId: string,
  { id, uploadedBy }: FleetSurvey
): Promise<void> {
  return client.sendRequest({
    method: 'DELETE',
    path: `/fleets/${fleetId}/surveys/${id}?uploadedBy=${uploadedBy.uid}`,
  });
}
