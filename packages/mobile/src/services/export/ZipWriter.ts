// Streams text files into a ZIP archive.
import { sum } from 'd3-array';
import { strToU8, Zip } from 'fflate';

import { yieldToEventLoop } from '../../helpers/eventLoop';
import { DeflatedEntry } from './DeflatedEntry';
import type { TextWriter } from './writeSurveyRows';

/** What one task compresses. */
const DEFLATE_STEP_BYTES = 16 * 1024;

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
    const entry = new DeflatedEntry(fileName);
    this.zip.add(entry);
    await writeContent(async text => {
      const bytes = strToU8(text);
      for (let start = 0; start < bytes.length; start += DEFLATE_STEP_BYTES) {
        await yieldToEventLoop();
        entry.push(bytes.subarray(start, start + DEFLATE_STEP_BYTES));
      }
      await this.flushChunks();
    });
    entry.push(new Uint8Array(0), true);
    await this.flushChunks();
  }

  finishArchive(): Promise<void> {
    this.zip.end();
    return this.flushChunks();
  }

  private async flushChunks(): Promise<void> {
    const chunks = this.pendingChunks.splice(0);
    const bytes = new Uint8Array(sum(chunks, chunk => chunk.length));
    let offset = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    await this.writeChunk(bytes);
  }
}
