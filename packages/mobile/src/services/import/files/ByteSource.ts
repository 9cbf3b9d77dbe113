// A picked file or a ZIP entry, read in small chunks.
import type { FileStorage, PickedFile } from '../../../platform/FileStorage';

/** About 200 rows, which one task can decode and parse. */
export const CHUNK_SIZE_BYTES = 32 * 1024;

/**
 * Resolves to the next chunk, or to null at the end. Each chunk arrives in a
 * task of its own, so a caller needs no timer to let other work run.
 */
export type ChunkReader = () => Promise<Uint8Array | null>;

export interface ByteSource {
  name: string;
  sizeBytes: number;
  /** Each reader starts at the first byte. */
  createReader(maxChunkSizeBytes: number): ChunkReader;
}

export function createRangeReader(
  fileStorage: FileStorage,
  file: PickedFile,
  [startOffset, endOffset]: [number, number],
  maxChunkSizeBytes: number
): ChunkReader {
  let offset = startOffset;
  return async () => {
    const length = Math.min(maxChunkSizeBytes, endOffset - offset);
    if (length === 0) {
      return null;
    }
    const chunk = await fileStorage.readChunk(file.path, offset, length);
    offset += length;
    return chunk;
  };
}
