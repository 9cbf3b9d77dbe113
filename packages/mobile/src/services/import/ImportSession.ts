// The state of one import: sorts rows into surveys, stores them in batches, and
// at the end makes all of the surveys visible together.
import type { SignalType } from '@wavetrail/shared';
import { sum } from 'd3-array';
import { z } from 'zod';

import { UserFacingError } from '../../helpers/errors';
import { getRecordedSignalType, type Survey } from '../../models/survey';
import type { Database } from '../database/Database';
import { findSurvey, updateSurvey } from '../database/surveys';
import { assertWithinLimit } from '../surveyFile/limits';
import {
  surveyDetailsSchema,
  type Manifest,
  type SurveyDetails,
} from '../surveyFile/manifest';
import { assertNotCancelled } from '../surveyFile/transfer';
import type { CsvRow } from './csv/CsvRow';
import { deriveId } from './derivedIds';
import { LostIdentifiers } from './formats/wavetrail/invalidIdentifierNotes';
import {
  parsePointMeasurement,
  parseReading,
  parseSurveyDetails,
  parseSurveyId,
} from './formats/wavetrail/wavetrailFormat';
import { commitStagedRadioDetails } from './importQueries';
import type { ImportResult, SkippedRowGroup } from './ImportResult';
import { InvalidRowError, SkippedRows } from './SkippedRows';
import { SurveyDraft } from './SurveyDraft';

/** Keeps each transaction short, so that a running survey is not held up. */
const BATCH_ROW_COUNT = 500;

interface ImportSessionOptions {
  database: Database;
  signal: AbortSignal;
  manifestSurveys: Manifest['surveys'];
  /** The unpacked size of the CSV files. */
  sizeBytes: number;
}

function describeEmptyImport([group]: SkippedRowGroup[]): string {
  return group
    ? `No row could be imported. ${group.reason} (line ${group.firstLineNumbers[0]} of ${group.fileName}). Correct the file and import it again.`
    : 'This file has a header but no readings. Choose another file.';
}

export class ImportSession {
  /** Keyed by the id in the file and the signal type: a survey has one type. */
  private readonly drafts = new Map<
    string,
    { fileSurveyId: string; draft: SurveyDraft }
  >();
  private readonly unflushedDrafts = new Set<SurveyDraft>();
  private readonly detailsByFileSurveyId = new Map<string, SurveyDetails>();
  private readonly skippedRows = new SkippedRows();
  private readonly lostIdentifiers = new LostIdentifiers();
  private rowCount = 0;
  private pointMeasurementRowCount = 0;

  constructor(private readonly options: ImportSessionOptions) {}

  listStoredSurveyIds(): string[] {
    return [...this.drafts.values()].flatMap(
      ({ draft }) => draft.storedId ?? []
    );
  }

  async addRows(rows: CsvRow[]): Promise<void> {
    for (const row of rows) {
      try {
        this.addRow(row);
      } catch (error) {
        if (!(error instanceof InvalidRowError)) {
          throw error;
        }
        this.skippedRows.addRow(row.fileName, row.lineNumber, error.message);
      }
      this.rowCount += 1;
      assertWithinLimit('rowCount', this.rowCount);
      if (this.rowCount % BATCH_ROW_COUNT === 0) {
        await this.flushDrafts();
      }
    }
    assertNotCancelled(this.options.signal);
  }

  async finishImport(): Promise<ImportResult> {
    const { signal } = this.options;
    const skippedRowGroups = this.skippedRows.listGroups();
    if (this.drafts.size === 0) {
      throw new UserFacingError(describeEmptyImport(skippedRowGroups));
    }
    await this.flushDrafts();
    for (const { fileSurveyId, draft } of this.drafts.values()) {
      await draft.completeSurvey(this.getDetails(fileSurveyId), signal);
      assertNotCancelled(signal);
    }
    const surveys = await this.publishSurveys();
    return {
      surveys,
      readingCount: sum(surveys, survey => survey.readingCount),
      pointMeasurementCount: sum(
        this.drafts.values(),
        ({ draft }) => draft.pointMeasurementCount
      ),
      skippedRowCount: sum(skippedRowGroups, group => group.rowCount),
      skippedRowGroups,
      notes: this.lostIdentifiers.listNotes(),
    };
  }

