// A line of a CSV file read as its header: the dialect and the column indexes.
import { greatest } from 'd3-array';
import Papa from 'papaparse';

import { UserFacingError } from '../../../helpers/errors';

const DELIMITERS = [',', ';', '\t', '|'];

/** The header may follow a title, notes and empty rows. */
const MAX_HEADER_LINE_NUMBER = 50;

/** Makes `Accuracy (m)`, `accuracyM` and `accuracy_m` equal. */
function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[\s_()"-]/g, '');
}

export class CsvHeader {
  readonly delimiter: string;
  /** A CRLF file is split at LF, so that mixed line endings work too. */
  readonly newline: '\n' | '\r';
  private readonly columnNames: string[];
  private readonly indexesByColumn = new Map<string, number>();

  constructor(
    readonly fileName: string,
    line: string,
    readonly lineNumber: number,
    /** The index in the file's text of the first character after `line`. */
    readonly endIndex: number
  ) {
    const delimiter =
      greatest(DELIMITERS, character => line.split(character).length) ?? ',';
    const [fields = []] = Papa.parse<string[]>(line, { delimiter }).data;
    this.delimiter = delimiter;
    this.newline = line.endsWith('\r') ? '\r' : '\n';
    this.columnNames = fields.map(normalizeColumnName);
  }

  get columnCount(): number {
    return this.columnNames.length;
  }

  hasColumn(column: string): boolean {
    return this.columnNames.includes(normalizeColumnName(column));
  }

  /** Returns -1 if `column` is absent, and rejects the file if it is repeated. */
  findColumnIndex(column: string): number {
    const cachedIndex = this.indexesByColumn.get(column);
    if (cachedIndex !== undefined) {
      return cachedIndex;
    }
    const name = normalizeColumnName(column);
    const index = this.columnNames.indexOf(name);
    if (index !== this.columnNames.lastIndexOf(name)) {
      throw new UserFacingError(
        `${this.fileName} has two columns named ${column}. Remove or rename one of them.`
      );
    }
    this.indexesByColumn.set(column, index);
    return index;
  }

  /** True if `fields` starts as this header does, as in two joined files. */
  isRepeatedBy([firstField, secondField = '']: string[]): boolean {
    return (
      normalizeColumnName(secondField) === this.columnNames[1] &&
      normalizeColumnName(firstField) === this.columnNames[0]
    );
  }
}

/** Yields each line that could be the header. `text` is the start of the file. */
export function* listHeaderCandidates(
  fileName: string,
  text: string
): Iterable<CsvHeader> {
  const lines = text.match(/[^\r\n]*(\r{0,2}\n|\r|$)/g) ?? [];
  let lineNumber = 0;
  let endIndex = 0;
  for (const line of lines.slice(0, MAX_HEADER_LINE_NUMBER)) {
    lineNumber += 1;
    endIndex += line.length;
    yield new CsvHeader(fileName, line, lineNumber, endIndex);
  }
}
