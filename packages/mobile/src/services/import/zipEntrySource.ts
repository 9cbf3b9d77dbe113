// Unpacks one ZIP entry in chunks, and verifies its size and checksum.
import { Inflate, ZipPassThrough } from 'fflate';

import type { FileStorage, PickedFile } from '../../platform/FileStorage';
import { DEFLATE_METHOD, STORED_METHOD } from '../surveyFile/zipMethods';
import {
  CHUNK_SIZE_BYTES,
  createRangeReader,
  resizeChunks,
  type ByteSource,
  type ChunkReader,
} from './ByteSource';
import {
  DamagedZipError,
  findDataOffset,
  UnsupportedZipError,
  type ZipEntry,
} from './zipDirectory';

/** DEFLATE expands up to 1,032 times, so one step yields about 1 MB at most. */
const INFLATE_STEP_BYTES = 1024;
/** Inflating and verifying a chunk takes about as long as parsing it. */
const INFLATED_CHUNK_SIZE_BYTES = CHUNK_SIZE_BYTES / 2;

function inflateChunks(readCompressedChunk: ChunkReader): ChunkReader {
  const readInput = resizeChunks(readCompressedChunk, INFLATE_STEP_BYTES);
  const outputChunks: Uint8Array[] = [];
  const inflate = new Inflate(chunk => outputChunks.push(chunk));
  return resizeChunks(async () => {
    while (outputChunks.length === 0) {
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
    return outputChunks.shift() ?? null;
  }, INFLATED_CHUNK_SIZE_BYTES);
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
  return {
    name: getEntryName(entry),
    sizeBytes: entry.sizeBytes,
    createReader: () => {
      const readChunk = createRangeReader(
        fileStorage,
        file,
        startOffset,
        endOffset
      );
      return verifyChunks(
        isStored ? readChunk : inflateChunks(readChunk),
        entry
      );
    },
  };
}
