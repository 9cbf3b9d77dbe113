// Withdraws excluded readings from orphaned uploads, whose survey the phone no
// longer has and so cannot upload again.
import { DAY_DURATION_MS, getReadingIdSuffix } from '@wavetrail/shared';

import type { Reading } from '../../models/reading';
import { listFleetSurveys, withdrawReadings } from '../api/fleetUploadApi';
import type { HttpClient } from '../api/HttpClient';
import { findSurvey } from '../database/surveys';
import type { ServiceContext } from '../ServiceContext';
import type { QueuedUpload } from './queuedUploads';

/** A snapshot has the `startedAt` of its survey, unless either was trimmed. */
const MAX_START_DIFFERENCE_MS = DAY_DURATION_MS;

/** `excludedReadings` are readings of the survey of `upload`. */
export async function withdrawFromOrphanedUploads(
  { database }: ServiceContext,
  client: HttpClient,
  { fleetId, userId, signalType, startedAt }: QueuedUpload,
  excludedReadings: Reading[]
): Promise<void> {
  const readingIdSuffixes = excludedReadings.map(getReadingIdSuffix);
  const ownUploads = await listFleetSurveys(client, fleetId, userId);
  const candidates = ownUploads.filter(
    other =>
      other.signalType === signalType &&
      Math.abs(Date.parse(other.startedAt) - startedAt) <=
        MAX_START_DIFFERENCE_MS
  );
  for (const { id } of candidates) {
    const survey = await findSurvey(database, id);
    if (survey === null || survey.status === 'deleting') {
      await withdrawReadings(client, fleetId, id, { readingIdSuffixes });
    }
  }
}