  private addRow(row: CsvRow): void {
    if (!row.hasData()) {
      return;
    }
    row.assertFieldCount();
    const fileSurveyId = parseSurveyId(row);
    const details = this.readDetails(row, fileSurveyId);
    const isEmptySurvey =
      row.getToken('t') === '' && row.getToken('type') === '';
    if (isEmptySurvey && details?.signalType && details.startedAt !== null) {
      this.getDraft(
        row,
        fileSurveyId,
        getRecordedSignalType(details.signalType)
      );
      return;
    }
    const pointMeasurement = parsePointMeasurement(row);
    if (pointMeasurement) {
      this.pointMeasurementRowCount += 1;
      assertWithinLimit(
        'pointMeasurementRowCount',
        this.pointMeasurementRowCount
      );
      const { measurement } = pointMeasurement;
      this.lostIdentifiers.checkRow(row, measurement);
      this.getDraft(row, fileSurveyId, measurement.type).addPointMeasurement(
        pointMeasurement
      );
      return;
    }
    const reading = parseReading(row);
    this.lostIdentifiers.checkRow(row, reading);
    const draft = this.getDraft(row, fileSurveyId, reading.type);
    draft.addReading(reading);
    this.unflushedDrafts.add(draft);
  }

  /** Keeps the first details of each survey, even if their row is skipped. */
  private readDetails(row: CsvRow, fileSurveyId: string): SurveyDetails | null {
    const details = this.detailsByFileSurveyId.has(fileSurveyId)
      ? null
      : parseSurveyDetails(row);
    if (details) {
      this.detailsByFileSurveyId.set(fileSurveyId, details);
      assertWithinLimit('surveyCount', this.detailsByFileSurveyId.size);
    }
    return details;
  }

  private getDetails(fileSurveyId: string): SurveyDetails {
    return (
      this.detailsByFileSurveyId.get(fileSurveyId) ??
      surveyDetailsSchema.parse(
        this.options.manifestSurveys.find(
          ({ id }) => id.toLowerCase() === fileSurveyId
        ) ?? {}
      )
    );
  }

  private getDraft(
    row: CsvRow,
    fileSurveyId: string,
    signalType: SignalType
  ): SurveyDraft {
    const key = `${signalType}/${fileSurveyId}`;
    const existingDraft = this.drafts.get(key)?.draft;
    if (existingDraft) {
      return existingDraft;
    }
    const { database, sizeBytes } = this.options;
    // Unrelated files can share an id such as "1". Their sizes tell them apart.
    const surveyId = z.regexes.guid.test(fileSurveyId)
      ? fileSurveyId
      : deriveId(fileSurveyId, sizeBytes);
    const name =
      row.getText('survey_name') ?? row.fileName.replace(/\.\w+$/, '');
    const draft = new SurveyDraft(database, surveyId, signalType, name);
    this.drafts.set(key, { fileSurveyId, draft });
    assertWithinLimit('surveyCount', this.drafts.size);
    return draft;
  }

  private async flushDrafts(): Promise<void> {
    for (const draft of this.unflushedDrafts) {
      assertNotCancelled(this.options.signal);
      await draft.flushReadings();
    }
    this.unflushedDrafts.clear();
  }

  private publishSurveys(): Promise<Survey[]> {
    return this.options.database.runTransaction(async transaction => {
      await commitStagedRadioDetails(transaction);
      const surveys: Survey[] = [];
      for (const surveyId of this.listStoredSurveyIds()) {
        const survey = await findSurvey(transaction, surveyId);
        if (survey?.status !== 'importing') {
          throw new Error(`Survey ${surveyId} was deleted during its import.`);
        }
        await updateSurvey(transaction, surveyId, { status: 'imported' });
        surveys.push({ ...survey, status: 'imported' });
      }
      return surveys;
    });
  }
}
