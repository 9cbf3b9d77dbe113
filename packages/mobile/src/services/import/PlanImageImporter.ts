// Stores the images of floor plans from a ZIP, each one once. They are decoded
// and encoded again, as a picked one is.
import type { Platform } from '../../platform/Platform';
import { storePlanImage } from '../floorPlan/planImages';
import { assertWithinLimit, BYTES_PER_MB } from '../surveyFile/limits';
import { discardTemporaryFile } from '../surveyFile/temporaryFiles';
import { assertNotCancelled } from '../surveyFile/transfer';
import { CHUNK_SIZE_BYTES, type ByteSource } from './files/ByteSource';

const TEMPORARY_FILE_NAME = 'plan-image';

export class PlanImageImporter {
  private readonly imageIdsBySource = new Map<ByteSource, string | null>();

  constructor(
    private readonly platform: Platform,
    private readonly sources: ByteSource[],
    private readonly signal: AbortSignal
  ) {}

  /** Resolves to the image's id, or to null if it is missing or does not decode. */
  async importImage(fileName: string | null): Promise<string | null> {
    const source = this.sources.find(({ name }) => name === fileName);
    if (!source) {
      return null;
    }
    if (!this.imageIdsBySource.has(source)) {
      const path = await this.extractImage(source);
      const image = await storePlanImage(this.platform, path);
      this.imageIdsBySource.set(source, image?.imageId ?? null);
    }
    return this.imageIdsBySource.get(source) ?? null;
  }

  listStoredImageIds(): string[] {
    return [...this.imageIdsBySource.values()].filter(id => id !== null);
  }

  /** Returns the path of a temporary file. */
  private async extractImage(source: ByteSource): Promise<string> {
    const { fileStorage } = this.platform;
    assertWithinLimit('imageSizeMb', source.sizeBytes / BYTES_PER_MB);
    const path = await fileStorage.createTemporaryFile(TEMPORARY_FILE_NAME);
    const readChunk = source.createReader(CHUNK_SIZE_BYTES);
    try {
      for (let chunk = await readChunk(); chunk; chunk = await readChunk()) {
        await fileStorage.appendChunk(path, chunk);
        assertNotCancelled(this.signal);
      }
      return path;
    } catch (error) {
      await discardTemporaryFile(fileStorage, path);
      throw error;
    }
  }
}
