// One row of a CSV file, with typed access to its fields by column name.
import { UserFacingError } from '../../../helpers/errors';
import { isMissingValue } from '../../surveyFile/textEscaping';
import { InvalidRowError } from '../SkippedRows';
import type { CsvHeader } from './CsvHeader';
import { parseNumber, type DecimalSeparator } from './numberParsing';
import { parseTimeCandidates } from './timeParsing';

function isBlank(field: string): boolean {
  return field.trim() === '';
}

export class CsvRow<Column extends string = string> {
  constructor(
    readonly header: CsvHeader,
    private readonly fields: string[],
    readonly lineNumber: number,
    private readonly hasLineEnding: boolean,
    /** Null if neither this row nor an earlier one shows it. */
    private readonly decimalSeparator: DecimalSeparator | null
  ) {}

  get fileName(): string {
    return this.header.fileName;
  }

  /** False for an empty row, and for the second header of two joined files. */
  hasData(): boolean {
    return (
      !this.fields.every(isBlank) && !this.header.isRepeatedBy(this.fields)
    );
  }

  /** Spreadsheets omit empty fields at the end of a row, so a short row is valid. */
  assertFieldCount(): void {
    const { columnCount } = this.header;
    if (!this.fields.slice(columnCount).every(isBlank)) {
      throw new InvalidRowError('The row has more columns than the header');
    }
    this.assertNotTruncated();
  }

  assertNotTruncated(): void {
    if (this.fields.length < this.header.columnCount && !this.hasLineEnding) {
      throw new InvalidRowError('The file ends in the middle of the row');
    }
  }

  /** Returns a field with its surrounding spaces, or '' if it is missing. */
  getField(column: Column): string {
    const index = this.header.findColumnIndex(column);
    const field = index === -1 ? '' : this.fields[index];
    return !field || isMissingValue(field) ? '' : field;
  }

  /** Returns a keyword, id or number as trimmed text, or '' if it is missing. */
  getToken(column: Column): string {
    return this.getField(column).trim();
  }

  /** Returns null if the field is missing, and NaN if it is not a number. */
  getNumberOrNaN(column: Column): number | null {
    const token = this.getToken(column);
    if (token === '') {
      return null;
    }
    if (this.decimalSeparator !== null) {
      return parseNumber(token, this.decimalSeparator);
    }
    const value = parseNumber(token, '.');
    // In a comma-separated file, a point is the decimal separator.
    if (this.header.delimiter === ',' && !token.includes(',')) {
      return value;
    }
    const alternative = parseNumber(token, ',');
    if (Math.abs(value - alternative) > 0) {
      throw new InvalidRowError(
        `The ${column} column has a number like 1.234, which could be thousands or decimals`
      );
    }
    return Number.isNaN(value) ? alternative : value;
  }

  /** Returns null if the field is missing. */
  getNumber(column: Column): number | null {
    const value = this.getNumberOrNaN(column);
    if (value !== null && !Number.isFinite(value)) {
      throw new InvalidRowError(`The ${column} column is not a number`);
    }
    return value;
  }

  /** Returns epoch milliseconds, or null if the field is not a time. */
  getTime(column: Column): number | null {
    const token = this.getToken(column);
    const timesMs = parseTimeCandidates(token);
    if (timesMs.length > 1) {
      throw new UserFacingError(
        `The date “${token}” on line ${this.lineNumber} of ${this.fileName} could have the day or the month first. Write the dates year first, as in 2026-06-15 10:00:00, and import the file again.`
      );
    }
    return timesMs[0] ?? null;
  }
}
