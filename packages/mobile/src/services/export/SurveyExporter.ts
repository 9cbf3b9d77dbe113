// Writes surveys or heat cells to a temporary file and opens the share sheet.
import type { HeatResult, Metric } from '@wavetrail/shared';
import { sum } from 'd3-array';
import { strToU8 } from 'fflate';

import { UserFacingError } from '../../helpers/errors';
import { createSerialQueue } from '../../helpers/serialQueue';
import type { Survey } from '../../models/survey';
import { findSurvey } from '../database/surveys';
import type { ServiceContext } from '../ServiceContext';
import { MANIFEST_FILE_NAME } from '../surveyFile/manifest';
import { discardTemporaryFile } from '../surveyFile/temporaryFiles';
import {
  throttleProgress,
  yieldOrCancel,
  type TransferOptions,
} from '../surveyFile/transfer';
import { CSV_HEADER } from './csvRecords';
import { createBaseName, createCsvFileNames } from './fileNames';
import { formatManifest } from './formatManifest';
import { formatHeatGeoJson } from './heatGeoJson';
import { writeSurveyRows, type TextWriter } from './writeSurveyRows';
import { ZipWriter } from './ZipWriter';

const MIME_TYPES = {
  csv: 'text/csv',
  zip: 'application/zip',
  geojson: 'application/geo+json',
};

type ChunkWriter = (chunk: Uint8Array) => Promise<void>;
type SurveyWriter = (survey: Survey, writeText: TextWriter) => Promise<void>;

export class SurveyExporter {
  private readonly enqueueTask = createSerialQueue();
  /** Kept until the next export, because the receiving app may still read it. */
  private lastExportPath: string | null = null;

  constructor(private readonly context: ServiceContext) {}

  async exportSurveys(
    surveyIds: string[],
    format: 'csv' | 'zip',
    { signal, onProgress }: TransferOptions
  ): Promise<void> {
    const { clock, fileStorage } = this.context.platform;
    const surveys = await this.loadSurveys(surveyIds);
    const baseName =
      surveys.length === 1
        ? createBaseName(surveys[0].name, surveys[0].startedAt)
        : createBaseName(
            `Wavetrail ${surveys.length} surveys`,
            clock.getTimeMs()
          );
    const writeSurvey = this.createSurveyWriter(surveys, onProgress);
    const exportPath = await this.writeFile(
      `${baseName}.${format}`,
      async path => {
        const writeChunk: ChunkWriter = async chunk => {
          await fileStorage.appendChunk(path, chunk);
          await yieldOrCancel(signal);
        };
        if (format === 'csv') {
          await this.writeCsv(surveys, writeSurvey, writeChunk);
        } else {
          await this.writeZip(surveys, writeSurvey, writeChunk);
        }
        await yieldOrCancel(signal);
      }
    );
    onProgress(1);
    await this.shareFile(exportPath, MIME_TYPES[format]);
  }

  async exportHeatCells(heatResult: HeatResult, metric: Metric): Promise<void> {
    const { clock, fileStorage } = this.context.platform;
    if (heatResult.heatCells.length === 0) {
      throw new UserFacingError(
        'There are no readings in view. Move the map to the area that you want to share.'
      );
    }
    const baseName = createBaseName(`Wavetrail ${metric}`, clock.getTimeMs());
    const exportPath = await this.writeFile(`${baseName}.geojson`, path =>
      fileStorage.appendChunk(
        path,
        strToU8(formatHeatGeoJson(heatResult, metric))
      )
    );
    await this.shareFile(exportPath, MIME_TYPES.geojson);
  }

  private async loadSurveys(surveyIds: string[]): Promise<Survey[]> {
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

  private createSurveyWriter(
    surveys: Survey[],
    onProgress: TransferOptions['onProgress']
  ): SurveyWriter {
    const reportProgress = throttleProgress(onProgress);
    const totalCount = sum(surveys, survey => survey.readingCount);
    let writtenCount = 0;
    return (survey, writeText) =>
      writeSurveyRows(
        this.context.database,
        survey,
        writeText,
        readingCount => {
          writtenCount += readingCount;
          reportProgress(writtenCount / totalCount);
        }
      );
  }

  private async writeCsv(
    surveys: Survey[],
    writeSurvey: SurveyWriter,
    writeChunk: ChunkWriter
  ): Promise<void> {
    const writeText: TextWriter = text => writeChunk(strToU8(text));
    await writeText(CSV_HEADER);
    for (const survey of surveys) {
      await writeSurvey(survey, writeText);
    }
  }

  private async writeZip(
    surveys: Survey[],
    writeSurvey: SurveyWriter,
    writeChunk: ChunkWriter
  ): Promise<void> {
    const zipWriter = new ZipWriter(writeChunk);
    const fileNames = createCsvFileNames(surveys);
    await zipWriter.addFile(MANIFEST_FILE_NAME, writeText =>
      writeText(
        formatManifest(this.context.platform.device, surveys, fileNames)
      )
    );
    for (const [index, survey] of surveys.entries()) {
      await zipWriter.addFile(fileNames[index], async writeText => {
        await writeText(CSV_HEADER);
        await writeSurvey(survey, writeText);
      });
    }
    await zipWriter.finishArchive();
  }

  /** Replaces the previous export with a new file and returns its path. */
  private writeFile(
    fileName: string,
    writeContent: (path: string) => Promise<void>
  ): Promise<string> {
    return this.enqueueTask(async () => {
      const { fileStorage } = this.context.platform;
      if (this.lastExportPath !== null) {
        await discardTemporaryFile(fileStorage, this.lastExportPath);
      }
      const path = await fileStorage.createTemporaryFile(fileName);
      this.lastExportPath = path;
      await this.discardOnFailure(path, () => writeContent(path));
      return path;
    });
  }

  private shareFile(path: string, mimeType: string): Promise<void> {
    return this.discardOnFailure(path, () =>
      this.context.platform.shareSheet.shareFile(path, mimeType)
    );
  }

  private async discardOnFailure(
    path: string,
    operation: () => Promise<void>
  ): Promise<void> {
    try {
      await operation();
    } catch (error) {
      await discardTemporaryFile(this.context.platform.fileStorage, path);
      throw error;
    }
  }
}
