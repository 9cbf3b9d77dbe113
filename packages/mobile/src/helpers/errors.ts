// Turns failures into messages for the user.

/** An error whose message is written for the user and is shown as it is. */
export class UserFacingError extends Error {}

/** SQLITE_FULL and ENOSPC, as op-sqlite and the file system report them. */
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left/i;

export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  const detail = error instanceof Error ? error.message : String(error);
  return STORAGE_FULL_PATTERN.test(detail)
    ? 'This phone’s storage is full. Free some space and try again.'
    : `Something went wrong. Try again. (${detail})`;
}
