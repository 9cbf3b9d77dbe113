// Recognises the format of a file by its header row.
import { UserFacingError } from '../../../helpers/errors';
import { listHeaderCandidates, type CsvHeader } from '../csv/CsvHeader';
import type { ImportFormat } from '../ImportFormat';
import type { ByteSource } from './ByteSource';
import { readLeadingText } from './textDecoding';

export interface CsvFile {
  source: ByteSource;
  header: CsvHeader;
  format: ImportFormat;
}

function assertRequiredColumns(header: CsvHeader, format: ImportFormat): void {
  const missingColumns = format.requiredColumns.filter(
    column => !header.hasColumn(column)
  );
  if (missingColumns.length > 0) {
    const noun = missingColumns.length === 1 ? 'column' : 'columns';
    throw new UserFacingError(
      `${header.fileName} is missing the ${noun} ${missingColumns.join(', ')}. Check its header row and import it again.`
    );
  }
}

/** Returns null if none of `formats` matches one of the first lines of `source`. */
export async function detectFormat(
  source: ByteSource,
  formats: ImportFormat[]
): Promise<CsvFile | null> {
  const text = await readLeadingText(source);
  for (const header of listHeaderCandidates(source.name, text)) {
    const format = formats.find(candidate => candidate.matchesHeader(header));
    if (format) {
      assertRequiredColumns(header, format);
      return { source, header, format };
    }
  }
  return null;
}
