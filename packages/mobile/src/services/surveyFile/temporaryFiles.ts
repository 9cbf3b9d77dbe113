// Removes the temporary files of imports and exports.
import type { FileStorage } from '../../platform/FileStorage';

/**
 * Never rejects: a failure here must not replace the transfer's own outcome,
 * and the next launch deletes every temporary file.
 */
export function discardTemporaryFile(
  fileStorage: FileStorage,
  path: string
): Promise<void> {
  return fileStorage.deleteFile(path).catch(() => undefined);
}
