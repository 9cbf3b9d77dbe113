// Unpacks one ZIP entry in chunks, and verifies its size and checksum.
import { Inflate, ZipPassThrough } from 'fflate';

import { yieldToEventLoop } from '../../../helpers/eventLoop';
import type { FileStorage, PickedFile } from '../../../platform/FileStorage';
import { DEFLATE_METHOD, STORED_METHOD } from '../../surveyFile/zipMethods';
import {
  createRangeReader,
  type ByteSource,
  type ChunkReader,
} from './ByteSource';
import {
  DamagedZipError,
  findDataOffset,
  UnsupportedZipError,
  type ZipEntry,
} from './zipDirectory';

/** Of survey CSV, so that one read usually inflates to at most one chunk. */
const EXPECTED_COMPRESSION_RATIO = 8;

function inflateChunks(
  readInput: ChunkReader,
  maxChunkSizeBytes: number
): ChunkReader {
  const chunks: Uint8Array[] = [];
  const inflate = new Inflate(output => {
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
        inflate.push(input);
      } catch {
        throw new DamagedZipError();
      }
    }
    return chunks.shift() ?? null;
  };
}

function verifyChunks(readChunk: ChunkReader, entry: ZipEntry): ChunkReader {
  // fflate offers its CRC-32 only through this stream.
  const checksum = new ZipPassThrough(entry.path);
  checksum.ondata = () => undefined;
  return async () => {
    const chunk = await readChunk();
    if (chunk === null) {
      if (checksum.size < entry.sizeBytes) {
        throw new DamagedZipError();
      }
      return null;
    }
    const isLast = checksum.size + chunk.length >= entry.sizeBytes;
    checksum.push(chunk, isLast);
    if (
      isLast &&
      (checksum.size > entry.sizeBytes || (checksum.crc | 0) !== entry.crc)
    ) {
      throw new DamagedZipError();
    }
    return chunk;
  };
}

export function getEntryName(entry: ZipEntry): string {
  return entry.path.replace(/^.*[/\\]/, '');
}

export async function openZipEntry(
  fileStorage: FileStorage,
  file: PickedFile,
  entry: ZipEntry
): Promise<ByteSource> {
  const isStored = entry.compressionMethod === STORED_METHOD;
  const isDeflated = entry.compressionMethod === DEFLATE_METHOD;
  if (entry.isEncrypted || !(isStored || isDeflated)) {
    throw new UnsupportedZipError();
  }
  const startOffset = await findDataOffset(fileStorage, file, entry);
  const endOffset = startOffset + entry.compressedSizeBytes;
  const createEntryReader = (sizeBytes: number): ChunkReader =>
    createRangeReader(fileStorage, file, [startOffset, endOffset], sizeBytes);
  return {
    name: getEntryName(entry),
    sizeBytes: entry.sizeBytes,
    createReader: maxChunkSizeBytes => {
      const readChunk = isStored
        ? createEntryReader(maxChunkSizeBytes)
        : inflateChunks(
            createEntryReader(maxChunkSizeBytes / EXPECTED_COMPRESSION_RATIO),
            maxChunkSizeBytes
          );
      return verifyChunks(readChunk, entry);
    },
  };
}
