// An in-memory Wavetrail API behind a fetch method, with simulated faults.
import { gunzipSync } from 'node:zlib';

import { API_ERROR_STATUSES, type ApiErrorCode } from '@wavetrail/shared';

import { accountRoutes } from './accountRoutes';
import { communityRoutes } from './communityRoutes';
import { coverageRoutes } from './coverageRoutes';
import { fleetRoutes } from './fleetRoutes';
import { RouteError, type FakeRequest, type RouteResult } from './routing';
import { FakeApiState } from './state';
import { uploadRoutes } from './uploadRoutes';

/** Neither timeout is answered. `timeoutAfterCommit` applies the request. */
type Fault = ApiErrorCode | 'timeout' | 'timeoutAfterCommit';

const SIMULATED_RETRY_AFTER_SEC = 60;

const ROUTES = Object.entries({
  ...accountRoutes,
  ...fleetRoutes,
  ...uploadRoutes,
  ...coverageRoutes,
  ...communityRoutes,
}).map(([route, handleRequest]) => ({
  pattern: new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
  handleRequest,
}));

function parseBody(body: RequestInit['body'], headers: Headers): unknown {
  const isCompressed = headers.get('Content-Encoding') === 'gzip';
  try {
    const text = isCompressed ? gunzipSync(body as Uint8Array) : body;
    return text ? JSON.parse(text.toString()) : undefined;
  } catch {
    throw new RouteError('invalidRequest', 'body: Expected JSON.');
  }
}

function parseRequest(url: string, options: RequestInit): FakeRequest {
  const { pathname, searchParams } = new URL(url);
  const headers = new Headers(options.headers);
  return {
    method: options.method ?? 'GET',
    path: pathname,
    query: Object.fromEntries(searchParams),
    body: parseBody(options.body, headers),
    sessionToken: headers.get('Authorization')?.replace('Bearer ', '') ?? null,
  };
}

function createErrorResponse(error: RouteError): Response {
  const { code, message, retryAfterSec = SIMULATED_RETRY_AFTER_SEC } = error;
  const status = API_ERROR_STATUSES[code];
  const response = Response.json({ error: { code, message } }, { status });
  if (status === 429 || error.retryAfterSec !== undefined) {
    response.headers.set('Retry-After', String(retryAfterSec));
  }
  return response;
}

function rejectOnAbort(signal: RequestInit['signal']): Promise<never> {
  return new Promise((_, reject) => {
    signal?.throwIfAborted();
    signal?.addEventListener('abort', () => reject(signal.reason));
  });
}

export class FakeApi {
  readonly state = new FakeApiState();
  /** The requests that reached a route handler, oldest first. */
  readonly requests: FakeRequest[] = [];
  isOffline = false;
  private faults: { fault: Fault; pathSuffix: string }[] = [];

  /** Applies `fault` to the next request whose path ends in `pathSuffix`. */
  failNextRequest(fault: Fault, pathSuffix: string = ''): void {
    this.faults.push({ fault, pathSuffix });
  }

  /** Makes every existing session token answer 401. */
  expireSessions(): void {
    this.state.sessions = [];
  }

  async fetch(url: string, options: RequestInit = {}): Promise<Response> {
    options.signal?.throwIfAborted();
    if (this.isOffline) {
      throw new TypeError('Network request failed');
    }
    const fault = this.dequeueFault(new URL(url).pathname);
    switch (fault) {
      case undefined:
        return this.createResponse(url, options);
      case 'timeout':
        return rejectOnAbort(options.signal);
      case 'timeoutAfterCommit':
        await this.createResponse(url, options);
        return rejectOnAbort(options.signal);
      default:
        return createErrorResponse(
          new RouteError(fault, `Simulated ${fault}.`)
        );
    }
  }

  private dequeueFault(path: string): Fault | undefined {
    const entry = this.faults.find(({ pathSuffix }) =>
      path.endsWith(pathSuffix)
    );
    this.faults = this.faults.filter(other => other !== entry);
    return entry?.fault;
  }

  private async createResponse(
    url: string,
    options: RequestInit
  ): Promise<Response> {
    try {
      const request = parseRequest(url, options);
      const { status, body } = await this.routeRequest(request);
      return body === undefined
        ? new Response(null, { status })
        : Response.json(body, { status });
    } catch (error) {
      if (error instanceof RouteError) {
        return createErrorResponse(error);
      }
      throw error;
    }
  }

  private async routeRequest(request: FakeRequest): Promise<RouteResult> {
    for (const { pattern, handleRequest } of ROUTES) {
      const match = pattern.exec(`${request.method} ${request.path}`);
      if (match) {
        this.requests.push(request);
        const parameters = match.groups ?? {};
        return handleRequest({ ...request, state: this.state, parameters });
      }
    }
    throw new RouteError('notFound', 'No such endpoint.');
  }
}
