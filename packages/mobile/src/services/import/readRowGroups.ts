// Streams a log as the groups of rows that its format reads together.
import { yieldToEventLoop } from '../../helpers/eventLoop';
import type { CsvRow } from './csv/CsvRow';
import { mergeRowReaders } from './csv/mergeRowReaders';
import { createRowReader } from './csv/readCsvRows';
import { RowGrouper } from './csv/RowGrouper';
import type { ImportLog } from './files/importLogs';

const MAX_GROUP_COUNT_PER_TASK = 100;

/** Calls `onGroups` once for each chunk. A chunk boundary splits no group. */
export async function readRowGroups(
  { format: { fileMerging, getGroupKey }, csvFiles }: ImportLog,
  onBytesRead: (byteCount: number) => void,
  onGroups: (rowGroups: CsvRow[][]) => Promise<void>
): Promise<void> {
  const readers = csvFiles.map(file => createRowReader(file, onBytesRead));
  const readRows = fileMerging
    ? mergeRowReaders(readers, fileMerging.sequenceColumn)
    : readers[0];
  const grouper = getGroupKey && new RowGrouper(getGroupKey);
  for (let rows = await readRows(); rows; rows = await readRows()) {
    await onGroups(grouper ? grouper.addRows(rows) : rows.map(row => [row]));
  }
  const remainingGroups = grouper?.flushGroups() ?? [];
  while (remainingGroups.length > MAX_GROUP_COUNT_PER_TASK) {
    await onGroups(remainingGroups.splice(0, MAX_GROUP_COUNT_PER_TASK));
    await yieldToEventLoop();
  }
  await onGroups(remainingGroups);
}
