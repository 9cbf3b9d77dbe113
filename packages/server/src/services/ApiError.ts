// An error that is sent to the client with its code and message.
import type { ApiErrorCode } from '@wavetrail/shared';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly retryAfterMs?: number
  ) {
    super(message);
  }
}
