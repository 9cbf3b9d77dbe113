// What an import added, and which rows it skipped.
import type { Survey } from '../../models/survey';
import type { ImportedArea } from './ImportedAreas';

/** The rows of one file that were skipped for one reason. */
export interface SkippedRowGroup {
  /** Written for the user. */
  reason: string;
  rowCount: number;
  /** Counted from 1, as a text editor does. */
  firstLineNumbers: number[];
  fileName: string;
}

export interface ImportResult {
  surveys: Survey[];
  /** The apps that wrote the files which gave a survey. */
  appNames: string[];
  /** Null if no reading was imported. */
  importedArea: ImportedArea | null;
  readingCount: number;
  pointMeasurementCount: number;
  skippedRowCount: number;
  /** The largest group is first. */
  skippedRowGroups: SkippedRowGroup[];
  /** What the file has lost, and what to do. Written for the user. */
  warnings: string[];
  /** What was assumed, ignored or already stored. Written for the user. */
  notes: string[];
}
