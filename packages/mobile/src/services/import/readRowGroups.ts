// Streams a file as the groups of rows that its format reads together.
import type { CsvRow } from './csv/CsvRow';
import { readCsvRows } from './csv/readCsvRows';
import type { CsvFile } from './files/detectFormat';
import { createTextReader } from './files/textDecoding';

/** Bounds memory when every row has one key. A scan has up to 300 rows. */
const MAX_GROUP_ROW_COUNT = 1000;

/** Calls `onGroups` once for each chunk. A chunk boundary splits no group. */
export async function readRowGroups(
  { source, header, format }: CsvFile,
  onBytesRead: (byteCount: number) => void,
  onGroups: (rowGroups: CsvRow[][]) => Promise<void>
): Promise<void> {
  const { decimalColumns, getGroupKey } = format;
  const readText = createTextReader(source, onBytesRead);
  const rowGroups: CsvRow[][] = [];
  await readCsvRows(header, decimalColumns, readText, rows => {
    for (const row of rows) {
      const lastGroup = rowGroups.at(-1);
      if (
        getGroupKey &&
        lastGroup &&
        lastGroup.length < MAX_GROUP_ROW_COUNT &&
        getGroupKey(lastGroup[0]) === getGroupKey(row)
      ) {
        lastGroup.push(row);
      } else {
        rowGroups.push([row]);
      }
    }
    // The last group may continue in the next chunk.
    return onGroups(rowGroups.splice(0, rowGroups.length - 1));
  });
  await onGroups(rowGroups);
}
