// Filters the archive's surveys and groups them by local day.
import { groups } from 'd3-array';
import { endOfDay, startOfDay } from 'date-fns';

import { getRecordedSignalType, type SurveyType } from '../../models/survey';
import type { ListedSurvey } from '../../models/surveyPreview';

/** A null field matches everything. A date stands for its whole local day. */
export interface ArchiveFilter {
  surveyType: SurveyType | null;
  firstDate: Date | null;
  lastDate: Date | null;
}

export const EMPTY_ARCHIVE_FILTER: ArchiveFilter = {
  surveyType: null,
  firstDate: null,
  lastDate: null,
};

interface DaySection {
  dayStartMs: number;
  data: ListedSurvey[];
}

/** A survey belongs to the day on which it started. */
export function filterSurveys(
  surveys: ListedSurvey[],
  { surveyType, firstDate, lastDate }: ArchiveFilter
): ListedSurvey[] {
  const minTimeMs = firstDate ? startOfDay(firstDate).getTime() : -Infinity;
  const maxTimeMs = lastDate ? endOfDay(lastDate).getTime() : Infinity;
  return surveys.filter(
    ({ signalType, startedAt }) =>
      [null, signalType, getRecordedSignalType(signalType)].includes(
        surveyType
      ) &&
      startedAt >= minTimeMs &&
      startedAt <= maxTimeMs
  );
}

export function groupSurveysByDay(surveys: ListedSurvey[]): DaySection[] {
  return groups(surveys, survey => startOfDay(survey.startedAt).getTime()).map(
    ([dayStartMs, data]) => ({ dayStartMs, data })
  );
}
