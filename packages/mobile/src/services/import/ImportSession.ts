// The state of one import: validates records, sorts them into surveys, stores
// them in batches, and at the end makes all of the surveys visible together.
import { MAX_SURVEY_NAME_LENGTH, type SignalType } from '@wavetrail/shared';
import { sum } from 'd3-array';
import { z } from 'zod';

import { UserFacingError } from '../../helpers/errors';
import { assertWithinLimit } from '../surveyFile/limits';
import {
  surveyDetailsSchema,
  type SurveyDetails,
} from '../surveyFile/manifest';
import { assertNotCancelled } from '../surveyFile/transfer';
import type { CsvRow } from './csv/CsvRow';
import { deriveId } from './derivedIds';
import type { ImportFile } from './files/openImportFile';
import type { ImportRecord, SurveyRecord } from './ImportFormat';
import {
  describeExistingReadings,
  describeIgnoredFiles,
  describeMissingData,
  describeNumberedNames,
  describeRepeatedRows,
  listStoredNotes,
} from './importNotes';
import { publishSurveys } from './importQueries';
import type { ImportResult, SkippedRowGroup } from './ImportResult';
import type { DuplicateCounts } from './ReadingWriter';
import { RowNoteCounter } from './RowNoteCounter';
import { sanitizeText } from './sanitizeText';
import { InvalidRowError, SkippedRows } from './SkippedRows';
import {
  SurveyDraft,
  type CompletedDraft,
  type DraftContext,
} from './SurveyDraft';
import { validatePointMeasurement, validateReading } from './validateRecord';

/** Keeps each transaction short, so that a running survey is not blocked. */
const BATCH_ROW_COUNT = 500;

interface ImportSessionOptions extends DraftContext {
  importFile: ImportFile;
}

/** The rows under one survey id. They give one survey for each signal type. */
interface SourceSurvey {
  sourceId: string;
  preferredId: string;
  details: SurveyDetails | null;
  fileNames: Set<string>;
  drafts: Map<SignalType, SurveyDraft>;
}

function describeEmptyImport([group]: SkippedRowGroup[]): string {
  return group
    ? `No row could be imported. ${group.reason} (line ${group.firstLineNumbers[0]} of ${group.fileName}). Correct the file and import it again.`
    : 'This file has a header but no readings. Choose another file.';
}

export class ImportSession {
  private readonly sourceSurveys = new Map<string, SourceSurvey>();
  private readonly drafts: SurveyDraft[] = [];
  private readonly unflushedDrafts = new Set<SurveyDraft>();
  private readonly skippedRows = new SkippedRows();
  private readonly rowNotes = new RowNoteCounter();
  private readonly duplicateCounts: DuplicateCounts = {
    repeatedRowCount: 0,
    existingReadingCount: 0,
    editedReadingCount: 0,
  };
  private unflushedRowCount = 0;
  private pointMeasurementRowCount = 0;

  constructor(private readonly options: ImportSessionOptions) {}

  listStoredSurveyIds(): string[] {
    return this.drafts.flatMap(draft => draft.storedId ?? []);
  }

  /** `rowGroups` come from the file at `fileIndex` of `importFile.csvFiles`. */
  async addRowGroups(fileIndex: number, rowGroups: CsvRow[][]): Promise<void> {
    const { format } = this.options.importFile.csvFiles[fileIndex];
    for (const rows of rowGroups) {
      this.skippedRows.skipIfInvalid(rows, () => {
        for (const record of format.readRecords(rows)) {
          this.skippedRows.skipIfInvalid([record.row], () =>
            this.addRecord(fileIndex, record)
          );
        }
      });
      this.unflushedRowCount += rows.length;
      if (this.unflushedRowCount >= BATCH_ROW_COUNT) {
        await this.flushDrafts();
      }
    }
  }

