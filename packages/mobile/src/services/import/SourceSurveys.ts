// Resolves the survey ids in the logs of one import.
import { MAX_SURVEY_NAME_LENGTH } from '@wavetrail/shared';
import { z } from 'zod';

import { sanitizeText } from '../../helpers/sanitizeText';
import type { Survey } from '../../models/survey';
import { assertWithinLimit } from '../surveyFile/limits';
import {
  surveyDetailsSchema,
  type SurveyDetails,
} from '../surveyFile/manifest';
import { deriveId } from './derivedIds';
import type { ImportLog } from './files/importLogs';
import { getTotalSizeBytes, type ImportFile } from './files/openImportFile';
import { listStoredNotes, OWN_APP_NAME } from './importNotes';
import type { SkippedRowGroup } from './ImportResult';
import { RowNoteCounter } from './RowNoteCounter';
import type { CompletedDraft, SurveyDraft } from './SurveyDraft';

/** The rows under one survey id. They give one survey for each signal type. */
export interface SourceSurvey {
  sourceId: string;
  preferredId: string;
  /** The first log that has the id. */
  log: ImportLog;
  details: SurveyDetails | null;
  /** The files from which a row was imported. */
  fileNames: Set<string>;
  rowNotes: RowNoteCounter;
  drafts: Map<string, SurveyDraft>;
}

/** The details in the CSV file take precedence over those in the manifest. */
function getSurveyDetails({
  sourceId,
  log,
  details,
}: SourceSurvey): SurveyDetails {
  const manifestDetails =
    log.importFile.manifestSurveys.find(({ id }) => id === sourceId) ??
    surveyDetailsSchema.parse({});
  return details
    ? { ...details, readingCount: manifestDetails.readingCount }
    : manifestDetails;
}

/** Returns the origin of a survey from another app, and what was assumed. */
function listAssumptions({ log, rowNotes }: SourceSurvey): string[] {
  const { appName } = log.format;
  const origins = appName === OWN_APP_NAME ? [] : [`Recorded with ${appName}.`];
  return [...origins, ...rowNotes.formatNotes('info')];
}

export async function completeSourceSurvey(
  sourceSurvey: SourceSurvey,
  existingSurveys: Survey[],
  skippedRowGroups: SkippedRowGroup[]
): Promise<CompletedDraft[]> {
  const details = getSurveyDetails(sourceSurvey);
  const completedDrafts: CompletedDraft[] = [];
  for (const draft of sourceSurvey.drafts.values()) {
    const completed = await draft.completeDraft(details, existingSurveys);
    completed.survey.importNotes = listStoredNotes(
      completed,
      skippedRowGroups.filter(({ fileName }) =>
        sourceSurvey.fileNames.has(fileName)
      ),
      listAssumptions(sourceSurvey)
    );
    completedDrafts.push(completed);
  }
  return completedDrafts;
}

export class SourceSurveys {
  private readonly surveys: SourceSurvey[] = [];
  private readonly surveysByLog = new Map<
    ImportLog,
    Map<string, SourceSurvey>
  >();

  /** Creates the survey if `sourceId` is new. */
  getSurvey(log: ImportLog, sourceId: string): SourceSurvey {
    return (
      this.surveysByLog.get(log)?.get(sourceId) ??
      this.addToLog(
        log,
        this.findInOtherLog(log, sourceId) ?? this.createSurvey(log, sourceId)
      )
    );
  }

  /** Two files that each start with the details are two exports, and stay apart. */
  addDetails(log: ImportLog, sourceId: string, details: SurveyDetails): void {
    const isSecondExport =
      !this.surveysByLog.get(log)?.has(sourceId) &&
      this.findInOtherLog(log, sourceId)?.details;
    const survey = isSecondExport
      ? this.addToLog(log, this.createSurvey(log, sourceId))
      : this.getSurvey(log, sourceId);
    survey.details ??= details;
  }

  /** Returns those that have an imported row. */
  listSurveys(): SourceSurvey[] {
    return this.surveys.filter(({ drafts }) => drafts.size > 0);
  }

  listAppNames(): string[] {
    return [
      ...new Set(this.listSurveys().map(({ log }) => log.format.appName)),
    ];
  }

  hasRowsOf(fileName: string): boolean {
    return this.surveys.some(({ fileNames }) => fileNames.has(fileName));
  }

  /** Returns the surveys that a manifest lists, but that have no imported row. */
  listMissingSurveyNames(importFiles: ImportFile[]): string[] {
    const importedIds = new Set(
      this.listSurveys().map(({ sourceId }) => sourceId)
    );
    return importFiles
      .flatMap(({ manifestSurveys }) => manifestSurveys)
      .filter(({ id }) => !importedIds.has(id))
      .map(({ id, name }) => sanitizeText(name ?? id, MAX_SURVEY_NAME_LENGTH));
  }

  private addToLog(log: ImportLog, survey: SourceSurvey): SourceSurvey {
    const surveysById =
      this.surveysByLog.get(log) ?? new Map<string, SourceSurvey>();
    this.surveysByLog.set(log, surveysById.set(survey.sourceId, survey));
    return survey;
  }

  /**
   * Unrelated files of a ZIP can share an id such as "1", but not a UUID. Two
   * picked files with one UUID are two exports, and stay apart.
   */
  private findInOtherLog(
    { importFile }: ImportLog,
    sourceId: string
  ): SourceSurvey | undefined {
    return z.regexes.guid.test(sourceId)
      ? this.surveys.find(
          other =>
            other.sourceId === sourceId && other.log.importFile === importFile
        )
      : undefined;
  }

  private createSurvey(log: ImportLog, sourceId: string): SourceSurvey {
    const survey: SourceSurvey = {
      sourceId,
      preferredId: z.regexes.guid.test(sourceId)
        ? sourceId
        : deriveId(sourceId, getTotalSizeBytes(log.csvFiles)),
      log,
      details: null,
      fileNames: new Set(),
      rowNotes: new RowNoteCounter(),
      drafts: new Map(),
    };
    this.surveys.push(survey);
    assertWithinLimit('surveyCount', this.surveys.length);
    return survey;
  }
}
