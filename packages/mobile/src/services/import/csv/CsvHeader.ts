// Finds the header row of a CSV file, and from it the file's dialect.
import { greatest } from 'd3-array';
import Papa from 'papaparse';

import { UserFacingError } from '../../../helpers/errors';
import {
  CSV_COLUMNS,
  REQUIRED_COLUMNS,
  type CsvColumn,
} from '../../surveyFile/columns';

const DELIMITERS = [',', ';', '\t', '|'];

/** The header may follow a title, notes and empty rows. */
const MAX_HEADER_LINE_NUMBER = 50;

export interface CsvHeader {
  fileName: string;
  delimiter: string;
  /** A CRLF file is split at LF, so that mixed line endings work too. */
  newline: '\n' | '\r';
  columnCount: number;
  columnIndexes: Map<CsvColumn, number>;
  lineNumber: number;
  /** The index of the first character after the header's line. */
  endIndex: number;
}

interface HeaderCandidate {
  delimiter: string;
  columnNames: string[];
  missingColumns: CsvColumn[];
}

/** Makes `Accuracy (m)`, `accuracyM` and `accuracy_m` equal. */
export function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[\s_()"-]/g, '');
}

function parseCandidate(line: string): HeaderCandidate {
  const delimiter =
    greatest(DELIMITERS, character => line.split(character).length) ?? ',';
  const [fields = []] = Papa.parse<string[]>(line, { delimiter }).data;
  const columnNames = fields.map(normalizeColumnName);
  const missingColumns = REQUIRED_COLUMNS.filter(
    column => !columnNames.includes(normalizeColumnName(column))
  );
  return { delimiter, columnNames, missingColumns };
}

function indexColumns(
  fileName: string,
  columnNames: string[]
): Map<CsvColumn, number> {
  const columnIndexes = new Map<CsvColumn, number>();
  for (const column of CSV_COLUMNS) {
    const name = normalizeColumnName(column);
    const index = columnNames.indexOf(name);
    if (index !== columnNames.lastIndexOf(name)) {
      throw new UserFacingError(
        `${fileName} has two columns named ${column}. Remove or rename one of them.`
      );
    }
    if (index !== -1) {
      columnIndexes.set(column, index);
    }
  }
  return columnIndexes;
}

/** `text` is the start of the file. */
export function findCsvHeader(fileName: string, text: string): CsvHeader {
  if (text.trim() === '') {
    throw new UserFacingError(`${fileName} is empty. Choose another file.`);
  }
  const lines = text.match(/[^\r\n]*(\r{0,2}\n|\r|$)/g) ?? [];
  let fewestMissingColumns: readonly CsvColumn[] = REQUIRED_COLUMNS;
  let endIndex = 0;
  for (const [index, line] of lines
    .slice(0, MAX_HEADER_LINE_NUMBER)
    .entries()) {
    const { delimiter, columnNames, missingColumns } = parseCandidate(line);
    endIndex += line.length;
    if (missingColumns.length === 0) {
      return {
        fileName,
        delimiter,
        newline: line.endsWith('\r') ? '\r' : '\n',
        columnCount: columnNames.length,
        columnIndexes: indexColumns(fileName, columnNames),
        lineNumber: index + 1,
        endIndex,
      };
    }
    if (missingColumns.length < fewestMissingColumns.length) {
      fewestMissingColumns = missingColumns;
    }
  }
  const noun = fewestMissingColumns.length === 1 ? 'column' : 'columns';
  throw new UserFacingError(
    `${fileName} is missing the ${noun} ${fewestMissingColumns.join(', ')}. Check its header row, or choose a file exported by Wavetrail.`
  );
}
