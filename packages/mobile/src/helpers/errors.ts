// Turns failures into messages for the user.

/** An error whose message is written for the user and is shown as it is. */
export class UserFacingError extends Error {}

/** As SQLite, the file systems of Android and iOS, and MMKV report it. */
const STORAGE_FULL_PATTERN =
  /disk is full|ENOSPC|no space left|out of space|Failed to set value for key/i;

export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  const detail = error instanceof Error ? error.message : String(error);
  return STORAGE_FULL_PATTERN.test(detail)
    ? 'This phone’s storage is full. Free some space and try again.'
    : `Something went wrong. Try again. (${detail})`;
}
