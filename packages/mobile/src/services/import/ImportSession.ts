// The state of one import: validates records, sorts them into surveys, stores
// them in batches, and at the end makes all of the surveys visible together.
import type { SignalType } from '@wavetrail/shared';
import { sum } from 'd3-array';

import { UserFacingError } from '../../helpers/errors';
import type { Survey } from '../../models/survey';
import { assertWithinLimit } from '../surveyFile/limits';
import { assertNotCancelled } from '../surveyFile/transfer';
import type { CsvRow } from './csv/CsvRow';
import { getSurveyNameOfFile } from './files/fileNames';
import type { ImportLog } from './files/importLogs';
import type { ImportFile } from './files/openImportFile';
import { ImportedAreas } from './ImportedAreas';
import type {
  ImportRecord,
  PointMeasurementRecord,
  ReadingRecord,
  RecordReader,
  SurveyRecord,
} from './ImportFormat';
import {
  describeExistingReadings,
  describeIgnoredFiles,
  describeMissingData,
  describeMissingPositions,
  describeNumberedNames,
  describeRepeatedRows,
} from './importNotes';
import { publishSurveys } from './importQueries';
import type { ImportResult, SkippedRowGroup } from './ImportResult';
import type { DuplicateCounts } from './ReadingWriter';
import { readRowGroups } from './readRowGroups';
import { RowNoteCounter } from './RowNoteCounter';
import { InvalidRowError, SkippedRows } from './SkippedRows';
import { completeSourceSurvey, SourceSurveys } from './SourceSurveys';
import {
  SurveyDraft,
  type CompletedDraft,
  type DraftContext,
} from './SurveyDraft';
import {
  MISSING_POSITION_REASON,
  validatePointMeasurement,
  validateReading,
} from './validateRecord';

/** Keeps each transaction short, so that a running survey is not blocked. */
const BATCH_ROW_COUNT = 500;

interface ImportSessionOptions extends DraftContext {
  importFiles: ImportFile[];
  /** The archive's surveys before the import. */
  existingSurveys: Survey[];
}

function describeEmptyImport([group]: SkippedRowGroup[]): string {
  return group
    ? `No row could be imported. ${group.reason} (line ${group.firstLineNumbers[0]} of ${group.fileName}). Correct the file and import it again.`
    : 'This file has a header but no readings. Choose another file.';
}

export class ImportSession {
  private readonly sourceSurveys = new SourceSurveys();
  private readonly drafts: SurveyDraft[] = [];
  private readonly unflushedDrafts = new Set<SurveyDraft>();
  private readonly skippedRows = new SkippedRows();
  private readonly rowNotes = new RowNoteCounter();
  private readonly importedAreas = new ImportedAreas();
  private readonly duplicateCounts: DuplicateCounts = {
    repeatedRowCount: 0,
    existingReadingCount: 0,
    editedReadingCount: 0,
  };
  private unflushedRowCount = 0;
  private pointMeasurementCount = 0;

  constructor(private readonly options: ImportSessionOptions) {}

  listStoredSurveyIds(): string[] {
    return this.drafts.flatMap(draft => draft.storedId ?? []);
  }

  /** `onBytesRead` cancels by throwing. */
  async addLog(
    log: ImportLog,
    onBytesRead: (byteCount: number) => void
  ): Promise<void> {
    const reader = log.format.createReader();
    await readRowGroups(log, onBytesRead, rowGroups =>
      this.addRowGroups(log, reader, rowGroups)
    );
    this.addRecords(log, reader.flushRecords?.() ?? []);
  }

  async finishImport(): Promise<ImportResult> {
    const { database, importFiles } = this.options;
    const skippedRowGroups = this.skippedRows.listGroups();
    const positionWarning = describeMissingPositions(
      this.listFilesWithoutPositions(skippedRowGroups)
    );
    if (this.drafts.length === 0) {
      throw new UserFacingError(
        positionWarning ?? describeEmptyImport(skippedRowGroups)
      );
    }
    await this.flushDrafts();
    const completedDrafts = await this.completeDrafts(skippedRowGroups);
    const surveys = completedDrafts.map(({ survey }) => survey);
    await database.runTransaction(transaction =>
      publishSurveys(transaction, surveys)
    );
    return {
      surveys,
      appNames: this.sourceSurveys.listAppNames(),
      importedArea: this.importedAreas.getMainArea(),
      readingCount: sum(surveys, survey => survey.readingCount),
      pointMeasurementCount: sum(
        completedDrafts,
        draft => draft.pointMeasurementCount
      ),
      skippedRowCount: sum(skippedRowGroups, group => group.rowCount),
      skippedRowGroups,
      warnings: [
        positionWarning,
        describeMissingData(
          completedDrafts,
          this.sourceSurveys.listMissingSurveyNames(importFiles)
        ),
        ...this.rowNotes.formatNotes('warning'),
      ].filter(text => text !== null),
      notes: [
        describeNumberedNames(completedDrafts),
        describeExistingReadings(completedDrafts, this.duplicateCounts),
        describeRepeatedRows(this.duplicateCounts.repeatedRowCount),
        describeIgnoredFiles(
          importFiles.flatMap(file => file.ignoredFileNames)
        ),
        ...this.rowNotes.formatNotes('info'),
      ].filter(text => text !== null),
    };
  }

