// Lists a ZIP archive from its central directory (PKWARE APPNOTE, section 4.3).
// fflate's unzipSync needs the whole file in memory. Its streaming Unzip skips
// the directory, so it verifies no checksum and knows no size in advance.
import { strFromU8 } from 'fflate';

import { UserFacingError } from '../../../helpers/errors';
import type { FileStorage, PickedFile } from '../../../platform/FileStorage';

const END_RECORD = { signature: 0x06054b50, sizeBytes: 22 };
const DIRECTORY_HEADER = { signature: 0x02014b50, sizeBytes: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, sizeBytes: 30 };

const MAX_COMMENT_SIZE_BYTES = 0xffff;
/** Room for the most surveys that an import takes, at 400 bytes each. */
const MAX_DIRECTORY_SIZE_BYTES = 2_000_000;
/** Stands in for a size or an offset that is stored in a ZIP64 record. */
const ZIP64_MARKER = 0xffffffff;
const ENCRYPTED_FLAG = 0x0001;
const UTF8_PATH_FLAG = 0x0800;

export interface ZipEntry {
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc: number;
  compressedSizeBytes: number;
  sizeBytes: number;
  headerOffset: number;
}

export class DamagedZipError extends UserFacingError {
  constructor() {
    super(
      'This ZIP file is damaged or incomplete. Download or export it again.'
    );
  }
}

export class UnsupportedZipError extends UserFacingError {
  constructor() {
    super(
      'This ZIP file has a password or is packed in a way that Wavetrail cannot open. Unpack it and import the CSV files.'
    );
  }
}

async function readView(
  fileStorage: FileStorage,
  file: PickedFile,
  offset: number,
  length: number
): Promise<DataView> {
  if (offset + length > file.sizeBytes) {
    throw new DamagedZipError();
  }
  const bytes = await fileStorage.readChunk(file.path, offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function hasRecord(
  view: DataView,
  offset: number,
  record: typeof END_RECORD
): boolean {
  return (
    offset + record.sizeBytes <= view.byteLength &&
    view.getUint32(offset, true) === record.signature
  );
}

async function readDirectory(
  fileStorage: FileStorage,
  file: PickedFile
): Promise<DataView> {
  const tailLength = Math.min(
    file.sizeBytes,
    END_RECORD.sizeBytes + MAX_COMMENT_SIZE_BYTES
  );
  const tail = await readView(
    fileStorage,
    file,
    file.sizeBytes - tailLength,
    tailLength
  );
  for (
    let offset = tailLength - END_RECORD.sizeBytes;
    offset >= 0;
    offset -= 1
  ) {
    if (hasRecord(tail, offset, END_RECORD)) {
      const sizeBytes = tail.getUint32(offset + 12, true);
      const directoryOffset = tail.getUint32(offset + 16, true);
      if (
        sizeBytes > MAX_DIRECTORY_SIZE_BYTES ||
        directoryOffset === ZIP64_MARKER
      ) {
        throw new UnsupportedZipError();
      }
      return readView(fileStorage, file, directoryOffset, sizeBytes);
    }
  }
  throw new DamagedZipError();
}

function parseEntry(directory: DataView, offset: number): ZipEntry {
  const pathBytes = new Uint8Array(
    directory.buffer,
    directory.byteOffset + offset + DIRECTORY_HEADER.sizeBytes,
    directory.getUint16(offset + 28, true)
  );
  const flags = directory.getUint16(offset + 8, true);
  const isLegacyEncoding = (flags & UTF8_PATH_FLAG) === 0;
  const entry = {
    path: strFromU8(pathBytes, isLegacyEncoding),
    isEncrypted: (flags & ENCRYPTED_FLAG) !== 0,
    compressionMethod: directory.getUint16(offset + 10, true),
    crc: directory.getInt32(offset + 16, true),
    compressedSizeBytes: directory.getUint32(offset + 20, true),
    sizeBytes: directory.getUint32(offset + 24, true),
    headerOffset: directory.getUint32(offset + 42, true),
  };
  if (entry.sizeBytes === ZIP64_MARKER || entry.headerOffset === ZIP64_MARKER) {
    throw new UnsupportedZipError();
  }
  return entry;
}

export async function listZipEntries(
  fileStorage: FileStorage,
  file: PickedFile
): Promise<ZipEntry[]> {
  const directory = await readDirectory(fileStorage, file);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < directory.byteLength) {
    if (!hasRecord(directory, offset, DIRECTORY_HEADER)) {
      throw new DamagedZipError();
    }
    const pathLength = directory.getUint16(offset + 28, true);
    const extraLength = directory.getUint16(offset + 30, true);
    const commentLength = directory.getUint16(offset + 32, true);
    const endOffset =
      offset +
      DIRECTORY_HEADER.sizeBytes +
      pathLength +
      extraLength +
      commentLength;
    if (endOffset > directory.byteLength) {
      throw new DamagedZipError();
    }
    entries.push(parseEntry(directory, offset));
    offset = endOffset;
  }
  return entries;
}

/** Returns the offset of the compressed data, which follows a local header. */
export async function findDataOffset(
  fileStorage: FileStorage,
  file: PickedFile,
  entry: ZipEntry
): Promise<number> {
  const header = await readView(
    fileStorage,
    file,
    entry.headerOffset,
    LOCAL_HEADER.sizeBytes
  );
  const pathLength = header.getUint16(26, true);
  const extraLength = header.getUint16(28, true);
  const dataOffset =
    entry.headerOffset + LOCAL_HEADER.sizeBytes + pathLength + extraLength;
  if (
    !hasRecord(header, 0, LOCAL_HEADER) ||
    dataOffset + entry.compressedSizeBytes > file.sizeBytes
  ) {
    throw new DamagedZipError();
  }
  return dataOffset;
}
