// Readable file names that are valid on every file system and in a file URI.
import { format } from 'date-fns/format';

import type { Survey } from '../../models/survey';

/** At four bytes a character, a name stays under the usual 255-byte limit. */
const MAX_TITLE_LENGTH = 50;

/** Returns a name without an extension, such as `Harbour-walk-2026-06-15`. */
export function createBaseName(title: string, timeMs: number): string {
  const words = Array.from(title)
    .slice(0, MAX_TITLE_LENGTH)
    .join('')
    .match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu);
  return [...(words ?? ['Survey']), format(timeMs, 'yyyy-MM-dd')].join('-');
}

/** Returns one CSV file name per survey. No two differ only in case. */
export function createCsvFileNames(surveys: Survey[]): string[] {
  const occurrenceCounts = new Map<string, number>();
  return surveys.map(survey => {
    const baseName = createBaseName(survey.name, survey.startedAt);
    const occurrence = (occurrenceCounts.get(baseName.toLowerCase()) ?? 0) + 1;
    occurrenceCounts.set(baseName.toLowerCase(), occurrence);
    return occurrence === 1
      ? `${baseName}.csv`
      : `${baseName}_${occurrence}.csv`;
  });
}
