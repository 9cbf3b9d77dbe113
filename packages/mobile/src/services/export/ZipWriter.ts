// Streams text files into a ZIP archive.
import { strToU8, Zip, ZipDeflate } from 'fflate';

import type { TextWriter } from './writeSurveyRows';

/** Under Hermes, level 1 takes a third of the default level's time. */
const COMPRESSION_LEVEL = 1;

export class ZipWriter {
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    this.pendingChunks.push(chunk);
  });

  constructor(
    private readonly writeChunk: (chunk: Uint8Array) => Promise<void>
  ) {}

  async addFile(
    fileName: string,
    writeContent: (writeText: TextWriter) => Promise<void>
  ): Promise<void> {
    const entry = new ZipDeflate(fileName, { level: COMPRESSION_LEVEL });
    this.zip.add(entry);
    await writeContent(text => {
      entry.push(strToU8(text));
      return this.flushChunks();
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
