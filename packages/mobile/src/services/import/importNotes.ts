// The sentences of an import's result about whole files and surveys. Each
// function returns one, however many surveys there are, or null if none applies.
import { sum } from 'd3-array';

import { formatCount, formatNumber } from '../../helpers/formatNumber';
import { formatList } from '../../helpers/formatText';
import { sanitizeText } from '../../helpers/sanitizeText';
import type { SkippedRowGroup } from './ImportResult';
import type { DuplicateCounts } from './ReadingWriter';
import type { CompletedDraft } from './SurveyDraft';

export const OWN_APP_NAME = 'Wavetrail';

const MAX_LISTED_REASON_COUNT = 3;
const MAX_STORED_NOTE_COUNT = 10;
const MAX_STORED_NOTE_LENGTH = 500;

export function describeExistingReadings(
  drafts: CompletedDraft[],
  { existingReadingCount, editedReadingCount }: DuplicateCounts
): string | null {
  if (existingReadingCount === 0) {
    return null;
  }
  const readingCount = sum(drafts, ({ survey }) => survey.readingCount);
  const subject =
    existingReadingCount === readingCount
      ? 'every reading in this file'
      : `${formatNumber(existingReadingCount)} of these ${formatCount(readingCount, 'reading')}`;
  const note = `This phone already had ${subject}. The heatmap counts each reading once.`;
  return editedReadingCount === 0
    ? note
    : `${note} Where the file differs (${formatCount(editedReadingCount, 'reading')}), the heatmap keeps the earlier values until you delete the earlier survey.`;
}

export function describeNumberedNames(drafts: CompletedDraft[]): string | null {
  const copies = drafts.filter(draft => draft.survey.name !== draft.nameInFile);
  if (copies.length === 0) {
    return null;
  }
  const [{ survey, nameInFile }] = copies;
  return copies.length === 1
    ? `Your Archive already has “${nameInFile}” from that time, so this one is named “${survey.name}”.`
    : `Your Archive already has ${formatCount(copies.length, 'survey')} with these names and times, so the new ones are numbered, as in “${survey.name}”.`;
}

/** `missingSurveyNames` are in a manifest, but have no imported row. */
export function describeMissingData(
  drafts: CompletedDraft[],
  missingSurveyNames: string[]
): string | null {
  const missingRows = drafts.flatMap(({ survey, countComparison: counts }) =>
    counts && counts.missingCount > 0
      ? `${formatNumber(counts.missingCount)} of ${formatCount(counts.exportedCount, counts.unit)} in “${survey.name}”`
      : []
  );
  const missingParts = missingSurveyNames
    .map(name => `the survey “${name}”`)
    .concat(missingRows);
  return missingParts.length === 0
    ? null
    : `Part of the export is missing: ${formatList(missingParts)}. If you did not remove it, import the original file.`;
}

export function describeIgnoredFiles(fileNames: string[]): string | null {
  if (fileNames.length === 0) {
    return null;
  }
  return fileNames.length === 1
    ? `${fileNames[0]} was ignored, because it is not a survey file.`
    : `${formatList(fileNames)} were ignored, because they are not survey files.`;
}

export function describeMissingPositions(fileNames: string[]): string | null {
  if (fileNames.length === 0) {
    return null;
  }
  const [verb, pronoun] =
    fileNames.length === 1 ? ['has', 'it'] : ['have', 'them'];
  return `${formatList(fileNames)} ${verb} no GPS positions, so nothing in ${pronoun} can be mapped. Choose a log that was recorded with location on.`;
}

export function describeRepeatedRows(rowCount: number): string | null {
  return rowCount === 0
    ? null
    : `The file repeats ${formatCount(rowCount, 'row')} exactly. Each reading was imported once.`;
}

/** A skipped row may name no survey, so it is counted for its whole file. */
function describeSkippedRows(groups: SkippedRowGroup[]): string | null {
  if (groups.length === 0) {
    return null;
  }
  const rowCount = sum(groups, group => group.rowCount);
  const reasons = groups
    .slice(0, MAX_LISTED_REASON_COUNT)
    .map(group =>
      groups.length === 1
        ? `${group.reason}.`
        : `${group.reason} (${formatNumber(group.rowCount)}).`
    );
  return `Import skipped ${formatCount(rowCount, 'row')} of this survey’s file. ${reasons.join(' ')}`;
}

/** Returns the notes that a survey keeps, after those of its earlier imports. */
export function listStoredNotes(
  { survey, countComparison: counts }: CompletedDraft,
  skippedRowGroups: SkippedRowGroup[],
  assumptions: string[]
): string[] {
  const missingNote =
    counts && counts.missingCount > 0
      ? `The import lacked ${formatNumber(counts.missingCount)} of the ${formatCount(counts.exportedCount, counts.unit)} exported.`
      : null;
  return [
    ...survey.importNotes,
    ...assumptions,
    describeSkippedRows(skippedRowGroups),
    missingNote,
  ]
    .map(note => sanitizeText(note, MAX_STORED_NOTE_LENGTH))
    .filter(note => note !== '')
    .slice(-MAX_STORED_NOTE_COUNT);
}
