// Unpacks a gzip file in chunks, and verifies its size and checksum.
import { Gunzip } from 'fflate';

import { UserFacingError } from '../../../helpers/errors';
import {
  assertWithinLimit,
  BYTES_PER_MB,
  describeLimit,
  IMPORT_LIMITS,
} from '../../surveyFile/limits';
import { assertNotCancelled } from '../../surveyFile/transfer';
import { CHUNK_SIZE_BYTES, type ByteSource } from './ByteSource';
import { inflateChunks, verifyChunks } from './decompression';

/** The CRC-32 of the content, then its size. */
const TRAILER_SIZE_BYTES = 8;

/** Reads all of `source`, because a ZIP entry cannot be read from its end. */
async function readTrailer(
  source: ByteSource,
  signal: AbortSignal
): Promise<DataView> {
  const readChunk = source.createReader(CHUNK_SIZE_BYTES);
  let trailer = new Uint8Array(TRAILER_SIZE_BYTES);
  for (let chunk = await readChunk(); chunk; chunk = await readChunk()) {
    assertNotCancelled(signal);
    trailer = Uint8Array.of(
      ...trailer,
      ...chunk.subarray(-TRAILER_SIZE_BYTES)
    ).slice(-TRAILER_SIZE_BYTES);
  }
  return new DataView(trailer.buffer);
}

export async function openGzipSource(
  source: ByteSource,
  signal: AbortSignal
): Promise<ByteSource> {
  const { name } = source;
  assertWithinLimit('unpackedSizeMb', source.sizeBytes / BYTES_PER_MB);
  const trailer = await readTrailer(source, signal);
  const crc = trailer.getInt32(0, true);
  const sizeBytes = trailer.getUint32(4, true);
  // The last bytes of a truncated file are data, which read as an arbitrary size.
  if (sizeBytes > IMPORT_LIMITS.unpackedSizeMb.max * BYTES_PER_MB) {
    throw new UserFacingError(
      `${name} is incomplete, or holds more than ${describeLimit('unpackedSizeMb')}. Download it again, or choose a smaller file.`
    );
  }
  const createError = (): Error =>
    new UserFacingError(
      `${name} is damaged or incomplete. Download it again, or unpack it and import its content.`
    );
  return {
    name,
    sizeBytes,
    createReader: maxChunkSizeBytes =>
      verifyChunks(
        inflateChunks(
          Gunzip,
          source.createReader,
          maxChunkSizeBytes,
          createError
        ),
        { crc, sizeBytes },
        createError
      ),
  };
}