  private listFilesWithoutPositions(groups: SkippedRowGroup[]): string[] {
    return groups
      .filter(({ reason }) => reason === MISSING_POSITION_REASON)
      .map(({ fileName }) => fileName)
      .filter(fileName => !this.sourceSurveys.hasRowsOf(fileName));
  }

  /** A survey that the files hold twice is named as in two separate imports. */
  private async completeDrafts(
    skippedRowGroups: SkippedRowGroup[]
  ): Promise<CompletedDraft[]> {
    const { existingSurveys, signal } = this.options;
    const draftsByPreferredId = new Map<string, CompletedDraft[]>();
    for (const sourceSurvey of this.sourceSurveys.listSurveys()) {
      const copies = draftsByPreferredId.get(sourceSurvey.preferredId) ?? [];
      const drafts = await completeSourceSurvey(
        sourceSurvey,
        existingSurveys.concat(copies.map(({ survey }) => survey)),
        skippedRowGroups
      );
      draftsByPreferredId.set(sourceSurvey.preferredId, copies.concat(drafts));
      assertNotCancelled(signal);
    }
    return [...draftsByPreferredId.values()].flat();
  }

  private async addRowGroups(
    log: ImportLog,
    reader: RecordReader,
    rowGroups: CsvRow[][]
  ): Promise<void> {
    for (const rows of rowGroups) {
      this.skippedRows.skipIfInvalid(rows, () =>
        this.addRecords(log, reader.readRecords(rows))
      );
      this.unflushedRowCount += rows.length;
      if (this.unflushedRowCount >= BATCH_ROW_COUNT) {
        await this.flushDrafts();
      }
    }
  }

  private addRecords(log: ImportLog, records: Iterable<ImportRecord>): void {
    for (const record of records) {
      const rows = ('sourceRows' in record && record.sourceRows) || [
        record.row,
      ];
      this.skippedRows.skipIfInvalid(rows, () => this.addRecord(log, record));
    }
  }

  private addRecord(log: ImportLog, record: ImportRecord): void {
    switch (record.kind) {
      case 'reading': {
        const reading = validateReading(record);
        const draft = this.getDraft(log, record, reading.type);
        draft.addReading(reading, record.wallClockTimeMs);
        this.importedAreas.addReading(reading);
        this.unflushedDrafts.add(draft);
        this.addNotes(log, record);
        break;
      }
      case 'pointMeasurement': {
        const pointMeasurement = validatePointMeasurement(record);
        const draft = this.getDraft(
          log,
          record,
          record.measurement.type,
          pointMeasurement.planPosition !== null
        );
        if (draft.addPointMeasurement(pointMeasurement)) {
          this.pointMeasurementCount += 1;
          assertWithinLimit(
            'pointMeasurementCount',
            this.pointMeasurementCount
          );
        }
        this.addNotes(log, record);
        break;
      }
      case 'surveyDetails':
        this.sourceSurveys.addDetails(log, record.surveyId, record.details);
        break;
      case 'emptySurvey':
        this.getDraft(log, record, record.signalType);
        break;
      case 'ignoredRow':
        this.rowNotes.addNotes(record.row, [record.note]);
        break;
      case 'skippedRow':
        throw new InvalidRowError(record.reason);
    }
  }

  private addNotes(
    log: ImportLog,
    { surveyId, row, notes }: ReadingRecord | PointMeasurementRecord
  ): void {
    if (notes?.length) {
      this.rowNotes.addNotes(row, notes);
      this.sourceSurveys.getSurvey(log, surveyId).rowNotes.addNotes(row, notes);
    }
  }

  private getDraft(
    log: ImportLog,
    { surveyId, surveyName, row }: SurveyRecord,
    signalType: SignalType,
    isIndoor: boolean = false
  ): SurveyDraft {
    const { preferredId, drafts, fileNames } = this.sourceSurveys.getSurvey(
      log,
      surveyId
    );
    fileNames.add(row.fileName);
    // An indoor survey holds nothing but point measurements on its plan.
    const draftKey = isIndoor ? `${signalType}/indoor` : signalType;
    let draft = drafts.get(draftKey);
    if (!draft) {
      draft = new SurveyDraft(
        this.options,
        this.duplicateCounts,
        preferredId,
        signalType,
        surveyName ?? getSurveyNameOfFile(row.fileName)
      );
      drafts.set(draftKey, draft);
      this.drafts.push(draft);
      assertWithinLimit('surveyCount', this.drafts.length);
    }
    return draft;
  }

  private async flushDrafts(): Promise<void> {
    for (const draft of this.unflushedDrafts) {
      assertNotCancelled(this.options.signal);
      await draft.flushReadings();
    }
    this.unflushedDrafts.clear();
    this.unflushedRowCount = 0;
  }
}
