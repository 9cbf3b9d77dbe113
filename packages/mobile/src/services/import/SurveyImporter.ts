// Imports the picked files: all of their surveys, or none of them.
import { createSerialQueue } from '../../helpers/serialQueue';
import type { PickedFile } from '../../platform/FileStorage';
import type { SurveyArchive } from '../archive/SurveyArchive';
import { deleteUnusedImages } from '../floorPlan/planImages';
import type { ServiceContext } from '../ServiceContext';
import { discardTemporaryFile } from '../surveyFile/temporaryFiles';
import {
  assertNotCancelled,
  throttleProgress,
  type TransferOptions,
} from '../surveyFile/transfer';
import { listImportLogs } from './files/importLogs';
import {
  getTotalSizeBytes,
  openImportFiles,
  type ImportFile,
} from './files/openImportFile';
import { assertRowCount } from './files/rowCounting';
import { getLastReadingKey } from './importQueries';
import type { ImportResult } from './ImportResult';
import { ImportSession } from './ImportSession';
import { PlanImageImporter } from './PlanImageImporter';

/** The share of the progress bar that counting the rows takes. */
const COUNTING_PROGRESS_SHARE = 0.05;

export class SurveyImporter {
  /** Imports run one at a time, so that each can report what was already stored. */
  private readonly enqueueTask = createSerialQueue();

  constructor(
    private readonly context: ServiceContext,
    private readonly surveyArchive: SurveyArchive
  ) {}

  /** Deletes `files`, which are temporary copies, whatever the outcome. */
  importFiles(
    files: PickedFile[],
    options: TransferOptions
  ): Promise<ImportResult> {
    const { fileStorage } = this.context.platform;
    return this.enqueueTask(async () => {
      try {
        const importFiles = await openImportFiles(
          fileStorage,
          files,
          options.signal
        );
        const result = await this.storeSurveys(importFiles, options);
        this.context.events.emit('surveysChanged');
        this.context.events.emit('heatChanged');
        options.onProgress(1);
        return result;
      } finally {
        for (const { path } of files) {
          await discardTemporaryFile(fileStorage, path);
        }
      }
    });
  }

  private async storeSurveys(
    importFiles: ImportFile[],
    { signal, onProgress }: TransferOptions
  ): Promise<ImportResult> {
    const { database } = this.context;
    const csvFiles = importFiles.flatMap(importFile => importFile.csvFiles);
    const sizeBytes = getTotalSizeBytes(csvFiles);
    const reportProgress = throttleProgress(onProgress);
    let fraction = 0;

    function createReadListener(
      progressShare: number
    ): (byteCount: number) => void {
      return byteCount => {
        reportProgress(fraction);
        assertNotCancelled(signal);
        fraction += (progressShare * byteCount) / sizeBytes;
      };
    }

    await assertRowCount(csvFiles, createReadListener(COUNTING_PROGRESS_SHARE));
    const imageImporter = new PlanImageImporter(
      this.context.platform,
      importFiles.flatMap(importFile => importFile.imageSources),
      signal
    );
    const session = new ImportSession({
      database,
      signal,
      importFiles,
      imageImporter,
      existingSurveys: await this.surveyArchive.listSurveys(),
      lastExistingKey: await getLastReadingKey(database),
    });
    const onBytesRead = createReadListener(1 - COUNTING_PROGRESS_SHARE);
    try {
      for (const log of await listImportLogs(importFiles, signal)) {
        await session.addLog(log, onBytesRead);
      }
      return await session.finishImport();
    } catch (error) {
      // If this fails too, as on a full disk, the next launch deletes the rest.
      // The original error is the one to report.
      await this.discardImport(session, imageImporter).catch(() => undefined);
      throw error;
    }
  }

  private async discardImport(
    session: ImportSession,
    imageImporter: PlanImageImporter
  ): Promise<void> {
    const surveyIds = session.listStoredSurveyIds();
    if (surveyIds.length > 0) {
      await deleteUnusedImages(
        this.context,
        imageImporter.listStoredImageIds()
      );
      await this.surveyArchive.deleteSurveys(surveyIds);
    }
  }
}
