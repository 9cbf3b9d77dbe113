// Writes surveys and other exports to temporary files and opens the share sheet.
import { sum } from 'd3-array';

import { UserFacingError } from '../../helpers/errors';
import { createSerialQueue } from '../../helpers/serialQueue';
import type { Survey } from '../../models/survey';
import { findSurvey } from '../database/surveys';
import type { ServiceContext } from '../ServiceContext';
import { discardTemporaryFile } from '../surveyFile/temporaryFiles';
import {
  assertNotCancelled,
  throttleProgress,
  type TransferOptions,
} from '../surveyFile/transfer';
import { createBaseName } from './fileNames';
import { PartWriter } from './PartWriter';
import { planExportParts } from './planExportParts';
import type { ChunkWriter } from './ZipWriter';

const MIME_TYPES = {
  csv: 'text/csv',
  zip: 'application/zip',
  geojson: 'application/geo+json',
  kml: 'application/vnd.google-earth.kml+xml',
  pdf: 'application/pdf',
};

export interface ExportFile {
  name: string;
  /** `writeChunk` appends to the empty temporary file at `path`. */
  writeContent(writeChunk: ChunkWriter, path: string): Promise<unknown>;
}

export class SurveyExporter {
  private readonly enqueueTask = createSerialQueue();
  /** Kept until the next export, because the receiving app may still read them. */
  private lastExportPaths: string[] = [];

  constructor(private readonly context: ServiceContext) {}

  /** Shares several files in turn if one could not be imported again. */
  async exportSurveys(
    surveyIds: string[],
    format: 'csv' | 'zip',
    { signal, onProgress }: TransferOptions
  ): Promise<void> {
    const surveys = await this.loadSurveys(surveyIds);
    const parts = await planExportParts(this.context.database, surveys);
    const reportProgress = throttleProgress(onProgress);
    const totalCount = sum(surveys, survey => survey.readingCount);
    let writtenCount = 0;
    const baseName = this.createSelectionName(surveys);
    const files = parts.map((part, index): ExportFile => {
      const writer = new PartWriter(this.context, readingCount => {
        writtenCount += readingCount;
        reportProgress(writtenCount / totalCount);
      });
      const suffix =
        parts.length === 1 ? '' : `-part-${index + 1}-of-${parts.length}`;
      return {
        name: `${baseName}${suffix}.${format}`,
        writeContent: writeChunk =>
          format === 'csv'
            ? writer.writeCsv(part, writeChunk)
            : writer.writeZip(part, writeChunk),
      };
    });
    await this.exportFiles(files, format, { signal, onProgress });
  }

  /** Writes and shares `files`. After an error or a cancellation, none is left. */
  async exportFiles(
    files: ExportFile[],
    format: keyof typeof MIME_TYPES,
    { signal, onProgress }: TransferOptions
  ): Promise<void> {
    const paths = await this.writeFiles(files, signal);
    onProgress(1);
    await this.shareFiles(paths, MIME_TYPES[format]);
  }

  async loadSurveys(surveyIds: string[]): Promise<Survey[]> {
    if (surveyIds.length === 0) {
      throw new UserFacingError('Select at least one survey to export.');
    }
    const surveys: Survey[] = [];
    for (const surveyId of new Set(surveyIds)) {
      const survey = await findSurvey(this.context.database, surveyId);
      if (!survey || survey.status === 'deleting') {
        throw new UserFacingError(
          'A selected survey has been deleted. Select the surveys again.'
        );
      }
      surveys.push(survey);
    }
    return surveys;
  }

  createSelectionName(surveys: Survey[]): string {
    return surveys.length === 1
      ? createBaseName(surveys[0].name, surveys[0].startedAt)
      : createBaseName(
          `Wavetrail ${surveys.length} surveys`,
          this.context.platform.clock.getTimeMs()
        );
  }

  /** Replaces the previous export with `files` and returns their paths. */
  private writeFiles(
    files: ExportFile[],
    signal?: AbortSignal
  ): Promise<string[]> {
    const { fileStorage } = this.context.platform;
    return this.enqueueTask(async () => {
      await this.discardFiles(this.lastExportPaths);
      const paths: string[] = [];
      this.lastExportPaths = paths;
      try {
        for (const { name, writeContent } of files) {
          const path = await fileStorage.createTemporaryFile(name);
          paths.push(path);
          await writeContent(async chunk => {
            await fileStorage.appendChunk(path, chunk);
            assertNotCancelled(signal);
          }, path);
        }
        return paths;
      } catch (error) {
        await this.discardFiles(paths);
        throw error;
      }
    });
  }

  private async shareFiles(paths: string[], mimeType: string): Promise<void> {
    const unsharedPaths = [...paths];
    try {
      for (const [index, path] of paths.entries()) {
        if (
          paths.length > 1 &&
          !(await this.confirmPart(index, paths.length))
        ) {
          return;
        }
        await this.context.platform.shareSheet.shareFile(path, mimeType);
        unsharedPaths.shift();
      }
    } finally {
      await this.discardFiles(unsharedPaths);
    }
  }

  /** Also waits for the user to return from the app that got the last part. */
  private confirmPart(index: number, partCount: number): Promise<boolean> {
    return this.context.platform.showConfirmation({
      title: `Share part ${index + 1} of ${partCount}?`,
      message: `This export is too large for one file, so it has ${partCount} parts. Share them all. Each one imports on its own.`,
      confirmLabel: 'Share',
    });
  }

  private async discardFiles(paths: string[]): Promise<void> {
    for (const path of paths) {
      await discardTemporaryFile(this.context.platform.fileStorage, path);
    }
  }
}
