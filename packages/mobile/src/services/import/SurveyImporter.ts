// Imports a picked CSV or ZIP file: all of its surveys, or none of them.
import { createSerialQueue } from '../../helpers/serialQueue';
import type { PickedFile } from '../../platform/FileStorage';
import type { SurveyArchive } from '../archive/SurveyArchive';
import type { ServiceContext } from '../ServiceContext';
import { discardTemporaryFile } from '../surveyFile/temporaryFiles';
import { throttleProgress, type TransferOptions } from '../surveyFile/transfer';
import { readCsvRows } from './csv/readCsvRows';
import { openImportFile, type ImportFile } from './files/openImportFile';
import { assertExactRowCount, isNearRowLimit } from './files/rowCounting';
import { createTextReader } from './files/textDecoding';
import { resetStagedRadioDetails } from './importQueries';
import type { ImportResult } from './ImportResult';
import { ImportSession } from './ImportSession';

/** The share of the progress bar that counting the rows takes, if it is needed. */
const COUNTING_PROGRESS_SHARE = 0.2;

export class SurveyImporter {
  /** Imports share one staging table, so they run one at a time. */
  private readonly enqueueTask = createSerialQueue();

  constructor(
    private readonly context: ServiceContext,
    private readonly surveyArchive: SurveyArchive
  ) {}

  /** Deletes `file`, which is a temporary copy, whatever the outcome. */
  importFile(
    file: PickedFile,
    options: TransferOptions
  ): Promise<ImportResult> {
    const { fileStorage } = this.context.platform;
    return this.enqueueTask(async () => {
      try {
        const importFile = await openImportFile(
          fileStorage,
          file,
          options.signal
        );
        const result = await this.storeSurveys(importFile, options);
        this.context.events.emit('surveysChanged');
        this.context.events.emit('heatChanged');
        options.onProgress(1);
        return result;
      } finally {
        await discardTemporaryFile(fileStorage, file.path);
      }
    });
  }

  private async storeSurveys(
    { csvSources, sizeBytes, manifestSurveys }: ImportFile,
    { signal, onProgress }: TransferOptions
  ): Promise<ImportResult> {
    const { database } = this.context;
    const reportProgress = throttleProgress(onProgress);
    let fraction = 0;
    if (await isNearRowLimit(csvSources, signal)) {
      await assertExactRowCount(csvSources, {
        signal,
        onProgress: countedFraction =>
          reportProgress(countedFraction * COUNTING_PROGRESS_SHARE),
      });
      fraction = COUNTING_PROGRESS_SHARE;
    }
    const session = new ImportSession({
      database,
      signal,
      manifestSurveys,
      sizeBytes,
    });
    const fractionPerByte = (1 - fraction) / sizeBytes;
    await database.runTransaction(resetStagedRadioDetails);
    try {
      for (const source of csvSources) {
        const readText = createTextReader(source, byteCount => {
          reportProgress(fraction);
          fraction += byteCount * fractionPerByte;
        });
        await readCsvRows(source.name, readText, rows => session.addRows(rows));
      }
      return await session.finishImport();
    } catch (error) {
      await this.discardSurveys(session.listStoredSurveyIds());
      throw error;
    }
  }

  private async discardSurveys(surveyIds: string[]): Promise<void> {
    if (surveyIds.length > 0) {
      // If this fails too, as on a full disk, the surveys stay hidden until the
      // next launch deletes them. The original error is the one to report.
      await this.surveyArchive.deleteSurveys(surveyIds).catch(() => undefined);
    }
  }
}
