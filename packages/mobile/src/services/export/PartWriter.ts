// Writes one export file, as CSV or as a ZIP.
import { strToU8 } from 'fflate';

import { UserFacingError } from '../../helpers/errors';
import type { Survey } from '../../models/survey';
import type { ServiceContext } from '../ServiceContext';
import {
  BYTES_PER_MB,
  describeLimit,
  IMPORT_LIMITS,
} from '../surveyFile/limits';
import { MANIFEST_FILE_NAME } from '../surveyFile/manifest';
import { CSV_HEADER } from './csvRecords';
import { createCsvFileNames } from './fileNames';
import { formatManifest } from './formatManifest';
import type { ExportPart } from './planExportParts';
import { writePlanImages } from './writePlanImages';
import { writeSurveyRows, type TextWriter } from './writeSurveyRows';
import { ZipWriter, type ChunkWriter } from './ZipWriter';

export class PartWriter {
  private csvSizeBytes = 0;

  constructor(
    private readonly context: ServiceContext,
    private readonly onReadingsWritten: (readingCount: number) => void
  ) {}

  /** Returns the number of readings. */
  async writeCsv(part: ExportPart, writeChunk: ChunkWriter): Promise<number> {
    const writeText: TextWriter = text => writeChunk(this.encodeCsv(text));
    await writeText(CSV_HEADER);
    let readingCount = 0;
    for (const segment of part) {
      readingCount += await writeSurveyRows(
        this.context.database,
        segment,
        writeText,
        this.onReadingsWritten
      );
    }
    return readingCount;
  }

  async writeZip(part: ExportPart, writeChunk: ChunkWriter): Promise<void> {
    const zipWriter = new ZipWriter(writeChunk);
    const fileNames = createCsvFileNames(part.map(({ survey }) => survey));
    const surveys: Survey[] = [];
    for (const [index, segment] of part.entries()) {
      await zipWriter.addFile(fileNames[index], async writeEntryChunk => {
        const readingCount = await this.writeCsv([segment], writeEntryChunk);
        surveys.push({ ...segment.survey, readingCount });
      });
    }
    const { device, imageStorage } = this.context.platform;
    await writePlanImages(imageStorage, surveys, zipWriter);
    await zipWriter.addFile(MANIFEST_FILE_NAME, writeEntryChunk =>
      writeEntryChunk(strToU8(formatManifest(device, surveys, fileNames)))
    );
    await zipWriter.finishArchive();
  }

  /** Only a full part whose names are unusually long reaches the size limit. */
  private encodeCsv(text: string): Uint8Array {
    const bytes = strToU8(text);
    this.csvSizeBytes += bytes.length;
    if (this.csvSizeBytes / BYTES_PER_MB > IMPORT_LIMITS.unpackedSizeMb.max) {
      throw new UserFacingError(
        `This export has more than ${describeLimit('unpackedSizeMb')}, which is the most that a file can hold. Select fewer surveys, or give them shorter names.`
      );
    }
    return bytes;
  }
}
