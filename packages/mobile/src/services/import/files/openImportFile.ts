// Finds the CSV files and the manifest in a picked file, and refuses one that
// exceeds a limit before anything is stored.
import { sum } from 'd3-array';
import { strFromU8 } from 'fflate';

import { UserFacingError } from '../../../helpers/errors';
import type { FileStorage, PickedFile } from '../../../platform/FileStorage';
import {
  assertSupportedVersion,
  assertWithinLimit,
  BYTES_PER_MB,
} from '../../surveyFile/limits';
import {
  MANIFEST_FILE_NAME,
  manifestSchema,
  type Manifest,
} from '../../surveyFile/manifest';
import { assertNotCancelled } from '../../surveyFile/transfer';
import { createRangeReader, type ByteSource } from './ByteSource';
import { assertSampledRowCount } from './rowCounting';
import { createTextReader } from './textDecoding';
import { listZipEntries, type ZipEntry } from './zipDirectory';
import { getEntryName, openZipEntry } from './zipEntrySource';

const ZIP_SIGNATURE = 'PK\x03\x04';
/** Room for the most surveys that an import takes, at 1 kB each. */
const MAX_MANIFEST_SIZE_BYTES = 5_000_000;

export interface ImportFile {
  csvSources: ByteSource[];
  /** The unpacked size of `csvSources`. */
  sizeBytes: number;
  manifestSurveys: Manifest['surveys'];
}

class DamagedManifestError extends UserFacingError {
  constructor() {
    super(
      `The ${MANIFEST_FILE_NAME} in this ZIP file is damaged. Unpack the ZIP and import the CSV files.`
    );
  }
}

function parseManifest(text: string): Manifest {
  try {
    return manifestSchema.parse(JSON.parse(text));
  } catch {
    throw new DamagedManifestError();
  }
}

async function readManifestSurveys(
  source: ByteSource,
  signal: AbortSignal
): Promise<Manifest['surveys']> {
  if (source.sizeBytes > MAX_MANIFEST_SIZE_BYTES) {
    throw new DamagedManifestError();
  }
  const readText = createTextReader(source);
  let json = '';
  for (let text = await readText(); text !== null; text = await readText()) {
    json += text;
    assertNotCancelled(signal);
  }
  const manifest = parseManifest(json);
  assertSupportedVersion(manifest.formatVersion);
  return manifest.surveys;
}

/** macOS adds a `._NAME` file of metadata for each file, under `__MACOSX/`. */
function isCsvEntry(entry: ZipEntry): boolean {
  const name = getEntryName(entry).toLowerCase();
  return name.endsWith('.csv') && !name.startsWith('._');
}

async function openZipFile(
  fileStorage: FileStorage,
  file: PickedFile,
  signal: AbortSignal
): Promise<ImportFile> {
  const entries = await listZipEntries(fileStorage, file);
  const csvEntries = entries.filter(isCsvEntry);
  const manifestEntry = entries.find(
    entry => getEntryName(entry).toLowerCase() === MANIFEST_FILE_NAME
  );
  // The version is checked first, because a newer format may hold no CSV file.
  const manifestSurveys = manifestEntry
    ? await readManifestSurveys(
        await openZipEntry(fileStorage, file, manifestEntry),
        signal
      )
    : [];
  if (csvEntries.length === 0) {
    throw new UserFacingError(
      `${file.name} holds no CSV files. If it is a spreadsheet, save it as “CSV UTF-8” and import that.`
    );
  }
  assertWithinLimit('surveyCount', csvEntries.length);
  const sizeBytes = sum(csvEntries, entry => entry.sizeBytes);
  assertWithinLimit('unpackedSizeMb', sizeBytes / BYTES_PER_MB);
  const csvSources: ByteSource[] = [];
  for (const entry of csvEntries) {
    csvSources.push(await openZipEntry(fileStorage, file, entry));
  }
  return { csvSources, sizeBytes, manifestSurveys };
}

async function openCsvFile(
  fileStorage: FileStorage,
  file: PickedFile
): Promise<ImportFile> {
  const { name, sizeBytes } = file;
  assertWithinLimit('unpackedSizeMb', sizeBytes / BYTES_PER_MB);
  await assertSampledRowCount(fileStorage, file);
  const source: ByteSource = {
    name,
    sizeBytes,
    createReader: maxChunkSizeBytes =>
      createRangeReader(fileStorage, file, [0, sizeBytes], maxChunkSizeBytes),
  };
  return { csvSources: [source], sizeBytes, manifestSurveys: [] };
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
  return (await isZipFile(fileStorage, file))
    ? openZipFile(fileStorage, file, signal)
    : openCsvFile(fileStorage, file);
}
