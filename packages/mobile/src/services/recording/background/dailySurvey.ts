// The survey that holds one local day of background readings. It is looked up
// for each reading, so deleting it only makes the next reading start another.
import { endOfDay, startOfDay } from 'date-fns';

import type { TimeRange } from '../../../models/timeRange';
import { createNumberedName, listSurveyNames } from '../../archive/surveyNames';
import { insertSurvey } from '../../database/surveys';
import type { Transaction } from '../../database/transaction';
import type { ServiceContext } from '../../ServiceContext';
import { createLocalSurvey } from '../createLocalSurvey';
import {
  countBackgroundReadings,
  extendSurveyPeriod,
  findBackgroundSurveyId,
} from '../recordingQueries';

/**
 * If the clock is set back by more than this, a second survey starts: new
 * readings would otherwise be interleaved with earlier ones.
 */
const MAX_CLOCK_CORRECTION_MS = 10_000;

function getLocalDay(timeMs: number): TimeRange {
  return [startOfDay(timeMs).getTime(), endOfDay(timeMs).getTime()];
}

/** Creates or extends the survey for a reading at `timeMs`. Returns its id. */
export async function upsertDailySurvey(
  context: ServiceContext,
  transaction: Transaction,
  timeMs: number
): Promise<string> {
  const surveyId = await findBackgroundSurveyId(
    transaction,
    getLocalDay(timeMs),
    timeMs + MAX_CLOCK_CORRECTION_MS
  );
  if (surveyId) {
    await extendSurveyPeriod(transaction, surveyId, timeMs);
    return surveyId;
  }
  const survey = createLocalSurvey(context, {
    signalType: 'background',
    startedAt: timeMs,
    intervalSec: context.settingsStore.getState().backgroundIntervalSec,
  });
  await insertSurvey(transaction, {
    ...survey,
    name: createNumberedName(survey.name, await listSurveyNames(transaction)),
    status: 'saved',
    endedAt: timeMs,
  });
  return survey.id;
}

export function countTodayReadings({
  database,
  platform,
}: ServiceContext): Promise<number> {
  const today = getLocalDay(platform.clock.getTimeMs());
  return countBackgroundReadings(database, today);
}
