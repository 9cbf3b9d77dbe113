// Which surveys can be compared, and in which order.
import { sort } from 'd3-array';

import {
  MAX_COMPARED_COUNT,
  MIN_COMPARED_COUNT,
  type ComparedSeries,
  type SeriesSelector,
} from '../../models/comparison';
import { getRecordedSignalType, type Survey } from '../../models/survey';

export type ComparableSurvey = Pick<Survey, 'id' | 'signalType' | 'startedAt'>;

/** Returns a message for the user, or null if `surveys` can be compared. */
export function validateSelection(surveys: ComparableSurvey[]): string | null {
  if (
    surveys.length < MIN_COMPARED_COUNT ||
    surveys.length > MAX_COMPARED_COUNT
  ) {
    return 'Select two to four surveys to compare.';
  }
  const signalTypes = new Set(
    surveys.map(survey => getRecordedSignalType(survey.signalType))
  );
  return signalTypes.size > 1
    ? 'Select surveys of one signal type to compare.'
    : null;
}

/** The oldest survey becomes the baseline. */
export function createSelectors(surveys: ComparableSurvey[]): SeriesSelector[] {
  return sort(surveys, ({ startedAt }) => startedAt).map(({ id }) => ({
    surveyId: id,
  }));
}

export function getSelector({
  survey,
  simSlot,
}: ComparedSeries): SeriesSelector {
  return { surveyId: survey.id, simSlot };
}

/** Returns the SIMs of a series' survey that none of `allSeries` shows. */
export function listUnusedSims(
  { survey, sims }: ComparedSeries,
  allSeries: ComparedSeries[]
): ComparedSeries['sims'] {
  return sims.filter(({ simSlot }) =>
    allSeries.every(
      series => series.survey.id !== survey.id || series.simSlot !== simSlot
    )
  );
}
