// The directory that holds the database and the settings.
import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

export const DATA_DIRECTORY = `${DocumentDirectoryPath}/data`;

/** Excludes it from iCloud. On Android, the manifest turns backup off. */
export function prepareDataDirectory(): Promise<void> {
  return mkdir(DATA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}
