// A failed API call, with a message for the user.
import { errorResponseSchema, type ApiErrorCode } from '@wavetrail/shared';

import { UserFacingError } from '../../helpers/errors';

/** Failures for which the API gave no error of its own. */
const CLIENT_ERROR_MESSAGES = {
  offline: 'Can’t reach the server. Check your connection and try again.',
  timeout: 'The server took too long to answer. Try again.',
  unexpectedResponse: 'The server isn’t available right now. Try again later.',
  signInRequired: 'Sign in to continue.',
};

type ClientErrorCode = keyof typeof CLIENT_ERROR_MESSAGES;

export class ApiError extends UserFacingError {
  constructor(
    message: string,
    /** An ApiErrorCode, a ClientErrorCode or a newer server's code. */
    readonly code: string,
    /** The HTTP status, or null if no response arrived. */
    readonly status: number | null,
    readonly retryAfterSec: number | null
  ) {
    super(message);
  }
}

export function hasErrorCode(
  error: unknown,
  code: ApiErrorCode | ClientErrorCode
): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Returns whether the call needs a new session before it can succeed. */
export function isSessionError(error: unknown): boolean {
  return (
    hasErrorCode(error, 'invalidSession') ||
    hasErrorCode(error, 'signInRequired')
  );
}

/** Returns whether no response arrived. */
export function isNetworkError(error: unknown): boolean {
  return hasErrorCode(error, 'offline') || hasErrorCode(error, 'timeout');
}

export function has4xxStatus(error: unknown): boolean {
  const status = error instanceof ApiError ? error.status : null;
  return status !== null && status >= 400 && status < 500;
}

/** Returns whether the server was unreachable, failing or rate-limiting. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError) || isSessionError(error)) {
    return false;
  }
  const { code, status } = error;
  return (
    status === null ||
    status === 429 ||
    status >= 500 ||
    code === 'unexpectedResponse'
  );
}

/** Returns whether the API would reject the same request again. */
export function isPermanentError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    !isSessionError(error) &&
    !isTransientError(error)
  );
}

function getRetryAfterSec(response: Response): number | null {
  const retryAfterSec = Number(response.headers.get('Retry-After'));
  return retryAfterSec > 0 ? retryAfterSec : null;
}

export function createClientError(
  code: ClientErrorCode,
  response?: Response
): ApiError {
  return new ApiError(
    CLIENT_ERROR_MESSAGES[code],
    code,
    response?.status ?? null,
    response ? getRetryAfterSec(response) : null
  );
}

/** A 4xx without the API's error body is a proxy's, so it is transient. */
export function createResponseError(
  response: Response,
  body: unknown
): ApiError {
  const result = errorResponseSchema.safeParse(body);
  if (!result.success) {
    return createClientError('unexpectedResponse', response);
  }
  const { code, message } = result.data.error;
  return new ApiError(
    message,
    code,
    response.status,
    getRetryAfterSec(response)
  );
}
