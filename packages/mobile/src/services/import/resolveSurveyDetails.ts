// Decides an imported survey's name, times and settings from the details that
// its file states and from the rows that the file really holds.
import { MAX_SURVEY_NAME_LENGTH, type SignalType } from '@wavetrail/shared';

import {
  sanitizeMultilineText,
  sanitizeText,
} from '../../helpers/sanitizeText';
import { isScanType } from '../../models/reading';
import {
  getRecordedSignalType,
  MAX_NOTE_LENGTH,
  type Survey,
} from '../../models/survey';
import type { TimeRange } from '../../models/timeRange';
import { SIGNAL_DEFINITIONS } from '../../signals/signalDefinitions';
import { createNumberedName } from '../archive/surveyNames';
import type { SurveyDetails } from '../surveyFile/manifest';

export const DEFAULT_SURVEY_NAME = 'Imported survey';

/** How much longer than one interval a survey plausibly runs after its last row. */
const END_TIME_TOLERANCE_MS = 30_000;

/** What was imported into one survey. */
export interface SurveyContent {
  signalType: SignalType;
  /** Used unless the details have a name. */
  fallbackName: string;
  rowCount: number;
  readingCount: number;
  /** Null for a survey without rows. */
  timeRange: TimeRange | null;
  estimatedIntervalSec: number;
}

export interface CountComparison {
  unit: 'reading' | 'row';
  exportedCount: number;
  /** Negative if the file holds more than was exported. */
  missingCount: number;
}

/** False for rows of a second signal type under the id that `details` describe. */
function hasStatedType(
  details: SurveyDetails,
  content: SurveyContent
): boolean {
  const statedType = details.signalType ?? content.signalType;
  return getRecordedSignalType(statedType) === content.signalType;
}

/** Returns null if the file does not state how much was exported. */
export function compareCounts(
  details: SurveyDetails,
  content: SurveyContent
): CountComparison | null {
  if (!hasStatedType(details, content)) {
    return null;
  }
  const { readingCount, rowCount } = details;
  const comparisons: CountComparison[] = [];
  if (readingCount !== null) {
    comparisons.push({
      unit: 'reading',
      exportedCount: readingCount,
      missingCount: readingCount - content.readingCount,
    });
  }
  if (rowCount !== null) {
    comparisons.push({
      unit: 'row',
      exportedCount: rowCount,
      missingCount: rowCount - content.rowCount,
    });
  }
  return (
    comparisons.find(({ missingCount }) => missingCount > 0) ??
    comparisons[0] ??
    null
  );
}

/** The stated times describe the exported rows, so an edited file loses them. */
function resolveTimeRange(
  details: SurveyDetails,
  content: SurveyContent,
  intervalSec: number
): TimeRange {
  const [firstMs, lastMs] = content.timeRange ?? [0, 0];
  const startedAt = details.startedAt ?? firstMs;
  const endedAt = Math.max(startedAt, details.endedAt ?? lastMs);
  const comparison = compareCounts(details, content);
  const hasExportedRows =
    comparison && comparison.missingCount >= 0
      ? comparison.missingCount === 0
      : Math.abs(endedAt - lastMs) <=
        intervalSec * 1000 + END_TIME_TOLERANCE_MS;
  return hasExportedRows || content.timeRange === null
    ? [startedAt, endedAt]
    : content.timeRange;
}

/** A target that is missing, or does not suit the signal type, is the default. */
function resolveTargets(
  details: SurveyDetails,
  content: SurveyContent
): Partial<Survey> {
  const { kind, defaultTarget } =
    SIGNAL_DEFINITIONS[content.signalType].targets;
  if (!hasStatedType(details, content)) {
    return { routeTarget: defaultTarget };
  }
  const { routeTarget, roomTargets, followedSource } = details;
  return {
    routeTarget: routeTarget?.kind === kind ? routeTarget : defaultTarget,
    roomTargets: (roomTargets ?? []).filter(({ target }) =>
      target ? target.kind === kind : defaultTarget === null
    ),
    followedSource: isScanType(content.signalType) ? followedSource : null,
  };
}

export function resolveSurveyDetails(
  details: SurveyDetails,
  content: SurveyContent
): Partial<Survey> {
  const statedType = hasStatedType(details, content)
    ? details.signalType
    : null;
  const intervalSec = details.intervalSec ?? content.estimatedIntervalSec;
  const [startedAt, endedAt] = resolveTimeRange(details, content, intervalSec);
  return {
    name:
      sanitizeText(
        details.name ?? content.fallbackName,
        MAX_SURVEY_NAME_LENGTH
      ) || DEFAULT_SURVEY_NAME,
    signalType: statedType ?? content.signalType,
    startedAt,
    endedAt,
    intervalSec,
    deviceModel:
      sanitizeText(details.deviceModel, MAX_SURVEY_NAME_LENGTH) || null,
    lightCalibrationFactor: details.lightCalibrationFactor,
    soundCalibrationOffsetDb: details.soundCalibrationOffsetDb,
    pauses: details.pauses,
    note: sanitizeMultilineText(details.note, MAX_NOTE_LENGTH),
    importNotes: details.importNotes ?? [],
    ...resolveTargets(details, content),
  };
}

function isOverlapping(first: Survey, second: Survey): boolean {
  return (
    first.startedAt <= (second.endedAt ?? second.startedAt) &&
    second.startedAt <= (first.endedAt ?? first.startedAt)
  );
}

/**
 * Numbers the name of `survey`, as in "Walk (2)", if one of `existingSurveys`
 * has that name, its type and an overlapping time.
 */
export function createDistinctName(
  survey: Survey,
  existingSurveys: Survey[]
): string {
  const usedNames = existingSurveys
    .filter(
      other =>
        other.signalType === survey.signalType && isOverlapping(other, survey)
    )
    .map(other => other.name);
  return createNumberedName(survey.name, usedNames);
}
