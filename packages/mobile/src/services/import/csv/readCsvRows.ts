// Splits streamed CSV text into rows that know their line numbers.
import Papa from 'papaparse';

import { UserFacingError } from '../../../helpers/errors';
import { stripByteOrderMark, type TextReader } from '../files/textDecoding';
import type { CsvHeader } from './CsvHeader';
import { CsvRow } from './CsvRow';
import { findDecimalSeparator, type DecimalSeparator } from './numberParsing';

/** A survey's first row lists its pauses and rooms. Others have 250 characters. */
const MAX_ROW_LENGTH = 256_000;

interface RawRow {
  fields: string[];
  /** The row as it stands in the file, with its line ending. */
  text: string;
  hasQuoteError: boolean;
}

function splitRows(text: string, { delimiter, newline }: CsvHeader): RawRow[] {
  const rawRows: RawRow[] = [];
  let startIndex = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline,
    step: ({ data: fields, errors, meta }) => {
      const rowText = text.slice(startIndex, meta.cursor);
      if (rowText.endsWith('\r\n') && !rowText.endsWith('"\r\n')) {
        fields[fields.length - 1] = fields[fields.length - 1].replace(
          /\r\r?$/,
          ''
        );
      }
      rawRows.push({ fields, text: rowText, hasQuoteError: errors.length > 0 });
      startIndex = meta.cursor;
    },
  });
  return rawRows;
}

/** An unclosed quotation mark joins all later rows, so the file is rejected. */
function assertRowBoundary(
  rawRow: RawRow,
  { fileName }: CsvHeader,
  lineNumber: number
): void {
  if (rawRow.hasQuoteError) {
    throw new UserFacingError(
      `Line ${lineNumber} of ${fileName} has a quotation mark (") that is not closed properly. Correct that line and import the file again.`
    );
  }
  if (rawRow.text.length > MAX_ROW_LENGTH) {
    throw new UserFacingError(
      `Line ${lineNumber} of ${fileName} is too long to be a reading. Remove that line and import the file again.`
    );
  }
}

/**
 * Passes the rows below `header` that have data to `onRows`, one chunk of text
 * at a time. `decimalColumns` show the decimal separator.
 */
export async function readCsvRows(
  header: CsvHeader,
  decimalColumns: readonly string[],
  readText: TextReader,
  onRows: (rows: CsvRow[]) => Promise<void>
): Promise<void> {
  const decimalIndexes = decimalColumns
    .map(column => header.findColumnIndex(column))
    .filter(index => index !== -1);
  let lineNumber = header.lineNumber + 1;
  let decimalSeparator: DecimalSeparator | null = null;

  function createRow(rawRow: RawRow): CsvRow {
    assertRowBoundary(rawRow, header, lineNumber);
    const { fields, text } = rawRow;
    decimalSeparator =
      findDecimalSeparator(decimalIndexes.map(index => fields[index])) ??
      decimalSeparator;
    const row = new CsvRow(
      header,
      fields,
      lineNumber,
      text.endsWith(header.newline),
      decimalSeparator
    );
    lineNumber += text.split(header.newline).length - 1;
    return row;
  }

  function emitRows(rawRows: RawRow[]): Promise<void> {
    return onRows(rawRows.map(createRow).filter(row => row.hasData()));
  }

  const firstText = (await readText()) ?? '';
  // The last row of a chunk may be incomplete, so it is parsed again with the next.
  let lastRow: RawRow | undefined;
  let text: string | null = firstText.slice(header.endIndex);
  while (text !== null) {
    // Papa Parse would drop a byte order mark without counting it in `cursor`.
    const rawRows = splitRows(
      stripByteOrderMark((lastRow?.text ?? '') + text),
      header
    );
    lastRow = rawRows.pop();
    await emitRows(rawRows);
    if (lastRow && lastRow.text.length > MAX_ROW_LENGTH) {
      assertRowBoundary(lastRow, header, lineNumber);
    }
    text = await readText();
  }
  if (lastRow?.text) {
    await emitRows([lastRow]);
  }
}
