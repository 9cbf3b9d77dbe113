// Reads the manifest of a ZIP export.
import { UserFacingError } from '../../../helpers/errors';
import { assertSupportedVersion } from '../../surveyFile/limits';
import {
  MANIFEST_FILE_NAME,
  manifestSchema,
  type Manifest,
  type ManifestSurvey,
} from '../../surveyFile/manifest';
import { assertNotCancelled } from '../../surveyFile/transfer';
import type { ByteSource } from './ByteSource';
import { createTextReader } from './textDecoding';

/** Room for the most surveys that an import takes, at 1 kB each. */
const MAX_MANIFEST_SIZE_BYTES = 5_000_000;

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

export async function readManifestSurveys(
  source: ByteSource,
  signal: AbortSignal
): Promise<ManifestSurvey[]> {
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
