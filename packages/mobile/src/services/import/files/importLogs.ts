// Groups the files of an import into logs. A log is one file, unless its format
// spreads it over several.
import { assertWithinLimit } from '../../surveyFile/limits';
import { assertNotCancelled } from '../../surveyFile/transfer';
import { createRowReader } from '../csv/readCsvRows';
import type { ImportFormat } from '../ImportFormat';
import type { CsvFile } from './detectFormat';
import type { ImportFile } from './openImportFile';

export interface ImportLog {
  format: ImportFormat;
  csvFiles: CsvFile[];
  /** The picked file that holds the first of `csvFiles`. */
  importFile: ImportFile;
}

/** Returns null if `csvFile` is a log by itself. */
async function readLogId(csvFile: CsvFile): Promise<string | null> {
  const { fileMerging } = csvFile.format;
  if (!fileMerging) {
    return null;
  }
  const readRows = createRowReader(csvFile);
  let rows = await readRows();
  while (rows?.length === 0) {
    rows = await readRows();
  }
  return rows?.[0].getToken(fileMerging.logIdColumn) || null;
}

export async function listImportLogs(
  importFiles: ImportFile[],
  signal: AbortSignal
): Promise<ImportLog[]> {
  const logs: (ImportLog & { logId: string | null })[] = [];
  for (const importFile of importFiles) {
    for (const csvFile of importFile.csvFiles) {
      const { format } = csvFile;
      const logId = await readLogId(csvFile);
      const log =
        logId &&
        logs.find(other => other.logId === logId && other.format === format);
      if (log) {
        log.csvFiles.push(csvFile);
        assertWithinLimit('logFileCount', log.csvFiles.length);
      } else {
        logs.push({ format, csvFiles: [csvFile], importFile, logId });
      }
      assertNotCancelled(signal);
    }
  }
  return logs;
}