  async finishImport(): Promise<ImportResult> {
    const { database, signal, importFile } = this.options;
    const skippedRowGroups = this.skippedRows.listGroups();
    if (this.drafts.length === 0) {
      throw new UserFacingError(describeEmptyImport(skippedRowGroups));
    }
    await this.flushDrafts();
    const completedDrafts: CompletedDraft[] = [];
    for (const sourceSurvey of this.sourceSurveys.values()) {
      const details = this.getDetails(sourceSurvey);
      const ownGroups = skippedRowGroups.filter(group =>
        sourceSurvey.fileNames.has(group.fileName)
      );
      for (const draft of sourceSurvey.drafts.values()) {
        const completed = await draft.completeDraft(details);
        completed.survey.importNotes = listStoredNotes(completed, ownGroups);
        completedDrafts.push(completed);
        assertNotCancelled(signal);
      }
    }
    const surveys = completedDrafts.map(({ survey }) => survey);
    await database.runTransaction(transaction =>
      publishSurveys(transaction, surveys)
    );
    return {
      surveys,
      readingCount: sum(surveys, survey => survey.readingCount),
      pointMeasurementCount: sum(
        completedDrafts,
        draft => draft.pointMeasurementCount
      ),
      skippedRowCount: sum(skippedRowGroups, group => group.rowCount),
      skippedRowGroups,
      warnings: [
        describeMissingData(completedDrafts, this.listMissingSurveyNames()),
        ...this.rowNotes.formatNotes('warning'),
      ].filter(text => text !== null),
      notes: [
        describeNumberedNames(completedDrafts),
        describeExistingReadings(completedDrafts, this.duplicateCounts),
        describeRepeatedRows(this.duplicateCounts.repeatedRowCount),
        describeIgnoredFiles(importFile.ignoredFileNames),
        ...this.rowNotes.formatNotes('info'),
      ].filter(text => text !== null),
    };
  }

  private addRecord(fileIndex: number, record: ImportRecord): void {
    switch (record.kind) {
      case 'reading': {
        const reading = validateReading(record);
        const draft = this.getDraft(fileIndex, record, reading.type);
        draft.addReading(reading);
        this.unflushedDrafts.add(draft);
        this.rowNotes.addNotes(record.row, record.notes);
        break;
      }
      case 'pointMeasurement': {
        const pointMeasurement = validatePointMeasurement(record);
        this.pointMeasurementRowCount += 1;
        assertWithinLimit(
          'pointMeasurementRowCount',
          this.pointMeasurementRowCount
        );
        const draft = this.getDraft(fileIndex, record, record.measurement.type);
        draft.addPointMeasurement(pointMeasurement);
        this.rowNotes.addNotes(record.row, record.notes);
        break;
      }
      case 'surveyDetails':
        this.getSourceSurvey(fileIndex, record.surveyId).details ??=
          record.details;
        break;
      case 'emptySurvey':
        this.getDraft(fileIndex, record, record.signalType);
        break;
      case 'skippedRow':
        throw new InvalidRowError(record.reason);
    }
  }

  private listMissingSurveyNames(): string[] {
    const importedIds = new Set(
      [...this.sourceSurveys.values()]
        .filter(({ drafts }) => drafts.size > 0)
        .map(({ sourceId }) => sourceId)
    );
    return this.options.importFile.manifestSurveys
      .filter(({ id }) => !importedIds.has(id))
      .map(({ id, name }) => sanitizeText(name ?? id, MAX_SURVEY_NAME_LENGTH));
  }

  /** The details in the CSV file take precedence over those in the manifest. */
  private getDetails({ sourceId, details }: SourceSurvey): SurveyDetails {
    const manifestDetails =
      this.options.importFile.manifestSurveys.find(
        ({ id }) => id === sourceId
      ) ?? surveyDetailsSchema.parse({});
    return details
      ? { ...details, readingCount: manifestDetails.readingCount }
      : manifestDetails;
  }

  /** Unrelated files can share an id such as "1", but not a UUID. */
  private getSourceSurvey(fileIndex: number, sourceId: string): SourceSurvey {
    const isUuid = z.regexes.guid.test(sourceId);
    const key = isUuid ? sourceId : `${fileIndex}/${sourceId}`;
    let sourceSurvey = this.sourceSurveys.get(key);
    if (!sourceSurvey) {
      const { source } = this.options.importFile.csvFiles[fileIndex];
      sourceSurvey = {
        sourceId,
        preferredId: isUuid ? sourceId : deriveId(sourceId, source.sizeBytes),
        details: null,
        fileNames: new Set(),
        drafts: new Map(),
      };
      this.sourceSurveys.set(key, sourceSurvey);
      assertWithinLimit('surveyCount', this.sourceSurveys.size);
    }
    return sourceSurvey;
  }

  private getDraft(
    fileIndex: number,
    { surveyId, surveyName, row }: SurveyRecord,
    signalType: SignalType
  ): SurveyDraft {
    const { preferredId, drafts, fileNames } = this.getSourceSurvey(
      fileIndex,
      surveyId
    );
    fileNames.add(row.fileName);
    let draft = drafts.get(signalType);
    if (!draft) {
      draft = new SurveyDraft(
        this.options,
        this.duplicateCounts,
        preferredId,
        signalType,
        surveyName ?? row.fileName.replace(/\.\w+$/, '')
      );
      drafts.set(signalType, draft);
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
