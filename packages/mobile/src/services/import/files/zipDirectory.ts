// Reads from a ZIP's central directory (PKWARE APPNOTE, section 4.3) what fflate
// does not check: each entry's checksum, sizes and byte range. Its unzipSync
// needs the whole file in memory, and its streaming Unzip ends an entry of
// unknown size at any four bytes of data that equal a record signature.
import { strFromU8 } from 'fflate';

import { UserFacingError } from '../../../helpers/errors';
import type { FileStorage, PickedFile } from '../../../platform/FileStorage';

const END_RECORD = { signature: 0x06054b50, sizeBytes: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, sizeBytes: 20 };
const ZIP64_END_RECORD_SIZE_BYTES = 56;
const DIRECTORY_HEADER = { signature: 0x02014b50, sizeBytes: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, sizeBytes: 30 };

const MAX_COMMENT_SIZE_BYTES = 0xffff;
/** Room for the most surveys that an import takes, at 400 bytes each. */
const MAX_DIRECTORY_SIZE_BYTES = 2_000_000;
/** Stands in for a size or an offset that is stored in a ZIP64 record. */
const ZIP64_MARKER = 0xffffffff;
const ZIP64_EXTRA_FIELD_ID = 0x0001;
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
    offset >= 0 &&
    offset + record.sizeBytes <= view.byteLength &&
    view.getUint32(offset, true) === record.signature
  );
}

function sliceView(view: DataView, offset: number, length: number): DataView {
  if (offset + length > view.byteLength) {
    throw new DamagedZipError();
  }
  return new DataView(view.buffer, view.byteOffset + offset, length);
}

function getUint64(view: DataView, offset: number): number {
  const field = sliceView(view, offset, 8);
  return field.getUint32(0, true) + field.getUint32(4, true) * 2 ** 32;
}

async function readDirectory(
  fileStorage: FileStorage,
  file: PickedFile
): Promise<DataView> {
  const readRange = (offset: number, length: number): Promise<DataView> =>
    readView(fileStorage, file, offset, length);
  const tailLength = Math.min(
    file.sizeBytes,
    ZIP64_LOCATOR.sizeBytes + END_RECORD.sizeBytes + MAX_COMMENT_SIZE_BYTES
  );
  const tail = await readRange(file.sizeBytes - tailLength, tailLength);
  let endOffset = tailLength - END_RECORD.sizeBytes;
  while (!hasRecord(tail, endOffset, END_RECORD)) {
    if (endOffset <= 0) {
      throw new DamagedZipError();
    }
    endOffset -= 1;
  }
  let sizeBytes = tail.getUint32(endOffset + 12, true);
  let directoryOffset = tail.getUint32(endOffset + 16, true);
  const locatorOffset = endOffset - ZIP64_LOCATOR.sizeBytes;
  if (hasRecord(tail, locatorOffset, ZIP64_LOCATOR)) {
    const zip64EndRecord = await readRange(
      getUint64(tail, locatorOffset + 8),
      ZIP64_END_RECORD_SIZE_BYTES
    );
    sizeBytes = getUint64(zip64EndRecord, 40);
    directoryOffset = getUint64(zip64EndRecord, 48);
  }
  if (sizeBytes > MAX_DIRECTORY_SIZE_BYTES) {
    throw new UnsupportedZipError();
  }
  return readRange(directoryOffset, sizeBytes);
}

function findZip64Field(extraFields: DataView): DataView {
  let offset = 0;
  while (true) {
    const fieldHeader = sliceView(extraFields, offset, 4);
    const length = fieldHeader.getUint16(2, true);
    if (fieldHeader.getUint16(0, true) === ZIP64_EXTRA_FIELD_ID) {
      return sliceView(extraFields, offset + 4, length);
    }
    offset += 4 + length;
  }
}

/** Replaces each ZIP64_MARKER in `values` with the next value of the ZIP64 field. */
function resolveZip64Values(values: number[], extraFields: DataView): number[] {
  let markerCount = 0;
  return values.map(value =>
    value === ZIP64_MARKER
      ? getUint64(findZip64Field(extraFields), 8 * markerCount++)
      : value
  );
}

/** `header` is one record of the directory, with its path and extra fields. */
function parseEntry(header: DataView): ZipEntry {
  const flags = header.getUint16(8, true);
  const pathBytes = new Uint8Array(
    header.buffer,
    header.byteOffset + DIRECTORY_HEADER.sizeBytes,
    header.getUint16(28, true)
  );
  const extraFields = sliceView(
    header,
    DIRECTORY_HEADER.sizeBytes + pathBytes.length,
    header.getUint16(30, true)
  );
  const [sizeBytes, compressedSizeBytes, headerOffset] = resolveZip64Values(
    [24, 20, 42].map(offset => header.getUint32(offset, true)),
    extraFields
  );
  const isLegacyEncoding = (flags & UTF8_PATH_FLAG) === 0;
  return {
    path: strFromU8(pathBytes, isLegacyEncoding),
    isEncrypted: (flags & ENCRYPTED_FLAG) !== 0,
    compressionMethod: header.getUint16(10, true),
    crc: header.getInt32(16, true),
    compressedSizeBytes,
    sizeBytes,
    headerOffset,
  };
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
    const length =
      DIRECTORY_HEADER.sizeBytes + pathLength + extraLength + commentLength;
    entries.push(parseEntry(sliceView(directory, offset, length)));
    offset += length;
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
