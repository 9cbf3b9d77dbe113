// Reads the names in a row of a Wavetrail file, undoing the export's escaping.
import type { CsvColumn } from '../../../surveyFile/columns';
import { unescapeText } from '../../../surveyFile/textEscaping';
import type { CsvRow } from '../../csv/CsvRow';

export type WavetrailRow = CsvRow<CsvColumn>;

/** Spaces around a name are part of it, unless the keywords have them too. */
function hasPadding(row: WavetrailRow): boolean {
  return (
    row.getField('type').includes(' ') || row.getField('unit').includes(' ')
  );
}

/** Returns a name exactly as it was before export, or null if it is missing. */
export function parseText(row: WavetrailRow, column: CsvColumn): string | null {
  const field = row.getField(column);
  const trimmedField = field.trim();
  if (trimmedField === '') {
    return null;
  }
  const isPadded = trimmedField !== field && hasPadding(row);
  return unescapeText(isPadded ? trimmedField : field);
}
