// What the recorder holds for the survey in progress.
import { isInRange, type SignalType } from '@wavetrail/shared';

import { UserFacingError } from '../../../helpers/errors';
import type { PlannedPoint } from '../../../models/floorPlan';
import type { Survey } from '../../../models/survey';
import type { TimeRange } from '../../../models/timeRange';
import { SURVEY_INTERVAL_RANGE_SEC } from '../../../stores/settingsStore';
import { createNumberedName, listSurveyNames } from '../../archive/surveyNames';
import { insertSurvey } from '../../database/surveys';
import type { ServiceContext } from '../../ServiceContext';
import { createLocalSurvey } from '../createLocalSurvey';
import { TimeBase } from '../TimeBase';
import { SimTraces } from './SimTraces';

export interface SurveySession {
  readonly survey: Survey;
  readonly signalType: SignalType;
  readonly timeBase: TimeBase;
  readonly traces: SimTraces;
  /** The array in `survey.pauses`. A pause joins it as it ends. */
  readonly pauses: TimeRange[];
  /** Null unless the user has paused. */
  pausedAt: number | null;
  /** The time recorded up to the last pause. */
  recordedMs: number;
  lastSnapshot: { surveyId: string; savedAt: number } | null;
}

export interface SurveyOptions extends Partial<
  Pick<Survey, 'floorPlan' | 'routeTarget' | 'roomTargets' | 'followedSource'>
> {
  /** Defaults to the signal type with the date and time. */
  name?: string;
  /** Indoors: the positions to lead the user through. */
  plannedPoints?: PlannedPoint[];
}

function validateInterval(intervalSec: number): void {
  const range = SURVEY_INTERVAL_RANGE_SEC;
  if (!Number.isInteger(intervalSec) || !isInRange(intervalSec, range)) {
    throw new UserFacingError(
      `Choose an interval from ${range.min} to ${range.max} seconds.`
    );
  }
}

/** Stores a new survey, and keeps its interval as the next one's default. */
export async function openSession(
  context: ServiceContext,
  signalType: SignalType,
  intervalSec: number,
  { name, ...fields }: Omit<SurveyOptions, 'plannedPoints'>
): Promise<SurveySession> {
  validateInterval(intervalSec);
  context.settingsStore.setState({ surveyIntervalSec: intervalSec });
  const timeBase = new TimeBase(context.platform.clock);
  const defaults = createLocalSurvey(context, {
    signalType,
    intervalSec,
    startedAt: timeBase.getTimeMs(),
  });
  const pauses: TimeRange[] = [];
  const survey: Survey = {
    ...defaults,
    ...fields,
    name:
      name ??
      createNumberedName(
        defaults.name,
        await listSurveyNames(context.database)
      ),
    pauses,
  };
  await context.database.runTransaction(transaction =>
    insertSurvey(transaction, survey)
  );
  return {
    survey,
    signalType,
    timeBase,
    traces: new SimTraces(survey),
    pauses,
    pausedAt: null,
    recordedMs: 0,
    lastSnapshot: null,
  };
}

export function endPause(session: SurveySession): void {
  if (session.pausedAt !== null) {
    session.pauses.push([session.pausedAt, session.timeBase.getTimeMs()]);
    session.pausedAt = null;
  }
}
