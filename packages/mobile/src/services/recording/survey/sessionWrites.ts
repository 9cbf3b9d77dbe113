// Writes the status, a snapshot or the end of the survey in progress.
import { UserFacingError } from '../../../helpers/errors';
import { updateSurvey } from '../../database/surveys';
import type { RecordingContext } from '../RecordingContext';
import {
  findLastMeasurementTime,
  insertSnapshot,
  markSurveySaved,
} from './surveyCompletion';
import { endPause, type SurveySession } from './SurveySession';

/** A second snapshot within this time is a double tap. */
const SNAPSHOT_DEBOUNCE_MS = 1000;

async function isSessionEmpty(
  { database }: RecordingContext,
  { survey }: SurveySession
): Promise<boolean> {
  return (await findLastMeasurementTime(database, survey.id)) === null;
}

/** A failure loses nothing, because recovery treats both statuses alike. */
export function storeSessionStatus(
  { database }: RecordingContext,
  { survey, pauses }: SurveySession,
  status: 'recording' | 'paused'
): Promise<void> {
  return database
    .runTransaction(transaction =>
      updateSurvey(transaction, survey.id, { status, pauses })
    )
    .catch(() => undefined);
}

/** Resolves to the id of the snapshot. */
export async function saveSessionSnapshot(
  context: RecordingContext,
  session: SurveySession | null
): Promise<string> {
  if (!session || (await isSessionEmpty(context, session))) {
    throw new UserFacingError(
      'There’s nothing to save yet. Wait for a reading or mark a spot.'
    );
  }
  const { survey, timeBase, lastSnapshot } = session;
  const timeMs = timeBase.getTimeMs();
  if (lastSnapshot && timeMs - lastSnapshot.savedAt < SNAPSHOT_DEBOUNCE_MS) {
    return lastSnapshot.surveyId;
  }
  const surveyId = await insertSnapshot(context, survey, timeMs);
  session.lastSnapshot = { surveyId, savedAt: timeBase.getTimeMs() };
  return surveyId;
}

/** Resolves to the survey's id, or to null if it held no data and was deleted. */
export async function saveSession(
  context: RecordingContext,
  session: SurveySession
): Promise<string | null> {
  endPause(session);
  const { survey, timeBase, pauses } = session;
  if (await isSessionEmpty(context, session)) {
    await context.surveyArchive.deleteSurveys([survey.id]);
    return null;
  }
  await markSurveySaved(context, survey.id, {
    endedAt: timeBase.getTimeMs(),
    pauses,
  });
  return survey.id;
}
