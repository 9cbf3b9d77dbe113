// Merges the rows of several files by a sequence number, with one chunk of each
// file in memory.
import { bisector, least, sort } from 'd3-array';

import type { CsvRow } from './CsvRow';
import type { RowReader } from './readCsvRows';

interface MergeInput {
  readRows: RowReader;
  rows: CsvRow[];
}

/** Leaves `input.rows` empty only at the end of the file. */
async function fillBuffer(input: MergeInput): Promise<void> {
  while (input.rows.length === 0) {
    const rows = await input.readRows();
    if (rows === null) {
      return;
    }
    input.rows = rows;
  }
}

/** Returns every row once. They are in order if those of each file are. */
export function mergeRowReaders(
  readers: RowReader[],
  sequenceColumn: string
): RowReader {
  const getSequenceNumber = (row: CsvRow): number =>
    parseInt(row.getToken(sequenceColumn), 10) || 0;
  const getLastNumber = ({ rows }: MergeInput): number =>
    getSequenceNumber(rows[rows.length - 1]);
  const { right: countRowsUpTo } = bisector(getSequenceNumber);
  let inputs = readers.map((readRows): MergeInput => ({ readRows, rows: [] }));
  return async () => {
    for (const input of inputs) {
      await fillBuffer(input);
    }
    inputs = inputs.filter(({ rows }) => rows.length > 0);
    const earliestInput = least(inputs, getLastNumber);
    if (!earliestInput) {
      return null;
    }
    // No unread row of any file has a lower number.
    const maxNumber = getLastNumber(earliestInput);
    const mergedRows = inputs.flatMap(({ rows }) =>
      rows.splice(
        0,
        rows === earliestInput.rows
          ? rows.length
          : countRowsUpTo(rows, maxNumber)
      )
    );
    return sort(mergedRows, getSequenceNumber);
  };
}
