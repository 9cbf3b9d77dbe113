// Inflates a ZIP entry or a gzip file in chunks, and verifies the result.
import { ZipPassThrough, type Gunzip, type Inflate } from 'fflate';

import { yieldToEventLoop } from '../../../helpers/eventLoop';
import type { ByteSource, ChunkReader } from './ByteSource';

/** Of survey CSV, so that one read usually inflates to at most one chunk. */
const EXPECTED_COMPRESSION_RATIO = 8;

/** The reader throws the result of `createError` if the input is invalid. */
export function inflateChunks(
  Decompressor: typeof Inflate | typeof Gunzip,
  createInputReader: ByteSource['createReader'],
  maxChunkSizeBytes: number,
  createError: () => Error
): ChunkReader {
  const readInput = createInputReader(
    Math.ceil(maxChunkSizeBytes / EXPECTED_COMPRESSION_RATIO)
  );
  const chunks: Uint8Array[] = [];
  const decompressor = new Decompressor(output => {
    for (let start = 0; start < output.length; start += maxChunkSizeBytes) {
      chunks.push(output.subarray(start, start + maxChunkSizeBytes));
    }
  });
  return async () => {
    if (chunks.length > 0) {
      await yieldToEventLoop();
    }
    while (chunks.length === 0) {
      const input = await readInput();
      if (input === null) {
        return null;
      }
      try {
        decompressor.push(input);
      } catch {
        throw createError();
      }
    }
    return chunks.shift() ?? null;
  };
}

/** The reader throws the result of `createError` unless the content is as `expected`. */
export function verifyChunks(
  readChunk: ChunkReader,
  expected: { sizeBytes: number; crc: number },
  createError: () => Error
): ChunkReader {
  // fflate offers its CRC-32 only through this stream.
  const checksum = new ZipPassThrough('');
  checksum.ondata = () => undefined;
  return async () => {
    const chunk = await readChunk();
    if (chunk === null) {
      if (checksum.size < expected.sizeBytes) {
        throw createError();
      }
      return null;
    }
    const isLast = checksum.size + chunk.length >= expected.sizeBytes;
    checksum.push(chunk, isLast);
    if (
      isLast &&
      (checksum.size > expected.sizeBytes ||
        (checksum.crc | 0) !== expected.crc)
    ) {
      throw createError();
    }
    return chunk;
  };
}
