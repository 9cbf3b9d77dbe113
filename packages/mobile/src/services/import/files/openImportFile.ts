// Finds the survey files and the manifest in a picked file, and rejects one that
// has no survey or exceeds the size limit.
import { sum } from 'd3-array';
import { strFromU8 } from 'fflate';

import { UserFacingError } from '../../../helpers/errors';
import type { FileStorage, PickedFile } from '../../../platform/FileStorage';
import { assertWithinLimit, BYTES_PER_MB } from '../../surveyFile/limits';
import {
  MANIFEST_FILE_NAME,
  type ManifestSurvey,
} from '../../surveyFile/manifest';
import { assertNotCancelled } from '../../surveyFile/transfer';
import { IMPORT_FORMATS } from '../formats/importFormats';
import { createRangeReader, type ByteSource } from './ByteSource';
import { detectFormat, type CsvFile } from './detectFormat';
import { readManifestSurveys } from './readManifestSurveys';
import { readLeadingText } from './textDecoding';
import { listZipEntries, type ZipEntry } from './zipDirectory';
import { getEntryName, openZipEntry } from './zipEntrySource';

const ZIP_SIGNATURE = 'PK\x03\x04';
/** The entries of a ZIP whose header is examined. */
const TEXT_FILE_PATTERN = /\.(csv|tsv|txt)$/i;

export interface ImportFile {
  csvFiles: CsvFile[];
  manifestSurveys: ManifestSurvey[];
  /** The entries of a ZIP that no format matches. */
  ignoredFileNames: string[];
}

/** Returns the unpacked size of `csvFiles`. */
export function getTotalSizeBytes(csvFiles: CsvFile[]): number {
  return sum(csvFiles, ({ source }) => source.sizeBytes);
}

function describeFormats(): string {
  const descriptions = IMPORT_FORMATS.map(format => format.description);
  return `Wavetrail opens ${descriptions.join(', ')}. If this is a spreadsheet, save it as “CSV UTF-8” and import that.`;
}

/** False for a directory, and for metadata such as macOS's `._NAME` files. */
function isVisibleFile(entry: ZipEntry): boolean {
  return /^[^.]/.test(getEntryName(entry));
}

function isManifest(entry: ZipEntry): boolean {
  return getEntryName(entry).toLowerCase() === MANIFEST_FILE_NAME;
}

async function openZipFile(
  fileStorage: FileStorage,
  file: PickedFile,
  signal: AbortSignal
): Promise<ImportFile> {
  const openEntry = (entry: ZipEntry): Promise<ByteSource> =>
    openZipEntry(fileStorage, file, entry);
  const entries = (await listZipEntries(fileStorage, file)).filter(
    isVisibleFile
  );
  // The version is checked first, because a newer format may have other columns.
  let manifestSurveys: ManifestSurvey[] = [];
  for (const entry of entries.filter(isManifest)) {
    manifestSurveys = manifestSurveys.concat(
      await readManifestSurveys(await openEntry(entry), signal)
    );
    assertWithinLimit('surveyCount', manifestSurveys.length);
  }
  const csvFiles: CsvFile[] = [];
  const ignoredFileNames: string[] = [];
  for (const entry of entries.filter(other => !isManifest(other))) {
    const csvFile = TEXT_FILE_PATTERN.test(entry.path)
      ? await detectFormat(await openEntry(entry), IMPORT_FORMATS)
      : null;
    if (csvFile) {
      csvFiles.push(csvFile);
    } else {
      ignoredFileNames.push(getEntryName(entry));
    }
    assertWithinLimit('surveyCount', csvFiles.length);
    assertNotCancelled(signal);
  }
  if (csvFiles.length === 0) {
    throw new UserFacingError(
      `${file.name} holds no file with the header row of a survey. ${describeFormats()}`
    );
  }
  return { csvFiles, manifestSurveys, ignoredFileNames };
}

async function openCsvFile(
  fileStorage: FileStorage,
  file: PickedFile
): Promise<ImportFile> {
  const { name, sizeBytes } = file;
  const source: ByteSource = {
    name,
    sizeBytes,
    createReader: maxChunkSizeBytes =>
      createRangeReader(fileStorage, file, [0, sizeBytes], maxChunkSizeBytes),
  };
  const csvFile = await detectFormat(source, IMPORT_FORMATS);
  if (csvFile) {
    return { csvFiles: [csvFile], manifestSurveys: [], ignoredFileNames: [] };
  }
  const isEmpty = (await readLeadingText(source)).trim() === '';
  throw new UserFacingError(
    isEmpty
      ? `${name} is empty. Choose another file.`
      : `${name} does not have the header row of a survey. ${describeFormats()}`
  );
}

/** Goes by content, because pickers and mail apps change names and types. */
async function isZipFile(
  fileStorage: FileStorage,
  file: PickedFile
): Promise<boolean> {
  if (file.sizeBytes < ZIP_SIGNATURE.length) {
    return false;
  }
  const bytes = await fileStorage.readChunk(file.path, 0, ZIP_SIGNATURE.length);
  return strFromU8(bytes, true) === ZIP_SIGNATURE;
}

export async function openImportFile(
  fileStorage: FileStorage,
  file: PickedFile,
  signal: AbortSignal
): Promise<ImportFile> {
  const importFile = (await isZipFile(fileStorage, file))
    ? await openZipFile(fileStorage, file, signal)
    : await openCsvFile(fileStorage, file);
  assertWithinLimit(
    'unpackedSizeMb',
    getTotalSizeBytes(importFile.csvFiles) / BYTES_PER_MB
  );
  return importFile;
}
