// Streams files into a ZIP archive.
import { Zip } from 'fflate';

import { DeflatedEntry } from './DeflatedEntry';

/** The most that one task compresses. */
const DEFLATE_STEP_BYTES = 16 * 1024;

export type ChunkWriter = (chunk: Uint8Array) => Promise<void>;

export class ZipWriter {
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    this.pendingChunks.push(chunk);
  });

  constructor(private readonly writeChunk: ChunkWriter) {}

  async addFile(
    fileName: string,
    writeContent: (writeEntryChunk: ChunkWriter) => Promise<void>
  ): Promise<void> {
    const entry = new DeflatedEntry(fileName);
    this.zip.add(entry);
    await writeContent(async chunk => {
      for (let start = 0; start < chunk.length; start += DEFLATE_STEP_BYTES) {
        entry.push(chunk.subarray(start, start + DEFLATE_STEP_BYTES));
        await this.flushChunks();
      }
    });
    entry.push(new Uint8Array(0), true);
    await this.flushChunks();
  }

  finishArchive(): Promise<void> {
    this.zip.end();
    return this.flushChunks();
  }

  private async flushChunks(): Promise<void> {
    for (const chunk of this.pendingChunks.splice(0)) {
      await this.writeChunk(chunk);
    }
  }
}
