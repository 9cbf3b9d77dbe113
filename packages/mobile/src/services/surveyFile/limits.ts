// The limits of one import. Each check throws the message that the user sees.
import { UserFacingError } from '../../helpers/errors';
import { formatNumber } from '../../helpers/formatNumber';
import { FORMAT_VERSION } from './manifest';

export const BYTES_PER_MB = 1_000_000;

export const IMPORT_LIMITS = {
  rowCount: { max: 2_000_000, description: 'rows' },
  unpackedSizeMb: { max: 500, description: 'MB of data' },
  imageSizeMb: { max: 50, description: 'MB in one picture' },
  // One background survey a day for over ten years.
  surveyCount: { max: 5000, description: 'surveys' },
  // Point measurements stay in memory until the import ends.
  pointMeasurementCount: { max: 50_000, description: 'spots' },
  // The files of one log are open together.
  logFileCount: { max: 200, description: 'files of one log' },
  // Each row is compared with every reading that has the same time.
  simultaneousReadingCount: {
    max: 500,
    description: 'readings with the same time',
  },
};

type LimitName = keyof typeof IMPORT_LIMITS;

/** Returns the limit as the user reads it, such as `5,000 surveys`. */
export function describeLimit(limitName: LimitName): string {
  const { max, description } = IMPORT_LIMITS[limitName];
  return `${formatNumber(max)} ${description}`;
}

export function assertWithinLimit(limitName: LimitName, amount: number): void {
  if (amount > IMPORT_LIMITS[limitName].max) {
    throw new UserFacingError(
      `That is more than ${describeLimit(limitName)}, which is the most that Wavetrail can import at once. Choose smaller or fewer files.`
    );
  }
}

export function assertSupportedVersion(formatVersion: number): void {
  if (formatVersion > FORMAT_VERSION) {
    throw new UserFacingError(
      'This file was exported by a newer version of Wavetrail. Update the app to import it.'
    );
  }
}
