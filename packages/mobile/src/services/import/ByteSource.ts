// A picked file or a ZIP entry, read in small chunks.
import type { FileStorage, PickedFile } from '../../platform/FileStorage';

/** About 200 rows, which one task can decode and parse. */
export const CHUNK_SIZE_BYTES = 32 * 1024;

/** Resolves to the next chunk, or to null at the end. */
export type ChunkReader = () => Promise<Uint8Array | null>;

export interface ByteSource {
  name: string;
  sizeBytes: number;
  /** Each reader starts at the first byte. */
  createReader(): ChunkReader;
}

export function createRangeReader(
  fileStorage: FileStorage,
  file: PickedFile,
  startOffset: number,
  endOffset: number
): ChunkReader {
  let offset = startOffset;
  return async () => {
    const length = Math.min(CHUNK_SIZE_BYTES, endOffset - offset);
    if (length === 0) {
      return null;
    }
    const chunk = await fileStorage.readChunk(file.path, offset, length);
    offset += length;
    return chunk;
  };
}

/** Returns a reader whose chunks, except the last, have `sizeBytes` bytes. */
export function resizeChunks(
  readChunk: ChunkReader,
  sizeBytes: number
): ChunkReader {
  let input: Uint8Array | null = new Uint8Array(0);
  return async () => {
    const output = new Uint8Array(sizeBytes);
    let length = 0;
    while (input !== null && length < sizeBytes) {
      const part: Uint8Array = input.subarray(0, sizeBytes - length);
      output.set(part, length);
      length += part.length;
      input =
        length < sizeBytes ? await readChunk() : input.subarray(part.length);
    }
    return length > 0 ? output.subarray(0, length) : null;
  };
}
