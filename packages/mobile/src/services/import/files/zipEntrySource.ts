// Unpacks one ZIP entry in chunks, and verifies its size and checksum.
import { Inflate } from 'fflate';

import type { FileStorage, PickedFile } from '../../../platform/FileStorage';
import { DEFLATE_METHOD, STORED_METHOD } from '../../surveyFile/zipMethods';
import {
  createRangeReader,
  type ByteSource,
  type ChunkReader,
} from './ByteSource';
import { inflateChunks, verifyChunks } from './decompression';
import {
  DamagedZipError,
  findDataOffset,
  UnsupportedZipError,
  type ZipEntry,
} from './zipDirectory';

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
  const createError = (): Error => new DamagedZipError();
  return {
    name: getEntryName(entry),
    sizeBytes: entry.sizeBytes,
    createReader: maxChunkSizeBytes => {
      const readChunk = isStored
        ? createEntryReader(maxChunkSizeBytes)
        : inflateChunks(
            Inflate,
            createEntryReader,
            maxChunkSizeBytes,
            createError
          );
      return verifyChunks(readChunk, entry, createError);
    },
  };
}
