// Splits streamed CSV text into rows that know their line numbers.
import Papa from 'papaparse';

import { UserFacingError } from '../../../helpers/errors';
import { CHUNK_SIZE_BYTES } from '../files/ByteSource';
import type { CsvFile } from '../files/detectFormat';
import { createTextReader, stripByteOrderMark } from '../files/textDecoding';
import type { CsvHeader } from './CsvHeader';
import { CsvRow } from './CsvRow';
import { findDecimalSeparator, type DecimalSeparator } from './numberParsing';

/** A survey's first row lists its pauses and rooms. Others have 250 characters. */
const MAX_ROW_LENGTH = 256_000;

/** A task's duration depends on its row count, which this keeps near 100. */
const CHUNK_BYTES_PER_COLUMN = 640;

/** Resolves to the rows of the next chunk, which can be none, or to null at the end. */
export type RowReader = () => Promise<CsvRow[] | null>;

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

/** Reads the rows below the header that have data. */
export function createRowReader(
  { source, header, format }: CsvFile,
  onBytesRead?: (byteCount: number) => void
): RowReader {
  const { decimalColumns, allowsInvalidText } = format;
  const readText = createTextReader(source, {
    onBytesRead,
    allowsInvalidText,
    chunkSizeBytes: Math.min(
      CHUNK_SIZE_BYTES,
      header.columnCount * CHUNK_BYTES_PER_COLUMN
    ),
  });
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

  function createRows(rawRows: RawRow[]): CsvRow[] {
    return rawRows.map(createRow).filter(row => row.hasData());
  }

  let startIndex = header.endIndex;
  // The last row of a chunk may be incomplete, so it is parsed again with the next.
  let lastRow: RawRow | undefined;
  let isAtEnd = false;
  return async () => {
    if (isAtEnd) {
      return null;
    }
    const text = await readText();
    if (text === null) {
      isAtEnd = true;
      return createRows(lastRow?.text ? [lastRow] : []);
    }
    // Papa Parse would drop a byte order mark without counting it in `cursor`.
    const rawRows = splitRows(
      stripByteOrderMark((lastRow?.text ?? '') + text.slice(startIndex)),
      header
    );
    // The header can end in a later chunk.
    startIndex = Math.max(0, startIndex - text.length);
    lastRow = rawRows.pop();
    const rows = createRows(rawRows);
    if (lastRow && lastRow.text.length > MAX_ROW_LENGTH) {
      assertRowBoundary(lastRow, header, lineNumber);
    }
    return rows;
  };
}
