// What a file format declares, and the records that it turns rows into. A format
// only translates: validateRecord applies the ranges, and ReadingWriter stores.
import type { SignalType } from '@wavetrail/shared';

import type { PlanPosition } from '../../models/floorPlan';
import type { Measurement, Position } from '../../models/reading';
import type { SurveyDetails } from '../surveyFile/manifest';
import type { CsvHeader } from './csv/CsvHeader';
import type { CsvRow } from './csv/CsvRow';

/** A sentence that the import's result shows once. Declare each as a constant. */
export interface RowNote {
  /** `warning` if data was lost. `info` is an assumption, which the survey keeps. */
  severity: 'info' | 'warning';
  /** `rowCount` is the number of imported records that have this note. */
  formatText(rowCount: number, firstRow: CsvRow): string;
}

/** A field that the row lacks is null. */
export type RawPosition = Record<keyof Position, number | null>;

export interface SurveyRecord {
  /** The row whose line number a message about this record gives. */
  row: CsvRow;
  /** The rows that count as skipped if the record is invalid. Defaults to `row`. */
  sourceRows?: CsvRow[];
  /**
   * A UUID names one survey across the files of a ZIP. Any other text names one
   * within its log. Its hash is stored, so it must not identify a device.
   */
  surveyId: string;
  /** Defaults to the name of the file. */
  surveyName?: string | null;
}

interface MeasurementRecord extends SurveyRecord {
  /** Anything but a UUID is replaced by an id that import chooses. */
  id?: string;
  /**
   * A missing number is null, or NaN where the type has no null. Records of a
   * scan that differ only in `radioDetails` are merged.
   */
  measurement: Measurement;
  position: RawPosition;
  notes?: RowNote[];
}

export interface ReadingRecord extends MeasurementRecord {
  kind: 'reading';
  /**
   * Set if `measurement.t` depends on the phone's time zone: the row's time read
   * as UTC. The id derives from it, so that it is equal in every zone.
   */
  wallClockTimeMs?: number;
}

export interface PointMeasurementRecord extends MeasurementRecord {
  kind: 'pointMeasurement';
  label: string;
  roomName: string | null;
  /** Only indoors. A missing coordinate is NaN. */
  planPosition?: PlanPosition;
}

export type ImportRecord =
  | ReadingRecord
  | PointMeasurementRecord
  | (SurveyRecord & { kind: 'surveyDetails'; details: SurveyDetails })
  | (SurveyRecord & { kind: 'emptySurvey'; signalType: SignalType })
  | { kind: 'skippedRow'; row: CsvRow; reason: string }
  // A redundant row, which the result does not count as skipped.
  | { kind: 'ignoredRow'; row: CsvRow; note: RowNote };

/** Translates the rows of one log, and can keep state between them. */
export interface RecordReader {
  /**
   * Translates one row, or one group if getGroupKey is defined. Throwing
   * InvalidRowError counts all of `rows` as skipped.
   */
  readRecords(rows: CsvRow[]): Iterable<ImportRecord>;
  /** Returns the records that were held back. Called after the last row. */
  flushRecords?(): Iterable<ImportRecord>;
}

export interface ImportFormat {
  /** The app that writes the format, as its users know it. */
  appName: string;
  /** Columns without thousands, whose separator is therefore the decimal one. */
  decimalColumns: readonly string[];
  /** Called with each of a file's first lines, until it returns true. */
  matchesHeader(header: CsvHeader): boolean;
  /** A file whose header matches but lacks one of these is rejected. */
  requiredColumns: readonly string[];
  /** If true, bytes that are not UTF-8 become U+FFFD and do not reject the file. */
  allowsInvalidText?: boolean;
  /**
   * Files whose first rows are equal in `logIdColumn` are one log. Its rows are
   * read in the order of the numbers in `sequenceColumn`.
   */
  fileMerging?: { logIdColumn: string; sequenceColumn: string };
  /** Rows with an equal key are passed to readRecords together. */
  getGroupKey?(row: CsvRow): string;
  /** Called once for each log. */
  createReader(): RecordReader;
}
