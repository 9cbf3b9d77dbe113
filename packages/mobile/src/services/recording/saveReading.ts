// Commits one recorded reading, for surveys and background logging alike.
import { v7 as createUuid } from 'uuid';

import type { Measurement, Position, Reading } from '../../models/reading';
import { insertReadings } from '../archive/readingWrites';
import type { Transaction } from '../database/transaction';
import type { ServiceContext } from '../ServiceContext';
import { enqueueCommunityReading } from './recordingQueries';

/**
 * `resolveSurveyId` runs in the reading's transaction, so the survey that it
 * finds or creates cannot be deleted before the reading is added.
 */
export async function saveReading(
  { database, events, settingsStore }: ServiceContext,
  measurement: Measurement,
  position: Position,
  resolveSurveyId: (transaction: Transaction) => string | Promise<string>
): Promise<Reading> {
  // UUIDv7 ids are ordered by time, so new ones share a page of the index.
  const reading: Reading = { id: createUuid(), ...measurement, ...position };
  await database.runTransaction(async transaction => {
    const surveyId = await resolveSurveyId(transaction);
    const [readingKey] = await insertReadings(transaction, surveyId, [reading]);
    if (
      reading.type === 'cellular' &&
      settingsStore.getState().isCommunityContributionEnabled
    ) {
      await enqueueCommunityReading(transaction, readingKey);
    }
  });
  events.emit('readingSaved', reading);
  return reading;
}
