// Gives surveys names that can be told apart.
import { MAX_SURVEY_NAME_LENGTH } from '@wavetrail/shared';
import { format } from 'date-fns';

import { formatDate } from '../../helpers/formatTime';
import { sanitizeText } from '../../helpers/sanitizeText';
import type { Survey } from '../../models/survey';
import type { SqlConnection } from '../../platform/Storage';
import { getSurveyTypeLabel } from '../../signals/signalDefinitions';

/** Returns a name such as "Cellular, 8 Jan 14:05". */
export function getDefaultName({
  signalType,
  startedAt,
}: Pick<Survey, 'signalType' | 'startedAt'>): string {
  return signalType === 'background'
    ? `Background log, ${formatDate(startedAt)}`
    : `${getSurveyTypeLabel(signalType)}, ${format(startedAt, 'd MMM HH:mm')}`;
}

/** Shortens `name` if the result would be too long for an upload. */
function appendSuffix(name: string, suffix: string): string {
  return sanitizeText(name, MAX_SURVEY_NAME_LENGTH - suffix.length) + suffix;
}

/** Returns `name`, or else the first of "name (2)", "name (3)" that is unused. */
export function createNumberedName(name: string, usedNames: string[]): string {
  let numberedName = name;
  for (let number = 2; usedNames.includes(numberedName); number += 1) {
    numberedName = appendSuffix(name, ` (${number})`);
  }
  return numberedName;
}

/** Returns the first of "name (snapshot 1)", "name (snapshot 2)" that is unused. */
export function createSnapshotName(name: string, usedNames: string[]): string {
  for (let number = 1; ; number += 1) {
    const snapshotName = appendSuffix(name, ` (snapshot ${number})`);
    if (!usedNames.includes(snapshotName)) {
      return snapshotName;
    }
  }
}

export async function listSurveyNames(
  connection: SqlConnection
): Promise<string[]> {
  const rows = await connection.execute<{ name: string }>(
    `SELECT name FROM surveys WHERE status <> 'deleting'`
  );
  return rows.map(row => row.name);
}
