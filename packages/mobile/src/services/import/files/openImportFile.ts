// Finds the survey files and the manifests in the picked files, and rejects a
// selection that has no survey or exceeds the size limit.
import { sum } from 'd3-array';
import { strFromU8 } from 'fflate';

import { UserFacingError } from '../../../helpers/errors';
import { formatList } from '../../../helpers/formatText';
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
import { openGzipSource } from './gzipSource';
import { readManifestSurveys } from './readManifestSurveys';
import { readLeadingText } from './textDecoding';
import { listZipEntries, type ZipEntry } from './zipDirectory';
import { getEntryName, openZipEntry } from './zipEntrySource';

const ZIP_SIGNATURE = 'PK\x03\x04';
const GZIP_SIGNATURE = '\x1f\x8b';
const SIGNATURE_CHUNK_SIZE_BYTES = 4096;
/** The entries of a ZIP whose header is examined. */
const TEXT_FILE_PATTERN = /\.(csv|tsv|txt|log|wiglecsv)(\.gz)?$/i;

export interface ImportFile {
  csvFiles: CsvFile[];
  manifestSurveys: ManifestSurvey[];
  /** The images of the floor plans in the manifest. */
  imageSources: ByteSource[];
  /** The picked file, or the entries of a ZIP, that no format matches. */
  ignoredFileNames: string[];
}

/** Returns the unpacked size of `csvFiles`. */
export function getTotalSizeBytes(csvFiles: CsvFile[]): number {
  return sum(csvFiles, ({ source }) => source.sizeBytes);
}

function describeFormats(): string {
  const appNames = [...new Set(IMPORT_FORMATS.map(format => format.appName))];
  return `You can import files from ${formatList(appNames, appNames.length)}, alone or in a ZIP. If this is a spreadsheet, save it as “CSV UTF-8” and import that.`;
}

/** Checks the content, because pickers and mail apps change names and types. */
async function hasSignature(
  source: ByteSource,
  signature: string
): Promise<boolean> {
  const chunk = await source.createReader(SIGNATURE_CHUNK_SIZE_BYTES)();
  return (
    chunk !== null &&
    strFromU8(chunk.subarray(0, signature.length), true) === signature
  );
}

/** Returns null if no format matches. */
async function openTextFile(
  source: ByteSource,
  signal: AbortSignal
): Promise<CsvFile | null> {
  const isGzip = await hasSignature(source, GZIP_SIGNATURE);
  return detectFormat(
    isGzip ? await openGzipSource(source, signal) : source,
    IMPORT_FORMATS
  );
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
  const imageSources: ByteSource[] = [];
  const imageFileNames = new Set(
    manifestSurveys.map(({ floorPlan }) => floorPlan?.imageFileName)
  );
  for (const entry of entries.filter(other => !isManifest(other))) {
    const csvFile = TEXT_FILE_PATTERN.test(entry.path)
      ? await openTextFile(await openEntry(entry), signal)
      : null;
    if (csvFile) {
      csvFiles.push(csvFile);
    } else if (imageFileNames.has(getEntryName(entry))) {
      imageSources.push(await openEntry(entry));
    } else {
      ignoredFileNames.push(getEntryName(entry));
    }
    assertWithinLimit('surveyCount', csvFiles.length);
    assertNotCancelled(signal);
  }
  return { csvFiles, manifestSurveys, imageSources, ignoredFileNames };
}

function createFileSource(
  fileStorage: FileStorage,
  file: PickedFile
): ByteSource {
  const { name, sizeBytes } = file;
  return {
    name,
    sizeBytes,
    createReader: maxChunkSizeBytes =>
      createRangeReader(fileStorage, file, [0, sizeBytes], maxChunkSizeBytes),
  };
}

async function openImportFile(
  fileStorage: FileStorage,
  file: PickedFile,
  signal: AbortSignal
): Promise<ImportFile> {
  const source = createFileSource(fileStorage, file);
  if (await hasSignature(source, ZIP_SIGNATURE)) {
    return openZipFile(fileStorage, file, signal);
  }
  const csvFile = await openTextFile(source, signal);
  return {
    csvFiles: csvFile ? [csvFile] : [],
    manifestSurveys: [],
    imageSources: [],
    ignoredFileNames: csvFile ? [] : [file.name],
  };
}

/** Says why none of `sources` is a survey. */
async function describeRejection(sources: ByteSource[]): Promise<string> {
  const [source] = sources;
  if (sources.length > 1) {
    return `None of these files has the header row of a survey. ${describeFormats()}`;
  }
  if (await hasSignature(source, ZIP_SIGNATURE)) {
    return `${source.name} holds no file with the header row of a survey. ${describeFormats()}`;
  }
  return (await readLeadingText(source)).trim() === ''
    ? `${source.name} is empty. Choose another file.`
    : `${source.name} does not have the header row of a survey. ${describeFormats()}`;
}

export async function openImportFiles(
  fileStorage: FileStorage,
  files: PickedFile[],
  signal: AbortSignal
): Promise<ImportFile[]> {
  const importFiles: ImportFile[] = [];
  for (const file of files) {
    importFiles.push(await openImportFile(fileStorage, file, signal));
    assertNotCancelled(signal);
  }
  const csvFiles = importFiles.flatMap(importFile => importFile.csvFiles);
  if (csvFiles.length === 0) {
    throw new UserFacingError(
      await describeRejection(
        files.map(file => createFileSource(fileStorage, file))
      )
    );
  }
  assertWithinLimit(
    'unpackedSizeMb',
    getTotalSizeBytes(csvFiles) / BYTES_PER_MB
  );
  return importFiles;
}
