// One row of a CSV file, with typed access to its fields by column name.
import { UserFacingError } from '../../../helpers/errors';
import type { CsvColumn } from '../../surveyFile/columns';
import {
  MISSING_VALUE_PATTERN,
  unescapeText,
} from '../../surveyFile/textEscaping';
import { InvalidRowError } from '../SkippedRows';
import { normalizeColumnName, type CsvHeader } from './CsvHeader';
import { parseNumber, type DecimalSeparator } from './numberParsing';
import { parseTimeCandidates } from './timeParsing';

function isBlank(field: string): boolean {
  return field.trim() === '';
}

/** These have no thousands, so any separator in them is the decimal one. */
const UNGROUPED_COLUMNS: CsvColumn[] = [
  'lat',
  'lon',
  'light_calibration_factor',
  'sound_calibration_offset_db',
];

export class CsvRow {
  /** Null if neither this row nor an earlier one shows it. */
  readonly decimalSeparator: DecimalSeparator | null;

  constructor(
    private readonly header: CsvHeader,
    private readonly fields: string[],
    readonly lineNumber: number,
    private readonly hasLineEnding: boolean,
    previousSeparator: DecimalSeparator | null
  ) {
    this.decimalSeparator = this.findDecimalSeparator() ?? previousSeparator;
  }

  get fileName(): string {
    return this.header.fileName;
  }

  /** False for an empty row, and for the second header of two joined files. */
  hasData(): boolean {
    const isHeader =
      this.getToken('t').length === 1 &&
      normalizeColumnName(this.getToken('survey_id')) === 'surveyid';
    return !isHeader && !this.fields.every(isBlank);
  }

  /** Spreadsheets omit empty fields at the end of a row, so a short row is valid. */
  assertFieldCount(): void {
    const { columnCount } = this.header;
    if (!this.fields.slice(columnCount).every(isBlank)) {
      throw new InvalidRowError('The row has more columns than the header');
    }
    if (this.fields.length < columnCount && !this.hasLineEnding) {
      throw new InvalidRowError('The file ends in the middle of the row');
    }
  }

  /** Returns a keyword, id or number as trimmed text, or '' if it is missing. */
  getToken(column: CsvColumn): string {
    return this.getField(column).trim();
  }

  /** Returns a name exactly as it was before export, or null if it is missing. */
  getText(column: CsvColumn): string | null {
    const field = this.getField(column);
    if (isBlank(field)) {
      return null;
    }
    return unescapeText(this.hasPadding() ? field.trim() : field);
  }

  /** Returns null if the field is missing, and NaN if it is not a number. */
  getNumberOrNaN(column: CsvColumn): number | null {
    const token = this.getToken(column);
    if (token === '') {
      return null;
    }
    if (this.decimalSeparator !== null) {
      return parseNumber(token, this.decimalSeparator);
    }
    const value = parseNumber(token, '.');
    // As in an export, where a point is always the decimal separator.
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
  getNumber(column: CsvColumn): number | null {
    const value = this.getNumberOrNaN(column);
    if (value !== null && !Number.isFinite(value)) {
      throw new InvalidRowError(`The ${column} column is not a number`);
    }
    return value;
  }

  /** Returns epoch milliseconds, or null if the field is not a time. */
  getTime(column: CsvColumn): number | null {
    const token = this.getToken(column);
    const timesMs = parseTimeCandidates(token);
    if (timesMs.length > 1) {
      throw new UserFacingError(
        `The date “${token}” on line ${this.lineNumber} of ${this.fileName} could have the day or the month first. Write the dates year first, as in 2026-06-15 10:00:00, and import the file again.`
      );
    }
    return timesMs[0] ?? null;
  }

  private getField(column: CsvColumn): string {
    const index = this.header.columnIndexes.get(column);
    const field = index === undefined ? '' : this.fields[index];
    return !field || MISSING_VALUE_PATTERN.test(field) ? '' : field;
  }

  /** Spaces around a name are part of it, unless the keywords have them too. */
  private hasPadding(): boolean {
    return (this.getField('type') + this.getField('unit')).includes(' ');
  }

  private findDecimalSeparator(): DecimalSeparator | null {
    for (const column of UNGROUPED_COLUMNS) {
      const field = this.getField(column);
      if (/[.,]/.test(field)) {
        return field.includes(',') ? ',' : '.';
      }
    }
    return null;
  }
}
